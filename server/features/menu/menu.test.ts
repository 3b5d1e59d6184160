import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';

test('the menu is filtered by make, and by model where an item names models', async ({ tech }) => {
  const names = async (query) => (await tech.call('listMenuItems', { query })).map(({ name }) => name);
  expect(await names({ make: 'bmw' })).toContain('Run-flat tyre, fitted');
  expect(await names({ make: 'Ford' })).not.toContain('Run-flat tyre, fitted');
  expect(await names({ make: 'Ford', model: 'Focus' })).toContain('Wet timing belt, 1.0 EcoBoost');
  expect(await names({ make: 'Ford', model: 'Kuga' })).not.toContain('Wet timing belt, 1.0 EcoBoost');
  expect(await names({ make: 'Kia', fuelType: 'Petrol' })).toContain('Oil and filter change');
  expect(await names({ make: 'Kia', fuelType: 'Electric' })).not.toContain('Oil and filter change');
});

test('a controller makes, changes and retires an item, in their own dealership only', async ({
  tech,
  controller,
  other,
}) => {
  const params = { id: randomUUID() };
  const save = (body, by = controller) => by.call('saveMenuItem', { params, body });
  const fields = { name: 'Tow bar', labourMinutes: 120, partsPrice: '300', labourPrice: '240.5' };
  await expect(save({ active: false })).rejects.toMatchObject({ status: 404 });
  await expect(save({ name: 'Tow bar' })).rejects.toMatchObject({ status: 400 });
  await expect(save({ ...fields, partsPrice: '-1' })).rejects.toMatchObject({ status: 400 });
  await save(fields);
  await expect(save(fields, other)).rejects.toMatchObject({ status: 404 });

  const retired = await save({ active: false });
  expect(retired).toMatchObject({
    name: 'Tow bar',
    partsPrice: '300.00',
    labourPrice: '240.50',
    active: false,
  });
  expect(await controller.call('listMenuItems')).toContainEqual(retired);
  expect(await tech.call('listMenuItems')).not.toContainEqual(retired);
  expect(await other.call('listMenuItems')).toEqual([]);
});

test('an item includes only other items of this menu, and never in a circle', async ({ controller }) => {
  const menu = await controller.call('listMenuItems');
  const named = (wanted) => menu.find(({ name }) => name === wanted);
  const [pads, discs, fluid] = ['Front brake pads, fitted', 'Front pads and discs', 'Brake fluid change'].map(
    named,
  );
  const save = ({ id }, body) => controller.call('saveMenuItem', { params: { id }, body });
  expect(discs.includes).toEqual([pads.id]);

  const said = { includes: [fluid.id], oncePerJob: false, fuels: ['diesel'] };
  expect(await save(pads, said)).toMatchObject(said);
  expect(await save(pads, { labourMinutes: 50 })).toMatchObject(said);
  await expect(save(fluid, { includes: [discs.id] })).rejects.toThrow('cannot include itself');
  await expect(save(fluid, { includes: [fluid.id] })).rejects.toThrow('cannot include itself');
  await expect(save(fluid, { includes: [randomUUID()] })).rejects.toThrow('from the menu');
});
