import { addDays, DAY, dayAt, timeOn, type Day } from '@workshop/core/time/calendar';
import { clockTimeAt } from '@workshop/core/clock/typed-times';
import { dayInWords } from '@workshop/core/report/words';
import { useProfile } from '../../contexts/serverData';
import { useToday } from '../../contexts/useTick';

/** Days and times as the workshop says them, in its own time zone. */
export function useTimeWords() {
  const { timeZone } = useProfile().dealership;
  const today = useToday();
  const yesterday = addDays(today, -1);
  const tomorrow = addDays(today, 1);
  const near = { [yesterday]: 'Yesterday', [today]: 'Today', [tomorrow]: 'Tomorrow' };
  const dayOf = (time: string) => dayAt(Date.parse(time), timeZone);
  const date = (day: Day) => dayInWords(timeOn(day, timeZone), timeZone);
  const time = (moment: string | number) => clockTimeAt(moment, timeZone);
  return {
    today,
    dayOf,
    time,
    date,
    day: (day: Day) => near[day] ?? date(day),
    /** `yesterday at 16:30`, for the middle of a sentence. */
    moment: (moment: string) =>
      `${near[dayOf(moment)]?.toLowerCase() ?? `on ${date(dayOf(moment))}`} at ${time(moment)}`,
    /** `09:00 – 09:40` */
    span({ startedAt, endedAt }: { startedAt: string; endedAt: string | null }) {
      if (endedAt === null) return `${time(startedAt)} – now`;
      const days = (Date.parse(dayOf(endedAt)) - Date.parse(dayOf(startedAt))) / DAY;
      const later = days === 1 ? ' next day' : days ? `, ${days} days later` : '';
      return `${time(startedAt)} – ${time(endedAt)}${later}`;
    },
  };
}
