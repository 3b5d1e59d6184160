import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { at, DATE, dayOf, dayTap, iso, madeAt, storyOf } from './testing/day';

const NEXT = '2027-02-04';

/** The morning after a job from 09:00, training from 10:00 and no End day. */
const test = base.extend({
  correct: async ({ server, tech, controller }, use) => {
    await tap(tech, await tech.job('1042'), 'on', madeAt('09:00'));
    server.clock.set(at('08:00', NEXT));
    await dayTap(tech, 'activity', { activity: 'training', ...madeAt('10:00') });
    await use((type, from, to, more) =>
      controller.call('correctDay', {
        body: {
          id: randomUUID(),
          techId: tech.user.id,
          type,
          startedAt: from && iso(from),
          endedAt: to && iso(to),
          reason: 'Forgot',
          ...more,
        },
      }),
    );
  },
});

test('a forgotten end is given, once, and the technician sees who gave it and why', async ({
  tech,
  correct,
}) => {
  const id = randomUUID();
  await correct('end', undefined, '16:00', { id });
  await correct('end', undefined, '16:00', { id });
  expect(await storyOf(tech)).toEqual(['09:00-10:00 Job 1042', '10:00-16:00 Training']);
  expect(await dayOf(tech)).toMatchObject({
    ending: 'ended',
    corrected: true,
    dayChanges: [{ type: 'end', wasAt: iso('10:00'), reason: 'Forgot', authorName: expect.any(String) }],
  });
});

test('giving the last clocking as the end confirms it', async ({ tech, correct }) => {
  await correct('end', undefined, '10:00');
  expect(await dayOf(tech)).toMatchObject({ ending: 'ended', attendedSeconds: 3600 });
});

test('the latest correction stands, also over a tap that arrives after it', async ({ tech, correct }) => {
  await correct('end', undefined, '17:00');
  await correct('end', undefined, '16:00');
  await correct('start', '07:00');
  await correct('start', '08:00');
  await correct('activity', '12:00', '12:30', { activity: 'lunch' });
  await correct('away', '14:00', '15:00');
  await dayTap(tech, 'end', madeAt('15:30'));
  expect(await storyOf(tech)).toEqual([
    '08:00-09:00 Idle',
    '09:00-10:00 Job 1042',
    '10:00-12:00 Training',
    '12:00-12:30 Lunch',
    '12:30-14:00 Training',
    '15:00-15:30 Training',
    '15:30-16:00 Idle',
  ]);
  expect((await dayOf(tech)).attendedSeconds).toBe(6.5 * 3600);
});

test('a day on a course needs no clocking', async ({ tech2, correct }) => {
  const techId = tech2.user.id;
  await expect(correct('end', undefined, '16:00', { techId })).rejects.toMatchObject({ code: 'no_day' });
  await correct('activity', '09:00', '16:00', { techId, activity: 'training' });
  expect(await dayOf(tech2)).toMatchObject({ ending: 'ended', attendedSeconds: 7 * 3600 });
});

test('a correction that cannot be right is refused, and changes nothing', async ({ tech, correct }) => {
  const refused = (...asked) => expect(correct(...asked)).rejects;
  await refused('away', '09:30', '11:00').toThrow('Job 1042 is clocked from 09:00 to 10:00');
  await refused('start', '09:30').toMatchObject({ code: 'overlap' });
  await refused('end', undefined, '09:30').toMatchObject({ code: 'overlap' });
  await refused('end', undefined, '05:00').toThrow('after the start');
  await refused('idle', '12:00', '12:00').toThrow('after the start');
  await refused('idle', '12:00').toThrow('Give the end');
  await refused('idle', '12:00', '', { endedAt: iso('01:00', NEXT) }).toThrow('one day at a time');
  await refused('idle', '12:00', '', { endedAt: iso('09:00', NEXT) }).toThrow('not come yet');
  await refused('activity', '12:00', '13:00').toThrow('Choose one of');
  expect(await dayOf(tech)).toMatchObject({ corrected: false, attendedSeconds: 3600 });
});

test('a job corrected over an activity takes that time from it, and the day shows the reason', async ({
  tech,
  controller,
  correct,
}) => {
  await correct('end', undefined, '11:00');
  const params = { id: (await tech.job('1042')).id };
  const [{ id: intervalId, techId, startedAt }] = (await controller.call('getTimeline', { params }))
    .intervals;
  await controller.call('correctInterval', {
    params,
    body: { id: randomUUID(), techId, intervalId, startedAt, endedAt: iso('10:20'), reason: 'Road test' },
  });
  expect(await storyOf(tech)).toEqual(['09:00-10:20 Job 1042', '10:20-11:00 Training']);
  expect(await dayOf(tech, DATE)).toMatchObject({
    jobs: [{ plannerRef: '1042', onJobSeconds: 4800, allottedSeconds: null }],
    jobChanges: [{ plannerRef: '1042', reason: 'Road test' }],
  });
  expect((await dayOf(tech, NEXT)).jobChanges).toEqual([]);
});
