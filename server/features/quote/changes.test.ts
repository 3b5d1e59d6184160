import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { openBooks } from '../reports/testing/books';
import { PADS, TYRE } from '../reports/testing/sent-report';

const change = (device, { id }, body) => device.call('updateQuoteLine', { params: { id }, body });
const onMenu = (controller, name, partsPrice, labourPrice = '0') =>
  controller.call('saveMenuItem', {
    params: { id: randomUUID() },
    body: { name, labourMinutes: 6, partsPrice, labourPrice },
  });

test('3 × 41.67 without VAT is 50.00 each and 150.00', async ({ server, tech, controller }) => {
  await server.db.updateTable('dealerships').set({ pricesIncludeVat: 0 }).execute();
  await onMenu(controller, 'Bulb', '41.67');
  const job = await openBooks({ server, tech, controller }, [PADS]);
  const line = await job.quote(PADS, 'Bulb', { qty: 3 });
  expect(line).toMatchObject({ priceTotal: '150.00', vat: '24.99', labourMinutes: 18 });
  expect(await change(tech, line, { qty: 1 })).toMatchObject({
    priceTotal: '50.00',
    vat: '8.33',
    labourMinutes: 6,
  });
});

test('10% off 118.50 is 106.65 with VAT of 17.78, and only a controller gives or alters it', async ({
  server,
  tech,
  controller,
}) => {
  const job = await openBooks({ server, tech, controller }, [TYRE]);
  const line = await job.quote(TYRE, 'Mid-range tyre, fitted');
  const discount = { percent: 10, reason: 'Loyal customer' };
  await expect(change(tech, line, { discount })).rejects.toMatchObject({ status: 403 });
  await expect(job.quote(TYRE, 'Puncture repair', { discount })).rejects.toMatchObject({ status: 403 });
  await expect(change(controller, line, { discount: { percent: 10 } })).rejects.toMatchObject({
    status: 400,
  });

  expect(await change(controller, line, { discount })).toMatchObject({
    priceTotal: '106.65',
    vat: '17.78',
    priceBefore: '118.50',
  });
  expect(await change(controller, line, { discount })).toMatchObject({ priceTotal: '106.65' });
  await expect(change(tech, line, { qty: 4 })).rejects.toMatchObject({ status: 400 });
  await expect(change(tech, line, { discount: null })).rejects.toMatchObject({ status: 403 });
  expect(await change(controller, line, { qty: 2 })).toMatchObject({
    priceTotal: '213.30',
    priceBefore: '237.00',
  });
  expect(await change(controller, line, { qty: 1, discount: null })).toEqual(line);

  await change(controller, line, { discount });
  await (
    await job.send()
  ).post('confirm', { name: 'Sam', decisions: [{ itemId: line.vhcItemId, decision: 'approved' }] });
  expect((await controller.call('getFigures', { query: {} })).total.discountsGiven).toBe('11.85');
  await expect(change(controller, line, { qty: 2 })).rejects.toMatchObject({ code: 'line_approved' });
});

test('40.00 off 34.99, and twice what is done once, are refused', async ({ server, tech, controller }) => {
  const job = await openBooks({ server, tech, controller }, [TYRE]);
  const line = await job.quote(TYRE, 'Tyre sealant bottle');
  await expect(
    change(controller, line, { discount: { amount: '40.00', reason: 'Goodwill' } }),
  ).rejects.toMatchObject({
    fields: { discount: 'The discount is more than the price, 34.99' },
  });
  await expect(job.quote(TYRE, 'Four-wheel alignment', { qty: 2 })).rejects.toMatchObject({ status: 400 });
  expect((await job.item(TYRE)).quoteLines).toEqual([line]);
});

test('a technician can say that dear work includes cheap work, and not the reverse', async ({
  server,
  tech,
  controller,
}) => {
  const job = await openBooks({ server, tech, controller }, [TYRE]);
  const [tyre, repair] = [
    await job.quote(TYRE, 'Mid-range tyre, fitted'),
    await job.quote(TYRE, 'Puncture repair'),
  ];
  await expect(change(tech, repair, { includes: [tyre.workKey] })).rejects.toMatchObject({ status: 403 });
  expect((await change(tech, tyre, { includes: [repair.workKey] })).includes).toEqual([repair.workKey]);
});

test('a quote past the limit is refused, and a job that already has one still opens', async ({
  server,
  tech,
  controller,
}) => {
  await onMenu(controller, 'Engine', '9999999.99');
  await onMenu(controller, 'Engine, fitted', '9999999.99', '9999999.99');
  const job = await openBooks({ server, tech, controller }, [PADS]);
  await expect(job.quote(PADS, 'Engine, fitted')).rejects.toMatchObject({ status: 400 });
  await expect(job.quote(PADS, 'Engine', { qty: 2 })).rejects.toMatchObject({ status: 400 });
  await expect(job.quote(PADS, 'Puncture repair', { qty: 100 })).rejects.toMatchObject({ status: 400 });
  const line = await job.quote(PADS, 'Engine');
  await expect(job.quote(PADS, 'Engine')).rejects.toMatchObject({ code: 'quote_too_large' });

  await server.db.updateTable('quoteLines').set({ priceTotal: 1_999_999_998 }).execute();
  expect((await job.item(PADS)).quoteLines).toMatchObject([{ priceTotal: '19999999.98' }]);
  expect((await (await job.send()).read()).items[0].priceTotal).toBe('19999999.98');
  expect((await controller.call('getReportOverview')).totals.waiting).toBe('19999999.98');
  await tech.call('removeQuoteLine', { params: { id: line.id } });
});
