import type { Dealership } from '@workshop/core/api/accounts';
import type { ImportPreview } from '@workshop/core/api/imports';
import { CellError, type Cell, type CellContext } from './cells/cell';
import type { Field, Fields } from './kind';
import { rowsOf, type Table } from './table/table';

function meaningOf(cell: Cell, field: Field | undefined, context: CellContext): string | null {
  if (cell === '' || !field?.describe) return null;
  try {
    return field.describe(field.read(cell, context), context);
  } catch (error) {
    if (error instanceof CellError) return null;
    throw error;
  }
}

export function describeColumns(
  fields: Fields,
  table: Table,
  dealership: Dealership,
): ImportPreview['columns'] {
  const rows = rowsOf(table.pages[0] ?? '[]');
  return table.columns.flatMap(({ heading, field }, at) => {
    if (heading === '') return [];
    const cell = rows.map(([, cells]) => cells[at] ?? '').find((each) => each !== '') ?? '';
    const readAs = meaningOf(cell, field ? fields[field] : undefined, {
      ...dealership,
      ...table.conventions,
    });
    return { heading, field, example: String(cell).slice(0, 100), readAs };
  });
}
