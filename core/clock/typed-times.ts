import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { addDays, dayAt, MINUTE, timeOn } from '../time/calendar';
import { ranOvernight } from './countdown';

/** `09:41`, on the dealership's clocks. */
export const clockTimeAt = (time: number | string, timeZone: string): string =>
  new TZDate(new Date(time), timeZone).toISOString().slice(11, 16);

/** `HH:MM` from a time as people type it: `17:15`, `17.15`, `1715`, `9` or `5:15 pm`. */
export function readClockTime(typed: string): string | undefined {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})(?:[:., ]?([0-5]\d))? ?([ap]m)?$/.exec(typed.trim().toLowerCase()) ?? [];
  if (hours === undefined || Number(hours) > (half ? 12 : 23)) return undefined;
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** Whole minutes from hours as people type them: `1.5`, `1,5`, `1.5 h` or `1:30`. */
export function readHours(typed: string): number | undefined {
  const text = typed.trim().replace(/ ?h(ours?|rs?)?$/i, '');
  const [, hours, minutes] = /^(\d+):([0-5]\d)$/.exec(text) ?? [];
  if (hours !== undefined) return Number(hours) * 60 + Number(minutes);
  return /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/.test(text)
    ? Math.round(Number(text.replace(',', '.')) * 60)
    : undefined;
}

const typedAs = <Value>(read: (typed: string) => Value | undefined, message: string) =>
  z.string().transform((typed, context) => {
    const value = read(typed);
    if (value === undefined) context.addIssue(message);
    return value as Value;
  });

const NOT_A_TIME = 'Enter a time, such as 17:15';
export const typedTime = typedAs(readClockTime, NOT_A_TIME);
export const typedTimeOrNone = typedAs((typed) => (typed.trim() ? readClockTime(typed) : null), NOT_A_TIME);
export const typedHoursOrNull = typedAs(
  (typed) => (typed.trim() ? readHours(typed) : null),
  'Enter the hours, such as 1.5',
);
export const typedHoursOrNone = typedHoursOrNull.transform((minutes) => minutes ?? 0);

export const typedMinutes = z
  .string()
  .trim()
  .regex(/^\d+$/, 'Enter the minutes, such as 30')
  .transform(Number);

export const END_AFTER_START = 'The end must be after the start';
export const NOT_YET = 'That time has not come yet';

/**
 * When work that began at `startedAt` ended, given only the time on the clock. It may cross midnight
 * by a late shift's length, but not so far that 5.15 typed for 17:15 is taken as the next morning.
 */
export function endAfter(
  startedAt: number,
  clockTime: string,
  now: number,
  timeZone: string,
): { at: number } | { error: string } {
  const day = dayAt(startedAt, timeZone);
  const sameDay = timeOn(day, timeZone, clockTime);
  if (sameDay > startedAt - MINUTE)
    return sameDay > now ? { error: NOT_YET } : { at: Math.max(sameDay, startedAt) };
  const nextDay = timeOn(addDays(day, 1), timeZone, clockTime);
  if (nextDay <= now && !ranOvernight(startedAt, nextDay, timeZone)) return { at: nextDay };
  return {
    error: `Work started at ${clockTimeAt(startedAt, timeZone)}. Enter a later time, on the 24-hour clock`,
  };
}

/** A typed finish time, as the moment that it means. */
export const typedEnd = (startedAt: number, now: () => number, timeZone: string) =>
  typedTime.transform((clockTime, context) => {
    const end = endAfter(startedAt, clockTime, now(), timeZone);
    if ('at' in end) return end.at;
    context.addIssue(end.error);
    return z.NEVER;
  });
