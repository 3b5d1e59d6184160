import { CsvError, parse } from 'csv-parse/sync';
import { unzipSync, zipSync } from 'fflate';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import readWorkbook from 'read-excel-file/universal';
import type { Cell } from '../cells/cell';
import { isWorkbook, MAX_ROWS, MAX_UNPACKED_MB, UnreadableFile } from './file';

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

export const sheetsOf = async (bytes: Buffer): Promise<Sheet[]> =>
  isWorkbook(bytes) ? workbookSheets(bytes) : textSheets(bytes);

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

async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    return (await readWorkbook(new Blob([withErrorsAsText(bytes)]))).map(({ data }) => {
      const cells = (rows: unknown[][]) => rows.map((row) => row.map(workbookCell));
      return { top: cells(data.slice(0, TOP_ROWS)), rows: () => cells(data) };
    });
  } catch (cause) {
    if (cause instanceof UnreadableFile) throw cause;
    throw new UnreadableFile(
      'This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx or CSV.',
      {
        cause,
      },
    );
  }
}

/** The reader gives each part only the room that the archive declares for it, so the declared sizes bind. */
function checkUnpackedSize(bytes: Buffer) {
  let size = 0;
  unzipSync(bytes, {
    filter(part) {
      size += Math.max(part.originalSize, part.size);
      return false;
    },
  });
  if (size > MAX_UNPACKED_MB * 1024 * 1024) {
    throw new UnreadableFile(
      `This workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Save it as CSV instead.`,
    );
  }
}

/** The reader would take `#N/A` or `#DIV/0!` for a blank cell, and a blank can clear a value. */
function withErrorsAsText(bytes: Buffer) {
  const parts = unzipSync(bytes);
  for (const [name, part] of Object.entries(parts)) {
    if (!name.includes('worksheets/')) continue;
    const xml = Buffer.from(part).toString('latin1');
    parts[name] = Buffer.from(xml.replace(/(<(?:\w+:)?c [^<>]*\bt=")e"/g, '$1str"'), 'latin1');
  }
  return zipSync(parts, { level: 0 });
}

/** Day zero in a workbook's two date systems. A time or duration is stored as a date just after it. */
const DAY_ZERO = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };

function workbookCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return String(value ?? '');
  const time = Math.round(value.getTime() / 60_000) * 60_000;
  if (Number.isNaN(time)) return '#NUM!';
  if (value.getUTCFullYear() > 1904) return new Date(time).toISOString().slice(0, 16).replace('T', ' ');
  const minutes = (time - DAY_ZERO[time < DAY_ZERO[1904] ? 1900 : 1904]) / 60_000;
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
