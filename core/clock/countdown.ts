import type { Job } from '../api/jobs';
import { formatMinutes } from '../text/minutes';
import { dayAt, HOUR, MINUTE, SECOND } from '../time/calendar';
import { counted } from '../text/plural';

export type Timed = Pick<Job, 'plannedMinutes' | 'allottedMinutes' | 'workedSeconds' | 'running'>;

/** Everyone's time on the job. */
export const workedAt = (
  { workedSeconds, running }: Pick<Timed, 'workedSeconds' | 'running'>,
  now: number,
): number =>
  running.reduce(
    (worked, { since }) => worked + Math.max(0, now - Date.parse(since)),
    Math.round(workedSeconds * SECOND),
  );

/** When this technician's own clock started on the job, if it is running. */
export const runningSinceFor = ({ running }: Pick<Job, 'running'>, techId: string): string | null =>
  running.find((clock) => clock.techId === techId)?.since ?? null;

/** The planner may send a job before its hours. Until then there is nothing to overrun, whatever the customer approves. */
export const hasNoTimeYet = ({ plannedMinutes }: Pick<Job, 'plannedMinutes'>) => plannedMinutes === 0;

export const remainingAt = (job: Omit<Timed, 'plannedMinutes'>, now: number): number =>
  job.allottedMinutes * MINUTE - workedAt(job, now);

/** `58:00`, or `1:30:00` from an hour. */
function formatSeconds(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const rest = [Math.floor(seconds / 60) % 60, seconds % 60].map((part) => String(part).padStart(2, '0'));
  return (hours ? [hours, ...rest] : rest).join(':');
}

/** Hours as the trade sells them: `1.0 h`, `0.75 h`. */
export const formatHours = (minutes: number): string => `${(minutes / 60).toFixed(2).replace(/0$/, '')} h`;

/** A length of time to the minute: `40 min`, `1 h 5 min`. */
export const formatLength = (ms: number): string => formatMinutes(Math.round(ms / MINUTE));

const unlessZero = (count: number, unit: string) => (count ? [counted(count, unit)] : []);

/** For speech and screen readers: `1 hour 30 minutes`. */
function spokenDuration(ms: number): string {
  const minutes = Math.floor(ms / MINUTE);
  const parts = [...unlessZero(Math.floor(minutes / 60), 'hour'), ...unlessZero(minutes % 60, 'minute')];
  return parts.join(' ') || 'less than a minute';
}

export interface Countdown {
  /** `58:00`, or `+04:10` in overrun. */
  text: string;
  /** `58 minutes left`, or `4 minutes over`. */
  spoken: string;
  /** `closing` is the last tenth of the allotted time. An `untimed` job has none yet, and counts up. */
  phase: 'ample' | 'closing' | 'overrun' | 'untimed';
  /** The share of the allotted time that is left, from 1 to 0. */
  shareLeft: number;
  /** The worked time, which adds up with `text` to the allotted time. */
  workedText: string;
}

export function countdownAt(job: Timed, now: number): Countdown {
  const allotted = job.allottedMinutes * 60;
  const worked = Math.floor(workedAt(job, now) / SECOND);
  const workedText = formatSeconds(worked);
  if (hasNoTimeYet(job)) {
    return { text: workedText, spoken: 'no time allotted yet', phase: 'untimed', shareLeft: 0, workedText };
  }
  const left = allotted - worked;
  const over = left < 0;
  return {
    text: `${over ? '+' : ''}${formatSeconds(Math.abs(left))}`,
    spoken: `${spokenDuration(Math.abs(left) * SECOND)} ${over ? 'over' : 'left'}`,
    phase: over ? 'overrun' : left * 10 <= allotted ? 'closing' : 'ample',
    shareLeft: left > 0 ? left / allotted : 0,
    workedText,
  };
}

/** A late shift can cross midnight, so a new day alone does not mean that a clock was left on. */
const LONGEST_STINT_PAST_MIDNIGHT = 6 * HOUR;

export const ranOvernight = (startedAt: number, until: number, timeZone: string): boolean =>
  until - startedAt > LONGEST_STINT_PAST_MIDNIGHT && dayAt(startedAt, timeZone) !== dayAt(until, timeZone);

/** Whether the job's clock looks to have been left running since an earlier day. */
export const isForgotten = ({ runningSince }: Pick<Job, 'runningSince'>, now: number, timeZone: string) =>
  runningSince !== null && ranOvernight(Date.parse(runningSince), now, timeZone);

const WARNING_LEAD = 10 * MINUTE;

interface Reminder {
  kind: 'warning' | 'overrun';
  inMs: number;
}

/** The reminders still to come for a job. Each running clock brings them sooner, and with none there are none. */
export function remindersFor(job: Timed, now: number): Reminder[] {
  const rate = job.running.length;
  if (rate === 0 || hasNoTimeYet(job)) return [];
  const remaining = remainingAt(job, now);
  const reminders: Reminder[] = [
    { kind: 'warning', inMs: (remaining - WARNING_LEAD) / rate },
    { kind: 'overrun', inMs: remaining / rate },
  ];
  return reminders.filter(({ inMs }) => inMs >= SECOND);
}
