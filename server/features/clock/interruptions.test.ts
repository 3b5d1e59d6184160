import { randomUUID } from 'node:crypto';
import { resumedAfter } from '@workshop/core/clock/overlay';
import { DAY, MINUTE, toIso } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { changeJob } from '../../testing/job-calls';
import { tap } from './testing/tap';

const at = (time) => `2027-02-03T${time}:00.000Z`;
const minutesOn = async (device, { id }) =>
  (await device.call('getJob', { params: { id } })).workedSeconds / 60;
const clockOff = (controller, { id }) =>
  controller.call('clockOffTechnician', {
    params: { id },
    body: { id: randomUUID(), reason: 'Wanted at the desk' },
  });
const refsOn = async (device, date) =>
  (await device.call('listJobs', { query: { date } })).map((job) => job.plannerRef);

async function started({ server, tech }, minutes) {
  const job = await tech.job('1042');
  await tap(tech, job, 'on');
  server.clock.advance(minutes * MINUTE);
  return job;
}

test.for([
  ['moved', { allocatedTechId: null }],
  ['cancelled', { cancelled: true }],
  ['postponed', { plannedDate: '2027-02-04' }],
])(
  'a running job that is %s keeps its 5 minutes, and every device asks until one answers',
  async ([cause, body], { server, tech, controller }) => {
    const job = await started({ server, tech }, 5);
    await changeJob(controller, job, body);
    server.clock.advance(40 * MINUTE);
    const second = await server.signIn('tech');
    const asked = await second.call('listInterruptions');
    expect(asked).toMatchObject([{ plannerRef: '1042', cause, endedAt: at('09:05'), workedOn: false }]);

    const params = { id: asked[0].id };
    await (await server.signIn('tech2')).call('acknowledgeInterruption', { params });
    expect(await tech.call('listInterruptions')).toEqual(asked);
    await tech.call('acknowledgeInterruption', { params });
    expect(await second.call('listInterruptions')).toEqual([]);
    expect(await minutesOn(controller, job)).toBe(5);
  },
);

test('work said to have gone on is kept and flagged, also after a later clock-on', async ({
  server,
  tech,
  controller,
}) => {
  const job = await started({ server, tech }, 5);
  await changeJob(controller, job, { allocatedTechId: null });
  server.clock.advance(40 * MINUTE);
  await tap(tech, await tech.job('1043'), 'on');
  expect(await tech.call('listInterruptions')).toMatchObject([{ nextStartedAt: at('09:45') }]);
  await tap(tech, job, 'off', { stoppedAt: at('09:30') });
  expect((await controller.call('getBoard')).flagged).toMatchObject([
    { endedAt: at('09:30'), flags: ['stated', 'moved'] },
  ]);
  expect(await tech.job('1043')).toMatchObject({ runningSince: at('09:45') });
});

test("30 minutes after a controller's clock-off are kept, and both are told", async ({
  server,
  tech,
  controller,
}) => {
  const job = await started({ server, tech }, 10);
  await clockOff(controller, job);
  const news = { cause: 'controller', authorName: 'Helen Marsh', note: 'Wanted at the desk' };
  expect(await tech.call('listInterruptions')).toMatchObject([{ ...news, workedOn: false }]);
  server.clock.advance(50 * MINUTE);
  await tap(tech, job, 'pause', { deviceTime: at('09:40'), clockOffset: 0 });
  expect(await minutesOn(controller, job)).toBe(40);
  expect((await controller.call('getBoard')).flagged).toMatchObject([{ flags: ['controller'] }]);
  expect(await tech.call('listInterruptions')).toMatchObject([
    { ...news, workedOn: true, endedAt: at('09:40') },
  ]);
});

test('nothing is asked of a technician who had already stopped', async ({ server, tech, controller }) => {
  const job = await started({ server, tech }, 10);
  await clockOff(controller, job);
  await tap(tech, job, 'off', { deviceTime: at('09:05'), clockOffset: 0 });
  expect([await tech.call('listInterruptions'), await minutesOn(tech, job)]).toEqual([[], 5]);
});

