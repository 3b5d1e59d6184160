import { MINUTE } from '@workshop/core/time/calendar';
import { tap } from '../server/features/clock/testing/tap';
import { quotedCheck } from '../server/features/reports/testing/sent-report';
import { button, expect, expectAccessible, goOffline, goOnline, screenshot, test } from './support';

/** Adds job 8801 to the first technician's day. */
async function addJob(api, lines) {
  const [controller, tech] = [await api('controller'), await api('tech')];
  const { plannedDate } = await tech.job('1042');
  const vehicle = { registration: 'YD68 KLM', make: 'Ford', model: 'Kuga', customerFirstName: 'Sam' };
  const body = { plannerRef: '8801', ...vehicle, plannedDate, allocatedTechId: tech.user.id, lines };
  return controller.call('addJob', { body });
}

const addSharedJob = async (api) =>
  addJob(api, [
    { description: 'Major service', minutes: 108 },
    { description: 'Recall 24S17: battery cable', minutes: 30, payType: 'warranty' },
    { description: 'MOT', minutes: 42, techId: (await api('tech2')).user.id },
  ]);

const card = (page) => page.getByTestId('job-8801');
const lines = (page) => page.getByRole('list', { name: 'Lines' }).getByRole('listitem');

test('two technicians have a clock each, and draw down one countdown', async ({ device, api, clock }) => {
  const job = await addSharedJob(api);
  const [dan, priya] = [await device({ as: 'tech' }), await device({ as: 'tech2' })];
  for (const page of [dan, priya])
    await expect(card(page)).toContainText(
      /Major service, Recall 24S17: battery cable and 1 more.*3:00:00 left/,
    );

  await clock.freeze();
  await button(priya, 'Clock on to job 8801').tap();
  await expect(card(dan)).toContainText('Priya Nair is clocked on');
  await card(dan).scrollIntoViewIfNeeded();
  await screenshot(dan, 'shared-job-card');
  await goOffline(dan);
  await button(dan, 'Clock on to job 8801').tap();
  await expect(button(dan, 'Pause job 8801')).toBeVisible();
  await clock.advance(5 * MINUTE + 400);
  await expect(card(dan)).toContainText('2:50:00 left');
  await goOnline(dan);
  await expect(card(priya)).toContainText(/2:50:00 left.*Dan Whitlock is clocked on/);

  await tap(await api('tech2'), job, 'off');
  await expect(button(priya, 'Clock on to job 8801')).toBeVisible();
  await expect(card(dan)).not.toContainText('is clocked on');
  await expect(button(dan, 'Pause job 8801')).toBeVisible();
});

test('Job Detail lists the lines and approved work, and Complete says who is in the way', async ({
  device,
  api,
}) => {
  const job = await addSharedJob(api);
  const [tech, colleague] = [await api('tech'), await api('tech2')];
  const page = await device({ as: 'tech', at: `/app/jobs/${job.id}` });
  await expect(lines(page)).toHaveText([
    'AMajor service1 h 48 min',
    'BRecall 24S17: battery cable30 minWarranty',
    'CMOT42 min · Priya Nair',
  ]);
  await button(page, 'Complete job').tap();
  await expect(page.getByText('Priya Nair has clocked no time on this job')).toBeVisible();
  await button(page, 'Cancel').tap();

  await tap(colleague, job, 'on');
  await expect(page.getByRole('group', { name: 'Clock' })).toContainText('Priya Nair is clocked on');
  await button(page, 'Complete job').tap();
  await expect(page.getByText('Priya Nair is still clocked on')).toBeVisible();
  await expect(tech.call('completeJob', { params: { id: job.id } })).rejects.toThrow('Priya Nair is still');

  await button(page, 'Clock on').tap();
  const check = await quotedCheck(tech, '8801');
  await (await check.send()).post('confirm', { name: 'Sam Hale', decisions: check.approvePads });
  await expect(lines(page).last()).toHaveText('+Front brake pads, fitted48 min · approved by Sam Hale');
  await expectAccessible(page);
  await screenshot(page, 'job-lines');

  await page.setViewportSize({ width: 320, height: 568 });
  await screenshot(page, 'job-lines-shrunk');
  await page.getByText('Show 3 lines').tap();
  await expect(lines(page)).toHaveCount(4);
  await screenshot(page, 'job-lines-small');
});

test('a job with no time yet counts up, and never overruns', async ({ device, api, clock }) => {
  await addJob(api, [{ description: 'Investigate noise', minutes: 0 }]);
  const page = await device({ as: 'tech' });
  await button(page, 'Clock on to job 8801').tap();
  await expect(button(page, 'Pause job 8801')).toBeVisible();
  await clock.advance(20 * MINUTE);
  await expect(card(page)).toContainText(/No time allotted yet20:\d\d worked/);
  await screenshot(page, 'untimed-card');
  await card(page).getByText('Investigate noise').tap();
  await expect(page.getByRole('group', { name: 'Clock' })).toContainText(/20:\d\dworkedNo time allotted yet/);
  await expect(lines(page)).toHaveCount(0);
  await screenshot(page, 'untimed-job');
});
