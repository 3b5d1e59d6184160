import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CellContext } from './cells/cell';
import { Problem, type Fields, type Importer, type Keyed, type Note, type Part } from './kind';
import type { RecordRows } from './records';
import { headedWidth, missing, rowReader } from './rows';
import { rowsOf, type Column, type NumberedRow, type Table } from './table/table';
import type { Tally } from './tally';

/** Keeps one record's transaction short. */
const MAX_ROWS_PER_RECORD = 500;

/** A record that has been read, and is ready to save. */
export interface Candidate extends Keyed<object> {
  rows: [number, ...number[]];
  /** Told only if the record lands. */
  notes: Problem[];
  note: Note;
  incomplete?: Problem;
}

interface Reading {
  fields: Fields;
  columns: Column[];
  context: CellContext;
  importer: Importer<Fields, object>;
}

/** Reads only these fields, so that a fault elsewhere in a row does not hide them. */
function partReader({ fields, columns, context }: Reading, by: string[]) {
  const keyColumns = columns.map(({ heading, field }) => ({
    heading,
    field: field && by.includes(field) ? field : null,
  }));
  const read = rowReader(fields, keyColumns, context);
  const width = headedWidth(columns);
  return (cells: NumberedRow[1]) => {
    const reading = read(cells.slice(0, width));
    return 'problems' in reading ? undefined : reading.row;
  };
}

/** Finds which record a row is part of, for a kind that merges rows. */
export function keyReader(reading: Reading) {
  const { importer } = reading;
  if (!importer.merging) return undefined;
  const read = partReader(reading, importer.merging.by);
  return (cells: NumberedRow[1]) => {
    const row = read(cells);
    const record = row && importer.identify(row, () => undefined, []);
    return record instanceof Problem ? undefined : record?.key;
  };
}

export async function lookAhead(reading: Reading, table: Table) {
  const { lookingAhead } = reading.importer;
  if (!lookingAhead || !reading.columns.some(({ field }) => field === lookingAhead.column)) return;
  const read = partReader(reading, lookingAhead.by);
  for (const page of table.pages) {
    for (const [, cells] of rowsOf(page)) {
      const row = read(cells);
      if (row) lookingAhead.see(row);
    }
    await nextTurn();
  }
}

/** Where rows are not merged, the first for a record counts. Taking the last would make each repeat of the file a change. */
function repeatFinder() {
  const firstRows = new Map<string, number>();
  return (key: string, number: number): Problem | undefined => {
    const first = firstRows.get(key);
    if (first !== undefined)
      return new Problem('', `Row ${first} already has this, and only that row was used.`);
    firstRows.set(key, number);
    return undefined;
  };
}

/** Returns a function from a record's rows to what should be saved. It gives nothing for a record that it rejects. */
export function examiner({ fields, columns, context, importer }: Reading, tally: Tally) {
  const read = rowReader(fields, columns, context);
  const findRepeat = repeatFinder();

  function readPart([number, cells]: NumberedRow, notes: Problem[]) {
    const reading = read(cells);
    if ('problems' in reading) return reading.problems;
    const note: Note = (field, message, row = number) => void notes.push(new Problem(field, message, row));
    for (const { field, message } of reading.unread) note(field, `${message} The cell was not read.`);
    const record = importer.identify(
      reading.row,
      note,
      reading.unread.map(({ field }) => field),
    );
    if (record instanceof Problem) return [record];
    const repeat = importer.merging ? undefined : findRepeat(record.key, number);
    return repeat ? [repeat] : { ...record, number, note, absent: reading.absent };
  }

  function merged([first, ...later]: [Part<object>, ...Part<object>[]]) {
    return importer.merging && later.length > 0 ? importer.merging.merge([first, ...later]) : first.values;
  }

  return (recordRows: RecordRows): Candidate | undefined => {
    const rows = recordRows.map(([number]) => number) as Candidate['rows'];
    if (rows.length > MAX_ROWS_PER_RECORD) {
      const message = `${rows.length} rows have this, and the limit is ${MAX_ROWS_PER_RECORD}.`;
      return void tally.count(rows, new Problem('', message));
    }
    const notes: Problem[] = [];
    const problems = new Map<number, Problem[]>();
    const parts = recordRows.flatMap((row) => {
      const part = readPart(row, notes);
      if (Array.isArray(part)) problems.set(row[0], [...(problems.get(row[0]) ?? []), ...part]);
      return Array.isArray(part) ? [] : [part];
    });
    const [first, ...later] = parts;
    if (!first || problems.size > 0) return void tally.reject(rows, problems);

    const values = merged([first, ...later]);
    if (values instanceof Problem) return void tally.count(rows, values);
    const absent = first.absent.find((name) => later.every((part) => part.absent.includes(name)));
    const incomplete = absent === undefined ? undefined : missing(fields, absent);
    return { key: first.key, values, rows, notes, note: first.note, incomplete };
  };
}
