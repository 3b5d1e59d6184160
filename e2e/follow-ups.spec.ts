import { readFile } from 'node:fs/promises';
import { inspect } from '../server/features/vhc/testing/inspect';
import { expect, expectAccessible, screenshot, test } from './support';

test.use({ serverOptions: { seed: 'full' } });

test('work declined last time is quoted again in one tap, at today’s price', async ({ api, device }) => {
  const job = await inspect(await api('tech'), '1044');
  const { id } = await job.menuItem('Mid-range tyre, fitted');
  await (await api('controller')).call('saveMenuItem', { params: { id }, body: { partsPrice: '90.00' } });
  const phone = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc` });
  const earlier = phone.getByRole('group', { name: 'Not approved last time: Nearside rear tyre' });
  await expect(earlier).toContainText('£118.50');
  await screenshot(phone, 'earlier-work');
  await earlier.getByRole('button', { name: 'Quote again at £126.00' }).tap();
  await expect(earlier).toBeHidden();
  await expect
    .poll(() => job.item('Nearside rear tyre'))
    .toMatchObject({ status: 'recommended', quoteLines: [{ priceTotal: '126.00' }] });

  await phone.goto('/app/figures');
  await phone.getByRole('radio', { name: 'Week' }).tap();
  await expect(phone.getByRole('group', { name: 'Hours' })).toContainText(
    /4\.10 hSold.*Worked on those jobs3\.75 h/,
  );
  await expect(phone.getByText('109.3%')).toBeVisible();
  await screenshot(phone, 'figures');
  await expectAccessible(phone);
});

test('the controller works through follow-ups, and exports the figures', async ({ device }) => {
  const desk = await device({ as: 'controller', size: 'desk' });
  await desk.getByRole('button', { name: /Follow-ups/ }).click();
  const brakes = desk.getByRole('button', { name: /AK67 DHC/ });
  await expect(brakes).toContainText('Due 8 Feb 2027');
  await desk.getByRole('searchbox').fill('no such car');
  await expect(desk.getByText('Nothing matches')).toBeVisible();
  await desk.getByRole('searchbox').fill('ak67 dhc');
  await expect(brakes).toBeVisible();
  await screenshot(desk, 'follow-ups');
  await expectAccessible(desk);
  await brakes.click();
  await desk.getByRole('textbox', { name: 'Note' }).fill('Coming on Friday');
  await desk.getByRole('button', { name: 'Booked in' }).click();
  await expect(brakes).toBeHidden();
  await desk.getByRole('button', { name: 'Undo' }).click();
  await expect(brakes).toContainText('Coming on Friday');

  await desk.goto('/app/figures');
  await desk.getByRole('radio', { name: 'Month' }).click();
  await expect(desk.getByRole('row', { name: /^Priya Nair/ }).last()).toContainText('£137.50');
  await screenshot(desk, 'figures-desk');
  const download = desk.waitForEvent('download');
  await desk.getByRole('button', { name: 'Export' }).click();
  await desk.getByRole('button', { name: 'Figures as CSV' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Priya Nair,1,1.80,1.87,96.4,1,1,165.00',
  );
});
