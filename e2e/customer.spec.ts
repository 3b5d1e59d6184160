import type { Page } from '@playwright/test';
import { DAY } from '@workshop/core/time/calendar';
import { tap } from '../server/features/clock/testing/tap';
import { drawImage, upload } from '../server/features/media/testing/uploads';
import { customerAt, PADS, quotedCheck, TYRE } from '../server/features/reports/testing/sent-report';
import { button, expect, expectAccessible, goOffline, goOnline, screenshot, test, text } from './support';

const NAME = "Zoë O'Neill-Łukasz";

const overflow = (page: Page) => page.evaluate('document.documentElement.scrollWidth - innerWidth');

test('Acceptance 7: the customer approves one item and confirms, and the technician sees it read-only', async ({
  server,
  api,
  device,
}) => {
  const tech = await api('tech');
  const job = await quotedCheck(tech);
  const photo = await drawImage(800, 600).jpeg().toBuffer();
  await upload(server, tech, { jobId: job.id, kind: 'photo', vhcItemId: job.padsId }, photo);
  await tap(tech, job, 'on');
  await tap(tech, job, 'pause', { reason: 'awaiting_authority' });

  const phone = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc` });
  await button(phone, 'Send to customer').tap();
  await expect(text(phone, 'Sam, 2 things need your decision')).toBeVisible();
  await expect(text(phone, `${TYRE}. A photo shows`)).toBeVisible();
  await screenshot(phone, 'send-preview');
  await button(phone, 'Send now').tap();
  await expect(text(phone, 'Not with the customer yet')).toBeVisible();
  await screenshot(phone, 'send-ready');
  await expectAccessible(phone);
  await button(phone, 'QR code').tap();
  const link = await text(phone, /\/v\/[\w-]{32}$/).innerText();
  await screenshot(phone, 'send-qr');
  await button(phone, 'Close').tap();

  const page = await device({ at: link });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sam, 2 things need your decision');
  await expect(text(phone, 'Not with the customer yet')).toBeVisible();
  await screenshot(page, 'page-top');
  await page.getByRole('link', { name: `${PADS}, photo 1` }).tap();
  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 800);
  await button(page, 'Close').tap();
  await expect(text(phone, 'Opened just now')).toBeVisible();

  await Promise.all([page.waitForResponse(/decisions/), button(page, `Approve ${PADS}`).tap()]);
  await page.reload();
  await expect(button(page, `Approve ${PADS}`)).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByRole('listitem').filter({ hasText: 'Mid-range tyre' })).toContainText(
    'Not approved',
  );
  await page.getByLabel('Your full name').fill(NAME);
  await screenshot(page, 'page-whole', { fullPage: true });
  await expectAccessible(page);

  await goOffline(page);
  await button(page, 'Confirm and agree to pay £189.00').tap();
  await expect(page.getByRole('alert')).toContainText('Check your signal');
  await goOnline(page);
  await button(phone, 'Back').tap();
  await button(page, 'Confirm and agree to pay £189.00').tap();
  await expect(text(page, `Confirmed by ${NAME}, online`)).toBeVisible();
  await expect(page.getByRole('button', { name: /Approve|Decline|Confirm/ })).toHaveCount(0);

  await expect(text(phone, /AB12 CDE: Sam approved £189.00, adding 48 min: Front brake pads/)).toBeVisible();
  const decisions = phone.getByRole('group', { name: "Customer's decisions" });
  await expect(decisions).toContainText(/Confirmed by Zoë.+£189.00.+Approved.+£118.50.+Declined/);
  await expect(decisions.getByRole('button')).toHaveCount(0);
  await screenshot(phone, 'confirmed');
  await button(phone, 'Resume: the customer has answered').tap();
  await expect.poll(() => tech.job('1042')).toMatchObject({ status: 'in_progress', allottedMinutes: 138 });

  await screenshot(page, 'page-record', { fullPage: true });
  await expectAccessible(page);
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('button')).toHaveCount(0);
  await expect(text(page, /Wiper/i)).toBeVisible();
});

test('the page works with no JavaScript, by keyboard, at 320 px and at 200% text', async ({
  api,
  device,
  clock,
}) => {
  const job = await quotedCheck(await api('tech'));
  await job.edit('12-volt battery', { status: 'not_checked', note: 'The cover is seized.' });
  const { link } = await job.send();

  const small = await device({ at: link, size: { width: 320, height: 568 }, dark: true });
  await screenshot(small, 'page-320');
  expect(await overflow(small)).toBe(0);
  await small.evaluate("document.documentElement.style.fontSize = '200%'");
  for (let presses = 0; presses < 6; presses++) await small.keyboard.press('Tab');
  await Promise.all([small.waitForResponse(/decisions/), small.keyboard.press('Space')]);
  await expect(button(small, `Decline ${TYRE}`)).toHaveAttribute('aria-pressed', 'true');
  await screenshot(small, 'page-320-large', { fullPage: true });
  expect(await overflow(small)).toBe(0);
  await expectAccessible(small);

  const plain = await device({ at: link, javaScript: false });
  await button(plain, `Approve ${PADS}`).tap();
  await text(plain, 'Ask us to call you').tap();
  await plain.getByLabel('Your phone number').fill('07700 900321');
  await button(plain, 'Request a call').tap();
  await expect(text(plain, 'We will call you')).toBeVisible();
  await plain.getByLabel('Your full name').fill(NAME);
  await plain.keyboard.press('Enter');
  await expect(text(plain, `Confirmed by ${NAME}`)).toBeVisible();
  expect((await job.report()).findings.map(({ decision }) => decision)).toEqual(['approved', 'declined']);

  await clock.advance(7 * DAY);
  await expect(small.getByRole('heading', { level: 1 })).toHaveText('This link has expired');
  await screenshot(small, 'page-expired');
  await expectAccessible(small);
});

test('Send waits for a connection and for photos, can be cancelled, and stops if the report has changed', async ({
  api,
  device,
}) => {
  const job = await quotedCheck(await api('tech'));
  const phone = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc` });
  await expect(button(phone, 'Send to customer')).toBeEnabled();
  await goOffline(phone);
  const [chooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    button(phone, `Choose photos of ${PADS}`).tap(),
  ]);
  await chooser.setFiles({
    name: 'pads.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawImage().jpeg().toBuffer(),
  });
  await expect(button(phone, /Photo 1 of/)).toBeVisible();
  await button(phone, 'Send to customer').tap();
  await button(phone, 'Send now').tap();
  await goOnline(phone);
  await expect(button(phone, 'More ways to pass the link on')).toBeVisible();
  expect((await customerAt((await job.report()).link).read()).items[0].photoUrls).toHaveLength(1);

  await job.edit(TYRE, { status: 'ok' });
  await expect(text(phone, 'Update not sent')).toBeVisible();
  await goOffline(phone);
  await expect(text(phone, 'Offline – will sync')).toBeVisible();
  await button(phone, 'Send the new version').tap();
  await expect(text(phone, 'It goes as soon as this phone has a connection.')).toBeVisible();
  await screenshot(phone, 'send-waiting');
  await button(phone, 'Cancel sending').tap();

  await button(phone, 'Send the new version').tap();
  await job.edit(PADS, { note: 'Reworded at the desk.' });
  await goOnline(phone);
  await expect(text(phone, 'The health check has changed since you looked')).toBeVisible();
  await expect(text(phone, 'Reworded at the desk.')).toBeVisible();
  expect((await job.report()).version).toBe(1);

  await button(phone, 'Send the new version').tap();
  await expect.poll(job.report).toMatchObject({ version: 2 });
  expect((await customerAt((await job.report()).link).read()).items[0].note).toBe('Reworded at the desk.');
});

