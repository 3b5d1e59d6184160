import { TZDate } from '@date-fns/tz';
import { add } from 'date-fns/add';
import type { DeclineReason, OfferedFinding, ReminderDelay } from '../api/offer-records';
import { type Day, dayAt } from '../time/calendar';
import type { Severity } from '../vhc/findings';
import { isIllegal } from '../vhc/gauge';

export const reasonWords: Record<DeclineReason, string> = {
  price: 'The price',
  time: 'No time today',
  elsewhere: 'Going elsewhere',
  selling: 'Selling the vehicle',
};

export const reminderDelays = {
  week: { words: 'In a week', span: { weeks: 1 } },
  month: { words: 'In a month', span: { months: 1 } },
  three_months: { words: 'In 3 months', span: { months: 3 } },
} satisfies Record<ReminderDelay, object>;

/** Offering three months on urgent work would suggest that it can wait so long. */
export const delaysOffered: Record<Severity, ReminderDelay[]> = {
  urgent: ['week', 'month'],
  recommended: ['month', 'three_months'],
};

export const reminderDay = (delay: ReminderDelay, from: number, timeZone: string): Day =>
  dayAt(add(new TZDate(from, timeZone), reminderDelays[delay].span).getTime(), timeZone);

/** What a customer should know before leaving this work undone. */
export function riskOf({ status, measurement }: OfferedFinding): string | null {
  if (isIllegal(measurement))
    return 'It is against the law to drive on a tyre below the legal limit. You risk a fine and penalty points, and it grips far less in the wet.';
  return status === 'urgent'
    ? 'Until this is put right, your vehicle may be unsafe to drive, break down or fail its MOT.'
    : null;
}
