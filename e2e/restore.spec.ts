import { inProject } from '../scripts/lib/project';
import { noteOutcome } from '../server/features/backup/status';
import { openRestorableSite } from '../server/features/recovery/testing/restorable-site';
import { quotedCheck } from '../server/features/reports/testing/sent-report';
import { button, checkScreen, expect, press, signIn, test as base } from './support';

const test = base.extend({
  site: async ({}, use) => {
    const site = await openRestorableSite({ webRoot: inProject('dist/web') });
    await use(site);
    await site.close();
  },
});

test('after a restore the controller looks over what is held, and the technician’s clock comes back', async ({
  site,
  device,
}) => {
  const customer = await (await quotedCheck(await site.signIn('tech'))).send();
  await (await site.signIn('controller')).call('addPlannerKey', { body: { name: 'Our DMS' } });
  const backup = await site.backUp();
  const tech = await device({ origin: site.url, as: 'tech' });
  const card = tech.getByTestId('job-1043');
  await button(card, /^Clock on/).tap();
  const watcher = await site.signIn('controller');
  await expect.poll(async () => (await watcher.job('1043')).status).toBe('in_progress');

  await site.restore(backup);
  await expect(tech.getByText('You were signed out.')).toBeVisible();
  const admitted = await site.admitController();
  expect((await admitted.job('1043')).status).toBe('allocated');

  const page = await device({ origin: site.url, as: 'controller' });
  const missing = page.getByText('Changes from 3 Feb, 09:05 to 3 Feb, 09:15 are missing');
  await expect(missing).toBeVisible();
  await checkScreen(page, 'restore-board');
  await press(page, 'Look it over');
  await button(page, 'Let these people sign in').waitFor();
  await checkScreen(page, 'restore-people');
  await press(page, 'Let these people sign in');
  await expect(page.getByText('People on hold')).toBeHidden();
  await checkScreen(page, 'restore-keys-and-links');
  await press(page, 'Let these keys work');
  await expect(page.getByText('API keys on hold')).toBeHidden();
  await press(page, 'Withdraw Job 1042’s link');
  await press(page, 'Withdraw');
  await expect(page.getByText('Customers’ links on hold')).toBeHidden();
  await expect(customer.read()).rejects.toMatchObject({ code: 'link_withdrawn' });
  await checkScreen(page, 'restore-enter-again');

  await signIn(tech, 'tech');
  await expect(card).toContainText('In progress');
  await expect.poll(async () => (await admitted.job('1043')).status).toBe('in_progress');

  await press(page, 'Finish');
  await expect(missing).toHaveCount(0);
});

test('Admin says when the last backup was, and warns of a shared disk and a missed night', async ({
  device,
  server,
}) => {
  const folder = '/var/lib/workshop/backups/nightly-2027-02-01T020000Z';
  await noteOutcome(server.db, { last: { takenAt: '2027-02-01T02:00:00.000Z', folder, onDataDisk: true } });
  const page = await device({ as: 'controller', at: '/app/admin' });
  await expect(page.getByText('No backup was taken last night.')).toBeVisible();
  await press(page, 'Check backups');
  await expect(page.getByText('Last backup: 1 February 2027 at 02:00')).toBeVisible();
  await expect(page.getByText('On the same disk as your data')).toBeVisible();
  await checkScreen(page, 'backups');
});
