import { inspect } from '../server/features/vhc/testing/inspect';
import { button, expect, expectAccessible, press, screenshot, test } from './support';

const [NEARSIDE, OFFSIDE] = ['Nearside front tyre', 'Offside front tyre'];
const GRADES = { mid: 'Mid-range', premium: 'Premium' };

/** Two tyres in two grades with optional alignment, pads, and discounted discs that include the pads. */
async function sendChoices(server, api) {
  const [tech, controller] = [await api('tech'), await api('controller')];
  const job = await inspect(tech, '1042');
  await job.edit(NEARSIDE, { status: 'urgent', value: 1.4 });
  await job.edit(OFFSIDE, { status: 'recommended', value: 2.6 });
  for (const wheel of [NEARSIDE, OFFSIDE]) {
    for (const [tier, name] of Object.entries(GRADES)) {
      const { id } = await job.quote(wheel, `${name} tyre, fitted`, { offeredAs: 'choice' });
      const tyre = JSON.stringify({ size: '205/55 R16', tier, brand: 'Roadline' });
      await server.db.updateTable('quoteLines').set({ tyre }).where('id', '=', id).execute();
    }
    await job.quote(wheel, 'Four-wheel alignment', { offeredAs: 'extra' });
  }
  await job.edit('Front brake pads', { status: 'urgent' });
  await job.quote('Front brake pads', 'Front brake pads, fitted');
  await job.edit('Front brake discs', { status: 'recommended' });
  const { id } = await job.quote('Front brake discs', 'Front pads and discs');
  await controller.call('updateQuoteLine', {
    params: { id },
    body: { discount: { percent: 10, reason: 'Loyal' } },
  });
  await job.restOk();
  const { link } = await tech.call('sendReport', { params: { id: (await job.vhc()).report.id } });
  return { job, link, minutes: async () => (await tech.job('1042')).approvedMinutes };
}

const option = (scope, name) =>
  scope.getByRole(/alignment/.test(name) ? 'checkbox' : 'radio', { name }).first();

test('the customer chooses a grade once, can still decide each tyre, and pays for nothing twice', async ({
  server,
  api,
  device,
}) => {
  const { link, minutes } = await sendChoices(server, api);
  const page = await device({ at: link, size: { width: 320, height: 700 } });
  const total = page.getByRole('status');
  await expect(page.locator('input:checked')).toHaveCount(0);
  await expect(page.locator('#confirm')).toContainText(`2 options${NEARSIDE}`);
  await press(page, 'Approve 2 tyres');
  await expect(page.getByRole('alert').first()).toHaveText('Choose one of the options.');

  await option(page, 'Mid-range').tap();
  await option(page, 'Four-wheel alignment').tap();
  await expect(total).toContainText(/£321\.00\s*with VAT · adds about/);
  await press(page, 'Approve Front brake pads');
  await press(page, 'Approve Front brake discs');
  await expect(button(page, 'Confirm and agree to pay £671.10')).toBeVisible();
  await expect(page.locator('#confirm')).toContainText('Included in Front pads and discs');
  await screenshot(page, 'page-choices', { fullPage: true });

  await page.getByText('Decide each tyre').tap();
  await Promise.all([
    page.waitForResponse(async (answer) => answer.request().postData()?.includes('declined')),
    press(page, `Decline ${OFFSIDE}`),
  ]);
  await expect(button(page, 'Approve 2 tyres')).toHaveAttribute('aria-pressed', 'false');
  await page.reload();
  await expect(option(page.getByRole('group', { name: NEARSIDE }), 'Mid-range')).toBeChecked();
  await expectAccessible(page);
  expect(await page.evaluate('document.documentElement.scrollWidth - innerWidth')).toBe(0);

  await page.getByLabel('Your full name').fill('Sam Hill');
  await press(page, 'Confirm and agree to pay £552.60');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Thank you, Sam');
  await screenshot(page, 'page-choices-confirmed', { fullPage: true });
  expect(await minutes()).toBe(18 + 42 + 78);
});

test('choices are made and confirmed without JavaScript', async ({ server, api, device }) => {
  const { link, minutes } = await sendChoices(server, api);
  const page = await device({ at: link, javaScript: false });
  await option(page, 'Mid-range').tap();
  await option(page, 'Four-wheel alignment').tap();
  await press(page, 'Approve 2 tyres');
  await expect(page.locator('#confirm')).toContainText('includes £53.50 VAT');
  await page.getByLabel('Your full name').fill('Sam Hill');
  await press(page, 'Confirm and agree to pay £321.00');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Thank you, Sam');
  expect(await minutes()).toBe(78);
});

test('an update leaves each open page with its own options, and no other', async ({
  server,
  api,
  device,
}) => {
  const { job, link } = await sendChoices(server, api);
  const [page, other] = [await device({ at: link }), await device({ at: link })];
  await page.getByText('Decide each tyre').tap();
  await Promise.all([page.waitForResponse(/decisions/), option(page, 'Premium').tap()]);
  await job.edit('Front brake pads', { status: 'ok' });

  for (const each of [page, other]) await press(each, 'Dismiss');
  await expect(option(page.getByRole('group', { name: OFFSIDE }), 'Premium')).toBeChecked();
  await expect(button(page, 'Confirm and agree to pay £330.00')).toBeVisible();
  await expect(other.locator('input:checked')).toHaveCount(0);
});
