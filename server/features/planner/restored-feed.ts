import { Refusal } from '@workshop/core/api/answer';
import { selectRestores } from '../../platform/restores';
import type { Work } from '../../platform/work';

/**
 * After a restore, cursors carry on from its time in milliseconds, far above any that were given out and then lost.
 * So a cursor in the gap marks a reader who holds lost entries, however late they ask and whatever key they share.
 * Refuses such a reader, and otherwise returns the number that new cursors must exceed.
 */
export async function cursorFloor({ db, dealership }: Work, after: number): Promise<number> {
  const restores = await selectRestores(db, dealership.id).execute();
  const gap = restores.find(({ feedEndsAt, restoredAt }) => after > feedEndsAt && after <= restoredAt);
  if (!gap) return restores.at(-1)?.restoredAt ?? 0;
  throw new Refusal(
    409,
    'feed_restored',
    `A backup was restored. Undo the entries that you have after cursor ${gap.feedEndsAt}, and read again from the last that you keep.`,
    { after: String(gap.feedEndsAt) },
  );
}
