import type { Visit } from '@workshop/core/api/vehicles';
import { isOpen } from '@workshop/core/clock/overlay';
import { dayAt } from '@workshop/core/time/calendar';
import type { Severity } from '@workshop/core/vhc/findings';
import type { Caller } from '../../platform/http/caller';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { presentLines } from '../jobs/lines';
import { mediaPresenter } from '../media/links';
import { datedJobsOf, type DatedJob } from './dated-jobs';
import { isSameVisit, wasWorkedOn } from './same-visit';

/** The visit that a job was, then any other record of it: history may have been imported before anyone clocked on. */
function groupRecords(jobs: DatedJob[]): [DatedJob, ...DatedJob[]][] {
  const importsOf = (job: DatedJob) =>
    job.reference === null ? jobs.filter((past) => isSameVisit(job, past.reference, past.plannedDate)) : [];
  const doubles = new Set(jobs.flatMap(importsOf));
  return jobs
    .filter((job) => !doubles.has(job))
    .map((job) => {
      const [imported, ...more] = importsOf(job);
      return imported && !wasWorkedOn(job) ? [imported, ...more, job] : [job, ...importsOf(job)];
    });
}

/** A vehicle's jobs that were worked on or have documents, latest first. With `before`, only the others up to its day. */
export async function visitsOf(
  work: Work,
  caller: Caller,
  vehicleId: string,
  limit: number,
  before?: JobRow,
): Promise<Visit[]> {
  const { db, dealership, now } = work;
  const all = await datedJobsOf(work, vehicleId);
  if (all.length === 0) return [];
  const documents = await db
    .selectFrom('media')
    .selectAll()
    .where(
      'jobId',
      'in',
      all.map(({ id }) => id),
    )
    .where('kind', '=', 'document')
    .where('removedAt', 'is', null)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const own = all.find(({ id }) => id === before?.id);
  const isLater = ({ date }: DatedJob) =>
    own !== undefined && date > own.date && !(isOpen(own) && date <= dayAt(now, dealership.timeZone));
  const visits = groupRecords(
    all.filter((job) => wasWorkedOn(job) || documents.some(({ jobId }) => jobId === job.id)),
  )
    .filter(([job]) => job !== own && !isLater(job))
    .sort(([a], [b]) => b.date.localeCompare(a.date))
    .slice(0, limit);
  if (visits.length === 0) return [];

  const ids = visits.flat().map(({ id }) => id);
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
  const present = await mediaPresenter(work, caller);
  const lines = await presentLines(work, visits.flat());

  return visits.map((records) => {
    const [job] = records;
    const ofJob = ({ jobId }: { jobId: string | null }) => records.some(({ id }) => id === jobId);
    return {
      jobId: job.id,
      plannerRef: job.reference ?? job.plannerRef,
      date: job.date,
      mileage: job.mileage,
      description: job.description,
      finished: job.status === 'complete',
      lines: lines.get(job.id)?.lines ?? [],
      approvedWork: approved.filter(ofJob).map(({ name }) => name),
      findings: findings.filter(ofJob),
      importedFindings: records.find((record) => record.findings)?.findings ?? '',
      documents: documents.filter(ofJob).map(present),
    };
  });
}
