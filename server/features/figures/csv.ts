import type { Activity, Hours } from '@workshop/core/api/day';
import type { Figures, FiguresReport } from '@workshop/core/api/figures';
import type { TimesheetRow } from '@workshop/core/api/timesheets';
import { clockTimeAt } from '@workshop/core/clock/typed-times';
import { LUNCH } from '@workshop/core/day/activities';
import { remarksOn } from '@workshop/core/day/words';
import {
  conversion,
  decimalHours,
  efficiency,
  noFigures,
  productivity,
  salesPerCar,
  utilisation,
  vhcRate,
  type TimeFigures,
} from '@workshop/core/jobs/figures';
import { sum } from '@workshop/core/quote/money';
import { stringify } from 'csv-stringify/sync';

// The byte-order mark is how Excel knows UTF-8.
const toCsv = (rows: object[], columns?: string[]) =>
  stringify(rows, { columns, header: true, bom: true, escape_formulas: true, record_delimiter: 'windows' });

const jobColumns = (time: TimeFigures) => ({
  'Hours allotted': decimalHours(time.allottedSeconds),
  'Hours worked': decimalHours(time.workedSeconds),
  'Efficiency (%)': efficiency(time) ?? '',
});

/** The activities come last, so that a new one moves no other column. */
const dayColumns = (time: Hours & TimeFigures, activities: Activity[]) => ({
  'Hours attended': decimalHours(time.attendedSeconds),
  'Hours on jobs': decimalHours(time.onJobSeconds),
  'Utilisation (%)': utilisation(time) ?? '',
  'Productivity (%)': productivity(time) ?? '',
  'Hours awaiting parts': decimalHours(time.awaitingPartsSeconds),
  'Hours awaiting authority': decimalHours(time.awaitingAuthoritySeconds),
  'Hours on breaks': decimalHours(time.breakSeconds),
  'Hours idle': decimalHours(time.idleSeconds),
  'Hours at lunch': decimalHours(time.lunchSeconds),
  ...Object.fromEntries(
    activities
      .filter(({ key }) => key !== LUNCH)
      .map(({ name }) => [
        `Hours: ${name}`,
        decimalHours(sum(time.activities.map((spent) => (spent.name === name ? spent.seconds : 0)))),
      ]),
  ),
});

export function figuresCsv(
  { from, to, total, technicians }: FiguresReport,
  currency: string,
  activities: Activity[],
) {
  const sales = (figures: Figures) =>
    (['Urgent', 'Recommended'] as const).flatMap((severity) =>
      (['quoted', 'approved', 'declined'] as const).flatMap((stage) => {
        const { count, total } = (severity === 'Urgent' ? figures.urgent : figures.recommended)[stage];
        return [
          [`${severity} ${stage} (items)`, count],
          [`${severity} ${stage} (${currency})`, total],
        ];
      }),
    );
  const rows = [...technicians, { ...total, name: 'Workshop' }].map((figures) => ({
    From: from,
    To: to,
    Technician: figures.name,
    'Jobs completed': figures.jobsCompleted,
    ...jobColumns(figures),
    'VHCs completed': figures.vhcsCompleted,
    ...(Object.fromEntries(sales(figures)) as object),
    'VHC rate (%)': vhcRate(figures) ?? '',
    'Urgent sold (%)': conversion(figures.urgent) ?? '',
    'Recommended sold (%)': conversion(figures.recommended) ?? '',
    Cars: figures.cars,
    [`Sales without VAT (${currency})`]: figures.salesWithoutVat,
    [`Sales a car without VAT (${currency})`]: salesPerCar(figures) ?? '',
    [`Discounts given (${currency})`]: figures.discountsGiven,
    ...dayColumns(figures, activities),
  }));
  return toCsv(rows);
}

export function timesheetsCsv(rows: TimesheetRow[], timeZone: string, activities: Activity[]) {
  const time = (at: string | null) => at && clockTimeAt(at, timeZone);
  const figuresOf = (figures: Hours & TimeFigures) => ({
    ...jobColumns(figures),
    ...dayColumns(figures, activities),
  });
  return toCsv(
    rows.map((row) => ({
      Technician: row.techName,
      Date: row.day,
      In: time(row.startedAt),
      Out: time(row.endedAt),
      Remarks: remarksOn(row).join('; '),
      ...figuresOf(row),
    })),
    ['Technician', 'Date', 'In', 'Out', 'Remarks', ...Object.keys(figuresOf(noFigures()))],
  );
}
