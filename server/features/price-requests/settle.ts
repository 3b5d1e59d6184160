import { randomUUID } from 'node:crypto';
import type { LinePlace } from '@workshop/core/api/offer-records';
import {
  acceptedPrice,
  type AcceptedPrice,
  type PartsAnswer,
  type PriceRequest,
} from '@workshop/core/api/price-requests';
import { toMinor } from '@workshop/core/quote/money';
import { suggestedPrice } from '@workshop/core/quote/price-request';
import { dayAt } from '@workshop/core/time/calendar';
import type { UserWork } from '../../platform/http/implement';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import type { PriceRequestRow } from '../../platform/tables/price-requests';
import { lockJob } from '../jobs/access';
import { quoteOneOff } from '../quote/lines';
import { toPriceRequest } from '../vhc/price-requests';

const CLOSED = {
  priced: 'A controller has already priced this.',
  dismissed: 'A controller has dismissed this request.',
  withdrawn: 'The technician no longer needs this price.',
};

const MISSING: Record<string, string> = {
  name: 'Name the work, as the customer will read it',
  price: 'Enter the price. It is worked out only from a parts price, a labour time and a labour rate',
  labourMinutes: 'Enter the labour time',
};

/** Locks the request's job, and only then reads the request. */
async function lockRequest(work: UserWork, id: string): Promise<PriceRequestRow> {
  const read = async () => {
    const row = await work.db
      .selectFrom('priceRequests')
      .selectAll()
      .where('id', '=', id)
      .where('dealershipId', '=', work.dealership.id)
      .executeTakeFirst();
    if (!row) throw notFound('That request');
    return row;
  };
  await lockJob(work, (await read()).jobId);
  return read();
}

async function lockWaiting(work: UserWork, id: string): Promise<PriceRequest> {
  const row = await lockRequest(work, id);
  if (row.state !== 'waiting') throw conflict('request_closed', CLOSED[row.state]);
  return toPriceRequest(row);
}

const change = ({ db }: UserWork, id: string, changes: Partial<PriceRequestRow>) =>
  db.updateTable('priceRequests').set(changes).where('id', '=', id).execute();

/** A request that was settled while the phone had no signal stays as it is, and the technician then sees how. */
export async function withdraw(work: UserWork, id: string) {
  const { state } = await lockRequest(work, id);
  if (state === 'waiting') await change(work, id, { state: 'withdrawn', closedAt: work.now });
}

export async function answer(work: UserWork, id: string, { part, price, availableOn }: PartsAnswer) {
  const { parts } = await lockWaiting(work, id);
  // The time names the answer, so a corrected one never shares it.
  const answeredAt = Math.max(work.now, parts ? Date.parse(parts.at) + 1 : 0);
  await change(work, id, { part, partsPrice: toMinor(price), availableOn, answeredAt });
}

export async function dismiss(work: UserWork, id: string, reason: string) {
  await lockWaiting(work, id);
  await change(work, id, { state: 'dismissed', reason, closedAt: work.now });
}

type Acceptance = Partial<AcceptedPrice> & LinePlace & { partsAt?: string | null };

export async function accept(work: UserWork, id: string, { partsAt, ...given }: Acceptance) {
  const { dealership, now } = work;
  const request = await lockWaiting(work, id);
  if (partsAt !== undefined && partsAt !== (request.parts?.at ?? null)) {
    throw conflict('stale_answer', 'Parts have just given a price for this. Look at it again.');
  }
  const timed = { ...request, labourMinutes: given.labourMinutes ?? request.labourMinutes };
  const suggested = suggestedPrice(timed, dealership, dayAt(now, dealership.timeZone));
  const { data: line, error } = acceptedPrice.safeParse({ ...suggested, ...given });
  if (error) {
    const field = String(error.issues[0]?.path[0]);
    throw invalidField(field, MISSING[field] ?? error.message);
  }
  const lineId = randomUUID();
  await change(work, id, { state: 'priced', lineId, closedAt: now });
  await quoteOneOff(work, { ...given, ...line, id: lineId, vhcItemId: request.vhcItemId });
  return { lineId };
}
