import { tzOffset } from '@date-fns/tz';
import { typedVatPercent } from '@workshop/core/api/dealership';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { quotedCheck } from '../reports/testing/sent-report';
import { checkRegion, listRegions } from './regions';

test('a change keeps the other settings, and reaches this dealership alone', async ({
  controller,
  tech,
  other,
}) => {
  await controller.call('changeDealership', { body: {} });
  await controller.call('changeDealership', {
    body: { timeZone: 'europe/dublin', currency: 'eur', vatPercent: 13.5, requireReview: true },
  });
  expect((await tech.call('getProfile')).dealership).toEqual({
    ...controller.dealership,
    timeZone: 'Europe/Dublin',
    currency: 'EUR',
    vatPercent: 13.5,
    requireReview: true,
  });
  expect((await other.call('getProfile')).dealership).toEqual(other.dealership);
});

test('the currency stays once work has been quoted or sent', async ({ server, tech, controller, other }) => {
  const change = (body, device = controller) => device.call('changeDealership', { body });
  const refusal = { status: 409, fields: { currency: expect.stringContaining('stays GBP') } };
  const job = await quotedCheck(tech);
  await expect(change({ currency: 'EUR' })).rejects.toMatchObject(refusal);
  const customer = await job.send();
  await server.db.deleteFrom('quoteLines').execute();
  await expect(change({ currency: 'EUR' })).rejects.toMatchObject(refusal);
  expect(await change({ currency: 'gbp', vatPercent: 23 })).toMatchObject({ vatPercent: 23 });
  expect(await customer.page()).toContain('£189.00');
  expect(await change({ currency: 'EUR' }, other)).toMatchObject({ currency: 'EUR' });
});

test.for([
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
])('%s is stored as %s, which older phones know and which keeps the same time', ([newer, older]) => {
  expect(checkRegion({ timeZone: newer })).toEqual({ timeZone: older });
  expect(listRegions().timeZones.filter((zone) => zone === newer || zone === older)).toEqual([older]);
  for (let day = 1; day <= 365; day++) {
    const date = new Date(Date.UTC(2027, 0, day));
    expect(tzOffset(older, date)).toBe(tzOffset(newer, date));
  }
});

test('a wrong setting is refused beside its field', async ({ controller }) => {
  const wrong = [
    ['timeZone', 'Europe/Atlantis'],
    ['timeZone', 'BST'],
    ['currency', 'ZZZ'],
    ['currency', 'JPY'],
    ['vatPercent', 120],
    ['phone', 'ask reception'],
    ['name', ' '],
  ];
  for (const [field, value] of wrong) {
    await expect(controller.call('changeDealership', { body: { [field]: value } })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  }
  const { timeZones, currencies } = await controller.call('listRegions');
  expect(timeZones).toContain('Europe/London');
  expect(currencies).toContainEqual({ code: 'GBP', name: 'British Pound' });
});

test('a VAT rate is read as people type it', () => {
  const read = (typed) => typedVatPercent.safeParse(typed).data;
  expect(['20', ' 17.5 ', '8,1', '20 %', '0'].map(read)).toEqual([20, 17.5, 8.1, 20, 0]);
  expect(['', '-5', '101', '20.125', 'twenty'].map(read)).toEqual(Array(5).fill(undefined));
});
