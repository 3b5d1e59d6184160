import type { MenuItem } from '../api/menu';
import type { LinePlace, OfferedLine } from '../api/offer-records';
import type { LineOptions, OneOffLine, PricedWork } from '../api/vhc';
import type { QuoteLine, VhcItem } from '../api/vhc-records';
import { changedLine } from './changes';
import { unitPriceOf } from './pricing';
import { chargeFor, type Minor, toDecimal, toMinor, type VatRules } from './money';

type Work = Pick<PricedWork, 'name' | 'labourMinutes' | 'needsParts'>;

export function priceWork(work: Work, price: Minor, rules: VatRules, outsideVat = false): PricedWork {
  const { name, labourMinutes, needsParts } = work;
  const { total, vat } = chargeFor(price, rules, outsideVat);
  return {
    name,
    priceTotal: toDecimal(total),
    vat: toDecimal(vat),
    vatPercent: outsideVat ? 0 : rules.vatPercent,
    labourMinutes,
    needsParts,
    workKey: null,
    includes: [],
    oncePerJob: false,
    availability: 'today',
    tyre: null,
  };
}

/** What quoting a menu item copies. The phone runs this for the instant answer, and the server for the true one. */
export function priceMenuItem(item: MenuItem, rules: VatRules): PricedWork {
  const parts = toMinor(item.partsPrice);
  const work = { ...item, needsParts: parts > 0 };
  const priced = priceWork(work, parts + toMinor(item.labourPrice), rules, item.outsideVat);
  return { ...priced, workKey: item.id, includes: item.includes, oncePerJob: item.oncePerJob };
}

export const priceOneOff = (work: OneOffLine, rules: VatRules): PricedWork => ({
  ...priceWork(work, toMinor(work.price), rules),
  availability: work.availability ?? 'today',
});

/** A controller wrote it, so no menu or tyre list stands behind its price. */
export const isOneOff = ({ id, workKey, tyre }: OfferedLine): boolean => workKey === id && !tyre;

/** What a controller would type for one of this line, before any discount. */
export function typedWork(line: QuoteLine, { pricesIncludeVat }: VatRules): Required<OneOffLine> {
  const { name, needsParts, availability, qty } = line;
  const vat = pricesIncludeVat ? 0 : toMinor(line.vatBefore ?? line.vat) / qty;
  const price = toDecimal(unitPriceOf(line) - vat);
  return { name, price, labourMinutes: line.labourMinutes / qty, needsParts, availability };
}

export interface LineRequest extends LineOptions, LinePlace {
  id: string;
  vhcItemId: string;
  menuItemId?: string | null;
}

/** The line that quoting some work makes. */
export function newLine(request: LineRequest, work: PricedWork): QuoteLine {
  const { id, vhcItemId, menuItemId = null, qty, offeredAs, discount } = request;
  const one: QuoteLine = {
    ...work,
    id,
    vhcItemId,
    menuItemId,
    workKey: work.workKey ?? menuItemId ?? id,
    qty: 1,
    offeredAs: 'needed',
    priceShown: null,
    priceBefore: null,
    vatBefore: null,
    discountPercent: null,
    discountReason: null,
    decision: 'pending',
  };
  return changedLine(one, { qty, offeredAs, discount });
}

/** The lines that a new one could take the place of. Approved work stays. */
export const replaceableLines = (item: VhcItem): QuoteLine[] =>
  item.quoteLines.filter((line) => line.decision !== 'approved');

/** `"Adds 0.8 h · parts and labour"`. */
export function describeWork({ labourMinutes, needsParts }: Omit<Work, 'name'>): string {
  if (labourMinutes === 0) return needsParts ? 'Parts only' : 'Adds no time';
  const hours = Math.max(Math.round(labourMinutes / 6) / 10, 0.1);
  return `Adds ${hours.toFixed(1)} h · ${needsParts ? 'parts and labour' : 'labour only'}`;
}
