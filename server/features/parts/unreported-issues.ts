import { dayAt, timeOn } from '@workshop/core/time/calendar';
import type { Work } from '../../platform/work';

/**
 * How much of each part was issued that the DMS cannot know of: today, since its count if it gives one, and with the
 * feed entry still unread.
 */
export async function issuedUnknownToDms(
  { db, dealership, now }: Work,
  counts: { partKey: string; countedAt?: number | null }[],
) {
  const issued = new Map<string, number>();
  if (counts.length === 0) return issued;
  const countedAt = new Map(counts.map((count) => [count.partKey, count.countedAt ?? 0]));
  const today = await db
    .selectFrom('parts')
    .leftJoin('feedEntries', 'feedEntries.id', 'parts.feedEntryId')
    .select(['partKey', 'qty', 'issuedAt'])
    // As a subquery, so that SQLite does not start from every job of the dealership.
    .where(
      (part) => part.selectFrom('jobs').select('jobs.dealershipId').whereRef('jobs.id', '=', 'parts.jobId'),
      '=',
      dealership.id,
    )
    .where('partKey', 'in', [...countedAt.keys()])
    .where('issuedAt', '>=', timeOn(dayAt(now, dealership.timeZone), dealership.timeZone))
    .where('feedEntries.position', 'is', null)
    .execute();
  for (const { partKey, qty, issuedAt } of today) {
    if ((issuedAt ?? 0) >= (countedAt.get(partKey) ?? 0))
      issued.set(partKey, (issued.get(partKey) ?? 0) + qty);
  }
  return issued;
}
