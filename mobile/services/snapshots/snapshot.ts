import type { Output, RoutesWhere } from '@workshop/core/api';
import { makesStale, type AnyInput, type Change, type Route } from '@workshop/core/api/route';
import type { Reading } from '../api/reader';
import { routes } from '../api/routes';
import type { Action, ActionOf, QueuedRoute } from '../outbox/action';

export type ReadRoute = RoutesWhere<{ method: 'GET' }>;
export type SnapshotKey = readonly [name: ReadRoute, input: AnyInput];

/** What the server last said. */
export interface Snapshot<Value = unknown> extends Reading<Value> {
  /** The actions that the server had taken before this was asked for. */
  includes: string[];
}

export const TODAYS_JOBS: SnapshotKey = ['listJobs', {}];

export const routeOf = ([name]: SnapshotKey) => routes[name];

const isUnderJob = (route: Route) => route.path.startsWith('/jobs/:id');

/** The job that a read is about: `/jobs/:id/…` or `?jobId=`. */
export const jobIdOf = (key: SnapshotKey) =>
  (isUnderJob(routeOf(key)) ? key[1].params?.id : key[1].query?.jobId) as string | undefined;

/** The inputs under which a stored route is fetched ahead for these jobs. */
export function inputsAhead(route: Route, jobIds: string[]): AnyInput[] {
  if (isUnderJob(route)) return jobIds.map((id) => ({ params: { id } }));
  if (route.query && 'jobId' in route.query.shape) return jobIds.map((jobId) => ({ query: { jobId } }));
  return [{}];
}

export function isStaleAfter(key: SnapshotKey, change: Change): boolean {
  const { jobId } = change;
  return makesStale(change, routeOf(key)) && (!jobId || (jobIdOf(key) ?? jobId) === jobId);
}

export const changeBy = ({ route, jobId }: Action): Change => ({
  topic: 'job',
  jobId,
  aspect: routes[route].aspect,
});

/** Whether the action belongs in this snapshot and is not known to be there yet. */
export const isMissingFrom = (key: SnapshotKey, snapshot: Snapshot, action: Action) =>
  action.state !== 'rejected' &&
  isStaleAfter(key, changeBy(action)) &&
  !snapshot.includes.includes(action.id);

/** `Reads` must name every route that can be queued, so a new one does not compile until it says where it shows. */
type ForEachQueuedRoute<Reads extends Record<QueuedRoute, ReadRoute | 'the outbox itself'>> = Reads;

/** The reads that show each write before the server has it. Their overlays must have a step for it. */
type ShownIn = ForEachQueuedRoute<{
  recordClockEvent: 'listJobs' | 'listInterruptions' | 'getDayRecords';
  recordDayEvent: 'getDayRecords';
  acknowledgeInterruption: 'listInterruptions';
  completeJob: 'listJobs' | 'getJob';
  updateJobLine: 'listJobs' | 'getJob';
  askMoreTime: 'listJobs';
  joinJob: 'listJobs';
  tickChecklistItem: 'getChecklist';
  addChecklistItem: 'getChecklist';
  updateVhcItem: 'getVhc';
  markRestOk: 'getVhc';
  addFinding: 'getVhc';
  removeFinding: 'getVhc';
  addQuoteLine: 'getVhc';
  updateQuoteLine: 'getVhc';
  removeQuoteLine: 'getVhc';
  askPrice: 'getVhc';
  withdrawPriceRequest: 'getVhc';
  quoteTyres: 'getVhc';
  saveTyreSizes: 'getVhc';
  handOverVhc: 'getVhc';
  addPart: 'listParts';
  issuePart: 'listParts';
  askForReturn: 'listParts';
  addPartsNote: 'listPartsNotes';
  uploadMedia: 'listJobMedia';
  // Screens draw these from the waiting action: see `mergeAttachments`, `useSend` and `useJobVehicle`.
  removeMedia: 'the outbox itself';
  sendReport: 'the outbox itself';
  saveJobVehicle: 'the outbox itself';
}>;

/**
 * How each kind of waiting action changes a read. An action whose answer was lost may be in the snapshot already,
 * so each of these must change nothing in that case: set fields, and add records only by their id.
 */
export type Overlay<Name extends ReadRoute> = {
  [Write in QueuedRoute as Name extends ShownIn[Write] ? Write : never]: (
    value: Output<Name>,
    action: ActionOf<Write>,
  ) => Output<Name>;
};

export function applyOverlay<Name extends ReadRoute>(
  overlay: Overlay<Name>,
  value: Output<Name>,
  actions: readonly Action[],
) {
  const steps = overlay as object as Record<
    string,
    ((value: Output<Name>, action: Action) => Output<Name>) | undefined
  >;
  return actions.reduce((shown, action) => steps[action.route]?.(shown, action) ?? shown, value);
}
