import type { Visit } from '@workshop/core/api/vehicles';
import type { Severity } from '@workshop/core/vhc/findings';
import type { Caller } from '../../platform/http/caller';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { mediaPresenter } from '../media/links';
import { isSameVisit, wasWorkedOn } from './same-visit';

/** A vehicle's jobs on which work was done, latest first. With `before`, only the others up to that job's day. */
export async function visitsOf(
  work: Work,
  caller: Caller,
  vehicleId: string,
  limit: number,
  before?: JobRow,
): Promise<Visit[]> {
  const { db } = work;
  let query = db
    .selectFrom('jobs')
    .leftJoin('pastJobs', 'pastJobs.jobId', 'jobs.id')
    .select(['id', 'plannerRef', 'reference', 'plannedDate', 'mileage', 'description', 'status', 'findings'])
    .select(['workedMs', 'completedAt'])
    .where('vehicleId', '=', vehicleId);
  if (before) query = query.where('plannedDate', '<=', before.plannedDate);
  const stored = await query.orderBy('plannedDate', 'desc').orderBy('plannerRef', 'desc').execute();
  const worked = stored.filter(wasWorkedOn);
  // History may have been imported before anyone clocked on to the same job.
  const importsOf = (job: (typeof worked)[number]) =>
    worked.filter((past) => isSameVisit(job, past.reference, past.plannedDate));
  const doubles = new Set(worked.filter(({ reference }) => reference === null).flatMap(importsOf));
  const jobs = worked.filter((job) => job.id !== before?.id && !doubles.has(job)).slice(0, limit);
  if (jobs.length === 0) return [];

  const ids = [...jobs, ...doubles].map(({ id }) => id);
  const findings = await db
    .selectFrom('vhcItems')
    .select(['id', 'jobId', 'label', 'status', 'note', 'value', 'unit', 'customerDecision'])
    .where('jobId', 'in', ids)
    .where('status', 'in', ['urgent', 'recommended'])
    .$narrowType<{ status: Severity }>()
    .orderBy('status', 'desc')
    .orderBy('position')
    .execute();
  const approved = await db
    .selectFrom('quoteLines')
    .select(['jobId', 'name'])
    .where('jobId', 'in', ids)
    .where('decision', '=', 'approved')
    .orderBy('position')
    .orderBy('name')
    .execute();
  const documents = await db
    .selectFrom('media')
    .selectAll()
    .where('jobId', 'in', ids)
    .where('kind', '=', 'document')
    .where('removedAt', 'is', null)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const present = await mediaPresenter(work, caller);

  return jobs.map((job) => {
    const records = [job, ...importsOf(job)];
    const ofJob = ({ jobId }: { jobId: string | null }) => records.some(({ id }) => id === jobId);
    return {
      jobId: job.id,
      plannerRef: job.reference ?? job.plannerRef,
      date: job.plannedDate,
      mileage: job.mileage,
      description: job.description,
      finished: job.status === 'complete',
      approvedWork: approved.filter(ofJob).map(({ name }) => name),
      findings: findings.filter(ofJob),
      importedFindings: records.find((record) => record.findings)?.findings ?? '',
      documents: documents.filter(ofJob).map(present),
    };
  });
}
