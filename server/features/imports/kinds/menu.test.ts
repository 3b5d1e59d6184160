import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test as base } from '../../../testing/fixtures';
import { sendFile } from '../testing/send-file';

const test = base.extend({
  menu: ({ server, controller }, use) =>
    use({
      send: (file) => sendFile(server, controller, 'menu', file),
      item: async () => (await controller.call('listMenuItems')).find(({ name }) => name === 'Tow bar'),
    }),
});
const itemised = (prices) => `Name,Minutes,Parts,Labour Price\nTow bar,60,${prices}`;

test.for([
  ['Name,Minutes,Price\nTow bar,60,£189', '189.00', '0.00'],
  ['Name,Minutes,Parts,Total\nTow bar,60,93,189', '93.00', '96.00'],
  ['Name,Minutes,Parts,Labour Price,Total\nTow bar,60,93,96,226.80', '93.00', '96.00'],
  [itemised(',96'), '0.00', '96.00'],
  [itemised('-,96'), '0.00', '96.00'],
  [itemised('93,£ -'), '93.00', '0.00'],
])('%j is parts %s and labour %s', async ([file, partsPrice, labourPrice], { menu }) => {
  expect(await menu.send(file)).toMatchObject({ created: 1 });
  expect(await menu.item()).toMatchObject({
    partsPrice,
    labourPrice,
    labourMinutes: 60,
    priceOnRequest: false,
  });
  expect(await menu.send(file)).toMatchObject({ unchanged: 1 });
});

test('a row with no price is never a free item', async ({ menu }) => {
  for (const file of [
    itemised(','),
    itemised('-,-'),
    itemised('93,'),
    'Name,Price\nTow bar,-',
    'Name,Price\nTow bar,',
  ])
    expect((await menu.send(file)).rejected, file).toMatchObject([
      { message: expect.stringContaining('missing') },
    ]);
  await expect(menu.send('Name,Minutes,Labour Price\nTow bar,60,96')).rejects.toThrow('Parts price');
});

test('a new total keeps the labour that was entered in Admin', async ({ menu, controller }) => {
  expect((await menu.send('Name,Price\nTow bar,189')).notes).toEqual([
    expect.stringContaining('adds no time'),
  ]);
  const params = { id: (await menu.item()).id };
  await controller.call('saveMenuItem', { params, body: { partsPrice: '93', labourPrice: '96' } });
  await menu.send('Name,Price\nTow bar,199');
  expect(await menu.item()).toMatchObject({ partsPrice: '103.00', labourPrice: '96.00' });
});

test('POA is an item that cannot be quoted until it has a price', async ({ menu, tech, controller }) => {
  await menu.send(itemised('POA,96'));
  const { id: menuItemId, priceOnRequest } = await menu.item();
  expect(priceOnRequest).toBe(true);
  const { items } = await tech.call('getVhc', { params: { id: (await tech.job('1042')).id } });
  await tech.call('updateVhcItem', { params: { id: items[0].id }, body: { status: 'urgent' } });
  const quote = () =>
    tech.call('addQuoteLine', { body: { id: randomUUID(), vhcItemId: items[0].id, menuItemId } });
  await expect(quote()).rejects.toMatchObject({ status: 409, code: 'price_on_request' });
  await expect(
    controller.call('saveMenuItem', { params: { id: menuItemId }, body: { priceOnRequest: false } }),
  ).rejects.toThrow('both prices');

  await menu.send(itemised(',100'));
  await expect(quote()).rejects.toMatchObject({ code: 'price_on_request' });
  await menu.send(itemised('93,100'));
  expect(await quote()).toMatchObject({ priceTotal: '193.00' });
});

test('an item includes others by name, wherever they stand, and a repeat changes nothing', async ({
  menu,
  controller,
}) => {
  const filler = Array.from({ length: 260 }, (_, n) => `Work ${n},1,,,`);
  const file = [
    'Name,Price,Includes,Once per job,Fuel',
    'Tow bar,400,"front brake pads, fitted, Wiring kit; Unheard of",yes,Petrol / Diesel',
    ...filler,
    'Wiring kit,90,Tow bar,,All',
  ].join('\n');
  const { created, notes } = await menu.send(file);
  expect(created).toBe(262);
  expect(notes.join()).toMatch(
    /Row 2, Includes: No menu item is called "Unheard of".*"Tow bar" is this item or includes it/,
  );
  const items = await controller.call('listMenuItems');
  const [pads, wiring] = ['Front brake pads, fitted', 'Wiring kit'].map((name) =>
    items.find((item) => item.name === name),
  );
  expect(await menu.item()).toMatchObject({
    includes: [pads.id, wiring.id].sort(),
    oncePerJob: true,
    fuels: ['petrol', 'diesel'],
  });
  expect(wiring).toMatchObject({
    includes: [],
    oncePerJob: false,
    fuels: ['petrol', 'diesel', 'hybrid', 'electric'],
  });
  expect(await menu.send(file)).toMatchObject({ unchanged: 262 });

  await menu.send('Name,Price,Includes,Fuel\nTow bar,400,,');
  expect(await menu.item()).toMatchObject({ includes: [], fuels: [], oncePerJob: true });
});

test('blank cells leave alone what was entered in Admin', async ({ menu, controller }) => {
  const file = 'Name,Price,Includes,Once per job,Fuel\nTow bar,400,,,';
  await menu.send(file);
  const [{ id: other }] = await controller.call('listMenuItems');
  const body = { includes: [other], oncePerJob: true, fuels: ['diesel'] };
  await controller.call('saveMenuItem', { params: { id: (await menu.item()).id }, body });
  await menu.send(file.replace('400', '410'));
  expect(await menu.item()).toMatchObject(body);
});
