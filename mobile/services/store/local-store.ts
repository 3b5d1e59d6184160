import pLimit from 'p-limit';

type SqlValue = string | number | null;

interface SqlStatement {
  executeAsync(params: SqlValue[]): Promise<unknown>;
  finalizeAsync(): Promise<void>;
}

/** The part of expo-sqlite that the app uses. Tests run the same SQL on better-sqlite3. */
interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  prepareAsync(sql: string): Promise<SqlStatement>;
}

/**
 * In order. A released step is never changed: a phone may hold unsent work in its format.
 * A step that changes a snapshot's value must remove its `tag`, which vouches for the server's exact text.
 */
const migrations = [
  `create table preferences (name text primary key, value text not null);
   create table actions (position integer primary key autoincrement, id text not null unique, owner text not null, action text not null);
   create table snapshots (owner text not null, key text not null, snapshot text not null, primary key (owner, key));`,
  // With no index and no counter, saving a tap writes one page and not three.
  `create table queue (position integer primary key, id text not null, owner text not null, action text not null);
   insert into queue select position, id, owner, action from actions;
   drop table actions;
   alter table queue rename to actions;`,
  // Each stored job becomes one line, as on the server, and its running clock is its technician's.
  `update snapshots set snapshot = json_set(snapshot, '$.value', json((
     select json_group_array(json_insert(value,
       '$.lines', json_array(json_object(
         'id', value ->> 'id', 'code', 'A', 'description', value ->> 'description',
         'minutes', value ->> 'plannedMinutes', 'payType', 'customer', 'techId', value ->> 'allocatedTechId',
         'techName', null, 'workedSeconds', value ->> 'workedSeconds')),
       '$.running', json(iif(value ->> 'runningSince' is null, json_array(),
         json_array(json_object('techId', value ->> 'allocatedTechId', 'since', value ->> 'runningSince'))))))
     from json_each(snapshot, '$.value'))))
   where key ->> 0 = 'listJobs';`,
  `create table acknowledged (id text primary key, owner text not null, at integer not null, action text not null);
   create index acknowledged_at on acknowledged (at);`,
];

const givesNoRows = (sql: string) => /^(insert|update|delete)\b/.test(sql) && !/\breturning\b/.test(sql);

/** `getAllAsync` makes up to four trips to SQLite's thread, each of which may wait behind a render. A kept statement makes one. */
function keptWrites(db: SqlDatabase) {
  const statements = new Map<string, SqlStatement>();
  async function prepare(sql: string) {
    const statement = statements.get(sql) ?? (await db.prepareAsync(sql));
    statements.set(sql, statement);
    return statement;
  }
  async function write(sql: string, params: SqlValue[]): Promise<[]> {
    const statement = await prepare(sql);
    try {
      await statement.executeAsync(params);
      return [];
    } catch (error) {
      // A statement that has failed would report the same error at its next use.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }
  return { prepare, write };
}

export async function openLocalStore(db: SqlDatabase) {
  // A tap is shown only once it is saved, and a write-ahead log needs one flush to disk where a journal needs three.
  await db.execAsync('pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on');
  const [stored] = await db.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (const [index, migration] of migrations.entries()) {
    if (index < (stored?.user_version ?? 0)) continue;
    await db.execAsync(`begin; ${migration} pragma user_version = ${index + 1}; commit;`);
  }

  const { prepare, write } = keptWrites(db);
  // One statement at a time, so that taps are saved in the order in which they were made.
  const inTurn = pLimit(1);
  const query = <Row>(sql: string, ...params: SqlValue[]) =>
    inTurn((): Promise<Row[]> => (givesNoRows(sql) ? write(sql, params) : db.getAllAsync<Row>(sql, params)));

  return {
    query,
    /** Spares a write's first use the wait for this. */
    prepare: (sql: string) => inTurn(() => prepare(sql)),
    /** Deleted rows stay in the log until it is emptied, and the next start must read all of it. */
    emptyLog: () => query('pragma wal_checkpoint(truncate)'),
    async getPreference<Value>(name: string): Promise<Value | undefined> {
      const [row] = await query<{ value: string }>('select value from preferences where name = ?', name);
      return row && (JSON.parse(row.value) as Value);
    },
    /** Removes those whose names start with `prefix`, and returns their values. */
    async takePreferences<Value>(prefix: string): Promise<Value[]> {
      const sql = 'delete from preferences where instr(name, ?) = 1 returning value';
      return (await query<{ value: string }>(sql, prefix)).map(({ value }) => JSON.parse(value) as Value);
    },
    /** `undefined` removes it. */
    async setPreference(name: string, value: unknown): Promise<void> {
      if (value === undefined) await query('delete from preferences where name = ?', name);
      else await query('insert or replace into preferences values (?, ?)', name, JSON.stringify(value));
    },
  };
}

export type LocalStore = Awaited<ReturnType<typeof openLocalStore>>;
