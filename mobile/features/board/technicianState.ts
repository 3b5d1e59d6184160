import type { BoardTechnician } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import { MINUTE } from '@workshop/core/time/calendar';
import {
  countdownAt,
  formatHours,
  formatLength,
  isForgotten,
  remainingAt,
  runningSinceFor,
} from '@workshop/core/clock/countdown';
import { isOpen } from '@workshop/core/clock/overlay';
import { clockTimeAt } from '@workshop/core/clock/typed-times';
import { sum } from '@workshop/core/quote/money';
import { counted } from '@workshop/core/text/plural';

export const STATE_BADGES = {
  working: { label: 'Working', tone: 'action', icon: 'play' },
  overrun: { label: 'Overrun', tone: 'urgent', icon: 'alarm' },
  forgotten: { label: 'Left running', tone: 'urgent', icon: 'moon' },
  idle: { label: 'Idle', tone: 'recommended', icon: 'pause' },
  free: { label: 'Free', tone: 'ok', icon: 'checkmark-circle' },
} as const;

export const isClockedOn = (job: Job, techId: string) => runningSinceFor(job, techId) !== null;

/** Idle is off the clock with work waiting; free is having none left. */
export function stateOf(
  techId: string,
  jobs: Job[],
  now: number,
  timeZone: string,
): keyof typeof STATE_BADGES {
  const running = jobs.find((job) => isClockedOn(job, techId));
  if (!running) return jobs.some(isOpen) ? 'idle' : 'free';
  if (isForgotten({ runningSince: runningSinceFor(running, techId) }, now, timeZone)) return 'forgotten';
  return countdownAt(running, now).phase === 'overrun' ? 'overrun' : 'working';
}

/** Other time, or having gone home, says more than Idle or Free. */
export function dayBadge({ day }: BoardTechnician) {
  const current = day?.spans.at(-1);
  if (day?.ending === 'ended') return { label: 'Day ended', tone: 'quiet', icon: 'home' } as const;
  if (day?.ending !== 'open' || current?.kind !== 'activity') return undefined;
  return { label: current.label, tone: 'quiet', icon: 'time' } as const;
}

export function offTheClock({ day }: BoardTechnician, now: number, timeZone: string): string {
  if (!day) return 'Not clocked on today';
  if (day.endedAt) return `Left at ${clockTimeAt(day.endedAt, timeZone)}`;
  const current = day.spans.at(-1);
  const since = Date.parse((current ?? day).startedAt);
  if (current?.kind === 'activity') return `Since ${clockTimeAt(since, timeZone)}`;
  return `Off the clock for ${formatLength(Math.max(0, now - since))}`;
}

/** Of a shared job's time left, a technician has only what is left of their own lines. */
function timeLeftFor(techId: string, job: Job, now: number): number {
  const theirs = job.lines.filter((line) => line.techId === techId);
  const left = Math.max(0, remainingAt(job, now));
  if (theirs.length === job.lines.length) return left;
  const approved = job.allocatedTechId === techId ? job.approvedMinutes : 0;
  const allottedMinutes = approved + sum(theirs.map(({ minutes }) => minutes));
  const workedSeconds = sum(theirs.map((line) => line.workedSeconds));
  const running = job.running.filter((clock) => clock.techId === techId);
  return Math.min(left, Math.max(0, remainingAt({ allottedMinutes, workedSeconds, running }, now)));
}

/** `2 jobs to do, 3.5 h` */
export function workload(techId: string, jobs: Job[], now: number): string {
  const open = jobs.filter(isOpen);
  if (open.length === 0) return 'No jobs to do';
  const tenths = Math.round(sum(open.map((job) => timeLeftFor(techId, job, now))) / (6 * MINUTE));
  const count = `${counted(open.length, 'job')} to do`;
  return tenths ? `${count}, ${formatHours(tenths * 6)}` : count;
}
