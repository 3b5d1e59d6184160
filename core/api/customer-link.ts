import { z } from 'zod';
import { id, instant, amount, requiredText } from './fields';
import { decisionList, offer, offeredFinding } from './offer-records';
import { customerDecision } from './vhc-records';

export const decisionsBody = z.object({ decisions: decisionList });

export const confirmBody = z.object({
  name: requiredText(100, 'Type your full name to confirm'),
  /** All that the page displays. Without them, the saved choices are confirmed. */
  decisions: decisionList.optional(),
  total: amount.optional(),
});
export type Confirmation = z.infer<typeof confirmBody>;

export const bookingBody = z.object({ itemId: id });

/** What a link's holder may know. */
export const customerReport = offer.omit({ findings: true }).extend({
  state: z.enum(['sent', 'confirmed']),
  dealership: z.object({ name: z.string(), phone: z.string(), currency: z.string() }),
  vehicle: z.object({ registration: z.string(), make: z.string(), model: z.string() }),
  customerFirstName: z.string(),
  visitEnded: z.boolean(),
  videoUrl: z.string().nullable(),
  items: z.array(
    offeredFinding.extend({
      photoUrls: z.array(z.string()),
      priceTotal: amount,
      decision: customerDecision,
      bookingRequested: z.boolean(),
    }),
  ),
  /** Of the approved items. */
  total: amount,
  vat: amount,
  expiresAt: instant.nullable(),
  callRequested: z.boolean(),
  confirmedName: z.string().nullable(),
  confirmedAt: instant.nullable(),
});
export type CustomerReport = z.infer<typeof customerReport>;
