import { CsvError, parse } from 'csv-parse/sync';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import type { Cell } from '../cells/cell';
import { isWorkbook, MAX_ROWS, UnreadableFile } from './file';
import { workbookGrids } from './workbook';

/** The heading row must be among this many. */
const TOP_ROWS = 30;

/** One way to see a file as a grid: a sheet of a workbook, or text split at one separator. */
export interface Sheet {
  separator?: string;
  top: Cell[][];
  /** Every row, empty ones too, so that a row's place is its number in a spreadsheet. */
  rows(): Cell[][];
}

const NOT_A_TABLE = 'This is not a CSV file or an .xlsx workbook. Save it as one of those and try again.';
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
const SEPARATORS = [',', ';', '\t', '|'];

export async function sheetsOf(bytes: Buffer): Promise<Sheet[]> {
  if (!isWorkbook(bytes)) return textSheets(bytes);
  return (await workbookGrids(bytes)).map((grid) => ({ top: grid.slice(0, TOP_ROWS), rows: () => grid }));
}

function textSheets(bytes: Buffer): Sheet[] {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (!encoding) throw new UnreadableFile(NOT_A_TABLE);
  const text = Buffer.from(decode(bytes, encoding));

  const split = (delimiter: string, to: number, skip_records_with_error = false): string[][] =>
    parse(text, {
      delimiter,
      to,
      skip_records_with_error,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    });

  return SEPARATORS.map((separator) => ({
    separator,
    top: split(separator, TOP_ROWS, true),
    rows() {
      try {
        return split(separator, MAX_ROWS + TOP_ROWS + 1);
      } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new UnreadableFile(
          `Row ${Number(error.records) + 1} has a quotation mark that is not closed, or the file was cut short.`,
        );
      }
    },
  }));
}
