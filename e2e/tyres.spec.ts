import { sendFile } from '../server/features/imports/testing/send-file';
import { everyWornTyre } from '../server/features/quote/testing/worn-tyres';
import { inspect } from '../server/features/vhc/testing/inspect';
import { button, expect, expectAccessible, goOffline, goOnline, press, screenshot, test } from './support';
import { card, vhcTab } from './support/vhc';

const WHEELS = ['Nearside front', 'Offside front', 'Nearside rear', 'Offside rear'].map((at) => `${at} tyre`);
const [FIRST, SECOND] = WHEELS;

const sheet = (page) => page.getByRole('dialog', { name: 'Quote tyres' });

async function wornTyres(tech, plannerRef, readings) {
  const job = await inspect(tech, plannerRef);
  for (const [at, value] of readings.entries())
    await job.edit(WHEELS[at], { value, status: value < 1.6 ? 'urgent' : 'recommended' });
  await job.restOk();
  return job;
}

test('four worn tyres are offered in three grades in two taps with no signal, and the customer picks one', async ({
  api,
  device,
}) => {
  const tech = await api('tech');
  const job = await wornTyres(tech, '1042', [1.4, 2.6, 2.2, 2.8]);
  const phone = await device({ as: 'tech', at: vhcTab(job) });
  await card(phone, FIRST).waitFor();
  await screenshot(phone, 'tyre-card');
  await goOffline(phone);
  await phone.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );

  await press(card(phone, FIRST), 'Quote tyres');
  await expect(sheet(phone).getByRole('checkbox', { checked: true })).toHaveCount(4 + 3 + 1);
  await screenshot(phone, 'tyre-sheet');
  await expectAccessible(phone);
  await press(phone, 'Offer 4 tyres, from £356.00');
  await expect(card(phone, FIRST)).toContainText('Premium tyre: Michelin');
  expect(await phone.evaluate(() => window.taps)).toBe(2);
  await screenshot(phone, 'tyres-quoted');

  await press(phone, 'Send to customer');
  await expect(phone).toHaveURL(/send/);
  await screenshot(phone, 'tyres-send');
  await phone.getByRole('button', { name: /^Send/ }).last().tap();
  await expect(phone.getByText('2 changes')).toBeVisible();
  await goOnline(phone);
  await expect.poll(async () => (await job.vhc()).report.state).toBe('sent');
  const page = await device({ at: (await job.vhc()).report.link });
  await page.getByRole('radio', { name: 'Mid-range' }).first().tap();
  await page.getByRole('checkbox', { name: 'Four-wheel alignment' }).first().tap();
  await screenshot(page, 'tyres-page', { fullPage: true });
  await page.getByLabel('Your full name').fill('Sam Hill');
  await press(page, 'Confirm and agree to pay £558.00');
  await expect(phone.getByText(/adding 114 min: 4 × Mid-range tyre/)).toBeVisible();
  await phone.goto(vhcTab(job));
  await expect(card(phone, FIRST)).toContainText('Approved');
  await expect(button(phone, 'Change the tyres')).toHaveCount(0);
  await screenshot(phone, 'tyres-approved');
  expect((await tech.job('1042')).approvedMinutes).toBe(4 * 18 + 42);
});

test('a size is asked for once, and one that the list lacks leads to the menu', async ({ api, device }) => {
  const job = await wornTyres(await api('tech'), '1044', [1.4, 2.6]);
  const phone = await device({ as: 'tech', at: vhcTab(job), size: { width: 320, height: 640 } });
  await press(card(phone, FIRST), 'Quote tyres');
  await phone.getByLabel('Front size').fill('175/65');
  await press(phone, 'Save');
  await expect(phone.getByText(/^Enter a size/)).toBeVisible();
  await screenshot(phone, 'tyre-size');
  await phone.getByLabel('Front size').fill('1756515');
  await press(phone, 'Save');
  await expect(sheet(phone)).toContainText('The tyre list has no 175/65 R15');
  await screenshot(phone, 'tyre-no-match');
  await press(phone, 'Choose from the menu');
  await press(phone, /^Mid-range tyre, fitted/);
  await expect(card(phone, FIRST)).toContainText('£118.50');

  await press(card(phone, FIRST), 'Quote tyres');
  await press(sheet(phone), /175\/65 R15/);
  await phone.getByLabel('Front size').fill('185 65 15');
  await press(phone, 'Save');
  await expect(button(phone, 'Offer 1 tyre, from £69.00')).toBeVisible();
  await sheet(phone).getByRole('checkbox', { name: FIRST }).tap();
  await expect(sheet(phone)).toContainText('“Mid-range tyre, fitted” will be replaced');
  await sheet(phone).getByRole('checkbox', { name: 'Budget' }).tap();
  await screenshot(phone, 'tyre-replacing');
  await press(phone, 'Offer 2 tyres, from £184.00');
  for (const wheel of [FIRST, SECOND]) {
    await expect
      .poll(async () => (await job.item(wheel)).quoteLines.map(({ priceTotal }) => priceTotal))
      .toEqual(['92.00', '124.00', '84.00']);
  }
});

test('with no tyre list, a price is asked for with the size filled in', async ({ server, api, device }) => {
  await server.db.deleteFrom('tyreShortlists').execute();
  const job = await wornTyres(await api('tech'), '1042', [1.4]);
  const phone = await device({ as: 'tech', at: vhcTab(job) });
  await press(phone, 'Quote tyres');
  await expect(sheet(phone)).toContainText('There is no tyre list yet');
  await press(phone, 'Ask for a price');
  await expect(phone.getByRole('dialog').getByRole('textbox').first()).toHaveValue(
    'Tyre 205/55 R16 91V, fitted',
  );
});

test('a tyre that was declined is quoted from the list at the next visit', async ({ api, device }) => {
  const [tech, controller] = [await api('tech'), await api('controller')];
  const job = await wornTyres(tech, '1042', [2.6]);
  const [{ vhcItemId: itemId }] = await tech.call('quoteTyres', await everyWornTyre(tech));
  const params = { id: (await job.vhc()).report.id };
  await tech.call('sendReport', { params });
  const decisions = [{ itemId, decision: 'declined' }];
  await controller.call('recordDecision', { params, body: { name: 'Sam Hill', method: 'phone', decisions } });
  const { vehicle, plannedDate, allocatedTechId } = await tech.job('1042');
  const visit = { plannerRef: '2042', description: 'Tyre', plannedMinutes: 30, plannedDate, allocatedTechId };
  const next = await controller.call('addJob', { body: { ...visit, registration: vehicle.registration } });

  const phone = await device({ as: 'tech', at: vhcTab(next) });
  await press(phone, 'Quote tyres again');
  await press(phone, 'Offer 1 tyre, from £89.00');
  await expect(card(phone, FIRST)).toContainText('Budget tyre: Sailun');
});

test('Admin finds tyres by size, and follows an import', async ({ server, api, device }) => {
  const page = await device({ as: 'controller', at: '/app/admin/tyres' });
  await expect(page.getByText('24 tyres')).toBeVisible();
  await page.getByRole('searchbox').fill('2055516');
  await expect(page.getByText('3 tyres')).toBeVisible();
  await sendFile(server, await api('controller'), 'tyres', 'size,brand,tier,price\n205/55R16,Avon,mid,99');
  await expect(page.getByText('4 tyres', { exact: true })).toBeVisible();
  await screenshot(page, 'admin-tyres');
});
