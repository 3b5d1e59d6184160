import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, toIso } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { seedDemo } from '../../demo/seed';
import { test } from '../../testing/fixtures';
import { inspect } from '../vhc/testing/inspect';

const PADS = 'Front brake pads';
const TYRE = 'Nearside front tyre';

test('a job has its items and a draft report from the start, to suit its fuel', async ({ tech, tech2 }) => {
  const petrol = await (await inspect(tech, '1042')).vhc();
  expect(petrol.report.state).toBe('draft');
  expect(petrol.items).toHaveLength(30);
  expect(petrol.items[0]).toMatchObject({ group: 'Tyres', status: 'unset', unit: 'mm', quoteLines: [] });
  const electric = await (await inspect(tech2, '1046')).vhc();
  expect(electric.items.map(({ label }) => label)).not.toContain('Exhaust');
});

test('an edit changes only its own fields, and a wrong one is refused by field', async ({ tech }) => {
  const job = await inspect(tech, '1042');
  await job.edit(TYRE, { status: 'urgent', note: '<b>Worn</b> & cut', readings: [1.4, 3, null] });
  await expect(job.edit(TYRE, { value: 25 })).rejects.toMatchObject({
    status: 400,
    fields: { value: 'Enter 0 to 20 mm' },
  });
  await expect(job.edit(PADS, { status: 'not_checked' })).rejects.toMatchObject({
    fields: { note: 'Say why it could not be checked' },
  });
  expect(await job.item(TYRE)).toMatchObject({
    status: 'urgent',
    note: '<b>Worn</b> & cut',
    value: 1.4,
    readings: [1.4, 3, null],
  });
  await job.edit(TYRE, { value: null });
  expect(await job.item(TYRE)).toMatchObject({ status: 'urgent', value: null, readings: null });
});

test('the later tap wins, not the later arrival, and "Rest OK" never beats a chosen status', async ({
  server,
  tech,
}) => {
  const job = await inspect(tech, '1042');
  const earlier = { deviceTime: toIso(server.clock.now() - MINUTE), clockOffset: 0 };
  await job.edit(PADS, { status: 'urgent' });
  await job.edit(PADS, { status: 'ok', note: 'Seen first', ...earlier });
  await job.restOk();
  await job.edit(TYRE, { status: 'recommended', ...earlier });
  expect(await job.item(PADS)).toMatchObject({ status: 'urgent', note: 'Seen first' });
  expect((await job.item(TYRE)).status).toBe('recommended');

  await job.restOk({ undo: true });
  const { items } = await job.vhc();
  expect(items.filter(({ status }) => status !== 'unset').map(({ label }) => label)).toEqual([TYRE, PADS]);
});

test('a one-off finding is added once, renamed and removed; a template item is not removed', async ({
  tech,
}) => {
  const job = await inspect(tech, '1042');
  const add = () =>
    tech.call('addFinding', { params: { id: job.id }, body: { id, label: 'Tow bar', status: 'urgent' } });
  const id = randomUUID();
  await add();
  await add();
  await job.edit('Tow bar', { label: 'Loose tow bar' });
  expect((await job.vhc()).items.slice(30)).toMatchObject([
    { id, label: 'Loose tow bar', group: 'Other findings' },
  ]);
  await job.quote('Loose tow bar', 'Diagnostic check');
  await tech.call('removeFinding', { params: { id } });
  await expect(
    tech.call('removeFinding', { params: { id: (await job.item(PADS)).id } }),
  ).rejects.toMatchObject({ status: 409 });
  expect((await job.vhc()).items).toHaveLength(30);
});

test("the last visit's reading comes with the item", async ({ server, tech }) => {
  await (await inspect(tech, '1042')).edit(PADS, { value: 6.5 });
  server.clock.advance(200 * DAY);
  await seedDemo(server.services);
  expect((await (await inspect(tech, '1142')).item(PADS)).lastVisit).toEqual({
    value: 6.5,
    date: '2027-02-03',
  });
  expect((await (await inspect(tech, '1143')).item(PADS)).lastVisit).toBeNull();
});

test('a finding that arrives after the job was moved is kept and flagged; a stranger is refused', async ({
  server,
  tech,
  tech2,
  other,
}) => {
  const job = await inspect(tech, '1042');
  const edit = { params: { id: (await job.item(PADS)).id }, body: { status: 'ok' } };
  await expect(tech2.call('updateVhcItem', edit)).rejects.toMatchObject({ status: 404 });
  await expect(other.call('updateVhcItem', edit)).rejects.toMatchObject({ status: 404 });
  await server.db
    .updateTable('jobs')
    .set({ allocatedTechId: tech2.user.id })
    .where('id', '=', job.id)
    .execute();
  expect(await job.edit(PADS, { status: 'urgent' })).toMatchObject({
    status: 'urgent',
    changedAfter: 'moved',
  });
});

