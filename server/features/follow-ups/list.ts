import { FOLLOW_UPS_AT_FIRST, type FollowUp, type FollowUpQuery } from '@workshop/core/api/follow-ups';
import { usualDueDate } from '@workshop/core/report/follow-ups';
import { addDays, DAY, dayAt, timeOn, toIsoOrNull } from '@workshop/core/time/calendar';
import type { Severity } from '@workshop/core/vhc/findings';
import { sql, type InferResult } from 'kysely';
import type { Work } from '../../platform/work';
import { outstandingFindings, present } from './declined';

const FOLLOWED_FOR = 180 * DAY;

/** The index of unsold findings is used only by a query that says so in these words. */
const isUnsold = sql<boolean>`found.decision <> 'approved'`;

const squeezed = (words: string) => words.toLowerCase().replace(/\s/g, '');

/** Each word must be somewhere in it. Spaces do not count, as people put them in plates and phone numbers. */
function matches(search: string, row: OpenFinding, work: string[]) {
  const { registration, vin, plannerRef, customerFirstName, customerContact, label, note } = row;
  const facts = squeezed(
    [registration, vin, plannerRef, customerFirstName, customerContact, label, ...work, note].join('|'),
  );
  return search.split(/\s+/).every((word) => facts.includes(squeezed(word)));
}

/** Has the database leave out what cannot match. SQLite lowers only ASCII, so nothing else is looked for. */
function mayMatch(search: string) {
  // As subqueries, these are read before the costlier check for a later visit.
  const facts = sql`concat(jobs."plannerRef", jobs."customerFirstName", jobs."customerContact", found.label, found.lines,
    (select concat(registration, vin) from vehicles where id = jobs."vehicleId"),
    (select note from "followUps" where "reportId" = found."reportId" and "itemId" = found."itemId"))`;
  const clues = search.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return clues.map((clue) => sql<boolean>`replace(lower(${facts}), ' ', '') like ${`%${clue}%`}`);
}

/** No index holds this, so SQLite cannot start from every finding of the dealership. */
const unindexedOwner = sql`found."dealershipId" || ''`;

type Reader = Pick<Work, 'db' | 'dealership'>;

const openFindings = (work: Reader, search: string, owner = sql.ref('found.dealershipId')) =>
  outstandingFindings(work)
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .leftJoin('followUps', (own) =>
      own.onRef('followUps.reportId', '=', 'found.reportId').onRef('followUps.itemId', '=', 'found.itemId'),
    )
    .select(['plannerRef', 'registration', 'vin', 'customerFirstName', 'customerContact'])
    .select(['dueDate', 'followUps.note', 'changedAt'])
    .where('jobs.customerErasedAt', 'is', null)
    .where(owner, '=', work.dealership.id)
    // A customer who asks for a booking reopens what the controller had closed.
    .where(({ or, eb, ref }) =>
      or([eb('outcome', 'is', null), eb('bookingRequestedAt', '>', ref('changedAt'))]),
    )
    .where(({ and }) => and(mayMatch(search)));

export const openFindingsOf = (work: Reader, jobId: string) =>
  openFindings(work, '', unindexedOwner).where('found.jobId', '=', jobId);

export type OpenFinding = InferResult<ReturnType<typeof openFindings>>[number];

function dueDateOf({ dealership }: Work, row: OpenFinding) {
  const dayOf = (time: number) => dayAt(time, dealership.timeZone);
  const { bookingRequestedAt: requestedAt, dueDate } = row;
  if (requestedAt !== null && (dueDate === null || requestedAt > (row.changedAt ?? 0)))
    return dayOf(requestedAt);
  return dueDate ?? row.deferredUntil ?? row.remindOn ?? usualDueDate(row.status, dayOf(row.offeredAt));
}

