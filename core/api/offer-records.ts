import { z } from 'zod';
import { tiers } from '../tyres/list';
import { id, amount } from './fields';

/** A needed line comes with approving its finding. The customer takes one of its choices, and any of its extras. */
export const offeredAs = z.enum(['needed', 'choice', 'extra']);
export type OfferedAs = z.infer<typeof offeredAs>;

/** How a new line stands beside its finding's other lines. */
export const linePlace = z
  .object({
    offeredAs,
    alternativeTo: id.describe('For a choice: a line of the same item that becomes a choice with it'),
    replaces: z.array(id).max(50).describe('Lines of the same item to take off at the same time'),
  })
  .partial();
export type LinePlace = z.infer<typeof linePlace>;

const tyre = z.object({ size: z.string(), tier: z.enum(tiers), brand: z.string() });

export const offeredLine = z.object({
  id,
  name: z.string(),
  /** What the customer pays for the whole quantity, with VAT and after any discount. */
  priceTotal: amount,
  /** How much of `priceTotal` is VAT. */
  vat: amount,
  /** For the whole quantity. */
  labourMinutes: z.number(),
  needsParts: z.boolean(),
  qty: z.number().default(1),
  offeredAs: offeredAs.default('needed'),
  /** `priceTotal` before its discount, if it has one. */
  priceBefore: amount.nullable().default(null),
  /** Which work this is: usually the menu item's id. */
  workKey: id.nullable().default(null),
  /** The `workKey` of other work that this does too, and that is then not charged. */
  includes: z.array(id).default([]),
  oncePerJob: z.boolean().default(false),
  /** Work for another visit becomes a booking request, and adds no money or time today. */
  availability: z.enum(['today', 'another_visit']).default('today'),
  tyre: tyre.nullable().default(null),
});
export type OfferedLine = z.infer<typeof offeredLine>;

const measurement = z.object({
  value: z.number(),
  unit: z.string(),
  limits: z.object({ urgentBelow: z.number(), recommendedBelow: z.number(), legal: z.boolean() }).nullable(),
});
export type Measurement = z.infer<typeof measurement>;

/** An urgent or recommended item. With no lines it is advice, and there is nothing to decide. */
export const offeredFinding = z.object({
  itemId: id,
  label: z.string(),
  status: z.enum(['urgent', 'recommended']),
  note: z.string().nullable(),
  measurement: measurement.nullable(),
  photoIds: z.array(id),
  lines: z.array(offeredLine),
});
export type OfferedFinding = z.infer<typeof offeredFinding>;

const otherItem = z.object({ label: z.string(), detail: z.string() });
export type OtherItem = z.infer<typeof otherItem>;

/** Everything that the customer is shown about the vehicle. Sending freezes it. */
export const offer = z.object({
  findings: z.array(offeredFinding),
  ok: z.array(otherItem),
  notChecked: z.array(otherItem),
});
export type Offer = z.infer<typeof offer>;

const choice = z.enum(['approved', 'declined']);
export type Choice = z.infer<typeof choice>;

export const lineIds = z.array(id).max(50).describe('The choice and the extras that are taken');

export const declineReason = z.enum(['price', 'time', 'elsewhere', 'selling']);
export type DeclineReason = z.infer<typeof declineReason>;

const reminderDelay = z.enum(['week', 'month', 'three_months']);
export type ReminderDelay = z.infer<typeof reminderDelay>;

const decision = z.object({
  decision: choice,
  lineIds: lineIds.optional(),
  reason: declineReason.optional().describe('Why it is declined'),
  remindIn: reminderDelay.optional().describe('When to be reminded of declined work'),
});
export type Decision = z.infer<typeof decision>;

/** By item id. An item that is missing is undecided. */
export type Decisions = Record<string, Decision>;

export const decisionList = z.array(decision.extend({ itemId: id })).max(500);
export type DecisionList = z.infer<typeof decisionList>;

export const namedFinding = offeredFinding.pick({ itemId: true, label: true });
export type NamedFinding = z.infer<typeof namedFinding>;

/** How a finding differs from the version before. A choice survives only `reworded`: its note, reading or photos. */
export const findingChange = namedFinding.extend({
  change: z.enum(['added', 'requoted', 'reworded', 'removed']),
});
export type FindingChange = z.infer<typeof findingChange>;
