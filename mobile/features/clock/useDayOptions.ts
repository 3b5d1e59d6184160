import { addDays, type Day } from '@workshop/core/time/calendar';
import { useTimeWords } from './useTimeWords';

const DAYS_AHEAD = 60;

/** The days to come, as a select's options. `day` is offered even if it has passed. */
export function useDayOptions(day: Day) {
  const words = useTimeWords();
  const ahead = Array.from({ length: DAYS_AHEAD }, (_, days) => addDays(words.today, days));
  return [...new Set([day, ...ahead])].sort().map((value) => ({ value, label: words.day(value) }));
}
