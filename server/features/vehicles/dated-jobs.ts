import { dayAt } from '@workshop/core/time/calendar';
import type { Work } from '../../platform/work';

/** All of a vehicle's jobs, latest first. A job's `date` is the day it was completed, or last clocked, or else planned. */
export async function datedJobsOf({ db, dealership }: Work, vehicleId: string) {
  const jobs = await db
    .selectFrom('jobs')
    .leftJoin('pastJobs', 'pastJobs.jobId', 'jobs.id')
    .select(['id', 'plannerRef', 'reference', 'plannedDate', 'mileage', 'description', 'status', 'findings'])
    .select(['workedMs', 'completedAt'])
    .select((job) =>
      job
        .selectFrom('clockIntervals')
        .select(({ fn }) => fn.max('startedAt').as('latest'))
        .whereRef('clockIntervals.jobId', '=', 'jobs.id')
        .as('lastClockedAt'),
    )
    .where('vehicleId', '=', vehicleId)
    .orderBy('plannerRef', 'desc')
    .execute();
  return jobs
    .map((job) => {
      const doneAt = job.completedAt ?? job.lastClockedAt;
      return { ...job, doneAt, date: doneAt === null ? job.plannedDate : dayAt(doneAt, dealership.timeZone) };
    })
    .sort((a, b) => b.date.localeCompare(a.date) || (b.doneAt ?? 0) - (a.doneAt ?? 0));
}

export type DatedJob = Awaited<ReturnType<typeof datedJobsOf>>[number];
