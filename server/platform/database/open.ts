import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  Kysely,
  PostgresDialect,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type SelectModifierNode,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Tables } from '../tables';

export type Database = Kysely<Tables>;

export const sqliteFileIn = (folder: string) => path.join(folder, 'workshop.sqlite');

export const openDatabase = async (
  { databaseUrl, dataDir }: Settings,
  log: Logger,
  sqliteFile: string | Buffer = sqliteFileIn(dataDir),
) => (databaseUrl ? openPostgres(databaseUrl, log) : openSqlite(sqliteFile));

/** SQLite has no row locks to ask for, and needs none: a writer holds the whole database. */
class CompilerWithoutRowLocks extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
  }
}

function sqliteDialect(sqlite: Sqlite.Database): SqliteDialect {
  // An import rewrites the same index pages again and again, and a checkpoint copies each only once.
  sqlite.pragma('wal_autocheckpoint = 4000');
  // Kysely prepares each query afresh, which costs more than running a small one.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  const config = {
    database: { prepare: (sql: string) => statements.memo(sql), close: () => void sqlite.close() },
  };

  class Driver extends SqliteDriver {
    /** A command may write beside the server. Taking the write lock at the start makes each wait its turn instead of failing. */
    override async beginTransaction(_: unknown, settings?: TransactionSettings) {
      statements.memo(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate').run();
    }

    /** On a full disk SQLite has rolled back by itself, and a second rollback's error would hide the cause. */
    override async rollbackTransaction() {
      if (sqlite.inTransaction) statements.memo('rollback').run();
    }
  }
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new Driver(config),
    createQueryCompiler: () => new CompilerWithoutRowLocks(),
  });
}

export function openSqlite(file: string | Buffer): Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // What is erased on request must not linger in the file's free pages.
  sqlite.pragma('secure_delete = ON');
  // A statement that writes many rows would otherwise copy each page that it changes to a temporary file.
  sqlite.pragma('temp_store = MEMORY');
  return new Kysely({ dialect: sqliteDialect(sqlite) });
}

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const { default: pg } = await import('pg');
  // Times, sums and counts all fit in a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'A database connection was lost')),
  );
  pool.on('error', () => undefined); // Logged just above; unheard, it would end the process.
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
