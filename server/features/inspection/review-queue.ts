import type { ReviewEntry } from '@workshop/core/api/vhc';
import { toDecimal } from '@workshop/core/quote/money';
import { pricedTooLate, waitingRequests } from '@workshop/core/quote/price-request';
import { quotedFrom } from '@workshop/core/quote/pricing';
import { buildOffer } from '@workshop/core/report/offer';
import { hasUnsentChanges, isClosed, LINK_LIFETIME } from '@workshop/core/report/progress';
import { toIso } from '@workshop/core/time/calendar';
import type { Work } from '../../platform/work';
import { presentJobs } from '../jobs/read';
import { selectWanted } from '../vhc/price-requests';
import { loadVhc } from './load';

/** Each job that may wait for the controller, with the time since when. */
async function waitingJobs(work: Work): Promise<Map<string, number>> {
  const { db, dealership, now } = work;
  const inReview = await db
    .selectFrom('vhcReports')
    .select(['jobId', 'readyAt as since'])
    .where('dealershipId', '=', dealership.id)
    .where('state', 'in', ['ready', 'reviewed'])
    .execute();
  const unpriced = await selectWanted(work).select(['priceRequests.jobId', 'askedAt as since']).execute();
  const lately = await db
    .selectFrom('priceRequests')
    .innerJoin('quoteLines', 'quoteLines.id', 'priceRequests.lineId')
    .select(['priceRequests.jobId', 'closedAt as since'])
    .where('dealershipId', '=', dealership.id)
    .where('state', '=', 'priced')
    .where('closedAt', '>', now - LINK_LIFETIME)
    .where('quoteLines.decision', '=', 'pending')
    .execute();
  const waits = new Map<string, number>();
  for (const { jobId, since } of [...inReview, ...unpriced, ...lately]) {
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
    const vhc = await loadVhc(work, job.id);
    const { items, reports, report } = vhc;
    const requests = isClosed(job) ? [] : items.flatMap(waitingRequests);
    const late = pricedTooLate(vhc);
    const inReview = (report.state === 'ready' || report.state === 'reviewed') && hasUnsentChanges(vhc);
    if (!inReview && requests.length + late.length === 0) continue;
    const { findings } = buildOffer(items, reports);
    entries.push({
      job,
      state: report.state,
      technicianName: rows.find(({ id }) => id === job.id)?.displayName ?? null,
      waitingSince: toIso(waits.get(job.id) ?? work.now),
      urgent: findings.filter(({ status }) => status === 'urgent').length,
      recommended: findings.filter(({ status }) => status === 'recommended').length,
      quoted: toDecimal(quotedFrom(findings).total),
      priceRequests: requests.map(({ note }) => note),
      pricedByParts: requests.filter(({ parts }) => parts).map(({ note }) => note),
      pricedTooLate: late.map(({ name }) => name),
    });
  }
  return entries.sort((a, b) => a.waitingSince.localeCompare(b.waitingSince));
}
