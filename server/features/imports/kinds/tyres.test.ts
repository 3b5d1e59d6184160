import { unpackTyres } from '@workshop/core/tyres/list';
import { expect } from 'vitest';
import { test as base } from '../../../testing/fixtures';
import { fixture, sendFile } from '../testing/send-file';

const test = base.extend({
  list: async ({ server }, use) => {
    const other = await server.signIn('other');
    await use({
      send: (file) => sendFile(server, other, 'tyres', file),
      find: (search) => other.call('searchTyres', { query: { search } }),
      offered: async (size) => unpackTyres(size, (await other.call('getTyreShortlists'))[size]),
    });
  },
});

test('a tyre list is imported once, and found by size or brand', async ({ list }) => {
  expect(await list.send(fixture('tyres.csv'))).toMatchObject({ created: 5, rejected: [] });
  expect(await list.send(fixture('tyres.csv'))).toMatchObject({ unchanged: 5 });
  expect((await list.find('2055516')).tyres).toMatchObject([
    { tier: 'budget', priceTotal: '89.00', onHand: 8, labourMinutes: 18, markings: '91V' },
    { tier: 'mid', priceTotal: '118.50' },
    { tier: 'premium', priceTotal: '165.00', onHand: 0 },
  ]);
  for (const search of ['Kléber', '225/45', '205 55 16 michelin'])
    expect((await list.find(search)).count, search).toBe(1);
});

test('a later list changes a tyre’s price, stock and grade, or takes it off', async ({ list }) => {
  const send = (row) => list.send(`Tyre Size,Make,Pattern,Grade,Fitted Price,Stock,Active\n${row}`);
  expect((await send('205/55R16,Avon,ZV7,Economy,£89,20+,')).notes).toEqual([
    expect.stringContaining('adds no time'),
  ]);
  expect(await send('"2,055,516",AVON,ZV7,Mid-range,99,-1,')).toMatchObject({ updated: 1 });
  expect(await list.offered('205/55 R16')).toMatchObject([{ tier: 'mid', price: 9900, onHand: 0 }]);
  await send('205 55 16,Avon,ZV7,mid,99,4,no');
  expect(await list.offered('205/55 R16')).toEqual([]);
});

test('ratings in columns of their own tell a pattern’s tyres apart', async ({ list }) => {
  const rows = [
    '2055516,91,H,no',
    '2055516 XL,94.0,w,',
    '2055516,91V,,yes',
    '2055516 91V,91,V,',
    '2055516,9,V,',
  ];
  const file = [
    'Size,Load,Speed,Run Flat,Brand,Tier,Price',
    ...rows.map((row, at) => `${row},Avon,mid,9${at}`),
  ];
  expect(await list.send(file.join('\n'))).toMatchObject({ created: 4, rejected: [{ column: 'Load' }] });
  expect((await list.find('Avon')).tyres.map(({ markings }) => markings)).toEqual([
    '91H',
    '94W XL',
    '91V RFT',
    '91V',
  ]);
});

test('a row that cannot be read is rejected, by its column', async ({ list }) => {
  const rows = [
    '205/55,A,mid,89,1',
    '2055516,B,winter,89,1',
    '2055516,C,mid,0,1',
    '2055516,D,mid,,1',
    '2055516,E,mid,89,lots',
  ];
  const { created, rejected } = await list.send(['size,brand,tier,price,onHand', ...rows].join('\n'));
  expect(created).toBe(0);
  expect(rejected.map(({ column }) => column)).toEqual(['size', 'tier', 'price', 'price', 'onHand']);
});
