import { at, iso } from '../server/features/day/testing/day';
import { quotedCheck } from '../server/features/reports/testing/sent-report';
import { expect, goOffline, goOnline, press, screenshot, test } from './support';

const [AMBER, RED] = ['rgb(180, 83, 9)', 'rgb(185, 28, 28)'];

test('at 15:00 a job due at 16:00 is amber with 50 min left, and red once 48 more are approved', async ({
  device,
  api,
  clock,
}) => {
  await clock.set(at('14:50'));
  const check = await quotedCheck(await api('tech'));
  const controller = await api('controller');
  await controller.call('changeJob', {
    params: { id: check.id },
    body: { plannedMinutes: 50, dueTime: '16:00' },
  });
  const phone = await device({ as: 'tech' });
  const desk = await device({ as: 'controller', size: 'desk', at: `/app/jobs/${check.id}/quote` });
  await clock.freeze();
  await clock.set(at('15:00') + 20_000);
  await Promise.all([phone.reload(), desk.reload()]);
  await expect(phone.getByText('Ready about 15:50 · Due 16:00')).toHaveCSS('color', AMBER);
  const late = 'Ready about 16:38 · Due 16:00';
  // The quote also has 18 minutes for a tyre, which the customer will decline.
  await expect(desk.getByRole('main').last()).toContainText(/If approved.*Ready about 16:56/);
  await screenshot(desk, 'due-quote');

  await desk.goto('/app/workshop');
  await expect(desk.getByTestId('job-1042')).toHaveAccessibleName(/Nearly late.*Ready about 15:50/);
  await (await check.send()).confirm('Sam Carter', check.approvePads);
  for (const page of [phone, desk]) await expect(page.getByText(late)).toHaveCSS('color', RED);
  await screenshot(phone, 'due-late');

  await clock.resume();
  await press(desk.getByRole('group', { name: 'Job 1042 will be late' }), 'Promise a time');
  await desk.getByLabel('Due by').fill('17:30');
  await desk.getByLabel('Confirmed ready time').fill('5.30');
  await press(desk, 'Save');
  await expect(desk.getByText('That time has passed')).toBeVisible();
  await screenshot(desk, 'due-promise');
  await desk.getByLabel('Confirmed ready time').fill('17.30');
  await press(desk, 'Save');
  await expect(phone.getByTestId('job-1042')).toContainText('Due 17:30');
  expect((await controller.job('1042')).confirmedReadyAt).toBe(iso('17:30'));
});

test('a technician asks for more time without a connection, and hears each answer', async ({ device }) => {
  const phone = await device({ as: 'tech' });
  const desk = await device({ as: 'controller', size: 'desk' });
  const card = phone.getByRole('group', { name: 'Clock', exact: true });
  const asked = desk.getByRole('group', { name: 'More time asked on job 1042' });
  await phone.getByText('Ford Focus').tap();
  await goOffline(phone);
  for (const name of ['More time', '15 min', 'Seized or broken fixing']) await press(phone, name);
  await screenshot(phone, 'due-ask');
  await press(phone, 'Send the request');
  await expect(card).toContainText('15 min more: waiting to send');
  await goOnline(phone);

  await expect(asked).toContainText('Dan Whitlock asks for 15 min more: “Seized or broken fixing”');
  await screenshot(desk, 'due-asked');
  await press(asked, 'Grant 15 min');
  await expect(phone.getByText('Job 1042. 15 min more granted')).toBeVisible();
  await expect(card).toContainText(/1:45:00.*1\.5 h planned \+ 0\.25 h granted/);
  await screenshot(phone, 'due-granted');

  for (const name of ['More time', 'Wrong part', 'Send the request']) await press(phone, name);
  await press(asked, 'Other answer');
  await desk.getByLabel('Time to grant').fill('0');
  await desk.getByLabel('New due time').fill('13:00');
  await press(desk, 'Send the answer');
  await expect(card).toContainText(/No time added, now due 13:00.*Due 13:00.*1:45:00/);
});
