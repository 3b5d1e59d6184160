import { hashKey, replaceEqualDeep } from '@tanstack/react-query';
import type { Job } from '@workshop/core/api/jobs';
import { toIso } from '@workshop/core/time/calendar';
import { isOpen, withTap } from '@workshop/core/clock/overlay';
import { expectedActions, tappedAt, type Action, type ActionOf } from '../outbox/action';
import type { Outbox } from '../outbox/outbox';
import type { Session } from '../account/session';
import { applyOverlay, isMissingFrom, TODAYS_JOBS, type Overlay, type Snapshot } from '../snapshots/snapshot';
import { waitingTap } from './intents';

function completed(job: Job, action: ActionOf<'completeJob'>): Job {
  if (job.id !== action.jobId || !isOpen(job) || job.runningSince !== null) return job;
  return { ...job, status: 'complete', carriedOver: false, completedAt: toIso(tappedAt(action)) };
}

const jobsOverlay: Overlay<'listJobs'> = {
  recordClockEvent: (jobs, action) => withTap(jobs, waitingTap(action)),
  completeJob: (jobs, action) => jobs.map((job) => completed(job, action)),
};

export const jobOverlay: Overlay<'getJob'> = { completeJob: completed };

export const runningIn = (jobs: Job[]) => jobs.find(({ runningSince }) => runningSince !== null);

const TODAYS_JOBS_HASH = hashKey(TODAYS_JOBS);
const NO_JOBS: Job[] = [];
const lastShown = new WeakMap<
  Outbox,
  { snapshot: Snapshot<Job[]>; actions: readonly Action[]; jobs: Job[] }
>();

/** Today's jobs as the screen shows them. It is worked out once for each change, and an unchanged job keeps its object. */
export function shownJobs({ snapshots, outbox }: Pick<Session, 'snapshots' | 'outbox'>): Job[] {
  const snapshot = snapshots.queries.getQueryCache().get<Snapshot<Job[]>>(TODAYS_JOBS_HASH)?.state.data;
  if (!snapshot) return NO_JOBS;
  const { actions } = outbox.state.getState();
  const last = lastShown.get(outbox);
  if (last?.snapshot === snapshot && last.actions === actions) return last.jobs;
  const unseen = expectedActions(actions).filter((action) => isMissingFrom(TODAYS_JOBS, snapshot, action));
  const jobs = replaceEqualDeep(last?.jobs, applyOverlay(jobsOverlay, snapshot.value, unseen));
  lastShown.set(outbox, { snapshot, actions, jobs });
  return jobs;
}

/** Calls back whenever `shownJobs` may have changed. */
export function watchJobs({ snapshots, outbox }: Session, changed: () => void) {
  const stops = [
    outbox.state.subscribe(changed),
    snapshots.queries.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryHash === TODAYS_JOBS_HASH) changed();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
