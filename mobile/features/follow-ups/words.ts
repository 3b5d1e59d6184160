import type { FollowUp } from '@workshop/core/api/follow-ups';
import { dayAt } from '@workshop/core/calendar';
import { briefDay } from '@workshop/core/report-words';

const answers = { declined: 'Declined', deferred: 'Deferred', unanswered: 'Not answered' };

/** `"Declined · offered 3 Feb 2027"`. */
export const describeAnswer = (
  { answer, offeredAt }: Pick<FollowUp, 'answer' | 'offeredAt'>,
  timeZone: string,
) => `${answers[answer]} · offered ${briefDay(dayAt(Date.parse(offeredAt), timeZone))}`;
