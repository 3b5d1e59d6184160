import type { Offer } from '@workshop/core/api/offer-records';
import { formatMoney } from '@workshop/core/money';
import { chargeOf, isPriced, minutesOf, revisionOf, workName } from '@workshop/core/offer';
import { LINK_LIFETIME } from '@workshop/core/report-progress';
import { toFlag, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferedFindingRow } from '../../platform/tables/offers';
import { newToken } from '../../platform/tokens';
import type { Work } from '../../platform/work';
import { recordEvent } from './events';
import { changeOffer, findingRows, findOffer } from './queries';

export interface Frozen {
  offer: Offer;
  videoId: string | null;
}

/** Stops the report's link, if it has one, and says whether it had. */
export async function stopLink(work: Work, reportId: string, why: string): Promise<boolean> {
  const { token, dealershipId, expiresAt } = (await findOffer(work.db, reportId)) ?? {};
  if (!token || !dealershipId || !expiresAt) return false;
  await changeOffer(work.db, reportId, { token: null });
  if (expiresAt <= work.now) return true;
  await work.db.insertInto('withdrawnLinks').values({ token, dealershipId, expiresAt }).execute();
  await recordEvent(work, reportId, 'withdrawn', { detail: why });
  return true;
}

/** Takes the report's findings off offer, which makes any earlier offer of them the latest again. */
async function clearFindings({ db }: Work, jobId: string, reportId: string) {
  await db.deleteFrom('offeredFindings').where('reportId', '=', reportId).execute();
  await db
    .updateTable('offeredFindings')
    .set({ supersededBy: null })
    .where('jobId', '=', jobId)
    .where('supersededBy', '=', reportId)
    .execute();
}

/** Takes an unconfirmed report back from the customer. It has to be sent again. */
export async function withdrawReport(work: Work, jobId: string, reportId: string, why: string) {
  if (!(await stopLink(work, reportId, why))) return;
  await clearFindings(work, jobId, reportId);
  await work.db
    .updateTable('vhcReports')
    .set((report) => ({
      state: report
        .case()
        .when('state', '=', 'sent')
        .then('draft' as const)
        .else(report.ref('state'))
        .end(),
      setback: `The customer's link was withdrawn. ${why}`,
    }))
    .where('id', '=', reportId)
    .execute();
}

async function listFindings(work: Work, job: JobRow, reportId: string, { findings }: Offer) {
  const before = await findingRows(work.db, reportId);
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
      bookingRequestedAt: before.find((row) => row.itemId === itemId)?.bookingRequestedAt ?? null,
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
