import { format } from 'date-fns/format';
import { addDays, DAY, timeOn, type Day } from './calendar';

/** From one moment up to, but not including, another. */
export interface TimeRange {
  since: number;
  until: number;
}

export interface CalendarDay extends TimeRange {
  day: Day;
}

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const STEPS = ['day', 'week', 'month'] as const;
type Step = (typeof STEPS)[number];

const countDays = ({ from, to }: DayRange) => (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const timeRangeOf = ({ from, to }: DayRange, timeZone: string): TimeRange => ({
  since: timeOn(from, timeZone),
  until: timeOn(addDays(to, 1), timeZone),
});

export const calendarDay = (day: Day, timeZone: string): CalendarDay => ({
  day,
  ...timeRangeOf({ from: day, to: day }, timeZone),
});

export const calendarDays = (range: DayRange, timeZone: string): CalendarDay[] =>
  Array.from({ length: countDays(range) }, (_, index) => calendarDay(addDays(range.from, index), timeZone));

export const isWithin = ({ since, until }: TimeRange, time: number) => time >= since && time < until;

const firstOfMonth = (day: Day) => `${day.slice(0, 8)}01`;

/** The whole day, week or month that a day is in. Weeks start on Monday. */
export function periodAround(step: Step, day: Day): DayRange {
  if (step === 'day') return { from: day, to: day };
  if (step === 'week') {
    const from = addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
    return { from, to: addDays(from, 6) };
  }
  const from = firstOfMonth(day);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

/** Whether a period is a whole day, week or month. */
export const stepOf = ({ from, to }: DayRange): Step | undefined =>
  STEPS.find((step) => {
    const whole = periodAround(step, from);
    return whole.from === from && whole.to === to;
  });

/** The period before or after: the next month for a month, and otherwise as many days again. */
export function periodBeside(period: DayRange, direction: -1 | 1): DayRange {
  const { from, to } = period;
  if (stepOf(period) === 'month') return periodAround('month', addDays(direction < 0 ? from : to, direction));
  const days = direction * countDays(period);
  return { from: addDays(from, days), to: addDays(to, days) };
}

const LONGEST_PERIOD_DAYS = 366;

/** What is wrong with the last day of a period, if anything. */
export function periodFault(range: DayRange): string | undefined {
  if (range.to < range.from) return 'The last day cannot be before the first';
  return countDays(range) > LONGEST_PERIOD_DAYS ? `Choose ${LONGEST_PERIOD_DAYS} days at most` : undefined;
}

const written = (day: Day, pattern: string) => format(new Date(`${day}T12:00`), pattern);

/** `Wed 3 Feb` */
export const weekdayAndDate = (day: Day) => written(day, 'EEE d MMM');

/** `Wed 3 Feb 2027`, `February 2027` or `1 Feb – 7 Feb 2027`. */
export function periodInWords({ from, to }: DayRange): string {
  if (from === to) return written(from, 'EEE d MMM yyyy');
  if (stepOf({ from, to }) === 'month') return written(from, 'MMMM yyyy');
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${written(from, sameYear ? 'd MMM' : 'd MMM yyyy')} – ${written(to, 'd MMM yyyy')}`;
}
