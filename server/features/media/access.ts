import type { UserWork } from '../../platform/http/implement';
import { forbidden, notFound } from '../../platform/refusals';
import type { MediaRow } from '../../platform/tables/media';
import type { Work } from '../../platform/work';
import { lockDealership } from '../dealerships/lock';
import { findJob, lockJob } from '../jobs/access';

/** A technician sees the files of every visit of a vehicle that they have been given, since History shows them. */
export async function checkMaySeeJob(work: UserWork, jobId: string): Promise<void> {
  const sameVehicle = await work.db
    .selectFrom('jobs as wanted')
    .innerJoin('jobs as theirs', 'theirs.vehicleId', 'wanted.vehicleId')
    .innerJoin('allocations', 'allocations.jobId', 'theirs.id')
    .select('wanted.id')
    .where('wanted.id', '=', jobId)
    .where('wanted.dealershipId', '=', work.dealership.id)
    .where('allocations.techId', '=', work.user.id)
    .executeTakeFirst();
  if (!sameVehicle) await findJob(work, jobId);
}

export async function findMedia(work: UserWork, id: string): Promise<MediaRow> {
  const row = await work.db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', id)
    .where('dealershipId', '=', work.dealership.id)
    .executeTakeFirst();
  if (!row) throw notFound('That file');
  if (row.jobId) await checkMaySeeJob(work, row.jobId);
  return row;
}

export function checkMayBrand({ user }: UserWork) {
  if (user.role !== 'controller') throw forbidden('Only a controller can change the branding.');
}

/** Makes other writers of a job's files wait, or with no job, of the dealership's. */
export async function lockFiles(work: Work, jobId: string | null): Promise<void> {
  if (jobId) return void (await lockJob(work, jobId));
  await lockDealership(work);
  work.changed('settings');
}

/** `lockFiles` for a user, who must have the right to change them. */
export async function lockOwner(work: UserWork, jobId: string | null): Promise<void> {
  if (!jobId) checkMayBrand(work);
  await lockFiles(work, jobId);
}