test('a link is passed on by share sheet, e-mail or clipboard, or opened on the phone', async ({
  api,
  device,
}) => {
  const job = await quotedCheck(await api('tech'));
  const { link } = await job.send();
  const phone = await device({
    as: 'tech',
    at: `/app/jobs/${job.id}/send`,
    permissions: ['clipboard-read', 'clipboard-write'],
    // Stands in for the phone's share sheet and mail program.
    prepare: (page) =>
      page.addInitScript(() => {
        const { open } = window;
        navigator.share = async ({ text }) => void (window.passedOn = text);
        window.open = (url, ...rest) =>
          url.startsWith('mailto:') ? (window.passedOn = decodeURIComponent(url)) : open(url, ...rest);
      }),
  });
  async function passOn(way, noted) {
    await button(phone, way).tap();
    await expect(phone.getByRole('group', { name: 'With the customer' })).toContainText(noted);
    return phone.evaluate('window.passedOn');
  }

  await button(phone, 'More ways to pass the link on').tap();
  await passOn('Copy link', 'Link copied');
  expect(await phone.evaluate('navigator.clipboard.readText()')).toBe(link);
  const opened = phone.context().waitForEvent('page');
  await passOn('Open here', 'Opened on a staff device');
  await expect(button(await opened, `Approve ${PADS}`)).toBeVisible();
  expect(await passOn('Share', 'Handed to another app to send')).toContain(link);
  expect(await passOn('E-mail', 'Put in an e-mail')).toMatch(
    new RegExp(`^mailto:sam@customer.example.+${link}`, 's'),
  );
});

