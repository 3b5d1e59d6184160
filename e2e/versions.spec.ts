import { DAY } from '@workshop/core/time/calendar';
import { customerAt, PADS, quotedCheck, TYRE } from '../server/features/reports/testing/sent-report';
import { button, expect, expectAccessible, goOffline, goOnline, screenshot, test, text } from './support';

const discount = { percent: 10, reason: 'Loyal customer' };
const news = (page) => page.getByRole('complementary', { name: 'Updates' });
const expectApproved = (page, label, pressed = true) =>
  expect(button(page, `Approve ${label}`)).toHaveAttribute('aria-pressed', `${pressed}`);

test('an open page follows a discount, another device and a further report, and keeps its place', async ({
  api,
  device,
}) => {
  const [tech, controller] = [await api('tech'), await api('controller')];
  const job = await quotedCheck(tech);
  await job.edit('Coolant', { status: 'urgent' });
  await job.quote('Coolant', 'Coolant change');
  const { link } = await job.send();
  const phone = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc` });
  const page = await device({ at: link });
  const partner = await device({ at: link, dark: true, size: { width: 320, height: 568 } });

  for (const label of [PADS, 'Coolant', TYRE]) await button(page, `Approve ${label}`).tap();
  await button(partner, `Decline ${PADS}`).tap();
  const name = page.getByLabel('Your full name');
  await name.tap();
  await page.keyboard.type('Sam Ex');
  const { y } = await name.boundingBox();

  const [id] = (await job.item(TYRE)).quoteLineIds;
  await controller.call('updateQuoteLine', { params: { id }, body: { discount } });
  await expect(news(page)).toContainText(`${TYRE} is being updated`);
  await expect(text(phone, `Their page says that ${TYRE} is being updated`)).toBeVisible();
  await screenshot(phone, 'update-not-sent');
  await expect(text(partner, 'The workshop is changing this')).toBeVisible();
  await screenshot(partner, 'page-being-updated', { fullPage: true });
  await button(phone, 'Check and send again').tap();
  await button(phone, 'Send the new version').tap();

  await expect(news(page)).toContainText(`${TYRE} has changed`);
  await expect(text(phone, 'They have not opened the update')).toBeVisible();
  await screenshot(phone, 'update-sent');
  expect((await name.boundingBox()).y).toBeCloseTo(y, -1);
  await page.keyboard.type('ample');
  await expect(name).toHaveValue('Sam Example');
  for (const label of [PADS, 'Coolant', TYRE]) await expectApproved(page, label, label !== TYRE);
  await screenshot(page, 'page-told-of-change');
  await expectAccessible(page);
  await button(page, 'Show me').tap();
  await expect(text(page, 'We have updated your health check')).toBeInViewport();
  await screenshot(page, 'page-changed', { fullPage: true });
  await button(page, `Approve ${TYRE}`).tap();
  await button(page, /^Confirm and agree to pay/).tap();

  await expect(news(partner)).toContainText('Confirmed by Sam Example, online');
  await expect(news(partner)).toBeInViewport();
  await expect(partner.getByRole('button', { name: /Approve|Confirm/ })).toHaveCount(0);
  await screenshot(partner, 'page-other-device-confirmed');
  await expectAccessible(partner);
  expect((await job.report()).findings.map(({ decision }) => decision)).toEqual(Array(3).fill('approved'));

  await job.edit('Brake fluid', { status: 'recommended' });
  await job.quote('Brake fluid', 'Brake fluid change');
  await job.send();
  await expect(news(partner)).toContainText('something more');
  await button(partner, 'Dismiss').tap();
  await button(partner, 'Approve Brake fluid').tap();
  await expect(partner.locator('#agreed')).toContainText(/Agreed so far[^]+£106.65/);
  await screenshot(partner, 'page-further', { fullPage: true });
  await partner.getByLabel('Your full name').fill('Pat Example');
  await button(partner, 'Confirm and agree to pay £75.00').tap();
  await expect(news(page)).toContainText('Confirmed by Pat Example');
  await screenshot(page, 'page-whole-visit', { fullPage: true });
});

test('a page that missed a change keeps the choices that stand, and cannot confirm the rest', async ({
  api,
  device,
}) => {
  const job = await quotedCheck(await api('tech'));
  const customer = await job.send();
  const plain = await device({ at: customer.link, javaScript: false });
  const page = await device({ at: customer.link });
  await button(plain, `Approve ${TYRE}`).tap();
  await expectApproved(plain, TYRE);
  await goOffline(page);
  for (const label of [PADS, TYRE]) await button(page, `Approve ${label}`).tap();
  await job.quote(TYRE, 'Four-wheel alignment');
  await job.send();

  await goOnline(page);
  await expectApproved(page, TYRE, false);
  await expect
    .poll(customer.read)
    .toMatchObject({ items: [{ decision: 'approved' }, { decision: 'pending' }] });

  await plain.getByLabel('Your full name').fill('Sam Example');
  await button(plain, 'Confirm and agree to pay £118.50').tap();
  await expect(text(plain, 'since you opened it')).toBeInViewport();
  await button(plain, 'Confirm and agree to pay £189.00').tap();
  await expect(text(plain, 'Confirmed by Sam Example')).toBeVisible();
});

test('a controller who is recording a decision is told that the customer got there first', async ({
  api,
  device,
}) => {
  const job = await quotedCheck(await api('tech'));
  const customer = await job.send();
  const desk = await device({ as: 'controller', at: `/app/jobs/${job.id}/send`, dark: true });
  await button(desk, 'Record a decision').tap();
  await desk.getByLabel('Who decided').fill('Pat Example');
  await customer.confirm('Sam Example', job.approvePads);

  await expect(text(desk, /Sam Example has just confirmed online.+£189.00/)).toBeInViewport();
  await screenshot(desk, 'overtaken-by-customer');
  await button(desk, 'See their decision').tap();
  await expect(button(desk, `Amend ${TYRE}`)).toBeVisible();
});

test('a decision taken at 9:30 is recorded against the version that was read out', async ({
  api,
  device,
  clock,
}) => {
  const job = await quotedCheck(await api('tech'));
  await clock.advance(2 * DAY);
  const desk = await device({ as: 'controller', at: `/app/jobs/${job.id}/send` });
  const approved = (name) => desk.getByRole('radiogroup', { name }).getByRole('radio', { name: 'Approved' });
  await button(desk, 'Record a decision').tap();
  for (const label of [PADS, TYRE]) await approved(label).tap();
  await desk.getByLabel('Who decided').fill('Pat Example');
  await desk.getByLabel('Time, if not just now').fill('9:30');
  await desk.getByRole('radio', { name: 'Yesterday' }).tap();

  await job.quote(TYRE, 'Four-wheel alignment');
  await button(desk, 'Show the new version').tap();
  await expect(button(desk, 'Record £189.00 approved')).toBeVisible();
  await approved(TYRE).tap();
  await button(desk, 'Record £391.50 approved').tap();
  await expect(text(desk, '09:30, by phone')).toBeVisible();

  await button(desk, 'Send a new link').tap();
  await button(desk, 'More ways to pass the link on').scrollIntoViewIfNeeded();
  await screenshot(desk, 'link-to-the-record');
  expect((await customerAt((await job.report()).link).read()).total).toBe('391.50');
});

test('a note corrected after an offline Send stops it, so the old text never goes', async ({
  api,
  device,
}) => {
  const job = await quotedCheck(await api('tech'));
  const phone = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc` });
  await expect(button(phone, 'Send to customer')).toBeEnabled();
  await goOffline(phone);
  await expect(text(phone, 'Offline – will sync')).toBeVisible();
  for (const name of ['Send to customer', 'Send now', 'Back', /^Note: Worn close/])
    await button(phone, name).tap();
  await phone.getByLabel('Note for the customer').fill('Down to the metal.');
  await button(phone, /^Save/).tap();
  await expect(text(phone, 'That change stopped the waiting Send')).toBeVisible();
  await button(phone, 'Send again').tap();
  await screenshot(phone, 'send-stopped');

  await goOnline(phone);
  await expect.poll(() => job.item(PADS)).toMatchObject({ note: 'Down to the metal.' });
  expect((await job.report()).link).toBeNull();
  await button(phone, 'Send now').tap();
  await expect(button(phone, 'More ways to pass the link on')).toBeVisible();
  expect((await customerAt((await job.report()).link).read()).items[0].note).toBe('Down to the metal.');
});
