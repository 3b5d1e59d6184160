import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@workshop/core/time/calendar';
import { palettes } from '@workshop/core/look/palette';
import { tap } from '../server/features/clock/testing/tap';
import { changeJob } from '../server/testing/job-calls';
import { button, expect, expectAccessible, goOffline, goOnline, jobCard, screenshot, test } from './support';

test('Acceptance 1: My Jobs shows two cards in planner order with their allotted time, and follows the planner', async ({
  device,
  api,
}) => {
  const controller = await api('controller');
  const page = await device({ as: 'tech2' });
  const cards = page.getByTestId(/^job-/);
  await expect(cards).toHaveText([
    /PX70 HGF.*Nissan Qashqai.*4\.0 h allotted4:00:00 left/,
    /EO72 WRN.*1\.0 h allotted1:00:00 left.*Due 17:00/,
  ]);
  await expectAccessible(page);

  await changeJob(controller, await controller.job('1045'), { plannedMinutes: 150 });
  await changeJob(controller, await controller.job('1046'), { allocatedTechId: null });
  await expect(cards).toHaveText([/2\.5 h allotted/]);
  await tap(await api('tech2'), await controller.job('1045'), 'on');
  await expect(cards).toHaveText([/In progress/]);
  await changeJob(controller, await controller.job('1045'), { cancelled: true });
  await button(page.getByRole('dialog', { name: 'Job 1045 was cancelled' }), /^No, I stopped/).tap();
  await expect(page.getByText('No jobs allocated today')).toBeVisible();
  await screenshot(page, 'my-jobs-empty');
});

test('Acceptance 2: two minutes into an hour, a pause leaves 58:00; later the ring overruns and shrinks', async ({
  device,
  api,
  clock,
}) => {
  const tech = await api('tech');
  const page = await device({ as: 'tech', clockWrongBy: 3 * HOUR });
  await jobCard(page, '1043').getByText('Front brake judder').tap();
  const ring = page.getByRole('group', { name: 'Clock' });
  await clock.freeze();
  await button(ring, 'Clock on').tap();
  await expect.poll(async () => (await tech.job('1043')).status).toBe('in_progress');
  await clock.advance(2 * MINUTE + 400);
  await expect(ring.getByRole('timer')).toHaveText(/^58:00/);
  await button(ring, 'Pause').tap();
  // The sheet cannot slide in while time stands still.
  await button(page, 'Awaiting parts').dispatchEvent('click');
  await expect(ring).toContainText('Paused');
  await clock.resume();
  await clock.advance(30 * MINUTE);
  await expect(ring).toContainText(/Awaiting parts.*58:00remaining/);
  await expect
    .poll(() => tech.job('1043'))
    .toMatchObject({ status: 'paused', pauseReason: 'awaiting_parts' });
  await screenshot(page, 'job-paused');

  await button(ring, 'Clock on').tap();
  await expect.poll(async () => (await tech.job('1043')).status).toBe('in_progress');
  const ringColour = ring.locator('circle').last();
  await expect(ringColour).toHaveAttribute('stroke', palettes.light.action);
  await clock.advance(53 * MINUTE);
  await expect(ringColour).toHaveAttribute('stroke', palettes.light.recommended);
  await screenshot(page, 'job-closing');
  await clock.advance(9 * MINUTE + 10_000);
  await expect(ringColour).toHaveAttribute('stroke', palettes.light.urgent);
  await expect(ring.getByRole('timer')).toHaveText(/^\+04:\d\doverrun/);
  await expectAccessible(page);
  await screenshot(page, 'job-overrun');

  await button(ring, 'Timeline').tap();
  await expect(page.getByRole('listitem')).toHaveText([
    /09:00 – 09:02.*Awaiting parts · 30 min/,
    /09:32 – now1 h/,
  ]);
  await screenshot(page, 'timeline');
  await button(page, 'Close').tap();

  await page.getByRole('tab', { name: 'VHC' }).tap();
  await expect(ring).toBeHidden();
  await expect(button(page, 'Show the clock')).toHaveText(/^\+04:/);
  await screenshot(page, 'job-shrunk');
  await button(page, 'Pause').tap();
  await screenshot(page, 'pause');
  await button(page, 'Finished? Clock off').tap();
  await expect.poll(() => tech.job('1043')).toMatchObject({ status: 'paused', clockedOff: true });
});

