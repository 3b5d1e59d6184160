import type { Dealership } from '../api/accounts';
import type { AcceptedPrice, PriceAsked, PriceRequest } from '../api/price-requests';
import type { Vhc, VhcItem, VhcReport } from '../api/vhc-records';
import type { Day } from '../time/calendar';
import { isFinding, offeredLines } from '../vhc/findings';
import { labourCharge, toDecimal, toMinor } from './money';

type Asking = Pick<VhcItem, 'id' | 'priceRequest' | 'priceRequests'>;

const isWaiting = (request: PriceRequest) => request.state === 'waiting';

export const newRequest = (id: string, vhcItemId: string, asked: PriceAsked): PriceRequest => ({
  id,
  vhcItemId,
  note: asked.note,
  labourMinutes: asked.labourMinutes ?? null,
  state: 'waiting',
  askedAt: null,
  parts: null,
  lineId: null,
  reason: null,
});

/** An item's two fields for its requests: the records, and the notes of those that wait as one text. */
export function requestFields(priceRequests: PriceRequest[]): Omit<Asking, 'id'> {
  const notes = priceRequests.filter(isWaiting).map(({ note }) => note);
  return { priceRequests, priceRequest: notes.join(', ') || null };
}

/** What a `priceRequest` text asks for that is not asked for already. A client may send it back with more on the end. */
export function furtherNote(requests: PriceRequest[], text: string): string | undefined {
  const asked = requestFields(requests).priceRequest;
  if (text === asked || requests.some((request) => isWaiting(request) && request.note === text))
    return undefined;
  return asked && text.startsWith(`${asked}, `) ? text.slice(asked.length + 2) : text;
}

/** An item's requests. One that a phone holds only as `priceRequest` text has the item's id, as on the server. */
export function requestsOf({ id, priceRequest, priceRequests }: Asking): PriceRequest[] {
  const note = priceRequest && furtherNote(priceRequests, priceRequest);
  return note ? [...priceRequests, newRequest(id, id, { note })] : priceRequests;
}

/** Turning an item back to OK sets its requests aside, as it does its lines. */
export const waitingRequests = (item: Asking & Pick<VhcItem, 'status'>): PriceRequest[] =>
  isFinding(item.status) ? requestsOf(item).filter(isWaiting) : [];

const wasSent = ({ sentAt, confirmedAt }: VhcReport) => Boolean(sentAt ?? confirmedAt);

export const sentLineIds = ({ reports }: Pick<Vhc, 'reports'>): string[] =>
  reports
    .filter(wasSent)
    .flatMap(({ findings }) => findings.flatMap(({ lines }) => lines.map(({ id }) => id)));

/** The lines that answered a request too late for the report that the customer was sent. */
export function pricedTooLate({ items, reports }: Pick<Vhc, 'items' | 'reports'>) {
  if (!reports.some(wasSent)) return [];
  const shown = sentLineIds({ reports });
  return items.flatMap((item) =>
    offeredLines(item).filter(
      ({ id }) => !shown.includes(id) && item.priceRequests.some(({ lineId }) => lineId === id),
    ),
  );
}

/** As much of a line as the technician's time, the parts team's answer and the labour rate settle between them. */
export function suggestedPrice(
  { parts, labourMinutes }: Pick<PriceRequest, 'parts' | 'labourMinutes'>,
  { labourRate }: Pick<Dealership, 'labourRate'>,
  today: Day,
): Partial<AcceptedPrice> & Pick<AcceptedPrice, 'needsParts' | 'availability'> {
  const rate = labourMinutes === 0 ? '0' : labourRate;
  const summed = parts && rate !== null && labourMinutes !== null;
  return {
    name: parts?.part,
    price: summed ? toDecimal(toMinor(parts.price) + labourCharge(rate, labourMinutes)) : undefined,
    labourMinutes: labourMinutes ?? undefined,
    needsParts: true,
    availability: parts && parts.availableOn > today ? 'another_visit' : 'today',
  };
}
