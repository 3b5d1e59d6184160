import type { Activity } from '@workshop/core/api/day';
import { defaultActivities } from '@workshop/core/day/activities';
import { ledgerOf } from '@workshop/core/day/overlay';
import { workingDays } from '@workshop/core/day/working-day';
import { calendarDay } from '@workshop/core/time/periods';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useToday } from '../../contexts/useTick';
import { dayOverlay } from '../../services/clock/day';

/** The technician's day so far, with the phone's waiting taps counted. */
export function useMyDay() {
  const { timeZone } = useProfile().dealership;
  const { data: records, error } = useServerData('getDayRecords', {}, { overlay: dayOverlay });
  const today = calendarDay(useToday(), timeZone);
  const ledger = records && ledgerOf(records);
  return {
    at: (now: number) => ledger && workingDays(ledger, [today], now, timeZone)[0],
    known: records !== undefined,
    failed: error !== null,
  };
}

export type MyDay = ReturnType<typeof useMyDay>;

/** The server takes the default activities from any phone, so they do until the dealership's list has been fetched. */
export function useActivities(): { offered: Activity[]; all: Activity[] } {
  const list = useServerData('listActivities', {}).data;
  const offered = list?.items ?? defaultActivities;
  return { offered, all: [...offered, ...(list?.retired ?? [])] };
}
