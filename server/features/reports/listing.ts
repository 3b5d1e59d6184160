import type { Offer } from '@workshop/core/api/offer-records';
import { isCovered, quotedFrom, shareOf } from '@workshop/core/quote/pricing';
import { isPriced } from '@workshop/core/report/offer';
import { toFlag, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferedFindingRow, OfferRow } from '../../platform/tables/offers';
import type { Work } from '../../platform/work';
import { agreedEarlier } from './queries';

/** Who set each item, and who set most of them. A check that no technician touched is credited to the job's own. */
export async function creditFor({ db }: Work, job: JobRow) {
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

/** Takes the report's findings, or those of `itemIds`, off offer. Any earlier offer of them is the latest again. */
export async function clearFindings({ db }: Work, jobId: string, reportId: string, itemIds?: string[]) {
  let offered = db.deleteFrom('offeredFindings').where('reportId', '=', reportId);
  let earlier = db
    .updateTable('offeredFindings')
    .set({ supersededBy: null })
    .where('jobId', '=', jobId)
    .where('supersededBy', '=', reportId);
  if (itemIds) {
    offered = offered.where('itemId', 'in', itemIds);
    earlier = earlier.where('itemId', 'in', itemIds);
  }
  await offered.execute();
  await earlier.execute();
}

/** Enters a report's findings in the job's ledger as waiting, in place of those that it had there. */
export async function listFindings(
  work: Work,
  job: JobRow,
  { reportId, sentAt }: Pick<OfferRow, 'reportId' | 'sentAt'>,
  { findings }: Offer,
) {
  const asked = await work.db
    .selectFrom('offeredFindings')
    .select(['itemId', 'bookingRequestedAt', 'remindOn', 'remindedAt'])
    .where('jobId', '=', job.id)
    .where('supersededBy', 'is', null)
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
  const { finderOf } = await creditFor(work, job);
  const agreed = await agreedEarlier(work.db, { jobId: job.id, reportId });
  const quote = quotedFrom(findings, agreed);
  const rows = findings.map((finding, position): OfferedFindingRow => {
    const { itemId, label, status, lines } = finding;
    const { total, vat, minutes } = quotedFrom([finding]);
    const requests = asked.find((row) => row.itemId === itemId);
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
      offeredAt: sentAt,
      decision: 'pending',
      decidedAt: null,
      amendment: null,
      deferredUntil: null,
      supersededBy: null,
      bookingRequestedAt: requests?.bookingRequestedAt ?? null,
      declineReason: null,
      remindOn: requests?.remindOn ?? null,
      remindedAt: requests?.remindedAt ?? null,
    };
  });
  await work.db.insertInto('offeredFindings').values(rows).execute();
}
