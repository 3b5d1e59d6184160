import type { Visit } from '@workshop/core/api/vehicles';
import type { Severity } from '@workshop/core/vhc/findings';
import type { Caller } from '../../platform/http/caller';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { mediaPresenter } from '../media/links';

const MAX_VISITS = 100;

/** A vehicle's jobs on which work was done, latest first. With `before`, only the others up to that job's day. */
export async function visitsOf(
  work: Work,
  caller: Caller,
  vehicleId: string,
  before?: JobRow,
): Promise<Visit[]> {
  const { db } = work;
  let query = db
    .selectFrom('jobs')
    .leftJoin('pastJobs', 'pastJobs.jobId', 'jobs.id')
    .select(['id', 'plannerRef', 'reference', 'plannedDate', 'mileage', 'description', 'status', 'findings'])
    .where('vehicleId', '=', vehicleId)
    .where((job) =>
      job.or([job('status', 'in', ['complete', 'in_progress', 'paused']), job('workedMs', '>', 0)]),
    );
  if (before) query = query.where('id', '!=', before.id).where('plannedDate', '<=', before.plannedDate);
  const jobs = await query
    .orderBy('plannedDate', 'desc')
    .orderBy('plannerRef', 'desc')
    .limit(MAX_VISITS)
    .execute();
  if (jobs.length === 0) return [];

  const ids = jobs.map(({ id }) => id);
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
    const ofJob = ({ jobId }: { jobId: string | null }) => jobId === job.id;
    return {
      jobId: job.id,
      plannerRef: job.reference ?? job.plannerRef,
      date: job.plannedDate,
      mileage: job.mileage,
      description: job.description,
      finished: job.status === 'complete',
      approvedWork: approved.filter(ofJob).map(({ name }) => name),
      findings: findings.filter(ofJob),
      importedFindings: job.findings ?? '',
      documents: documents.filter(ofJob).map(present),
    };
  });
}
