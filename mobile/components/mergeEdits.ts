import { isSame } from './changedFields';

/** One thing as a form opened it, as its user has it now, and as a colleague has saved it since. */
interface Versions<Value> {
  opened: Value;
  mine: Value;
  theirs: Value;
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The colleague's record with the user's changes over it, field by field. */
export function mergeFields<Value>({ opened, mine, theirs }: Versions<Value>): Value {
  if (isSame(opened, mine)) return theirs;
  if (!isRecord(opened) || !isRecord(mine) || !isRecord(theirs)) return mine;
  const merged = Object.keys({ ...theirs, ...mine }).map((name) => [
    name,
    mergeFields({ opened: opened[name], mine: mine[name], theirs: theirs[name] }),
  ]);
  return Object.fromEntries(merged) as Value;
}

/** Both people's changes to a list. A row that one removed stays if the other changed it. A new row may have no id. */
export function mergeRows<Row>(lists: Versions<Row[]>, idOf: (row: Row) => string | undefined): Row[] {
  const byId = (rows: Row[]) => new Map(rows.map((row) => [idOf(row) ?? row, row]));
  const [opened, mine, theirs] = [byId(lists.opened), byId(lists.mine), byId(lists.theirs)];

  const reordered = !isSame(
    [...opened.keys()].filter((id) => mine.has(id)),
    [...mine.keys()].filter((id) => opened.has(id)),
  );
  const order = [...(reordered ? mine : theirs).keys()];
  const others = [...(reordered ? theirs : mine).keys()];
  for (const [index, id] of others.entries()) {
    const previous = others[index - 1];
    if (!order.includes(id)) order.splice(previous === undefined ? 0 : order.indexOf(previous) + 1, 0, id);
  }

  return order.flatMap((id) => {
    const versions = { opened: opened.get(id), mine: mine.get(id), theirs: theirs.get(id) };
    const merged = mergeFields(versions);
    const changedByThem = isSame(versions.opened, versions.theirs) ? undefined : versions.theirs;
    const row = merged ?? changedByThem;
    return row === undefined ? [] : [row];
  });
}
