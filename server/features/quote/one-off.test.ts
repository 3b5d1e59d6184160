import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { inspect } from '../vhc/testing/inspect';

const PADS = 'Front brake pads';

async function withCaliper(controller) {
  const job = await inspect(controller, '1042');
  const { id: vhcItemId } = await job.edit(PADS, { status: 'urgent' });
  const params = { id: randomUUID() };
  const work = { name: 'Caliper', price: '100.00', labourMinutes: 30, needsParts: true };
  await controller.call('addOneOffLine', { body: { ...work, ...params, vhcItemId } });
  return { ...job, params, change: (body) => controller.call('changeOneOffLine', { params, body }) };
}

test.for([
  [true, '180.00', '216.00'],
  [false, '216.00', '259.20'],
])(
  'a corrected line keeps its quantity and discount (prices with VAT: %s)',
  async ([pricesIncludeVat, before, after], { controller }) => {
    await controller.call('changeDealership', { body: { pricesIncludeVat } });
    const { params, change, item } = await withCaliper(controller);
    await controller.call('updateQuoteLine', {
      params,
      body: { qty: 2, discount: { percent: 10, reason: 'Pair' } },
    });
    expect(await change({ name: 'Front caliper' })).toMatchObject({ priceTotal: before, labourMinutes: 60 });
    await change({ price: '120.00', labourMinutes: 42 });
    expect((await item(PADS)).quoteLines).toMatchObject([
      { name: 'Front caliper', qty: 2, priceTotal: after, labourMinutes: 84, discountReason: 'Pair' },
    ]);
  },
);

test('a correction cannot retype a menu price, pass the limit, or differ unseen from what was sent', async ({
  controller,
}) => {
  const { change, ...job } = await withCaliper(controller);
  const { id } = await job.quote(PADS, 'Front brake pads, fitted');
  await expect(
    controller.call('changeOneOffLine', { params: { id }, body: { price: '1.00' } }),
  ).rejects.toMatchObject({ code: 'listed_price' });
  await expect(change({ price: '9999999.99' })).rejects.toMatchObject({ code: 'quote_too_large' });
  await job.restOk();
  await controller.call('reviewAndSendVhc', { params: { id: (await job.vhc()).report.id } });
  await expect(change({ labourMinutes: 90 })).rejects.toMatchObject({ code: 'line_sent' });
});

test('only a controller moves work to another visit', async ({ tech, controller }) => {
  const { params, item } = await withCaliper(controller);
  const input = { params, body: { availability: 'another_visit' } };
  await expect(tech.call('updateQuoteLine', input)).rejects.toMatchObject({
    fields: { availability: expect.any(String) },
  });
  await controller.call('updateQuoteLine', input);
  expect((await item(PADS)).quoteLines).toMatchObject([input.body]);
});
