import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, toIso } from '../time/calendar';
import { closedMs, deriveIntervals } from './intervals';
import { intervalsWithTaps, withTap } from './overlay';

const withWaitingTaps = (jobs, taps) => taps.reduce(withTap, jobs);
const fresh = (id) => ({
  id,
  status: 'allocated',
  workedSeconds: 0,
  lines: [],
  approvedLines: [],
  currentLines: [],
  pauses: [],
  running: [],
  runningSince: null,
  recentEventIds: [],
});
const tap = (minute, type, jobId, more = {}) => ({
  id: `tap${minute}`,
  jobId,
  techId: 'me',
  type,
  at: minute * MINUTE,
  ...more,
});

test('waiting taps show at once and leave other jobs as they were', () => {
  const jobs = ['A', 'B', 'C'].map(fresh);
  const [a, b, c] = withWaitingTaps(jobs, [
    tap(0, 'on', 'A'),
    tap(10, 'on', 'B'),
    tap(12, 'pause', 'B', { reason: 'break' }),
  ]);
  expect(a).toMatchObject({ status: 'paused', workedSeconds: 600, pauseReason: null, clockedOff: false });
  expect(b).toMatchObject({ status: 'paused', workedSeconds: 120, pauseReason: 'break' });
  expect(c).toBe(jobs[2]);
});

test("a tap on a shared job leaves the colleague's clock running", () => {
  const theirs = { techId: 'them', since: toIso(0) };
  const shared = { ...fresh('A'), status: 'in_progress', running: [theirs], runningSince: theirs.since };
  const [both] = withWaitingTaps([shared], [tap(5, 'on', 'A')]);
  expect(both.running).toEqual([theirs, { techId: 'me', since: toIso(5 * MINUTE) }]);
  expect(withWaitingTaps([both], [tap(15, 'pause', 'A', { reason: 'break' })])).toMatchObject([
    { status: 'in_progress', running: [theirs], workedSeconds: 600, pauseReason: null },
  ]);
  expect(withWaitingTaps([shared, fresh('B')], [tap(5, 'on', 'B')])[0]).toBe(shared);
});

test('the phone agrees with the server, however many of the waiting taps have already arrived', () => {
  const anyTaps = fc.array(fc.tuple(fc.constantFrom('on', 'on', 'pause', 'off'), fc.constantFrom('A', 'B')));
  const onServer = (taps) => {
    const intervals = deriveIntervals(
      taps.map((one, n) => ({ ...one, sequence: n, at: n * MINUTE, reason: null, flags: [] })),
    );
    return ['A', 'B'].map((id) => {
      const own = intervals.filter(({ jobId }) => jobId === id);
      const open = own.find(({ endedAt }) => endedAt === null);
      return {
        ...fresh(id),
        status: open ? 'in_progress' : own.length ? 'paused' : 'allocated',
        workedSeconds: own.reduce((sum, one) => sum + closedMs(one), 0) / 1000,
        running: open ? [{ techId: 'me', since: toIso(open.startedAt) }] : [],
        runningSince: open ? toIso(open.startedAt) : null,
        recentEventIds: taps.flatMap((one) => (one.jobId === id ? [one.id] : [])),
      };
    });
  };
  const clocks = (jobs) =>
    jobs.map(({ status, workedSeconds, runningSince }) => [status, workedSeconds, runningSince]);
  fc.assert(
    fc.property(anyTaps, fc.nat(10), (rows, arrived) => {
      const taps = rows.map(([type, jobId], minute) => tap(minute, type, jobId));
      expect(clocks(withWaitingTaps(onServer(taps.slice(0, arrived)), taps))).toEqual(clocks(onServer(taps)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a timeline takes waiting taps once, also one on another job, and keeps other people's time", () => {
  const mine = { jobId: 'A', techId: 'me', techName: 'Me' };
  const theirs = {
    ...mine,
    id: 'x',
    techId: 'them',
    startedAt: toIso(0),
    endedAt: toIso(MINUTE),
    stop: 'moved',
  };
  const open = { ...mine, id: 'tap5', startedAt: toIso(5 * MINUTE), endedAt: null, stop: null, flags: [] };
  const timeline = { intervals: [theirs, open], recentEventIds: ['tap5'] };
  const taps = [tap(5, 'on', 'A'), tap(20, 'on', 'B'), tap(30, 'on', 'A')];
  expect(intervalsWithTaps(timeline, taps, mine)).toMatchObject([
    theirs,
    { id: 'tap5', endedAt: toIso(20 * MINUTE), stop: 'switched' },
    { id: 'tap30', techName: 'Me', startedAt: toIso(30 * MINUTE), endedAt: null },
  ]);
});
