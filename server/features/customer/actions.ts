import type { Choices, Confirmation } from '@workshop/core/api/customer-link';
import type { Decision, DecisionList, Decisions } from '@workshop/core/api/offer-records';
import { formatMoney, toMinor } from '@workshop/core/quote/money';
import { linesTaken, priceDecisions } from '@workshop/core/quote/pricing';
import { riskOf } from '@workshop/core/report/declining';
import { ledgerOf } from '@workshop/core/report/ledger';
import { isPriced } from '@workshop/core/report/offer';
import { hasItem } from '@workshop/core/report/versions';
import { fromJson, toJson } from '../../platform/database/columns';
import { conflict, notFound } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferRow } from '../../platform/tables/offers';
import type { Work } from '../../platform/work';
import { confirmReport, toDecisions, visitEnded } from '../reports/decide';
import { recordEvent } from '../reports/events';
import { agreedEarlier, changeOffer, jobFindings } from '../reports/queries';
import { awaitsAnswer, hasMovedOn, isShownBy, type Link, onShow } from '../reports/read-link';
import { versionInWords } from '../reports/record-words';

const staleRevision = () =>
  conflict(
    'stale_revision',
    'We have updated your health check since you opened it. Check it and try again.',
  );

const beingUpdated = (label: string) =>
  conflict('being_updated', `We are updating “${label}”, so it cannot be approved just now.`);

function requireAwaited(link: Link) {
  if (awaitsAnswer(link)) return;
  const { confirmedAt, updating } = link.row;
  const [suspended] = fromJson(updating);
  if (!confirmedAt && link.job.closed) throw visitEnded();
  if (!confirmedAt && suspended) throw beingUpdated(suspended.label);
  throw conflict('already_confirmed', 'This report has already been confirmed. Ring us to change anything.');
}

/** A no to work that is being updated is dropped, since the update will ask again. */
function decisionsOn({ row, offer }: Link, given: DecisionList): Decisions {
  const updating = fromJson(row.updating);
  const approvals = given.filter(({ decision }) => decision === 'approved');
  const suspended = updating.find((finding) => hasItem(approvals, finding));
  if (suspended) throw beingUpdated(suspended.label);
  return toDecisions(
    offer,
    given.filter((decision) => !hasItem(updating, decision)),
  );
}

/** The saved choices that the page shows. One on a finding that is being updated waits, in case that is undone. */
export function choicesOnShow({ row, offer }: Link): Decisions {
  const saved = Object.entries(fromJson(row.choices));
  return Object.fromEntries(saved.filter(([itemId]) => hasItem(offer.findings, { itemId })));
}

/** A page that still shows an older `revision` is no sign that this one has been seen. */
export async function markOpened(work: Work, { row }: Link, revision = row.revision) {
  if (row.openedVersion === row.version || !isShownBy(row, revision)) return;
  await changeOffer(work.db, row.reportId, { openedAt: work.now, openedVersion: row.version });
  await recordEvent(work, row.reportId, 'opened', { detail: versionInWords(row).join() });
}

export async function saveChoices(work: Work, link: Link, { decisions, revision }: Choices) {
  const { row } = link;
  requireAwaited(link);
  if (revision !== undefined && !isShownBy(row, revision)) throw staleRevision();
  const choices = { ...fromJson(row.choices), ...decisionsOn(link, decisions) };
  await changeOffer(work.db, row.reportId, { choices: toJson(choices) });
}

async function requireTotal(work: Work, row: OfferRow, choices: Decisions, total: string | undefined) {
  const approved = priceDecisions(onShow(row).findings, choices, await agreedEarlier(work.db, row)).total;
  if (total === undefined || toMinor(total) === approved) return;
  const now = formatMoney(approved, work.dealership.currency);
  throw conflict('total_changed', `The approved work comes to ${now}. Check it and confirm again.`);
}

function repeats({ name, orderNumber, decisions }: Confirmation, row: OfferRow): boolean {
  if (row.confirmedName !== name) return false;
  if (orderNumber && orderNumber !== row.orderNumber) return false;
  if (!decisions) return true;
  const saved = fromJson(row.choices);
  return fromJson(row.content).findings.every((finding) => {
    const taken = (given?: Decision) =>
      given?.decision === 'approved' && String(linesTaken(finding, given.lineIds).map(({ id }) => id));
    return taken(decisions.find(({ itemId }) => itemId === finding.itemId)) === taken(saved[finding.itemId]);
  });
}

export async function confirm(work: Work, link: Link, given: Confirmation, job: JobRow) {
  const { own, rows, row } = link;
  const { name, decisions, total, revision, orderNumber, risksShown } = given;
  const meant = revision === undefined ? own : rows.findLast((each) => isShownBy(each, revision));
  // A second tap, or a retry after a lost answer, has nothing to apologise for.
  if (meant && repeats(given, meant) && (revision !== undefined || own === row))
    return requireTotal(work, meant, fromJson(meant.choices), total);
  requireAwaited(link);
  if (revision === undefined ? hasMovedOn(link) : meant !== row) throw staleRevision();

  const saved = Object.entries(fromJson(row.choices)).map(([itemId, choice]) => ({ itemId, ...choice }));
  // Only a total shows that the caller knows which of the saved choices are being updated.
  const choices =
    !decisions && total !== undefined ? choicesOnShow(link) : decisionsOn(link, decisions ?? saved);
  await requireTotal(work, row, choices, total);
  const warned = risksShown ? link.offer.findings : [];
  const warnings = Object.fromEntries(warned.map((finding) => [finding.itemId, riskOf(finding)]));
  await confirmReport(work, job, row.reportId, choices, {
    name,
    method: 'link',
    at: work.now,
    orderNumber,
    warnings,
  });
}

/** Feeds the follow-up list, and leaves the job alone. */
export async function requestBooking(work: Work, { row, job }: Link, itemId: string) {
  if (!job.closed)
    throw conflict('visit_open', 'Your vehicle is still with us. Approve the work, or ring us.');
  const { standing } = ledgerOf(await jobFindings(work.db, row.jobId));
  const finding = standing.findLast(
    (each) => each.itemId === itemId && isPriced(each) && each.decision !== 'approved',
  );
  if (!finding) throw notFound('That item');
  if (finding.bookingRequestedAt) return;
  await work.db
    .updateTable('offeredFindings')
    .set({ bookingRequestedAt: work.now })
    .where('jobId', '=', row.jobId)
    .where('itemId', '=', itemId)
    .where('decision', '!=', 'approved')
    .execute();
  await recordEvent(work, finding.reportId, 'booking_requested', { detail: finding.label });
}
