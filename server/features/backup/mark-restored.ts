import type { Database } from '../../platform/database/open';
import { nightlyBackup } from './nightly';

/**
 * A backup cannot know who was deactivated after it, or which key or link was stopped. So everything that lets
 * someone in is held, and the restore is recorded for phones, feed readers and the board.
 */
export async function markRestored(db: Database, times: { backupTakenAt: number; restoredAt: number }) {
  await db.deleteFrom('sessions').execute();
  // It is overdue, and would at once push out an older backup that may yet be wanted.
  await db.deleteFrom('tasks').where('kind', '=', nightlyBackup.kind).execute();

  const waysIn = db
    .selectFrom('users')
    .select(['id', 'dealershipId'])
    .where('active', '=', 1)
    .union(db.selectFrom('plannerKeys').select(['id', 'dealershipId']))
    .union(
      db
        .selectFrom('offers')
        .select(['jobId as id', 'dealershipId'])
        .where('token', 'is not', null)
        .where('expiresAt', '>', times.restoredAt),
    );
  await db.deleteFrom('restoreHolds').execute();
  await db.insertInto('restoreHolds').columns(['id', 'dealershipId']).expression(waysIn).execute();

  for (const { id: dealershipId } of await db.selectFrom('dealerships').select('id').execute()) {
    const { last } = await db
      .selectFrom('feedEntries')
      .select((entry) => entry.fn.max('position').as('last'))
      .where('dealershipId', '=', dealershipId)
      .executeTakeFirstOrThrow();
    await db
      .insertInto('restores')
      .values({ dealershipId, feedEndsAt: last ?? 0, ...times })
      .execute();
  }
}
