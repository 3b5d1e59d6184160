import { z } from 'zod';
import { clientId, clockTime, done, instant, requiredText, text } from './fields';
import { job } from './jobs';
import { controllers, route } from './route';

const MOST_MINUTES = 40 * 60;
const minutes = z.int().max(MOST_MINUTES, `Use at most ${MOST_MINUTES} minutes`);

export const timeAsked = z.object({
  minutes: minutes.min(1, 'Ask for at least a minute'),
  reason: requiredText(300, 'Say why it needs longer'),
});
export type TimeAsked = z.infer<typeof timeAsked>;

export const timeAnswer = z.object({
  minutes: minutes.min(0).describe('Added to the countdown, but not to sold time'),
  dueTime: clockTime.nullish().describe('A new due time'),
  note: text(300).default(''),
});

export const dueTimeRoutes = {
  askMoreTime: route({
    method: 'POST',
    path: '/jobs/:id/time-requests',
    summary: "Ask for more time. It takes the place of the caller's unanswered request on the job.",
    access: ['technician'],
    body: timeAsked.extend({ id: clientId }),
    response: done,
    lane: 'edits',
  }),
  answerTimeRequest: route({
    method: 'POST',
    path: '/jobs/:id/time-requests/:requestId/answer',
    summary: 'Grant some, all or none of the time asked for, with or without a new due time',
    access: controllers,
    body: timeAnswer,
    response: job,
  }),
  confirmReadyTime: route({
    method: 'PUT',
    path: '/jobs/:id/ready-time',
    summary: 'Set the ready time that the customer sees, the due time, or both. Null clears one.',
    access: controllers,
    body: z.object({ at: instant.nullish(), dueTime: clockTime.nullish() }),
    response: job,
  }),
};
