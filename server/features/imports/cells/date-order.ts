import type { DateOrder } from '@workshop/core/api/accounts';
import { briefDay } from '@workshop/core/report/words';
import { DAY, type Day } from '@workshop/core/time/calendar';
import { readWrittenDay } from '@workshop/core/time/written-day';
import { CellError, quoted, type CellContext, type Conventions } from './cell';

const NUMERIC_DATE = /\b(?<![\d./-])(\d{1,2})[./-](\d{1,2})[./-](\d{2,4})\b/;

/** A planner's export holds the days around today. */
const NEAR = { before: 2, after: 14 };
/** Two-digit days and months are how Britain writes dates, so those get the benefit of a wider doubt. */
const FAIRLY_NEAR = { before: 45, after: 45 };

const SETTING = 'the date order in Admin, under Dealership';

export interface Calendar {
  dateOrder: DateOrder;
  /** Given where the dates should be near it. */
  today?: Day;
}

function numbersIn(text: string) {
  const [date, first = '', second = '', year] = NUMERIC_DATE.exec(text) ?? [];
  if (!date) return undefined;
  return {
    date,
    first: Number(first),
    second: Number(second),
    swapped: `${second}/${first}/${year}`,
    padded: first.length + second.length === 4,
  };
}
type Numbers = NonNullable<ReturnType<typeof numbersIn>>;

const fitsBothOrders = ({ first, second }: Numbers) =>
  first !== second && Math.min(first, second) > 0 && Math.max(first, second) <= 12;

function isContrary({ first, second }: Numbers, order: DateOrder) {
  const [date, month] = order === 'month_first' ? [second, first] : [first, second];
  return date <= 12 && month > 12 && month <= 31;
}

function seemMonthFirst(doubtful: Numbers[], today: Day) {
  function within(written: string, { before, after }: typeof NEAR) {
    const days = (Date.parse(readWrittenDay(written) ?? '') - Date.parse(today)) / DAY;
    return days >= -before && days <= after;
  }
  return (
    doubtful.some(({ swapped }) => within(swapped, NEAR)) &&
    !doubtful.some(({ date, padded }) => within(date, padded ? FAIRLY_NEAR : NEAR))
  );
}

/** What a file's dates show about their order, with a note on how they were read if nothing settles it. */
export function dateEvidence(texts: string[], { dateOrder, today }: Calendar) {
  const distinct = new Set(texts.map((text) => NUMERIC_DATE.exec(text)?.[0] ?? ''));
  const dates = [...distinct].flatMap((text) => numbersIn(text) ?? []);
  const settled = dateOrder !== 'unset' || dates.some(({ first, second }) => first > 12 || second > 12);
  const doubtful = settled ? [] : dates.filter(fitsBothOrders);
  const conventions: Omit<Conventions, 'decimalMark'> = {
    contraryDate: dates.find((date) => isContrary(date, dateOrder))?.date ?? null,
    looksMonthFirst: today !== undefined && seemMonthFirst(doubtful, today),
  };
  const example = conventions.looksMonthFirst ? undefined : doubtful[0]?.date;
  const read = example && readWrittenDay(example);
  return {
    conventions,
    notes: read ? [`Dates are read day first, so ${quoted(example)} is ${briefDay(read)}.`] : [],
  };
}

export const howToWriteDates = (order: DateOrder) =>
  order === 'month_first'
    ? 'Write dates month first, such as 02/03/2027, or as 2027-02-03.'
    : 'Write dates day first, such as 03/02/2027, or as 2027-02-03.';

/** Puts the day first in a date that is all numbers, or refuses it if its order is in doubt. */
export function withDayFirst(
  text: string,
  { dateOrder, contraryDate, looksMonthFirst }: CellContext,
): string {
  const numbers = numbersIn(text);
  if (!numbers) return text;
  const refusal = (why: string) =>
    new CellError(`${quoted(text)} ${why}. Write dates as 2027-02-03, or set ${SETTING}.`);
  if (isContrary(numbers, dateOrder))
    throw refusal(`has the ${dateOrder === 'month_first' ? 'day' : 'month'} first`);
  if (fitsBothOrders(numbers) && contraryDate) {
    throw refusal(`could be day first or month first, as the file also has ${quoted(contraryDate)}`);
  }
  if (fitsBothOrders(numbers) && looksMonthFirst) {
    const readings = [numbers.date, numbers.swapped].flatMap((written) => readWrittenDay(written) ?? []);
    throw refusal(`could be ${readings.map((day) => briefDay(day)).join(' or ')}`);
  }
  return dateOrder === 'month_first' ? text.replace(numbers.date, numbers.swapped) : text;
}
