import fc from 'fast-check';
import { expect, test } from 'vitest';
import { understand } from '../voice/phrase';
import { workedAt } from './countdown';
import { withTap } from './overlay';
import { byOwnClock, othersClockedOn, othersUnfinished } from './own-clock';

const line = (code, techId) => ({ id: code, code, techId, techName: techId.toUpperCase(), workedSeconds: 0 });
const shared = {
  id: 'job',
  plannerRef: '8801',
  status: 'allocated',
  lines: [line('A', 'ann'), line('B', 'bob'), line('C', 'bob')],
  approvedLines: [],
  currentLines: [],
  helpers: [],
  pauses: [],
  running: [],
  runningSince: null,
  workedSeconds: 0,
  recentEventIds: [],
};
const after = (taps, job = shared) =>
  taps.reduce((jobs, tap, index) => withTap(jobs, { ...tap, jobId: 'job', at: index * 60_000 }), [job])[0];

test('whatever a colleague taps, a technician is running just when their own last tap was on', () => {
  const tap = fc.record({
    techId: fc.constantFrom('ann', 'bob'),
    type: fc.constantFrom('on', 'pause', 'off'),
  });
  const check = (taps) => {
    const job = after(taps);
    const own = byOwnClock(job, 'ann');
    const isOn = taps.findLast(({ techId }) => techId === 'ann')?.type === 'on';
    expect([own.status === 'in_progress', own.runningSince !== null]).toEqual([isOn, isOn]);
    expect(workedAt(own, 1e7)).toBe(workedAt(job, 1e7));
  };
  fc.assert(fc.property(fc.array(tap), check), { seed: 1 });
});

test("voice starts a technician's own clock beside a colleague's, and cannot stop the colleague's", () => {
  const jobs = [byOwnClock(after([{ techId: 'bob', type: 'on' }]), 'ann')];
  expect(understand('clock on next job', jobs).command.type).toBe('on');
  expect(understand('clock off', jobs).kind).toBe('nothing_running');
  expect(othersClockedOn(jobs[0], 'ann')).toEqual(['BOB']);
});

test('a job that only a colleague has begun is still the next job, until the technician has worked on it', () => {
  const stint = (techId) => ['on', 'off'].map((type) => ({ techId, type }));
  const next = (taps) => understand('clock on next job', [byOwnClock(after(taps), 'ann')]).kind;
  expect([next(stint('bob')), next([...stint('bob'), ...stint('ann')])]).toEqual(['command', 'no_next_job']);
});

test("a technician's own pause reason shows whatever a colleague does", () => {
  const taps = [
    { techId: 'ann', type: 'on' },
    { techId: 'bob', type: 'on' },
    { techId: 'ann', type: 'pause', reason: 'awaiting_parts' },
  ];
  const own = { status: 'paused', pauseReason: 'awaiting_parts' };
  expect(byOwnClock(after(taps), 'ann')).toMatchObject(own);
  expect(byOwnClock(after(taps), 'bob')).toMatchObject({ status: 'in_progress', pauseReason: null });
  expect(
    byOwnClock(after([...taps, { techId: 'bob', type: 'pause', reason: 'break' }]), 'ann'),
  ).toMatchObject(own);
});

test('whoever completes a shared job hears of a colleague who has not begun, or not finished', () => {
  expect(othersUnfinished(shared, 'ann')).toEqual([expect.stringContaining('BOB has clocked no time')]);
  const begun = after([{ techId: 'bob', type: 'on' }]);
  expect(othersUnfinished(begun, 'ann')).toEqual([
    expect.stringContaining('BOB has not marked lines B, C done'),
  ]);
  const lines = begun.lines.map((each) => ({ ...each, done: each.techId === 'bob' }));
  expect(othersUnfinished({ ...begun, lines }, 'ann')).toEqual([]);
  expect(othersUnfinished({ ...shared, lines: [line('A', 'bob')] }, 'controller')).toEqual([]);
});
