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
  await expect(lines(page)).toContainText([
    'AMajor service1 h 48 min',
    'BRecall 24S17: battery cable30 minWarrantyWrite-up needed',
    'CMOT42 min · Priya Nair',
  ]);
  const body = { complaint: 'Recall', cause: 'Chafed', correction: 'Replaced' };
  await tech.call('updateJobLine', { params: { id: job.id, lineId: job.lines[1].id }, body });
  await expect(page.getByText('write-up needed')).toBeHidden();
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
  await expect(lines(page).last()).toContainText('+Front brake pads, fitted48 min · approved by Sam Hale');
  await expectAccessible(page);
  await screenshot(page, 'job-lines');

  await page.setViewportSize({ width: 320, height: 568 });
  await screenshot(page, 'job-lines-shrunk');
  await expect(page.getByText('On line A · Major service')).toBeVisible();
  await page.getByText('Show 4 lines').tap();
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

test('offline, the clock moves between lines, and a warranty line is written up before Complete', async ({
  device,
  api,
  clock,
}) => {
  const job = await addSharedJob(api);
  const at = `/app/jobs/${job.id}`;
  const [page, desk] = [
    await device({ as: 'tech', at }),
    await device({ as: 'controller', at, size: 'desk', dark: true }),
  ];
  await expect(button(page, 'Complete job')).toBeVisible();
  await goOffline(page);
  await button(page, 'Clock on').tap();
  await expect(page.getByLabel('Your clock is on this line')).toContainText('Major service');
  await clock.advance(30 * MINUTE);
  await button(page, /^Work on line B/).tap();
  await expect(lines(page).first()).toContainText('30 min of 1 h 48 min');
  await screenshot(page, 'line-running');
  await clock.advance(10 * MINUTE);
  await page.getByRole('checkbox', { name: 'Done: line B' }).tap();
  await expect(page.getByText('Your clock has moved to line A')).toBeVisible();

  await button(page, 'Complete job').tap();
  await page.getByLabel('Complaint').fill('Recall letter');
  await page.getByLabel('Cause').fill('Cable chafed on the bracket');
  await page.getByLabel('Correction').fill('Cable replaced and rerouted');
  await expectAccessible(page);
  await screenshot(page, 'write-up');
  await button(page, 'Save write-up').tap();
  await expect(lines(page).nth(1)).toContainText('10 min of 30 minWarranty');

  await goOnline(page);
  await expect(lines(desk).nth(1)).toContainText('10 min of 30 min · Dan WhitlockWarranty');
  await expect(desk.getByRole('checkbox', { name: 'Done: line B' })).toBeChecked();
  await screenshot(desk, 'lines-desk');
  await button(page, 'Complete job').tap();
  await button(page, 'Clock off and complete').tap();
  await expect(button(desk, 'Reopen job')).toBeVisible();

  const body = {
    plannerRef: '8802',
    registration: 'YD68 KLM',
    description: 'Valet',
    plannedDate: job.plannedDate,
  };
  await (await api('controller')).call('addJob', { body: { ...body, allocatedTechId: job.allocatedTechId } });
  await page.getByTestId('job-8802').getByText('Valet').tap();
  await page.getByRole('tab', { name: 'History' }).tap();
  await expect(page.getByRole('group', { name: /^Visit on/ })).toContainText(
    'Warranty · 10 min workedComplaint: Recall letter',
  );
  await screenshot(page, 'lines-history');
});

test("a technician joins a colleague's job offline, leaves it, and is added again by the controller", async ({
  device,
  api,
  clock,
}) => {
  const job = await addJob(api, [{ description: 'Replace gearbox', minutes: 120 }]);
  const at = `/app/jobs/${job.id}`;
  const [dan, priya] = [await device({ as: 'tech', at }), await device({ as: 'tech2', dark: true })];
  await button(dan, 'Clock on').tap();
  await button(priya, 'Help on a colleague’s job').tap();
  await expect(button(priya, /Dan Whitlock · Job 8801/)).toBeVisible();
  await expectAccessible(priya);
  await screenshot(priya, 'join');
  await goOffline(priya);
  await button(priya, /Dan Whitlock · Job 8801/).tap();
  await button(priya, 'Clock on').tap();
  await expect(button(priya, 'Pause')).toBeVisible();
  await screenshot(priya, 'joined-offline');
  await clock.advance(20 * MINUTE);
  await goOnline(priya);
  await expect(dan.getByRole('group', { name: 'Clock' })).toContainText(
    /Priya Nair is clocked on.*2× as fast.*1:1[89]:\d\d/,
  );
  await screenshot(dan, 'helped');

  await button(priya, 'Clock off').tap();
  await expect(dan.getByText('Priya Nair is clocked on').filter({ visible: true })).toHaveCount(0);
  await button(priya, 'Leave job').tap();
  await expect(dan.getByText('Priya Nair is helping')).toBeHidden();

  const desk = await device({ as: 'controller', at, size: 'desk' });
  await button(desk, 'Add a technician').click();
  await button(desk, /Priya Nair$/)
    .last()
    .click();
  await expect(priya.getByText('You are helping Dan Whitlock')).toBeVisible();
  await screenshot(desk, 'helper-desk');
});
