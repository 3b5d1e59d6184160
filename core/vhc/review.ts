import type { Role } from '../api/route';
import type { VhcItem, VhcReport } from '../api/vhc-records';
import { lacksReading } from './measurement';

type State = VhcReport['state'];

export const SET_ALL_ITEMS = 'Set all items';

type Checked = Pick<VhcItem, 'status'> & Partial<Pick<VhcItem, 'label' | 'value' | 'gauge'>>;

export const isSet = (item: Checked): boolean => item.status !== 'unset' && !lacksReading(item);

export const allSet = (items: readonly Checked[]): boolean => items.every(isSet);

/** What must be done before the health check can go anywhere, or null when it is finished. */
export function stillToDo(items: readonly Checked[]): string | null {
  if (items.some(({ status }) => status === 'unset')) return SET_ALL_ITEMS;
  const unmeasured = items.find(lacksReading);
  return unmeasured ? `Enter the reading for ${unmeasured.label}` : null;
}

/** Before it is sent, a report can be handed over, sent back and reviewed. */
export const isUnsent = (state: State): boolean =>
  state === 'draft' || state === 'ready' || state === 'reviewed';

interface SendCheck {
  items: readonly Checked[];
  state: State;
  role: Role;
  requireReview: boolean;
}

export const needsReview = ({ state, role, requireReview }: Omit<SendCheck, 'items'>): boolean =>
  (requireReview || role === 'controller') && (state === 'draft' || state === 'ready');

/** Why this person cannot send the report yet, or null when they can. */
export function sendBlocker(check: SendCheck): string | null {
  const unfinished = stillToDo(check.items);
  if (unfinished) return unfinished;
  if (!needsReview(check)) return null;
  return check.role === 'controller' ? 'Mark it reviewed first' : 'A controller must review it first';
}

/** An edit after review needs a new review, and an unfinished check leaves the queue. */
export function stateAfterEdit<Given extends State>(state: Given, everyItemSet: boolean) {
  if (state !== 'ready' && state !== 'reviewed') return state;
  return everyItemSet ? 'ready' : 'draft';
}
