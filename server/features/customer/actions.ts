import type { Confirmation } from '@workshop/core/api/customer-link';
import type { Decision, DecisionList } from '@workshop/core/api/offer-records';
import { formatMoney, toMinor } from '@workshop/core/quote/money';
import { priceDecisions } from '@workshop/core/quote/pricing';
import { fromJson, toJson } from '../../platform/database/columns';
import { conflict, notFound } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { confirmReport, toDecisions, visitEnded } from '../reports/decide';
import { recordEvent } from '../reports/events';
import { agreedEarlier, changeOffer, findingRows } from '../reports/queries';
import type { Link } from '../reports/read-link';

const confirmedAlready = () =>
  conflict('already_confirmed', 'This report has already been confirmed. Ring us to change anything.');

const taken = (given?: Decision) => given?.decision === 'approved' && String(given.lineIds);

export async function markOpened(work: Work, { row }: Link) {
  if (row.openedAt) return;
  await changeOffer(work.db, row.reportId, { openedAt: work.now });
  await recordEvent(work, row.reportId, 'opened');
}

export async function saveChoices(work: Work, { row, offer, job }: Link, decisions: DecisionList) {
  if (row.confirmedAt) throw confirmedAlready();
  if (job.closed) throw visitEnded();
  const choices = { ...fromJson(row.choices), ...toDecisions(offer, decisions) };
  await changeOffer(work.db, row.reportId, { choices: toJson(choices) });
}

export async function confirm(work: Work, link: Link, { name, decisions, total }: Confirmation, job: JobRow) {
  const { row, offer } = link;
  const saved = fromJson(row.choices);
  const choices = decisions ? toDecisions(offer, decisions) : saved;
  const approved = priceDecisions(offer.findings, choices, await agreedEarlier(work.db, row)).total;
  if (total !== undefined && toMinor(total) !== approved) {
    const now = formatMoney(approved, work.dealership.currency);
    throw conflict('total_changed', `The approved work comes to ${now}. Check it and confirm again.`);
  }
  if (row.confirmedAt) {
    const sameWork = offer.findings.every(({ itemId }) => taken(choices[itemId]) === taken(saved[itemId]));
    // A second tap, or a retry after a lost answer, has nothing to apologise for.
    if (sameWork && name === row.confirmedName) return;
    throw confirmedAlready();
  }
  if (link.job.closed) throw visitEnded();
  await confirmReport(work, job, row.reportId, choices, { name, method: 'link', at: work.now });
}

export async function requestCall(work: Work, { row }: Link) {
  if (row.callRequestedAt) return;
  await changeOffer(work.db, row.reportId, { callRequestedAt: work.now });
  await recordEvent(work, row.reportId, 'call_requested');
}

/** Feeds the follow-up list, and leaves the job alone. */
export async function requestBooking(work: Work, { row, job }: Link, itemId: string) {
  if (!job.closed)
    throw conflict('visit_open', 'Your vehicle is still with us. Approve the work, or ring us.');
  const findings = await findingRows(work.db, row.reportId);
  const finding = findings.find(
    (each) => each.itemId === itemId && each.priced && each.decision !== 'approved',
  );
  if (!finding) throw notFound('That item');
  if (finding.bookingRequestedAt) return;
  // Follow-ups read a finding's latest offer, which may be on a later report than this link's.
  await work.db
    .updateTable('offeredFindings')
    .set({ bookingRequestedAt: work.now })
    .where('jobId', '=', row.jobId)
    .where('itemId', '=', itemId)
    .where('decision', '!=', 'approved')
    .execute();
  await recordEvent(work, row.reportId, 'booking_requested', { detail: finding.label });
}
