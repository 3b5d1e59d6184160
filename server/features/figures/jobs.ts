import type { FiguresReport } from '@workshop/core/api/figures';
import { shareOut } from '@workshop/core/jobs/figures';
import { SECOND } from '@workshop/core/time/calendar';
import type { TimeRange } from '@workshop/core/time/periods';
import { sql } from 'kysely';
import type { UserWork } from '../../platform/http/implement';
import type { Credit } from './credit';

const completedIn = ({ db, dealership }: UserWork, { since, until }: TimeRange) =>
  db
    .selectFrom('jobs')
    .where('jobs.dealershipId', '=', dealership.id)
    .where('jobs.status', '=', 'complete')
    .where('completedAt', '>=', since)
    .where('completedAt', '<', until);

async function timeOnJobs(work: UserWork, range: TimeRange) {
  const rows = await completedIn(work, range)
    .innerJoin('clockIntervals', 'clockIntervals.jobId', 'jobs.id')
    .select(['jobs.id', 'techId', sql<number>`sum("endedAt" - "startedAt")`.as('workedMs')])
    .whereRef('endedAt', '>', 'startedAt')
    .groupBy(['jobs.id', 'techId'])
    .execute();
  const byJob = new Map<string, typeof rows>();
  for (const row of rows) byJob.set(row.id, [...(byJob.get(row.id) ?? []), row]);
  return byJob;
}

/**
 * A job counts when it is completed, for everyone who clocked it, and its allotted time is shared by their time.
 * One that nobody clocked counts for its technician, with no hours.
 */
export async function sharesOfJobs(work: UserWork, range: TimeRange) {
  const jobs = await completedIn(work, range)
    .select(['id', 'allocatedTechId', 'plannedMinutes', 'approvedMinutes', 'completedAt'])
    .$narrowType<{ completedAt: number }>()
    .select(({ selectFrom }) =>
      selectFrom('vhcItems')
        .select('vhcItems.id')
        .whereRef('jobId', '=', 'jobs.id')
        .where('vhcItems.status', '=', 'unset')
        .limit(1)
        .as('unsetItem'),
    )
    .execute();
  const times = await timeOnJobs(work, range);
  return jobs.flatMap(({ id, allocatedTechId, plannedMinutes, approvedMinutes, completedAt, unsetItem }) => {
    const workers = times.get(id) ?? [{ techId: allocatedTechId, workedMs: 0 }];
    const shares = shareOut(
      (plannedMinutes + approvedMinutes) * 60,
      workers.map(({ workedMs }) => workedMs),
    );
    return workers.map(({ techId, workedMs }, index) => ({
      jobId: id,
      techId,
      completedAt,
      hasVhc: unsetItem === null,
      workedSeconds: Math.round(workedMs / SECOND),
      allottedSeconds: shares[index] ?? 0,
    }));
  });
}

export type Share = Awaited<ReturnType<typeof sharesOfJobs>>[number];

/** Returns the workshop's counts, where a shared job is one. */
export async function countJobs(work: UserWork, range: TimeRange, credit: Credit) {
  const shares = await sharesOfJobs(work, range);
  for (const { jobId, techId, hasVhc, workedSeconds, allottedSeconds } of shares) {
    credit(
      techId,
      (figures) => {
        figures.jobsCompleted += 1;
        figures.jobsWithVhc += Number(hasVhc);
        figures.workedSeconds += workedSeconds;
        figures.allottedSeconds += allottedSeconds;
      },
      jobId,
    );
  }
  const jobsIn = (some: Share[]) => new Set(some.map(({ jobId }) => jobId)).size;
  return { jobsCompleted: jobsIn(shares), jobsWithVhc: jobsIn(shares.filter(({ hasVhc }) => hasVhc)) };
}

export const skippedVhcs = (work: UserWork, range: TimeRange): Promise<FiguresReport['skippedVhcs']> =>
  completedIn(work, range)
    .leftJoin('users', 'users.id', 'allocatedTechId')
    .select(['jobs.id as jobId', 'plannerRef', 'displayName as techName', 'noVhcReason as reason'])
    .where('noVhcReason', 'is not', null)
    .$narrowType<{ reason: string }>()
    .orderBy('completedAt', 'desc')
    .execute();