test('Acceptance 3: clocking on to B pauses A, offline too, and a clock left on is asked about next morning', async ({
  device,
  api,
  clock,
}) => {
  const tech = await api('tech');
  const page = await device({ as: 'tech' });
  await button(page, 'Clock on to job 1042').tap();
  await expect(jobCard(page, '1042')).toContainText('In progress');
  await expect.poll(async () => (await tech.job('1042')).status).toBe('in_progress');

  await goOffline(page);
  await clock.advance(40 * MINUTE);
  await button(page, 'Clock on to job 1043').tap();
  await expect(page.getByText('Job 1042 is paused.')).toBeVisible();
  await expect(jobCard(page, '1042')).toContainText(/Paused.*(49:\d\d|50:00) left/);
  await expect(jobCard(page, '1043')).toContainText('In progress');
  await screenshot(page, 'my-jobs-offline');
  // Within the token's hour: a jump in time between a refresh and its retry would sign the phone out.
  await clock.advance(10 * MINUTE);
  await goOnline(page);
  const clocks = async () =>
    (await tech.call('listJobs')).map((job) => [job.status, Math.floor(job.workedSeconds / 60)]);
  await expect.poll(clocks).toEqual([
    ['paused', 40],
    ['in_progress', 0],
    ['allocated', 0],
  ]);

  await clock.advance(DAY - 2 * HOUR);
  await page.reload();
  const question = page.getByRole('dialog', { name: 'When did you stop work?' });
  await expect(question).toContainText('You clocked on yesterday at 09:40');
  await button(question, 'Close').tap();
  await button(page, 'Clock on to job 1042').tap();
  await question.getByLabel('Finish time').fill('5.15');
  await button(question, 'Clock off').tap();
  await expect(question.getByRole('alert')).toContainText('Work started at 09:40');
  await question.getByLabel('Finish time').fill('1030');
  await screenshot(page, 'forgotten');
  await button(question, 'Clock off at 10:30').tap();
  await expect(jobCard(page, '1043')).toContainText(/Clocked off.*10:\d\d left.*Carried over/);
  await expect(jobCard(page, '1042')).toContainText('In progress');
  await expect(jobCard(page, '1044')).toBeHidden();
});

test('a technician is told when someone else stops their clock, and only their answer adds time', async ({
  device,
  api,
  clock,
}) => {
  const controller = await api('controller');
  const [first, second] = [await controller.job('1042'), await controller.job('1043')];
  const minutesOn = async (ref) => Math.floor((await controller.job(ref)).workedSeconds / 60);
  const page = await device({ as: 'tech' });
  await button(page, 'Clock on to job 1042').tap();
  await expect.poll(async () => (await controller.job('1042')).status).toBe('in_progress');
  await goOffline(page);
  await clock.advance(5 * MINUTE);
  await changeJob(controller, first, { allocatedTechId: null });
  await clock.advance(40 * MINUTE);
  await goOnline(page);
  const moved = page.getByRole('dialog', { name: 'Job 1042 was taken off your list' });
  await expect(moved).toContainText('Did you go on working on it?');
  await page.reload();
  await expect(moved).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'interrupted');
  expect(await minutesOn('1042')).toBe(5);
  await button(moved, 'Close').tap();
  await screenshot(page, 'interrupted-reminder');
  await button(page, 'Say when you stopped').tap();
  await button(moved, 'Yes, I worked on').tap();
  await page.getByLabel('Finish time').fill('0930');
  await screenshot(page, 'interrupted-finish');
  await button(page, 'Clock off at 09:30').tap();
  await expect.poll(() => minutesOn('1042')).toBeGreaterThanOrEqual(29);

  await button(page, 'Clock on to job 1043').tap();
  await expect.poll(async () => (await controller.job('1043')).status).toBe('in_progress');
  await goOffline(page);
  const body = { id: randomUUID(), reason: 'Wanted at the desk' };
  await controller.call('clockOffTechnician', { params: { id: second.id }, body });
  await clock.advance(30 * MINUTE);
  for (const name of ['Pause job 1043', 'Break']) await button(page, name).tap();
  await goOnline(page);
  const clockedOff = page.getByRole('dialog', { name: 'Job 1043 was clocked off' });
  await expect(clockedOff).toContainText(/Helen Marsh: “Wanted at the desk”.*30 min.*is kept, and flagged/);
  await screenshot(page, 'interrupted-kept');
  await button(clockedOff, 'OK').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await minutesOn('1043')).toBe(30);
});
