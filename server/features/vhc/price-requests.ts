import { randomUUID } from 'node:crypto';
import { openStatuses } from '@workshop/core/api/jobs';
import type { PriceAsked, PriceRequest } from '@workshop/core/api/price-requests';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { toDecimal } from '@workshop/core/quote/money';
import { furtherNote } from '@workshop/core/quote/price-request';
import { toIso } from '@workshop/core/time/calendar';
import type { Database } from '../../platform/database/open';
import type { UserWork } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import type { PriceRequestRow } from '../../platform/tables/price-requests';
import type { Work } from '../../platform/work';

const MOST_WAITING = 20;

export function toPriceRequest(row: PriceRequestRow): PriceRequest {
  const { id, vhcItemId, note, labourMinutes, lineId, reason, part, partsPrice, availableOn, answeredAt } =
    row;
  const answered = part !== null && partsPrice !== null && availableOn !== null && answeredAt !== null;
  return {
    ...{ id, vhcItemId, note, labourMinutes, lineId, reason },
    state: row.state === 'withdrawn' ? 'dismissed' : row.state,
    askedAt: toIso(row.askedAt),
    parts: answered ? { part, price: toDecimal(partsPrice), availableOn, at: toIso(answeredAt) } : null,
  };
}

/** A job's requests, oldest first, without those that the technician took back. */
export async function loadPriceRequests(db: Database, jobId: string): Promise<PriceRequest[]> {
  const rows = await db
    .selectFrom('priceRequests')
    .selectAll()
    .where('jobId', '=', jobId)
    .where('state', '!=', 'withdrawn')
    .orderBy('askedAt')
    .orderBy('id')
    .execute();
  return rows.map(toPriceRequest);
}

/** The requests that still want a price: those on the findings of unfinished jobs. */
export const selectWanted = ({ db, dealership }: Work) =>
  db
    .selectFrom('priceRequests')
    .innerJoin('jobs', 'jobs.id', 'priceRequests.jobId')
    .innerJoin('vhcItems', 'vhcItems.id', 'priceRequests.vhcItemId')
    .where('priceRequests.dealershipId', '=', dealership.id)
    .where('priceRequests.state', '=', 'waiting')
    .where('jobs.status', 'in', openStatuses)
    .where('vhcItems.status', 'in', ['urgent', 'recommended']);

/** The item's job must be locked. Safe to repeat. */
export async function addPriceRequest(work: UserWork, item: VhcItem, id: string, asked: PriceAsked) {
  const { db, dealership, tappedAt } = work;
  const stored = await db
    .selectFrom('priceRequests')
    .select('vhcItemId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (stored?.vhcItemId === item.id) return;
  if (stored) throw conflict('id_used', 'That id belongs to another request.');
  if (item.priceRequests.filter(({ state }) => state === 'waiting').length >= MOST_WAITING) {
    throw conflict('too_many_requests', `An item can wait for ${MOST_WAITING} prices at most.`);
  }
  await db
    .insertInto('priceRequests')
    .values({
      id,
      dealershipId: dealership.id,
      jobId: item.jobId,
      vhcItemId: item.id,
      note: asked.note,
      labourMinutes: asked.labourMinutes,
      askedAt: tappedAt,
    })
    .execute();
}

/** An item's `priceRequest` field: text adds a request, and null closes those that were waiting at the tap. */
export async function setRequestField(work: UserWork, item: VhcItem, text: string | null) {
  const { db, user, now, tappedAt } = work;
  if (text === null) {
    await db
      .updateTable('priceRequests')
      .set({ state: user.role === 'controller' ? 'dismissed' : 'withdrawn', closedAt: now })
      .where('vhcItemId', '=', item.id)
      .where('state', '=', 'waiting')
      .where('askedAt', '<=', tappedAt)
      .execute();
    return;
  }
  const note = furtherNote(item.priceRequests, text);
  if (!note) return;
  const taken = await db
    .selectFrom('priceRequests')
    .select('id')
    .where('id', '=', item.id)
    .executeTakeFirst();
  await addPriceRequest(work, item, taken ? randomUUID() : item.id, { note });
}
