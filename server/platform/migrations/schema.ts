import { sql, type Kysely } from 'kysely';

export type Schema = Kysely<unknown>;

export const references = (table: string) => `text not null references "${table}" (id)`;
export const mayReference = (table: string) => `text references "${table}" (id)`;

/** Columns are written in SQL that both databases take: text, integer, bigint and double precision. */
export async function createTable(
  db: Schema,
  name: string,
  columns: Record<string, string>,
  keys: { primary?: string[]; unique?: string[][]; indexes?: string[][] } = {},
) {
  const definitions = Object.entries(columns).map(
    ([column, type]) => sql`${sql.id(column)} ${sql.raw(type)}`,
  );
  if (keys.primary)
    definitions.push(sql`primary key (${sql.join(keys.primary.map((column) => sql.id(column)))})`);
  await sql`create table ${sql.id(name)} (${sql.join(definitions)})`.execute(db);
  const index = (on: string[]) =>
    db.schema
      .createIndex([name, ...on].join('_'))
      .on(name)
      .columns(on);
  for (const on of keys.unique ?? []) await index(on).unique().execute();
  for (const on of keys.indexes ?? []) await index(on).execute();
}
