import { z } from 'zod';
import { amount, clientId, done, id, instant, money, requiredText, text } from './fields';
import { job } from './jobs';
import { labourMinutes, MAX_INCLUDED, workName } from './menu';
import { linePlace, offeredAs } from './offer-records';
import { acceptedPrice, requestNote } from './price-requests';
import { controllers, route, workshop } from './route';
import { quoteLine, vhc, vhcItem, vhcReport, vhcStatus } from './vhc-records';
import { MAX_NOTE, MAX_VHC_ITEMS, vhcTemplate } from './vhc-template';

export const findingLabel = requiredText(100, 'Say what you found');
export const itemNote = text(MAX_NOTE);
export const notCheckedReason = requiredText(MAX_NOTE, 'Say why it could not be checked');

export const itemChanges = z
  .object({
    status: vhcStatus,
    note: itemNote.nullable(),
    value: z.number('Enter a number, such as 2.5').nullable(),
    readings: z.array(z.number().nullable()).length(3, 'Give the inner, middle and outer readings'),
    label: findingLabel,
    priceRequest: requestNote.nullable().describe('Text adds a request. Null closes those that wait.'),
  })
  .partial();
export type ItemChanges = z.infer<typeof itemChanges>;

export const newFinding = z.object({
  label: findingLabel,
  status: z.enum(['recommended', 'urgent'], 'Choose Recommended or Urgent'),
  note: itemNote.optional(),
});
export type NewFinding = z.infer<typeof newFinding>;

/** The copied part of a quote line, for a quantity of one. */
export const pricedWork = quoteLine
  .pick({
    priceTotal: true,
    vat: true,
    vatPercent: true,
    labourMinutes: true,
    needsParts: true,
    workKey: true,
    includes: true,
    oncePerJob: true,
    availability: true,
    tyre: true,
  })
  .extend({ name: workName });
export type PricedWork = z.infer<typeof pricedWork>;

export const MAX_QTY = 99;

export const discount = z
  .object({
    percent: z
      .number('Enter a percentage, such as 10')
      .gt(0, 'Enter more than 0')
      .max(100, 'Enter 100 or less')
      .optional(),
    /** Off the whole line, with VAT. */
    amount: money.optional(),
    reason: requiredText(200, 'Say why, for the record'),
  })
  .refine(({ percent, amount }) => (percent === undefined) !== (amount === undefined), {
    path: ['amount'],
    message: 'Give either a percentage or an amount',
  });
export type Discount = z.infer<typeof discount>;

const lineOptions = z
  .object({
    qty: z.int('Enter a whole number').min(1, 'Enter 1 or more').max(MAX_QTY, `Enter ${MAX_QTY} or fewer`),
    offeredAs,
    discount: discount.nullable().describe('Controllers only. Null takes the discount off.'),
  })
  .partial();
export type LineOptions = z.infer<typeof lineOptions>;

const lineChanges = lineOptions.extend({
  includes: z
    .array(id)
    .max(MAX_INCLUDED)
    .optional()
    .describe('The `workKey` of each piece of work that this line does too'),
  oncePerJob: z.boolean().optional(),
  availability: acceptedPrice.shape.availability.optional().describe('Controllers only'),
});
export type LineChanges = z.infer<typeof lineChanges>;

const oneOffLine = z.object({
  name: workName,
  /** With or without VAT, as the dealership keeps its menu. "0.00" for warranty or goodwill work. */
  price: money,
  labourMinutes,
  needsParts: z.boolean(),
  availability: acceptedPrice.shape.availability.optional(),
});
export type OneOffLine = z.infer<typeof oneOffLine>;

export const sendBack = z.object({ note: requiredText(MAX_NOTE, 'Say what needs another look') });

const reviewEntry = z.object({
  job,
  state: vhcReport.shape.state,
  technicianName: z.string().nullable(),
  waitingSince: instant,
  urgent: z.number(),
  recommended: z.number(),
  quoted: amount,
  priceRequests: z.array(z.string()),
  pricedByParts: z.array(z.string()).describe('Those of `priceRequests` that the parts team has answered'),
  pricedTooLate: z.array(z.string()).describe('Work that was priced after the report went to the customer'),
});
export type ReviewEntry = z.infer<typeof reviewEntry>;

/** What the reviewer had on their screen. */
const reviewed = z.object({ revision: z.int().optional(), videoId: id.nullable().optional() });
export type Reviewed = z.infer<typeof reviewed>;

