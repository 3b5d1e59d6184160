import { inspect } from '../server/features/vhc/testing/inspect';
import { button, expect, expectAccessible, screenshot, test } from './support';

const PADS = 'Front brake pads';

test('a controller changes the menu and the template in Admin', async ({ api, device }) => {
  const job = await inspect(await api('tech'), '1042');
  const page = await device({ as: 'controller', at: '/app/admin/menu' });
  await button(page, 'Add a menu item').tap();
  await page.getByLabel('Name', { exact: true }).fill('Tow bar, fitted');
  await page.getByLabel('Parts price').fill('lots');
  await page.getByLabel('Labour price').fill('120');
  await page.getByLabel('Labour time').fill('60');
  await page.getByLabel('Makes').fill('Ford, Škoda');
  await button(page, 'Save').tap();
  await expect(page.getByText('Enter an amount, such as 189.00')).toBeVisible();
  await page.getByLabel('Parts price').fill('300');
  await expect(page.getByText('The customer pays £420.00, of which £70.00 is VAT.')).toBeVisible();
  await screenshot(page, 'admin-menu-item');
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await screenshot(page, 'admin-menu');
  await page.getByRole('searchbox').fill('tow skoda');
  await expect(page.getByRole('button', { name: 'Tow bar' })).toContainText('£420.00');
  await expectAccessible(page);

  await page.goto('/app/admin/vhc-template');
  await page.getByRole('button', { name: /^Front brake pads/ }).tap();
  await page.getByLabel('Urgent below').fill('6');
  await button(page, 'Save').tap();
  await expect(page.getByText('Must be at least the urgent limit')).toBeVisible();
  await screenshot(page, 'admin-template-item');
  await page.getByLabel('Urgent below').fill('2,5');
  await button(page, 'Save').tap();
  await button(page, 'Move the group Brakes up').tap();
  await expect(button(page, 'Move the group Tyres up')).toBeEnabled();
  await button(page, 'Add to Brakes').tap();
  await page.getByLabel('Item', { exact: true }).fill('Brake servo');
  await button(page, 'Save').tap();
  await expect(button(page, 'Brake servo')).toBeVisible();
  await screenshot(page, 'admin-template');
  await expectAccessible(page);
  const { items } = await job.vhc();
  expect([items[0], items[5]]).toMatchObject([
    { label: PADS, gauge: { urgentBelow: 2.5 } },
    { label: 'Brake servo' },
  ]);
});
