import type { Work } from '../../platform/work';
import type { CellContext, CellReader } from './cells/cell';

export interface Field<Value = unknown> {
  label: string;
  read: CellReader<Value>;
  /** The usual DMS headings for it, best first. Its own name and its label always match. */
  headings: string[];
  example: string;
  /** A file must have the column, and a new record the value. Blank, it leaves an existing record's value alone. */
  required?: true;
  /** A file with that field's column can do without this required one. */
  unless?: string;
  /** Names the record, so it may never be blank. */
  identifies?: true;
  /** Optional, but the row means something else without it, so a cell that cannot be read rejects the row. */
  strict?: true;
  /** Another way to give that field, as hours are for minutes. */
  insteadOf?: string;
  /** Spells out a value in the preview, so that a misread date or amount is seen. */
  describe?(value: Value, context: CellContext): string;
}

export type Fields = Record<string, Field>;

type ValueOf<F extends Field> = ReturnType<F['read']>;

/** A row's values. One that was not given is undefined, and one that was left blank is null. */
export type Row<Of extends Fields> = {
  [Name in keyof Of as Of[Name] extends { identifies: true } ? Name : never]: ValueOf<Of[Name]>;
} & {
  [Name in keyof Of as Of[Name] extends { identifies: true } | { insteadOf: string } ? never : Name]?:
    ValueOf<Of[Name]> | (Of[Name] extends { required: true } ? never : null);
};

/** Why a row cannot be taken. */
export class Problem {
  constructor(
    readonly field: string,
    readonly message: string,
    /** Which of a record's rows. The first, unless given. */
    readonly row?: number,
  ) {}
}

/** Says something about a row that lands. It is kept after an erasure, so it never quotes a person's details. */
export type Note = (field: string, message: string, row?: number) => void;

/** One of the rows that make up a record. */
export interface Part<Values> {
  number: number;
  values: Values;
  note: Note;
}

export interface Keyed<Values> {
  key: string;
  values: Values;
}

export interface Entry<Values> {
  key: string;
  /** Everything that the DMS has said about the record, this row included. */
  values: Values;
  /** What this row alone says. */
  stated: Partial<Values>;
  /** What this row says differently from the record's last import. Only this is applied to a record that exists. */
  changed: Partial<Values>;
  /** Set when the row lacks something that a new record needs. */
  incomplete?: Problem;
  note?: Note;
}

export type Outcome = 'created' | 'updated' | 'unchanged' | Problem;

/** One import's use of a kind. */
export interface Importer<Of extends Fields, Values> {
  /** `unread` names the optional cells that could not be read. */
  identify(row: Row<Of>, note: Note, unread: string[]): Keyed<Values> | Problem;
  /** Makes one record of all the rows with one key, wherever they stand. Without it, a key's later rows are rejected. */
  merging?: {
    /** Every field that the key depends on. `identify` must find the key in a row that has no others. */
    by: string[];
    merge(parts: [Part<Values>, ...Part<Values>[]]): Values | Problem;
  };
  /** For a `column` that names other rows: `see` is first shown every row of the file, with only the fields `by`. */
  lookingAhead?: { column: string; by: string[]; see(row: Row<Of>): void };
  /** Returns an outcome for each entry, in order. */
  save(work: Work, entries: Entry<Values>[]): Promise<Outcome[]>;
}

interface Input {
  /** Each row gives only what it wants to change, as JSON may. */
  partialRows: boolean;
  /** The file is being tried again, so what it says may be out of date. */
  stale: boolean;
}

export interface Kind<Of extends Fields = Fields, Values extends object = object> {
  fields: Of;
  /** As many records as can be saved in about 20 ms, because a clocking may be waiting behind the transaction. */
  batchRows: number;
  /** Where the file's order means nothing. Sorted rows reach an index together, which saves most of the writing. */
  sortBy?: string;
  /** The kind compares and remembers its records itself, so an entry holds only what the file says. */
  keepsOwnMemory?: true;
  begin(work: Work, input: Input): Promise<Importer<Of, Values>> | Importer<Of, Values>;
}
