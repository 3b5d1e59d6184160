import { randomUUID } from 'node:crypto';
import { MINUTE, toIso } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { transact } from '../../platform/work';
import { test } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { addChecklistItem } from './items';

async function open(device, plannerRef) {
  const { id } = await device.job(plannerRef);
  return {
    id,
    items: () => device.call('getChecklist', { params: { id } }),
    labels: async () => (await device.call('getChecklist', { params: { id } })).map((item) => item.label),
    tick: (key, body = { done: true }) => device.call('tickChecklistItem', { params: { id, key }, body }),
    complete: (body) => device.call('completeJob', { params: { id }, body }),
  };
}
const oneStep = (label, jobTypes = ['service']) => ({
  name: 'Short',
  jobTypes,
  items: [{ key: 'only', label, mandatory: true }],
});

test('a job gets the checklist of its type, and a PUT changes only what it carries', async ({ tech }) => {
  const job = await open(tech, '1042');
  expect(await job.labels()).toContain('Torque wheel nuts');
  await job.tick('oil', { done: true, note: '5W-30 <b>&' });
  expect(await job.tick('oil', { done: false })).toMatchObject({
    done: false,
    note: '5W-30 <b>&',
    by: tech.user.id,
  });
});

test('the later tap wins, and a repeated action changes nothing', async ({ server, tech }) => {
  const job = await open(tech, '1042');
  const tap = (minutesAgo) => ({
    actionId: randomUUID(),
    deviceTime: toIso(server.clock.now() - minutesAgo * MINUTE),
    clockOffset: 0,
  });
  const first = { done: true, ...tap(5) };
  await job.tick('oil', first);
  expect(await job.tick('oil', { done: false, note: 'Early', ...tap(9) })).toMatchObject({
    done: true,
    note: 'Early',
  });
  await job.tick('oil', { done: false, ...tap(1) });
  expect(await job.tick('oil', first)).toMatchObject({ done: true, note: null });
  expect((await job.items()).find((item) => item.key === 'oil').done).toBe(false);
});

test('editing a template changes jobs that have not begun, and no others', async ({ tech, controller }) => {
  const [begun, fresh] = [await open(tech, '1042'), await open(tech, '1044')];
  await begun.tick('covers');
  const before = await begun.labels();
  await controller.call('saveChecklistTemplate', { params: { id: 'service' }, body: oneStep('Everything') });
  expect(await begun.labels()).toEqual(before);
  expect(await fresh.labels()).toEqual(['Everything']);
  await fresh.tick('oil');
  expect(await fresh.labels()).toEqual(['Everything', 'Drain oil, replace filter']);
});

test('two templates cannot claim one job type, and another dealership’s are its own', async ({
  controller,
  other,
  tech,
}) => {
  await expect(
    controller.call('saveChecklistTemplate', { params: { id: 'second' }, body: oneStep('x', ['Service']) }),
  ).rejects.toMatchObject({
    fields: { jobTypes: '“Service” is already the checklist for service' },
  });
  await other.call('deleteChecklistTemplate', { params: { id: 'service' } });
  expect(await (await open(tech, '1042')).items()).toHaveLength(8);
});

