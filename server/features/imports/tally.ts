import type { ImportResult } from '@workshop/core/api/imports';
import { Problem, type Fields, type Outcome } from './kind';
import type { Table } from './table/table';

const MAX_PROBLEMS_LISTED = 1000;
/** Counted by column, so that a column of "N/A" cannot push another's note out of sight. */
const MAX_NOTES_PER_COLUMN = 20;
const MAX_ROWS_PER_NOTE = 5;
const OTHER_NOTES = 'There are further notes on this column, which are not listed.';

interface NotedRows {
  listed: number[];
  more: number;
}

const rowList = new Intl.ListFormat('en-GB');

function rowsNamed({ listed, more }: NotedRows) {
  const rows = listed.toSorted((one, other) => one - other).map(String);
  if (more > 0) rows.push(`${more.toLocaleString('en-GB')} more`);
  return `${rows.length > 1 ? 'Rows' : 'Row'} ${rowList.format(rows)}`;
}

/** Builds an import's answer, which stays small however many rows go wrong. */
export class Tally {
  private readonly counts = { created: 0, updated: 0, unchanged: 0, rejectedRows: 0 };
  private readonly rejected: ImportResult['rejected'] = [];
  private readonly notes = new Map<string, Map<string, NotedRows>>();
  private readonly keyField: string;

  constructor(
    private readonly fields: Fields,
    private readonly table: Table,
  ) {
    const names = Object.keys(fields);
    this.keyField = names.find((name) => fields[name]?.identifies) ?? names[0] ?? '';
  }

  /** A record lands whole or not at all: without one of its rows, a job would be too short or a stock count too low. */
  reject(rows: number[], problems: Map<number, Problem[]>) {
    const [culprit] = problems.keys();
    const message = `This belongs with row ${culprit}, which was rejected, so it was left out too.`;
    // The lines of a job in JSON share its row.
    for (const row of new Set(rows)) {
      this.counts.rejectedRows += 1;
      const found = problems.get(row) ?? [new Problem(this.keyField, message)];
      for (const { field, message } of found.slice(0, MAX_PROBLEMS_LISTED - this.rejected.length)) {
        this.rejected.push({ row, column: this.headingOf(field || this.keyField), message });
      }
    }
  }

  count(rows: [number, ...number[]], outcome: Outcome) {
    if (outcome instanceof Problem) this.reject(rows, new Map([[outcome.row ?? rows[0], [outcome]]]));
    else this.counts[outcome] += 1;
  }

  note(row: number, { field, message }: Problem) {
    const ofField = this.notes.get(field) ?? new Map<string, NotedRows>();
    const text = ofField.has(message) || ofField.size < MAX_NOTES_PER_COLUMN ? message : OTHER_NOTES;
    const rows = ofField.get(text) ?? { listed: [], more: 0 };
    if (rows.listed.includes(row)) return;
    if (rows.listed.length < MAX_ROWS_PER_NOTE) rows.listed.push(row);
    else rows.more += 1;
    this.notes.set(field, ofField.set(text, rows));
  }

  result(): ImportResult {
    const { notes, columns } = this.table;
    const rowNotes = [...this.notes].flatMap(([field, ofField]) =>
      [...ofField].map(([message, rows]) => `${rowsNamed(rows)}, ${this.headingOf(field)}: ${message}`),
    );
    return {
      ...this.counts,
      rejected: this.rejected.toSorted((one, other) => one.row - other.row),
      notes: [...notes, ...rowNotes],
      ignoredColumns: columns.filter(({ field, heading }) => heading && !field).map(({ heading }) => heading),
    };
  }

  private headingOf(name: string) {
    const { columns } = this.table;
    const column =
      columns.find(({ field }) => field === name) ??
      columns.find(({ field }) => field && this.fields[field]?.insteadOf === name);
    return column?.heading ?? name;
  }
}