test('a new template reaches the health checks that nobody has begun', async ({ tech, controller }) => {
  const [begun, waiting] = [await inspect(tech, '1042'), await inspect(tech, '1043')];
  await begun.edit(PADS, { status: 'ok' });
  const before = await waiting.item(PADS);
  const pads = (await controller.call('getVhcTemplate')).items.find(({ label }) => label === PADS);
  const items = [
    { ...pads, gauge: { ...pads.gauge, urgentBelow: 2 } },
    { ...pads, key: 'adblue', label: 'AdBlue', gauge: null, fuels: ['diesel'] },
  ];
  await controller.call('saveVhcTemplate', { body: { items } });

  expect((await waiting.vhc()).items).toMatchObject([
    { id: before.id, gauge: { urgentBelow: 2 } },
    { label: 'AdBlue' },
  ]);
  expect((await begun.vhc()).items).toHaveLength(30);
  expect((await begun.item(PADS)).gauge.urgentBelow).toBe(3);
  const crossed = [{ ...pads, gauge: { ...pads.gauge, urgentBelow: 9 } }];
  await expect(controller.call('saveVhcTemplate', { body: { items: crossed } })).rejects.toMatchObject({
    status: 400,
  });
});

test("a template edited before a colleague's save is refused, and does not undo it", async ({
  controller,
}) => {
  const { items, version } = await controller.call('getVhcTemplate');
  const save = (kept) => controller.call('saveVhcTemplate', { body: { items: kept, version } });
  await save(items.slice(0, 2));
  await expect(save(items.slice(1))).rejects.toMatchObject({ status: 409, code: 'template_changed' });
  expect(await controller.call('getVhcTemplate')).toEqual({ items: items.slice(0, 2), version: version + 1 });
});

test('"Rest OK" skips a reading that is low or incomplete', async ({ tech }) => {
  const job = await inspect(tech, '1042');
  await job.edit(TYRE, { readings: [null, 4, 5] });
  await job.edit(PADS, { value: 1.2 });
  await job.edit('Rear brake pads', { value: 9 });
  await job.restOk();
  const { items } = await job.vhc();
  expect(items.filter(({ status }) => status !== 'ok').map(({ label }) => label)).toEqual([TYRE, PADS]);
});

test('a note outlasts "Not checked"', async ({ tech }) => {
  const job = await inspect(tech, '1042');
  await job.edit(PADS, { status: 'urgent', note: 'Worn' });
  await job.edit(PADS, { status: 'not_checked', note: 'No key' });
  await job.edit(PADS, { status: 'recommended' });
  expect((await job.item(PADS)).note).toBe('Worn');
});

test('a required reading holds the health check until it is taken, or the item is not checked', async ({
  tech,
  controller,
}) => {
  const { items } = await controller.call('getVhcTemplate');
  for (const { label, gauge } of items) if (label === PADS || label === TYRE) gauge.required = true;
  await controller.call('saveVhcTemplate', { body: { items } });
  const job = await inspect(tech, '1042');
  const params = { id: (await job.vhc()).report.id };
  await job.restOk();
  expect((await job.item(PADS)).status).toBe('unset');

  await job.edit(TYRE, { status: 'not_checked', note: 'No key' });
  await job.edit(PADS, { status: 'ok' });
  for (const route of ['handOverVhc', 'sendReport'])
    await expect(tech.call(route, { params, body: {} })).rejects.toThrow(`Enter the reading for ${PADS}`);
  await job.edit(PADS, { value: 8 });
  expect((await tech.call('sendReport', { params, body: {} })).state).toBe('sent');
});

test('what a phone recorded on items that the template has since dropped is kept, and sent', async ({
  tech,
  controller,
}) => {
  const job = await inspect(tech, '1042');
  const [onPhone, other] = [await job.vhc(), await inspect(tech, '1043')];
  const { id } = await job.item(PADS);
  const otherPads = await other.item(PADS);
  const { items } = await controller.call('getVhcTemplate');
  const save = (kept) => controller.call('saveVhcTemplate', { body: { items: kept } });
  await save(items.filter(({ group }) => group !== 'Brakes'));
  expect((await job.vhc()).items).toHaveLength(25);

  await tech.call('updateVhcItem', { params: { id }, body: { status: 'urgent', value: 2 } });
  await job.quote(PADS, 'Front brake pads, fitted');
  await job.restOk({ itemIds: onPhone.items.map((item) => item.id) });
  const sent = await tech.call('sendReport', { params: { id: onPhone.report.id }, body: {} });
  expect(sent.findings).toMatchObject([{ label: PADS, lines: [{ priceTotal: '189.00' }] }]);
  expect((await job.vhc()).items).toHaveLength(30);

  await save(items);
  expect((await other.item(PADS)).id).toBe(otherPads.id);
});
