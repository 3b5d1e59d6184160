import { defaultVhcTemplate } from '@workshop/core/vhc/default-template';
import { customerAt } from '../server/features/reports/testing/sent-report';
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

test('a controller prices, sends back, rewords, reviews and sends a health check', async ({
  api,
  device,
}) => {
  await (await api('controller')).call('changeDealership', { body: { requireReview: true } });
  const job = await inspect(await api('tech'), '1042');
  await job.edit(PADS, { status: 'urgent', note: 'caliper sticking' });
  await job.restOk();
  const [tech, desk] = await Promise.all([
    device({ as: 'tech', at: vhcTab(job) }),
    device({ as: 'controller', at: '/app/review', size: 'desk' }),
  ]);
  await expect(desk.getByText('Nothing to review')).toBeVisible();

  await button(tech, 'Add work').tap();
  await tech.getByRole('searchbox').fill('Front caliper');
  await button(tech, 'Ask for a price').tap();
  await screenshot(tech, 'ask-price');
  await button(tech, 'Send the request').tap();
  await button(tech, 'Hand to review').tap();
  await expect(button(tech, 'Waiting for review')).toBeDisabled();
  await screenshot(tech, 'waiting');

  await expect(desk.getByText('Price for “Front caliper”')).toBeVisible();
  await screenshot(desk, 'queue');
  await expectAccessible(desk);
  await desk.getByText('Price for “Front caliper”').click();
  await expect(button(desk, 'Add a price')).toBeVisible();
  await screenshot(desk, 'review');
  await button(desk, 'Add a price').click();
  await button(desk, 'Use the request’s wording').click();
  await desk.getByLabel('Price with VAT').fill('£1,245.50');
  await desk.getByLabel('Labour time').fill('60');
  await screenshot(desk, 'one-off');
  await button(desk, 'Add line').click();
  await expect(card(tech, PADS)).toContainText('£1,245.50');

  await button(desk, 'Send back').click();
  await desk.getByLabel('What needs another look').fill('Check the hose too');
  await button(desk, 'Send back with this note').click();
  await expect(tech.getByText('AB12 CDE was sent back: Check the hose too')).toBeVisible();
  await expect(tech.getByText('Check the hose too', { exact: true })).toBeVisible();
  await screenshot(tech, 'sent-back');
  await expect(tech.getByTestId('job-1042')).toContainText('Check sent back');
  await button(tech, 'Hand to review').tap();

  await expect(button(desk, 'Send back')).toBeVisible();
  await button(desk, 'The whole health check').click();
  await button(desk, 'Mark reviewed').click();
  await expect(button(tech, 'Send to customer')).toBeEnabled();
  await button(desk, 'Note: caliper sticking').click();
  await desk.getByLabel('Note for the customer').fill('One brake is sticking on.');
  await button(desk, 'Save').click();
  await expect(button(tech, 'Waiting for review')).toBeVisible();
  await button(desk, 'Mark reviewed').click();
  await button(desk, 'Send to customer').click();
  await desk.getByRole('button', { name: /^Send/ }).last().click();
  await expect(button(tech, 'Pass on the link')).toBeVisible();
  const { items } = await customerAt((await job.vhc()).report.link).read();
  expect(items).toMatchObject([{ note: 'One brake is sticking on.', priceTotal: '1245.50' }]);
  await screenshot(tech, 'sent');

  const decisions = [{ itemId: items[0].itemId, decision: 'approved' }];
  await customerAt((await job.vhc()).report.link).post('confirm', { name: 'Sam Lee', decisions });
  await expect(card(tech, PADS)).toContainText('Approved');
  await expect(button(tech, 'Remove Front caliper')).toBeHidden();
  await setStatus(tech, PADS, 'OK');
  await expect(tech.getByText('Ask a controller to cancel that first')).toBeVisible();
  await screenshot(tech, 'approved');
});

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
