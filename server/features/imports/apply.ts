import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Dealership } from '@workshop/core/api/accounts';
import type { ImportKind, ImportResult } from '@workshop/core/api/imports';
import type { Services } from '../../platform/services';
import { transact, type Work } from '../../platform/work';
import { Problem, type Entry, type Fields, type Importer, type Keyed, type Outcome } from './kind';
import { kinds } from './kinds';
import { lockSubject, recall, remember } from './memory';
import { rowReader } from './rows';
import { rowsOf, type NumberedRow, type Table } from './table/table';

const MAX_PROBLEMS_LISTED = 1000;

export interface Target {
  services: Services;
  dealership: Dealership;
  kind: ImportKind;
  dryRun?: boolean;
}

interface Candidate extends Keyed<object> {
  number: number;
  incomplete?: Problem;
}

/** Saves a table's good rows in short transactions, letting other requests run between them. */
export async function applyTable(
  target: Target,
  table: Table,
  afterBatch: (rowsDone: number) => Promise<void>,
): Promise<ImportResult> {
  const { services, dealership } = target;
  const kind = kinds[target.kind];
  const importer = await transact(services, { dealership }, async (work) => kind.begin(work));
  const read = rowReader(kind.fields, table.columns, { ...dealership, ...table.conventions });
  const { result, count, reject } = tally(kind.fields, table);
  const isRepeat = repeatFinder(kind.fields);

  function examine([number, cells]: NumberedRow): Candidate | Problem[] {
    const reading = read(cells);
    if ('problems' in reading) return reading.problems;
    const record = importer.identify(reading.row);
    if (record instanceof Problem) return [record];
    const repeat = isRepeat(number, record);
    return repeat ? [repeat] : { ...record, number, incomplete: reading.incomplete };
  }

  let rowsDone = 0;
  for (const page of table.pages) {
    const rows = rowsOf(page);
    while (rows.length > 0) {
      const batch = rows.splice(0, kind.batchRows);
      const candidates: Candidate[] = [];
      for (const row of batch) {
        const found = examine(row);
        if (Array.isArray(found)) reject(row[0], found);
        else candidates.push(found);
      }
      if (candidates.length > 0) {
        const outcomes = await inTransaction(target, (work) =>
          saveBatch(work, target.kind, importer, candidates),
        );
        candidates.forEach(({ number }, at) => count(number, outcomes[at] ?? 'unchanged'));
      }
      await afterBatch((rowsDone += batch.length));
      await nextTurn();
    }
  }
  result.rejected.sort((one, other) => one.row - other.row);
  return result;
}

class Rehearsal extends Error {
  constructor(readonly outcomes: Outcome[]) {
    super();
  }
}

/** A dry run does the real work and rolls it back, so its answer cannot differ from the import's. */
async function inTransaction(
  { services, dealership, dryRun }: Target,
  run: (work: Work) => Promise<Outcome[]>,
) {
  try {
    return await transact(services, { dealership }, async (work) => {
      // Phones hear of a new menu or stock once, at the end, not at every batch.
      const outcomes = await run({ ...work, changed: () => undefined });
      if (dryRun) throw new Rehearsal(outcomes);
      return outcomes;
    });
  } catch (error) {
    if (error instanceof Rehearsal) return error.outcomes;
    throw error;
  }
}

async function saveBatch(
  work: Work,
  kind: ImportKind,
  importer: Importer<Fields, object>,
  batch: Candidate[],
) {
  await lockSubject(work, kind);
  const lastImport = await recall<Record<string, unknown>>(
    work,
    kind,
    batch.map(({ key }) => key),
  );
  const entries = batch.map(({ key, values, incomplete }): Entry<object> => {
    const last = lastImport.get(key) ?? {};
    const changed: Record<string, unknown> = {};
    // A blank that was always blank is no change, so it never wipes what somebody typed in the app.
    for (const [name, value] of Object.entries(values)) {
      if (value !== undefined && value !== (last[name] ?? null)) changed[name] = value;
    }
    return { key, stated: values, changed, values: { ...last, ...changed }, incomplete };
  });
  const outcomes = await importer.save(work, entries);
  const taken = entries.filter(
    ({ changed }, at) => !(outcomes[at] instanceof Problem) && Object.keys(changed).length > 0,
  );
  await remember(work, kind, taken);
  return outcomes;
}

/** The first row for a record counts. Taking the last would make each repeat of the file a change. */
function repeatFinder(fields: Fields) {
  const firstRows = new Map<string, number>();
  const keyField = Object.keys(fields).find((name) => fields[name]?.identifies) ?? '';
  return (number: number, { key }: Keyed<object>): Problem | undefined => {
    const first = firstRows.get(key);
    if (first !== undefined)
      return new Problem(keyField, `Row ${first} already has this, and only that row was used.`);
    firstRows.set(key, number);
    return undefined;
  };
}

function tally(fields: Fields, { columns, notes }: Table) {
  const result: ImportResult = {
    created: 0,
    updated: 0,
    unchanged: 0,
    rejected: [],
    rejectedRows: 0,
    notes,
    ignoredColumns: columns.filter(({ field, heading }) => heading && !field).map(({ heading }) => heading),
  };
  const headingOf = (name: string) =>
    (
      columns.find(({ field }) => field === name) ??
      columns.find(({ field }) => field && fields[field]?.insteadOf === name)
    )?.heading ?? name;

  function reject(row: number, problems: Problem[]) {
    result.rejectedRows += 1;
    for (const { field, message } of problems.slice(0, MAX_PROBLEMS_LISTED - result.rejected.length)) {
      result.rejected.push({ row, column: headingOf(field), message });
    }
  }
  function count(row: number, outcome: Outcome) {
    if (outcome instanceof Problem) reject(row, [outcome]);
    else result[outcome] += 1;
  }
  return { result, count, reject };
}
