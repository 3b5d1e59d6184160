import { drawImage, upload } from '../server/features/media/testing/uploads';
import { inspect } from '../server/features/vhc/testing/inspect';
import { button, expect, expectAccessible, goOffline, goOnline, press, screenshot, test } from './support';
import { scrollDownTo } from './support/vhc';

const [PADS, DISCS, MIRRORS] = ['Front brake pads', 'Front brake discs', 'Mirrors'];
const NOTE = 'O/S mirror smashed';
const MIRROR = 'Driver door mirror';

const group = (page, name) => page.getByRole('group', { name, exact: true });

test('parts price a request, a controller accepts, discounts and sends, and the board tells of a missing part', async ({
  server,
  api,
  device,
}) => {
  test.slow();
  const job = await inspect(await api('tech'), '1042');
  const { id: vhcItemId } = await job.edit(PADS, { status: 'urgent', value: 2 });
  const photo = await drawImage().png().toBuffer();
  await upload(server, await api('tech'), { jobId: job.id, kind: 'photo', vhcItemId }, photo, 'pads.png');
  await job.quote(PADS, 'Front brake pads, fitted');
  await job.edit(DISCS, { status: 'recommended', note: 'Lipped at the edge' });
  await job.quote(DISCS, 'Front pads and discs');
  await job.edit(MIRRORS, { status: 'recommended' });
  await job.restOk();
  const [tech, parts, desk] = await Promise.all([
    device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc` }),
    device({ as: 'parts' }),
    device({ as: 'controller', at: '/app/review', size: 'desk' }),
  ]);

  await test.step('the technician asks, without a signal', async () => {
    await press(await scrollDownTo(group(tech, MIRRORS)), 'Add work');
    await press(tech, 'Ask for a price');
    await goOffline(tech);
    await tech.getByLabel('Work needed').fill(NOTE);
    await tech.getByLabel('How long').fill('0.6');
    await screenshot(tech, 'ask');
    await press(tech, 'Send the request');
    await expect(group(tech, MIRRORS)).toContainText('Price request waiting to sync');
    await goOnline(tech);
    await expect(group(tech, MIRRORS)).toContainText('Waiting for a price');
  });

  await test.step('parts answer', async () => {
    await expect(parts.getByRole('tab', { name: 'Parts Inbox, 1 waiting' })).toBeVisible();
    await screenshot(parts, 'inbox');
    await press(parts, new RegExp(`${NOTE} · 0.6`));
    await parts.getByLabel('Part', { exact: true }).fill(MIRROR);
    await parts.getByLabel('Parts price with VAT').fill('240');
    await parts.getByRole('radio', { name: 'Today' }).tap();
    await screenshot(parts, 'answer');
    await press(parts, 'Give the price');
    await expect(group(tech, MIRRORS)).toContainText('Priced by parts');
    await screenshot(tech, 'awaited');
  });

  await test.step('the controller accepts, discounts and sends', async () => {
    await desk.getByRole('button', { name: `Price for “${NOTE}”` }).click();
    await expect(group(desk, MIRRORS)).toContainText('£312.00');
    await expect(button(desk, `Photo 1 of ${PADS}`)).toBeVisible();
    await screenshot(desk, 'to-accept');
    await press(desk, 'Change');
    const [price, time] = [desk.getByLabel('Price with VAT'), desk.getByLabel('Labour time')];
    await time.fill('60');
    await expect(price).toHaveValue('360.00');
    await price.fill('300');
    await time.fill('45');
    await expect(price).toHaveValue('300');
    await press(desk, 'Close');
    await press(desk, /^Discard/);
    await press(desk, 'Accept');
    await expect(group(tech, MIRRORS)).toContainText('£312.00');
    await press(desk, 'Discount, Front pads and discs');
    await desk.getByLabel('Percentage off').fill('10');
    await press(desk, 'Give the discount');
    await expect(desk.getByText('Say why, for the record')).toBeVisible();
    await desk.getByLabel('Reason').fill('goodwill');
    await screenshot(desk, 'discount');
    await press(desk, 'Give the discount');
    await expect(desk.getByText('£662.10', { exact: true }).last()).toBeVisible();
    await screenshot(desk, 'table');
    await expectAccessible(desk);
    await press(desk, 'Mark reviewed and send');
    await expect(button(desk, 'More ways to pass the link on')).toBeVisible();
  });

  await test.step('the customer approves', async () => {
    const customer = await device({ at: (await job.vhc()).report.link });
    await expect(customer.getByText('Can be done today')).toBeVisible();
    expect(await customer.content()).not.toMatch(/smashed|goodwill/);
    for (const finding of [PADS, DISCS, MIRRORS]) await press(customer, `Approve ${finding}`);
    await screenshot(customer, 'page');
    await customer.getByLabel('Your full name').fill('Sam Hill');
    await press(customer, 'Confirm and agree to pay £662.10');
    await expect(group(tech, MIRRORS)).toContainText('Approved');
  });

  await test.step('the part proves unavailable', async () => {
    await desk.goto('/app/workshop');
    await press(parts, /Job 1042/);
    await press(parts, new RegExp(`^${MIRROR}`));
    await press(parts, 'Mark not in stock');
    await expect(desk.getByText('Job 1042: part not available')).toBeVisible();
    await screenshot(desk, 'board');
    await press(desk, 'Open the decision');
    await expect(desk.getByRole('heading', { name: "Customer's decision" })).toBeVisible();
    await screenshot(desk, 'decision');
  });
});

test('sending before a price warns, the card opens at the request, and its price prompts another send', async ({
  api,
  device,
}) => {
  const job = await inspect(await api('tech'), '1042');
  for (const { label } of (await job.vhc()).items.slice(0, 9)) await job.edit(label, { status: 'urgent' });
  await job.quote(PADS, 'Front brake pads, fitted');
  await job.edit(MIRRORS, { status: 'recommended', priceRequest: NOTE });
  await job.restOk();
  const [tech, controller] = await Promise.all([
    device({ as: 'tech', at: `/app/jobs/${job.id}/send` }),
    device({ as: 'controller', at: '/app/review' }),
  ]);
  await expect(tech.getByText('Still waiting for a price')).toBeInViewport();
  await screenshot(tech, 'warning');
  await press(tech, 'Send now');
  await expect(button(tech, 'More ways to pass the link on')).toBeVisible();

  await controller.getByRole('button', { name: `Price for “${NOTE}”` }).tap();
  await expect(button(controller, 'Add a price')).toBeInViewport({ ratio: 1 });
  await screenshot(controller, 'at-request');
  await press(controller, 'Add a price');
  await controller.getByLabel('Work', { exact: true }).fill(MIRROR);
  await controller.getByLabel('Price with VAT').fill('20');
  await controller.getByLabel('Labour time').fill('30');
  await screenshot(controller, 'price-it');
  await press(controller, 'Add line');
  await expect(tech.getByText('The customer has not seen it, so send again.')).toBeVisible();
  await expect(controller.getByText('Priced since it was sent')).toBeInViewport();

  await press(controller, `Change ${MIRROR}`);
  await controller.getByLabel('Price with VAT').fill('200');
  await press(controller, 'Save');
  await press(controller, `Today, ${MIRROR}`);
  await press(controller, 'Another visit');
  await expect(controller.getByText('£200.00 is for another visit')).toBeVisible();
  await screenshot(controller, 'table-phone');
  await press(controller, 'Mark reviewed and send');
  await expect
    .poll(async () => (await job.vhc()).report.findings.at(-1).lines)
    .toMatchObject([{ name: MIRROR, priceTotal: '200.00', availability: 'another_visit' }]);
});
