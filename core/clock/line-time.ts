import type { Job, JobLine } from '../api/jobs';
import { workedAt } from './countdown';

interface Bookable extends Pick<Job, 'currentLines'> {
  lines: Pick<JobLine, 'id' | 'techId' | 'done'>[];
  approvedLines: Pick<JobLine, 'id'>[];
}

export const hasLine = ({ lines, approvedLines }: Omit<Bookable, 'currentLines'>, lineId: string) =>
  [...lines, ...approvedLines].some(({ id }) => id === lineId);

export const currentLineOf = ({ currentLines }: Pick<Job, 'currentLines'>, techId: string) =>
  currentLines.find((current) => current.techId === techId)?.lineId;

export const withCurrentLine = (currentLines: Job['currentLines'], techId: string, lineId?: string | null) =>
  lineId
    ? [...currentLines.filter((current) => current.techId !== techId), { techId, lineId }]
    : currentLines;

/** A technician's own lines. A helper has none, and so may turn to any. */
export function linesFor<Line extends Pick<JobLine, 'techId'>>(lines: Line[], techId: string): Line[] {
  const own = lines.filter((line) => line.techId === techId);
  return own.length > 0 ? own : lines;
}

/** Where a clock-on that names no line books its time: where they left off, or else their first unfinished line. */
export function lineToResume(job: Bookable, techId: string): string | undefined {
  const current = currentLineOf(job, techId);
  const last = current && hasLine(job, current) ? current : undefined;
  if (last && !job.lines.find(({ id }) => id === last)?.done) return last;
  const theirs = linesFor(job.lines, techId);
  return theirs.find(({ done }) => !done)?.id ?? last ?? theirs[0]?.id;
}

/** The line that a running clock is on. One that was started before jobs had lines is on the first. */
export const runningLineOf = (job: Pick<Job, 'running' | 'currentLines' | 'lines'>, techId: string) =>
  job.running.some((clock) => clock.techId === techId)
    ? (currentLineOf(job, techId) ?? job.lines[0]?.id)
    : undefined;

export const clocksOnLine = (job: Job, lineId: string) =>
  job.running.filter(({ techId }) => runningLineOf(job, techId) === lineId);

/** Everyone's time on one line. */
export const lineWorkedAt = (
  job: Job,
  { id, workedSeconds }: Pick<JobLine, 'id' | 'workedSeconds'>,
  now: number,
) => workedAt({ workedSeconds, running: clocksOnLine(job, id) }, now);
