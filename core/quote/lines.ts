import type { MenuItem } from '../api/menu';
import type { PricedWork } from '../api/vhc';
import type { QuoteLine, VhcItem } from '../api/vhc-records';
import { chargeFor, type Minor, toDecimal, toMinor, type VatRules } from './money';
import { offeredLines } from '../vhc/findings';

type Work = Pick<PricedWork, 'name' | 'labourMinutes' | 'needsParts'>;

export function priceWork(work: Work, price: Minor, rules: VatRules, outsideVat = false): PricedWork {
  const { name, labourMinutes, needsParts } = work;
  const { total, vat } = chargeFor(price, rules, outsideVat);
  return { name, priceTotal: toDecimal(total), vat: toDecimal(vat), labourMinutes, needsParts };
}

/** What quoting a menu item copies. The phone runs this for the instant answer, and the server for the true one. */
export function priceMenuItem(item: MenuItem, rules: VatRules): PricedWork {
  const parts = toMinor(item.partsPrice);
  const work = { ...item, needsParts: parts > 0 };
  return priceWork(work, parts + toMinor(item.labourPrice), rules, item.outsideVat);
}

/** The lines that a new one could take the place of. Approved work stays. */
export const replaceableLines = (item: VhcItem): QuoteLine[] =>
  item.quoteLines.filter((line) => line.decision !== 'approved');

/** The other findings that already offer this work, such as one alignment for two tyres. */
export const alsoQuotedOn = (items: readonly VhcItem[], item: VhcItem, menuItemId: string): VhcItem[] =>
  items.filter(
    (other) => other.id !== item.id && offeredLines(other).some((line) => line.menuItemId === menuItemId),
  );

/** `"Adds 0.8 h · parts and labour"`. */
export function describeWork({ labourMinutes, needsParts }: Omit<Work, 'name'>): string {
  if (labourMinutes === 0) return needsParts ? 'Parts only' : 'Adds no time';
  const hours = Math.max(Math.round(labourMinutes / 6) / 10, 0.1);
  return `Adds ${hours.toFixed(1)} h · ${needsParts ? 'parts and labour' : 'labour only'}`;
}
