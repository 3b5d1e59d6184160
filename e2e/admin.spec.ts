import { checkScreen, expect, goOffline, goOnline, press, signIn, test } from './support';

test('a controller runs the staff and the dealership’s settings, and erases a customer', async ({
  device,
  api,
}) => {
  const page = await device({ as: 'controller', at: '/app/admin' });
  const tech = await device({ as: 'tech' });
  await checkScreen(page, 'admin');

  await press(page, 'Manage staff');
  await page.getByRole('button', { name: /Dan Whitlock/ }).waitFor();
  await checkScreen(page, 'staff');
  await page.getByRole('button', { name: /Dan Whitlock/ }).tap();
  await page.getByRole('radio', { name: 'Parts advisor' }).tap();
  await checkScreen(page, 'staff-member');
  await press(page, 'Save');
  await press(page, 'Change role');
  await expect(tech.getByRole('heading', { name: 'Parts Inbox' })).toBeVisible();

  await page.getByRole('button', { name: /Dan Whitlock/ }).tap();
  await press(page, 'Reset password');
  await page.getByLabel('New password').fill('a fresh start');
  await press(page, 'Set password');
  await signIn(tech, { email: 'tech@demo.example', password: 'a fresh start' });
  await press(page, 'Deactivate');
  await press(page.getByRole('dialog', { name: 'Deactivate Dan Whitlock?' }), 'Deactivate');
  await expect(page.getByRole('heading', { name: 'Deactivated' })).toBeVisible();
  await expect(tech.getByText('You were signed out.')).toBeVisible();
  await press(page, /Dan Whitlock/);
  await press(page, 'Reactivate');
  await expect(page.getByRole('heading', { name: 'Deactivated' })).toBeHidden();
  await signIn(tech, { email: 'tech@demo.example', password: 'a fresh start' });

  const controller = await api('controller');
  const { id } = (await api('tech2')).user;
  await controller.call('changeStaff', { params: { id }, body: { active: false } });
  await press(page, /Priya Nair/);
  await press(page, 'Delete account');
  await press(page, 'Delete for good');
  await expect(page.getByText('The account is deleted')).toBeVisible();
  await expect(page.getByText('Priya Nair')).toHaveCount(0);
  await press(page, 'Back');

  await press(page, 'Edit dealership');
  await page.getByRole('button', { name: /^Currency/ }).tap();
  await page.getByRole('searchbox').fill('eur');
  await page.getByRole('radio', { name: 'Euro EUR' }).tap();
  await page.getByLabel('VAT rate').fill('23');
  await checkScreen(page, 'dealership');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByText('Dealership saved')).toBeVisible();
  expect((await api('controller')).dealership).toMatchObject({ currency: 'EUR', vatPercent: 23 });

  await press(page, 'Find a customer');
  const job = await controller.job('1042');
  await page.getByLabel('Customer', { exact: true }).fill(job.vehicle.registration.toLowerCase());
  await press(page, 'Find');
  await page.getByText('Job 1042').last().waitFor();
  await checkScreen(page, 'erasure');
  await press(page, `Erase ${job.customerFirstName}`);
  await press(page, 'Erase for good');
  await expect(page.getByText('Already erased')).toBeVisible();
});

test('a controller sees disk use, and is asked before old videos are set to go', async ({ device, api }) => {
  const controller = await api('controller');
  const page = await device({ as: 'controller', at: '/app/admin/storage' });
  await page.getByText('Free on the server’s disk').waitFor();
  await page.getByText('Keep videos').scrollIntoViewIfNeeded();
  await checkScreen(page, 'disk-use');
  await press(page, 'Keep videos: For good');
  await page.getByRole('radio', { name: '1 year' }).tap();
  await page.getByText('Delete videos after 1 year?').waitFor();
  expect(await controller.call('getRetention')).toEqual({ videoMonths: null });
  await press(page, 'Delete old videos');
  await page.getByLabel('Keep videos: 1 year').waitFor();
  expect(await controller.call('getRetention')).toEqual({ videoMonths: 12 });
});

test('a technician keeps a theme, changes their password, and deletes their account once their work is in', async ({
  device,
  api,
}) => {
  const job = await (await api('tech')).job('1042');
  const page = await device({ as: 'tech', at: '/app/settings', permissions: ['camera'] });
  await expect(page.getByText('Denied')).toBeVisible();
  await checkScreen(page, 'settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await press(page, 'Change password');
  await page.getByLabel('Current password').fill('demo-workshop');
  await page.getByLabel('New password').fill('a fresh start');
  await press(page, 'Save');
  await expect(page.getByText('Your password is changed')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(17, 24, 39)');
  await press(page, 'Sign out');
  const account = { email: 'tech@demo.example', password: 'a fresh start' };
  await signIn(page, account);

  const clockOn = page.getByRole('button', { name: 'Clock on to job 1042' });
  await clockOn.waitFor();
  await goOffline(page);
  await clockOn.tap();
  await expect(page.getByRole('button', { name: 'Pause job 1042' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await press(page, 'Delete my account');
  await expect(page.getByText('One change has not reached the server')).toBeVisible();
  await press(page, 'Cancel');
  const sent = page.waitForResponse((response) => response.url().endsWith('/clock-events') && response.ok());
  await goOnline(page);
  await sent;

  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await press(page, 'Sign in');
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  expect(await (await api('controller')).job(job.plannerRef)).toMatchObject({
    status: 'paused',
    allocatedTechId: null,
  });
});
