import { Refusal } from '@workshop/core/api/answer';
import { dayAt, MINUTE } from '@workshop/core/time/calendar';
import { fromJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict, invalidField } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import { lockJob } from '../jobs/access';
import { worksOn } from '../jobs/technicians';
import { recordAllocations, unavailableAmong } from '../planning/technicians';
import { changeJob } from '../planning/write';

function whyClosed({ status, plannerRef }: JobRow) {
  if (status === 'complete') return conflict('job_completed', `Job ${plannerRef} is already complete.`);
  if (status === 'cancelled') return conflict('job_cancelled', `Job ${plannerRef} has been cancelled.`);
  return undefined;
}

const whyNoHelp = (job: JobRow) =>
  whyClosed(job) ??
  (job.allocatedTechId === null
    ? conflict(
        'not_allocated',
        `Job ${job.plannerRef} has no technician to help. A controller allocates it first.`,
      )
    : undefined);

const withHelper = (work: UserWork, job: JobRow, techId: string) =>
  worksOn(job, techId) ? job : changeJob(work, job, { helpers: [...fromJson(job.helpers), techId] });

/** Whether a join has waited on a phone, which may well have shown the job as open. */
function wasTappedOffline({ now, tappedAt, dealership: { timeZone } }: UserWork, job: JobRow) {
  const lastDay =
    job.completedAt === null ? (job.cancelledOn ?? job.plannedDate) : dayAt(job.completedAt, timeZone);
  return now - tappedAt > MINUTE && (!whyClosed(job) || lastDay >= dayAt(tappedAt, timeZone));
}

export async function joinJob(work: UserWork, jobId: string): Promise<JobRow> {
  // Until they have joined it, a technician cannot reach the job as themselves.
  const { user, ...asDealership } = work;
  const job = await lockJob(asDealership, jobId);
  const refusal = whyNoHelp(job);
  if (!refusal) return withHelper(work, job, user.id);
  if (!wasTappedOffline(work, job)) throw refusal;
  // Work done is a fact: this lets the clockings that follow be kept, and flagged.
  await recordAllocations(work, job, [user.id]);
  return job;
}

export async function addHelper(work: UserWork, jobId: string, techId: string): Promise<JobRow> {
  const job = await lockJob(work, jobId);
  const refusal = whyNoHelp(job);
  if (refusal) throw refusal;
  if ((await unavailableAmong(work, [techId])).length > 0)
    throw invalidField('techId', 'Choose an active technician');
  return withHelper(work, job, techId);
}

export async function removeHelper(work: UserWork, jobId: string, techId: string): Promise<JobRow> {
  const job = await lockJob(work, jobId);
  if (work.user.role === 'technician' && techId !== work.user.id)
    throw new Refusal(403, 'forbidden', 'Only a controller can take someone else off a job.');
  const refusal = whyClosed(job);
  if (refusal) throw refusal;
  return changeJob(work, job, { helpers: fromJson(job.helpers).filter((id) => id !== techId) });
}
