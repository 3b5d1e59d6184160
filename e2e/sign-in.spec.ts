import { DAY, HOUR } from '@workshop/core/time/calendar';
import { expect, expectAccessible, screenshot, signIn, test } from './support';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('signing in shows its errors inline, survives an expired token, and returns when the session ends', async ({
  device,
  clock,
  server,
}) => {
  const page = await device();
  const submit = page.getByRole('button', { name: 'Sign in', exact: true });
  await submit.tap();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await page.getByLabel('E-mail').fill(' Tech@Demo.example');
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await submit.tap();
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password.');
  await expectAccessible(page);
  await screenshot(page, 'sign-in');

  await signIn(page, 'tech');
  await expect(heading(page, 'My Jobs')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page).toHaveURL('/app/settings');

  await clock.advance(2 * HOUR);
  const refreshed = page.waitForResponse(
    (response) => response.url().endsWith('/auth/refresh') && response.ok(),
  );
  await page.reload();
  await refreshed;
  await expect(heading(page, 'Settings')).toBeVisible();

  server.clock.advance(31 * DAY);
  await page.reload();
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue('tech@demo.example');
  await signIn(page, 'tech');
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('each role has its own bar, the browser’s back button works, and a second tab says so', async ({
  device,
}) => {
  const bar = (page) => page.getByRole('navigation').getByRole('tab');
  const parts = await device({ as: 'parts', at: '/app/admin/staff' });
  await expect(bar(parts)).toHaveText([/Parts Inbox/, /Settings/]);
  await expect(heading(parts, 'Parts Inbox')).toBeVisible();

  const page = await device({ as: 'controller', at: '/app/admin/staff' });
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(heading(page, 'Admin')).toBeVisible();
  await expect(bar(page)).toHaveText([/Workshop/, /Review/, /Figures/, /Admin/, /Settings/]);
  await page.getByRole('tab', { name: 'Workshop' }).tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page).toHaveURL('/app/settings');
  await page.goBack();
  await expect(heading(page, 'Workshop')).toBeVisible();

  const second = await page.context().newPage();
  await second.goto('/app/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await screenshot(second, 'second-tab');
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).tap();
  await expect(heading(second, 'Workshop')).toBeVisible();
});
