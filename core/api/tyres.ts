import { z } from 'zod';
import { tiers } from '../tyres/list';
import { readSidewall, SIZE_EXAMPLE } from '../tyres/size';
import { clientId, done, id, money, text } from './fields';
import { controllers, route, workshop } from './route';
import { pricedWork } from './vhc';
import { quoteLine } from './vhc-records';

const listedTyre = z.object({
  id: z.string(),
  size: z.string(),
  markings: z.string(),
  tier: z.enum(tiers),
  brand: z.string(),
  pattern: z.string(),
  /** Fitted, with VAT. */
  priceTotal: money,
  onHand: z.number().nullable(),
  labourMinutes: z.number(),
  active: z.boolean(),
});
export type ListedTyre = z.infer<typeof listedTyre>;

export const LONGEST_TYRE_SEARCH = 60;

export const sidewall = text(60).refine(readSidewall, `Enter a size, such as ${SIZE_EXAMPLE}`);

const enteredSizes = z
  .object({
    front: sidewall,
    rear: sidewall.nullable().describe('Null where it is the same as the front'),
  })
  .partial();
export type EnteredSizes = z.infer<typeof enteredSizes>;

/** `shown` is what the phone displayed. It sets nothing. */
const askedLine = z.object({ id: clientId, shown: pricedWork.optional() });

const askedTyre = askedLine.extend({
  size: text(60),
  markings: text(80),
  tier: z.enum(tiers),
  brand: text(60),
  pattern: text(60),
});

export const wheelQuote = z.object({
  vhcItemId: id,
  tyres: z
    .array(askedTyre)
    .min(1)
    .max(tiers.length)
    .refine(
      (tyres) => new Set(tyres.map(({ tier }) => tier)).size === tyres.length,
      'Give one tyre of each grade at most',
    ),
  alignment: askedLine.extend({ menuItemId: id }).optional(),
});
export type WheelQuote = z.infer<typeof wheelQuote>;

const MOST_WHEELS = 12;

export const tyreRoutes = {
  saveTyreSizes: route({
    method: 'PUT',
    path: '/jobs/:id/tyre-sizes',
    summary: "Remember the tyre sizes of a job's vehicle",
    access: workshop,
    body: enteredSizes,
    response: done,
    lane: 'edits',
    aspect: 'vhc',
  }),
  quoteTyres: route({
    method: 'POST',
    path: '/quote-lines/tyres',
    summary: "Offer each wheel a choice of tyres at the list's prices, in place of any tyres that it had",
    access: workshop,
    body: z.object({ wheels: z.array(wheelQuote).min(1).max(MOST_WHEELS) }),
    response: z.array(quoteLine),
    lane: 'edits',
    aspect: 'vhc',
  }),
  searchTyres: route({
    method: 'GET',
    path: '/tyres',
    summary: 'The first 100 tyres of a size, brand or pattern, and how many there are',
    access: controllers,
    query: z.object({ search: z.string().max(LONGEST_TYRE_SEARCH).optional() }),
    response: z.object({ count: z.number(), tyres: z.array(listedTyre) }),
    follows: 'tyres',
  }),
  getTyreShortlists: route({
    method: 'GET',
    path: '/tyres/shortlists',
    summary: 'For each size, the tyres that could be offered, packed for a phone to keep',
    access: workshop,
    response: z.record(z.string(), z.string()),
    stored: true,
    follows: 'tyres',
  }),
};
