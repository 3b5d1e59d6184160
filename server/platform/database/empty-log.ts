import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Services } from '../services';
import type { Database } from './open';

const TRY_EVERY_MS = 250;

/** Gives up at once if another process is reading, since waiting here would stop the whole server. */
async function truncateLog(connection: Database): Promise<boolean> {
  const { rows: usual } = await sql<{ timeout: number }>`select timeout from pragma_busy_timeout`.execute(
    connection,
  );
  await sql`pragma busy_timeout = 0`.execute(connection);
  try {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(connection);
    return rows[0]?.busy === 0;
  } finally {
    await sql`pragma busy_timeout = ${sql.lit(usual[0]?.timeout)}`.execute(connection);
  }
}

/** SQLite's `-wal` file holds earlier copies of every changed page. This empties it, once no backup is reading it. */
export async function emptyWriteAheadLog({ db, settings }: Services, stopping: AbortSignal) {
  if (settings.databaseUrl) return;
  while (!(await db.connection().execute(truncateLog)))
    await sleep(TRY_EVERY_MS, undefined, { signal: stopping });
}
