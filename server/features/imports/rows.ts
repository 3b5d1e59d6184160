import { CellError, UNCALCULATED, type Cell, type CellContext } from './cells/cell';
import { Problem, type Field, type Fields, type Row } from './kind';
import type { Column } from './table/table';

/** `unread` holds the optional cells that could not be read, and `absent` the required fields with no value. */
type ReadRow = { row: Row<Fields>; unread: Problem[]; absent: string[] } | { problems: Problem[] };

const NO_STORED_VALUE =
  'This formula has no stored value. Open the workbook in a spreadsheet and save it again.';

const isEssential = (field: Field) => Boolean(field.required ?? field.identifies);

export const missing = (fields: Fields, name: string) =>
  new Problem(name, `${fields[name]?.label} is missing.`);

/** What stops a file with these columns from being read at all, if anything does. */
export function headingProblem(fields: Fields, columns: Column[]): string | null {
  const repeated = columns.find(
    ({ field }, at) => field && columns.findIndex((other) => other.field === field) < at,
  );
  if (repeated) return `More than one column is headed "${repeated.heading}".`;

  const given = new Set(columns.map(({ field }) => field && (fields[field]?.insteadOf ?? field)));
  const missing = Object.entries(fields).filter(
    ([name, field]) => isEssential(field) && !given.has(name) && !given.has(field.unless ?? name),
  );
  if (missing.length === 0) return null;
  const labels = missing.map(([, { label }]) => label).join(', ');
  return `No column was found for: ${labels}.`;
}

/** How many columns there are, up to the last that has a heading. */
export const headedWidth = (columns: Column[]) => columns.findLastIndex(({ heading }) => heading !== '') + 1;

/** Returns a function that turns a row's cells into values, or into every problem that they have. */
export function rowReader(fields: Fields, columns: Column[], context: CellContext) {
  const width = headedWidth(columns);
  const used = columns.flatMap(({ field: name }, at) => {
    const field = name === null ? undefined : fields[name];
    if (name === null || !field) return [];
    const target = field.insteadOf ?? name;
    const essential = isEssential(fields[target] ?? field);
    return { at, name, field, target, essential, strict: essential || (fields[target] ?? field).strict };
  });
  const essentials = Object.entries(fields).flatMap(([name, field]) => (isEssential(field) ? name : []));

  return (cells: (Cell | null)[]): ReadRow => {
    if (cells.length > width && cells.slice(width).some((cell) => cell !== '')) {
      const message =
        'This row has more values than there are headings. A value that holds a separator needs quotation marks.';
      return { problems: [new Problem(used.at(-1)?.name ?? '', message)] };
    }
    const row: Record<string, unknown> = {};
    const problems: Problem[] = [];
    const unread: Problem[] = [];
    for (const { at, name, field, target, essential, strict } of used) {
      const cell = cells[at];
      if (cell === null) continue;
      if (cell === undefined || cell === '') {
        if (!essential) row[target] ??= null;
        continue;
      }
      try {
        if (cell === UNCALCULATED) throw new CellError(NO_STORED_VALUE);
        const value = field.read(cell, context);
        if ((row[target] ?? value) !== value)
          throw new CellError('Another column of this row says otherwise.');
        row[target] = value;
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        (strict ? problems : unread).push(new Problem(name, error.message));
      }
    }
    if (problems.length > 0) return { problems };

    // Not given, so it clears nothing that is stored.
    for (const { field } of unread) Reflect.deleteProperty(row, fields[field]?.insteadOf ?? field);

    const absent = essentials.filter((name) => row[name] === undefined);
    const unnamed = absent.find((name) => fields[name]?.identifies);
    return unnamed ? { problems: [missing(fields, unnamed)] } : { row, unread, absent };
  };
}
