import { z } from 'zod';
import { text } from './fields';
import { job } from './jobs';
import { route, workshop } from './route';

export const WRITE_UP_LIMIT = 1000;

export const writeUpFields = z.object({
  complaint: text(WRITE_UP_LIMIT),
  cause: text(WRITE_UP_LIMIT),
  correction: text(WRITE_UP_LIMIT),
});

const lineEdit = writeUpFields.extend({ done: z.boolean() }).partial();
export type LineEdit = z.infer<typeof lineEdit>;

export const jobLineRoutes = {
  updateJobLine: route({
    method: 'PUT',
    path: '/jobs/:id/lines/:lineId',
    summary: 'Mark a line done, or write it up. Neither moves a clock.',
    access: workshop,
    body: lineEdit,
    response: job,
    lane: 'edits',
  }),
};
