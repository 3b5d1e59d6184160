import type { Board } from '@workshop/core/api/board';
import { dayAt, toIsoOrNull, type Day } from '@workshop/core/time/calendar';
import { sql } from 'kysely';
import type { Work } from '../../platform/work';
import { namedIntervals, presentInterval } from '../clock/timeline';
import { withDays } from '../day/present';
import { jobsOn, presentJobs } from '../jobs/read';

/** Hides a column from its index, which SQLite would otherwise choose and then walk through years of jobs. */
const unindexed = (column: 'plannedDate' | 'status') => sql<string>`(${sql.ref(column)} || '')`;

async function technicians({ db, dealership }: Work) {
  const rows = await db
    .selectFrom('users')
    .select(({ selectFrom }) => [
      'id',
      'displayName',
      selectFrom('clockIntervals')
        .select('endedAt')
        .whereRef('techId', '=', 'users.id')
        .orderBy('startedAt', 'desc')
        .orderBy('sequence', 'desc')
        .limit(1)
        .as('lastStoppedAt'),
    ])
    .where('dealershipId', '=', dealership.id)
    .where('role', '=', 'technician')
    .where('active', '=', 1)
    .orderBy('displayName')
    .execute();
  return rows.map((row) => ({ ...row, lastStoppedAt: toIsoOrNull(row.lastStoppedAt) }));
}

async function flagged(work: Work, limit: number): Promise<Board['flagged']> {
  const rows = await namedIntervals(work)
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select(['plannerRef', 'registration'])
    .where('clockIntervals.dealershipId', '=', work.dealership.id)
    .where('flags', 'is not', null)
    .orderBy('startedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, ...presentInterval(row) }));
}

export async function readBoard(work: Work, day: Day, limit: number): Promise<Board> {
  const { db, dealership, now } = work;
  const ours = db.selectFrom('jobs').selectAll().where('dealershipId', '=', dealership.id);
  const notStarted = await ours
    .where('status', '=', 'allocated')
    .where(unindexed('plannedDate'), '<', dayAt(now, dealership.timeZone))
    .orderBy(unindexed('plannedDate'), 'desc')
    .orderBy('position')
    .limit(limit)
    .execute();
  const cancelled = await ours
    .where('plannedDate', '=', day)
    .where(unindexed('status'), '=', 'cancelled')
    .orderBy('position')
    .execute();
  const cancelledLate = await ours
    .where('cancelledOn', '=', day)
    .where(unindexed('plannedDate'), '<', day)
    .orderBy(unindexed('plannedDate'))
    .execute();
  return {
    day,
    technicians: await withDays(work, await technicians(work), day),
    jobs: await presentJobs(work, await jobsOn(work, day)),
    notStarted: await presentJobs(work, notStarted),
    cancelled: await presentJobs(work, [...cancelledLate, ...cancelled]),
    flagged: await flagged(work, limit),
  };
}
