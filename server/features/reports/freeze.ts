import type { Offer } from '@workshop/core/api/offer-records';
import { isCovered, quotedFrom, shareOf } from '@workshop/core/quote/pricing';
import { isPriced, revisionOf } from '@workshop/core/report/offer';
import { LINK_LIFETIME } from '@workshop/core/report/progress';
import { toFlag, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferedFindingRow } from '../../platform/tables/offers';
import { newToken } from '../../platform/tokens';
import type { Work } from '../../platform/work';
import { recordEvent } from './events';
import { agreedEarlier } from './queries';
import { offerInWords } from './record-words';
import { clearFindings, stopLink } from './withdraw';

interface Frozen {
  offer: Offer;
  videoId: string | null;
}

/** Who set each item, and who set most of them. A check that no technician touched is credited to the job's own. */
async function creditFor({ db }: Work, job: JobRow) {
  const items = await db
    .selectFrom('vhcItems')
    .select(['id', 'checkedBy'])
    .where('jobId', '=', job.id)
    .execute();
  const checkers = items.flatMap(({ checkedBy }) => checkedBy ?? []);
  const count = (techId: string) => checkers.filter((each) => each === techId).length;
  const [busiest] = [...new Set(checkers)].sort((one, other) => count(other) - count(one));
  const earlier = await db
    .selectFrom('offers')
    .select('techId')
    .where('jobId', '=', job.id)
    .orderBy('firstSentAt')
    .executeTakeFirst();
  const techId = earlier?.techId ?? busiest ?? job.allocatedTechId;
  return { techId, finderOf: (itemId: string) => items.find(({ id }) => id === itemId)?.checkedBy ?? techId };
}

async function listFindings(
  work: Work,
  job: JobRow,
  reportId: string,
  { findings }: Offer,
  finderOf: (itemId: string) => string | null,
) {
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
  const agreed = await agreedEarlier(work.db, { jobId: job.id, reportId });
  const quote = quotedFrom(findings, agreed);
  const rows = findings.map((finding, position): OfferedFindingRow => {
    const { itemId, label, status, lines } = finding;
    const { total, vat, minutes } = quotedFrom([finding]);
    return {
      reportId,
      itemId,
      dealershipId: job.dealershipId,
      jobId: job.id,
      techId: finderOf(itemId),
      position,
      label,
      status,
      lines: toJson(lines),
      priced: toFlag(isPriced(finding)),
      price: total,
      vat,
      minutes,
      quoted: shareOf(quote, finding).total,
      discount: 0,
      later: 0,
      covered: toFlag(isCovered(finding, agreed)),
      takenLineIds: toJson([]),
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
  const { techId, finderOf } = await creditFor(work, job);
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
    .values({ ...fresh, reportId, techId, dealershipId: job.dealershipId, jobId: job.id, firstSentAt: now })
    .onConflict((existing) => existing.column('reportId').doUpdateSet(fresh))
    .execute();
  await listFindings(work, job, reportId, frozen.offer, finderOf);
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
    .map((finding) => offerInWords(finding, work.dealership.currency));
  await recordEvent(work, reportId, 'sent', { detail: prices.join('\n') || 'No priced work.' });
  return token;
}
