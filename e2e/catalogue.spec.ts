import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sendFile } from '../server/features/imports/testing/send-file';
import { button, expect, goOffline, goOnline, screenshot, test } from './support';

test('a code that fits two parts asks which, also offline', async ({ server, api, device }) => {
  const controller = await api('controller');
  const stock =
    'Part No,Description,Qty,EAN\nF-7.5,Blade fuse,0,5012345678900\nF-75,Maxi fuse,4,5012345678900';
  await sendFile(server, controller, 'stock', stock);
  const { id } = await controller.job('1042');
  for (const partNumber of ['F-7.5', 'F-75'])
    await controller.call('addPart', {
      params: { id },
      body: { id: crypto.randomUUID(), partNumber, qty: 1 },
    });
  const phone = await device({ as: 'tech', at: `/app/jobs/${id}?tab=parts`, permissions: [] });
  async function choose(code, order) {
    await button(phone, 'Issue part').tap();
    await button(phone, 'Scan a barcode').tap();
    await phone.getByRole('textbox', { name: 'Barcode or part number' }).fill(code);
    await button(phone, 'Find part').tap();
    const choice = phone.getByRole('dialog', { name: 'Which part?' });
    await expect(choice).toContainText(order);
    await screenshot(phone, 'which-part');
    await button(choice, /^Maxi fuse/).tap();
    await button(phone, 'Issue').tap();
  }
  await expect(phone.getByRole('tabpanel')).toContainText('F-75 · Qty 1');
  await goOffline(phone);
  await choose('5012345678900', /Maxi fuse.*Blade fuse/);
  await expect(phone.getByRole('tabpanel')).toContainText(/F-75 · Qty 1/);
  await goOnline(phone);
  await expect
    .poll(async () => (await controller.call('findStockItem', { query: { barcode: 'F75' } })).onHand)
    .toBe(3);
  await choose('f7.5', /Blade fuse.*Maxi fuse/);
});

test('work with no set price is made in Admin, and choosing it asks for one', async ({ api, device }) => {
  const admin = await device({ as: 'controller', at: '/app/admin/menu', dark: true });
  await button(admin, /^(Add|New)/)
    .first()
    .tap();
  await admin.getByRole('textbox', { name: 'Name', exact: true }).fill('Caliper overhaul');
  await admin.getByRole('switch', { name: /Price on request/ }).tap();
  await screenshot(admin, 'price-on-request');
  await button(admin, 'Save').tap();
  await expect(admin.getByText('On request', { exact: true })).toBeVisible();

  const tech = await api('tech');
  const params = { id: (await tech.job('1042')).id };
  const { items } = await tech.call('getVhc', { params });
  await tech.call('updateVhcItem', { params: { id: items[0].id }, body: { status: 'urgent' } });
  const phone = await device({ as: 'tech', at: `/app/jobs/${params.id}?tab=vhc` });
  await button(phone, 'Add work').tap();
  await phone.getByRole('searchbox').fill('Caliper');
  await expect(button(phone, /^Caliper overhaul, On request/)).toBeVisible();
  await screenshot(phone, 'menu-on-request');
  await button(phone, /^Caliper overhaul, On request/).tap();
  await expect
    .poll(async () => (await tech.call('getVhc', { params })).items[0])
    .toMatchObject({ priceRequest: 'Caliper overhaul', quoteLines: [] });
});

test('Admin sets the date order, and names a file that is in the wrong place', async ({ api, device }) => {
  const controller = await api('controller');
  await writeFile(path.join((await controller.call('getPlannerStatus')).folder, 'today.csv'), 'WIP\n');
  const admin = await device({ as: 'controller', at: '/app/admin/planner' });
  await expect(admin.getByText('Not imported: today.csv')).toBeVisible();
  await screenshot(admin, 'ignored-file');

  await admin.goto('/app/admin/dealership');
  await button(admin, /Date order/).tap();
  await screenshot(admin, 'date-order');
  await admin.getByText('Month first').tap();
  await button(admin, 'Save').tap();
  await expect
    .poll(async () => (await controller.call('getProfile')).dealership.dateOrder)
    .toBe('month_first');
});
