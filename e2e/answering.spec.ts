import { BATTERY, PADS, TYRE, urgentCheck } from '../server/features/reports/testing/sent-report';
import { button, expect, expectAccessible, screenshot, test } from './support';

const SMALL = { width: 320, height: 568 };
const ALL_URGENT = 'Approve all urgent work';

const shown = (page, words) => page.getByText(words).filter({ visible: true });
const decisions = async (job) =>
  Object.fromEntries((await job.report()).findings.map(({ label, decision }) => [label, decision]));

for (const javaScript of [true, false]) {
  const how = javaScript ? 'with JavaScript' : 'without JavaScript';

  test(`three urgent findings are approved and confirmed in 3 taps and a name, ${how}`, async ({
    api,
    device,
  }) => {
    const job = await urgentCheck(await api('tech'));
    const page = await device({ at: (await job.send()).link, javaScript });
    await expect(page.locator('[aria-pressed=true], :checked')).toHaveCount(0);
    await screenshot(page, 'urgent-top');

    const name = page.getByLabel('Your full name');
    for (const control of [
      button(page, ALL_URGENT),
      name,
      button(page, 'Confirm and agree to pay £482.50'),
    ]) {
      await expect(control).toBeInViewport();
      await control.tap();
      if (control === name) await page.keyboard.type('Sam Example');
    }
    await expect(shown(page, 'Confirmed by Sam Example')).toBeVisible();
    expect(Object.values(await decisions(job))).toEqual(['approved', 'approved', 'approved']);
  });

  test(`a question, a choice, a warning and a reminder, at 320 px ${how}`, async ({ api, device }) => {
    const job = await urgentCheck(await api('tech'));
    const alternativeTo = (await job.item(TYRE)).quoteLines[0].id;
    await job.quote(TYRE, 'Premium tyre, fitted', { offeredAs: 'choice', alternativeTo });
    await job.quote(PADS, 'Brake fluid change', { offeredAs: 'extra' });
    const page = await device({ at: (await job.send()).link, size: SMALL, javaScript });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const press = async (name, pressed = true) => {
      await button(page, name).tap();
      await expect(button(page, name)).toHaveAttribute('aria-pressed', `${pressed}`);
    };
    await shown(page, 'Ask about this').first().tap();
    await page.getByLabel('Your question').first().fill('Is it in stock?');
    await button(page, 'Send question').tap();
    await expect(shown(page, 'Our reply will appear here')).toBeVisible();
    await page.getByLabel('Your full name').fill('Zoë Fleet');
    await shown(page, 'Add an order number').tap();
    await page.getByLabel('Order number').fill('PO-7731');

    await press(ALL_URGENT);
    await expect(page.locator(':checked')).toHaveCount(0);
    await expect(shown(page, 'against the law')).toHaveCount(1);
    await button(page, `Approve ${TYRE}`).tap();
    await expect(page.getByRole('alert').filter({ hasText: 'Choose one of the options' })).toBeInViewport();
    await page.getByRole('radio', { name: /Premium/ }).tap();
    if (javaScript) await page.getByRole('radio', { name: /Premium/ }).press('Enter');
    await press(`Approve ${TYRE}`);
    await expect(shown(page, 'against the law')).toHaveCount(0);

    await press(`Decline ${BATTERY}`);
    await expect(shown(page, 'may be unsafe to drive')).toBeInViewport();
    await press('In a week');
    await press('In a week', false);
    await press('In a month');
    await shown(page, 'Tell us why').tap();
    await press('The price');
    await screenshot(page, 'declined');
    await screenshot(page, 'answered', { fullPage: true });
    expect(await page.evaluate('document.documentElement.scrollWidth - innerWidth')).toBe(0);
    // Axe is itself a script, and the markup is the same either way.
    if (javaScript) await expectAccessible(page);

    await expect(button(page, 'Confirm and agree to pay £354.00')).toBeEnabled();
    await page.getByLabel('Your full name').press('Enter');
    await expect(shown(page, /Confirmed by Zoë Fleet.+Order number PO-7731/)).toBeVisible();
    await expect(shown(page, 'Reminder set for 3 Mar 2027')).toBeVisible();
    expect(await decisions(job)).toEqual({ [PADS]: 'approved', [TYRE]: 'approved', [BATTERY]: 'declined' });

    const desk = await device({ as: 'controller', at: '/app/follow-ups' });
    await expect(desk.getByRole('button', { name: new RegExp(BATTERY) })).toContainText(
      /Reason: The price.*Asked to be reminded on 3 Mar 2027/,
    );
    await screenshot(desk, 'follow-up-reminder');
  });
}
