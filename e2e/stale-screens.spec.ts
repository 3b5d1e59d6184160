import { DEMO_PASSWORD } from '../server/demo/accounts';
import { quotedCheck } from '../server/features/reports/testing/sent-report';
import { button, expect, expectAccessible, goOffline, goOnline, press, screenshot, test } from './support';

test('a controller’s screens say what a colleague changed, what is left out, and what cannot be done', async ({
  device,
  api,
}) => {
  const colleague = await api('controller');
  for (let number = 0; number < 101; number++) {
    const job = { plannerRef: `N${number}`, registration: 'TBA', description: 'MOT', plannedMinutes: 30 };
    await colleague.call('addJob', { body: { ...job, plannedDate: '2027-02-01' } });
  }
  const page = await device({ as: 'controller' });
  const neverStarted = page.getByRole('group', { name: 'Never started' });
  await press(neverStarted, 'Show more');
  await neverStarted.getByText('These are the first 100.').scrollIntoViewIfNeeded();
  await screenshot(page, 'list-cut-short');
  await press(neverStarted, 'Show more');
  await expect(button(neverStarted, /^Bring job/)).toHaveCount(101);

  const { id } = await colleague.job('1042');
  const moveTo = (plannedDate) => colleague.call('changeJob', { params: { id }, body: { plannedDate } });
  await page.getByTestId('job-1042').tap();
  await expect(page.getByRole('dialog', { name: 'Job 1042' })).toBeVisible();
  await moveTo('2027-02-04');
  await expect(page.getByTestId('job-1042')).toBeHidden();
  await moveTo('2027-02-03');
  await expect(page.getByTestId('job-1042')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/app/admin/checklists');
  await press(page, /^Service/);
  await page.getByLabel('Item 1', { exact: true }).fill('Fit the covers');
  const service = async () =>
    (await colleague.call('listChecklistTemplates')).find(({ id }) => id === 'service');
  const recall = { key: 'recall', label: 'Check for recalls', mandatory: true };
  const items = [recall, ...(await service()).items];
  await colleague.call('saveChecklistTemplate', { params: { id: 'service' }, body: { items } });
  await expect(page.getByText('Someone else has changed the items.')).toBeVisible();
  await screenshot(page, 'stale-list');
  await expectAccessible(page);
  await press(page, 'Bring in their changes');
  await expect(page.getByLabel('Item 2', { exact: true })).toHaveValue('Fit the covers');
  await press(page, 'Save checklist');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await service()).items.slice(0, 2)).toMatchObject([recall, { label: 'Fit the covers' }]);

  await goOffline(page);
  await expect(page.getByText('Offline – most changes cannot be made')).toBeVisible();
  await screenshot(page, 'controller-offline');
});

test('a technician signs in once, and a hand-over made offline is waiting until it arrives', async ({
  device,
  api,
}) => {
  const job = await quotedCheck(await api('tech'));
  const page = await device({ at: `/app/jobs/${job.id}/send` });
  let signIns = 0;
  page.on('request', (request) => void (signIns += Number(request.url().endsWith('/auth/login'))));
  await page.getByLabel('E-mail').fill('tech@demo.example');
  const password = page.getByLabel('Password', { exact: true });
  await password.fill(DEMO_PASSWORD);
  await password.evaluate((field) => {
    for (let count = 0; count < 2; count++)
      field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  });
  await expect(button(page, 'Send now')).toBeVisible();
  expect(signIns).toBe(1);
  await expect(button(page, 'Record a decision')).toBeHidden();

  await page.goto(`/app/jobs/${job.id}?tab=vhc`);
  await expect(button(page, 'Hand to review')).toBeVisible();
  await goOffline(page);
  await press(page, 'Hand to review');
  await expect(page.getByText('Waiting to hand it to review')).toBeVisible();
  await expect(page.getByText('Waiting to hand over')).toBeVisible();
  await expect(page.getByText('Not handed over yet')).toBeVisible();
  await screenshot(page, 'hand-over-waiting');
  await goOnline(page);
  await expect(page.getByText('Handed to review')).toBeVisible();
  await expect(page.getByText('It is in the controller’s queue.')).toBeVisible();
});
