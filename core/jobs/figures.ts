import type { Figures, Period, Sales, Tally } from '../api/figures';
import { addDays, type Day } from '../time/calendar';
import { sum, toDecimal, toMinor } from '../quote/money';

/** Weeks start on Monday. */
export function periodStart(period: Period, today: Day): Day {
  if (period === 'month') return `${today.slice(0, 8)}01`;
  return period === 'week' ? addDays(today, -((new Date(today).getUTCDay() + 6) % 7)) : today;
}

/** Splits a whole number in proportion to the weights. The shares always add up to it exactly. */
export function shareOut(amount: number, weights: readonly number[]): number[] {
  let [amountLeft, weightLeft] = [amount, sum(weights)];
  return weights.map((weight) => {
    const share = weight === 0 ? 0 : Math.round((amountLeft * weight) / weightLeft);
    amountLeft -= share;
    weightLeft -= weight;
    return share;
  });
}

/** Hours allotted ÷ hours worked, as a percentage. There is none until something has been worked. */
export const efficiency = ({
  allottedSeconds,
  workedSeconds,
}: Pick<Figures, 'allottedSeconds' | 'workedSeconds'>) =>
  workedSeconds > 0 ? Math.round((100 * allottedSeconds) / workedSeconds) : undefined;

export const decimalHours = (seconds: number) => (seconds / 3600).toFixed(2);

const noSales = (): Sales => {
  const none = { count: 0, total: '0.00' };
  return { quoted: none, approved: none, declined: none };
};

export const noFigures = (): Figures => ({
  jobsCompleted: 0,
  allottedSeconds: 0,
  workedSeconds: 0,
  vhcsCompleted: 0,
  urgent: noSales(),
  recommended: noSales(),
});

export const addTallies = (a: Tally, b: Tally): Tally => ({
  count: a.count + b.count,
  total: toDecimal(toMinor(a.total) + toMinor(b.total)),
});
