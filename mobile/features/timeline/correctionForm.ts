import { changeReason, type WorkedInterval } from '@workshop/core/api/clock';
import { day } from '@workshop/core/api/fields';
import { MINUTE, timeOn, toIso } from '@workshop/core/time/calendar';
import { clockTimeAt, END_AFTER_START, endAfter, typedTime } from '@workshop/core/clock/typed-times';
import { z } from 'zod';

/** Times are typed to the minute, so one that was left as it was keeps its seconds and its day. */
export function correctionForm(interval: WorkedInterval | undefined, now: () => number, timeZone: string) {
  const untouched = (typed: string, was: string | null | undefined) =>
    was && clockTimeAt(was, timeZone) === typed ? Date.parse(was) : undefined;
  return z
    .object({ day, startedAt: typedTime, endedAt: typedTime, reason: changeReason })
    .transform((typed, context) => {
      const sameStart = untouched(typed.startedAt, interval?.startedAt);
      const start = sameStart ?? timeOn(typed.day, timeZone, typed.startedAt);
      const sameEnd = untouched(typed.endedAt, interval?.endedAt);
      const end = sameEnd === undefined ? endAfter(start, typed.endedAt, now(), timeZone) : { at: sameEnd };
      const changed = sameStart === undefined || sameEnd === undefined;
      const emptied = changed && typed.startedAt === typed.endedAt && 'at' in end && end.at - start < MINUTE;
      if ('at' in end && !emptied)
        return { startedAt: toIso(start), endedAt: toIso(end.at), reason: typed.reason };
      context.addIssue({
        code: 'custom',
        path: ['endedAt'],
        message: 'error' in end ? end.error : END_AFTER_START,
      });
      return z.NEVER;
    });
}

export const REASON_FIELD = {
  name: 'reason',
  label: 'Reason',
  hint: 'The technician sees this. The original clocking is kept.',
} as const;
