import type { PauseReason } from '../api/jobs';
import type { Span } from '../clock/corrections';
import { ranOvernight } from '../clock/countdown';
import { pauseReasons, type Interval } from '../clock/intervals';

export const dayEventTypes = ['start', 'activity', 'end'] as const;
export const spanKinds = ['job', 'activity', 'idle'] as const;

/** A tap that is about the day and not a job. `start` also ends an activity. */
export interface DayMark {
  sequence: number;
  type: (typeof dayEventTypes)[number];
  activity: string | null;
  at: number;
}

export type JobTime = Pick<Interval, 'sequence' | 'jobId' | 'startedAt' | 'endedAt' | 'stop'> & {
  /** When the job was clocked off, if it had been paused first. */
  waitEndedAt?: number;
};

export interface Doing {
  kind: (typeof spanKinds)[number];
  /** The job that is worked on, or whose pause has the `reason`. */
  jobId: string | null;
  activity: string | null;
  reason: PauseReason | null;
}

/** One that is still going on ends at `Infinity`. */
export type DaySpan = Doing & Span;

export const IDLE: Doing = { kind: 'idle', jobId: null, activity: null, reason: null };

export const onActivity = (activity: string | null): Doing => ({ ...IDLE, kind: 'activity', activity });

/** From `at`, the technician is doing this, or has gone. */
interface Turn {
  at: number;
  doing: Doing | null;
  /** When it gives way to idle time, unless the next turn comes first. */
  until?: number;
}

function afterMark({ type, activity }: DayMark): Doing | null {
  if (type === 'end') return null;
  return type === 'activity' ? onActivity(activity) : IDLE;
}

function afterJob({ jobId, stop }: JobTime): Doing {
  const reason = pauseReasons.find((each) => each === stop);
  return reason ? { ...IDLE, jobId, reason } : IDLE;
}

const timeOf = (entry: JobTime | DayMark) => ('at' in entry ? entry.at : entry.startedAt);

function turnsOf(entries: (JobTime | DayMark)[], now: number, timeZone: string): Turn[] {
  const turns: Turn[] = [];
  let busyUntil = -Infinity;
  for (const entry of entries.sort((a, b) => timeOf(a) - timeOf(b) || a.sequence - b.sequence)) {
    if ('at' in entry) {
      // Job time comes first, so a mark that a corrected job has grown over waits for the job's end.
      turns.push({ at: Math.max(entry.at, busyUntil), doing: afterMark(entry) });
      continue;
    }
    const { jobId, startedAt, endedAt } = entry;
    // A clock that was left on counts for nothing until someone says when work stopped.
    busyUntil = endedAt ?? (ranOvernight(startedAt, now, timeZone) ? startedAt : Infinity);
    turns.push(
      { at: startedAt, doing: { ...IDLE, kind: 'job', jobId } },
      { at: busyUntil, doing: afterJob(entry), until: entry.waitEndedAt },
    );
  }
  return turns.filter(({ at }) => at !== Infinity);
}

/** What a technician's own clockings say that they did, in order and with no overlaps. */
export function spansOf(entries: (JobTime | DayMark)[], now: number, timeZone: string): DaySpan[] {
  return turnsOf([...entries], now, timeZone).flatMap(({ at, doing, until = Infinity }, index, turns) => {
    const endedAt = turns[index + 1]?.at ?? Infinity;
    if (!doing) return [];
    const idleFrom = Math.min(Math.max(at, until), endedAt);
    return [
      { startedAt: at, endedAt: idleFrom, ...doing },
      { startedAt: idleFrom, endedAt, ...IDLE },
    ].filter((span) => span.endedAt > span.startedAt);
  });
}

const FIELDS = ['kind', 'jobId', 'activity', 'reason'] as const;

/** Makes one span of neighbours that are alike, such as two lines of a job. */
export function joinAlike(spans: DaySpan[]): DaySpan[] {
  const joined: DaySpan[] = [];
  for (const span of spans) {
    const last = joined.at(-1);
    if (last?.endedAt === span.startedAt && FIELDS.every((field) => last[field] === span[field]))
      joined[joined.length - 1] = { ...last, endedAt: span.endedAt };
    else joined.push(span);
  }
  return joined;
}

export const lengthAt = ({ startedAt, endedAt }: Span, now: number) =>
  Math.max(0, (endedAt === Infinity ? now : endedAt) - startedAt);
