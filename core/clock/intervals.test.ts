import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyCorrections } from './corrections';
import { closedMs, deriveIntervals, stops } from './intervals';

const numbered = (records) => records.map((record, sequence) => ({ id: `${sequence}`, sequence, ...record }));
const events = (...rows) =>
  numbered(
    rows.map(([at, type, jobId, more]) => ({
      at,
      type,
      jobId,
      reason: null,
      leavesJobId: null,
      flags: [],
      ...more,
    })),
  );
const brief = (intervals) =>
  intervals.map((one) =>
    [`${one.jobId} ${one.startedAt}-${one.endedAt ?? ''}`, one.stop, ...one.flags].join(' ').trim(),
  );
const derive = (...rows) => brief(deriveIntervals(events(...rows)));
const moved = { reason: 'moved' };

describe('deriving intervals', () => {
  test('a pause is not worked time', () => {
    expect(
      derive([0, 'on', 'A'], [10, 'pause', 'A', { reason: 'break' }], [40, 'on', 'A'], [45, 'off', 'A']),
    ).toEqual(['A 0-10 break', 'A 40-45 off']);
  });

  test('clocking on pauses the other job, and does not restart the same one', () => {
    expect(derive([0, 'on', 'A'], [5, 'on', 'A'], [10, 'on', 'B'], [12, 'off', 'A'])).toEqual([
      'A 0-10 switched',
      'B 10-',
    ]);
  });

  test('clocking off after a pause changes the label and not the time', () => {
    expect(derive([0, 'on', 'A'], [10, 'pause', 'A', { reason: 'break' }], [40, 'off', 'A'])).toEqual([
      'A 0-10 off',
    ]);
  });

  test("a reassignment pauses the job until the technician's own events say otherwise", () => {
    const reassigned = [
      [0, 'on', 'A'],
      [10, 'pause', 'A', moved],
    ];
    expect(derive(...reassigned, [40, 'on', 'B'])).toEqual(['A 0-10 moved', 'B 40-']);
    expect(derive(...reassigned, [40, 'pause', 'A'])).toEqual(['A 0-40 pause moved']);
    expect(derive(...reassigned, [40, 'on', 'B', { leavesJobId: 'A' }])).toEqual([
      'A 0-40 switched moved',
      'B 40-',
    ]);
    expect(derive(...reassigned, [5, 'off', 'A'])).toEqual(['A 0-5 off']);
  });

  test("work after a controller's clock-off is kept and flagged, unless an earlier release recorded it", () => {
    const clockedOff = [
      [0, 'on', 'A'],
      [10, 'off', 'A', { reason: 'controller' }],
    ];
    const leaves = { leavesJobId: 'A' };
    expect(derive(...clockedOff, [40, 'pause', 'A'])).toEqual(['A 0-40 pause controller']);
    expect(derive(...clockedOff, [40, 'on', 'B', leaves])).toEqual(['A 0-40 switched controller', 'B 40-']);
    expect(derive(...clockedOff, [40, 'on', 'B'])).toEqual(['A 0-10 controller', 'B 40-']);
    const yields = true;
    expect(derive(...clockedOff, [40, 'pause', 'A', { yields }])).toEqual(['A 0-10 controller']);
    expect(derive(...clockedOff, [40, 'on', 'B', { ...leaves, yields }])[0]).toBe('A 0-10 controller');
  });
});

describe('corrections', () => {
  const day = events([0, 'on', 'A'], [60, 'on', 'B', { flags: ['clock_changed'] }], [90, 'off', 'B']);
  const correction = (jobId, was, startedAt, endedAt) => ({
    id: 'fix',
    sequence: 9,
    jobId,
    was: was && { startedAt: was[0], endedAt: was[1] },
    startedAt,
    endedAt,
    stop: 'off',
  });
  const corrected = (given, ...fix) => brief(applyCorrections(deriveIntervals(given), [correction(...fix)]));

  test('replace one interval, clear its flags and leave its neighbour alone', () => {
    expect(corrected(day, 'B', [60, 90], 70, 95)).toEqual(['A 0-60 switched clock_changed', 'B 70-95 off']);
  });

  test('remove an interval, or add one', () => {
    expect(corrected(day, 'A', [0, 60], 0, 0)).toEqual(['B 60-90 off clock_changed']);
    expect(corrected(day, 'A', null, 100, 110).at(-1)).toBe('A 100-110 off');
  });

  test('outrank a late event that covers the same time', () => {
    expect(corrected(events([0, 'on', 'B']), 'A', null, 20, 30)).toEqual([
      'B 0-20 switched',
      'A 20-30 off',
      'B 30-',
    ]);
  });
});

describe('whatever happens', () => {
  const jobId = fc.constantFrom('A', 'B', 'C');
  const time = fc.nat(60);
  const anyEvents = fc
    .array(
      fc.record({
        at: time,
        jobId,
        type: fc.constantFrom('on', 'on', 'pause', 'off'),
        reason: fc.option(fc.constantFrom(...stops), { freq: 2 }),
        leavesJobId: fc.option(jobId),
        flags: fc.constant([]),
      }),
      { maxLength: 25, size: 'max' },
    )
    .map(numbered);
  const span = fc
    .tuple(time, fc.nat(20))
    .map(([startedAt, length]) => ({ startedAt, endedAt: startedAt + length }));
  const anyCorrections = fc.array(fc.tuple(jobId, fc.option(span), span), { maxLength: 4 }).map((rows) =>
    rows.map(([jobId, was, times], n) => ({
      id: `fix${n}`,
      sequence: 100 + n,
      jobId,
      was,
      stop: 'off',
      ...times,
    })),
  );
  const holds = (property) => fc.assert(property, { seed: 1, numRuns: 500 });

  test('the order of arrival makes no difference', () => {
    const shuffled = anyEvents.chain((all) =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
    );
    holds(fc.property(shuffled, ([a, b]) => void expect(deriveIntervals(b)).toEqual(deriveIntervals(a))));
  });

  test('intervals have their own ids, are never negative and never overlap', () => {
    holds(
      fc.property(anyEvents, anyCorrections, (all, corrections) => {
        const intervals = applyCorrections(deriveIntervals(all), corrections);
        expect(new Set(intervals.map(({ id }) => id)).size).toBe(intervals.length);
        expect(intervals.filter((interval) => closedMs(interval) < 0)).toEqual([]);
        const lasting = intervals.filter(({ startedAt, endedAt }) => startedAt !== endedAt);
        lasting.slice(1).forEach((next, index) => {
          expect(lasting[index].endedAt ?? Infinity).toBeLessThanOrEqual(next.startedAt);
        });
      }),
    );
  });

  test('the latest interval can stand in for all that came before', () => {
    holds(
      fc.property(anyEvents, time, (all, cut) => {
        const before = deriveIntervals(all.filter(({ at }) => at < cut));
        const last = before.pop();
        const after = deriveIntervals(
          all.filter(({ at }) => at >= cut),
          last,
        );
        expect([...before, ...after]).toEqual(deriveIntervals(all));
      }),
    );
  });
});
