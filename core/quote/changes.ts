import type { OfferedLine } from '../api/offer-records';
import type { Discount, LineChanges } from '../api/vhc';
import type { QuoteLine } from '../api/vhc-records';
import { chargeFor, type Minor, MOST_MONEY, percentOf, toDecimal, toMinor } from './money';
import { unitPriceOf } from './pricing';

export const discountOf = ({
  priceBefore,
  priceTotal,
  discountPercent,
  discountReason,
}: QuoteLine): Discount | null => {
  if (priceBefore === null) return null;
  const reason = discountReason ?? '';
  return discountPercent === null
    ? { amount: toDecimal(toMinor(priceBefore) - toMinor(priceTotal)), reason }
    : { percent: discountPercent, reason };
};

const amountOff = ({ percent, amount }: Discount, price: Minor): Minor =>
  amount === undefined ? percentOf(price, percent ?? 0) : toMinor(amount);

/** A discount outlives a change of quantity: as the same percentage, or the same amount. */
export function changedLine(line: QuoteLine, changes: LineChanges): QuoteLine {
  const { qty = line.qty, offeredAs = line.offeredAs, discount = discountOf(line) } = changes;
  const { includes = line.includes, oncePerJob = line.oncePerJob } = changes;
  const price = unitPriceOf(line) * qty;
  const vat = (toMinor(line.vatBefore ?? line.vat) / line.qty) * qty;
  const charge = discount
    ? chargeFor(price - amountOff(discount, price), { vatPercent: line.vatPercent, pricesIncludeVat: true })
    : { total: price, vat };
  return {
    ...line,
    qty,
    offeredAs,
    includes: [...new Set(includes)],
    oncePerJob,
    availability: changes.availability ?? line.availability,
    priceTotal: toDecimal(charge.total),
    vat: toDecimal(charge.vat),
    labourMinutes: (line.labourMinutes / line.qty) * qty,
    priceShown: qty === line.qty ? line.priceShown : null,
    priceBefore: discount && toDecimal(price),
    vatBefore: discount && toDecimal(vat),
    discountPercent: discount?.percent ?? null,
    discountReason: discount?.reason ?? null,
  };
}

/** Messages for the fields that cannot be changed in this way. Empty when the change is sound. */
export function lineErrors(line: QuoteLine, changes: LineChanges, role: string): Record<string, string> {
  const errors: Record<string, string> = {};
  const { qty, oncePerJob, priceTotal, priceBefore } = changedLine(line, changes);
  const price = toMinor(priceBefore ?? priceTotal);
  if (toMinor(priceTotal) < 0) errors.discount = `The discount is more than the price, ${toDecimal(price)}`;
  if (priceBefore === priceTotal) errors.discount = 'That takes nothing off';
  if (price > MOST_MONEY) errors.qty = `A line can come to ${toDecimal(MOST_MONEY)} at most`;
  if (oncePerJob && qty > line.qty) errors.qty = 'This work is done once for a job';
  if (role === 'controller') return errors;

  if (changes.discount !== undefined) errors.discount = 'Only a controller can change a price';
  if (changes.availability) errors.availability = 'Only a controller can say when work can be done';
  if (line.priceBefore !== null && qty !== line.qty)
    errors.qty = 'This line has a discount, so only a controller can change its quantity';
  if (line.oncePerJob && !oncePerJob) errors.oncePerJob = 'Only a controller can charge this work again';
  if (line.includes.some((key) => changes.includes && !changes.includes.includes(key)))
    errors.includes = 'Only a controller can charge included work again';
  return errors;
}

/**
 * All that the customer agrees to in a line. A line with nothing special has only the first four terms,
 * so that the revisions of offers stored or queued before quantities and choices still match.
 */
export function termsOf(line: OfferedLine): unknown[] {
  const { id, name, priceTotal, vat, qty, offeredAs, priceBefore, includes, oncePerJob, availability } = line;
  const special = [
    qty !== 1 && qty,
    offeredAs !== 'needed' && offeredAs,
    priceBefore,
    includes.length > 0 && [...includes].sort(),
    oncePerJob,
    availability !== 'today' && availability,
  ];
  return [id, name, toMinor(priceTotal), toMinor(vat), ...(special.some(Boolean) ? special : [])];
}

export const sameTerms = (one: OfferedLine, other: OfferedLine): boolean =>
  one.id === other.id && JSON.stringify(termsOf(one)) === JSON.stringify(termsOf(other));
