import type { ClockEventInput } from '../api/clock';
import type { Job } from '../api/jobs';
import { SECOND, toIso } from '../calendar';
import { workedAt } from './countdown';

/** A tap that is still on the phone, with its time in server time. */
export type WaitingTap = Pick<ClockEventInput, 'id' | 'jobId' | 'type' | 'reason'> & { at: number };

export const isOpen = ({ status }: Pick<Job, 'status'>): boolean =>
  status !== 'complete' && status !== 'cancelled';

function stopped(job: Job, at: number, how: Pick<Job, 'pauseReason' | 'clockedOff'>): Job {
  if (job.runningSince === null) return job;
  return { ...job, ...how, status: 'paused', runningSince: null, workedSeconds: workedAt(job, at) / SECOND };
}

function afterTap(job: Job, { jobId, type, reason = null, at }: WaitingTap): Job {
  if (type !== 'on') {
    return job.id === jobId ? stopped(job, at, { pauseReason: reason, clockedOff: type === 'off' }) : job;
  }
  if (job.id !== jobId) return stopped(job, at, { pauseReason: null, clockedOff: false });
  if (job.runningSince !== null || !isOpen(job)) return job;
  return { ...job, status: 'in_progress', runningSince: toIso(at), pauseReason: null, clockedOff: false };
}

/**
 * One technician's jobs as they will be once the tap arrives. If only its answer was lost, the jobs
 * have it already. Jobs that it does not change keep their identity, so their cards are not drawn again.
 */
export const withTap = (jobs: Job[], tap: WaitingTap): Job[] =>
  jobs.some((job) => job.recentEventIds.includes(tap.id)) ? jobs : jobs.map((job) => afterTap(job, tap));
