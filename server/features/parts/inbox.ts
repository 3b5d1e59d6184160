import { openStatuses } from '@workshop/core/api/jobs';
import type { InboxEntry } from '@workshop/core/api/parts';
import { dayAt, toIsoOrNull } from '@workshop/core/time/calendar';
import { isOpen } from '@workshop/core/clock/overlay';
import { holdsUpTechnician, needsAnswer } from '@workshop/core/parts/inbox';
import type { Work } from '../../platform/work';
import { jobsOn, presentJobs } from '../jobs/read';

function urgency(entry: InboxEntry) {
  if (holdsUpTechnician(entry)) return 0;
  if (needsAnswer(entry)) return 1;
  return entry.lastAt ? 2 : 3;
}

/** Whoever has waited longest comes first. Threads that need nothing follow, newest first. */
const byUrgency = (a: InboxEntry, b: InboxEntry) =>
  urgency(a) - urgency(b) || (a.lastAt ?? '').localeCompare(b.lastAt ?? '') * (urgency(a) < 2 ? 1 : -1);

/**
 * Today's unfinished jobs, so that parts can be prepared ahead, and any other with a note, request or return that waits.
 * A request lapses when its job ends.
 */
export async function loadInbox(work: Work): Promise<InboxEntry[]> {
  const { db, dealership, now } = work;
  const today = (await jobsOn(work, dayAt(now, dealership.timeZone))).filter(
    ({ status }) => status !== 'complete',
  );
  const wanting = db
    .selectFrom('partsNotes')
    .select('jobId')
    .where('awaitsParts', '=', 1)
    .union(db.selectFrom('partReturns').select('jobId').where('status', '=', 'asked'))
    .union(
      db
        .selectFrom('jobs')
        // SQLite keeps a cross join's order, and so does not start from years of lapsed requests.
        .crossJoin('partsRequests')
        .select('jobId')
        .whereRef('partsRequests.jobId', '=', 'jobs.id')
        .where('jobs.dealershipId', '=', dealership.id)
        .where('partsRequests.status', '=', 'open')
        .where('jobs.status', 'in', openStatuses),
    );
  const others = await db
    .selectFrom(wanting.as('wanting'))
    .crossJoin('jobs')
    .selectAll('jobs')
    .whereRef('jobs.id', '=', 'wanting.jobId')
    .where('dealershipId', '=', dealership.id)
    .execute();
  const jobs = await presentJobs(work, [
    ...new Map([...today, ...others].map((job) => [job.id, job])).values(),
  ]);
  if (jobs.length === 0) return [];

  const ids = jobs.map(({ id }) => id);
  const notes = await db
    .selectFrom('partsNotes')
    .selectAll()
    .where('jobId', 'in', ids)
    .orderBy('position')
    .execute();
  const requests = await db
    .selectFrom('partsRequests')
    .selectAll()
    .where('jobId', 'in', ids)
    .where('status', '=', 'open')
    .orderBy('at')
    .execute();
  const returns = await db
    .selectFrom('partReturns')
    .select('jobId')
    .where('jobId', 'in', ids)
    .where('status', '=', 'asked')
    .execute();
  const staff = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('dealershipId', '=', dealership.id)
    .execute();

  const entries = jobs.map((job): InboxEntry => {
    const thread = notes.filter(({ jobId }) => jobId === job.id);
    const open = isOpen(job) ? requests.filter(({ jobId }) => jobId === job.id) : [];
    const messages = [
      ...thread,
      ...open.map(({ at, description }) => ({ at, text: `Approved: ${description}` })),
    ];
    const last = messages.sort((a, b) => a.at - b.at).at(-1);
    return {
      job,
      technicianName: staff.find(({ id }) => id === job.allocatedTechId)?.displayName ?? null,
      unreadNotes: thread.filter(({ readByParts }) => !readByParts).length,
      waitingNotes: thread.filter(({ awaitsParts }) => awaitsParts).length,
      openRequests: open.length,
      openReturns: returns.filter(({ jobId }) => jobId === job.id).length,
      lastMessage: last?.text ?? '',
      lastAt: toIsoOrNull(last?.at ?? null),
    };
  });
  return entries.sort(byUrgency);
}
