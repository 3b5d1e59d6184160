import { sql, type Kysely } from 'kysely';
import type { Database } from '../../platform/database/open';

type Row = Record<string, unknown>;
type AnyDatabase = Kysely<Record<string, Row>>;

/** Few enough that the widest table stays within both databases' limits on parameters. */
const BATCH = 500;

/** Every table of an SQLite database but the migrations' own, each after those that it refers to. */
async function tableNames(sqlite: AnyDatabase): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_schema
    where type = 'table' and name not like 'sqlite%' and name != 'migrations' order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name);
}

async function* sqliteBatches(db: AnyDatabase, table: string): AsyncIterable<Row[]> {
  for (let after: unknown = 0; ;) {
    const { rows } = await sql<Row>`
      select rowid as "_rowid", * from ${sql.id(table)} where rowid > ${after} order by rowid limit ${BATCH}`.execute(
      db,
    );
    if (rows.length === 0) return;
    after = rows.at(-1)?._rowid;
    yield rows.map(({ _rowid, ...row }) => row);
  }
}

async function* postgresBatches(transaction: AnyDatabase, table: string): AsyncIterable<Row[]> {
  await sql`declare copying cursor for select * from ${sql.id(table)}`.execute(transaction);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH)} from copying`.execute(transaction);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(transaction);
}

/** Rows may then arrive in any order. The references are still checked, all at once, before the commit. */
async function withReferencesDeferred(
  transaction: AnyDatabase,
  onPostgres: boolean,
  write: () => Promise<void>,
) {
  if (!onPostgres) {
    await sql`pragma defer_foreign_keys = on`.execute(transaction);
    return write();
  }
  const { rows: keys } = await sql<{ table: string; name: string; definition: string }>`
    select conrelid::regclass::text as table, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
    transaction,
  );
  for (const { table, name } of keys) {
    await sql`alter table ${sql.raw(table)} drop constraint ${sql.id(name)}`.execute(transaction);
  }
  await write();
  for (const { table, name, definition } of keys) {
    await sql`alter table ${sql.raw(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
      transaction,
    );
  }
}

interface Side {
  /** A transaction, so that the source is one moment and the target gets all or nothing. */
  db: Database;
  onPostgres: boolean;
}

/** Replaces every row of `target` with those of `source`. Both have the same migrations, and at least one is SQLite. */
export async function copyTables(source: Side, target: Side): Promise<void> {
  const [from, to] = [source.db, target.db] as unknown as [AnyDatabase, AnyDatabase];
  const tables = await tableNames(source.onPostgres ? to : from);
  const batches = source.onPostgres ? postgresBatches : sqliteBatches;
  await withReferencesDeferred(to, target.onPostgres, async () => {
    for (const table of tables) await to.deleteFrom(table).execute();
    for (const table of tables) {
      for await (const rows of batches(from, table)) await to.insertInto(table).values(rows).execute();
    }
  });
}
