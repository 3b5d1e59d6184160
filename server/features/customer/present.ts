import type { CustomerReport } from '@workshop/core/api/customer-link';
import { toIso, toIsoOrNull } from '@workshop/core/time/calendar';
import { toDecimal } from '@workshop/core/quote/money';
import { decisionsOf, priceDecisions, quotedFrom, shareOf } from '@workshop/core/quote/pricing';
import { fromJson } from '../../platform/database/columns';
import type { Database } from '../../platform/database/open';
import { agreedEarlier, findingRows, linkPath, toFinding } from '../reports/queries';
import type { Link } from '../reports/read-link';
import type { PageView } from './page/view';

export async function viewOf(db: Database, { token, row, offer, dealership, job }: Link): Promise<PageView> {
  const findings = row.confirmedAt || job.closed ? await findingRows(db, row.reportId) : [];
  const choices = fromJson(row.choices);
  return {
    base: linkPath(token),
    dealership,
    job,
    offer,
    choices,
    agreedEarlier: await agreedEarlier(db, row),
    report: {
      videoId: row.videoId,
      expiresAt: toIso(row.expiresAt),
      callRequestedAt: toIsoOrNull(row.callRequestedAt),
      confirmedName: row.confirmedName,
      confirmedAt: toIsoOrNull(row.confirmedAt),
      confirmedMethod: row.confirmedMethod,
      findings: findings.map(toFinding),
    },
  };
}

export function toCustomerReport({
  base,
  dealership,
  job,
  offer,
  choices,
  agreedEarlier,
  report,
}: PageView): CustomerReport {
  const mediaUrl = (id: string) => `${base}/media/${id}`;
  const standing = report.confirmedAt ? decisionsOf(report.findings) : choices;
  const priced = priceDecisions(offer.findings, standing, agreedEarlier);
  const items = offer.findings.map((offered) => {
    const recorded = report.findings.find(({ itemId }) => itemId === offered.itemId);
    const decision = recorded?.decision ?? choices[offered.itemId]?.decision ?? ('pending' as const);
    return {
      ...offered,
      photoUrls: offered.photoIds.map(mediaUrl),
      priceTotal: toDecimal(
        (decision === 'approved' ? shareOf(priced, offered) : quotedFrom([offered])).total,
      ),
      decision,
      bookingRequested: Boolean(recorded?.bookingRequestedAt),
    };
  });
  const { total, vat } = priced;
  return {
    state: report.confirmedAt ? 'confirmed' : 'sent',
    dealership: { name: dealership.name, phone: dealership.phone, currency: dealership.currency },
    vehicle: { registration: job.registration, make: job.make, model: job.model },
    customerFirstName: job.firstName,
    visitEnded: job.closed,
    videoUrl: report.videoId && mediaUrl(report.videoId),
    items,
    ok: offer.ok,
    notChecked: offer.notChecked,
    total: toDecimal(total),
    vat: toDecimal(vat),
    expiresAt: report.expiresAt,
    callRequested: report.callRequestedAt !== null,
    confirmedName: report.confirmedName,
    confirmedAt: report.confirmedAt,
  };
}
