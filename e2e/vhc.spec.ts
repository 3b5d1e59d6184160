import { defaultVhcTemplate } from '@workshop/core/vhc/default-template';
import { inspect } from '../server/features/vhc/testing/inspect';
import { button, expect, expectAccessible, goOffline, goOnline, screenshot, test } from './support';
import { addWork, card, markRestOk, scrollDownTo, setStatus, vhcTab } from './support/vhc';

const PADS = 'Front brake pads';
const TYRE = 'Nearside front tyre';
const LAST_ITEM = defaultVhcTemplate.items.at(-1).label;

test('a 30-item health check with two findings is quoted and sent in 17 taps or fewer', async ({
  api,
  device,
}) => {
  const job = await inspect(await api('tech'), '1042');
  const page = await device({ as: 'tech', at: `/app/jobs/${job.id}` });
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );

  await page.getByRole('tab', { name: 'VHC' }).tap();
  await expect(page.getByLabel('0 of 30 set')).toBeVisible();
  await screenshot(page, 'fresh');
  await setStatus(page, TYRE, 'Recommended');
  await addWork(page, TYRE, 'Mid-range tyre, fitted');
  await setStatus(page, PADS, 'Urgent');
  await addWork(page, PADS, 'Front brake pads, fitted');
  await markRestOk(page);
  await expect(page.getByRole('group', { name: 'Urgent: 1, £189.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Recommended: 1, £118.50' })).toBeVisible();
  await expect(page.getByText('Quoted £307.50')).toBeVisible();
  await screenshot(page, 'finished');
  await button(page, 'Send to customer').tap();
  await page.getByRole('button', { name: /^Send/ }).last().tap();

  await expect.poll(async () => (await job.vhc()).report.state).toBe('sent');
  expect((await job.vhc()).report.findings.map(({ label, lines }) => [label, lines[0].priceTotal])).toEqual([
    [PADS, '189.00'],
    [TYRE, '118.50'],
  ]);
  const taps = await page.evaluate(() => window.taps);
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeLessThanOrEqual(17);
});

test('Acceptance 6: with one item unset, Send is disabled and says "Set all items"', async ({
  api,
  device,
}) => {
  const job = await inspect(await api('tech'), '1042');
  for (const label of [TYRE, PADS, 'Coolant', 'Exhaust']) await job.edit(label, { status: 'recommended' });
  await job.restOk();
  await job.edit('Seat belts', { status: 'unset' });
  const page = await device({ as: 'tech', at: vhcTab(job) });

  await expect(button(page, 'Send to customer')).toBeDisabled();
  await expect(card(page, 'Seat belts')).not.toBeInViewport();
  await page.getByText('Set all items', { exact: true }).tap();
  await expect(card(page, 'Seat belts')).toBeInViewport({ ratio: 0.9 });
  await screenshot(page, 'set-all-items');

  await button(page, 'More for Seat belts').tap();
  await screenshot(page, 'more');
  await button(page, 'Not checked').tap();
  await button(page, 'Save').tap();
  await expect(page.getByText('Say why it could not be checked')).toBeVisible();
  await screenshot(page, 'not-checked-sheet');
  await button(page, 'The car was too full for us to reach it.').tap();
  await expect(button(page, 'Send to customer')).toBeEnabled();
  await screenshot(page, 'not-checked');
  await expect.poll(async () => (await job.item('Seat belts')).status).toBe('not_checked');
});

test('a long health check draws only the rows near the screen, and can still be jumped through', async ({
  api,
  device,
}) => {
  const items = Array.from({ length: 200 }, (_, n) => ({
    ...defaultVhcTemplate.items[n % 12],
    key: `item-${n}`,
    label: `Item ${n}`,
    group: `Group ${Math.floor(n / 50)}`,
    fuels: [],
  }));
  await (await api('controller')).call('saveVhcTemplate', { body: { items } });
  const job = await inspect(await api('tech'), '1042');
  for (const { label } of items.slice(0, 60)) await job.edit(label, { status: 'recommended' });
  const page = await device({ as: 'tech', at: vhcTab(job) });
  await expect(card(page, 'Item 0')).toBeInViewport();
  await expect(card(page, 'Item 60')).toHaveCount(0);

  await page.getByText('Set all items', { exact: true }).tap();
  await expect(card(page, 'Item 60')).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole('radiogroup').count()).toBeLessThan(40);
  await card(page, 'Item 60').getByRole('textbox').first().tap();
  await page.keyboard.type('1.4');
  await page.keyboard.press('Enter');
  await expect(card(page, 'Item 60').getByRole('textbox').nth(1)).toBeFocused();
  await expect(card(page, 'Item 60')).toBeInViewport({ ratio: 0.5 });

  // Its heading has scrolled away, and is pinned to the top with its button.
  await expect(button(page, 'Rest OK, Group 1')).toBeInViewport();
  await screenshot(page, 'pinned');
  await button(page, 'Rest OK, Group 1').tap();
  await expect(page.getByLabel('100 of 200 set')).toBeVisible();
  await expect(button(page, 'Undo Rest OK, Group 1')).toBeInViewport();
  await expect(card(page, 'Item 50')).toBeInViewport();
});

