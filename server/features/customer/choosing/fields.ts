import type { DecisionList, Decisions } from '@workshop/core/api/offer-records';

// How the page's forms spell decisions. The server and the page's script both read them here.

const DECISION = 'item:';
export const CHOICE = 'choice';
export const EXTRA = 'extra';

/** One control can stand for several findings, as a grade does for every tyre. */
export const decisionField = (itemIds: readonly string[]) => DECISION + itemIds.join(' ');
export const itemsOf = (field: string) => field.slice(DECISION.length).split(' ');

export type Pick = [itemId: string, lineId: string];
export const picksValue = (picks: readonly Pick[]) => picks.map((pick) => pick.join(':')).join(' ');
export const picksOf = (value: string) => value.split(' ').map((pick) => pick.split(':') as Pick);

export function decisionsIn(fields: readonly [name: string, value: string][]) {
  const picks = fields.flatMap(([name, value]) => (name === CHOICE || name === EXTRA ? picksOf(value) : []));
  return fields
    .filter(([name, value]) => name.startsWith(DECISION) && value)
    .flatMap(([name, decision]) =>
      itemsOf(name).map((itemId) => {
        const lineIds = picks.flatMap(([item, line]) =>
          item === itemId && decision === 'approved' ? line : [],
        );
        return { itemId, decision, lineIds };
      }),
    ) as DecisionList;
}

/** The fields that confirm these decisions. */
export const fieldsOf = (decisions: Decisions): [name: string, value: string][] =>
  Object.entries(decisions).flatMap(([itemId, { decision, lineIds = [] }]) => [
    [decisionField([itemId]), decision] as [string, string],
    ...lineIds.map((lineId): [string, string] => [EXTRA, picksValue([[itemId, lineId]])]),
  ]);

/** A choice is shown as taken if all its findings have it, and an extra if any has. */
export function isPicked(decisions: Decisions, name: string, picks: readonly Pick[]): boolean {
  const isTaken = ([itemId, lineId]: Pick) =>
    decisions[itemId]?.decision === 'approved' && Boolean(decisions[itemId].lineIds?.includes(lineId));
  return name === CHOICE ? picks.every(isTaken) : picks.some(isTaken);
}

export const allDecided = (decisions: Decisions, itemIds: readonly string[], decision: string) =>
  itemIds.every((itemId) => decisions[itemId]?.decision === decision);
