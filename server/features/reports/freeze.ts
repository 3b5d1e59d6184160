import type { Offer } from '@workshop/core/api/offer-records';
import { formatMoney } from '@workshop/core/quote/money';
import { chargeOf, isPriced, minutesOf, revisionOf, workName } from '@workshop/core/report/offer';
import { LINK_LIFETIME } from '@workshop/core/report/progress';
import { toFlag, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferedFindingRow } from '../../platform/tables/offers';
import { newToken } from '../../platform/tokens';
import type { Work } from '../../platform/work';
import { recordEvent } from './events';
import { clearFindings, stopLink } from './withdraw';

interface Frozen {
  offer: Offer;
  videoId: string | null;
}

async function listFindings(work: Work, job: JobRow, reportId: string, { findings }: Offer) {
  const asked = await work.db
    .selectFrom('offeredFindings')
    .select(['itemId', 'bookingRequestedAt'])
    .where('jobId', '=', job.id)
    .where('bookingRequestedAt', 'is not', null)
    .where('decision', '!=', 'approved')
    .execute();
  await clearFindings(work, job.id, reportId);
  if (findings.length === 0) return;
  await work.db
    .updateTable('offeredFindings')
    .set({ supersededBy: reportId })
    .where('jobId', '=', job.id)
    .where(
      'itemId',
      'in',
      findings.map(({ itemId }) => itemId),
    )
    .where('decision', '!=', 'approved')
    .where('supersededBy', 'is', null)
    .execute();
  const rows = findings.map((finding, position): OfferedFindingRow => {
    const { itemId, label, status, lines } = finding;
    const { total, vat } = chargeOf([finding]);
    return {
      reportId,
      itemId,
      dealershipId: job.dealershipId,
      jobId: job.id,
      techId: job.allocatedTechId,
      position,
      label,
      status,
      lines: toJson(lines),
      priced: toFlag(isPriced(finding)),
      price: total,
      vat,
      minutes: minutesOf([finding]),
      offeredAt: work.now,
      decision: 'pending',
      decidedAt: null,
      amendment: null,
      deferredUntil: null,
      supersededBy: null,
      bookingRequestedAt: asked.find((row) => row.itemId === itemId)?.bookingRequestedAt ?? null,
    };
  });
  await work.db.insertInto('offeredFindings').values(rows).execute();
}

/** Fixes what the customer decides on. Choices made on an earlier offer do not carry over to this one. */
export async function freeze(
  work: Work,
  job: JobRow,
  reportId: string,
  frozen: Frozen,
  token: string | null,
) {
  const { db, now } = work;
  const fresh = {
    content: toJson(frozen.offer),
    revision: revisionOf(frozen.offer),
    videoId: frozen.videoId,
    token,
    choices: toJson({}),
    sentAt: now,
    expiresAt: now + LINK_LIFETIME,
    email: null,
    handedOver: null,
    remindedAt: null,
    openedAt: null,
  };
  await db
    .insertInto('offers')
    .values({ ...fresh, reportId, dealershipId: job.dealershipId, jobId: job.id, firstSentAt: now })
    .onConflict((existing) => existing.column('reportId').doUpdateSet(fresh))
    .execute();
  await listFindings(work, job, reportId, frozen.offer);
  await db
    .updateTable('vhcReports')
    .set({ state: 'sent', sendBackNote: null, setback: null, heldRevision: null, heldBy: null })
    .where('id', '=', reportId)
    .execute();
}

/** Letters and digits only: messaging apps cut a link short at a final dash, and read underscores as italics. */
function newLinkToken(): string {
  const token = newToken();
  return /[-_]/.test(token) ? newLinkToken() : token;
}

/** Freezes the offer behind a new link, and returns the link's token. */
export async function publish(work: Work, job: JobRow, reportId: string, frozen: Frozen): Promise<string> {
  await stopLink(work, reportId, 'A new link replaced it.');
  const token = newLinkToken();
  await freeze(work, job, reportId, frozen, token);
  const prices = frozen.offer.findings
    .filter(isPriced)
    .map(
      (finding) =>
        `${workName(finding)}: ${formatMoney(chargeOf([finding]).total, work.dealership.currency)}`,
    );
  await recordEvent(work, reportId, 'sent', { detail: prices.join('\n') || 'No priced work.' });
  return token;
}
