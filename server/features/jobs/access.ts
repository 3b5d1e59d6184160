import { isOpen } from '@workshop/core/clock/overlay';
import { compiledOnce } from '../../platform/database/compiled-once';
import type { Database } from '../../platform/database/open';
import type { UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { worksOn } from './technicians';

type JobKey = Pick<JobRow, 'id' | 'dealershipId'>;

const selectJob = (db: Database, { id, dealershipId }: JobKey) =>
  db.selectFrom('jobs').selectAll().where('id', '=', id).where('dealershipId', '=', dealershipId);

async function checked(work: Work | UserWork, job: JobRow | undefined): Promise<JobRow> {
  if (!job) throw notFound('That job');
  if (!('user' in work) || work.user.role !== 'technician' || worksOn(job, work.user.id)) return job;
  const onceTheirs = await work.db
    .selectFrom('allocations')
    .select('jobId')
    .where('jobId', '=', job.id)
    .where('techId', '=', work.user.id)
    .executeTakeFirst();
  if (!onceTheirs) throw notFound('That job');
  return job;
}

/** A job of this dealership. A technician reaches only those that are, or once were, allocated to them. */
export async function findJob(work: Work | UserWork, id: string): Promise<JobRow> {
  return checked(work, await selectJob(work.db, { id, dealershipId: work.dealership.id }).executeTakeFirst());
}

const selectLockedJob = compiledOnce((db, job: JobKey) => selectJob(db, job).forNoKeyUpdate());

/** `findJob` for a write: other writers of this job wait until the commit, and phones are then told of the change. */
export async function lockJob(work: Work | UserWork, id: string): Promise<JobRow> {
  const [row] = await selectLockedJob(work.db, { id, dealershipId: work.dealership.id });
  const job = await checked(work, row);
  work.jobChanged(job);
  return job;
}

export async function lockOpenJob(work: Work | UserWork, id: string): Promise<JobRow> {
  const job = await lockJob(work, id);
  if (!isOpen(job)) throw conflict('job_closed', `Job ${job.plannerRef} is ${job.status}.`);
  return job;
}
