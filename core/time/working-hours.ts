import type { Dealership } from '../api/accounts';
import { addDays, type Day, dayAt, timeOn } from './calendar';

export type Opening = Pick<Dealership, 'workingHours' | 'timeZone'>;

/** In the order of `workingHours`. */
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** When the workshop opens and closes on that day. Nothing for a day on which it is closed. */
export function hoursOn(day: Day, { workingHours, timeZone }: Opening) {
  const hours = workingHours[(new Date(day).getUTCDay() + 6) % 7];
  if (!hours) return undefined;
  return { opensAt: timeOn(day, timeZone, hours.opens), closesAt: timeOn(day, timeZone, hours.closes) };
}

/** `time` itself if the workshop is open then, or else when it next opens. Nothing if it never does. */
export function nextWorkingTime(time: number, opening: Opening): number | undefined {
  const today = dayAt(time, opening.timeZone);
  for (let ahead = 0; ahead <= WEEKDAYS.length; ahead++) {
    const hours = hoursOn(addDays(today, ahead), opening);
    if (hours && time < hours.closesAt) return Math.max(time, hours.opensAt);
  }
  return undefined;
}
