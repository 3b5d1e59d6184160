import { partKey } from '@workshop/core/parts/barcode';
import type { Cell, Conventions } from '../cells/cell';
import { dateEvidence } from '../cells/date-order';
import { decimalMarkOf } from '../cells/numbers';
import { tidyCell } from '../cells/tidy';
import { MAX_COLUMNS, MAX_ROWS, UnreadableFile } from './file';
import { headingMatcher } from './headings';
import { sheetsOf, type Sheet } from './sheets';
import { pagesOf, type Column, type NumberedRow, type Table, type TableRequest } from './table';

/** Finds the table in a file, under any title and on any sheet, and says which field each column holds. */
export async function parseTable(request: TableRequest): Promise<Table> {
  const { bytes, fields, chosen, sortBy } = request;
  const match = headingMatcher(fields, chosen);
  const found = bytes.length > 0 && findHeadingRow(await sheetsOf(bytes), match);
  if (!found) throw new UnreadableFile('The file is empty.');

  const { sheet, index } = found;
  const grid = sheet.rows();
  if (grid.length - index - 1 > MAX_ROWS) {
    throw new UnreadableFile(`The file has more than ${MAX_ROWS.toLocaleString('en-GB')} rows. Split it up.`);
  }
  const headings = (grid[index] ?? []).map((cell) => String(tidyCell(cell)));
  if (headings.findLastIndex(Boolean) >= MAX_COLUMNS) {
    throw new UnreadableFile(`The file has more than ${MAX_COLUMNS} columns. Leave out those not needed.`);
  }
  const columns = match(headings.slice(0, MAX_COLUMNS)).map((field, at) => ({
    field,
    heading: headings[at] ?? '',
  }));

  const rows: NumberedRow[] = [];
  for (let at = index + 1; at < grid.length; at++) {
    const cells = (grid[at] ?? []).map(tidyCell);
    if (holdsData(cells, headings)) rows.push([at + 1, cells]);
  }
  return {
    columns,
    ...conventionsOf(rows, columns, request, sheet.separator),
    rowCount: rows.length,
    pages: pagesOf(
      sorted(
        rows,
        columns.findIndex(({ field }) => field === sortBy),
      ),
    ),
  };
}

/** Spacing and case are ignored, so that repeats of one record keep the file's order. */
function sorted(rows: NumberedRow[], column: number): NumberedRow[] {
  if (column < 0) return rows;
  return rows
    .map((row) => ({ row, key: partKey(String(row[1][column] ?? '')) }))
    .sort((one, other) => (one.key < other.key ? -1 : Number(one.key > other.key)))
    .map(({ row }) => row);
}

const hasWords = (cell: Cell) => /\p{L}/u.test(String(cell));

/** The heading row is the first with the most known headings and other words. */
function findHeadingRow(sheets: Sheet[], match: (row: Cell[]) => (string | null)[]) {
  let best: { sheet: Sheet; index: number; score: number } | undefined;
  for (const sheet of sheets) {
    sheet.top.forEach((row, index) => {
      const cells = row.slice(0, MAX_COLUMNS).map((cell) => String(cell).slice(0, 200));
      const score = 3 * new Set(match(cells).filter(Boolean)).size + cells.filter(hasWords).length;
      if (score > (best?.score ?? 0)) best = { sheet, index, score };
    });
  }
  return best;
}

/** A printed report also has empty rows, rules, totals, and its headings again on each page. */
function holdsData(cells: Cell[], headings: string[]): boolean {
  const first = cells.findIndex((cell) => typeof cell === 'number' || !/^[-=_]*$/.test(cell));
  if (first < 0) return false;
  if (/^(grand |sub-?)?totals?:?$/i.test(String(cells[first]))) return cells.slice(first + 1).some(hasWords);
  return cells.some((cell, at) => cell !== (headings[at] ?? ''));
}

function conventionsOf(
  rows: NumberedRow[],
  columns: Column[],
  { fields, calendar }: TableRequest,
  separator: string | undefined,
): Pick<Table, 'conventions' | 'notes'> {
  const textShowing = (convention: keyof Conventions) =>
    columns.flatMap(({ field }, at) =>
      fields.some((each) => each.field === field && each.shows === convention)
        ? rows.map(([, cells]) => cells[at]).filter((cell) => typeof cell === 'string')
        : [],
    );
  const marks = new Set(textShowing('decimalMark').map(decimalMarkOf).filter(Boolean));
  // A spreadsheet that writes decimal commas never separates its values with commas.
  const [mark = separator === ',' ? '.' : null] = marks;
  const { conventions, notes } = dateEvidence(textShowing('contraryDate'), calendar);
  return { conventions: { ...conventions, decimalMark: marks.size > 1 ? null : mark }, notes };
}
