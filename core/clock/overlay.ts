import type { ClockEventInput, Timeline, WorkedInterval } from '../api/clock';
import type { Job, JobLine } from '../api/jobs';
import { SECOND, toIso, toIsoOrNull } from '../time/calendar';
import { runningSinceFor, workedAt } from './countdown';
import { deriveIntervals } from './intervals';
import { hasLine, lineToResume, runningLineOf, withCurrentLine } from './line-time';

/** A tap that is still on the phone, with its time in server time. */
export type WaitingTap = Pick<ClockEventInput, 'id' | 'jobId' | 'lineId' | 'type' | 'reason'> & {
  techId: string;
  at: number;
};

export const isOpen = ({ status }: Pick<Job, 'status'>): boolean =>
  status !== 'complete' && status !== 'cancelled';

type Stopped = Pick<Job, 'pauseReason' | 'clockedOff'>;
const NO_REASON: Stopped = { pauseReason: null, clockedOff: false };

/** The job's `pauses` once this technician has stopped for this reason, or has none. */
export const withPause = (
  pauses: Job['pauses'],
  techId: string,
  reason: Job['pauseReason'],
): Job['pauses'] => [
  ...pauses.filter((pause) => pause.techId !== techId),
  ...(reason ? [{ techId, reason }] : []),
];

/** A job is in progress while anyone's clock runs on it. */
function withClocks(job: Job, running: Job['running'], stopped = NO_REASON): Job {
  const [earliest] = running;
  return earliest
    ? { ...job, ...NO_REASON, running, runningSince: earliest.since, status: 'in_progress' }
    : { ...job, ...stopped, running, runningSince: null, status: 'paused' };
}

function stop(job: Job, { techId, at }: WaitingTap, how = NO_REASON): Job {
  const own = job.running.filter((clock) => clock.techId === techId);
  if (own.length === 0) return job;
  const workedSeconds = workedAt({ ...job, running: own }, at) / SECOND;
  const others = job.running.filter((clock) => clock.techId !== techId);
  const book = <Line extends Pick<JobLine, 'id' | 'workedSeconds'>>(line: Line) =>
    line.id === runningLineOf(job, techId)
      ? { ...line, workedSeconds: workedAt({ ...line, running: own }, at) / SECOND }
      : line;
  const booked = { workedSeconds, lines: job.lines.map(book), approvedLines: job.approvedLines.map(book) };
  const pauses = withPause(job.pauses, techId, how.pauseReason);
  return withClocks({ ...job, ...booked, pauses }, others, how);
}

/** Starts the technician's clock, or moves it to another line. */
function start(before: Job, tap: WaitingTap): Job {
  const { techId, at } = tap;
  const named = tap.lineId && hasLine(before, tap.lineId) ? tap.lineId : undefined;
  const staysOn =
    runningSinceFor(before, techId) !== null && (!named || named === runningLineOf(before, techId));
  if (staysOn || !isOpen(before)) return before;
  const job = stop(before, tap);
  const currentLines = withCurrentLine(job.currentLines, techId, named ?? lineToResume(job, techId));
  return withClocks(
    { ...job, currentLines, pauses: withPause(job.pauses, techId, null) },
    [...job.running, { techId, since: toIso(at) }].sort((a, b) => Date.parse(a.since) - Date.parse(b.since)),
  );
}

function afterTap(job: Job, tap: WaitingTap): Job {
  const { jobId, type, reason = null } = tap;
  if (type !== 'on')
    return job.id === jobId ? stop(job, tap, { pauseReason: reason, clockedOff: type === 'off' }) : job;
  return job.id === jobId ? start(job, tap) : stop(job, tap);
}

/**
 * One technician's jobs as they will be once the tap arrives. If only its answer was lost, the jobs
 * have it already. Jobs that it does not change keep their identity, so their cards are not drawn again.
 */
export const withTap = (jobs: Job[], tap: WaitingTap): Job[] =>
  jobs.some((job) => job.recentEventIds.includes(tap.id)) ? jobs : jobs.map((job) => afterTap(job, tap));

const NOT_KNOWN_HERE = { leavesJobId: null, flags: [] };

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
    .map((tap, sequence) => ({
      ...tap,
      ...NOT_KNOWN_HERE,
      sequence,
      lineId: tap.lineId ?? last?.lineId ?? null,
      reason: tap.reason ?? null,
    }));
  const open =
    last?.endedAt === null ? { ...last, sequence: 0, startedAt: countedUntil, endedAt: null } : undefined;
  const added = deriveIntervals(events, open)
    .filter((interval) => interval.jobId === jobId)
    .map((one) => ({
      ...one,
      techId,
      techName,
      nextStartedAt: null,
      startedAt: toIso(one.startedAt),
      endedAt: toIsoOrNull(one.endedAt),
    }));
  return [...intervals.filter(({ id }) => id !== open?.id), ...added].map((interval) => {
    if (interval.techId !== techId || interval.nextStartedAt !== null) return interval;
    const next = events.find(({ type, at }) => type === 'on' && at >= Date.parse(interval.endedAt ?? ''));
    return next ? { ...interval, nextStartedAt: toIso(next.at) } : interval;
  });
}

/**
 * When the gap after an interval ended, given the job's later intervals. A break is the technician's, and ends when they
 * start any job. Any other wait is the job's, and on a shared job lasts until they come back to it.
 */
export function resumedAfter({ stop, techId, nextStartedAt }: WorkedInterval, later: WorkedInterval[]) {
  if (stop === 'break') return nextStartedAt ?? undefined;
  return (later.find((interval) => interval.techId === techId) ?? later[0])?.startedAt;
}
