import { tap } from '../server/features/clock/testing/tap';
import { button, expect, press, screenshot, test } from './support';

test('a controller adds a job of two lines, corrects it, and clocks off one of its technicians', async ({
  device,
  api,
}) => {
  const [tech, tech2] = [await api('tech'), await api('tech2')];
  const page = await device({ as: 'controller' });
  const line = (code) => page.getByRole('group', { name: `Line ${code}` });
  const choose = async (scope, field, option) => {
    await press(scope, new RegExp(`^${field}:`));
    await page.getByRole('radio', { name: option }).tap();
  };

  await press(page, 'Add a job');
  await page.getByLabel('Job number').fill('2010');
  await page.getByLabel('Registration').fill('TBA');
  await page.getByLabel('Work to do').fill('Major service');
  await page.getByLabel('Hours').fill('1.8');
  await screenshot(page, 'add-one-line');
  await press(page, 'Add a line');
  await line('B').getByLabel('Work to do').fill('Recall');
  await line('B').getByLabel('Hours').fill('soon');
  await choose(line('B'), 'Who pays', 'Warranty');
  await choose(line('B'), 'Done by', 'Priya Nair');
  await choose(page, 'Technician', 'Dan Whitlock');
  await press(page, 'Add job');
  await expect(line('B')).toContainText('Enter the hours, such as 1.5');
  await screenshot(page, 'add-two-lines');
  await line('B').getByLabel('Hours').fill('0:30');
  await press(page, 'Add job');

  const row = (name) => page.getByRole('group', { name }).getByTestId(/^job-20/);
  await expect(row('Priya Nair')).toContainText(/No plate · Job 2010.*2\.3 h.*Major service and Recall/);
  const job = await tech.job('2010');
  for (const each of [tech, tech2]) await tap(each, job, 'on');
  await row('Dan Whitlock').tap();
  await press(page, 'Change job');
  await page.getByLabel('Job number').fill('2001');
  await page.getByLabel('Registration').fill('kp19 rta');
  await page.getByLabel("Customer's first name").fill('Jo');
  await screenshot(page, 'change-job');
  await press(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Job 2001' })).toContainText('KP19 RTA');
  await screenshot(page, 'shared-job-sheet');

  await press(page, 'Clock off Priya Nair');
  await page.getByLabel('Reason').fill('Gone home');
  await press(page.getByRole('dialog', { name: 'Clock off job 2001' }), 'Clock off');
  await expect(button(page, 'Clock off Dan Whitlock')).toBeHidden();
  expect(await tech2.job('2001')).toMatchObject({
    customerFirstName: 'Jo',
    running: [{ techId: tech.user.id }],
    lines: [
      { id: job.lines[0].id, minutes: 108, techId: tech.user.id },
      { minutes: 30, payType: 'warranty', techId: tech2.user.id },
    ],
  });
});
