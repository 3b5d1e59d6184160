import type { Cell, Conventions } from '../cells/cell';
import type { Calendar } from '../cells/date-order';
import type { ChosenHeadings, FieldHeadings } from './headings';

export interface Column {
  heading: string;
  field: string | null;
}

/** A row's number as a spreadsheet shows it, then its cells. Null is a property that a JSON row left out. */
export type NumberedRow = [number: number, cells: (Cell | null)[]];

export interface Table {
  columns: Column[];
  conventions: Conventions;
  notes: string[];
  rowCount: number;
  /** JSON arrays of `NumberedRow`. As text, a large table crosses between processes without a long pause. */
  pages: string[];
}

export interface TableRequest {
  bytes: Buffer;
  fields: FieldHeadings[];
  chosen: ChosenHeadings;
  sortBy?: string;
  calendar: Calendar;
}

const PAGE_ROWS = 1000;

export function pagesOf(rows: NumberedRow[]): string[] {
  const pages = [];
  for (let at = 0; at < rows.length; at += PAGE_ROWS)
    pages.push(JSON.stringify(rows.slice(at, at + PAGE_ROWS)));
  return pages;
}

export const rowsOf = (page: string) => JSON.parse(page) as NumberedRow[];
