import type { Figures, Sales } from '../api/figures';
import { noHours } from '../day/hours';
import { type Minor, sum, toDecimal, toMinor } from '../quote/money';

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
const percent = (part: number, whole: number, places = 0) =>
  whole > 0 ? Math.round((10 ** (2 + places) * part) / whole) / 10 ** places : undefined;

export type TimeFigures = Pick<
  Figures,
  'attendedSeconds' | 'onJobSeconds' | 'allottedSeconds' | 'workedSeconds'
>;

/** Both sides are of the completed jobs, so a long job that is still open drags nobody down. */
export const efficiency = (time: TimeFigures) => percent(time.allottedSeconds, time.workedSeconds, 1);

export const utilisation = (time: TimeFigures) => percent(time.onJobSeconds, time.attendedSeconds, 1);

export const productivity = (time: TimeFigures) => percent(time.allottedSeconds, time.attendedSeconds, 1);

export const percentText = (share?: number) => (share === undefined ? '–' : `${share}%`);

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
  ...noHours(),
  daysNotEnded: 0,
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
