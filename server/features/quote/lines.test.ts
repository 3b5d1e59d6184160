import { randomUUID } from 'node:crypto';
import { quotedTotals } from '@workshop/core/vhc/findings';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { openBooks } from '../reports/testing/books';
import { TYRE } from '../reports/testing/sent-report';
import { inspect } from '../vhc/testing/inspect';

const PADS = 'Front brake pads';
const WORK = 'Front brake pads, fitted';

async function withFinding(tech) {
  const job = await inspect(tech, '1042');
  await job.edit(PADS, { status: 'urgent' });
  return job;
}

test('a line copies the price, which a later rise does not change', async ({ tech, controller }) => {
  const job = await withFinding(tech);
  const line = await job.quote(PADS, WORK);
  expect(line).toMatchObject({
    name: WORK,
    priceTotal: '189.00',
    vat: '31.50',
    labourMinutes: 48,
    needsParts: true,
  });
  await controller.call('saveMenuItem', { params: { id: line.menuItemId }, body: { partsPrice: '103.00' } });
  expect(await job.item(PADS)).toMatchObject({ quoteLineIds: [line.id], quoteLines: [line] });
  expect((await job.quote(PADS, WORK)).priceTotal).toBe('199.00');
});

test("a technician's request cannot set a price, and is told when its own was out of date", async ({
  tech,
}) => {
  const job = await withFinding(tech);
  const shown = { name: 'Cheap', priceTotal: '1.00', vat: '0.00', labourMinutes: 1, needsParts: false };
  const line = await job.quote(PADS, WORK, { ...shown, price: '1.00', shown });
  expect(line).toMatchObject({ name: WORK, priceTotal: '189.00', labourMinutes: 48, priceShown: '1.00' });
  const upToDate = await job.quote(PADS, WORK, { shown: { ...shown, priceTotal: '189.00' } });
  expect(upToDate.priceShown).toBeNull();

  const body = { ...shown, id: randomUUID(), vhcItemId: line.vhcItemId, price: '1.00' };
  await expect(tech.call('addOneOffLine', { body })).rejects.toMatchObject({ status: 403 });
  await expect(
    tech.call('saveMenuItem', { params: { id: line.menuItemId }, body: { partsPrice: '1.00' } }),
  ).rejects.toMatchObject({ status: 403 });
});

test('189.00 and an MOT outside VAT are 243.85 with VAT of 31.50, whatever the menu says later', async ({
  server,
  tech,
  controller,
}) => {
  const job = await openBooks({ server, tech, controller }, [PADS]);
  const { vhcItemId, menuItemId } = await job.quote(PADS, WORK);
  expect(await job.quote(PADS, 'MOT test')).toMatchObject({ priceTotal: '54.85', vat: '0.00' });
  expect(quotedTotals((await job.vhc()).items).total).toBe(24385);
  await controller.call('saveMenuItem', { params: { id: menuItemId }, body: { partsPrice: '103.00' } });
  const decisions = [{ itemId: vhcItemId, decision: 'approved' }];
  const confirmed = await (await job.send()).post('confirm', { name: 'Sam Lee', decisions });
  expect(confirmed).toMatchObject({ total: '243.85', vat: '31.50' });
});

test('prices kept without VAT are rounded once per line', async ({ server, tech, controller }) => {
  await server.db.updateTable('dealerships').set({ pricesIncludeVat: 0 }).execute();
  const body = { name: 'Bulb', labourMinutes: 6, partsPrice: '41.67', labourPrice: '0' };
  await controller.call('saveMenuItem', { params: { id: randomUUID() }, body });
  const job = await withFinding(tech);
  for (let count = 0; count < 3; count++) expect((await job.quote(PADS, 'Bulb')).priceTotal).toBe('50.00');
  expect(quotedTotals((await job.vhc()).items).total).toBe(15000);
});

test('a line is added once, replaced and removed, but not once it is approved', async ({ server, tech }) => {
  const job = await withFinding(tech);
  const id = randomUUID();
  await Promise.all([job.quote(PADS, WORK, { id }), job.quote(PADS, WORK, { id })]);
  const spare = await job.quote(PADS, 'Brake fluid change');
  const discs = await job.quote(PADS, 'Front pads and discs', { replaces: [id] });
  expect((await job.item(PADS)).quoteLineIds).toEqual([spare.id, discs.id]);
  await tech.call('removeQuoteLine', { params: { id: spare.id } });

  await server.db.updateTable('quoteLines').set({ decision: 'approved' }).execute();
  const locked = { code: 'line_approved' };
  await expect(tech.call('removeQuoteLine', { params: { id: discs.id } })).rejects.toMatchObject(locked);
  await expect(job.quote(PADS, WORK, { replaces: [discs.id] })).rejects.toMatchObject(locked);
  await expect(job.edit(PADS, { status: 'ok' })).rejects.toMatchObject({ status: 400 });
  expect((await job.item(PADS)).quoteLineIds).toEqual([discs.id]);
});

test('a refused replacement keeps the line that it would have replaced', async ({ tech, controller }) => {
  const job = await withFinding(tech);
  const replaces = [(await job.quote(PADS, WORK)).id];
  await expect(job.quote(PADS, 'Run-flat tyre, fitted', { replaces })).rejects.toMatchObject({
    code: 'wrong_vehicle',
  });
  const { id: menuItemId } = await job.menuItem('Coolant change');
  await controller.call('saveMenuItem', { params: { id: menuItemId }, body: { active: false } });
  await expect(job.quote(PADS, WORK, { menuItemId, replaces })).rejects.toMatchObject({ code: 'off_menu' });
  await expect(job.quote('Exhaust', WORK)).rejects.toMatchObject({ code: 'not_a_finding' });
  expect((await job.item(PADS)).quoteLineIds).toEqual(replaces);
});

test('a controller’s one-off line may be free', async ({ tech, controller }) => {
  const job = await withFinding(tech);
  const line = { name: 'Caliper, warranty', price: '0', labourMinutes: 60, needsParts: true };
  const body = { ...line, id: randomUUID(), vhcItemId: (await job.item(PADS)).id };
  await controller.call('addOneOffLine', { body });
  expect((await job.item(PADS)).quoteLines).toMatchObject([
    { menuItemId: null, priceTotal: '0.00', labourMinutes: 60 },
  ]);
});

test('a second grade makes a choice of the first, unless the customer has approved that meanwhile', async ({
  server,
  tech,
  controller,
}) => {
  const job = await openBooks({ server, tech, controller }, [PADS, TYRE]);
  const choiceWith = ({ id }) => ({ offeredAs: 'choice', alternativeTo: id });
  await job.quote(PADS, 'Front pads and discs', choiceWith(await job.quote(PADS, WORK)));
  expect((await job.item(PADS)).quoteLines).toMatchObject([{ offeredAs: 'choice' }, { offeredAs: 'choice' }]);

  const mid = await job.quote(TYRE, 'Mid-range tyre, fitted');
  const decisions = [{ itemId: mid.vhcItemId, decision: 'approved' }];
  await (await job.send()).post('confirm', { name: 'Sam Lee', decisions });
  await expect(job.quote(TYRE, 'Premium tyre, fitted', choiceWith(mid))).rejects.toMatchObject({
    code: 'line_approved',
  });
  expect((await job.item(TYRE)).quoteLines).toMatchObject([{ offeredAs: 'needed' }]);
});
