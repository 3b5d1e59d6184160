import type { Role } from '../api/route';
import type { VhcItem, VhcReport } from '../api/vhc-records';

type State = VhcReport['state'];

export const SET_ALL_ITEMS = 'Set all items';

export const allSet = (items: readonly Pick<VhcItem, 'status'>[]): boolean =>
  items.every((item) => item.status !== 'unset');

/** Before it is sent, a report can be handed over, sent back and reviewed. */
export const isUnsent = (state: State): boolean =>
  state === 'draft' || state === 'ready' || state === 'reviewed';

interface SendCheck {
  items: readonly Pick<VhcItem, 'status'>[];
  state: State;
  role: Role;
  requireReview: boolean;
}

export const needsReview = ({ state, role, requireReview }: Omit<SendCheck, 'items'>): boolean =>
  (requireReview || role === 'controller') && (state === 'draft' || state === 'ready');

/** Why this person cannot send the report yet, or null when they can. */
export function sendBlocker(check: SendCheck): string | null {
  if (!allSet(check.items)) return SET_ALL_ITEMS;
  if (!needsReview(check)) return null;
  return check.role === 'controller' ? 'Mark it reviewed first' : 'A controller must review it first';
}

/** An edit after review needs a new review, and an unfinished check leaves the queue. */
export function stateAfterEdit<Given extends State>(state: Given, everyItemSet: boolean) {
  if (state !== 'ready' && state !== 'reviewed') return state;
  return everyItemSet ? 'ready' : 'draft';
}