test('a tap that an earlier release let a clock-off outrank adds no time when it is replayed', async ({
  server,
  tech,
  controller,
}) => {
  const job = await started({ server, tech }, 10);
  await clockOff(controller, job);
  // Stored without the column, as the migration finds it.
  const { yields: _, ...stored } = await server.db
    .selectFrom('clockEvents')
    .selectAll()
    .where('type', '=', 'on')
    .executeTakeFirst();
  const pause = { id: randomUUID(), type: 'pause', at: Date.parse(at('09:40')), sequence: 3 };
  await server.db
    .insertInto('clockEvents')
    .values({ ...stored, ...pause })
    .execute();
  server.clock.advance(50 * MINUTE);
  const span = { startedAt: at('08:00'), endedAt: at('08:15') };
  await controller.call('correctInterval', {
    params: { id: job.id },
    body: { ...span, id: randomUUID(), techId: tech.user.id, reason: 'Road test' },
  });
  expect(await minutesOn(controller, job)).toBe(25);
});

test('a started job that is moved to tomorrow is on that day alone, and cannot run today', async ({
  server,
  tech,
  controller,
}) => {
  const job = await started({ server, tech }, 5);
  expect(await changeJob(controller, job, { plannedDate: '2027-02-04' })).toMatchObject({ status: 'paused' });
  await expect(tap(tech, job, 'on')).rejects.toThrow('Job 1042 is planned for a later day.');
  await tap(tech, job, 'on', { deviceTime: toIso(server.clock.now()), clockOffset: 0 });
  expect(await refsOn(tech, 'today')).not.toContain('1042');
  expect(await refsOn(tech, '2027-02-04')).toEqual(['1042']);
  server.clock.advance(DAY);
  await tap(tech, job, 'on');
  expect(await tech.job('1042')).toMatchObject({ status: 'in_progress', carriedOver: false });
});

test('a job that was never started reaches the technician to whom it is reallocated', async ({
  server,
  tech,
  tech2,
  controller,
}) => {
  const [job, other] = await tech.call('listJobs');
  server.clock.advance(DAY);
  await changeJob(controller, other, { plannedMinutes: 30 });
  await changeJob(controller, job, { allocatedTechId: tech2.user.id });
  expect([await refsOn(tech2, 'today'), await refsOn(tech, 'today')]).toEqual([['1042'], []]);
});

test('a break ends when the next job begins, and a wait for parts when its own job does', async ({
  server,
  tech,
}) => {
  const [job, other] = await tech.call('listJobs');
  for (const reason of ['break', 'awaiting_parts']) {
    for (const [target, type] of [
      [job, 'on'],
      [job, 'pause'],
      [other, 'on'],
    ]) {
      await tap(tech, target, type, { reason });
      server.clock.advance(10 * MINUTE);
    }
  }
  await tap(tech, job, 'on');
  const { intervals } = await tech.call('getTimeline', { params: { id: job.id } });
  const resumed = intervals.map((interval, index) => resumedAfter(interval, intervals.slice(index + 1)));
  expect(resumed).toEqual([at('09:20'), at('10:00'), undefined]);
});

test("a technician's pause reason is kept while a colleague's clock runs", async ({
  tech,
  tech2,
  controller,
}) => {
  const job = await tech.job('1042');
  const lines = [job.lines[0], { description: 'MOT', minutes: 45, techId: tech2.user.id }];
  await changeJob(controller, job, { lines });
  for (const device of [tech, tech2]) await tap(device, job, 'on');
  await tap(tech, job, 'pause', { reason: 'awaiting_parts' });
  expect((await tech.job('1042')).pauses).toEqual([{ techId: tech.user.id, reason: 'awaiting_parts' }]);
  await tap(tech, job, 'on');
  expect((await tech.job('1042')).pauses).toEqual([]);
});

test('a job that was booked ahead can be started early, and then stays on today’s list', async ({
  server,
  tech,
  controller,
}) => {
  const booking = {
    plannerRef: '2001',
    description: 'MOT',
    plannedMinutes: 45,
    allocatedTechId: tech.user.id,
  };
  const job = await controller.call('addJob', { body: { ...booking, plannedDate: '2027-02-05' } });
  await tap(tech, job, 'on');
  server.clock.advance(10 * MINUTE);
  expect(await tap(tech, job, 'pause')).toMatchObject({ flags: [] });
  expect(await refsOn(tech, 'today')).toContain('2001');

  await changeJob(controller, job, { plannedDate: '2027-02-04' });
  expect(await refsOn(tech, 'today')).not.toContain('2001');
  await expect(tap(tech, job, 'on')).rejects.toMatchObject({ code: 'job_postponed' });
});
