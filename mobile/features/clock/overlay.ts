import type { Job } from '@workshop/core/api/jobs';
import { toIso } from '@workshop/core/calendar';
import { isOpen, withTap } from '@workshop/core/clock/overlay';
import { expectedActions, tappedAt, type ActionOf } from '../../services/outbox/action';
import type { Session } from '../../services/session';
import {
  applyOverlay,
  isMissingFrom,
  type Overlay,
  type Snapshot,
  type SnapshotKey,
} from '../../services/snapshots/snapshot';
import { waitingTap } from './intents';

function completed(job: Job, action: ActionOf<'completeJob'>): Job {
  if (job.id !== action.jobId || !isOpen(job) || job.runningSince !== null) return job;
  return { ...job, status: 'complete', carriedOver: false, completedAt: toIso(tappedAt(action)) };
}

export const jobsOverlay: Overlay<'listJobs'> = {
  recordClockEvent: (jobs, action) => withTap(jobs, waitingTap(action)),
  completeJob: (jobs, action) => jobs.map((job) => completed(job, action)),
};

export const jobOverlay: Overlay<'getJob'> = { completeJob: completed };

/** Today's jobs as the screen shows them, for code that acts on them without drawing them. */
export function shownJobs({ snapshots, outbox }: Pick<Session, 'snapshots' | 'outbox'>): Job[] {
  const key: SnapshotKey = ['listJobs', {}];
  const snapshot = snapshots.queries.getQueryData<Snapshot<Job[]>>(key);
  if (!snapshot) return [];
  const missing = expectedActions(outbox.actions).filter((action) => isMissingFrom(key, snapshot, action));
  return applyOverlay(jobsOverlay, snapshot.value, missing);
}
