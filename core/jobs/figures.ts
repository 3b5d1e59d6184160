import type { Figures, Period, Sales } from '../api/figures';
import { addDays, type Day } from '../time/calendar';
import { type Minor, sum, toDecimal, toMinor } from '../quote/money';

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

/** There is no share of nothing. */
const percent = (part: number, whole: number) => (whole > 0 ? Math.round((100 * part) / whole) : undefined);

export const efficiency = ({
  allottedSeconds,
  workedSeconds,
}: Pick<Figures, 'allottedSeconds' | 'workedSeconds'>) => percent(allottedSeconds, workedSeconds);

export const vhcRate = ({ jobsWithVhc, jobsCompleted }: Figures) => percent(jobsWithVhc, jobsCompleted);

/** By findings and not by money, since a choice is quoted at its cheapest and may sell for more. */
export const conversion = ({ converted, quoted }: Sales) => percent(converted.count, quoted.count);

export const salesPerCar = ({ salesWithoutVat, cars }: Figures) =>
  cars > 0 ? toDecimal(Math.round(toMinor(salesWithoutVat) / cars)) : undefined;

export const decimalHours = (seconds: number) => (seconds / 3600).toFixed(2);

const noSales = (): Sales => {
  const none = { count: 0, total: '0.00' };
  return { quoted: none, approved: none, declined: none, converted: none };
};

export const noFigures = (): Figures => ({
  jobsCompleted: 0,
  jobsWithVhc: 0,
  allottedSeconds: 0,
  workedSeconds: 0,
  vhcsCompleted: 0,
  urgent: noSales(),
  recommended: noSales(),
  cars: 0,
  salesWithoutVat: '0.00',
  discountsGiven: '0.00',
});

export const addMoney = (total: string, amount: Minor) => toDecimal(toMinor(total) + amount);
