import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closedMs, deriveIntervals, pauseReasons } from '../clock/intervals';
import { sum } from '../quote/money';
import { HOUR, SECOND } from '../time/calendar';
import { calendarDays } from '../time/periods';
import { defaultActivities } from './activities';
import { hoursOf } from './hours';
import { ledgerOf, withDayMark, withJobTap } from './overlay';
import { restOf } from './words';
import { workingDays } from './working-day';

const ZONE = 'Europe/London';
// The clocks go forward on the second day.
const DAYS = calendarDays({ from: '2027-03-27', to: '2027-03-29' }, ZONE);
const NOW = DAYS[2].since + 12 * HOUR;

const moment = fc.integer({ min: DAYS[0].since, max: DAYS[2].since });
const activity = fc.constantFrom('lunch', 'cleaning');
const anyTap = fc.oneof(
  fc.record({ type: fc.constantFrom('on', 'on', 'off'), jobId: fc.constantFrom('A', 'B'), at: moment }),
  fc.record({
    type: fc.constant('pause'),
    jobId: fc.constant('A'),
    reason: fc.constantFrom(...pauseReasons),
    at: moment,
  }),
  fc.record({ type: fc.constantFrom('start', 'end'), at: moment }),
  fc.record({ type: fc.constant('activity'), activity, at: moment }),
);
const anyTaps = fc.uniqueArray(anyTap, { maxLength: 40, size: 'max', selector: ({ at }) => at }).map((taps) =>
  [...taps.toSorted((a, b) => a.at - b.at), { type: 'end', at: NOW }].map((tap, sequence) => ({
    id: `tap ${sequence}`,
    sequence,
    reason: null,
    activity: null,
    lineId: null,
    flags: [],
    ...tap,
  })),
);
const anyCorrections = fc
  .array(
    fc.record({
      type: fc.constantFrom('activity', 'idle', 'away'),
      activity,
      startedAt: moment,
      length: fc.nat(5 * HOUR),
    }),
  )
  .map((all) =>
    all.map((one, index) => ({
      ...one,
      sequence: 100 + index,
      wasAt: null,
      endedAt: Math.min(one.startedAt + one.length, DAYS.find(({ until }) => until > one.startedAt).until),
    })),
  );

const ledgerFrom = (taps, corrections = []) => ({
  intervals: deriveIntervals(taps.filter(({ type }) => type !== 'start')),
  stopTaps: taps.filter(({ type }) => type === 'pause' || type === 'off'),
  events: taps.filter((tap) => !tap.jobId),
  corrections,
});

test('every moment of a day counts once, its parts add up, and no correction touches job time', () => {
  fc.assert(
    fc.property(anyTaps, anyCorrections, (taps, corrections) => {
      const ledger = ledgerFrom(taps, corrections);
      const days = workingDays(ledger, DAYS, NOW, ZONE);
      const spans = days.flatMap((day) => day.spans);
      const edges = spans.flatMap(({ startedAt, endedAt }) => [startedAt, endedAt]);
      expect(edges).toEqual(edges.toSorted((a, b) => a - b));
      expect(sum(spans.filter(({ kind }) => kind === 'job').map(closedMs))).toBe(
        sum(ledger.intervals.map(closedMs)),
      );
      for (const day of days) {
        const hours = hoursOf(day.spans, NOW, defaultActivities);
        const attended = sum(day.spans.filter((span) => span.activity !== 'lunch').map(closedMs));
        expect(hours.attendedSeconds).toBe(Math.round(attended / SECOND));
        expect(hours.onJobSeconds + sum(restOf(hours).map(({ seconds }) => seconds))).toBe(
          hours.attendedSeconds,
        );
      }
    }),
    { seed: 20 },
  );
});

test('a phone shows the server’s day, however many of its waiting taps the snapshot has already', () => {
  const lay = (records, tap) => (tap.jobId ? withJobTap(records, tap) : withDayMark(records, tap));
  fc.assert(
    fc.property(anyTaps, fc.nat(40), (taps, arrived) => {
      const snapshot = taps.slice(0, arrived).reduce(lay, ledgerFrom([]));
      const shown = ledgerOf(taps.reduce(lay, snapshot));
      expect(workingDays(shown, DAYS, NOW, ZONE)).toEqual(workingDays(ledgerFrom(taps), DAYS, NOW, ZONE));
    }),
    { seed: 21 },
  );
});
