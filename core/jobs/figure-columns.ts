import type { Hours } from '../api/day';
import type { Figures } from '../api/figures';
import { formatMoney, toMinor } from '../quote/money';
import {
  conversion,
  decimalHours,
  efficiency,
  percentText,
  productivity,
  salesPerCar,
  utilisation,
  vhcRate,
  type TimeFigures,
} from './figures';

// The manager's tables, which read the same on the screen and on paper.

export type Column<Row> = [heading: string, valueOf: (row: Row) => string];

export const timeColumns: Column<Hours & TimeFigures>[] = [
  ['Hours attended', (time) => decimalHours(time.attendedSeconds)],
  ['Hours on jobs', (time) => decimalHours(time.onJobSeconds)],
  ['Hours sold', (time) => decimalHours(time.allottedSeconds)],
  ['Hours on completed jobs', (time) => decimalHours(time.workedSeconds)],
  ['Efficiency', (time) => percentText(efficiency(time))],
  ['Utilisation', (time) => percentText(utilisation(time))],
  ['Productivity', (time) => percentText(productivity(time))],
  ['Hours lost to parts', (time) => decimalHours(time.awaitingPartsSeconds)],
  ['Hours lost to authority', (time) => decimalHours(time.awaitingAuthoritySeconds)],
];

export function salesColumns(currency: string): Column<Figures>[] {
  const money = (amount?: string) => (amount === undefined ? '–' : formatMoney(toMinor(amount), currency));
  return [
    ['Jobs', (figures) => String(figures.jobsCompleted)],
    ['VHC rate', (figures) => percentText(vhcRate(figures))],
    ['Urgent sold', (figures) => percentText(conversion(figures.urgent))],
    ['Recommended sold', (figures) => percentText(conversion(figures.recommended))],
    ['Sales a car', (figures) => money(salesPerCar(figures))],
    ['Discounts', (figures) => money(figures.discountsGiven)],
  ];
}
