import { z } from 'zod';
import { clientId, id, instant, amount, phoneOrNone, requiredText, text } from './fields';
import { decisionList, findingChange, lineIds, namedFinding, offer, offeredFinding } from './offer-records';
import { customerDecision } from './vhc-records';

const revision = z.number().int().describe('Of the report that was shown. A stale one gets 409');

export const decisionsBody = z.object({ decisions: decisionList, revision: revision.optional() });
export type Choices = z.infer<typeof decisionsBody>;

export const LONGEST_ORDER_NUMBER = 40;

export const confirmBody = z.object({
  name: requiredText(100, 'Type your full name to confirm'),
  orderNumber: text(LONGEST_ORDER_NUMBER).regex(/^.*$/, 'Keep the order number on one line').optional(),
  risksShown: z.boolean().optional().describe('The `risk` of each item that is not approved was on show'),
  /** All that the page displays. Without them, the saved choices are confirmed. */
  decisions: decisionList.optional(),
  total: amount.optional(),
  /** Needed once the link has shown a second version. */
  revision: revision.optional(),
});
export type Confirmation = z.infer<typeof confirmBody>;

export const openedBody = decisionsBody.pick({ revision: true });

export const bookingBody = z.object({ itemId: id });

export const LONGEST_MESSAGE = 500;

export const questionBody = z.object({
  id: clientId.optional().describe('Sending the same one again adds nothing'),
  text: requiredText(LONGEST_MESSAGE, 'Type your question'),
  itemId: id.nullish().describe('The finding that it is about'),
});
export type NewQuestion = z.infer<typeof questionBody>;

export const callBody = z.object({ phone: phoneOrNone, message: text(LONGEST_MESSAGE) }).partial();
export type CallRequest = z.infer<typeof callBody>;

const said = z.object({ id, text: z.string(), at: instant });

const question = said.extend({
  itemId: id.nullable(),
  label: z.string().nullable(),
  unanswered: z.boolean(),
  replies: z.array(said),
});
export type Question = z.infer<typeof question>;

const timing = z.object({
  inWorkshop: z.boolean(),
  answerBy: instant.nullable().describe('For all the work on offer to be done today'),
  tooLateForToday: z.boolean(),
  readyAt: instant.nullable().describe('Only a time that a controller has confirmed'),
});
export type Timing = z.infer<typeof timing>;

const item = offeredFinding.extend({
  photoUrls: z.array(z.string()),
  priceTotal: amount,
  decision: customerDecision,
  lineIds,
  bookingRequested: z.boolean(),
  /** The warning to show if this is not approved. */
  risk: z.string().nullable(),
});

/** What a link's holder may know. Every link of a visit gives the same. */
export const customerReport = offer.omit({ findings: true }).extend({
  state: z.enum(['sent', 'confirmed']),
  revision: z.number(),
  dealership: z.object({ name: z.string(), phone: z.string(), currency: z.string() }),
  vehicle: z.object({ registration: z.string(), make: z.string(), model: z.string() }),
  customerFirstName: z.string(),
  visitEnded: z.boolean(),
  videoUrl: z.string().nullable(),
  /** What there is to decide. Once there is nothing, all the visit's findings, oldest report first. */
  items: z.array(item),
  /** While there is something to decide, what earlier reports have settled. */
  earlierItems: z.array(item),
  /** Findings that cannot be approved until the workshop sends its change. They are not among `items`. */
  updating: z.array(namedFinding),
  /** Since the last version that was opened. */
  changes: z.array(findingChange),
  /** Of the approved `items`. */
  total: amount,
  vat: amount,
  /** All that has been confirmed on this visit, as amended. */
  agreedTotal: amount,
  expiresAt: instant.nullable(),
  callRequested: z.boolean(),
  questions: z.array(question),
  timing,
  confirmedName: z.string().nullable(),
  confirmedAt: instant.nullable(),
});
export type CustomerReport = z.infer<typeof customerReport>;
