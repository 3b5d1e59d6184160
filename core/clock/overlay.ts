import type { ClockEventInput, Timeline, WorkedInterval } from '../api/clock';
import type { Job } from '../api/jobs';
import { SECOND, toIso, toIsoOrNull } from '../time/calendar';
import { workedAt } from './countdown';
import { deriveIntervals } from './intervals';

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

/** A job's intervals with the technician's waiting taps, on this job or another, added at the end. */
export function intervalsWithTaps(
  { intervals, recentEventIds }: Timeline,
  taps: readonly WaitingTap[],
  { jobId, techId, techName }: Pick<WorkedInterval, 'jobId' | 'techId' | 'techName'>,
): WorkedInterval[] {
  const last = intervals.filter((interval) => interval.techId === techId).at(-1);
  const countedUntil = last ? Date.parse(last.endedAt ?? last.startedAt) : -Infinity;
  const events = taps
    .filter(({ id, at }) => at >= countedUntil && !recentEventIds.includes(id))
    .map((tap, sequence) => ({ ...tap, sequence, reason: tap.reason ?? null, leavesJobId: null, flags: [] }));
  const open =
    last?.endedAt === null ? { ...last, sequence: 0, startedAt: countedUntil, endedAt: null } : undefined;
  const added = deriveIntervals(events, open)
    .filter((interval) => interval.jobId === jobId)
    .map((one) => ({
      ...one,
      techId,
      techName,
      startedAt: toIso(one.startedAt),
      endedAt: toIsoOrNull(one.endedAt),
    }));
  return [...intervals.filter(({ id }) => id !== open?.id), ...added];
}
