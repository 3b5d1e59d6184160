import { setImmediate as nextTurn } from 'node:timers/promises';
import { rowsOf, type NumberedRow, type Table } from './table/table';

/** All of a file's rows for one record, in the file's order. */
export type RecordRows = [NumberedRow, ...NumberedRow[]];

type KeyOf = (cells: NumberedRow[1]) => string | undefined;

/** Finds the rows that continue an earlier one, by their places in the table. They are kept as text, which costs no more than the file does. */
async function findLaterRows(table: Table, keyOf: KeyOf) {
  const firstRows = new Map<string, number>();
  const laterRows = new Map<number, string[]>();
  const moved = new Set<number>();
  let place = 0;
  for (const page of table.pages) {
    for (const row of rowsOf(page)) {
      place += 1;
      const key = keyOf(row[1]);
      if (key === undefined) continue;
      const first = firstRows.get(key);
      if (first === undefined) {
        firstRows.set(key, place);
        continue;
      }
      const later = laterRows.get(first) ?? [];
      later.push(JSON.stringify(row));
      laterRows.set(first, later);
      moved.add(place);
    }
    await nextTurn();
  }
  return { laterRows, moved };
}

/** Yields batches of records, each where its first row stands. Without `keyOf`, every row is a record. */
export async function* recordBatches(table: Table, size: number, keyOf?: KeyOf) {
  const found = keyOf && (await findLaterRows(table, keyOf));
  let batch: RecordRows[] = [];
  let place = 0;
  for (const page of table.pages) {
    for (const row of rowsOf(page)) {
      place += 1;
      if (found?.moved.has(place)) continue;
      const later = found?.laterRows.get(place) ?? [];
      batch.push([row, ...later.map((text) => JSON.parse(text) as NumberedRow)]);
      if (batch.length < size) continue;
      yield batch;
      batch = [];
    }
    await nextTurn();
  }
  if (batch.length > 0) yield batch;
}
