import type { Cell, Conventions } from '../cells/cell';

/** What the table reader needs to know about a field. It is plain data, so it can go to another process. */
export interface FieldHeadings {
  field: string;
  /** Other headings for it, best first. */
  headings: string[];
  shows?: keyof Conventions;
}

/** A dealership's own choices, as pairs of a heading and its field, or null to leave that column out. */
export type ChosenHeadings = [heading: string, field: string | null][];

const HARMLESS_NOTE =
  /[([]\s*([£€$]|gbp|eur|h|hrs?|hours|mins?|minutes|miles|y\/n|optional|required|dd\/mm\/y+|hh:mm)\s*[)\]]/g;

const folded = (heading: Cell) => String(heading).normalize('NFKC').toLowerCase();

/** `WIP No.`, `wip_no` and `WIP #` are one heading. */
export const headingKey = (heading: Cell): string =>
  folded(heading)
    .replace(/[£€$]/g, 'price')
    .replace(/#|number/g, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Returns a function that gives each heading of a row its field, or null. A field goes to one column only. */
export function headingMatcher(fields: FieldHeadings[], chosen: ChosenHeadings) {
  const known = new Map<string, { field: string | null; rank: number }>();
  for (const { field, headings } of fields) {
    [field, ...headings].forEach((heading, rank) => {
      if (!known.has(headingKey(heading))) known.set(headingKey(heading), { field, rank });
    });
  }
  for (const [heading, field] of chosen) known.set(headingKey(heading), { field, rank: -1 });

  return (row: Cell[]): (string | null)[] => {
    const matches = row.map(
      (cell) => known.get(headingKey(cell)) ?? known.get(headingKey(folded(cell).replace(HARMLESS_NOTE, ''))),
    );
    return matches.map((match) => {
      const outranked = matches.some(
        (other) => other?.field === match?.field && other && match && other.rank < match.rank,
      );
      return outranked ? null : (match?.field ?? null);
    });
  };
}
