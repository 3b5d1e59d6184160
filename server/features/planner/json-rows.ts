import { z } from 'zod';
import { invalidField } from '../../platform/refusals';
import type { Target } from '../imports/apply';
import { dateEvidence } from '../imports/cells/date-order';
import { tidyCell } from '../imports/cells/tidy';
import { calendarFor, fieldHeadings } from '../imports/import';
import { kinds } from '../imports/kinds';
import { headingMatcher } from '../imports/table/headings';
import { pagesOf, type Table } from '../imports/table/table';

const MAX_JSON_ROWS = 2000;

const value = z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]);
export const jsonRows = z
  .array(z.record(z.string(), value), 'Send an array of objects, or a CSV or xlsx file')
  .max(MAX_JSON_ROWS, `Send at most ${MAX_JSON_ROWS} rows at a time, or send a file`);

function toCell(given: z.infer<typeof value> | undefined) {
  if (given === undefined) return null;
  return tidyCell(typeof given === 'number' ? given : String(given ?? ''));
}

/** Lets JSON take the same path as a file. A property that is left out is not given, and null is a blank cell. */
export function tableFromJson(target: Target, rows: z.infer<typeof jsonRows>): Table {
  const { kind } = target;
  const names = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const match = headingMatcher(fieldHeadings(kind), []);
  const columns = names.map((heading) => {
    const [field] = match([heading]);
    if (!field) throw invalidField(heading, `"${heading}" is not a field of ${kind}. Nothing was imported.`);
    return { heading, field };
  });
  const dateNames = columns.filter(({ field }) => kinds[kind].fields[field]?.read.shows === 'contraryDate');
  const dates = rows.flatMap((row) => dateNames.map(({ heading }) => String(row[heading] ?? '')));
  const { looksMonthFirst } = dateEvidence(dates, calendarFor(target)).conventions;
  return {
    columns,
    conventions: { decimalMark: '.', contraryDate: null, looksMonthFirst },
    notes: [],
    rowCount: rows.length,
    pages: pagesOf(rows.map((row, at) => [at + 1, names.map((name) => toCell(row[name]))])),
  };
}
