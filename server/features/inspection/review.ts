import type { Reviewed } from '@workshop/core/api/vhc';
import type { Vhc, VhcReport } from '@workshop/core/api/vhc-records';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { hasUnsentChanges } from '@workshop/core/report/progress';
import { stillToDo } from '@workshop/core/vhc/review';
import type { UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import type { VhcReportRow } from '../../platform/tables/vhc';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { changeReport } from '../reports/queries';
import { sendReport } from '../reports/send';
import { loadVhc } from './load';

/**
 * Locks the job and gives its health check. A phone with no signal may name a report that has since been
 * followed by a further one, so it is always the latest that moves.
 */
async function lockLatest(work: UserWork, reportId: string): Promise<Vhc> {
  const named = await work.db
    .selectFrom('vhcReports')
    .select('jobId')
    .where('id', '=', reportId)
    .executeTakeFirst();
  if (!named) throw notFound('That report');
  await lockJob(work, named.jobId);
  const vhc = await loadVhc(work, named.jobId);
  if (vhc.report.state === 'confirmed') {
    throw conflict('confirmed', 'The customer has already confirmed this report.');
  }
  return vhc;
}

type Move = Pick<VhcReportRow, 'state' | 'sendBackNote'> & { readyAt?: number };

async function move(work: Work, report: VhcReport, to: Move): Promise<VhcReport> {
  await work.db.updateTable('vhcReports').set(to).where('id', '=', report.id).execute();
  return (await loadVhc(work, report.jobId)).report;
}

function requireAllSet({ items }: Vhc) {
  const unfinished = stillToDo(items);
  if (unfinished) throw conflict('items_unset', unfinished);
}

export async function handOver(work: UserWork, reportId: string): Promise<VhcReport> {
  const vhc = await lockLatest(work, reportId);
  requireAllSet(vhc);
  const inReview = vhc.report.state === 'ready' || vhc.report.state === 'reviewed';
  if (inReview || !hasUnsentChanges(vhc)) return vhc.report;
  return move(work, vhc.report, { state: 'ready', sendBackNote: null, readyAt: work.now });
}

export async function markReviewed(
  work: UserWork,
  reportId: string,
  { revision, videoId }: Reviewed,
): Promise<VhcReport> {
  const vhc = await lockLatest(work, reportId);
  requireAllSet(vhc);
  const otherVideo = videoId !== undefined && videoId !== (vhc.video?.id ?? null);
  if (otherVideo || (revision !== undefined && revision !== revisionOf(buildOffer(vhc.items, vhc.reports)))) {
    throw conflict('stale_revision', 'The health check has just changed. Look at it again.');
  }
  if (!hasUnsentChanges(vhc)) return vhc.report;
  const readyAt = vhc.report.state === 'ready' ? undefined : work.now;
  return move(work, vhc.report, { state: 'reviewed', sendBackNote: null, readyAt });
}

export async function reviewAndSend(
  work: UserWork,
  reportId: string,
  options: Reviewed & { waitForVideo?: boolean },
): Promise<VhcReport> {
  const { id } = await markReviewed(work, reportId, options);
  return changeReport(work, id, (subject) => sendReport(work, subject, options));
}

export async function sendBack(work: UserWork, reportId: string, note: string): Promise<VhcReport> {
  const { report } = await lockLatest(work, reportId);
  if (report.state !== 'ready' && report.state !== 'reviewed') {
    throw conflict('not_in_review', 'This health check is no longer waiting for review.');
  }
  return move(work, report, { state: 'draft', sendBackNote: note });
}