test('a stray tap on work that the customer has been offered asks before it takes that off their page', async ({
  api,
  device,
}) => {
  const job = await quotedCheck(await api('tech'));
  const customer = await job.send();
  const phone = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc` });
  const ok = phone.getByRole('radiogroup', { name: `${TYRE} status` }).getByRole('radio', { name: 'OK' });
  for (const control of [ok, button(phone, 'Remove Mid-range tyre, fitted')]) {
    await control.tap();
    await button(phone, 'Keep the work').tap();
  }
  expect((await customer.read()).state).toBe('sent');

  await ok.tap();
  await button(phone, 'Change it').tap();
  await expect.poll(customer.page).toContain('Being updated');
});

test('a controller answers a call, records the decision, amends it and opens the record', async ({
  api,
  device,
}) => {
  const job = await quotedCheck(await api('tech'), '1043');
  const customer = await job.send();
  const desk = await device({ as: 'controller' });
  await customer.post('call');
  await expect(text(desk, 'Wants a call')).toBeVisible();
  await screenshot(desk, 'board');
  await text(desk, 'Wants a call').tap();
  await button(desk, 'Call them').tap();
  await expect(button(desk, 'Ring 07700900123')).toBeVisible();
  await screenshot(desk, 'wants-call');
  await button(desk, 'Close').tap();

  await button(desk, 'Record a decision').tap();
  const choose = (label: string, name: string) =>
    desk.getByRole('radiogroup', { name: label }).getByRole('radio', { name }).tap();
  await choose(PADS, 'Approved');
  await desk.getByLabel('Who decided').fill('Jo Example');
  await button(desk, 'Record £189.00 approved').tap();
  await expect(text(desk, 'Choose what they said')).toBeVisible();
  await screenshot(desk, 'record-decision');
  await choose(TYRE, 'Declined');
  await button(desk, 'Record £189.00 approved').tap();

  await button(desk, `Amend ${TYRE}`).tap();
  await desk.getByLabel('Who approved it').fill('Jo Example');
  await desk.getByLabel('Reason').fill('Rang back');
  await screenshot(desk, 'amend');
  await button(desk, 'Save the amendment').tap();
  await expect(text(desk, 'Adds 66 min to the job')).toBeVisible();
  await screenshot(desk, 'amended');

  await button(desk, 'Authority record').tap();
  const record = desk.frameLocator('iframe').locator('main');
  await expect(record).toContainText('Confirmed by Jo Example, by phone');
  await expect(record).toContainText('Amended by Helen Marsh at the request of Jo Example');
  await screenshot(desk, 'authority-record');
});
