import type { BoardTechnician } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import { MINUTE } from '@workshop/core/time/calendar';
import {
  countdownAt,
  formatHours,
  formatLength,
  isForgotten,
  runningSinceFor,
} from '@workshop/core/clock/countdown';
import { isOpen } from '@workshop/core/clock/overlay';
import { clockTimeAt } from '@workshop/core/clock/typed-times';
import { freeTime, isClockedOn, turnsOf, type DayPlan } from '@workshop/core/jobs/queue';
import { sum } from '@workshop/core/quote/money';
import { counted } from '@workshop/core/text/plural';
import type { hoursOn } from '@workshop/core/time/working-hours';

export const STATE_BADGES = {
  working: { label: 'Working', tone: 'action', icon: 'play' },
  overrun: { label: 'Overrun', tone: 'urgent', icon: 'alarm' },
  forgotten: { label: 'Left running', tone: 'urgent', icon: 'moon' },
  idle: { label: 'Idle', tone: 'recommended', icon: 'pause' },
  free: { label: 'Free', tone: 'ok', icon: 'checkmark-circle' },
} as const;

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

export const tenthsOfHours = (ms: number) => formatHours(Math.round(ms / (6 * MINUTE)) * 6);

/** Someone who has gone home has none, whatever is left on their list. */
export const freeTimeOf = ({ id, day }: BoardTechnician, plan: DayPlan, hours: ReturnType<typeof hoursOn>) =>
  day?.ending === 'ended' ? undefined : freeTime(id, plan, hours);

export const freeWords = (free: number | undefined) =>
  free === undefined ? '' : `${tenthsOfHours(Math.abs(free))} ${free < 0 ? 'overbooked' : 'free'}`;

/** `2 jobs to do, 3.5 h` */
export function workload(techId: string, jobs: Job[], now: number): string {
  const open = jobs.filter(isOpen);
  if (open.length === 0) return 'No jobs to do';
  const left = sum(turnsOf(techId, { jobs, now }).map(({ startsAt, endsAt }) => endsAt - startsAt));
  const count = `${counted(open.length, 'job')} to do`;
  return left >= 3 * MINUTE ? `${count}, ${tenthsOfHours(left)}` : count;
}
