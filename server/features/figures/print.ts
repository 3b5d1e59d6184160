import { html } from '@remix-run/html-template';
import type { FiguresReport } from '@workshop/core/api/figures';
import type { TimesheetRow } from '@workshop/core/api/timesheets';
import { HOW_RATIOS_WORK, inAndOut, remarksOn, restOf } from '@workshop/core/day/words';
import { salesColumns, timeColumns, type Column } from '@workshop/core/jobs/figure-columns';
import { decimalHours } from '@workshop/core/jobs/figures';
import { palettes } from '@workshop/core/look/palette';
import { momentInWords } from '@workshop/core/report/words';
import { periodInWords, weekdayAndDate } from '@workshop/core/time/periods';
import type { Work } from '../../platform/work';
import type { Scope } from './scope';

const { text, quiet, line, action } = palettes.light;

const STYLE = html.raw`<style>
  @page { size: A4; margin: 16mm }
  body { margin: 0; font: 9.5px/1.4 system-ui, sans-serif; font-variant-numeric: tabular-nums; color: ${text} }
  h1 { margin: 0; font-size: 22px }
  h2 { margin: 22px 0 4px; font-size: 14px; color: ${action}; break-after: avoid }
  p, thead { color: ${quiet} }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid; border-bottom: 1px solid ${line} }
  th, td { padding: 4px; text-align: right }
  td { white-space: pre }
  thead th { font-weight: normal; vertical-align: bottom }
  th:first-child { min-width: 70px; padding-left: 0; text-align: left }
</style>`;

function table<Row>(title: string, rows: Row[], [first, nameOf]: Column<Row>, columns: Column<Row>[]) {
  if (rows.length === 0) return null;
  const body = rows.map(
    (row) =>
      html`<tr>
        <th scope="row">${nameOf(row)}</th>
        ${columns.map(([, valueOf]) => html`<td>${valueOf(row)}</td>`)}
      </tr>`,
  );
  const headings = [first, ...columns.map(([heading]) => heading)];
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${body}
      </tbody>
    </table>`;
}

export function printedFigures(
  { dealership, now }: Work,
  scope: Scope,
  report: FiguresReport,
  days: TimesheetRow[],
) {
  const { timeZone, currency } = dealership;
  const whose = scope.isWorkshop ? dealership.name : scope.staff[0].displayName;
  const title = `Figures, ${whose}, ${periodInWords(scope)}`;
  const people = [
    ...report.technicians,
    ...(scope.isWorkshop ? [{ ...report.total, name: 'Workshop' }] : []),
  ];
  const named = (heading: string): Column<{ name: string }> => [heading, ({ name }) => name];
  const timesheets = report.technicians.map(({ techId, name }) =>
    table(
      `Timesheet: ${name}`,
      days.filter((row) => row.techId === techId),
      ['Day', (row) => weekdayAndDate(row.day)],
      [['In and out', (row) => [inAndOut(row, timeZone), ...remarksOn(row)].join('\n')], ...timeColumns],
    ),
  );
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <h1>${whose}, ${periodInWords(scope)}</h1>
        <p>Made on ${momentInWords(now, timeZone)}. ${HOW_RATIOS_WORK}</p>
        ${table('Time', people, named('Technician'), timeColumns)}
        ${table('Jobs and sales', people, named('Technician'), salesColumns(currency))}
        ${table('Where the rest went', restOf(report.total), named('Spent on'), [['Hours', ({ seconds }) => decimalHours(seconds)]])}
        ${timesheets}
      </body>
    </html>`;
  return { title, html: String(page) };
}
