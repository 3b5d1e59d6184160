import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { withTyres } from '@workshop/core/tyres/quote';
import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { sendFile } from '../imports/testing/send-file';
import { openBooks } from '../reports/testing/books';
import { inspect } from '../vhc/testing/inspect';
import { everyWornTyre } from './testing/worn-tyres';

const [NEARSIDE, OFFSIDE, REAR] = ['Nearside front tyre', 'Offside front tyre', 'Nearside rear tyre'];
const MID = 'Mid-range tyre: Hankook Ventus Prime 4, 205/55 R16 91V';

const test = base.extend({
  job: async ({ server, tech, controller }, use) => {
    const job = await openBooks({ server, tech, controller }, [NEARSIDE, OFFSIDE]);
    await use({
      ...job,
      quoteTyres: async () => tech.call('quoteTyres', await everyWornTyre(tech)),
      lines: async (label) => (await job.item(label)).quoteLines,
      relistMid: (cells) =>
        sendFile(
          server,
          controller,
          'tyres',
          `size,brand,pattern,tier,price,onHand,active\n2055516 91V,Hankook,Ventus Prime 4,mid,${cells}`,
        ),
      async approve(tier) {
        const customer = await job.send();
        const decisions = (await job.vhc()).report.findings.map(({ itemId, lines }) => ({
          itemId,
          decision: 'approved',
          lineIds: lines.filter(({ tyre }) => !tyre || tyre.tier === tier).map(({ id }) => id),
        }));
        return customer.post('confirm', { name: 'Sam Example', decisions });
      },
    });
  },
});

test('mid-range on two wheels with alignment reaches the clock, parts, the feed and the record', async ({
  job,
  controller,
}) => {
  const { id } = await job.menuItem('Four-wheel alignment');
  await controller.call('saveMenuItem', { params: { id }, body: { oncePerJob: false } });
  await job.quoteTyres();
  expect(await job.approve('mid')).toMatchObject({ total: '321.00', vat: '53.50' });
  expect(await job.feed()).toEqual({ total: 32100, vat: 5350, minutes: 78 });
  expect(await job.addedMinutes()).toBe(78);
  expect(await job.partsWanted()).toEqual([`2 × ${MID} (${NEARSIDE}, ${OFFSIDE})`]);
  const params = { id: (await job.vhc()).report.id };
  expect((await controller.call('getAuthorityRecord', { params })).html).toContain(MID);
});

test('the worst wheel gets the last tyre in stock, and the other waits for another visit', async ({
  job,
}) => {
  expect(await job.relistMid('118.50,1,yes')).toMatchObject({ updated: 1 });
  await job.edit(OFFSIDE, { value: 1 });
  await job.quoteTyres();
  expect(await job.approve('mid')).toMatchObject({ total: '202.50' });
  expect(await job.partsWanted()).toEqual([`${MID} (${OFFSIDE})`]);
});

test('a phone with no signal previews the very offer that the server makes', async ({ job, tech }) => {
  const [{ items }, input] = [await job.vhc(), await everyWornTyre(tech)];
  const overlaid = (all) =>
    all.map((item) =>
      input.body.wheels
        .filter(({ vhcItemId }) => vhcItemId === item.id)
        .reduce((each, wheel) => withTyres(each, wheel), item),
    );
  await tech.call('quoteTyres', input);
  const saved = (await job.vhc()).items;
  expect(revisionOf(buildOffer(overlaid(items), []))).toBe(revisionOf(buildOffer(saved, [])));
  expect(overlaid(saved)).toEqual(saved);
});

test('a wheel never has two sets of tyres, and keeps its other work', async ({ job, tech }) => {
  const stale = await everyWornTyre(tech);
  await job.quoteTyres();
  await job.quote(NEARSIDE, 'Premium tyre, fitted');
  await job.offer(job.itemIds[0], { name: 'Tyre pressure sensor', price: 6000 });
  await tech.call('quoteTyres', stale);
  expect((await job.lines(NEARSIDE)).map(({ priceTotal }) => priceTotal)).toEqual([
    '60.00',
    '89.00',
    '118.50',
    '165.00',
    '84.00',
  ]);
});

test('quoting again keeps the lines that are the same, with their discounts', async ({ job, controller }) => {
  const [{ id }] = await job.quoteTyres();
  await controller.call('updateQuoteLine', {
    params: { id },
    body: { discount: { percent: 10, reason: 'Loyal' } },
  });
  const before = await job.lines(NEARSIDE);
  await job.quoteTyres();
  expect(await job.lines(NEARSIDE)).toEqual(before);
});

test('a stale phone gets the list’s price, and nothing at all once a tyre is off the list', async ({
  job,
  tech,
}) => {
  const stale = await everyWornTyre(tech);
  await job.relistMid('125,4,no');
  await expect(tech.call('quoteTyres', stale)).rejects.toMatchObject({ code: 'off_tyre_list' });
  expect(await job.lines(NEARSIDE)).toEqual([]);
  await job.relistMid('125,4,yes');
  expect((await tech.call('quoteTyres', stale))[1]).toMatchObject({
    priceTotal: '125.00',
    priceShown: '118.50',
  });
});

test('a wheel whose tyre is approved cannot be sold another', async ({ job, tech }) => {
  const stale = await everyWornTyre(tech);
  for (const wheel of [NEARSIDE, OFFSIDE]) await job.quote(wheel, 'Premium tyre, fitted');
  await job.approve();
  await expect(tech.call('quoteTyres', stale)).rejects.toMatchObject({ code: 'choice_made' });
});

test('each axle is quoted in its own size, which the vehicle’s next visit has too', async ({
  job,
  tech,
  controller,
}) => {
  const save = (body) => tech.call('saveTyreSizes', { params: { id: job.id }, body });
  await expect(save({ front: '205/55' })).rejects.toMatchObject({ status: 400 });
  await save({ front: '225 45 18', rear: '2554018' });
  await job.edit(REAR, { status: 'recommended' });
  await job.quoteTyres();
  expect((await job.lines(NEARSIDE))[0].tyre.size).toBe('225/45 R18');
  expect((await job.lines(REAR))[0].tyre.size).toBe('255/40 R18');

  const { vehicle, plannedDate } = await tech.job('1042');
  const visit = { plannerRef: '2042', description: 'Tyres', plannedMinutes: 30, plannedDate };
  await controller.call('addJob', { body: { ...visit, registration: vehicle.registration } });
  const { tyreSizes } = await (await inspect(controller, '2042')).vhc();
  expect(tyreSizes).toEqual({ front: '225/45 R18', rear: '255/40 R18', fromEarlierVisit: true });
});
