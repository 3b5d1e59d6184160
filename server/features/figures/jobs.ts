import type { FiguresReport } from '@workshop/core/api/figures';
import { shareOut } from '@workshop/core/jobs/figures';
import { SECOND } from '@workshop/core/time/calendar';
import { sql } from 'kysely';
import type { UserWork } from '../../platform/http/implement';
import type { Credit } from './credit';

const completedSince = ({ db, dealership }: UserWork, since: number) =>
  db
    .selectFrom('jobs')
    .where('jobs.dealershipId', '=', dealership.id)
    .where('jobs.status', '=', 'complete')
    .where('completedAt', '>=', since);

async function timeOnJobs(work: UserWork, since: number) {
  const rows = await completedSince(work, since)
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
 * One that nobody clocked counts for its technician, with no hours. Returns the workshop's counts, where a shared job is one.
 */
export async function countJobs(work: UserWork, since: number, credit: Credit) {
  const jobs = await completedSince(work, since)
    .select(['id', 'allocatedTechId', 'plannedMinutes', 'approvedMinutes'])
    .select(({ selectFrom }) =>
      selectFrom('vhcItems')
        .select('vhcItems.id')
        .whereRef('jobId', '=', 'jobs.id')
        .where('vhcItems.status', '=', 'unset')
        .limit(1)
        .as('unsetItem'),
    )
    .execute();
  const times = await timeOnJobs(work, since);
  for (const { id, allocatedTechId, plannedMinutes, approvedMinutes, unsetItem } of jobs) {
    const workers = times.get(id) ?? [{ techId: allocatedTechId, workedMs: 0 }];
    const shares = shareOut(
      (plannedMinutes + approvedMinutes) * 60,
      workers.map(({ workedMs }) => workedMs),
    );
    for (const [index, { techId, workedMs }] of workers.entries()) {
      credit(
        techId,
        (figures) => {
          figures.jobsCompleted += 1;
          figures.jobsWithVhc += Number(unsetItem === null);
          figures.workedSeconds += Math.round(workedMs / SECOND);
          figures.allottedSeconds += shares[index] ?? 0;
        },
        id,
      );
    }
  }
  return {
    jobsCompleted: jobs.length,
    jobsWithVhc: jobs.filter(({ unsetItem }) => unsetItem === null).length,
  };
}

export const skippedVhcs = (work: UserWork, since: number): Promise<FiguresReport['skippedVhcs']> =>
  completedSince(work, since)
    .leftJoin('users', 'users.id', 'allocatedTechId')
    .select(['jobs.id as jobId', 'plannerRef', 'displayName as techName', 'noVhcReason as reason'])
    .where('noVhcReason', 'is not', null)
    .$narrowType<{ reason: string }>()
    .orderBy('completedAt', 'desc')
    .execute();
