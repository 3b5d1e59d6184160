import { typedVatPercent } from '@workshop/core/api/dealership';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';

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
