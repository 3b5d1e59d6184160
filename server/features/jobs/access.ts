import { compiledOnce } from '../../platform/database/compiled-once';
import type { UserWork } from '../../platform/http/implement';
import { notFound } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';

async function checked(work: Work | UserWork, job: JobRow | undefined): Promise<JobRow> {
  if (!job) throw notFound('That job');
  if (!('user' in work) || work.user.role !== 'technician' || job.allocatedTechId === work.user.id)
    return job;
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
  const query = work.db.selectFrom('jobs').selectAll();
  return checked(
    work,
    await query.where('id', '=', id).where('dealershipId', '=', work.dealership.id).executeTakeFirst(),
  );
}

const touchJob = compiledOnce((db, { id, dealershipId }: Pick<JobRow, 'id' | 'dealershipId'>) =>
  db
    .updateTable('jobs')
    .set((job) => ({ createdAt: job.ref('createdAt') }))
    .where('id', '=', id)
    .where('dealershipId', '=', dealershipId)
    .returningAll(),
);

/** `findJob` for a write: other writers of this job wait until the commit, and phones are then told of the change. */
export async function lockJob(work: Work | UserWork, id: string): Promise<JobRow> {
  const [row] = await touchJob(work.db, { id, dealershipId: work.dealership.id });
  const job = await checked(work, row);
  work.jobChanged(job, 'user' in work ? work.user.id : null);
  return job;
}
