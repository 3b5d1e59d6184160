import type { Job } from '../api/jobs';
import { runningSinceFor } from './countdown';

const UNNAMED = 'Another technician';

/** Whether the technician's lines have no finished time on them. */
const hasNotBegun = ({ lines }: Pick<Job, 'lines'>, techId: string) =>
  lines.every((line) => line.techId !== techId || line.workedSeconds === 0);

/**
 * A job with `status`, `runningSince` and `pauseReason` following one technician's own clock, so that what a colleague
 * has done on it changes nothing about what they can do. `running` still has everyone, as the countdown needs.
 */
export function byOwnClock(job: Job, techId: string): Job {
  const runningSince = runningSinceFor(job, techId);
  if (runningSince !== null) return runningSince === job.runningSince ? job : { ...job, runningSince };
  const isShared = job.lines.some((line) => line.techId === techId) && techniciansOf(job).length > 1;
  if (job.runningSince === null && !(isShared && job.status === 'paused')) return job;
  const ownReason = job.pauses.find((pause) => pause.techId === techId)?.reason;
  const status = !ownReason && hasNotBegun(job, techId) ? 'allocated' : 'paused';
  // A wait for parts or authority holds up the whole job, but a colleague's break is theirs alone.
  const pauseReason = ownReason ?? (job.pauseReason === 'break' ? null : job.pauseReason);
  return { ...job, runningSince, status, pauseReason };
}

/** The names of everyone but this user who is clocked on to the job. */
export const othersClockedOn = (
  { running, lines }: Pick<Job, 'running' | 'lines'>,
  userId: string,
): string[] =>
  running
    .filter(({ techId }) => techId !== userId)
    .map(({ techId }) => lines.find((line) => line.techId === techId)?.techName ?? UNNAMED);

/** Everyone who has a line on the job, once each. */
export function techniciansOf({ lines }: Pick<Job, 'lines'>) {
  const names = new Map(
    lines.flatMap(({ techId, techName }) => (techId ? [[techId, techName] as const] : [])),
  );
  return [...names].map(([id, name]) => ({ id, name: name ?? UNNAMED }));
}

/** On a shared job, the names of everyone but this user who has clocked no time on it. */
export function othersYetToStart(job: Pick<Job, 'lines'>, userId: string): string[] {
  const technicians = techniciansOf(job);
  if (technicians.length < 2) return [];
  return technicians.filter(({ id }) => id !== userId && hasNotBegun(job, id)).map(({ name }) => name);
}

export const stillClockedOn = (names: string[]) =>
  `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} still clocked on, and must clock off first.`;
