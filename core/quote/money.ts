/** An amount in the currency's smallest unit, such as pence. All arithmetic is done on these. */
export type Minor = number;

export interface VatRules {
  vatPercent: number;
  pricesIncludeVat: boolean;
}

/** What the customer pays for one line, and how much of that is VAT. */
export interface Charge {
  total: Minor;
  vat: Minor;
}

export const decimalAmount = /^\d{1,7}(\.\d{1,2})?$/;

/** The most that a price, a line or a job's whole quote can be. */
export const MOST_MONEY: Minor = 999_999_999;

/** `"189.5"` → `18950`. The text must match `decimalAmount`, or come from `toDecimal`. */
export const toMinor = (decimal: string): Minor => Math.round(Number(decimal) * 100);

/** `18950` → `"189.50"`, the form that money takes in JSON. */
export const toDecimal = (amount: Minor): string => (amount / 100).toFixed(2);

export const toMinorOrNull = (decimal: string | null) => (decimal === null ? null : toMinor(decimal));

export const sum = (amounts: readonly number[]): number => amounts.reduce((total, each) => total + each, 0);

const divideHalfUp = (dividend: number, divisor: number) =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

export const percentOf = (amount: Minor, percent: number): Minor =>
  divideHalfUp(amount * Math.round(percent * 100), 10_000);

export const labourCharge = (hourlyRate: string, minutes: number): Minor =>
  divideHalfUp(toMinor(hourlyRate) * minutes, 60);

/** Prices one of something from its menu price. Quantities multiply the result, and totals are sums of lines. */
export function chargeFor(menuPrice: Minor, rules: VatRules, outsideVat = false): Charge {
  const basisPoints = outsideVat ? 0 : Math.round(rules.vatPercent * 100);
  if (rules.pricesIncludeVat) {
    return { total: menuPrice, vat: divideHalfUp(menuPrice * basisPoints, 10_000 + basisPoints) };
  }
  const vat = divideHalfUp(menuPrice * basisPoints, 10_000);
  return { total: menuPrice + vat, vat };
}

const formats = new Map<string, Intl.NumberFormat>();

/** `"£1,118.50"`, or `"£1,119"` with `whole`, for headline totals. */
export function formatMoney(amount: Minor, currency: string, { whole = false } = {}): string {
  const digits = whole ? 0 : 2;
  const key = `${currency}${digits}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat('en-GB', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formats.set(key, format);
  }
  return format.format(amount / 100);
}