test('the controller’s choice replaces untouched items, and keeps ticked and added ones', async ({
  tech,
  controller,
}) => {
  const job = await open(tech, '1042');
  const params = { id: job.id };
  const key = randomUUID();
  await job.tick('oil');
  await tech.call('addChecklistItem', { params, body: { key, label: 'Refit roof bars', mandatory: false } });
  await controller.call('chooseChecklist', { params, body: { checklistTemplateId: 'mot' } });
  expect((await job.items()).map((item) => item.key)).toEqual([
    'identity',
    'oil',
    'result',
    'advisories',
    key,
  ]);
  await controller.call('removeChecklistItem', { params: { ...params, key } });
  expect(await job.labels()).not.toContain('Refit roof bars');
  await expect(
    controller.call('removeChecklistItem', { params: { ...params, key: 'result' } }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a job is completed only with its mandatory items done and the clock off, and can be reopened', async ({
  server,
  tech,
  controller,
}) => {
  const job = await open(tech, '1042');
  const clock = (type) =>
    tech.call('recordClockEvent', {
      body: { id: randomUUID(), jobId: job.id, type, source: 'tap', deviceTime: toIso(server.clock.now()) },
    });
  await clock('on');
  await job.tick('oil');
  await expect(job.complete()).rejects.toMatchObject({
    status: 409,
    message: 'Tick “Torque wheel nuts” first.',
  });
  await job.tick('wheel-nuts');
  await expect(job.complete()).rejects.toMatchObject({ status: 409, code: 'still_clocked_on' });
  server.clock.advance(MINUTE);
  await clock('off');
  expect(await job.complete()).toMatchObject({ status: 'complete', workedSeconds: 60 });
  await job.complete();
  await expect(job.tick('oil', { done: false })).rejects.toMatchObject({ code: 'job_complete' });
  expect(await controller.call('reopenJob', { params: { id: job.id } })).toMatchObject({
    status: 'paused',
    completedAt: null,
  });
  expect(
    await server.db.selectFrom('feedEntries').select('id').where('kind', '=', 'completion').execute(),
  ).toHaveLength(2);
});

test('a job that was paused when it was completed comes back as clocked off', async ({
  tech,
  controller,
}) => {
  const job = await open(tech, '1042');
  await tap(tech, job, 'on');
  await tap(tech, job, 'pause', { reason: 'break' });
  for (const key of ['oil', 'wheel-nuts']) await job.tick(key);
  await job.complete();
  expect(await controller.call('reopenJob', { params: { id: job.id } })).toMatchObject({
    status: 'paused',
    pauseReason: null,
    clockedOff: true,
  });
});

test('a template takes only what is sent, and refuses items edited from a stale version', async ({
  controller,
}) => {
  const params = { id: 'service' };
  const save = (body) => controller.call('saveChecklistTemplate', { params, body });
  const { items, itemsVersion } = (await controller.call('listChecklistTemplates')).find(
    ({ id }) => id === 'service',
  );
  const longer = [...items, { key: 'new', label: 'Check the recall list', mandatory: true }];
  await save({ items: longer, itemsVersion });

  expect(await save({ name: 'Servicing' })).toMatchObject({ name: 'Servicing', items: longer });
  await expect(save({ items: items.slice(1), itemsVersion })).rejects.toMatchObject({
    status: 409,
    code: 'template_changed',
  });
  await controller.call('deleteChecklistTemplate', { params });
  await expect(save({ name: 'Back again', items, itemsVersion })).rejects.toMatchObject({ status: 404 });
});

test('a noted item of a checklist that the job no longer has stays, and stops blocking', async ({
  tech,
  controller,
}) => {
  const job = await open(tech, '1042');
  await job.tick('oil', { note: 'Electric' });
  await controller.call('saveChecklistTemplate', { params: { id: 'ev' }, body: oneStep('Battery', []) });
  await controller.call('chooseChecklist', { params: job, body: { checklistTemplateId: 'ev' } });
  await job.tick('only');
  expect(await job.items()).toMatchObject([
    { key: 'only' },
    { key: 'oil', note: 'Electric', mandatory: false },
  ]);
  expect(await job.complete()).toMatchObject({ status: 'complete' });
});

test('"Not applicable" needs a reason, frees the job without a tick, and follows the later tap', async ({
  server,
  tech,
}) => {
  const job = await open(tech, '1042');
  const ago = (minutes) => ({ deviceTime: toIso(server.clock.now() - minutes * MINUTE), clockOffset: 0 });
  for (const body of [{ notApplicable: ' ' }, { notApplicable: 'Electric', done: true }])
    await expect(job.tick('oil', body)).rejects.toHaveProperty('fields.notApplicable');
  await job.tick('oil', { notApplicable: 'Electric', ...ago(5) });
  expect(await job.tick('oil', { done: true, ...ago(9) })).toMatchObject({
    done: false,
    notApplicable: 'Electric',
  });
  expect(await job.tick('oil', { done: true, ...ago(1) })).toMatchObject({ done: true, notApplicable: null });
  for (const { key, mandatory } of await job.items())
    if (mandatory) await job.tick(key, { notApplicable: 'Electric' });
  expect(await job.complete()).toMatchObject({ status: 'complete' });
});

test('work that the customer approved cannot be called not applicable', async ({ server, tech }) => {
  const job = await open(tech, '1042');
  const item = { jobId: job.id, key: 'pads', label: 'Pads', mandatory: true, origin: 'approved' };
  await transact(server.services, tech, (work) => addChecklistItem(work, item));
  await expect(job.tick('pads', { notApplicable: 'No time' })).rejects.toMatchObject({
    code: 'approved_work',
  });
});
