import { TZDate } from '@date-fns/tz';

/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (time: number): string => new Date(time).toISOString();
export const toIsoOrNull = (time: number | null): string | null => (time === null ? null : toIso(time));

/** The day that it is at the dealership, whatever the zone of the machine that asks. */
export const dayAt = (time: number, timeZone: string): Day =>
  new TZDate(time, timeZone).toISOString().slice(0, 10);

export const addDays = (day: Day, days: number): Day => toIso(Date.parse(day) + days * DAY).slice(0, 10);

/** The moment at which the dealership's clocks show `HH:MM` on that day. */
export function timeOn(day: Day, timeZone: string, clockTime = '00:00'): number {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  return new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime();
}
