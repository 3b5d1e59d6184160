import { sql, type Kysely } from 'kysely';
import type { Tables } from '../../../platform/tables';
import type { Work } from '../../../platform/work';
import { Problem, type Entry, type Outcome } from '../kind';

/** A whole row as it should be, and as it is if it exists. */
type Plan<Row> = { row: Row; existing: Row | undefined } | 'unchanged' | Problem;

/** Inserts rows. One that exists already takes only `columns`. */
type Write<Row> = (rows: Row[], columns: (keyof Row & string)[]) => Promise<unknown>;

/**
 * Saves many rows in a few statements. Only the columns that differ are written to a row that exists,
 * so a part issued or a price edited at the same moment is not undone.
 */
export async function saveAll<Row extends object>(
  plans: Plan<Row>[],
  write: Write<NoInfer<Row>>,
): Promise<Outcome[]> {
  const groups = new Map<string, Parameters<Write<Row>>>();
  const outcomes = plans.map((plan): Outcome => {
    if (plan === 'unchanged' || plan instanceof Problem) return plan;
    const { row, existing } = plan;
    const names = existing ? (Object.keys(row) as (keyof Row & string)[]) : [];
    const columns = names.filter((name) => row[name] !== existing?.[name]);
    if (existing && columns.length === 0) return 'unchanged';
    const group = groups.get(columns.join()) ?? [[], columns];
    group[0].push(row);
    groups.set(columns.join(), group);
    return existing ? 'updated' : 'created';
  });
  for (const [rows, columns] of groups.values()) await write(rows, columns);
  return outcomes;
}

export const into =
  (work: Work, table: keyof Tables, uniqueColumns: string[]) => (rows: object[], columns: string[]) => {
    const updates = Object.fromEntries(columns.map((name) => [name, sql.ref(`excluded.${name}`)]));
    return (work.db as unknown as Kysely<Record<string, Record<string, unknown>>>)
      .insertInto(table as string)
      .values(rows)
      .onConflict((existing) =>
        columns.length > 0 ? existing.columns(uniqueColumns).doUpdateSet(updates) : existing.doNothing(),
      )
      .execute();
  };

/** Spares `save` the records that say just what they said last time. */
export const onlyChanged =
  <Values>(save: (work: Work, entries: Entry<Values>[]) => Promise<Outcome[]>) =>
  async (work: Work, entries: Entry<Values>[]): Promise<Outcome[]> => {
    const changed = entries.filter((entry) => Object.keys(entry.changed).length > 0);
    const saved = changed.length > 0 ? await save(work, changed) : [];
    const outcomes = new Map(changed.map((entry, at) => [entry, saved[at]]));
    return entries.map((entry) => outcomes.get(entry) ?? 'unchanged');
  };
