import { DAY, MINUTE } from '@workshop/core/time/calendar';
import { stageOf } from '@workshop/core/report/progress';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { PADS, quotedCheck, TYRE } from '../reports/testing/sent-report';

const name = 'Sam Example';
const discount = { percent: 10, reason: 'Loyal' };
const approve = (...itemIds) => itemIds.map((itemId) => ({ itemId, decision: 'approved' }));
const ticks = async (customer) =>
  Object.fromEntries((await customer.read()).items.map(({ label, decision }) => [label, decision]));

async function discountTyre(controller, job) {
  const [id] = (await job.item(TYRE)).quoteLineIds;
  await controller.call('updateQuoteLine', { params: { id }, body: { discount } });
}

test('a discount keeps the link and two ticks, and points out the third', async ({ tech, controller }) => {
  const job = await quotedCheck(tech);
  const coolant = await job.edit('Coolant', { status: 'urgent' });
  await job.quote('Coolant', 'Coolant change');
  const customer = await job.send();
  await customer.post('decisions', { decisions: approve(job.padsId, job.tyreId, coolant.id) });
  await discountTyre(controller, job);
  await job.edit(PADS, { note: 'Down to the metal.' });

  expect((await job.send()).link).toBe(customer.link);
  expect(await ticks(customer)).toEqual({ [PADS]: 'approved', Coolant: 'approved', [TYRE]: 'pending' });
  expect((await customer.read()).changes).toMatchObject([
    { label: PADS, change: 'reworded' },
    { label: TYRE, change: 'requoted' },
  ]);
  expect(await customer.page()).toMatch(/Changed in this update[^]+£106.65/);
  expect(await job.report()).toMatchObject({ version: 2, updateUnseen: true });

  await customer.confirm(name);
  const { html } = await tech.call('getAuthorityRecord', { params: job.params });
  expect(html).toMatch(/shown \(version 2\)[^]+Down to the metal[^]+£106.65[^]+<h2>Version 1<\/h2>/);
  expect(html).toMatch(/<h2>Version 1<\/h2>[^]+Worn close to the backing plate[^]+£118.50/);
});

test('a second version cannot be confirmed without its revision', async ({ tech }) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  const { revision } = await customer.read();
  await job.edit(PADS, { note: 'The discs are scored too.' });
  await job.send();

  const stale = { status: 409, code: 'stale_revision' };
  const decisions = job.approvePads;
  await expect(customer.post('confirm', { name, decisions })).rejects.toMatchObject(stale);
  await expect(customer.post('confirm', { name, decisions, revision })).rejects.toMatchObject(stale);
  await expect(customer.post('decisions', { decisions, revision })).rejects.toMatchObject(stale);
  await customer.post('opened', { revision });
  expect((await job.report()).updateUnseen).toBe(true);

  for (const action of ['confirm', 'decisions']) {
    const body = new URLSearchParams({ name, revision, [`item:${job.padsId}`]: 'approved' });
    const refused = await fetch(`${customer.link}/${action}`, { method: 'POST', body });
    expect([refused.status, await refused.text()]).toEqual([
      409,
      expect.stringContaining('since you opened it'),
    ]);
  }
  expect(await customer.confirm(name, decisions)).toMatchObject({ state: 'confirmed', total: '189.00' });
});

test('work that has changed cannot be approved until it is sent, or the change is undone', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  const decisions = approve(job.padsId, job.tyreId);
  await customer.post('decisions', { decisions });
  server.clock.advance(10 * MINUTE);
  await job.edit(TYRE, { status: 'ok' });

  expect(await customer.page()).toContain('Being updated');
  expect(await customer.page()).not.toContain('118.50');
  for (const body of [{ name }, { name, decisions }])
    await expect(customer.post('confirm', body)).rejects.toMatchObject({ code: 'being_updated' });
  expect((await job.report()).updating).toMatchObject([{ label: TYRE }]);
  const board = async () => (await controller.call('getReportOverview')).waiting;
  expect((await board()).map(stageOf)).toEqual(['updating']);
  expect(await board()).toMatchObject([{ total: '189.00', waitingSince: '2027-02-03T09:00:00.000Z' }]);

  const { revision } = await customer.read();
  await job.edit(TYRE, { status: 'recommended' });
  await expect(customer.post('confirm', { name, revision })).rejects.toMatchObject({
    code: 'stale_revision',
  });
  expect(await board()).toMatchObject([{ total: '307.50', updating: [] }]);
  expect((await customer.post('confirm', { name })).total).toBe('307.50');
});

test('what was being updated at a confirmation is not declined, and comes back on the same link', async ({
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  await discountTyre(controller, job);
  await customer.confirm(name, job.approvePads);
  expect((await controller.call('listFollowUps')).filter(({ jobId }) => jobId === job.id)).toEqual([]);

  await job.send();
  expect(await customer.read()).toMatchObject({
    items: [{ label: TYRE, priceTotal: '106.65', decision: 'pending' }],
    earlierItems: [{ label: PADS, decision: 'approved' }],
    agreedTotal: '189.00',
  });
  expect((await customer.confirm(name, approve(job.tyreId))).total).toBe('295.65');
});

test('changes add up until the customer has looked', async ({ tech, controller }) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  const changes = async () => (await (await job.send()).read()).changes.map(({ change }) => change);
  await discountTyre(controller, job);
  expect(await changes()).toEqual(['requoted']);
  await job.edit(PADS, { status: 'ok' });
  expect(await changes()).toEqual(['requoted', 'removed']);
  await customer.post('opened');
  await job.edit('Coolant', { status: 'urgent' });
  expect(await changes()).toEqual(['added']);
});

test('a new version gives the link seven more days', async ({ server, tech }) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  server.clock.advance(6 * DAY);
  await job.edit(PADS, { note: 'Reworded' });
  await job.send();
  server.clock.advance(6 * DAY);
  expect((await customer.read()).expiresAt).toBe('2027-02-16T09:00:00.000Z');
});

test('an open page is sent nothing until something other than a choice changes', async ({ tech }) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  const [, tag] = (await customer.page()).match(/data-tag="(.+?)"/);
  const status = async () => (await fetch(`${customer.link}?since=${tag}`)).status;
  await customer.post('decisions', { decisions: job.approvePads });
  await job.edit(PADS, { note: 'Not sent yet' });
  expect(await status()).toBe(204);
  await customer.confirm(name);
  expect(await status()).toBe(200);
});

test('the page is the same compressed or not', async ({ tech }) => {
  const job = await quotedCheck(tech);
  await job.edit(PADS, { note: 'Zoë’s are worn' });
  const { link } = await job.send();
  const read = (encoding) => fetch(link, { headers: { 'accept-encoding': encoding } });
  const [packed, plain] = [await read('gzip'), await read('identity')];
  expect([packed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(await packed.text()).toBe(await plain.text());
});
