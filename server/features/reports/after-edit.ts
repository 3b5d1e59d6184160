import { randomUUID } from 'node:crypto';
import { readContact } from '@workshop/core/people/contact';
import { buildOffer, hasLostWork } from '@workshop/core/report/offer';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { loadItems } from '../vhc/queries';
import { loadReports, offersOf } from './queries';
import { clearFindings, withdrawLinks, withdrawReport } from './withdraw';

/**
 * Keeps a locked job's reports true to its health check: a link that offers work which has since been
 * removed or changed is withdrawn, and a further report exists exactly while there is something new to send.
 */
export async function reconcileReports(work: Work, job: JobRow) {
  const { db } = work;
  const jobId = job.id;
  const offers = await offersOf(db, jobId);
  if (offers.length === 0) return;
  const reports = await loadReports(work, jobId);
  const latest = reports.at(-1);
  if (!latest) return;
  const offer = buildOffer(await loadItems(db, jobId), reports);

  if (latest.state === 'confirmed') {
    if (offer.findings.length === 0) return;
    const further = { id: randomUUID(), jobId, sequence: reports.length + 1, state: 'draft' } as const;
    await db
      .insertInto('vhcReports')
      .values({ ...further, dealershipId: work.dealership.id, createdAt: work.now })
      .execute();
  } else if (offers.some(({ reportId }) => reportId === latest.id)) {
    const lost = latest.findings.filter((sent) => hasLostWork([sent], offer)).map(({ itemId }) => itemId);
    if (lost.length > 0) {
      await withdrawReport(work, job, latest.id, 'Offered work was removed or changed.');
      await clearFindings(work, jobId, latest.id, lost);
    }
    // A further report that was taken back keeps its record, but with nothing left on it, it need not go again.
    if (reports.length > 1 && offer.findings.length === 0) {
      await db.updateTable('vhcReports').set({ setback: null }).where('id', '=', latest.id).execute();
    }
  } else if (offer.findings.length === 0) {
    await db.deleteFrom('vhcReports').where('id', '=', latest.id).execute();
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
