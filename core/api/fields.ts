import { z } from 'zod';
import { decimalAmount } from '../quote/money';

export const id = z.string().min(1).max(100);
export const clientId = z.uuid('Must be a UUID');
export const instant = z.iso
  .datetime({
    offset: true,
    error: 'Must be an ISO time, such as 2027-02-03T09:00:00Z',
  })
  // Times are added to and taken from one another, and the result must still have a four-digit year.
  .refine(
    (time) => Date.parse(time) >= Date.UTC(1900) && Date.parse(time) < Date.UTC(3000),
    'Must be between the years 1900 and 2999',
  );
export const day = z.iso.date('Must be a date, such as 2027-02-03');
export const clockTime = z.iso.time({ precision: -1, error: 'Enter a time, such as 11:30' });
export const money = z.string().regex(decimalAmount, 'Enter an amount, such as 189.00');
/** Money in an answer, where a sum can be larger than anything that may be typed. */
export const amount = z.string().regex(/^\d+(\.\d{1,2})?$/, 'Enter an amount, such as 189.00');
export const email = z.string().trim().toLowerCase().max(254).check(z.email('Enter an e-mail address'));

/** Typed text that may be empty. */
export const text = (max: number) => z.string().trim().max(max, `Use at most ${max} characters`);
export const requiredText = (max: number, whenEmpty = 'Fill this in') => text(max).min(1, whenEmpty);

export const phoneOrNone = text(30).regex(
  /^(\+?[\d ().-]{6,})?$/,
  'Enter a phone number, such as 01632 960123',
);

/** Words typed with commas between. */
export const commaList = z.string().transform((typed) => typed.split(',').filter((word) => word.trim()));

export const done = z.object({ ok: z.literal(true) });

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Messages to show beside the fields that caused the refusal. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

const CENTURY = 100 * 365 * 86_400_000;

/** Taken by every write that can be queued. */
export const actionFields = z.object({
  actionId: clientId.optional(),
  deviceTime: instant.optional(),
  clockOffset: z.number().min(-CENTURY).max(CENTURY).optional(),
  sentAt: instant.optional(),
});
export type ActionFields = z.infer<typeof actionFields>;

export const LONGEST_LIST = 10_000;

/** How many entries of a long list to give. */
export const listLimit = (usual: number) =>
  z.coerce.number<number>().int().min(1).max(LONGEST_LIST).default(usual);
