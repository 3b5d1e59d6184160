import type { FollowUp } from '@workshop/core/api/follow-ups';
import { briefDate, briefDay } from '@workshop/core/report/words';

const answers = {
  declined: 'Declined',
  deferred: 'Deferred',
  cancelled: 'Cancelled',
  not_done: 'Approved, but the job was cancelled',
  unanswered: 'Not answered',
  approved: 'Approved for another visit',
};

/** `"Declined · offered 3 Feb 2027"`. */
export const describeAnswer = (
  { answer, offeredAt }: Pick<FollowUp, 'answer' | 'offeredAt'>,
  timeZone: string,
) => `${answers[answer]} · offered ${briefDate(offeredAt, timeZone)}`;

/** Says whether the e-mail has gone, since otherwise the reminder is the controller's to give. */
export function describeReminder({ remindOn, remindedAt }: FollowUp, today: string, timeZone: string) {
  if (remindedAt) return `Reminder e-mailed on ${briefDate(remindedAt, timeZone)}`;
  if (!remindOn) return null;
  return `Asked to be reminded on ${briefDay(remindOn)}${remindOn <= today ? ' · not e-mailed' : ''}`;
}
