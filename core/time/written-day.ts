import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { Day } from './calendar';

const SPELLINGS = [
  ...['d M', 'd MMM', 'd MMMM', 'MMM d', 'MMMM d'].flatMap((start) => [`${start} yy`, `${start} yyyy`]),
  ...['yyyy M d', 'yyyy MMM d', 'yyyyMMdd', 'ddMMMyy', 'ddMMMyyyy'],
];

/** Two-digit years fall within 50 years of this. */
const CENTURY_PIVOT = new Date(2020, 0, 1);

/** Reads a date as people write it in Britain: `3/2/27`, `03.02.2027`, `3rd Feb 2027` or `2027-02-03`. */
export function readWrittenDay(written: string): Day | null {
  const words = written
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/[./,\s-]+/g, ' ')
    .replace('sept ', 'sep ')
    .trim();
  for (const spelling of SPELLINGS) {
    const date = parse(words, spelling, CENTURY_PIVOT);
    if (date.getFullYear() >= 1950 && date.getFullYear() <= 2100) return format(date, 'yyyy-MM-dd');
  }
  return null;
}
