import type { DateOrder } from '@workshop/core/api/accounts';

/** A number comes only from a workbook or JSON, so it needs no guessing. */
export type Cell = string | number;

/** What a file as a whole shows about how it was written, which settles values that are ambiguous alone. */
export interface Conventions {
  decimalMark: '.' | ',' | null;
  /** A date in the file that only makes sense the other way round from the order in which dates are read. */
  contraryDate: string | null;
  /** No order is set or proved, and the dates are near today only if the month is first. */
  looksMonthFirst: boolean;
}

export interface CellContext extends Conventions {
  timeZone: string;
  currency: string;
  dateOrder: DateOrder;
}

/** Reads one cell that is not blank, or throws a `CellError`. */
export interface CellReader<Value> {
  (cell: Cell, context: CellContext): Value;
  /** The convention for which this column is evidence. */
  shows?: keyof Conventions;
}

/** Stands for a workbook's formula that has no stored value. */
export const UNCALCULATED = '#UNCALCULATED!';

export class CellError extends Error {}

export function quoted(cell: Cell): string {
  const text = String(cell);
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}

/** Folds case, full-width characters and unusual spaces, for values that are not kept as typed. */
export const plain = (cell: Cell): string =>
  String(cell).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

export const showing = <Value>(shows: keyof Conventions, read: CellReader<Value>): CellReader<Value> =>
  Object.assign(read, { shows });
