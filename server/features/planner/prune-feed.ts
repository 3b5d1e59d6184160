import { Refusal } from '@workshop/core/api/answer';
import { DAY } from '@workshop/core/time/calendar';
import type { Work } from '../../platform/work';
import { lockSubject } from '../imports/memory';

/** After it was first read, for a reader that has to go back or that shares another's key. */
const READ_ENTRIES_KEPT_FOR = 21 * DAY;
const ENTRIES_AT_ONCE = 200;

/** Asking for what follows a cursor shows that the reader has dealt with all before it. Hold the feed's lock. */
export async function noteReadersPlace({ db, dealership }: Work, keyId: string, after: number) {
  const missed = await db
    .selectFrom('retention')
    .select('feedPrunedTo')
    .where('dealershipId', '=', dealership.id)
    .where('feedPrunedTo', '>', after)
    .executeTakeFirst();
  if (missed && after > 0) {
    throw new Refusal(
      410,
      'cursor_pruned',
      `Entries up to ${missed.feedPrunedTo} were read weeks ago, and have been removed. Read from 0 for those that remain, and give each reader its own key.`,
    );
  }
  await db
    .updateTable('plannerKeys')
    .set({ readTo: after })
    .where('id', '=', keyId)
    .where('readTo', 'is distinct from', after)
    .execute();
}

/**
 * Removes a few of the entries that every reader has passed, and says whether there may be more. The one at a reader's
 * place stays, so the highest cursor is never given again.
 */
export async function pruneFeed(work: Work): Promise<boolean> {
  const { db, dealership, now } = work;
  await lockSubject(work, 'feed');
  const { slowest } = await db
    .selectFrom('plannerKeys')
    .select((key) => key.fn.min('readTo').as('slowest'))
    .where('dealershipId', '=', dealership.id)
    .executeTakeFirstOrThrow();
  const passed = await db
    .selectFrom('feedEntries')
    .select(['id', 'position', 'at', 'readAt'])
    .where('dealershipId', '=', dealership.id)
    .where('position', '<', slowest ?? 0)
    .orderBy('position')
    .limit(ENTRIES_AT_ONCE)
    .execute();
  const firstKept = passed.findIndex(({ at, readAt }) => (readAt ?? at) > now - READ_ENTRIES_KEPT_FOR);
  const old = firstKept < 0 ? passed : passed.slice(0, firstKept);
  const feedPrunedTo = old.at(-1)?.position;
  if (!feedPrunedTo) return false;
  const ids = old.map(({ id }) => id);
  await db.deleteFrom('feedEntries').where('id', 'in', ids).execute();
  await db
    .insertInto('retention')
    .values({ dealershipId: dealership.id, feedPrunedTo })
    .onConflict((existing) => existing.column('dealershipId').doUpdateSet({ feedPrunedTo }))
    .execute();
  return true;
}
