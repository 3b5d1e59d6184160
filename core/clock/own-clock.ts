import type { Job } from '../api/jobs';
import { runningSinceFor } from './countdown';
import { currentLineOf } from './line-time';

const UNNAMED = 'Another technician';

type Staffed = Pick<Job, 'lines' | 'helpers'>;

const hasNotBegun = (job: Pick<Job, 'currentLines'>, techId: string) => !currentLineOf(job, techId);

/**
 * A job with `status`, `runningSince` and `pauseReason` following one technician's own clock, so that what a colleague
 * has done on it changes nothing about what they can do. `running` still has everyone, as the countdown needs.
 */
export function byOwnClock(job: Job, techId: string): Job {
  const runningSince = runningSinceFor(job, techId);
  if (runningSince !== null) return runningSince === job.runningSince ? job : { ...job, runningSince };
  const technicians = techniciansOf(job);
  const isShared = technicians.length > 1 && technicians.some(({ id }) => id === techId);
  if (job.runningSince === null && !(isShared && job.status === 'paused')) return job;
  const ownReason = job.pauses.find((pause) => pause.techId === techId)?.reason;
  const status = !ownReason && hasNotBegun(job, techId) ? 'allocated' : 'paused';
  // A wait for parts or authority holds up the whole job, but a colleague's break is theirs alone.
  const pauseReason = ownReason ?? (job.pauseReason === 'break' ? null : job.pauseReason);
  return { ...job, runningSince, status, pauseReason };
}

/** The names of everyone but this user who is clocked on to the job. */
export const othersClockedOn = (job: Staffed & Pick<Job, 'running'>, userId: string): string[] =>
  job.running
    .filter(({ techId }) => techId !== userId)
    .map(({ techId }) => techniciansOf(job).find(({ id }) => id === techId)?.name ?? UNNAMED);

/** Everyone who has a line on the job or helps with it, once each. */
export function techniciansOf({ lines, helpers }: Staffed) {
  const names = new Map([
    ...lines.flatMap(({ techId, techName }) => (techId ? [[techId, techName] as const] : [])),
    ...helpers.map(({ id, name }) => [id, name] as const),
  ]);
  return [...names].map(([id, name]) => ({ id, name: name ?? UNNAMED }));
}

/** What to know of the others on a shared job before completing it for them too, a sentence each. */
export function othersUnfinished(job: Staffed & Pick<Job, 'currentLines'>, userId: string): string[] {
  const technicians = techniciansOf(job);
  if (technicians.length < 2) return [];
  return technicians.flatMap(({ id, name }) => {
    const codes = job.lines.filter(({ techId, done }) => techId === id && !done).map(({ code }) => code);
    if (id === userId || (!hasNotBegun(job, id) && codes.length === 0)) return [];
    const lack = hasNotBegun(job, id)
      ? 'has clocked no time on this job'
      : `has not marked ${codes.length > 1 ? 'lines' : 'line'} ${codes.join(', ')} done`;
    return `${name} ${lack}, and the job will be complete for them too.`;
  });
}

export const stillClockedOn = (names: string[]) =>
  `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} still clocked on, and must clock off first.`;
