import { expect } from 'vitest';
import { transact } from '../../platform/work';
import { test } from '../../testing/fixtures';
import { saveStockItems } from './write';

const find = async (device, barcode) =>
  (await device.call('findStockItem', { query: { barcode } })).partNumber;
const search = async (device, q) =>
  (await device.call('searchStock', { query: { q } })).map((item) => item.partNumber);
const save = (server, device, items, fields) =>
  transact(server.services, device, (work) =>
    saveStockItems(
      work,
      items.map((item) => ({ barcode: '', onHand: 1, ...item })),
      fields,
    ),
  );

test('a scan or a typed number finds its item, in this dealership alone', async ({ server, tech, other }) => {
  for (const code of ['036000291452', '0036000291452', ']C10100036000291452'])
    expect(await find(tech, code)).toBe('OF-1001');
  for (const code of ['1K0698151A', '1k0-698-151-a', 'P1K0698151A'])
    expect(await find(tech, code)).toBe('1K0 698 151 A');
  await save(server, tech, [{ partNumber: 'P1K0698151A', description: 'Clip' }]);
  expect(await find(tech, 'P1K0698151A')).toBe('P1K0698151A');
  await expect(find(tech, '5012345678900')).rejects.toMatchObject({ status: 404, message: 'Part not found' });
  await expect(find(other, '036000291452')).rejects.toMatchObject({ status: 404 });
});

test('search takes words in any order and part numbers in any spacing', async ({ tech, other }) => {
  expect(await search(tech, 'pad front')).toEqual(['1K0 698 151 A']);
  expect(await search(tech, '1k0-6')).toEqual(['1K0 615 301 AA', '1K0 698 151 A']);
  expect(await search(tech, '036000291452')).toEqual(['OF-1001']);
  expect(await search(tech, '5w30')).toEqual(['OIL-5W30']);
  expect(await search(tech, 'oil')).toEqual(['OIL-0W20', 'OIL-5W30', 'OF-1001']);
  for (const q of ['', ' % ', 'flux']) expect(await search(tech, q)).toEqual([]);
  expect(await search(other, 'oil')).toEqual([]);
});

test('search follows new stock across the index’s pages, and stops at 30', async ({ server, tech }) => {
  expect(await search(tech, 'citroen')).toEqual([]);
  const items = Array.from({ length: 2100 }, (_, n) => ({
    partNumber: `Z${10000 + n}`,
    description: `Citroën grommet\n${n}x`,
  }));
  await save(server, tech, items);
  expect(await search(tech, 'citroen')).toHaveLength(30);
  expect(await search(tech, 'grommet 2099x')).toEqual(['Z12099']);
});

test('saving a description leaves the quantity alone', async ({ server, tech }) => {
  await save(server, tech, [{ partNumber: 'of 1001', description: 'Spin-on filter' }], ['description']);
  expect(await tech.call('findStockItem', { query: { barcode: '036000291452' } })).toMatchObject({
    description: 'Spin-on filter',
    onHand: 12,
  });
});

test('F-7.5 and F-75 are two parts, and what fits both shows both', async ({ server, tech }) => {
  const matches = async (barcode) =>
    (await tech.call('matchStockItems', { query: { barcode } })).map((item) => item.partNumber);
  await save(server, tech, [
    { partNumber: 'F-7.5', description: 'Fuse 7.5 A', barcode: '5012345678900', onHand: 0 },
    { partNumber: 'F-75', description: 'Fuse 75 A', barcode: '5012345678900', onHand: 4 },
    { partNumber: 'G-2.5', description: 'Grommet' },
  ]);
  for (const look of [matches, (q) => search(tech, q)]) {
    expect(await look('f7.5')).toEqual(['F-7.5', 'F-75']);
    expect(await look('F 75')).toEqual(['F-75', 'F-7.5']);
    expect(await look('5012345678900')).toEqual(['F-75', 'F-7.5']);
    expect(await look('G25')).toEqual(['G-2.5']);
    expect(await look('Z99')).toEqual([]);
  }
  expect(await search(tech, 'grommet')).toEqual(['G-2.5']);
  expect([await find(tech, 'F-7.5'), await find(tech, '5012345678900')]).toEqual(['F-7.5', 'F-75']);
});

test("the demo's barcodes have right check digits, without which no camera reads them", async ({
  server,
}) => {
  const items = await server.services.db
    .selectFrom('stockItems')
    .select('barcode')
    .where('barcode', '!=', '')
    .execute();
  const checkSum = (code) =>
    [...code].reverse().reduce((sum, digit, place) => sum + digit * (place % 2 ? 3 : 1), 0) % 10;
  expect(items.map(({ barcode }) => checkSum(barcode))).toEqual(Array(19).fill(0));
});
