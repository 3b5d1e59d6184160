import type { ClockEventInput } from '../api/clock';
import type { Job } from '../api/jobs';
import { SECOND, toIso } from '../calendar';
import { workedAt } from './countdown';

export const isOpen = ({ status }: Pick<Job, 'status'>): boolean =>
  status !== 'complete' && status !== 'cancelled';

const timeOf = ({ stoppedAt, deviceTime, clockOffset = 0 }: ClockEventInput): number =>
  stoppedAt ? Date.parse(stoppedAt) : Math.round(Date.parse(deviceTime) + clockOffset);

function stopped(job: Job, at: number, how: Pick<Job, 'pauseReason' | 'clockedOff'>): Job {
  if (job.runningSince === null) return job;
  return { ...job, ...how, status: 'paused', runningSince: null, workedSeconds: workedAt(job, at) / SECOND };
}

function afterTap(job: Job, tap: ClockEventInput): Job {
  const at = timeOf(tap);
  if (tap.type !== 'on') {
    const pauseReason = tap.type === 'pause' ? (tap.reason ?? null) : null;
    return job.id === tap.jobId ? stopped(job, at, { pauseReason, clockedOff: tap.type === 'off' }) : job;
  }
  if (job.id !== tap.jobId) return stopped(job, at, { pauseReason: null, clockedOff: false });
  if (job.runningSince !== null || !isOpen(job)) return job;
  return { ...job, status: 'in_progress', runningSince: toIso(at), pauseReason: null, clockedOff: false };
}

/**
 * One technician's jobs as they will be once the waiting taps arrive. A tap whose answer was lost
 * is already in the snapshot, and so is every tap before it, because they are sent in order.
 * Jobs that no tap changes keep their identity, so their cards are not drawn again.
 */
export function withWaitingTaps(jobs: Job[], waiting: readonly ClockEventInput[]): Job[] {
  const arrived = new Set(jobs.flatMap((job) => job.recentEventIds));
  const firstUnseen = waiting.map((tap) => arrived.has(tap.id)).lastIndexOf(true) + 1;
  const unseen = waiting.slice(firstUnseen);
  return unseen.length ? jobs.map((job) => unseen.reduce(afterTap, job)) : jobs;
}
