import type { BoardTechnician } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import { dayAt, MINUTE } from '@workshop/core/time/calendar';
import { formatHours, formatLength, isForgotten, remainingAt } from '@workshop/core/clock/countdown';
import { isOpen } from '@workshop/core/clock/overlay';
import { sum } from '@workshop/core/quote/money';
import { counted } from '@workshop/core/text/plural';

export const STANDINGS = {
  working: { label: 'Working', tone: 'action', icon: 'play' },
  overrun: { label: 'Overrun', tone: 'urgent', icon: 'alarm' },
  forgotten: { label: 'Left running', tone: 'urgent', icon: 'moon' },
  idle: { label: 'Idle', tone: 'recommended', icon: 'pause' },
  free: { label: 'Free', tone: 'ok', icon: 'checkmark-circle' },
} as const;

/** Idle is off the clock with work waiting; free is having none left. */
export function standingOf(jobs: Job[], now: number, timeZone: string): keyof typeof STANDINGS {
  const running = jobs.find(({ runningSince }) => runningSince !== null);
  if (!running) return jobs.some(isOpen) ? 'idle' : 'free';
  if (isForgotten(running, now, timeZone)) return 'forgotten';
  return remainingAt(running, now) < 0 ? 'overrun' : 'working';
}

export function offTheClock({ lastStoppedAt }: BoardTechnician, now: number, timeZone: string): string {
  const stopped = lastStoppedAt === null ? undefined : Date.parse(lastStoppedAt);
  if (stopped === undefined || dayAt(stopped, timeZone) !== dayAt(now, timeZone))
    return 'Not clocked on today';
  return `Off the clock for ${formatLength(Math.max(0, now - stopped))}`;
}

/** `2 jobs to do, 3.5 h` */
export function workload(jobs: Job[], now: number): string {
  const open = jobs.filter(isOpen);
  if (open.length === 0) return 'No jobs to do';
  const tenths = Math.round(sum(open.map((job) => Math.max(0, remainingAt(job, now)))) / (6 * MINUTE));
  const count = `${counted(open.length, 'job')} to do`;
  return tenths ? `${count}, ${formatHours(tenths * 6)}` : count;
}
