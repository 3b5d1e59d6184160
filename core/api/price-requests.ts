import { z } from 'zod';
import { clientId, day, done, id, instant, money, requiredText } from './fields';
import { job } from './jobs';
import { labourMinutes, workName } from './menu';
import { linePlace } from './offer-records';
import { controllers, route, workshop } from './route';

const LONGEST_NOTE = 200;
export const requestNote = requiredText(LONGEST_NOTE, 'Say what work needs a price');

export const priceAsked = z.object({ note: requestNote, labourMinutes: labourMinutes.nullish() });
export type PriceAsked = z.infer<typeof priceAsked>;

export const partsAnswer = z.object({
  part: workName,
  price: money.describe('With or without VAT, as the dealership keeps its menu'),
  availableOn: day,
});
export type PartsAnswer = z.infer<typeof partsAnswer>;

/** Work that the menu has no price for. None of it reaches the customer, who sees only the line that it leads to. */
export const priceRequest = z.object({
  id,
  vhcItemId: id,
  note: z.string(),
  labourMinutes: z.number().nullable(),
  state: z.enum(['waiting', 'priced', 'dismissed']),
  askedAt: instant.nullable().describe('Null on a phone that has yet to send it'),
  parts: partsAnswer.extend({ at: instant }).nullable(),
  lineId: id.nullable().describe('The quote line that answered it'),
  reason: z.string().nullable().describe('Why it was dismissed'),
});
export type PriceRequest = z.infer<typeof priceRequest>;

export const acceptedPrice = z.object({
  name: workName,
  price: money.describe('Parts and labour, with or without VAT as the dealership keeps its menu'),
  labourMinutes,
  needsParts: z.boolean(),
  availability: z.enum(['today', 'another_visit']),
});
export type AcceptedPrice = z.infer<typeof acceptedPrice>;

export const dismissal = z.object({ reason: requiredText(LONGEST_NOTE, 'Tell the technician why') });

const wantedPrice = z.object({
  job,
  finding: z.string(),
  technicianName: z.string().nullable(),
  request: priceRequest,
});
export type WantedPrice = z.infer<typeof wantedPrice>;

const partsTeam = ['parts', 'controller'] as const;

export const priceRequestRoutes = {
  askPrice: route({
    method: 'POST',
    path: '/price-requests',
    summary: 'Ask for the price of work that is not on the menu',
    access: workshop,
    body: priceAsked.extend({ id: clientId, vhcItemId: id }),
    response: done,
    lane: 'edits',
    aspect: 'vhc',
  }),
  withdrawPriceRequest: route({
    method: 'DELETE',
    path: '/price-requests/:id',
    summary: 'Take back a request that has no price yet',
    access: ['technician'],
    response: done,
    lane: 'edits',
    aspect: 'vhc',
  }),
  listWantedPrices: route({
    method: 'GET',
    path: '/price-requests',
    summary: 'The requests on unfinished jobs that no controller has settled, longest wait first',
    access: partsTeam,
    response: z.array(wantedPrice),
    aspect: 'vhc',
  }),
  answerPriceRequest: route({
    method: 'PUT',
    path: '/price-requests/:id/parts',
    summary: 'Give the part, its price and the day on which it can be had',
    access: partsTeam,
    body: partsAnswer,
    response: done,
    aspect: 'vhc',
  }),
  acceptPrice: route({
    method: 'POST',
    path: '/price-requests/:id/accept',
    summary: "Quote the work. Fields left out come from the parts team's answer and the labour rate",
    access: controllers,
    body: acceptedPrice.partial().extend({
      ...linePlace.shape,
      partsAt: instant
        .nullish()
        .describe("The time of the parts team's answer that was shown, or null. A newer answer gets 409."),
    }),
    response: z.object({ lineId: id }),
  }),
  dismissPriceRequest: route({
    method: 'POST',
    path: '/price-requests/:id/dismiss',
    summary: 'Close a request without a price, and tell the technician why',
    access: controllers,
    body: dismissal,
    response: done,
    aspect: 'vhc',
  }),
  listUnavailableWork: route({
    method: 'GET',
    path: '/unavailable-work',
    summary: 'Approved work on unfinished jobs whose parts are marked not in stock',
    access: controllers,
    response: z.array(z.object({ id, job, description: z.string() })),
    aspect: 'parts',
  }),
};
