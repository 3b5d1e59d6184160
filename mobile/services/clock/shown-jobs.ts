import { hashKey, replaceEqualDeep } from '@tanstack/react-query';
import type { Job } from '@workshop/core/api/jobs';
import { toIso } from '@workshop/core/time/calendar';
import { isOpen, withTap } from '@workshop/core/clock/overlay';
import { byOwnClock } from '@workshop/core/clock/own-clock';
import { withTimeRequest } from '@workshop/core/jobs/more-time';
import { withLineEdit } from '@workshop/core/jobs/write-up';
import { expectedActions, tappedAt, type Action, type ActionOf } from '../outbox/action';
import type { Outbox } from '../outbox/outbox';
import type { Session } from '../account/session';
import { applyOverlay, isMissingFrom, TODAYS_JOBS, type Overlay, type Snapshot } from '../snapshots/snapshot';
import { waitingTap } from './intents';

function completed(job: Job, action: ActionOf<'completeJob'>): Job {
  if (job.id !== action.jobId || !isOpen(job) || job.runningSince !== null) return job;
  return { ...job, status: 'complete', carriedOver: false, completedAt: toIso(tappedAt(action)) };
}

function edited(job: Job, { input: { params, body = {} } }: ActionOf<'updateJobLine'>): Job {
  if (job.id !== params.id) return job;
  return {
    ...job,
    lines: job.lines.map((line) => (line.id === params.lineId ? withLineEdit(line, body) : line)),
  };
}

function askedFor(job: Job, action: ActionOf<'askMoreTime'>, techId: string): Job {
  if (job.id !== action.jobId) return job;
  const { id, minutes, reason } = action.input.body;
  const asked = { id, minutes, reason, techId, askedAt: toIso(tappedAt(action)), answer: null };
  return { ...job, timeRequests: withTimeRequest(job.timeRequests, asked) };
}

const jobsOverlay = (techId: string): Overlay<'listJobs'> => ({
  recordClockEvent: (jobs, action) => withTap(jobs, waitingTap(action, techId)),
  completeJob: (jobs, action) => jobs.map((job) => completed(job, action)),
  updateJobLine: (jobs, action) => jobs.map((job) => edited(job, action)),
  askMoreTime: (jobs, action) => jobs.map((job) => askedFor(job, action, techId)),
  joinJob: (jobs, { jobId, shownJob }) =>
    !shownJob || jobs.some(({ id }) => id === jobId) ? jobs : [...jobs, shownJob],
});

export const jobOverlay: Overlay<'getJob'> = { completeJob: completed, updateJobLine: edited };

/** The one of `shownJobs` that the technician is clocked on to. */
export const runningIn = (jobs: Job[]) => jobs.find(({ runningSince }) => runningSince !== null);

const TODAYS_JOBS_HASH = hashKey(TODAYS_JOBS);
const NO_JOBS: Job[] = [];
const lastShown = new WeakMap<
  Outbox,
  { snapshot: Snapshot<Job[]>; actions: readonly Action[]; jobs: Job[] }
>();

/**
 * Today's jobs as the technician's screens show them: with the waiting taps counted, and by their own clock.
 * It is worked out once for each change, and an unchanged job keeps its object.
 */
export function shownJobs({ snapshots, outbox, profile }: Session): Job[] {
  const snapshot = snapshots.queries.getQueryCache().get<Snapshot<Job[]>>(TODAYS_JOBS_HASH)?.state.data;
  if (!snapshot) return NO_JOBS;
  const { actions } = outbox.state.getState();
  const last = lastShown.get(outbox);
  if (last?.snapshot === snapshot && last.actions === actions) return last.jobs;
  const unseen = expectedActions(actions).filter((action) => isMissingFrom(TODAYS_JOBS, snapshot, action));
  const techId = profile.user.id;
  const overlaid = applyOverlay(jobsOverlay(techId), snapshot.value, unseen);
  const jobs = replaceEqualDeep(
    last?.jobs,
    overlaid.map((job) => byOwnClock(job, techId)),
  );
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
