import { TZDate } from '@date-fns/tz';
import { addDays, timeOn, type Day } from '@workshop/core/time/calendar';
import { readWrittenDay } from '@workshop/core/time/written-day';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { LRUCache } from 'lru-cache';
import { CellError, plain, quoted, showing, type Cell, type CellReader } from './cell';
import { howToWriteDates, withDayFirst } from './date-order';

const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha', 'HHmm'];

const ANY_DAY = new Date(2020, 0, 1);
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_AFTER_DATE = /(?:,? |t)(\d{1,2}:\d\d(?::\d\d)?)(?:\.\d+)? ?([ap]m)?$/;
const ZONED = /^(\d{4}-\d\d-\d\d)[t ]([\d:.]+) ?(z|[+-]\d\d:?\d\d)$/;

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

export const day = showing('contraryDate', (cell, context): Day => {
  const text = inLocalTime(cell, context.timeZone).replace(WEEKDAY, '').replace(TIME_AFTER_DATE, '');
  const found = text.length <= 30 && calendarDays.memo(withDayFirst(text, context));
  if (found) return found;
  throw new CellError(`${quoted(cell)} is not a date on the calendar. ${howToWriteDates(context.dateOrder)}`);
});

/** A date with its time. Without one, it is the start of that day. */
export const moment = showing('contraryDate', (cell, context): number => {
  const timed = TIME_AFTER_DATE.test(inLocalTime(cell, context.timeZone));
  return timeOn(day(cell, context), context.timeZone, timed ? timeOfDay(cell, context) : undefined);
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
