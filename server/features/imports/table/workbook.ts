import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { UNCALCULATED, type Cell } from '../cells/cell';
import { MAX_UNPACKED_MB, MAX_WORKBOOK_ROWS, UnreadableFile } from './file';

/** The rows of each sheet. */
export async function workbookGrids(bytes: Buffer): Promise<Cell[][][]> {
  try {
    checkUnpackedSize(bytes);
    const sheets = await readWorkbook(new Blob([respelled(bytes)]));
    return sheets.map(({ data }) => data.map((row) => row.map(workbookCell)));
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
      `This workbook is too large: it unpacks to more than ${MAX_UNPACKED_MB} MB. Save it as CSV instead.`,
    );
  }
}

/** Formatting whole columns can leave a million of these under the data. */
const EMPTY_ROW = /<row r="\d+"[^<>]*(?:\/>|>(?:<c [^<>]*\/>)*<\/row>)/g;
const ROW_END = /<\/(?:\w+:)?row>/g;
const ERROR_CELL = /(<(?:\w+:)?c [^<>]*\bt=")e"/g;
/** A program that writes formulas without working them out leaves the value out, or empty. */
const FORMULA_WITHOUT_VALUE =
  /<((?:\w+:)?)c ([^<>]*[^<>/])>\s*<\1f\b[^<>]*(?:\/>|>[^<>]*<\/\1f>)\s*(<\1v\s*\/>|<\1v><\/\1v>)?\s*<\/\1c>/g;

function markUncalculated(cell: string, prefix: string, attributes: string, emptyValue: string | undefined) {
  // A formula can really come to empty text.
  if (emptyValue && attributes.includes('t="str"')) return cell;
  const untyped = attributes.replace(/\bt="\w+"/, '');
  return `<${prefix}c ${untyped} t="str"><${prefix}v>${UNCALCULATED}</${prefix}v></${prefix}c>`;
}

function respellSheet(xml: string) {
  const filled = xml.replace(EMPTY_ROW, '');
  if ((filled.match(ROW_END)?.length ?? 0) > MAX_WORKBOOK_ROWS) {
    throw new UnreadableFile(
      `This workbook is too large: a sheet has more than ${MAX_WORKBOOK_ROWS.toLocaleString('en-GB')} rows. Save it as CSV instead.`,
    );
  }
  // The reader would take an error or a formula without a value for a blank cell, and a blank can clear a value.
  return filled.replace(ERROR_CELL, '$1str"').replace(FORMULA_WITHOUT_VALUE, markUncalculated);
}

/** The reader knows only `1` for the 1904 date system, and would put every date four years early. */
const respellSettings = (xml: string) => xml.replace(/\bdate1904=["']true["']/, 'date1904="1"');

/** The same workbook, spelled so that the reader gets it right. */
function respelled(bytes: Buffer) {
  const parts = unzipSync(bytes);
  for (const [name, part] of Object.entries(parts)) {
    const respell = name.includes('worksheets/')
      ? respellSheet
      : name.endsWith('workbook.xml') && respellSettings;
    if (respell) parts[name] = Buffer.from(respell(Buffer.from(part).toString('latin1')), 'latin1');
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
