import { DAY } from '../time/calendar';
import type { Interval, Stop } from './intervals';

/** The most that a controller can enter, or accept, as one stretch of work. */
export const LONGEST_STRETCH = DAY;

export interface Span {
  startedAt: number;
  endedAt: number;
}

/**
 * A controller's word on a stretch of one technician's time. It names times, not events, so it
 * still holds when late events reshape the interval that it was made against.
 */
export interface Correction extends Span {
  id: string;
  sequence: number;
  jobId: string;
  lineId: string | null;
  /** The times that it replaces; null when it adds time that was never clocked. */
  was: Span | null;
  stop: Stop;
}

export const overlaps = (interval: Pick<Interval, 'startedAt' | 'endedAt'>, span: Span): boolean =>
  Math.max(interval.startedAt, span.startedAt) < Math.min(interval.endedAt ?? Infinity, span.endedAt);

/** What is left of an interval outside a span. When that is two pieces, the later takes `laterId`. */
function outside(interval: Interval, span: Span, laterId: string): Interval[] {
  const { startedAt, endedAt } = interval;
  if (startedAt >= span.startedAt && endedAt !== null && endedAt <= span.endedAt) return [];
  if (!overlaps(interval, span)) return [interval];
  const pieces: Interval[] = [];
  if (startedAt < span.startedAt) pieces.push({ ...interval, endedAt: span.startedAt, stop: 'switched' });
  if ((endedAt ?? Infinity) > span.endedAt) {
    pieces.push({ ...interval, id: pieces.length ? laterId : interval.id, startedAt: span.endedAt });
  }
  return pieces;
}

function correct(intervals: Interval[], correction: Correction): Interval[] {
  const { id, sequence, jobId, lineId, was, startedAt, endedAt, stop } = correction;
  const remaining = intervals.flatMap((interval) =>
    was && interval.jobId === jobId ? outside(interval, was, `${id}.1`) : interval,
  );
  if (startedAt === endedAt) return remaining;
  return [
    ...remaining.flatMap((interval) => outside(interval, correction, `${id}.2`)),
    { id, sequence, jobId, lineId, startedAt, endedAt, stop, flags: [], corrected: true },
  ];
}

/** Lays corrections over derived intervals, oldest first. One that starts and ends together removes its interval. */
export const applyCorrections = (intervals: Interval[], corrections: readonly Correction[]): Interval[] =>
  [...corrections]
    .sort((a, b) => a.sequence - b.sequence)
    .reduce(correct, intervals)
    .sort((a, b) => a.startedAt - b.startedAt || a.sequence - b.sequence);
