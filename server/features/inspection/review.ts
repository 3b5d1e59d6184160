import { openStatuses } from '@workshop/core/api/jobs';
import type { ReviewEntry } from '@workshop/core/api/vhc';
import type { Vhc, VhcReport } from '@workshop/core/api/vhc-records';
import { toIso } from '@workshop/core/time/calendar';
import { toDecimal } from '@workshop/core/quote/money';
import { quotedFrom } from '@workshop/core/quote/pricing';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { stillToDo } from '@workshop/core/vhc/review';
import { openPriceRequests } from '@workshop/core/vhc/findings';
import type { UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import type { VhcReportRow } from '../../platform/tables/vhc';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { presentJobs } from '../jobs/read';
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
  if (vhc.report.state === 'ready' || vhc.report.state === 'reviewed') return vhc.report;
  return move(work, vhc.report, { state: 'ready', sendBackNote: null, readyAt: work.now });
}

export async function markReviewed(work: UserWork, reportId: string, revision?: number): Promise<VhcReport> {
  const vhc = await lockLatest(work, reportId);
  requireAllSet(vhc);
  if (revision !== undefined && revision !== revisionOf(buildOffer(vhc.items, vhc.reports))) {
    throw conflict('stale_revision', 'The health check has just changed. Look at it again.');
  }
  const readyAt = vhc.report.state === 'ready' ? undefined : work.now;
  return move(work, vhc.report, { state: 'reviewed', sendBackNote: null, readyAt });
}

export async function sendBack(work: UserWork, reportId: string, note: string): Promise<VhcReport> {
  const { report } = await lockLatest(work, reportId);
  if (report.state !== 'ready' && report.state !== 'reviewed') {
    throw conflict('not_in_review', 'This health check is no longer waiting for review.');
  }
  return move(work, report, { state: 'draft', sendBackNote: note });
}

/** Each job that waits for the controller, with the time since when. */
async function waitingJobs({ db, dealership }: Work): Promise<Map<string, number>> {
  const inReview = await db
    .selectFrom('vhcReports')
    .select(['jobId', 'readyAt as since'])
    .where('dealershipId', '=', dealership.id)
    .where('state', 'in', ['ready', 'reviewed'])
    .execute();
  const unpriced = await db
    .selectFrom('jobs')
    .innerJoin('vhcItems', 'vhcItems.jobId', 'jobs.id')
    .select(['jobId', 'priceRequestedAt as since'])
    .where('dealershipId', '=', dealership.id)
    .where('jobs.status', 'in', openStatuses)
    .where('vhcItems.status', 'in', ['urgent', 'recommended'])
    .where('priceRequest', 'is not', null)
    .execute();
  const waits = new Map<string, number>();
  for (const { jobId, since } of [...inReview, ...unpriced]) {
    waits.set(jobId, Math.min(since ?? 0, waits.get(jobId) ?? Infinity));
  }
  return waits;
}

export async function reviewQueue(work: Work): Promise<ReviewEntry[]> {
  const waits = await waitingJobs(work);
  if (waits.size === 0) return [];
  const rows = await work.db
    .selectFrom('jobs')
    .leftJoin('users', 'users.id', 'jobs.allocatedTechId')
    .selectAll('jobs')
    .select('displayName')
    .where('jobs.id', 'in', [...waits.keys()])
    .where('status', '!=', 'cancelled')
    .execute();
  const entries: ReviewEntry[] = [];
  for (const job of await presentJobs(work, rows)) {
    const { items, reports, report } = await loadVhc(work, job.id);
    const { findings } = buildOffer(items, reports);
    entries.push({
      job,
      state: report.state,
      technicianName: rows.find(({ id }) => id === job.id)?.displayName ?? null,
      waitingSince: toIso(waits.get(job.id) ?? work.now),
      urgent: findings.filter(({ status }) => status === 'urgent').length,
      recommended: findings.filter(({ status }) => status === 'recommended').length,
      quoted: toDecimal(quotedFrom(findings).total),
      priceRequests: openPriceRequests(items),
    });
  }
  return entries.sort((a, b) => a.waitingSince.localeCompare(b.waitingSince));
}
