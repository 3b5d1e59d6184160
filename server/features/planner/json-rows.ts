import { MOST_LINES } from '@workshop/core/jobs/lines';
import { z } from 'zod';
import { invalidField } from '../../platform/refusals';
import type { Target } from '../imports/apply';
import { dateEvidence } from '../imports/cells/date-order';
import { tidyCell } from '../imports/cells/tidy';
import { fieldHeadings } from '../imports/chosen-headings';
import { calendarFor } from '../imports/import';
import { kinds } from '../imports/kinds';
import { headingMatcher } from '../imports/table/headings';
import { pagesOf, type Table } from '../imports/table/table';

const MAX_JSON_ROWS = 2000;

const scalar = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const value = z.union([scalar, z.array(z.string())]);
const jobLines = z
  .array(z.record(z.string(), scalar))
  .min(1, 'A job needs at least one line')
  .max(MOST_LINES, `A job may have at most ${MOST_LINES} lines`);

export const jsonRows = z
  .array(
    z.object({ lines: jobLines.optional() }).catchall(value),
    'Send an array of objects, or a CSV or xlsx file',
  )
  .max(MAX_JSON_ROWS, `Send at most ${MAX_JSON_ROWS} rows at a time, or send a file`);

type FlatRow = Record<string, z.infer<typeof value> | undefined>;
type FieldOf = (property: string) => string;

const WORK_FIELDS = [
  'line',
  'description',
  'allottedMinutes',
  'allottedHours',
  'payType',
  'approvedMinutesIncluded',
  'approvedHoursIncluded',
];

function refuse(property: string, reason: string): never {
  throw invalidField(property, `"${property}" ${reason}. Nothing was imported.`);
}

/** A job with `lines` becomes a row for the job and one for each line, as a file would have it. */
function rowsOfJob(job: FlatRow, lines: FlatRow[], fieldOf: FieldOf): FlatRow[] {
  const stray = Object.keys(job).find((name) => WORK_FIELDS.includes(fieldOf(name)));
  if (stray) refuse(stray, 'belongs on a line when a job has "lines"');
  const number = Object.entries(job).filter(([name]) => fieldOf(name) === 'plannerRef');
  const lineRows = lines.map(({ code = null, ...line }) => {
    const misplaced = Object.keys(line).find(
      (name) => ![...WORK_FIELDS, 'technician'].includes(fieldOf(name)),
    );
    if (misplaced) refuse(misplaced, 'is not a field of a line');
    return { ...Object.fromEntries(number), line: code, ...line };
  });
  return [job, ...lineRows];
}

function toCell(given: FlatRow[string]) {
  if (given === undefined) return null;
  return tidyCell(typeof given === 'number' ? given : String(given ?? ''));
}

/** Lets JSON take the same path as a file. A property that is left out is not given, and null is a blank cell. */
export function tableFromJson(target: Target, given: z.infer<typeof jsonRows>): Table {
  const { kind } = target;
  const match = headingMatcher(fieldHeadings(kind), []);
  const fieldOf: FieldOf = (name) => match([name])[0] ?? refuse(name, `is not a field of ${kind}`);
  const rows = given.flatMap(({ lines, ...row }, at) => {
    if (lines && kind !== 'jobs') refuse('lines', `is not a field of ${kind}`);
    return (lines ? rowsOfJob(row, lines, fieldOf) : [row]).map((cells) => ({ number: at + 1, cells }));
  });
  const names = [...new Set(rows.flatMap(({ cells }) => Object.keys(cells)))];
  const columns = names.map((heading) => ({ heading, field: fieldOf(heading) }));
  const dateNames = columns.filter(({ field }) => kinds[kind].fields[field]?.read.shows === 'contraryDate');
  const dates = rows.flatMap(({ cells }) => dateNames.map(({ heading }) => String(cells[heading] ?? '')));
  const { looksMonthFirst } = dateEvidence(dates, calendarFor(target)).conventions;
  return {
    columns,
    conventions: { decimalMark: '.', contraryDate: null, looksMonthFirst },
    notes: [],
    rowCount: rows.length,
    pages: pagesOf(rows.map(({ number, cells }) => [number, names.map((name) => toCell(cells[name]))])),
  };
}