export const vhcRoutes = {
  getVhc: route({
    method: 'GET',
    path: '/jobs/:id/vhc',
    summary: "A job's health check: its items with their quote lines, and its reports",
    access: workshop,
    response: vhc,
    stored: true,
    aspect: 'vhc',
  }),
  updateVhcItem: route({
    method: 'PUT',
    path: '/vhc-items/:id',
    summary: "Change an item's status, note or measurement, or ask for a price",
    access: workshop,
    body: itemChanges,
    response: vhcItem,
    lane: 'edits',
    aspect: 'vhc',
  }),
  markRestOk: route({
    method: 'POST',
    path: '/jobs/:id/vhc/rest-ok',
    summary: 'Set to OK those of the listed items that are still unset, or undo that',
    access: workshop,
    body: z.object({ itemIds: z.array(id).max(MAX_VHC_ITEMS), undo: z.boolean().optional() }),
    response: done,
    lane: 'edits',
    aspect: 'vhc',
  }),
  addFinding: route({
    method: 'POST',
    path: '/jobs/:id/vhc-items',
    summary: 'Add a one-off finding',
    access: workshop,
    body: newFinding.extend({ id: clientId }),
    response: vhcItem,
    lane: 'edits',
  }),
  removeFinding: route({
    method: 'DELETE',
    path: '/vhc-items/:id',
    summary: 'Remove a one-off finding that the customer has not answered',
    access: workshop,
    response: done,
    lane: 'edits',
  }),
  addQuoteLine: route({
    method: 'POST',
    path: '/quote-lines',
    summary: "Quote a menu item for a finding, at the server's price",
    access: workshop,
    body: lineOptions.extend({
      id: clientId,
      vhcItemId: id,
      menuItemId: id,
      ...linePlace.shape,
      /** What the phone displayed. It sets nothing: a different price is only noted, as `priceShown`. */
      shown: pricedWork.optional(),
    }),
    response: quoteLine,
    lane: 'edits',
    aspect: 'vhc',
  }),
  addOneOffLine: route({
    method: 'POST',
    path: '/quote-lines/one-off',
    summary: 'Quote work that is not on the menu, or free work',
    access: controllers,
    body: oneOffLine.extend({ ...lineOptions.shape, ...linePlace.shape, id: clientId, vhcItemId: id }),
    response: quoteLine,
  }),
  changeOneOffLine: route({
    method: 'PUT',
    path: '/quote-lines/:id/one-off',
    summary: 'Correct a line that is not from the menu. The price and time are for a quantity of one',
    access: controllers,
    body: oneOffLine.partial(),
    response: quoteLine,
  }),
  updateQuoteLine: route({
    method: 'PUT',
    path: '/quote-lines/:id',
    summary:
      "Change a line's quantity, how it is offered, what it includes or its discount, unless it is approved",
    access: workshop,
    body: lineChanges,
    response: quoteLine,
    lane: 'edits',
    aspect: 'vhc',
  }),
  removeQuoteLine: route({
    method: 'DELETE',
    path: '/quote-lines/:id',
    summary: 'Take a line off the quote, unless it is approved',
    access: workshop,
    response: done,
    lane: 'edits',
    aspect: 'vhc',
  }),
  handOverVhc: route({
    method: 'POST',
    path: '/vhc-reports/:id/hand-over',
    summary: 'Put a finished health check in the review queue',
    access: workshop,
    response: vhcReport,
    lane: 'edits',
  }),
  markVhcReviewed: route({
    method: 'POST',
    path: '/vhc-reports/:id/review',
    summary: 'Mark a health check reviewed; a stale revision gets 409',
    access: controllers,
    body: reviewed,
    response: vhcReport,
  }),
  reviewAndSendVhc: route({
    method: 'POST',
    path: '/vhc-reports/:id/review-and-send',
    summary: 'Mark a health check reviewed and send it, or do neither; a stale revision gets 409',
    access: controllers,
    body: reviewed.extend({ waitForVideo: z.boolean().optional() }),
    response: vhcReport,
  }),
  sendVhcBack: route({
    method: 'POST',
    path: '/vhc-reports/:id/send-back',
    summary: 'Return a health check to its technician with a note',
    access: controllers,
    body: sendBack,
    response: vhcReport,
  }),
  listReviewQueue: route({
    method: 'GET',
    path: '/vhc-reviews',
    summary: 'Health checks that wait for a review, a price or sending, longest wait first',
    access: controllers,
    response: z.array(reviewEntry),
  }),
  getVhcTemplate: route({
    method: 'GET',
    path: '/vhc-template',
    summary: "The dealership's health check template",
    access: controllers,
    response: vhcTemplate.extend({ version: z.int() }),
    follows: 'settings',
  }),
  saveVhcTemplate: route({
    method: 'PUT',
    path: '/vhc-template',
    summary: 'Replace the template',
    access: controllers,
    body: vhcTemplate.extend({
      version: z
        .int()
        .optional()
        .describe('The version that was edited. Refused if another has been saved since.'),
    }),
    response: vhcTemplate,
  }),
};
