import type { DecisionList, Decisions } from '@workshop/core/api/offer-records';
import { z } from 'zod';
import {
  type Button,
  CHOICE,
  EXTRA,
  type Field,
  fieldName,
  itemsOf,
  kindOf,
  linesPicked,
  picksValue,
  press,
} from './choosing/fields';

const SHOWN = 'item';
const BUTTONS: string[] = ['decision', 'each', 'reason', 'remindIn'] satisfies Button[];

/** The hidden fields that say which decisions a page shows. */
export const fieldsOf = (decisions: Decisions): Field[] =>
  Object.entries(decisions).flatMap(([itemId, { decision, reason, remindIn, lineIds = [] }]): Field[] => [
    [fieldName(SHOWN, [itemId]), [decision, reason, remindIn].join(' ').trimEnd()],
    ...lineIds.map((lineId): Field => [EXTRA, picksValue([[itemId, lineId]])]),
  ]);

const shownIn = (fields: Field[]) =>
  fields
    .filter(([name, value]) => kindOf(name) === SHOWN && value)
    .flatMap(([name, value]) => {
      const [decision, reason, remindIn] = value.split(' ').map((word) => word || undefined);
      return itemsOf(name).map((itemId) => {
        const lineIds = linesPicked(itemId, fields, [CHOICE, EXTRA]);
        return { itemId, decision, reason, remindIn, lineIds };
      });
    }) as DecisionList;

/** What a question or a request for a call held, whether or not it is valid. */
export const typedMessage = z
  .object({ itemId: z.string(), text: z.string(), phone: z.string(), message: z.string() })
  .partial();
export type TypedMessage = z.infer<typeof typedMessage>;

/** Turns one of the page's plain forms into the body that a JSON caller would send. */
export function readForm(text: string): Record<string, unknown> {
  // A browser counts a line break as one character, and sends two.
  const fields = [...new URLSearchParams(text.replaceAll('%0D%0A', '%0A'))];
  const { revision, risksShown, ...typed } = Object.fromEntries(fields);
  const shown = shownIn(fields);
  const byItem = Object.fromEntries(shown.map((each) => [each.itemId, each]));
  const button = fields.find(([name]) => BUTTONS.includes(kindOf(name)));
  return {
    ...typed,
    revision: revision ? Number(revision) : undefined,
    risksShown: Boolean(risksShown),
    decisions: button ? press(button, byItem, fields) : shown,
  };
}

const asTyped = z.string().catch('');
const signature = z.object({ name: asTyped, orderNumber: asTyped });

/** What was typed in the form that confirms, whether or not it is valid. */
export const signatureIn = (body: unknown) => signature.parse(body ?? {});

const decided = z.object({ decisions: z.array(z.object({ itemId: z.string() })) });

export const itemsDecidedIn = (body: unknown): string[] =>
  decided.safeParse(body).data?.decisions.map(({ itemId }) => itemId) ?? [];
