import type { Figures, FiguresReport } from '@workshop/core/api/figures';
import { decimalHours, efficiency } from '@workshop/core/jobs/figures';
import { stringify } from 'csv-stringify/sync';
import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { countFigures } from './count';

function toCsv({ from, to, total, technicians }: FiguresReport, currency: string) {
  const sales = (figures: Figures) =>
    (['Urgent', 'Recommended'] as const).flatMap((severity) =>
      Object.entries(severity === 'Urgent' ? figures.urgent : figures.recommended).flatMap(
        ([stage, { count, total }]) => [
          [`${severity} ${stage} (items)`, count],
          [`${severity} ${stage} (${currency})`, total],
        ],
      ),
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
