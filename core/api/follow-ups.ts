import { z } from 'zod';
import { day, done, id, instant, listLimit, text } from './fields';
import { declineReason } from './offer-records';
import { controllers, route, workshop } from './route';

/** A priced finding that the customer did not approve, or approved for another visit or on a job that was then cancelled. */
const declinedWork = z.object({
  reportId: id,
  itemId: id,
  label: z.string(),
  status: z.enum(['urgent', 'recommended']),
  /** The names of its quote lines. */
  work: z.array(z.string()),
  /** As quoted then. */
  price: z.string(),
  answer: z.enum(['declined', 'deferred', 'cancelled', 'unanswered', 'approved', 'not_done']),
  offeredAt: instant,
});

const earlierWork = declinedWork.extend({
  /** The template entry, which is the same from visit to visit. */
  key: z.string().nullable(),
  /** Tyres from the list are chosen afresh, by today's stock. */
  fromTyreList: z.boolean().default(false),
  note: z.string().nullable(),
  lines: z.array(z.object({ name: z.string(), menuItemId: id.nullable(), qty: z.number().optional() })),
});
export type EarlierWork = z.infer<typeof earlierWork>;

const followUp = declinedWork.extend({
  jobId: id,
  plannerRef: z.string(),
  registration: z.string(),
  vin: z.string().nullable().default(null),
  customerFirstName: z.string(),
  customerContact: z.string(),
  dueDate: day,
  bookingRequestedAt: instant.nullable(),
  declineReason: declineReason.nullable(),
  /** The day on which the customer asked to be reminded, and when the mail server took that reminder. */
  remindOn: day.nullable(),
  remindedAt: instant.nullable(),
  note: z.string().nullable(),
});
export type FollowUp = z.infer<typeof followUp>;

export const FOLLOW_UP_NOTE_LIMIT = 500;

export const followUpChanges = z
  .object({
    dueDate: day,
    note: text(FOLLOW_UP_NOTE_LIMIT),
    /** Takes it off the list. Null puts it back. */
    outcome: z.enum(['booked', 'not_wanted']).nullable(),
  })
  .partial();
export type FollowUpChanges = z.infer<typeof followUpChanges>;

export const FOLLOW_UPS_AT_FIRST = 200;
export const LONGEST_FOLLOW_UP_SEARCH = 100;

const followUpQuery = z.object({
  only: z.literal('bookings').optional(),
  search: text(LONGEST_FOLLOW_UP_SEARCH)
    .optional()
    .describe('Words of the plate, job number, customer, work or note'),
  limit: listLimit(FOLLOW_UPS_AT_FIRST),
});
export type FollowUpQuery = z.infer<typeof followUpQuery>;

export const followUpRoutes = {
  listEarlierWork: route({
    method: 'GET',
    path: '/jobs/:id/declined-work',
    summary: "Work that was not approved on this vehicle's earlier visits",
    access: workshop,
    response: z.array(earlierWork),
    stored: true,
    aspect: 'history',
  }),
  listFollowUps: route({
    method: 'GET',
    path: '/follow-ups',
    summary: 'Declined work to follow up: booking requests first, then by due date',
    access: controllers,
    query: followUpQuery,
    response: z.array(followUp),
    lengthy: true,
  }),
  changeFollowUp: route({
    method: 'PUT',
    path: '/follow-ups/:reportId/:itemId',
    summary: "Change a follow-up's due date or note, or close it",
    access: controllers,
    body: followUpChanges,
    response: done,
  }),
};
