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
    'Part number,Description,On hand,Barcode\r\n',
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
  await page.getByRole('button', { name: 'Import 1 row' }).tap();
  await expect(page.getByText('4 of 4 rows')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Stay');
  answer();
  await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible();
  await expect(page.getByText('"-2" cannot be negative.')).toBeVisible();
  expect(await tech.job('5201')).toMatchObject({ allottedMinutes: 90 });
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
  await expect(page.getByText('1 new, 3 rejected')).toBeVisible({ timeout: 10_000 });
  await expect(page.getByText('Row 4 · technician')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'planner-desk');
  await page.setViewportSize({ width: 390, height: 844 });
  await screenshot(page, 'planner');

  await page.getByRole('button', { name: 'Revoke Main DMS' }).click();
  await page.getByRole('button', { name: 'Revoke key' }).click();
  await expect(page.getByText('Key revoked')).toBeVisible();
  expect(await sync()).toBe(401);
});