const listed = (work: Work, rows: OpenFinding[], search: string) =>
  rows.flatMap((row) => {
    const shown = present(row);
    if (!matches(search, row, shown.work)) return [];
    const bookingRequestedAt = toIsoOrNull(row.bookingRequestedAt);
    return {
      ...row,
      ...shown,
      dueDate: dueDateOf(work, row),
      bookingRequestedAt,
      remindedAt: toIsoOrNull(row.remindedAt),
    };
  });

const bookingRequests = (work: Work, search: string) =>
  openFindings(work, search).where('bookingRequestedAt', '>', 0);

/** What has a request, a date or a note stays until it is closed. */
function touched(work: Work, search: string) {
  const noted = work.db.selectFrom('followUps').select('jobId').where('outcome', 'is', null);
  return bookingRequests(work, search)
    .union(openFindings(work, search).where('deferredUntil', '>', ''))
    .union(openFindings(work, search).where('remindOn', '>', ''))
    .union(
      openFindings(work, search, unindexedOwner)
        .where('found.jobId', 'in', noted)
        .where(({ or, eb }) => or([eb('dueDate', 'is not', null), eb('followUps.note', '>', '')])),
    );
}

/** Approved work is not in the index of unsold findings, so it is reached from its cancelled job. */
function leftUndone(work: Work, search: string) {
  const cancelled = work.db
    .selectFrom('jobs')
    .select('id')
    .where((job) => job.and({ dealershipId: work.dealership.id, status: 'cancelled' }));
  return openFindings(work, search, unindexedOwner)
    .where('found.jobId', 'in', cancelled)
    .where('found.decision', '=', 'approved')
    .where('found.offeredAt', '>=', work.now - FOLLOWED_FOR);
}

/**
 * Work that nobody has touched drops off in time. It falls due in the order in which it was offered, so it is read in
 * whole days, oldest first, until there is enough to fill the list.
 */
async function untouched(work: Work, status: Severity, search: string, limit: number) {
  const { timeZone } = work.dealership;
  const pageSize = Math.max(limit, FOLLOW_UPS_AT_FIRST);
  const all = openFindings(work, search)
    .where(isUnsold)
    .where('found.status', '=', status)
    // Not as "is null", for which SQLite would take these columns' own indexes.
    .where(sql`coalesce(found."bookingRequestedAt", 0)`, '=', 0)
    .where(sql`coalesce(found."deferredUntil", found."remindOn", "dueDate", "followUps".note, '')`, '=', '')
    .orderBy('found.offeredAt');
  const found: ReturnType<typeof listed> = [];
  for (let from = work.now - FOLLOWED_FOR; found.length < limit;) {
    const page = await all.where('found.offeredAt', '>=', from).limit(pageSize).execute();
    const cut = page[pageSize - 1]?.offeredAt;
    if (cut === undefined) return [...found, ...listed(work, page, search)];
    from = timeOn(addDays(dayAt(cut, timeZone), 1), timeZone);
    const restOfDay = await all
      .where('found.offeredAt', '>=', cut)
      .where('found.offeredAt', '<', from)
      .execute();
    found.push(...listed(work, [...page.filter(({ offeredAt }) => offeredAt < cut), ...restOfDay], search));
  }
  return found;
}

export async function followUps(
  work: Work,
  { only, search = '', limit }: FollowUpQuery,
): Promise<FollowUp[]> {
  const found =
    only === 'bookings'
      ? listed(work, await bookingRequests(work, search).execute(), search)
      : [
          ...listed(work, await touched(work, search).union(leftUndone(work, search)).execute(), search),
          ...(await untouched(work, 'urgent', search, limit)),
          ...(await untouched(work, 'recommended', search, limit)),
        ];
  return found
    .sort(
      (a, b) =>
        Number(!a.bookingRequestedAt) - Number(!b.bookingRequestedAt) ||
        a.dueDate.localeCompare(b.dueDate) ||
        a.plannerRef.localeCompare(b.plannerRef) ||
        a.position - b.position,
    )
    .slice(0, limit);
}
