import { z } from 'zod';
import { id, money } from './fields';

const offeredLine = z.object({
  id,
  name: z.string(),
  priceTotal: money,
  vat: money,
  labourMinutes: z.number(),
  needsParts: z.boolean(),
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

/** By item id. An item that is missing is undecided. */
export type Choices = Record<string, Choice>;

export const decisionList = z.array(z.object({ itemId: id, decision: choice })).max(500);
export type DecisionList = z.infer<typeof decisionList>;
