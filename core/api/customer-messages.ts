import { z } from 'zod';
import { clientId, id, instant, requiredText, text } from './fields';
import { controllers, route, workshop } from './route';
import { mailState } from './vhc-records';

export const callOutcome = z.enum(['spoke', 'no_answer', 'left_message'], 'Say how the call went');
export type CallOutcome = z.infer<typeof callOutcome>;

export const callForm = z.object({ outcome: callOutcome, note: text(500) });

export const replyText = requiredText(1000, 'Write a reply');

/** A `question` and a `call_request` are the customer's. A `reply` and a `call` are the workshop's. */
export const customerMessage = z.object({
  id,
  kind: z.enum(['question', 'reply', 'call_request', 'call']),
  at: instant,
  text: z.string(),
  itemId: id.nullable().describe('The finding that a question or reply is about'),
  label: z.string().nullable(),
  phone: z.string().nullable().describe('The number given with a request for a call'),
  outcome: callOutcome.nullable(),
  staffName: z.string().nullable(),
  unanswered: z.boolean(),
  withdrawn: z.boolean().describe('It came through a link that may have been in the wrong hands'),
  email: mailState,
});
export type CustomerMessage = z.infer<typeof customerMessage>;

const messages = z.array(customerMessage);

export const customerMessageRoutes = {
  listCustomerMessages: route({
    method: 'GET',
    path: '/jobs/:id/customer-messages',
    summary: "The customer's questions and requests for a call, with the replies and calls, oldest first",
    access: workshop,
    response: messages,
    aspect: 'vhc',
  }),
  replyToQuestion: route({
    method: 'POST',
    path: '/jobs/:id/questions/:questionId/replies',
    summary: "Put a reply on the customer's page, and e-mail it",
    access: controllers,
    body: z.object({ id: clientId, text: replyText }),
    response: messages,
  }),
  closeQuestion: route({
    method: 'POST',
    path: '/jobs/:id/questions/:questionId/close',
    summary: 'Take a question off the board with no reply',
    access: controllers,
    response: messages,
  }),
};
