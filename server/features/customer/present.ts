import type { CustomerReport } from '@workshop/core/api/customer-link';
import type { OfferedFinding } from '@workshop/core/api/offer-records';
import { toIso } from '@workshop/core/time/calendar';
import { toDecimal } from '@workshop/core/quote/money';
import { priceDecisions, quotedFrom, shareOf, type TakenLine } from '@workshop/core/quote/pricing';
import { riskOf } from '@workshop/core/report/declining';
import { ledgerOf } from '@workshop/core/report/ledger';
import { approvedIn } from '@workshop/core/report/offer';
import { fromJson } from '../../platform/database/columns';
import type { Database } from '../../platform/database/open';
import type { Services } from '../../platform/services';
import type { OfferRow } from '../../platform/tables/offers';
import { jobFindings, linkPath } from '../reports/queries';
import { awaitsAnswer, type Link, onShow, revisionOnShow, videoOnShow } from '../reports/read-link';
import { choicesOnShow } from './actions';
import { conversationOf } from './asking';
import type { PageView, Recorded } from './page/view';
import { timingOf } from './timing';

/** The ledger's entries for these reports, each with what the customer was shown of it. */
async function recordedIn(db: Database, rows: OfferRow[]): Promise<Recorded[]> {
  if (!rows[0]) return [];
  const { standing } = ledgerOf(await jobFindings(db, rows[0].jobId));
  return rows.flatMap((row) =>
    onShow(row).findings.flatMap((shown) => {
      const entry = standing.find(
        ({ reportId, itemId }) => reportId === row.reportId && itemId === shown.itemId,
      );
      return entry ? { ...shown, ...entry } : [];
    }),
  );
}

export async function viewOf({ db, now }: Services, link: Link): Promise<PageView> {
  const { token, own, rows, row, offer, dealership, job } = link;
  const deciding = awaitsAnswer(link);
  const recorded = await recordedIn(db, deciding ? rows.slice(0, -1) : rows);
  const open = !row.confirmedAt && !job.closed;
  return {
    base: linkPath(token),
    expiresAt: toIso(own.expiresAt),
    dealership,
    job,
    deciding,
    offer: deciding ? offer : { ...offer, findings: recorded },
    revision: revisionOnShow(row),
    version: row.version,
    videoId: videoOnShow(link),
    choices: deciding ? choicesOnShow(link) : {},
    changes: open ? fromJson(row.changes) : [],
    updating: open ? fromJson(row.updating) : [],
    recorded,
    agreedEarlier: approvedIn(recorded),
    signatures: rows.flatMap(({ confirmedName, confirmedAt, confirmedMethod, orderNumber }) =>
      confirmedAt ? { confirmedName, confirmedMethod, orderNumber, confirmedAt: toIso(confirmedAt) } : [],
    ),
    timing: timingOf(link, now()),
    ...(await conversationOf(db, link)),
  };
}

type Answer = Pick<Recorded, 'decision' | 'takenLineIds'> & Partial<Pick<Recorded, 'bookingRequestedAt'>>;

export function toCustomerReport(view: PageView): CustomerReport {
  const { base, dealership, job, offer, choices, recorded, deciding, videoId } = view;
  const mediaUrl = (id: string) => `${base}/media/${id}`;
  const toItem = (finding: OfferedFinding, answer: Answer, priced: { lines: TakenLine[] }) => ({
    ...finding,
    photoUrls: finding.photoIds.map(mediaUrl),
    priceTotal: toDecimal(
      (answer.decision === 'approved' ? shareOf(priced, finding) : quotedFrom([finding])).total,
    ),
    decision: answer.decision,
    lineIds: answer.takenLineIds,
    risk: riskOf(finding),
    bookingRequested: Boolean(answer.bookingRequestedAt),
  });
  const ledger = ledgerOf(recorded);
  const settled = recorded.map((finding) => toItem(finding, finding, ledger));
  const priced = deciding ? priceDecisions(offer.findings, choices, ledger.approved) : ledger;
  const asChosen = (finding: OfferedFinding) => {
    const { decision = 'pending', lineIds = [] } = choices[finding.itemId] ?? {};
    return toItem(finding, { decision, takenLineIds: lineIds }, priced);
  };
  const signed = deciding ? undefined : view.signatures.at(-1);
  return {
    state: signed ? 'confirmed' : 'sent',
    revision: view.revision,
    dealership: { name: dealership.name, phone: dealership.phone, currency: dealership.currency },
    vehicle: { registration: job.registration, make: job.make, model: job.model },
    customerFirstName: job.firstName,
    visitEnded: job.closed,
    videoUrl: videoId && mediaUrl(videoId),
    items: deciding ? offer.findings.map(asChosen) : settled,
    earlierItems: deciding ? settled : [],
    updating: view.updating,
    changes: view.changes,
    ok: offer.ok,
    notChecked: offer.notChecked,
    total: toDecimal(priced.total),
    vat: toDecimal(priced.vat),
    agreedTotal: toDecimal(ledger.total),
    expiresAt: view.expiresAt,
    callRequested: view.callRequested,
    questions: view.questions,
    timing: view.timing,
    confirmedName: signed?.confirmedName ?? null,
    confirmedAt: signed?.confirmedAt ?? null,
  };
}
