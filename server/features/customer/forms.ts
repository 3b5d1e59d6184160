import { z } from 'zod';
import { decisionsIn } from './choosing/fields';

/** What a question or a request for a call held, whether or not it is valid. */
export const typedMessage = z
  .object({ itemId: z.string(), text: z.string(), phone: z.string(), message: z.string() })
  .partial();
export type TypedMessage = z.infer<typeof typedMessage>;

/** Turns one of the page's plain forms into the body that a JSON caller would send. */
export function readForm(text: string): Record<string, unknown> {
  // A browser counts a line break as one character, and sends two.
  const fields = [...new URLSearchParams(text.replaceAll('%0D%0A', '%0A'))];
  const { revision, ...typed } = Object.fromEntries(fields);
  return { ...typed, revision: revision ? Number(revision) : undefined, decisions: decisionsIn(fields) };
}
