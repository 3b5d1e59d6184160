import { countdownAt } from '@workshop/core/clock/countdown';
import { MINUTE, toIso } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';

const test = base.extend({
  async gearbox({ server, controller, tech, tech2 }, use) {
    const work = { description: 'Gearbox', plannedMinutes: 120, customerContact: '07700 900123' };
    const plan = { plannerRef: '9001', registration: 'GB19 OXX', plannedDate: '2027-02-03' };
    const job = await controller.call('addJob', {
      body: { ...work, ...plan, allocatedTechId: tech.user.id },
    });
    const params = { id: job.id };
    await use({
      job,
      params,
      helper: { params: { ...params, techId: tech2.user.id } },
      read: () => controller.call('getJob', { params }),
      wait: (minutes) => server.clock.advance(minutes * MINUTE),
      ago: (minutes) => ({ deviceTime: toIso(server.clock.now() - minutes * MINUTE), clockOffset: 0 }),
    });
  },
});

const refs = async (device, route = 'listJobs') => (await device.call(route)).map((job) => job.plannerRef);

test('two on 120 min for 20 leave 80; when one pauses it counts at the single rate; sold hours follow the time', async ({
  server,
  tech,
  tech2,
  controller,
  gearbox,
}) => {
  const { job, params, read, wait } = gearbox;
  const left = async () => countdownAt(await read(), server.clock.now()).text;
  expect(await tech2.call('joinJob', { params })).toMatchObject({
    running: [],
    helpers: [{ id: tech2.user.id, name: 'Priya Nair' }],
  });
  for (const each of [tech, tech2]) await tap(each, job, 'on');
  wait(20);
  expect(await left()).toBe('1:20:00');
  await tap(tech2, job, 'pause', { reason: 'break' });
  wait(40);
  expect(await read()).toMatchObject({ status: 'in_progress', workedSeconds: 1200 });
  expect(await left()).toBe('40:00');

  await tap(tech, job, 'off');
  await tech2.call('completeJob', { params });
  for (const [device, worked, sold] of [
    [tech, 60, 90],
    [tech2, 20, 30],
    [controller, 80, 120],
  ]) {
    expect((await device.call('getFigures')).total).toMatchObject({
      jobsCompleted: 1,
      workedSeconds: worked * 60,
      allottedSeconds: sold * 60,
    });
  }
});

test("a colleague's job is offered without its customer, and joining twice counts once", async ({
  tech,
  tech2,
  gearbox,
}) => {
  const { params } = gearbox;
  expect((await tech2.call('listColleagueJobs')).at(-1)).toMatchObject({
    plannerRef: '9001',
    customerContact: '',
  });
  await expect(tech2.call('getJob', { params })).rejects.toMatchObject({ status: 404 });
  for (const each of [tech2, tech2, tech]) await each.call('joinJob', { params });
  expect((await gearbox.read()).helpers).toHaveLength(1);
  expect(await refs(tech2)).toContain('9001');
  expect(await refs(tech2, 'listColleagueJobs')).not.toContain('9001');
});

test('a helper outlasts a change of plan, and becomes the technician if the job is given to them', async ({
  tech2,
  controller,
  gearbox,
}) => {
  const change = (body) => controller.call('changeJob', { params: gearbox.params, body });
  await controller.call('addHelper', gearbox.helper);
  await tap(tech2, gearbox.job, 'on');
  const running = [{ techId: tech2.user.id }];
  expect(await change({ plannedMinutes: 150 })).toMatchObject({ running, helpers: [{ id: tech2.user.id }] });
  expect(await change({ allocatedTechId: tech2.user.id })).toMatchObject({ running, helpers: [] });
});

test('a helper who is taken off keeps their time and is told; only they or a controller can do it', async ({
  tech,
  tech2,
  controller,
  gearbox,
}) => {
  await controller.call('addHelper', gearbox.helper);
  await tap(tech2, gearbox.job, 'on');
  gearbox.wait(5);
  await expect(tech.call('removeHelper', gearbox.helper)).rejects.toMatchObject({ status: 403 });
  expect(await controller.call('removeHelper', gearbox.helper)).toMatchObject({
    helpers: [],
    running: [],
    workedSeconds: 300,
  });
  expect(await tech2.call('listInterruptions')).toMatchObject([{ cause: 'moved', plannerRef: '9001' }]);
  expect(await refs(tech2)).not.toContain('9001');
});

test('a helper who is deactivated leaves the job, and cannot be added again', async ({
  tech2,
  controller,
  gearbox,
}) => {
  await controller.call('addHelper', gearbox.helper);
  await controller.call('changeStaff', { params: { id: tech2.user.id }, body: { active: false } });
  expect((await gearbox.read()).helpers).toEqual([]);
  await expect(controller.call('addHelper', gearbox.helper)).rejects.toThrow('active technician');
});

test("completing is refused while a helper's clock runs, and names them", async ({
  tech,
  tech2,
  controller,
  gearbox,
}) => {
  const { job, params } = gearbox;
  await tech2.call('joinJob', { params });
  await tap(tech2, job, 'on');
  for (const each of [tech, controller])
    await expect(each.call('completeJob', { params })).rejects.toThrow('Priya Nair is still clocked on');
});

test('help given offline on a job that was completed meanwhile is kept, flagged and told', async ({
  tech,
  tech2,
  controller,
  gearbox,
}) => {
  const { job, params, ago } = gearbox;
  await tech.call('completeJob', { params });
  await expect(tech2.call('joinJob', { params, body: ago(0) })).rejects.toThrow('already complete');
  await tech2.call('joinJob', { params, body: ago(30) });
  await tap(tech2, job, 'on', ago(29));
  await tap(tech2, job, 'off', ago(9));
  expect(await gearbox.read()).toMatchObject({ status: 'complete', workedSeconds: 1200 });
  expect((await controller.call('getBoard')).flagged).toMatchObject([{ flags: ['completed'] }]);
  expect(await tech2.call('listInterruptions')).toMatchObject([{ cause: 'completed' }]);
});

test('joining is no way to take a job that nobody has been given', async ({ tech2, controller, gearbox }) => {
  await controller.call('changeJob', { params: gearbox.params, body: { allocatedTechId: null } });
  await expect(tech2.call('joinJob', { params: gearbox.params })).rejects.toMatchObject({
    code: 'not_allocated',
  });
});
