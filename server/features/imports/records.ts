import { setImmediate as nextTurn } from 'node:timers/promises';
import { rowsOf, type NumberedRow, type Table } from './table/table';

/** All of a file's rows for one record, in the file's order. */
export type RecordRows = [NumberedRow, ...NumberedRow[]];

type KeyOf = (cells: NumberedRow[1]) => string | undefined;

/** Finds the rows that continue an earlier one. They are kept as text, which costs no more than the file does. */
async function findLaterRows(table: Table, keyOf: KeyOf) {
  const firstRows = new Map<string, number>();
  const laterRows = new Map<number, string[]>();
  const moved = new Set<number>();
  for (const page of table.pages) {
    for (const row of rowsOf(page)) {
      const [number, cells] = row;
      const key = keyOf(cells);
      if (key === undefined) continue;
      const first = firstRows.get(key);
      if (first === undefined) {
        firstRows.set(key, number);
        continue;
      }
      const later = laterRows.get(first) ?? [];
      later.push(JSON.stringify(row));
      laterRows.set(first, later);
      moved.add(number);
    }
    await nextTurn();
  }
  return { laterRows, moved };
}

/** Yields batches of records, each where its first row stands. Without `keyOf`, every row is a record. */
export async function* recordBatches(table: Table, size: number, keyOf?: KeyOf) {
  const found = keyOf && (await findLaterRows(table, keyOf));
  for (const page of table.pages) {
    const firstRows = rowsOf(page).filter(([number]) => !found?.moved.has(number));
    while (firstRows.length > 0) {
      yield firstRows.splice(0, size).map((first): RecordRows => {
        const later = found?.laterRows.get(first[0]) ?? [];
        return [first, ...later.map((row) => JSON.parse(row) as NumberedRow)];
      });
    }
    await nextTurn();
  }
}
