import { randomUUID } from 'node:crypto';
import { Refusal } from '@workshop/core/api/answer';
import { dayAt } from '@workshop/core/time/calendar';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { fitChecklist, refitChecklist } from '../checklist/set-up';
import { holdJob } from '../clock/holds';
import { withdrawStaleLinks } from '../reports/after-edit';
import { refitVhcs, setUpVhc } from '../vhc/set-up';

type Essential = 'plannerRef' | 'vehicleId' | 'description' | 'plannedDate' | 'plannedMinutes';
type Optional =
  | 'customerFirstName'
  | 'customerContact'
  | 'customerWaiting'
  | 'jobType'
  | 'allocatedTechId'
  | 'position'
  | 'dueTime'
  | 'checklistTemplateId'
  | 'mileage';
export type JobFields = Pick<JobRow, Essential> & Partial<Pick<JobRow, Optional>>;
export type JobChanges = Partial<JobFields> & { cancelled?: boolean };

async function recordAllocation({ db }: Work, job: JobRow) {
  if (!job.allocatedTechId) return;
  await db
    .insertInto('allocations')
    .values({ jobId: job.id, techId: job.allocatedTechId })
    .onConflict((existing) => existing.doNothing())
    .execute();
}

export async function nextPosition({ db, dealership }: Work, plannedDate: string) {
  const { last } = await db
    .selectFrom('jobs')
    .select((job) => job.fn.max('position').as('last'))
    .where('dealershipId', '=', dealership.id)
    .where('plannedDate', '=', plannedDate)
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

/** The one way that a planned job comes to be, whether from a file, the planner's API or the board. */
export async function createJob(work: Work, fields: JobFields): Promise<JobRow> {
  const job = await work.db
    .insertInto('jobs')
    .values({
      ...fields,
      id: randomUUID(),
      dealershipId: work.dealership.id,
      customerFirstName: fields.customerFirstName ?? '',
      customerContact: fields.customerContact ?? '',
      jobType: fields.jobType ?? '',
      position: fields.position ?? (await nextPosition(work, fields.plannedDate)),
      createdAt: work.now,
    })
    .onConflict((existing) => existing.columns(['dealershipId', 'plannerRef']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!job) {
    const message = `There is already a job ${fields.plannerRef}.`;
    throw new Refusal(409, 'job_exists', message, { plannerRef: message });
  }
  await recordAllocation(work, job);
  await setUpVhc(work, job);
  await fitChecklist(work, job);
  work.jobChanged(job);
  return job;
}

function statusAfter(job: JobRow, cancelled: boolean | undefined): JobRow['status'] {
  if (cancelled && job.status !== 'complete') return 'cancelled';
  if (cancelled === false && job.status === 'cancelled') return job.workedMs > 0 ? 'paused' : 'allocated';
  return job.status;
}

/** The one way that a job's plan changes. Pass the row from `lockJob`. Reassigning or cancelling pauses it. */
export async function changeJob(
  work: Work,
  locked: JobRow,
  { cancelled, ...fields }: JobChanges,
): Promise<JobRow> {
  const { allocatedTechId = locked.allocatedTechId } = fields;
  const takenAway = cancelled || allocatedTechId !== locked.allocatedTechId;
  const job = takenAway ? await holdJob(work, locked, cancelled ? 'cancelled' : 'moved') : locked;
  const today = dayAt(work.now, work.dealership.timeZone);
  const changed = await work.db
    .updateTable('jobs')
    .set({
      ...fields,
      ...(fields.dueTime !== undefined && { dueTimeSetOn: today }),
      ...(fields.customerWaiting !== undefined && { waitingSetOn: today }),
      status: statusAfter(job, cancelled),
    })
    .where('id', '=', job.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordAllocation(work, changed);
  if (changed.vehicleId !== job.vehicleId) await refitVhcs(work, changed);
  await refitChecklist(work, job, changed);
  await withdrawStaleLinks(work, job, changed);
  work.jobChanged(changed, job.allocatedTechId);
  return changed;
}
