import { z } from 'zod';
import { roles, route } from './route';

export const MOST_READS = 100;

const fields = z.record(z.string().max(50), z.string().max(500)).optional();

const heldRead = z.object({
  route: z.string().max(50).describe("A GET route's `operationId`"),
  params: fields,
  query: fields,
  tag: z.string().max(100).describe('The `ETag` or `tag` of the answer that is held, without `W/` or quotes'),
});
export type HeldRead = z.infer<typeof heldRead>;

const checkedRead = z.object({
  status: z.number().describe('304 if the held answer still stands'),
  tag: z.string().optional(),
  body: z.string().optional().describe('The JSON that the route would answer'),
  difference: z
    .array(z.union([z.string(), z.tuple([z.number(), z.number()])]))
    .optional()
    .describe('Instead of `body`: how to make it from the held one'),
});
export type CheckedRead = z.infer<typeof checkedRead>;

export const readRoutes = {
  checkReads: route({
    method: 'POST',
    path: '/reads',
    summary: 'Bring several answers up to date at once, with only what has changed in each',
    access: roles,
    body: z.object({ reads: z.array(heldRead).max(MOST_READS) }),
    response: z.array(checkedRead),
  }),
};

/** The tag in an `ETag` or `If-None-Match` header. */
export const tagIn = (header: string | null | undefined) => header?.match(/"(.*?)"/)?.[1] ?? '';
