import { customerAt } from '../server/features/reports/testing/sent-report';
import { inspect } from '../server/features/vhc/testing/inspect';
import { button, expect, expectAccessible, goOffline, goOnline, screenshot, test } from './support';
import { addWork, card, setStatus, vhcTab } from './support/vhc';

const [NEARSIDE, OFFSIDE] = ['Nearside front tyre', 'Offside front tyre'];
const [MID, PREMIUM, ALIGNMENT] = ['Mid-range tyre, fitted', 'Premium tyre, fitted', 'Four-wheel alignment'];
const PADS = 'Front brake pads';

const terms = async (job, label) =>
  (await job.item(label)).quoteLines.map(({ offeredAs, qty }) => `${qty} ${offeredAs}`);

test('choices, an extra and a quantity are quoted offline, and the other wheel asks nothing', async ({
  api,
  device,
}) => {
  const job = await inspect(await api('tech'), '1042');
  for (const wheel of [NEARSIDE, OFFSIDE]) await job.edit(wheel, { status: 'urgent' });
  let menu;
  const page = await device({
    as: 'tech',
    at: vhcTab(job),
    prepare: (page) => void (menu = page.waitForResponse('**/menu-items')),
  });
  await (await menu).finished();
  await expect(card(page, NEARSIDE)).toBeVisible();
  await goOffline(page);

  await addWork(page, NEARSIDE, MID);
  await addWork(page, NEARSIDE, PREMIUM);
  await screenshot(page, 'how-offered');
  await button(page, 'A choice: they pick one').tap();
  await addWork(page, NEARSIDE, ALIGNMENT);
  await button(page, 'An optional extra').tap();
  for (const work of [MID, PREMIUM, ALIGNMENT]) await addWork(page, OFFSIDE, work);
  await expect(page.getByText('Quoted from £237.00')).toBeVisible();

  const offside = card(page, OFFSIDE);
  await offside.getByText(MID, { exact: true }).tap();
  await offside.getByRole('radio', { name: 'Extra' }).tap();
  await expect(page.getByText('Quoted from £283.50')).toBeVisible();
  await offside.getByRole('radio', { name: 'Choice' }).tap();
  await expect(page.getByText('Quoted from £237.00')).toBeVisible();
  await button(offside, `One more, ${MID}`).tap();
  await expect(offside).toContainText(`2 × ${MID}`);
  await screenshot(page, 'line-terms');
  await expectAccessible(page);
  await button(offside, `Remove ${PREMIUM}`).tap();
  await addWork(page, OFFSIDE, MID);
  await button(page, 'Make it 3').tap();
  await expect(page.getByText('Quoted from £474.00')).toBeVisible();

  await goOnline(page);
  await expect.poll(() => terms(job, OFFSIDE)).toEqual(['3 needed', '1 extra']);
  expect(await terms(job, NEARSIDE)).toEqual(['1 choice', '1 choice', '1 extra']);
});

test('a controller’s own price is offered as a choice beside menu work', async ({ api, device }) => {
  const job = await inspect(await api('tech'), '1042');
  await job.edit(NEARSIDE, { status: 'urgent', priceRequest: 'All-season tyre' });
  await job.quote(NEARSIDE, MID);
  const desk = await device({ as: 'controller', at: '/app/review', size: 'desk' });
  await desk.getByRole('button', { name: 'Price for “All-season tyre”' }).click();
  await button(desk, 'Add a price').click();
  await desk.getByLabel('Work', { exact: true }).fill('All-season tyre');
  await desk.getByLabel('Price with VAT').fill('140');
  await desk.getByLabel('Labour time').fill('18');
  await button(desk, 'Add line').click();
  await button(desk, 'A choice: they pick one').click();
  await expect.poll(() => terms(job, NEARSIDE)).toEqual(['1 choice', '1 choice']);
});

test('Send points out work that the menu does not say overlaps, and one tap settles it', async ({
  api,
  device,
}) => {
  const job = await inspect(await api('tech'), '1042');
  const { id } = await job.menuItem('Front pads and discs');
  await (await api('controller')).call('saveMenuItem', { params: { id }, body: { includes: [] } });
  for (const label of [PADS, 'Front brake discs']) await job.edit(label, { status: 'urgent' });
  await job.quote(PADS, 'Front brake pads, fitted');
  await job.quote('Front brake discs', 'Front pads and discs');
  await job.restOk();
  const page = await device({ as: 'tech', at: vhcTab(job) });

  await button(page, 'Send to customer').tap();
  await expect(page.getByText('The same work twice?')).toBeInViewport();
  await screenshot(page, 'same-work');
  await expectAccessible(page);
  await button(page, 'Charge it once: Front brake pads, fitted').tap();
  await expect(page.getByText('The same work twice?')).toBeHidden();
  await button(page, 'Send now').tap();

  await expect.poll(async () => (await job.vhc()).report.state).toBe('sent');
  const { link, findings } = (await job.vhc()).report;
  const decisions = findings.map(({ itemId }) => ({ itemId, decision: 'approved' }));
  expect((await customerAt(link).post('confirm', { name: 'Sam Lee', decisions })).total).toBe('389.00');
});

test('Rest OK skips a mistyped or low reading, and Send points both out', async ({ api, device }) => {
  const job = await inspect(await api('tech'), '1042');
  await job.restOk();
  await job.edit(NEARSIDE, { status: 'unset' });
  await job.edit(OFFSIDE, { status: 'unset', readings: [1.2, 4, 5] });
  const page = await device({ as: 'tech', at: vhcTab(job) });

  await page.getByLabel(`${NEARSIDE}, inner, mm`).tap();
  for (const reading of ['1..2', '4', '5']) await page.keyboard.type(`${reading}\n`);
  await button(page, 'Rest OK, Tyres').tap();
  await expect(page.getByText(`Skipped ${NEARSIDE} and 1 more`)).toBeVisible();
  await expect(page.getByLabel('28 of 30 set')).toBeVisible();
  await screenshot(page, 'skipped-readings');

  for (const wheel of [OFFSIDE, NEARSIDE]) await setStatus(page, wheel, 'OK');
  await button(page, 'Send to customer').tap();
  const notice = page.getByRole('status').filter({ hasText: 'Check the readings' });
  await expect(notice).toContainText(`${NEARSIDE}, marked OK: “1..2” is not a reading`);
  await expect(notice).toContainText(`${OFFSIDE}, marked OK: 1.2 mm suggests Urgent`);
  await screenshot(page, 'doubtful-readings');
});

test('a controller says what a menu item includes, its fuels, and that it is done once', async ({
  api,
  device,
}) => {
  const job = await inspect(await api('tech'), '1042');
  const page = await device({ as: 'controller', at: '/app/admin/menu' });
  await page.getByText('Battery, fitted', { exact: true }).tap();
  await page.getByRole('checkbox', { name: 'Diesel' }).tap();
  await page.getByText('Add work that it includes').tap();
  await page.getByRole('dialog', { name: 'Included work' }).getByText('Brake fluid change').tap();
  await page.getByRole('switch', { name: 'Once per job' }).tap();
  await screenshot(page, 'menu-item-includes');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Save/ }).tap();
  const { id } = await job.menuItem('Brake fluid change');
  await expect
    .poll(() => job.menuItem('Battery, fitted'))
    .toMatchObject({ fuels: ['diesel'], includes: [id], oncePerJob: true });
});
