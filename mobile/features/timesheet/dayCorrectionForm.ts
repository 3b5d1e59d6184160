import { changeReason } from '@workshop/core/api/clock';
import { clockTimeAt, typedTime } from '@workshop/core/clock/typed-times';
import { addDays, timeOn, toIso, type Day } from '@workshop/core/time/calendar';
import { z } from 'zod';

/** What is being corrected, as it stands: one edge of the day, or a stretch of it. */
export interface Correcting {
  edge?: 'start' | 'end';
  startedAt?: string | null;
  endedAt?: string | null;
  /** `idle`, `away`, or an `activityChoice`. */
  spentOn?: string;
}

const ACTIVITY = 'activity:';
export const activityChoice = (key: string) => ACTIVITY + key;

function meaningOf(spentOn: string) {
  if (spentOn === 'idle' || spentOn === 'away') return { type: spentOn } as const;
  return { type: 'activity', activity: spentOn.slice(ACTIVITY.length) } as const;
}

/** Times are typed to the minute, so one that was left as it was keeps its seconds. */
export function dayCorrectionForm(was: Correcting, day: Day, timeZone: string) {
  const { edge } = was;
  const moment = (before: string | null | undefined, midnightIsOn = day) =>
    typedTime.transform((typed) =>
      before && clockTimeAt(before, timeZone) === typed
        ? before
        : toIso(timeOn(typed === '00:00' ? midnightIsOn : day, timeZone, typed)),
    );
  const unused = z.string().transform(() => undefined);
  return z
    .object({
      startedAt: edge === 'end' ? unused : moment(was.startedAt),
      endedAt: edge === 'start' ? unused : moment(was.endedAt, edge ? day : addDays(day, 1)),
      spentOn: z.string().min(edge ? 0 : 1, 'Choose what the time was'),
      reason: changeReason,
    })
    .transform(({ spentOn, ...typed }) => ({ ...typed, ...(edge ? { type: edge } : meaningOf(spentOn)) }));
}
