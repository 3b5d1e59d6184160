import { readFile } from 'node:fs/promises';
import { fixture } from '../server/features/imports/testing/send-file';
import { chooseFiles, csvFile, expect, expectAccessible, press, screenshot, test } from './support';

const choose = (page, label, name, content) => chooseFiles(page, label, csvFile(name, content));

test('a controller previews a file, matches a heading, imports it and sees the rejected rows', async ({
  device,
  api,
}) => {
  const page = await device({ as: 'controller', at: '/app/admin/imports' });
  const tech = await api('tech');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Template for stock' }).tap();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    'Part number,Description,On hand,Barcode,Bin,Counted at\r\n',
  );
  await screenshot(page, 'imports');

  await choose(page, 'Choose jobs file', 'empty.csv', '\n');
  await expect(page.getByText('The file is empty.')).toBeVisible();
  await choose(
    page,
    'Choose another file',
    'Wednesday.csv',
    fixture('planner-bad-rows.csv').toString().replace('plannerRef', 'Card'),
  );
  await expect(page.getByText('No column was found for: Job number')).toBeVisible();
  await screenshot(page, 'import-headings');
  await page.getByRole('button', { name: 'Card: Not imported' }).tap();
  await page.getByRole('radio', { name: 'Job number' }).tap();

  await expect(page.getByText('Row 3 · plannedDate')).toBeVisible();
  await expect(page.getByText('1.5 is read as 90 minutes')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'import-preview');
  expect(await tech.call('listJobs')).toHaveLength(3);

  // The answer is held back, as a long import's would be.
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route('**/imports/jobs?*', async (route) => {
    const response = await route.fetch();
    await held;
    await route.fulfill({ response });
  });
  await page.getByRole('button', { name: 'Import 2 jobs' }).tap();
  await expect(page.getByText('4 of 4 rows')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Stay');
  answer();
  await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible();
  await expect(page.getByText('"-2" cannot be negative.')).toBeVisible();
  expect(await tech.job('5201')).toMatchObject({ allottedMinutes: 90 });

  await page.getByText('1 job is waiting for this').scrollIntoViewIfNeeded();
  await screenshot(page, 'import-result');
  await press(page, 'nobody@demo.example: Not matched');
  await page.getByRole('radio', { name: 'Dan Whitlock' }).tap();
  await expect(page.getByRole('button', { name: 'nobody@demo.example: Dan Whitlock' })).toBeVisible();
  expect(await tech.job('5203')).toMatchObject({ allottedMinutes: 45 });
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Imports', exact: true })).toBeVisible();
});

test('a controller gives the DMS a key, sees its sync, and revokes the key', async ({ device, server }) => {
  const page = await device({ as: 'controller', at: '/app/admin/planner', size: 'desk' });
  await page.getByRole('button', { name: 'Make a key' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Main DMS');
  await page.getByRole('button', { name: 'Make key' }).click();
  const headers = {
    authorization: `Bearer ${await page.getByTestId('planner-key').innerText()}`,
    'content-type': 'text/csv',
  };
  const sync = async () =>
    (
      await fetch(`${server.url}/planner/jobs`, {
        method: 'POST',
        headers,
        body: fixture('planner-bad-rows.csv'),
      })
    ).status;
  await screenshot(page, 'planner-key');
  await page.getByRole('button', { name: 'Close' }).click();

  expect(await sync()).toBe(200);
  await expect(page.getByText('2 new, 2 rejected')).toBeVisible({ timeout: 10_000 });
  await expect(page.getByText('Row 5 · allottedHours')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'planner-desk');
  await page.setViewportSize({ width: 390, height: 844 });
  await screenshot(page, 'planner');

  await page.getByRole('button', { name: 'Revoke Main DMS' }).click();
  await page.getByRole('button', { name: 'Revoke key' }).click();
  await expect(page.getByText('Key revoked')).toBeVisible();
  expect(await sync()).toBe(401);
});

test('a column left out in a preview is remembered only after importing, and Planner sync then says so', async ({
  device,
  api,
}) => {
  const page = await device({ as: 'controller', at: '/app/admin/imports', dark: true });
  const controller = await api('controller');
  async function previewWithoutStatus() {
    await choose(
      page,
      'Choose jobs file',
      'day.csv',
      'Job No,Date,Work,Hours,Tech,Job Status\n77,2027-02-03,MOT,1,JB,Booked\n',
    );
    await press(page, 'Job Status: Status');
    await page.getByRole('radio', { name: 'Not imported' }).tap();
    await expect(page.getByRole('button', { name: 'Job Status: Not imported' })).toBeVisible();
  }
  await previewWithoutStatus();
  await press(page, 'Back');
  expect((await controller.call('getPlannerStatus')).leftOut).toEqual([]);

  await previewWithoutStatus();
  await press(page, 'Import 1 job');
  await press(page, 'Done');
  await page.goto('/app/admin/planner');
  await expect(page.getByText('Jobs that it cancels stay on the board.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'JB: Not matched' })).toBeVisible();
  await screenshot(page, 'planner-left-out');
  await press(page, 'Import “Job Status” again');
  await expect(page.getByText('Jobs that it cancels stay on the board.')).toBeHidden();

  await page.goto('/app/admin/staff');
  await press(page, /^Marek Zielinski/);
  await page.getByLabel('Planner code').fill('104');
  await press(page, 'Save');
  await expect(page.getByText('Dan Whitlock already has that code')).toBeVisible();
  await screenshot(page, 'staff-planner-code');
  await page.getByLabel('Planner code').fill('JB');
  await press(page, 'Save');
  await expect(page.getByText('Code JB')).toBeVisible();
  expect(await (await api('tech3')).job('77')).toMatchObject({ allottedMinutes: 60 });
});
