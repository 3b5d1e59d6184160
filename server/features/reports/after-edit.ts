import { randomUUID } from 'node:crypto';
import { readContact } from '@workshop/core/contact';
import { buildOffer, hasLostWork } from '@workshop/core/offer';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { loadItems } from '../vhc/queries';
import { stopLink, withdrawReport } from './freeze';
import { loadReports } from './queries';

const offersOf = ({ db }: Work, jobId: string) =>
  db.selectFrom('offers').select(['reportId', 'confirmedAt']).where('jobId', '=', jobId).execute();

/**
 * Keeps a locked job's reports true to its health check: a link that offers work which has since been
 * removed is withdrawn, and a further report exists exactly while there is something new to send.
 */
export async function reconcileReports(work: Work, jobId: string) {
  const { db } = work;
  const offers = await offersOf(work, jobId);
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
    if (hasLostWork(latest.findings, offer))
      await withdrawReport(work, jobId, latest.id, 'Offered work was removed.');
    // A further report that was taken back keeps its record, but with nothing left on it, it need not go again.
    if (reports.length > 1 && offer.findings.length === 0) {
      await db.updateTable('vhcReports').set({ setback: null }).where('id', '=', latest.id).execute();
    }
  } else if (offer.findings.length === 0) {
    await db.deleteFrom('vhcReports').where('id', '=', latest.id).execute();
  }
}

/** A link may be in the wrong hands once the address or number that it went to has been corrected. */
export async function contactChanged(work: Work, before: JobRow, contact: string) {
  const [old, corrected] = [readContact(before.customerContact), readContact(contact)];
  if ((!old.email || old.email === corrected.email) && (!old.phone || old.phone === corrected.phone)) return;
  const why = 'The contact was corrected.';
  for (const { reportId, confirmedAt } of await offersOf(work, before.id)) {
    await (confirmedAt ? stopLink(work, reportId, why) : withdrawReport(work, before.id, reportId, why));
  }
}
