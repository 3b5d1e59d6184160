import { hashKey } from '@tanstack/react-query';
import type { Input, Output, RoutesWhere } from '@workshop/core/api';
import type { Job } from '@workshop/core/api/jobs';
import type { AnyInput, Lane } from '@workshop/core/api/route';
import { routes } from '../api/routes';

export type QueuedRoute = RoutesWhere<{ lane: Lane }>;

/** What a screen hands to the outbox: one API call, and what to say about it. */
export interface Intent<Name extends QueuedRoute = QueuedRoute> {
  route: Name;
  input: Input<Name>;
  jobId: Name extends 'recordDayEvent' ? undefined : string;
  /** Another job to fetch again afterwards, such as the one that a clock-on pauses. */
  alsoChanges?: string;
  /** For the list of waiting and rejected actions. Include what was typed. */
  summary: string;
  /** A name that the overlay shows, which the server looks up for itself. */
  shown?: string;
  /** A job that the overlay adds to today's list. */
  shownJob?: Job;
  /** The client id of a record that this makes. */
  creates?: string;
  /** Ids of records or earlier actions. This waits while one of them is unsent, and is held if one was rejected, unless it `onlyFollows`. */
  needs?: string[];
}

export interface ActionOf<Name extends QueuedRoute> extends Intent<Name> {
  id: string;
  deviceTime: string;
  clockOffset?: number;
  /** A sent action stays until every snapshot that it touches has caught up. */
  state: 'waiting' | 'rejected' | 'sent';
  rejection?: { code: string; message: string };
  /** A try got no clear answer, so the server may have it already. */
  unanswered?: boolean;
  answer?: Output<Name>;
  /** When the server took it, in server time. */
  acknowledgedAt?: number;
  /** The server took it once, and lost it in a restore. */
  resent?: boolean;
}

export type Action = { [Name in QueuedRoute]: ActionOf<Name> }[QueuedRoute];

export const laneOf = (action: Pick<Intent, 'route'>) => routes[action.route].lane as Lane;

/** When the user tapped, in server time. */
export const tappedAt = (action: Pick<Action, 'deviceTime' | 'clockOffset'>) =>
  Date.parse(action.deviceTime) + (action.clockOffset ?? 0);

/** Complete goes after the job's other work but depends on none of it, as the server checks the job for itself. */
const onlyFollows = ({ route }: Action) => route === 'completeJob';

export const needsAction = (action: Action, needed: Action) =>
  !onlyFollows(action) && (action.needs?.some((id) => id === needed.id || id === needed.creates) ?? false);

/** Routes that set fields, so that setting them again leaves nothing of the time before. */
const SETTERS: QueuedRoute[] = [
  'handOverVhc',
  'tickChecklistItem',
  'updateJobLine',
  'updateVhcItem',
  'saveJobVehicle',
  'saveTyreSizes',
];

/** Whether a later action sets all that an earlier one did. */
export function replaces(later: Action, earlier: Action): boolean {
  if (later.route === 'completeJob') return earlier.route === 'completeJob' && earlier.jobId === later.jobId;
  if (later.route === 'quoteTyres' && earlier.route === 'quoteTyres') {
    const wheels = later.input.body.wheels.map(({ vhcItemId }) => vhcItemId);
    return earlier.input.body.wheels.every(({ vhcItemId }) => wheels.includes(vhcItemId));
  }
  if (later.route !== earlier.route || !SETTERS.includes(later.route)) return false;
  const [now, before] = [later.input, earlier.input] as [AnyInput, AnyInput];
  const given = ({ body = {} }: AnyInput) =>
    Object.entries(body).flatMap(([field, value]) => (value === undefined ? [] : field));
  return (
    hashKey([now.params]) === hashKey([before.params]) &&
    given(before).every((field) => given(now).includes(field))
  );
}

const CHANGE_THE_OFFER: QueuedRoute[] = [
  'updateVhcItem',
  'markRestOk',
  'addFinding',
  'removeFinding',
  'addQuoteLine',
  'quoteTyres',
  'updateQuoteLine',
  'removeQuoteLine',
  'removeMedia',
];

/** Whether a later action changes what a waiting Send previewed. The Send would arrive first, and carry the old. */
export const outdates = (later: Action, earlier: Action): boolean =>
  earlier.route === 'sendReport' &&
  earlier.state === 'waiting' &&
  earlier.jobId === later.jobId &&
  (later.route === 'uploadMedia'
    ? Boolean(later.input.body.vhcItemId)
    : CHANGE_THE_OFFER.includes(later.route));

export type Readiness = 'ready' | 'waiting' | 'held' | 'rejected';

/** Each unsent action in order, with whether it can go, waits for another, or is held by one that was rejected. */
export function* withReadiness(actions: readonly Action[]): Generator<[Action, Readiness]> {
  const stuck = new Set<string>();
  const unsent = new Set<string>();
  for (const action of actions) {
    if (action.state === 'sent') continue;
    const needsAny = (ids: Set<string>) => action.needs?.some((id) => ids.has(id));
    let readiness: Readiness = 'ready';
    if (action.state === 'rejected') readiness = 'rejected';
    else if (needsAny(stuck) && !onlyFollows(action)) readiness = 'held';
    else if (needsAny(unsent)) readiness = 'waiting';
    yield [action, readiness];
    const ids = readiness === 'rejected' || readiness === 'held' ? stuck : unsent;
    ids.add(action.id);
    if (action.creates) ids.add(action.creates);
  }
}

/** The actions that a screen shows as done: all but the rejected, and those that they hold up. */
export function expectedActions(actions: readonly Action[]): readonly Action[] {
  if (!actions.some(({ state }) => state === 'rejected')) return actions;
  const stuck = new Set<Action>();
  for (const [action, readiness] of withReadiness(actions)) {
    if (readiness === 'rejected' || readiness === 'held') stuck.add(action);
  }
  return actions.filter((action) => !stuck.has(action));
}
