import type { DecisionList, Decisions } from '@workshop/core/api/offer-records';

// How the page's controls spell decisions. The server and the page's script both read them here.

export const CHOICE = 'choice';
export const EXTRA = 'extra';

/** What a button sets. `each` sets the decision as if on each finding's own card. */
export type Button = 'decision' | 'each' | 'reason' | 'remindIn';
export type Field = [name: string, value: string];

/** One control can stand for several findings, as a grade does for every tyre. */
export const fieldName = (kind: string, itemIds: readonly string[]) => `${kind}:${itemIds.join(' ')}`;
export const kindOf = (field: string) => field.replace(/:.*/, '');
export const itemsOf = (field: string) => field.slice(field.indexOf(':') + 1).split(' ');

export type Pick = [itemId: string, lineId: string];
export const picksValue = (picks: readonly Pick[]) => picks.map((pick) => pick.join(':')).join(' ');
export const picksOf = (value: string) => value.split(' ').map((pick) => pick.split(':') as Pick);

/** The lines of one finding that are picked in the fields with these names. */
export const linesPicked = (itemId: string, fields: readonly Field[], names: string[]) =>
  fields
    .flatMap(([name, value]) => (names.includes(name) ? picksOf(value) : []))
    .flatMap(([item, line]) => (item === itemId ? line : []));

export function isPressed(decisions: Decisions, [name, value]: Field): boolean {
  const kind = kindOf(name) as Button;
  return itemsOf(name).every((itemId) => decisions[itemId]?.[kind === 'each' ? 'decision' : kind] === value);
}

/** What pressing a button decides, given the decisions on show and the options that are ticked. */
export function press(button: Field, shown: Decisions, ticked: readonly Field[]) {
  const [name, value] = button;
  const kind = kindOf(name) as Button;
  return itemsOf(name).map((itemId) => {
    if (value === 'approved') {
      const card = kind === 'each' ? [itemId] : itemsOf(name);
      const names = [fieldName(CHOICE, card), fieldName(EXTRA, card)];
      return { itemId, decision: value, lineIds: linesPicked(itemId, ticked, names) };
    }
    const { reason, remindIn } = shown[itemId] ?? {};
    // A second press takes back a reason or a reminder.
    const takenBack = kind !== 'decision' && isPressed(shown, button);
    return { itemId, decision: 'declined', reason, remindIn, [kind]: takenBack ? undefined : value };
  }) as DecisionList;
}

/** A choice is shown as taken if all its findings have it, and an extra if any has. */
export function isPicked(decisions: Decisions, name: string, picks: readonly Pick[]): boolean {
  const isTaken = ([itemId, lineId]: Pick) =>
    decisions[itemId]?.decision === 'approved' && Boolean(decisions[itemId].lineIds?.includes(lineId));
  return name === CHOICE ? picks.every(isTaken) : picks.some(isTaken);
}

export const allDecided = (decisions: Decisions, itemIds: readonly string[], decision: string) =>
  itemIds.every((itemId) => decisions[itemId]?.decision === decision);
