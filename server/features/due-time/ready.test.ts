import { deadlineOf, readyWords, standingOf } from '@workshop/core/jobs/due-time';
import { freeTime, readyAt, sharesOf, withMoreWork, withMove } from '@workshop/core/jobs/queue';
import { remainingAt } from '@workshop/core/clock/countdown';
import { sum } from '@workshop/core/quote/money';
import { MINUTE } from '@workshop/core/time/calendar';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { at, DATE } from '../day/testing/day';
import { quotedCheck } from '../reports/testing/sent-report';

const calendar = { today: DATE, timeZone: 'Europe/London' };

const test = base.extend({
  async day({ server, controller }, use) {
    const plan = async () => ({ jobs: await controller.call('listJobs'), now: server.clock.now() });
    await use({
      plan,
      setTime: (time) => server.clock.advance(at(time) - server.clock.now()),
      change: async (ref, body) =>
        controller.call('changeJob', { params: { id: (await controller.job(ref)).id }, body }),
      async says(ref) {
        const job = await controller.job(ref);
        const ready = readyAt(job.id, await plan());
        const standing = standingOf(ready ?? server.clock.now(), deadlineOf(job, calendar)?.at);
        return `${standing}: ${readyWords(job, ready, calendar)}`;
      },
    });
  },
});

test('15:00, due at 16:00, 50 min left: amber at 15:50; with 48 more approved, red at 16:38', async ({
  tech,
  day,
}) => {
  day.setTime('15:00');
  const job = await day.change('1042', { plannedMinutes: 50, dueTime: '16:00' });
  expect(await day.says('1042')).toBe('close: Ready about 15:50 · Due 16:00');
  expect(readyAt(job.id, withMoreWork(await day.plan(), job.id, 48))).toBe(at('16:38'));
  const check = await quotedCheck(tech);
  await (await check.send()).confirm('Sam Carter', check.approvePads);
  expect(await day.says('1042')).toBe('late: Ready about 16:38 · Due 16:00');
});

test('amber runs from 15 minutes before the due time to the due time itself', () => {
  const standings = ['15:44', '15:45', '16:00', '16:01'].map((time) => standingOf(at(time), at('16:00')));
  expect(standings).toEqual(['inTime', 'close', 'close', 'late']);
});

test('a job waits for those ahead, holds still while the clock runs, and slips in a pause or overrun', async ({
  tech,
  day,
}) => {
  expect(await day.says('1043')).toBe('inTime: Ready about 11:30');
  await tap(tech, await tech.job('1043'), 'on');
  day.setTime('09:40');
  expect(await day.says('1043')).toBe('inTime: Ready about 10:00');
  expect(await day.says('1042')).toBe('close: Ready about 11:30 · Due 11:30');
  day.setTime('10:05');
  expect(await day.says('1043')).toBe('inTime: Ready about 10:05');
  expect(await day.says('1042')).toBe('late: Ready about 11:35 · Due 11:30');
  await tap(tech, await tech.job('1043'), 'pause');
  day.setTime('23:00');
  expect(await day.says('1042')).toBe('late: Not ready today · Due 11:30');
});

test('a job with no technician gives its best case, and one with no hours only its due time', async ({
  day,
}) => {
  await day.change('1044', { allocatedTechId: null });
  expect(await day.says('1044')).toBe('inTime: Ready 11:00 at best · Due 16:30');
  await day.change('1042', { plannedMinutes: 0 });
  expect(await day.says('1042')).toBe('inTime: Due 11:30');
  day.setTime('11:31');
  expect(await day.says('1042')).toBe('late: Due 11:30');
});

test("a helper halves the time left, and a colleague's line waits for the colleague's list", async ({
  tech,
  tech2,
  day,
}) => {
  const job = await tech.job('1042');
  await tech2.call('joinJob', { params: { id: job.id } });
  expect(await day.says('1042')).toMatch('10:30');
  for (const each of [tech, tech2]) await tap(each, job, 'on');
  expect(await day.says('1042')).toMatch('09:45');

  const [line] = (await day.change('1047', {})).lines;
  await day.change('1047', { lines: [line, { description: 'MOT', minutes: 30, techId: tech2.user.id }] });
  // 45 min of help, her own 4 h and 1 h, and then the MOT.
  expect(await day.says('1047')).toMatch('15:15');
});

test('the shares of a job always add up to its time left', async ({ tech }) => {
  const job = await tech.job('1042');
  const line = fc.record({
    techId: fc.constantFrom('a', 'b', 'c', null),
    minutes: fc.nat(200),
    workedSeconds: fc.nat(9000),
    done: fc.boolean(),
  });
  const property = fc.property(
    fc.array(line, { minLength: 1 }),
    fc.nat(100),
    fc.subarray(['a', 'b', 'h']),
    (lines, approved, on) => {
      const shared = {
        ...job,
        lines,
        allocatedTechId: 'a',
        helpers: [{ id: 'h' }, { id: 'b' }],
        allottedMinutes: approved + sum(lines.map(({ minutes }) => minutes)),
        workedSeconds: sum(lines.map(({ workedSeconds }) => workedSeconds)),
        running: on.map((techId) => ({ techId, since: `${DATE}T09:00:00Z` })),
      };
      const shares = [...sharesOf(shared, at('09:20')).values()];
      expect(Math.min(...shares)).toBeGreaterThanOrEqual(0);
      expect(sum(shares)).toBeCloseTo(Math.max(0, remainingAt(shared, at('09:20'))));
    },
  );
  fc.assert(property, { seed: 1 });
});

test('free time runs from the end of the list to closing, and a move turns out as it was foreseen', async ({
  tech,
  tech2,
  controller,
  day,
}) => {
  const hours = { opensAt: at('08:00'), closesAt: at('18:00') };
  const free = async ({ user }) => freeTime(user.id, await day.plan(), hours) / MINUTE;
  expect([await free(tech), await free(tech2)]).toEqual([270, 240]);
  const move = { from: tech.user.id, to: tech2.user.id };
  for (const { id } of await tech.call('listJobs')) {
    const foreseen = readyAt(id, withMove(await day.plan(), id, move));
    await controller.call('moveJob', { params: { id }, body: move });
    expect(readyAt(id, await day.plan())).toBe(foreseen);
  }
  expect([await free(tech), await free(tech2)]).toEqual([540, -30]);
});

test('an early start adds to free time, and a minute past closing is not overbooked', async ({
  tech,
  day,
}) => {
  const free = async (closes) =>
    freeTime(tech.user.id, await day.plan(), { opensAt: at('09:30'), closesAt: at(closes) }) / MINUTE;
  expect(await free('18:00')).toBe(240);
  await tap(tech, await tech.job('1042'), 'on');
  expect(await free('18:00')).toBe(270);
  expect(await free('13:29')).toBeCloseTo(0);
});