test('Acceptance 8: Add work on an urgent brake item gives a quote line with a copied price', async ({
  api,
  device,
}) => {
  const job = await inspect(await api('tech'), '1042');
  const page = await device({ as: 'tech', at: vhcTab(job) });
  await button(page, 'Rest OK, Tyres').tap();

  const pads = card(page, PADS);
  await pads.getByRole('textbox').fill('25');
  await expect(pads.getByRole('alert')).toHaveText('Enter 0 to 20 mm');
  await screenshot(page, 'refused-reading');
  await pads.getByRole('textbox').fill('2,0');
  await page.keyboard.press('Enter');
  await expect(pads.getByRole('radio', { name: 'Urgent' })).toBeChecked();
  await button(pads, 'Add a note').tap();
  await screenshot(page, 'note');
  await page.getByRole('button', { name: 'Worn close to the backing plate' }).tap();

  await button(pads, 'Add work').tap();
  const menu = page.getByRole('dialog', { name: 'Add work' });
  await expect(menu.getByRole('button', { name: /£/ }).first()).toContainText('Front brake pads, fitted');
  await screenshot(page, 'menu');
  await expectAccessible(page);
  await menu.getByRole('button', { name: 'Front brake pads, fitted' }).tap();
  await expect(pads).toContainText(/Front brake pads, fitted\s*£189\.00/);
  await screenshot(page, 'quoted');
  await expectAccessible(page);
  await expect
    .poll(() => job.item(PADS))
    .toMatchObject({
      value: 2,
      note: expect.stringContaining('backing plate'),
      quoteLines: [{ priceTotal: '189.00' }],
    });

  await button(pads, 'Add work').tap();
  await menu.getByRole('searchbox').fill('run flat');
  await expect(menu.getByText('Nothing matches')).toBeVisible();
  await screenshot(page, 'menu-empty');
  await menu.getByRole('searchbox').fill('frnt disks');
  await menu.getByRole('button', { name: 'Front pads and discs' }).tap();
  await button(page, 'Replace what is there').tap();
  await expect(page.getByText('Quoted £389.00')).toBeVisible();

  await setStatus(page, PADS, 'OK');
  await expect(page.getByText('Quoted £0.00')).toBeVisible();
  await button(page, `${PADS}: OK · 2.0 mm`).tap();
  await expect(pads).toContainText('2.0 mm suggests Urgent');
  await screenshot(page, 'overruled');
  await setStatus(page, PADS, 'Urgent');
  await button(pads, 'Remove Front pads and discs').tap();
  await expect.poll(() => job.item(PADS)).toMatchObject({ status: 'urgent', quoteLines: [] });
});

test('inspecting and quoting work offline, and a price that has changed is pointed out on reconnecting', async ({
  api,
  device,
}) => {
  const [job, controller] = [await inspect(await api('tech'), '1042'), await api('controller')];
  const stored = [];
  const page = await device({
    as: 'tech',
    prepare: (page) =>
      stored.push(page.waitForResponse('**/menu-items'), page.waitForResponse(`**/jobs/${job.id}/vhc`)),
  });
  await Promise.all(stored.map(async (response) => (await response).finished()));
  await goOffline(page);
  await page
    .getByRole('button', { name: /AB12 ?CDE/ })
    .first()
    .tap();
  await page.getByRole('tab', { name: 'VHC' }).tap();

  await page.getByLabel(`${TYRE}, inner, mm`).fill('1.4');
  await page.keyboard.press('Enter');
  await page.keyboard.type('3.5');
  await page.keyboard.press('Enter');
  await page.keyboard.type('4');
  await page.keyboard.press('Enter');
  await expect(card(page, TYRE)).toContainText('Lowest reading 1.4 mm');
  await addWork(page, TYRE, 'Four-wheel alignment');
  await screenshot(page, 'tyre-offline');
  await setStatus(page, 'Offside front tyre', 'Recommended');
  await addWork(page, 'Offside front tyre', 'Four-wheel alignment');
  await expect(card(page, 'Offside front tyre')).toContainText('£84.00');
  await expect(page.getByText('Quoted £84.00')).toBeVisible();

  await setStatus(page, 'Nearside rear tyre', 'OK');
  await button(page, 'Rest OK, Tyres').tap();
  await button(page, 'Undo Rest OK, Tyres').tap();
  await expect(page.getByLabel('3 of 30 set')).toBeVisible();
  await scrollDownTo(card(page, LAST_ITEM));
  await button(page, 'Add a finding').tap();
  await page.getByLabel('What you found').fill('Leak under the engine');
  await page.getByRole('dialog').getByRole('radio', { name: 'Recommended' }).tap();
  await screenshot(page, 'finding');
  await button(page, 'Add finding').tap();
  await expect(card(page, 'Leak under the engine')).toBeInViewport();
  await addWork(page, 'Leak under the engine', 'Leak investigation');
  await expect(page.getByText('Quoted £144.00')).toBeVisible();
  expect((await job.item(TYRE)).status).toBe('unset');

  const { id } = await job.menuItem('Leak investigation');
  await controller.call('saveMenuItem', { params: { id }, body: { labourPrice: '66.00' } });
  await goOnline(page);
  await expect(page.getByText('“Leak investigation” is £66.00, not £60.00').first()).toBeVisible();
  await expect(card(page, 'Leak under the engine')).toContainText('Price changed from £60.00');
  await expect(page.getByText('Quoted £150.00')).toBeVisible();
  await screenshot(page, 'price-changed');
  expect((await job.vhc()).items.filter(({ status }) => status !== 'unset')).toMatchObject([
    { label: TYRE, status: 'urgent', readings: [1.4, 3.5, 4], quoteLines: [{ priceTotal: '84.00' }] },
    { label: 'Offside front tyre', status: 'recommended', quoteLines: [{ oncePerJob: true }] },
    { label: 'Nearside rear tyre', status: 'ok' },
    { label: 'Leak under the engine', quoteLines: [{ priceTotal: '66.00' }] },
  ]);
});
