import { dayAt, HOUR, type Day } from '../time/calendar';
import type { CalendarDay } from '../time/periods';
import { applyDayCorrections, endsGiven, type DayCorrection } from './corrections';
import { joinAlike, lengthAt, spansOf, type DayMark, type DaySpan, type JobTime } from './spans';
import { withWaits, type StopTap } from './waits';

/** A late shift can be between jobs at midnight. Any longer without a clocking, and the technician had gone home. */
export const LONGEST_GAP_OVER_MIDNIGHT = 2 * HOUR;

/** `assumed` is a day that nobody ended, which stops at its last clocking. */
export const endings = ['open', 'ended', 'assumed'] as const;

/** One technician's records for some days, reaching `LONGEST_GAP_OVER_MIDNIGHT` beyond them on each side. */
export interface DayLedger {
  intervals: readonly JobTime[];
  stopTaps: readonly StopTap[];
  events: readonly DayMark[];
  corrections: readonly DayCorrection[];
}

export interface WorkingDay {
  day: Day;
  startedAt: number;
  /** `Infinity` while the day is open. */
  endedAt: number;
  ending: (typeof endings)[number];
  /** In order, with no overlaps. A gap is time away, between End day and a return. */
  spans: DaySpan[];
}

function cutToDay(
  { day, since, until }: CalendarDay,
  touching: DaySpan[],
  corrections: readonly DayCorrection[],
  now: number,
): WorkingDay | undefined {
  const own: DaySpan[] = [];
  let lastClocking: number | undefined;
  for (const span of touching) {
    const length = lengthAt(span, now);
    const outlastsDay = span.startedAt + length >= until;
    const overMidnight = span.startedAt < since || outlastsDay;
    if (span.kind === 'job' || !overMidnight || length <= LONGEST_GAP_OVER_MIDNIGHT)
      own.push({
        ...span,
        startedAt: Math.max(span.startedAt, since),
        endedAt: outlastsDay ? until : span.endedAt,
      });
    else if (span.startedAt >= since) lastClocking = span.startedAt;
  }
  const ownCorrections = corrections.filter(({ startedAt }) => startedAt >= since && startedAt < until);
  const spans = joinAlike(applyDayCorrections(own, ownCorrections));
  const startedAt = spans[0]?.startedAt ?? lastClocking;
  if (startedAt === undefined) return undefined;
  const endedAt = spans.at(-1)?.endedAt ?? startedAt;
  const closed = lastClocking !== undefined && endedAt <= lastClocking ? 'assumed' : 'ended';
  return { day, startedAt, endedAt, ending: endedAt === Infinity ? 'open' : closed, spans };
}

/** Clocking off a job that was paused on an earlier day does not begin a working day. */
function withinItsShift(time: JobTime, timeZone: string): JobTime {
  const { endedAt, waitEndedAt } = time;
  if (endedAt === null || waitEndedAt === undefined) return time;
  const sameShift =
    waitEndedAt - endedAt <= LONGEST_GAP_OVER_MIDNIGHT ||
    dayAt(endedAt, timeZone) === dayAt(waitEndedAt, timeZone);
  return sameShift ? time : { ...time, waitEndedAt: undefined };
}

/** Those of these consecutive days on which the technician was in. Time counts on the calendar day that it falls in. */
export function workingDays(
  { intervals, stopTaps, events, corrections }: DayLedger,
  days: readonly CalendarDay[],
  now: number,
  timeZone: string,
): WorkingDay[] {
  const jobTimes = withWaits(intervals, stopTaps).map((time) => withinItsShift(time, timeZone));
  const spans = spansOf([...jobTimes, ...events, ...endsGiven(corrections)], now, timeZone);
  let [first, next] = [0, 0];
  return days.flatMap((day) => {
    if (day.since > now) return [];
    while ((spans[first]?.endedAt ?? Infinity) <= day.since) first++;
    while ((spans[next]?.startedAt ?? Infinity) < day.until) next++;
    return cutToDay(day, spans.slice(first, next), corrections, now) ?? [];
  });
}
