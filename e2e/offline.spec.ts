import { endSessions } from '../server/features/auth/sessions';
import { button, expect, expectAccessible, goOffline, goOnline, screenshot, signIn, test } from './support';

const banner = (page) => button(page, /Offline – will sync/);

async function openTab(page, plannerRef, tab) {
  await page.getByTestId(`job-${plannerRef}`).getByRole('button').first().tap();
  await page.getByRole('tab', { name: tab }).tap();
}

test("the app starts offline with today's jobs, and keeps unsent work for its own user", async ({
  device,
  api,
  server,
}) => {
  const unopened = await (await api('tech')).job('1044');
  const page = await device({ keepsAppFiles: true });
  const fetchedAhead = page.waitForResponse(`**/jobs/${unopened.id}/checklist`);
  await signIn(page, 'tech');
  await (await fetchedAhead).finished();
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
  await expect(page.getByTestId('job-1044')).toBeVisible();
  await goOffline(page);
  await button(page, 'Clock on to job 1042').tap();
  await expect(banner(page)).toContainText('1 change');
  // A read is shown only once it is stored, and a restart before that would lose it.
  await openTab(page, '1044', 'Checklist');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await button(page, 'Back').tap();

  await page.reload();
  await expect(page.getByTestId('job-1042')).toContainText('In progress');
  await openTab(page, '1044', 'Checklist');
  await page.getByRole('checkbox').first().tap();
  await expect(banner(page)).toContainText('2 changes');
  await banner(page).tap();
  await expect(page.getByRole('group', { name: 'Clock on to job 1042' })).toContainText('Waiting');
  await expectAccessible(page);
  await screenshot(page, 'outbox-waiting');

  await page.goto('/app/settings');
  await button(page, 'Sign out').tap();
  await expect(page.getByText('2 changes have not reached the server')).toBeVisible();
  await button(page, 'Sign out anyway').tap();
  await goOnline(page);
  await signIn(page, 'tech2');
  await expect(page.getByTestId('job-1045')).toBeVisible();
  await page.goto('/app/outbox');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  const controller = await api('controller');
  expect((await controller.job('1042')).status).toBe('allocated');

  await page.goto('/app/settings');
  await button(page, 'Sign out').tap();
  await signIn(page, 'tech');
  await expect.poll(async () => (await controller.job('1042')).status).toBe('in_progress');
  await expect
    .poll(() => server.db.selectFrom('actions').select('route').execute())
    .toEqual([{ route: 'tickChecklistItem' }]);
});

test('five actions queued before the refresh token is revoked all arrive after signing in', async ({
  device,
  api,
  server,
}) => {
  const page = await device({ as: 'tech' });
  await expect(page.getByTestId('job-1044')).toBeVisible();
  await goOffline(page);
  for (const plannerRef of ['1042', '1043', '1044', '1042', '1043']) {
    await button(page, `Clock on to job ${plannerRef}`).tap();
    await expect(button(page, `Pause job ${plannerRef}`)).toBeEnabled();
  }
  await expect(banner(page)).toContainText('5 changes');

  await endSessions(server.db, (await api('tech')).user.id);
  await goOnline(page);
  await signIn(page, 'tech');
  await expect.poll(() => server.db.selectFrom('clockEvents').select('id').execute()).toHaveLength(5);
  await expect(page.getByTestId('job-1043')).toContainText('In progress');
  await expect(banner(page)).toBeHidden();
});

test('a rejected action shows its reason, can be discarded, and holds no Complete', async ({
  device,
  api,
}) => {
  const [tech, controller] = [await api('tech'), await api('controller')];
  const params = { id: (await tech.job('1042')).id };
  for (const { key, mandatory } of await tech.call('getChecklist', { params })) {
    if (mandatory) await tech.call('tickChecklistItem', { params: { ...params, key }, body: { done: true } });
  }
  const page = await device({ as: 'tech' });
  await openTab(page, '1042', 'Checklist');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await goOffline(page);
  await button(page, 'Add an item').tap();
  await page.getByLabel('What is to be done').fill('Refit the undertray');
  await button(page, 'Add to checklist').tap();
  await button(page, 'Complete job').tap();
  await button(page, 'Complete').tap();
  await expect(banner(page)).toContainText('2 changes');
  await expect(page.getByText('Job 1042 is waiting to be completed.')).toBeVisible();
  await screenshot(page, 'complete-waiting');

  await controller.call('completeJob', { params });
  await goOnline(page);
  await button(page, /1 change not accepted/).tap();
  const refused = page.getByRole('group', { name: /Refit the undertray/ });
  await expect(refused).toContainText('This job is complete.');
  await expect(page.getByRole('group', { name: 'Complete job 1042' })).toBeHidden();
  await expectAccessible(page);
  await screenshot(page, 'outbox-rejected');

  await button(refused, 'Discard').tap();
  await expect(page.getByText('It will not be sent, and cannot be brought back.')).toBeVisible();
  await screenshot(page, 'outbox-discard');
  await button(page.getByRole('dialog'), 'Discard').tap();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect((await tech.job('1042')).status).toBe('complete');
});
