import type { ReportFinding, VhcReport } from '@workshop/core/api/vhc-records';
import type { Sendable } from '@workshop/core/report/progress';
import { toIsoOrNull } from '@workshop/core/time/calendar';
import { fromJson } from '../../platform/database/columns';
import type { Database } from '../../platform/database/open';
import { notFound } from '../../platform/refusals';
import type { Settings } from '../../platform/settings';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferedFindingRow, OfferRow } from '../../platform/tables/offers';
import type { Work } from '../../platform/work';
import { findJob, lockJob } from '../jobs/access';
import { loadItems } from '../vhc/queries';

export const linkPath = (token: string) => `/v/${token}`;
export const linkUrl = ({ publicUrl = '' }: Settings, token: string) => publicUrl + linkPath(token);

export const toFinding = (row: OfferedFindingRow): ReportFinding => ({
  itemId: row.itemId,
  label: row.label,
  status: row.status,
  lines: fromJson(row.lines),
  decision: row.decision,
  takenLineIds: fromJson(row.takenLineIds),
  amendment: row.amendment,
  deferredUntil: row.deferredUntil,
  bookingRequestedAt: toIsoOrNull(row.bookingRequestedAt),
  remindOn: row.remindOn,
  superseded: row.supersededBy !== null,
});

export const findingRows = (db: Database, reportId: string) =>
  db.selectFrom('offeredFindings').selectAll().where('reportId', '=', reportId).orderBy('position').execute();

/** The findings of all a job's reports, in the order that pricing them as one needs. */
export async function jobFindings(db: Database, jobId: string) {
  const rows = await db
    .selectFrom('offeredFindings')
    .innerJoin('vhcReports', 'vhcReports.id', 'offeredFindings.reportId')
    .selectAll('offeredFindings')
    .where('offeredFindings.jobId', '=', jobId)
    .orderBy('sequence')
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ reportId: row.reportId, ...toFinding(row) }));
}

/** What the job's other reports have approved. */
export const agreedEarlier = async (
  db: Database,
  { jobId, reportId }: Pick<OfferRow, 'jobId' | 'reportId'>,
) =>
  (await jobFindings(db, jobId)).filter(
    (finding) => finding.reportId !== reportId && finding.decision === 'approved',
  );

export const findOffer = (db: Database, reportId: string) =>
  db.selectFrom('offers').selectAll().where('reportId', '=', reportId).executeTakeFirst();

export const offersOf = (db: Database, jobId: string) =>
  db.selectFrom('offers').selectAll().where('jobId', '=', jobId).execute();

export const replacedOffersOf = (db: Database, jobId: string) =>
  db.selectFrom('replacedOffers').selectAll().where('jobId', '=', jobId).orderBy('version').execute();

/** The ids of a version's photos and video. */
export const filesIn = ({ content, videoId }: Pick<OfferRow, 'content' | 'videoId'>): string[] =>
  fromJson(content)
    .findings.flatMap(({ photoIds }) => photoIds)
    .concat(videoId ?? []);

function filesRemoved(row: OfferRow): number {
  const removed = fromJson(row.removedFiles);
  return removed.length && filesIn(row).filter((id) => removed.includes(id)).length;
}

export const changeOffer = (db: Database, reportId: string, changes: Partial<OfferRow>) =>
  db.updateTable('offers').set(changes).where('reportId', '=', reportId).execute();

/** Expiry is worked out on reading, so that it needs no timer and is never late. */
export const stateAt = (now: number, state: VhcReport['state'], expiresAt = Infinity): VhcReport['state'] =>
  state === 'sent' && expiresAt <= now ? 'expired' : state;

