import { z } from 'zod';
import { clientId, done, id, instant, requiredText, text } from './fields';
import { job } from './jobs';
import { roles, route } from './route';

export const PARTS_NOTE_LIMIT = 1000;

export const quantity = z
  .number('Enter a number, such as 1 or 4.3')
  .min(0.001, 'Enter more than 0')
  .max(9999, 'Enter at most 9999')
  .multipleOf(0.001, 'Use at most three decimal places');

const stockItem = z.object({
  dealershipId: id,
  partNumber: z.string(),
  barcode: z.string(),
  description: z.string(),
  onHand: z.number(),
});
export type StockItem = z.infer<typeof stockItem>;

const readiness = z.enum(['prepared', 'not_in_stock']);
export type Readiness = z.infer<typeof readiness>;

const returnOutcome = z.enum(['confirmed', 'declined']);
export type ReturnOutcome = z.infer<typeof returnOutcome>;

const partReturn = z.object({ id, qty: z.number(), status: z.enum(['asked', ...returnOutcome.options]) });
export type PartReturn = z.infer<typeof partReturn>;

export const RETURN_REASON_LIMIT = 200;

const part = z.object({
  id,
  jobId: id,
  partNumber: z.string(),
  barcode: z.string().nullable(),
  description: z.string(),
  qty: z.number(),
  status: z.enum([...readiness.options, 'issued']),
  issuedBy: id.nullable(),
  issuedAt: instant.nullable(),
  /** What the stock list has of this part now. */
  onHand: z.number().nullable(),
  returns: z.array(partReturn).default([]),
});
export type Part = z.infer<typeof part>;

/** Approved work that the parts team must find parts for. */
const partsRequest = z.object({
  id,
  jobId: id,
  description: z.string(),
  status: z.enum(['open', ...readiness.options, 'cancelled']),
  at: instant,
});
export type PartsRequest = z.infer<typeof partsRequest>;

const partsNote = z.object({
  id,
  jobId: id,
  authorId: id.nullable(),
  authorName: z.string(),
  fromParts: z.boolean(),
  text: z.string(),
  at: instant,
  readByParts: z.boolean(),
  readByTechnician: z.boolean(),
  awaitsParts: z.boolean().default(false).describe('Until the parts team answers it or marks it done'),
});
export type PartsNote = z.infer<typeof partsNote>;

const inboxEntry = z.object({
  job,
  technicianName: z.string().nullable(),
  unreadNotes: z.number(),
  waitingNotes: z.number().describe('Read or not'),
  openRequests: z.number(),
  openReturns: z.number(),
  lastMessage: z.string(),
  lastAt: instant.nullable(),
});
export type InboxEntry = z.infer<typeof inboxEntry>;

const scan = z.object({ barcode: z.string().min(1).max(500) });

const someNotes = z.object({ jobId: id, ids: z.array(id).min(1).max(500) });

const partsTeam = ['parts', 'controller'] as const;

export const MOST_STOCK_MATCHES = 30;

export const partsRoutes = {
  findStockItem: route({
    method: 'GET',
    path: '/stock',
    summary: "The stock item that best fits a scanner's raw text or a typed part number",
    access: roles,
    query: scan,
    response: stockItem,
    follows: 'stock',
  }),
  matchStockItems: route({
    method: 'GET',
    path: '/stock/matches',
    summary: 'Every stock item that a scan fits: its exact spelling first, then those in stock',
    access: roles,
    query: scan,
    response: z.array(stockItem),
    follows: 'stock',
  }),
  searchStock: route({
    method: 'GET',
    path: '/stock/search',
    summary: 'Up to 30 stock items whose number or description has every word',
    access: roles,
    query: z.object({ q: z.string().max(100) }),
    response: z.array(stockItem),
    follows: 'stock',
  }),
  listParts: route({
    method: 'GET',
    path: '/jobs/:id/parts',
    summary: "A job's prepared and issued parts",
    access: roles,
    response: z.array(part),
    stored: true,
    follows: ['job', 'stock'],
    aspect: 'parts',
  }),
  addPart: route({
    method: 'POST',
    path: '/jobs/:id/parts',
    summary: 'Put a stock item on a job, as prepared unless a status is given',
    access: roles,
    body: z.object({
      id: clientId,
      partNumber: requiredText(100),
      qty: quantity,
      status: readiness.optional(),
    }),
    response: part,
    lane: 'edits',
  }),
  issuePart: route({
    method: 'POST',
    path: '/parts/:id/issue',
    summary:
      'Issue a part and take it from stock, once. What a smaller qty leaves stays prepared, as remainderId.',
    access: roles,
    body: z.object({ qty: quantity.optional(), remainderId: clientId.optional() }),
    response: part,
    lane: 'edits',
  }),
  askForReturn: route({
    method: 'POST',
    path: '/parts/:id/returns',
    summary: 'Ask the parts team to take back some or all of an issued part',
    access: roles,
    body: z.object({ id: clientId, qty: quantity, reason: text(RETURN_REASON_LIMIT).optional() }),
    response: part,
    lane: 'edits',
  }),
  settleReturn: route({
    method: 'PUT',
    path: '/part-returns/:id',
    summary:
      'Decline a return, or confirm it, which puts it back in stock and tells the DMS. The issue stands.',
    access: partsTeam,
    body: z.object({ status: returnOutcome }),
    response: part,
  }),
  markPart: route({
    method: 'PUT',
    path: '/parts/:id',
    summary: 'Mark a part prepared or not in stock, and tell the technician',
    access: partsTeam,
    body: z.object({ status: readiness }),
    response: part,
  }),
  removePart: route({
    method: 'DELETE',
    path: '/parts/:id',
    summary: 'Take a part that has not been issued off its job, and tell the technician',
    access: partsTeam,
    response: done,
  }),
  listPartsRequests: route({
    method: 'GET',
    path: '/jobs/:id/parts-requests',
    summary: 'Approved work on a job that needs parts',
    access: roles,
    response: z.array(partsRequest),
    stored: true,
    aspect: 'parts',
  }),
  markPartsRequest: route({
    method: 'PUT',
    path: '/parts-requests/:id',
    summary: 'Mark a request prepared or not in stock, and tell the technician',
    access: partsTeam,
    body: z.object({ status: readiness }),
    response: partsRequest,
  }),
  listPartsNotes: route({
    method: 'GET',
    path: '/parts-notes',
    summary: "A job's thread with the parts team, oldest first",
    access: roles,
    query: z.object({ jobId: id }),
    response: z.array(partsNote),
    stored: true,
    aspect: 'parts',
  }),
  addPartsNote: route({
    method: 'POST',
    path: '/parts-notes',
    summary: "Write in a job's thread with the parts team",
    access: roles,
    body: z.object({ id: clientId, jobId: id, text: requiredText(PARTS_NOTE_LIMIT, 'Write a note') }),
    response: partsNote,
    lane: 'edits',
    aspect: 'parts',
  }),
  markPartsNotesRead: route({
    method: 'POST',
    path: '/parts-notes/read',
    summary: "Mark notes as read by the caller's side of the thread",
    access: ['technician', 'parts'],
    body: someNotes,
    response: done,
  }),
  markPartsNotesDone: route({
    method: 'POST',
    path: '/parts-notes/done',
    summary: 'Take notes that need no reply out of the inbox',
    access: partsTeam,
    body: someNotes,
    response: done,
  }),
  getPartsInbox: route({
    method: 'GET',
    path: '/parts-inbox',
    summary: 'Jobs with notes or requests, those that hold up a technician first',
    access: partsTeam,
    response: z.array(inboxEntry),
    aspect: 'parts',
  }),
};
