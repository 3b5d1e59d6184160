import { readFile } from 'node:fs/promises';
import { MINUTE } from '@workshop/core/time/calendar';
import { tap } from '../server/features/clock/testing/tap';
import { dayTap, madeAt } from '../server/features/day/testing/day';
import { button, expect, expectAccessible, goOffline, goOnline, press, screenshot, test } from './support';

test('a day is clocked with no connection, and reaches the board and the timesheet', async ({
  device,
  clock,
}) => {
  const phone = await device({ as: 'tech' });
  const desk = await device({ as: 'controller' });
  const card = phone.getByRole('group', { name: 'Your day' });
  const dan = desk.getByRole('group', { name: 'Dan Whitlock' });
  await expect(card).toContainText('Not in yet');
  await screenshot(phone, 'day-before');
  await press(card, 'Other time');
  await press(phone, 'Cleaning');
  await expect(dan).toContainText('Cleaning');

  await goOffline(phone);
  await clock.advance(30 * MINUTE);
  await press(phone, 'Clock on to job 1042');
  await expect(card).toContainText('On a job');
  await clock.advance(80 * MINUTE);
  await press(card, 'Other time');
  await expect(phone.getByText('This pauses job 1042')).toBeVisible();
  await press(phone, 'Lunch');
  await expect(card).toContainText('Lunch');
  await clock.advance(30 * MINUTE);
  await press(card, 'Finish');
  await expect(card).toContainText(/Idle.*In since 09:0\d · 1 h (49|5\d) min/);
  await press(phone, 'Clock on to job 1043');
  await expect(card).toContainText('On a job');
  await card.scrollIntoViewIfNeeded();
  await screenshot(phone, 'day-under-way');
  await expectAccessible(phone);
  await clock.advance(20 * MINUTE);
  await press(card, 'End day');
  await press(phone, 'Clock off and end day');
  await expect(card).toContainText(/Day ended at 11:4\d/);

  await goOnline(phone);
  await expect(dan).toContainText(/Day ended.*Left at 11:4\d/);
  await phone.goto('/app/figures');
  await press(phone, /^Wed 3 Feb 09/);
  await expect(phone.getByRole('main').last()).toContainText(
    /Cleaning.*30 min.*Job 1042.*1 h 20 min.*Lunch.*30 min.*Job 1043.*2[01] min/,
  );
});

test('a forgotten End day is corrected at the desk, and the technician sees why in last month', async ({
  api,
  device,
}) => {
  const FRIDAY = '2027-01-29';
  const tech = await api('tech');
  const job = await tech.job('1042');
  await tap(tech, job, 'on', madeAt('08:00', FRIDAY));
  await tap(tech, job, 'pause', { reason: 'awaiting_parts', ...madeAt('11:00', FRIDAY) });
  await dayTap(tech, 'activity', { activity: 'training', ...madeAt('12:00', FRIDAY) });

  const desk = await device({ as: 'controller', size: 'desk', at: '/app/figures' });
  await press(desk, /choose dates/);
  await desk.getByLabel('First day').fill('26/1/27');
  await desk.getByLabel('Last day').fill('25/1/27');
  await press(desk, 'Show');
  await expect(desk.getByText('The last day cannot be before the first')).toBeVisible();
  await desk.getByLabel('Last day').fill('1 Feb 2027');
  await press(desk, 'Show');
  await expect(button(desk, /Dan Whitlock/)).toContainText('1 day not ended');
  await screenshot(desk, 'figures-period');
  await press(desk, /Dan Whitlock/);
  await press(desk, /^Fri 29 Jan 08:00 – 12:00 · Not ended/);
  await press(desk, 'Correct end');
  await desk.getByRole('textbox', { name: 'End' }).fill('4pm');
  await desk.getByLabel('Reason').fill('On the hybrid course');
  await press(desk, 'Save');
  await press(desk, 'Correct Training, 12:00 – 16:00');
  await desk.getByRole('textbox', { name: 'End' }).fill('12.30');
  await press(desk, /That time was/);
  await desk.getByRole('radio', { name: 'Lunch' }).click();
  await desk.getByLabel('Reason').fill('Ate first');
  await screenshot(desk, 'day-correction');
  await press(desk, 'Save');
  await expect(desk.getByRole('group', { name: 'Attended: 7.50 h' })).toBeVisible();
  await screenshot(desk, 'day-at-desk');

  const phone = await device({ as: 'tech', dark: true, at: '/app/figures' });
  await phone.getByRole('radio', { name: 'Month' }).tap();
  await press(phone, 'Earlier');
  await expect(phone.getByRole('group', { name: 'Utilisation: 40%' })).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Where the rest went' })).toContainText(
    /Training3\.50 hAwaiting parts1\.00 h/,
  );
  await screenshot(phone, 'figures-last-month');
  await press(phone, 'Export');
  const download = phone.waitForEvent('download');
  await press(phone, 'Timesheets as CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `Dan Whitlock,${FRIDAY},08:00,16:00,Corrected`,
  );
  await press(phone, /^Fri 29 Jan/);
  await expect(phone.getByText('End of day changed from 12:00 to 16:00')).toBeVisible();
  await expect(phone.getByText(/On the hybrid course/)).toBeVisible();
  await expect(button(phone, /^Correct/)).toHaveCount(0);
  await screenshot(phone, 'timesheet-day');
  await expectAccessible(phone);
});