/** A job's reports, oldest first. */
export async function loadReports({ db, now, services }: Work, jobId: string): Promise<VhcReport[]> {
  const reports = await db
    .selectFrom('vhcReports')
    .selectAll()
    .where('jobId', '=', jobId)
    .orderBy('sequence')
    .execute();
  const offers = await offersOf(db, jobId);
  const findings = offers.length
    ? await db
        .selectFrom('offeredFindings')
        .selectAll()
        .where('jobId', '=', jobId)
        .orderBy('position')
        .execute()
    : [];

  return reports.map(({ id, state, sendBackNote, setback, heldRevision }) => {
    const offer = offers.find(({ reportId }) => reportId === id);
    const inForce = offer?.token || offer?.confirmedAt ? offer : undefined;
    const linked = offer?.token ? offer : undefined;
    const working = linked && linked.expiresAt > now ? linked.token : null;
    const out = working && !linked?.confirmedAt ? linked : undefined;
    return {
      id,
      jobId,
      state: stateAt(now, state, linked?.expiresAt),
      sendBackNote,
      setback,
      waitingForVideo: heldRevision !== null,
      videoId: inForce?.videoId ?? null,
      revision: inForce?.revision ?? null,
      version: offer?.version ?? 0,
      updateUnseen: out !== undefined && out.version > Math.max(out.linkVersion, out.openedVersion),
      updating: out ? fromJson(out.updating) : [],
      filesRemoved: inForce ? filesRemoved(inForce) : 0,
      linkToken: working,
      link: working && linkUrl(services.settings, working),
      sentAt: toIsoOrNull(linked?.sentAt ?? null),
      expiresAt: toIsoOrNull(linked?.expiresAt ?? null),
      email: linked?.email ?? null,
      emailedAt: toIsoOrNull(linked?.emailedAt ?? null),
      reminder: linked?.reminder ?? null,
      handedOver: linked?.handedOver ?? null,
      remindedAt: toIsoOrNull(linked?.remindedAt ?? null),
      openedAt: toIsoOrNull(linked?.openedAt ?? null),
      callRequestedAt: toIsoOrNull(offer?.callRequestedAt ?? null),
      confirmedName: offer?.confirmedName ?? null,
      orderNumber: offer?.orderNumber ?? null,
      confirmedAt: toIsoOrNull(offer?.confirmedAt ?? null),
      confirmedMethod: offer?.confirmedMethod ?? null,
      findings: findings.filter(({ reportId }) => reportId === inForce?.reportId).map(toFinding),
    };
  });
}

/** Adds the live health check to a job's reports. */
export async function withCheck(
  db: Database,
  { report, reports }: Pick<Sendable, 'report' | 'reports'>,
): Promise<Sendable> {
  const video = await db
    .selectFrom('media')
    .select(['id', 'processing'])
    .where('jobId', '=', report.jobId)
    .where('kind', '=', 'video')
    .where('removedAt', 'is', null)
    .where('processing', '!=', 'failed')
    .orderBy('at', 'desc')
    .executeTakeFirst();
  return {
    report,
    reports,
    items: await loadItems(db, report.jobId),
    video: video ? { id: video.id, ready: video.processing === 'ready' } : null,
  };
}

export interface JobReport {
  job: JobRow;
  report: VhcReport;
  reports: VhcReport[];
}

export async function reportOf(work: Work, job: JobRow, id: string): Promise<JobReport> {
  const reports = await loadReports(work, job.id);
  const report = reports.find((each) => each.id === id);
  if (!report) throw notFound('That report');
  return { job, report, reports };
}

async function jobIdOf({ db, dealership }: Work, id: string): Promise<string> {
  const row = await db
    .selectFrom('vhcReports')
    .select('jobId')
    .where('id', '=', id)
    .where('dealershipId', '=', dealership.id)
    .executeTakeFirst();
  if (!row) throw notFound('That report');
  return row.jobId;
}

export const findReport = async (work: Work, id: string) =>
  reportOf(work, await findJob(work, await jobIdOf(work, id)), id);

/** Every change to a report, an item or a link first locks the job, which is what settles their races. */
export const lockReport = async (work: Work, id: string) =>
  reportOf(work, await lockJob(work, await jobIdOf(work, id)), id);

/** Makes a change under the job's lock, and answers with the report as it then stands. */
export async function changeReport(work: Work, id: string, change: (subject: JobReport) => Promise<unknown>) {
  const subject = await lockReport(work, id);
  await change(subject);
  return (await reportOf(work, subject.job, id)).report;
}
