import { openStatuses } from '@workshop/core/api/jobs';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { techniciansOn, workedOnBy } from '../jobs/technicians';

/** Which of these people cannot be given work: not this dealership's technicians, or deactivated. */
export async function unavailableAmong({ db, dealership }: Work, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const available = await db
    .selectFrom('users')
    .select('id')
    .where((user) => user.and({ dealershipId: dealership.id, role: 'technician', active: 1 }))
    .where('id', 'in', ids)
    .execute();
  return ids.filter((id) => !available.some((user) => user.id === id));
}

export async function recordAllocations({ db }: Work, job: JobRow, techIds = techniciansOn(job)) {
  const allocations = techIds.map((techId) => ({ jobId: job.id, techId }));
  if (allocations.length === 0) return;
  await db
    .insertInto('allocations')
    .values(allocations)
    .onConflict((existing) => existing.doNothing())
    .execute();
}

export const openJobsOf = ({ db, dealership }: Work, techId: string) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('dealershipId', '=', dealership.id)
    .where('status', 'in', openStatuses)
    .where(workedOnBy(techId))
    .orderBy('id')
    .execute();
