import { overlaps, type Span } from '../clock/corrections';
import { IDLE, onActivity, type DayMark, type DaySpan, type Doing } from './spans';

export const dayCorrectionTypes = ['start', 'end', 'activity', 'idle', 'away'] as const;

/** A controller's word on a day. Like a job's correction it names times, not events, so it holds when late ones arrive. */
export interface DayCorrection extends Span {
  sequence: number;
  /** `start` and `end` move that edge of the day from `wasAt`, and have no length. The rest say what a stretch was. */
  type: (typeof dayCorrectionTypes)[number];
  activity: string | null;
  wasAt: number | null;
}

const outside = (span: DaySpan, cut: Span): DaySpan[] =>
  overlaps(span, cut)
    ? [
        { ...span, endedAt: cut.startedAt },
        { ...span, startedAt: cut.endedAt },
      ].filter(({ startedAt, endedAt }) => endedAt > startedAt)
    : [span];

/** Job time is corrected on its job, and never here. */
const clear = (spans: DaySpan[], stretch: Span) =>
  spans.flatMap((span) => (span.kind === 'job' ? span : outside(span, stretch)));

function fillGaps(spans: DaySpan[], { startedAt, endedAt }: Span, doing: Doing): DaySpan[] {
  const gaps = spans.reduce(
    (left, span) => left.flatMap((gap) => outside(gap, span)),
    endedAt > startedAt ? [{ startedAt, endedAt, ...doing }] : [],
  );
  return [...spans, ...gaps].sort((a, b) => a.startedAt - b.startedAt);
}

function correct(spans: DaySpan[], correction: DayCorrection): DaySpan[] {
  const { type, activity, startedAt: at, wasAt } = correction;
  if (wasAt !== null) {
    const moved = { startedAt: Math.min(at, wasAt), endedAt: Math.max(at, wasAt) };
    const lengthens = type === 'start' ? at < wasAt : at > wasAt;
    return lengthens ? fillGaps(spans, moved, IDLE) : clear(spans, moved);
  }
  const cleared = clear(spans, correction);
  return type === 'away'
    ? cleared
    : fillGaps(cleared, correction, type === 'idle' ? IDLE : onActivity(activity));
}

export const applyDayCorrections = (spans: DaySpan[], corrections: readonly DayCorrection[]) =>
  [...corrections].sort((a, b) => a.sequence - b.sequence).reduce(correct, spans);

/** Giving a day its end also does what End day would have done, so an activity that was left on runs up to it. */
export const endsGiven = (corrections: readonly DayCorrection[]): DayMark[] =>
  corrections.flatMap(({ type, sequence, endedAt, wasAt }) =>
    type === 'end' ? { type, sequence, activity: null, at: Math.max(endedAt, wasAt ?? endedAt) } : [],
  );
