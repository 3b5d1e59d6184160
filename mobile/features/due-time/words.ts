import type { Job, TimeRequest } from '@workshop/core/api/jobs';
import { formatLength } from '@workshop/core/clock/countdown';
import { MINUTE } from '@workshop/core/time/calendar';
import type { Look } from '../clock/StatusBadge';

export const lengthOf = ({ minutes }: { minutes: number }) => formatLength(minutes * MINUTE);

/** `30 min more granted, now due 17:00: “Customer told”` */
export function answerLook(answer: NonNullable<TimeRequest['answer']>) {
  const outcome = answer.minutes ? `${lengthOf(answer)} more granted` : 'No time added';
  const label = `${outcome}${answer.dueTime ? `, now due ${answer.dueTime}` : ''}${answer.note && `: “${answer.note}”`}`;
  return {
    label,
    tone: answer.minutes || answer.dueTime ? 'ok' : 'recommended',
    icon: 'timer-outline',
  } as const;
}

/** How the job's latest request for more time stands. `unsent` is one that is still on the phone. */
export function timeRequestLook({ timeRequests }: Job, unsent: boolean): Look | undefined {
  const latest = timeRequests.at(-1);
  if (!latest) return undefined;
  if (latest.answer) return answerLook(latest.answer);
  const label = unsent ? `${lengthOf(latest)} more: waiting to send` : `Asked for ${lengthOf(latest)} more`;
  return { label, tone: 'recommended', icon: 'timer-outline' };
}
