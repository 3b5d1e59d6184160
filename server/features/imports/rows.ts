import { CellError, type Cell, type CellContext } from './cells/cell';
import { Problem, type Field, type Fields, type Row } from './kind';
import type { Column } from './table/table';

type ReadRow = { row: Row<Fields>; incomplete?: Problem } | { problems: Problem[] };

const isEssential = (field: Field) => Boolean(field.required ?? field.identifies);

/** What stops a file with these columns from being read at all, if anything does. */
export function headingProblem(fields: Fields, columns: Column[]): string | null {
  const repeated = columns.find(
    ({ field }, at) => field && columns.findIndex((other) => other.field === field) < at,
  );
  if (repeated) return `More than one column is headed "${repeated.heading}".`;

  const given = new Set(columns.map(({ field }) => field && (fields[field]?.insteadOf ?? field)));
  const missing = Object.entries(fields).filter(([name, field]) => isEssential(field) && !given.has(name));
  if (missing.length === 0) return null;
  const labels = missing.map(([, { label }]) => label).join(', ');
  return `No column was found for: ${labels}.`;
}

/** Returns a function that turns a row's cells into values, or into every problem that they have. */
export function rowReader(fields: Fields, columns: Column[], context: CellContext) {
  const width = columns.findLastIndex(({ heading }) => heading !== '') + 1;
  const used = columns.flatMap(({ field: name }, at) => {
    const field = name === null ? undefined : fields[name];
    if (name === null || !field) return [];
    const target = field.insteadOf ?? name;
    return { at, name, field, target, essential: isEssential(fields[target] ?? field) };
  });
  const essentials = Object.entries(fields).filter(([, field]) => isEssential(field));

  return (cells: (Cell | null)[]): ReadRow => {
    if (cells.length > width && cells.slice(width).some((cell) => cell !== '')) {
      const message =
        'This row has more values than there are headings. A value that holds a separator needs quotation marks.';
      return { problems: [new Problem(used.at(-1)?.name ?? '', message)] };
    }
    const row: Record<string, unknown> = {};
    const problems: Problem[] = [];
    for (const { at, name, field, target, essential } of used) {
      const cell = cells[at];
      if (cell === null) continue;
      if (cell === undefined || cell === '') {
        if (!essential) row[target] ??= null;
        continue;
      }
      try {
        const value = field.read(cell, context);
        if ((row[target] ?? value) !== value)
          throw new CellError('Another column of this row says otherwise.');
        row[target] = value;
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        problems.push(new Problem(name, error.message));
      }
    }
    if (problems.length > 0) return { problems };

    const absent = essentials.filter(([name]) => row[name] === undefined);
    const [name, field] = absent.find(([, { identifies }]) => identifies) ?? absent[0] ?? [];
    if (!name || !field) return { row };
    const incomplete = new Problem(name, `${field.label} is missing.`);
    return field.identifies ? { problems: [incomplete] } : { row, incomplete };
  };
}
