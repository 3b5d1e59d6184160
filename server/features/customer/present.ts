import type { CustomerReport } from '@workshop/core/api/customer-link';
import type { Choices } from '@workshop/core/api/offer-records';
import { toIso, toIsoOrNull } from '@workshop/core/time/calendar';
import { toDecimal } from '@workshop/core/quote/money';
import { chargeOf } from '@workshop/core/report/offer';
import { fromJson } from '../../platform/database/columns';
import type { Database } from '../../platform/database/open';
import { findingRows, linkPath, toFinding } from '../reports/queries';
import type { Link } from '../reports/read-link';
import type { PageView } from './page/view';

export async function viewOf(db: Database, { token, row, offer, dealership, job }: Link): Promise<PageView> {
  const findings = row.confirmedAt || job.closed ? await findingRows(db, row.reportId) : [];
  const choices: Choices = fromJson(row.choices);
  return {
    base: linkPath(token),
    dealership,
    job,
    offer,
    choices,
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
  report,
}: PageView): CustomerReport {
  const mediaUrl = (id: string) => `${base}/media/${id}`;
  const items = offer.findings.map((offered) => {
    const recorded = report.findings.find(({ itemId }) => itemId === offered.itemId);
    return {
      ...offered,
      photoUrls: offered.photoIds.map(mediaUrl),
      priceTotal: toDecimal(chargeOf([offered]).total),
      decision: recorded?.decision ?? choices[offered.itemId] ?? ('pending' as const),
      bookingRequested: Boolean(recorded?.bookingRequestedAt),
    };
  });
  const { total, vat } = chargeOf(items.filter(({ decision }) => decision === 'approved'));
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
