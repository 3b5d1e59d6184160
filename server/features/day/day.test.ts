import { randomUUID } from 'node:crypto';
import { HOUR, toIso } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { at, DATE, dayOf, dayTap, iso, madeAt, storyOf } from './testing/day';

const NEXT = '2027-02-04';

test('End day clocks a running job off at that moment, and tells the planner', async ({ server, tech }) => {
  const job = await tech.job('1042');
  await tap(tech, job, 'on');
  server.clock.set(at('12:00'));
  const id = randomUUID();
  const first = await dayTap(tech, 'end', { id, ...madeAt('09:40') });
  expect(await dayTap(tech, 'end', { id })).toEqual(first);

  expect(await tech.job('1042')).toMatchObject({ status: 'paused', clockedOff: true, workedSeconds: 2400 });
  expect(await dayOf(tech)).toMatchObject({ endedAt: iso('09:40'), ending: 'ended', attendedSeconds: 2400 });
  const feed = await server.db.selectFrom('feedEntries').select('data').where('jobId', '=', job.id).execute();
  expect(feed.map(({ data }) => JSON.parse(data)).filter(({ type }) => type === 'adjusted')).toMatchObject([
    { status: 'paused', workedSeconds: 2400 },
  ]);
});

test.for(['01234', '43210', '31420', '14032'])(
  'the day is the same when taps arrive as %s',
  async (order, { server, tech }) => {
    const job = await tech.job('1042');
    server.clock.set(at('18:00'));
    const taps = [
      () => tap(tech, job, 'on', madeAt('09:00')),
      () => dayTap(tech, 'activity', { activity: 'lunch', ...madeAt('12:00') }),
      () => dayTap(tech, 'activity', madeAt('12:30')),
      () => tap(tech, job, 'on', madeAt('12:40')),
      () => dayTap(tech, 'end', madeAt('14:00')),
    ];
    for (const index of order) await taps[index]();
    expect(await storyOf(tech)).toEqual([
      '09:00-12:00 Job 1042',
      '12:00-12:30 Lunch',
      '12:30-12:40 Idle',
      '12:40-14:00 Job 1042',
    ]);
    expect(await tech.job('1042')).toMatchObject({ runningSince: null, workedSeconds: 260 * 60 });
  },
);

test('a day that nobody ends stops at its last clocking, and is marked so', async ({ server, tech }) => {
  await tap(tech, await tech.job('1042'), 'on');
  server.clock.set(at('10:00'));
  await dayTap(tech, 'activity', { activity: 'training' });
  server.clock.set(at('11:00'));
  expect(await dayOf(tech)).toMatchObject({ ending: 'open', endedAt: null, attendedSeconds: 7200 });

  server.clock.set(at('08:00', NEXT));
  await dayTap(tech, 'end');
  expect(await dayOf(tech)).toMatchObject({
    ending: 'assumed',
    endedAt: iso('10:00'),
    attendedSeconds: 3600,
  });
  const { total } = await tech.call('getFigures', { query: { from: DATE } });
  expect(total).toMatchObject({ attendedSeconds: 3600, daysNotEnded: 1 });
});

test('a job left running overnight adds nothing until the technician says when it stopped', async ({
  server,
  tech,
}) => {
  const job = await tech.job('1042');
  await dayTap(tech, 'start', madeAt('08:00'));
  await tap(tech, job, 'on');
  server.clock.set(at('08:00', NEXT));
  expect(await dayOf(tech)).toMatchObject({ ending: 'assumed', attendedSeconds: 3600, onJobSeconds: 0 });
  await tap(tech, job, 'off', { stoppedAt: iso('17:00') });
  expect(await storyOf(tech)).toEqual(['08:00-09:00 Idle', '09:00-17:00 Job 1042']);
  expect(await storyOf(tech, NEXT)).toEqual([]);
});

test('a late shift carries on over midnight, on a job or between jobs', async ({ server, tech, tech2 }) => {
  const [own, theirs] = [await tech.job('1042'), await tech2.job('1045')];
  server.clock.set(at('09:00', NEXT));
  await tap(tech, own, 'on', madeAt('21:00'));
  await tap(tech2, theirs, 'on', madeAt('21:00'));
  await tap(tech2, theirs, 'pause', { reason: 'break', ...madeAt('23:50') });
  for (const each of [tech, tech2]) await dayTap(each, 'end', madeAt('00:30', NEXT));
  expect(await storyOf(tech)).toEqual(['21:00-00:00 Job 1042']);
  expect(await storyOf(tech, NEXT)).toEqual(['00:00-00:30 Job 1042']);
  expect(await storyOf(tech2)).toEqual(['21:00-23:50 Job 1045', '23:50-00:00 Break']);
  expect(await storyOf(tech2, NEXT)).toEqual(['00:00-00:30 Break']);
});

test('the board has each day, and the time between End day and a return is not in it', async ({
  server,
  tech,
  controller,
}) => {
  const job = await tech.job('1042');
  server.clock.set(at('15:00'));
  await dayTap(tech, 'start', madeAt('08:00'));
  await dayTap(tech, 'end', madeAt('09:00'));
  await tap(tech, job, 'on', madeAt('14:00'));
  await tap(tech, job, 'pause', { reason: 'awaiting_parts', ...madeAt('14:20') });
  const { technicians } = await controller.call('getBoard');
  expect(technicians.flatMap(({ day }) => day ?? [])).toMatchObject([
    {
      startedAt: iso('08:00'),
      ending: 'open',
      spans: [
        { kind: 'idle', endedAt: iso('09:00') },
        { kind: 'job', jobId: job.id, registration: job.vehicle.registration, startedAt: iso('14:00') },
        { kind: 'idle', reason: 'awaiting_parts', label: 'Awaiting parts', endedAt: null },
      ],
    },
  ]);
  expect(await dayOf(tech)).toMatchObject({ attendedSeconds: 7200, awaitingPartsSeconds: 2400 });
});

test('a tap from a phone whose clock was changed marks the day to check', async ({ server, tech }) => {
  await dayTap(tech, 'start', { ...madeAt('08:00'), sentAt: toIso(server.clock.now() - HOUR) });
  expect((await dayOf(tech)).flags).toEqual(['clock_changed']);
});

test('a dealership edits its activities, and a retired one still counts', async ({
  tech,
  controller,
  other,
}) => {
  const save = (items, version) => controller.call('saveActivities', { body: { items, version } });
  const lunch = { key: 'lunch', name: 'Dinner' };
  const { items } = await save([lunch, { name: 'Recovery' }], 0);
  await expect(save([lunch], 0)).rejects.toMatchObject({ code: 'activities_changed' });
  await expect(save([items[1]])).rejects.toMatchObject({ status: 400 });
  await expect(save([lunch, { name: 'dinner' }])).rejects.toMatchObject({ status: 400 });
  await expect(dayTap(tech, 'activity', { activity: 'golf' })).rejects.toMatchObject({ status: 400 });

  await dayTap(tech, 'activity', { activity: 'cleaning', ...madeAt('08:00') });
  await dayTap(tech, 'activity', { activity: items[1].key, ...madeAt('08:30') });
  expect(await storyOf(tech)).toEqual(['08:00-08:30 Cleaning', '08:30-now Recovery']);
  expect((await save([lunch, { name: 'CLEANING' }], 1)).items[1].key).toBe('cleaning');
  expect((await other.call('listActivities')).items).toHaveLength(4);
});
