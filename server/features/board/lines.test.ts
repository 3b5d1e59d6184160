import { randomUUID } from 'node:crypto';
import { MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { changeJob, getJob } from '../../testing/job-calls';
import { tap } from '../clock/testing/tap';
import { addOrder, feedOf } from '../job-lines/testing/repair-order';
import { quotedCheck } from '../reports/testing/sent-report';

const refs = async (device) => (await device.call('listJobs')).map((job) => job.plannerRef);
const setActive = (controller, { user }, active) =>
  controller.call('changeStaff', { params: { id: user.id }, body: { active } });

test('lines for two technicians put the job on both lists, and both clocks draw it down', async ({
  server,
  tech,
  tech2,
  controller,
}) => {
  const job = await addOrder(controller, tech, tech2);
  expect(job).toMatchObject({ allottedMinutes: 180, description: 'Major service, Recall, MOT' });
  expect(job.lines.map(({ code, payType, techId }) => [code, payType, techId])).toEqual([
    ['A', 'customer', tech.user.id],
    ['B', 'warranty', tech.user.id],
    ['C', 'customer', tech2.user.id],
  ]);
  expect([(await refs(tech)).at(-1), (await refs(tech2)).at(-1)]).toEqual(['8801', '8801']);

  await tap(tech, job, 'on');
  await tap(tech2, job, 'on');
  server.clock.advance(20 * MINUTE);
  await tap(tech, job, 'pause', { reason: 'break' });
  expect(await getJob(tech, job)).toMatchObject({
    status: 'in_progress',
    pauseReason: null,
    workedSeconds: 1200,
    running: [{ techId: tech2.user.id }],
  });
  server.clock.advance(10 * MINUTE);
  await tap(tech2, job, 'off');
  const worked = await getJob(tech, job);
  expect(worked).toMatchObject({ status: 'paused', clockedOff: true, workedSeconds: 3000, running: [] });
  expect(worked.lines.map((line) => line.workedSeconds)).toEqual([1200, 0, 1800]);
  expect((await controller.call('getBoard')).flagged).toEqual([]);

  const [first, second] = await feedOf(server, controller);
  expect(first.lines.map(({ code, description }) => `${code} ${description}`)).toEqual([
    'A Major service',
    'B Recall',
    'C MOT',
  ]);
  expect([first.data.lineId, second.data.lineId]).toEqual([job.lines[0].id, job.lines[2].id]);
});

test('taking one technician off a shared job stops only their clock', async ({
  server,
  tech,
  tech2,
  controller,
}) => {
  const job = await addOrder(controller, tech, tech2);
  await tap(tech, job, 'on');
  await tap(tech2, job, 'on');
  server.clock.advance(5 * MINUTE);
  const clockOff = (more) =>
    controller.call('clockOffTechnician', {
      params: { id: job.id },
      body: { id: randomUUID(), reason: 'Gone home', ...more },
    });
  await expect(clockOff({})).rejects.toThrow('Several technicians are clocked on');
  expect((await clockOff({ techId: tech.user.id })).running).toMatchObject([{ techId: tech2.user.id }]);

  await tap(tech, job, 'on');
  await setActive(controller, tech2, false);
  const left = await getJob(tech, job);
  expect(left).toMatchObject({ running: [{ techId: tech.user.id }], workedSeconds: 600 });
  expect(left.lines.map(({ techId }) => techId)).toEqual(Array(3).fill(tech.user.id));
});

test('a change of lines keeps their ids, never drops clocked time, and never undoes a newer change', async ({
  server,
  tech,
  tech2,
  controller,
}) => {
  const job = await addOrder(controller, tech, tech2);
  const [service, recall, mot] = job.lines;
  await tap(tech2, job, 'on');
  server.clock.advance(MINUTE);
  await expect(changeJob(controller, job, { lines: [service, recall] })).rejects.toThrow(
    'Line C has clocked time',
  );
  await expect(changeJob(controller, job, { plannedMinutes: 60 })).rejects.toMatchObject({
    code: 'several_lines',
  });
  await expect(changeJob(controller, job, { lines: [mot, mot] })).rejects.toThrow('Give each line once');

  const { linesVersion } = job;
  const changed = await changeJob(controller, job, {
    linesVersion,
    lines: [service, mot, { description: 'Wipers', minutes: 18 }],
  });
  expect(changed.plannedMinutes).toBe(168);
  expect(changed.lines).toMatchObject([{ id: service.id }, { id: mot.id }, { code: 'D' }]);
  await expect(changeJob(controller, job, { linesVersion, lines: job.lines })).rejects.toMatchObject({
    code: 'lines_changed',
  });
});

test('a controller corrects everything that adding a job took', async ({ controller }) => {
  const typo = {
    plannerRef: '2010',
    registration: 'KP19 RTS',
    make: 'Kia',
    description: 'MOT',
    plannedDate: '2027-02-03',
  };
  const job = await controller.call('addJob', { body: typo });
  expect(job.allottedMinutes).toBe(0);
  await expect(changeJob(controller, job, { plannerRef: '1042' })).rejects.toThrow(
    'There is already a job 1042.',
  );

  const details = {
    plannerRef: '2001',
    jobType: 'service',
    customerFirstName: 'Jo',
    customerContact: 'jo@customer.example',
  };
  expect(await changeJob(controller, job, { ...details, registration: 'kp19 rta' })).toMatchObject({
    ...details,
    vehicle: { registration: 'KP19RTA', make: 'Kia' },
  });
  expect(await controller.call('getChecklist', { params: { id: job.id } })).toContainEqual(
    expect.objectContaining({ mandatory: true }),
  );
  expect((await changeJob(controller, job, { registration: 'AB12 CDE' })).vehicle.make).toBe('Ford');
});

test('a restored job loses a technician who has left, and gains its checklist’s new steps', async ({
  tech,
  controller,
}) => {
  const job = await tech.job('1042');
  await changeJob(controller, job, { cancelled: true });
  await setActive(controller, tech, false);
  const { id, ...template } = (await controller.call('listChecklistTemplates')).find(({ jobTypes }) =>
    jobTypes.includes('service'),
  );
  const step = { key: 'torque', label: 'Torque the wheels', mandatory: true };
  await controller.call('saveChecklistTemplate', {
    params: { id },
    body: { ...template, items: [...template.items, step] },
  });

  expect(await changeJob(controller, job, { cancelled: false })).toMatchObject({
    status: 'allocated',
    allocatedTechId: null,
  });
  expect((await controller.call('getChecklist', { params: { id: job.id } })).at(-1)).toMatchObject(step);
});

test('the feed hears once of each cancellation and restoring', async ({ server, tech, controller }) => {
  const job = await quotedCheck(tech);
  await (await job.send()).post('confirm', { name: 'Sam Hill', decisions: job.approvePads });
  for (const cancelled of [true, true, false]) await changeJob(controller, job, { cancelled });

  const by = { person: { id: controller.user.id }, kind: 'cancellation' };
  expect(await feedOf(server, controller)).toMatchObject([
    { kind: 'approved_work', data: { priceTotal: '189.00' } },
    { ...by, data: { status: 'cancelled', jobApprovedMinutes: 48 } },
    { ...by, data: { status: 'restored' } },
  ]);
});
