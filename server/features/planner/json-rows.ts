import type { ImportKind } from '@workshop/core/api/imports';
import { z } from 'zod';
import { invalidField } from '../../platform/refusals';
import { tidyCell } from '../imports/cells/tidy';
import { fieldHeadings } from '../imports/import';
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
export function tableFromJson(kind: ImportKind, rows: z.infer<typeof jsonRows>): Table {
  const names = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const match = headingMatcher(fieldHeadings(kind), []);
  const columns = names.map((heading) => {
    const [field] = match([heading]);
    if (!field) throw invalidField(heading, `"${heading}" is not a field of ${kind}. Nothing was imported.`);
    return { heading, field };
  });
  return {
    columns,
    conventions: { decimalMark: '.', monthFirstExample: null },
    notes: [],
    rowCount: rows.length,
    pages: pagesOf(rows.map((row, at) => [at + 1, names.map((name) => toCell(row[name]))])),
  };
}
