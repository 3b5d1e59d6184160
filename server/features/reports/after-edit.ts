import { randomUUID } from 'node:crypto';
import type { Offer } from '@workshop/core/api/offer-records';
import { readContact } from '@workshop/core/people/contact';
import { buildOffer } from '@workshop/core/report/offer';
import { hasNothingNew } from '@workshop/core/report/progress';
import { outdatedIn, without } from '@workshop/core/report/versions';
import { fromJson, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferRow } from '../../platform/tables/offers';
import type { Work } from '../../platform/work';
import { clearFindings, listFindings } from './listing';
import { changeOffer, loadReports, offersOf, withCheck } from './queries';
import { withdrawLinks } from './withdraw';

/** Takes sent findings that no longer hold out of the ledger, and puts back any whose change has been undone. */
async function suspendOutdated(work: Work, job: JobRow, row: OfferRow, current: Offer) {
  const sent = fromJson(row.content);
  const outdated = outdatedIn(sent, current);
  if (toJson(outdated) === row.updating) return;
  await changeOffer(work.db, row.reportId, { updating: toJson(outdated) });
  const itemIds = outdated.map(({ itemId }) => itemId);
  if (row.token) await listFindings(work, job, row, without(sent, outdated));
  else if (itemIds.length > 0) await clearFindings(work, job.id, row.reportId, itemIds);
}

/**
 * Keeps a locked job's reports true to its health check: work that has been removed or changed since it was sent
 * cannot be approved, and a further report exists exactly while there is something new to send.
 */
export async function reconcileReports(work: Work, job: JobRow) {
  const { db } = work;
  const jobId = job.id;
  const offers = await offersOf(db, jobId);
  if (offers.length === 0) return;
  const reports = await loadReports(work, jobId);
  const report = reports.at(-1);
  if (!report) return;
  const vhc = await withCheck(db, { report, reports });
  const offer = buildOffer(vhc.items, reports);
  const nothingNew = hasNothingNew(vhc, offer);
  const sent = offers.find(({ reportId }) => reportId === report.id);

  if (report.state === 'confirmed') {
    if (nothingNew) return;
    const further = { id: randomUUID(), jobId, sequence: reports.length + 1, state: 'draft' } as const;
    await db
      .insertInto('vhcReports')
      .values({ ...further, dealershipId: work.dealership.id, createdAt: work.now })
      .execute();
  } else if (sent) {
    await suspendOutdated(work, job, sent, offer);
    // A further report that was taken back keeps its record, but with nothing left on it, it need not go again.
    if (nothingNew)
      await db.updateTable('vhcReports').set({ setback: null }).where('id', '=', report.id).execute();
  } else if (nothingNew) {
    await db.deleteFrom('vhcReports').where('id', '=', report.id).execute();
  }
}

/** A link may be in the wrong hands once its contact has been corrected, or its job is about another vehicle. */
export async function withdrawStaleLinks(work: Work, before: JobRow, job: JobRow) {
  if (job.vehicleId !== before.vehicleId) return withdrawLinks(work, job, 'The vehicle was changed.');
  const [old, corrected] = [readContact(before.customerContact), readContact(job.customerContact)];
  if ((old.email && old.email !== corrected.email) || (old.phone && old.phone !== corrected.phone)) {
    await withdrawLinks(work, job, 'The contact was corrected.');
  }
}
