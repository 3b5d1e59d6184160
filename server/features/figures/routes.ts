import type { Figures, FiguresReport } from '@workshop/core/api/figures';
import { conversion, decimalHours, efficiency, salesPerCar, vhcRate } from '@workshop/core/jobs/figures';
import { stringify } from 'csv-stringify/sync';
import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { countFigures } from './count';

function toCsv({ from, to, total, technicians }: FiguresReport, currency: string) {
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
    'Hours allotted': decimalHours(figures.allottedSeconds),
    'Hours worked': decimalHours(figures.workedSeconds),
    'Efficiency (%)': efficiency(figures) ?? '',
    'VHCs completed': figures.vhcsCompleted,
    ...(Object.fromEntries(sales(figures)) as object),
    'VHC rate (%)': vhcRate(figures) ?? '',
    'Urgent sold (%)': conversion(figures.urgent) ?? '',
    'Recommended sold (%)': conversion(figures.recommended) ?? '',
    Cars: figures.cars,
    [`Sales without VAT (${currency})`]: figures.salesWithoutVat,
    [`Sales a car without VAT (${currency})`]: salesPerCar(figures) ?? '',
    [`Discounts given (${currency})`]: figures.discountsGiven,
  }));
  // The byte-order mark is how Excel knows UTF-8.
  return stringify(rows, { header: true, bom: true, escape_formulas: true, record_delimiter: 'windows' });
}

export function figuresRoutes(app: FastifyInstance) {
  implement(app, 'getFigures', (work, { query }) => countFigures(work, query.period));

  implement(app, 'exportFigures', async (work, { query }) => {
    const report = await countFigures(work, query.period);
    return {
      fileName: `figures-${report.from}-to-${report.to}.csv`,
      csv: toCsv(report, work.dealership.currency),
    };
  });
}
