import type { FollowUp } from '@workshop/core/api/follow-ups';
import { briefDate } from '@workshop/core/report/words';

const answers = {
  declined: 'Declined',
  deferred: 'Deferred',
  unanswered: 'Not answered',
  approved: 'Approved for another visit',
};

/** `"Declined · offered 3 Feb 2027"`. */
export const describeAnswer = (
  { answer, offeredAt }: Pick<FollowUp, 'answer' | 'offeredAt'>,
  timeZone: string,
) => `${answers[answer]} · offered ${briefDate(offeredAt, timeZone)}`;
