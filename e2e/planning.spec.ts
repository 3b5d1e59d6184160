import { DAY, HOUR } from '@workshop/core/time/calendar';
import { tap } from '../server/features/clock/testing/tap';
import { button, expect, expectAccessible, jobCard, screenshot, test } from './support';

test('a controller plans the day and puts time right from the board', async ({ device, api, clock }) => {
  const [tech, tech2] = [await api('tech'), await api('tech2')];
  const page = await device({ as: 'controller', size: 'desk' });
  const sheet = (name) => page.getByRole('dialog', { name, exact: true });
  const dan = page.getByRole('group', { name: 'Dan Whitlock' });
  const refs = async (who) => (await who.call('listJobs')).map((job) => job.plannerRef);

  await button(dan, 'Dan Whitlock').click();
  await expect(sheet('Today')).toContainText(/Idle.*Not clocked on today · 3 jobs to do, 4\.5 h/);
  await button(page, 'Close').click();
  await tap(tech, await tech.job('1042'), 'on');
  await expect(dan).toContainText(/1:(29|30):\d\d left/);

  await button(page, 'Add a job').click();
  await page.getByLabel('Job number').fill('1042');
  await page.getByLabel('Registration').fill('yx23 abc');
  await page.getByLabel('Work to do').fill('Puncture');
  await page.getByLabel('Hours').fill('0,5');
  await button(page, 'Add job').click();
  await expect(page.getByRole('alert')).toHaveText('There is already a job 1042.');
  await screenshot(page, 'add-job');
  await page.getByLabel('Job number').fill('2001');
  await button(page, 'Add job').click();

  await page.getByRole('group', { name: 'Not allocated' }).getByText('Puncture').click();
  await button(page, 'Allocate').click();
  await page.getByLabel('Hours').fill('1:15');
  await button(page, 'Technician: Not allocated').click();
  await page.getByRole('radio', { name: 'Priya Nair' }).click();
  await button(page, 'Save').click();
  await button(page, 'Earlier').click();
  await expect(sheet('Job 2001')).toContainText('Order: 2 of 3');
  expect(await refs(tech2)).toEqual(['1045', '2001', '1046']);
  expect((await tech2.job('2001')).allottedMinutes).toBe(75);
  await button(page, 'Cancel job').click();
  await button(page, 'Cancel the job').click();
  await expect(sheet('Job 2001')).toContainText('Cancelled');
  await button(page, 'Close').click();
  await button(page, 'Restore job 2001').click();
  await expect(page.getByRole('group', { name: 'Priya Nair' }).getByTestId('job-2001')).toBeVisible();

  const overnight = await tech2.job('1045');
  await clock.advance(HOUR);
  await tap(tech2, overnight, 'on');
  await clock.advance(DAY - HOUR);
  await tap(tech2, overnight, 'off');
  await page.reload();
  const toCheck = page.getByRole('group', { name: 'Time to check on job 1045' });
  await button(toCheck, 'Accept').click();
  await expect(toCheck).toBeHidden();
  await expect(dan).toContainText('Left running');
  await expectAccessible(page);
  await screenshot(page, 'board-next-morning');
  await button(page, 'Clock off').click();
  await page.getByLabel('Finish time').fill('10:45');
  await page.getByLabel('Reason').fill('Went home ill');
  await button(sheet('Clock off job 1042'), 'Clock off').click();
  await jobCard(page, '1042').click();
  await button(page, 'Correct 09:00 – 10:45').click();
  await page.getByLabel('End').fill('10.20');
  await page.getByLabel('Reason').fill('Left at 10:20');
  await screenshot(page, 'correction');
  await button(page, 'Save').click();
  await expect(sheet('Job 1042')).toContainText(
    /10:\d\d left.*Went home ill.*Changed 09:00 – 10:45 to 09:00 – 10:20Helen Marsh/,
  );
  await screenshot(page, 'board-job');
  await button(page, 'Add missed time').click();
  await page.getByLabel('Start', { exact: true }).fill('08:00');
  await page.getByLabel('End').fill('08:05');
  await page.getByLabel('Reason').fill('Road test');
  await button(page, 'Save').click();
  await expect(sheet('Job 1042')).toContainText(/0[45]:\d\d left.*Added 08:00 – 08:05/);
  await button(page, 'Correct 08:00 – 08:05').click();
  await page.getByLabel('Reason').fill('Wrong car');
  await page.getByLabel('End').fill('08:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The end must be after the start');
  await button(page, 'Remove').click();
  await expect(sheet('Job 1042')).toContainText(/10:\d\d left.*Removed 08:00 – 08:05/);
  await button(page, 'Close').click();

  await button(page, 'Bring job 1043 to today').click();
  await expect(dan.getByTestId('job-1043')).toBeVisible();
  expect(await refs(tech)).toEqual(['1042', '1043']);
});
