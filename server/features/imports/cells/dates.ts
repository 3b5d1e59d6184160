import { TZDate } from '@date-fns/tz';
import { addDays, type Day } from '@workshop/core/time/calendar';
import { briefDay } from '@workshop/core/report/words';
import { readWrittenDay } from '@workshop/core/time/written-day';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { LRUCache } from 'lru-cache';
import { CellError, plain, quoted, showing, type Cell, type CellReader } from './cell';

const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha', 'HHmm'];

const ANY_DAY = new Date(2020, 0, 1);
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_AFTER_DATE = /(?:,? |t)(\d{1,2}:\d\d(?::\d\d)?)(?:\.\d+)? ?([ap]m)?$/;
const ZONED = /^(\d{4}-\d\d-\d\d)[t ]([\d:.]+) ?(z|[+-]\d\d:?\d\d)$/;
const NUMERIC_DATE = /^(\d{1,2})[./-](\d{1,2})[./-]\d{2,4}\b/;

/** A moment with an offset, as the dealership's own calendar and clocks show it. */
function inLocalTime(cell: Cell, timeZone: string): string {
  const text = plain(cell);
  const [, date, time, offset] = ZONED.exec(text) ?? [];
  const moment = Date.parse(`${date}T${time}${offset?.toUpperCase()}`);
  if (!date || !calendarDays.memo(date) || Number.isNaN(moment)) return text;
  return format(new TZDate(moment, timeZone), 'yyyy-MM-dd HH:mm');
}

function parseDay(text: string): Day | false {
  if (/^[2-7]\d{4}(\.\d+)?$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, Math.floor(Number(text)));
  return readWrittenDay(text) ?? false;
}

// Trying each spelling is slow, and a large file repeats the same few thousand dates.
const calendarDays = new LRUCache<string, Day | false>({ max: 20_000, memoMethod: parseDay });

export function isMonthFirst(text: string): boolean {
  const [, first, second] = NUMERIC_DATE.exec(text) ?? [];
  return Number(first) <= 12 && Number(second) > 12 && Number(second) <= 31;
}

/** Says how the dates were read, unless one of them proves that the file has the day first. */
export function dayFirstNote(dates: string[]): string | undefined {
  const parts = dates.map((text) => {
    const [, first, second] = NUMERIC_DATE.exec(text) ?? [];
    return { text, first: Number(first), second: Number(second) };
  });
  if (parts.some(({ first, second }) => first > 12 || second > 12)) return undefined;
  const doubtful = parts.find(({ first, second }) => first > 0 && first !== second);
  const read = doubtful && readWrittenDay(plain(doubtful.text).replace(TIME_AFTER_DATE, ''));
  return read ? `Dates are read day first, so ${quoted(doubtful.text)} is ${briefDay(read)}.` : undefined;
}

export const day = showing('monthFirstExample', (cell, { timeZone, monthFirstExample }): Day => {
  const text = inLocalTime(cell, timeZone).replace(WEEKDAY, '').replace(TIME_AFTER_DATE, '');
  const fix = 'Write dates day first, such as 03/02/2027, or as 2027-02-03.';
  if (isMonthFirst(text)) throw new CellError(`${quoted(cell)} has the month first. ${fix}`);

  const [, first, second] = NUMERIC_DATE.exec(text) ?? [];
  if (monthFirstExample && Number(first) <= 12 && Number(first) !== Number(second)) {
    throw new CellError(
      `${quoted(cell)} could be day first or month first, as the file also has ${quoted(monthFirstExample)}. ${fix}`,
    );
  }
  const found = text.length <= 30 && calendarDays.memo(text);
  if (!found) throw new CellError(`${quoted(cell)} is not a date on the calendar. ${fix}`);
  return found;
});

/** `HH:MM`. The date part of a date and time is dropped. */
export const timeOfDay: CellReader<string> = (cell, { timeZone }) => {
  // A workbook holds a typed 11.30 as the number 11.3.
  const typed = typeof cell === 'number' && cell >= 1 && cell < 24 ? cell.toFixed(2) : cell;
  const text = inLocalTime(typed, timeZone);
  const [, afterDate, half = ''] = TIME_AFTER_DATE.exec(text) ?? [];
  const time = (afterDate ? afterDate + half : text)
    .replace(/^(\d{1,2})[.h](?=\d\d)/, '$1:')
    .replace(/[ .]/g, '')
    .replace(/^\d{3}$/, '0$&');
  for (const spelling of /^\d{4}$|:\d\d|m$/.test(time) ? TIME_FORMATS : []) {
    const date = parse(time, spelling, ANY_DAY);
    if (!Number.isNaN(date.getTime())) return format(date, 'HH:mm');
  }
  throw new CellError(`${quoted(cell)} is not a time of day, such as 11:30.`);
};
