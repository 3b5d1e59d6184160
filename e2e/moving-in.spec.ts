import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dayAt } from '@workshop/core/time/calendar';
import { execa } from 'execa';
import { builtProgram } from '../scripts/lib/project';
import { startServerProcess } from '../scripts/lib/server-process';
import { fixture } from '../server/features/imports/testing/send-file';
import { chooseFiles, csvFile, expect, press, screenshot, test } from './support';
import { markRestOk } from './support/vhc';

async function importFile(page, kind, content, rows) {
  await chooseFiles(page, `Choose ${kind} file`, csvFile(`${kind}.csv`, content));
  await press(page, new RegExp(`^Import ${rows} `));
  await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible();
}

// This server keeps the real time, so its zone is one in which it is about noon and the day cannot end mid-test.
const hoursPastNoon = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

let env, server;
test.beforeEach(async () => void (env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'workshop-test-')) }));
test.afterEach(async () => {
  await server?.stop();
  await rm(env.DATA_DIR, { recursive: true });
});

test('a dealership goes from an empty folder to a confirmed report, which survives a restart', async ({
  device,
}) => {
  const init = [
    'init',
    '--name',
    'Hill Garage',
    '--controller',
    'Ann Hill',
    '--email',
    'ann@hill.example',
    '--time-zone',
    timeZone,
  ];
  const { stdout } = await execa(process.execPath, [builtProgram, ...init], { env, extendEnv: false });
  const [, password] = stdout.match(/the password ([\w-]+)/);
  server = await startServerProcess({ command: 'serve', env });
  const origin = server.url;

  const desk = await device({ origin, size: 'desk', as: { email: 'ann@hill.example', password } });
  await expect(desk.getByRole('heading', { name: 'Workshop', exact: true })).toBeVisible();
  await screenshot(desk, 'first-day');
  await desk.getByRole('tab', { name: 'Admin' }).click();
  await screenshot(desk, 'admin-desk');
  await press(desk, 'Manage staff');
  for (const [name, email] of [
    ['Tom Reed', 'tech@hill.example'],
    ['Jo Park', 'tech2@hill.example'],
  ]) {
    await press(desk, 'Add a person');
    await desk.getByLabel('Name').fill(name);
    await desk.getByLabel('E-mail').fill(email);
    await desk.getByLabel('First password').fill('torque wrench');
    await screenshot(desk, 'add-staff-desk');
    await press(desk, 'Add');
    await expect(desk.getByText(`${name} can now sign in`)).toBeVisible();
  }
  await press(desk, 'Back');
  await press(desk, 'Import a file');
  await importFile(desk, 'menu', fixture('menu.csv'), 4);
  await desk.reload();
  const planner = fixture('planner-dms.csv')
    .toString()
    .replace(/03\/02\/(20)?27|3-Feb-27/g, dayAt(Date.now(), timeZone))
    .replaceAll(/@demo\./gi, '@hill.');
  await importFile(desk, 'jobs', planner, 3);

  const phone = await device({ origin, as: { email: 'tech@hill.example', password: 'torque wrench' } });
  await press(phone, 'Clock on to job 5101');
  await phone.getByText('AB12 CDE').first().tap();
  await phone.getByRole('tab', { name: 'VHC' }).tap();
  const brakes = phone.getByRole('group', { name: 'Rear brake pads', exact: true });
  await brakes.getByRole('radio', { name: 'Urgent' }).tap();
  await press(brakes, 'Add work');
  await phone.getByRole('dialog').getByRole('button', { name: 'Rear brake shoes, fitted' }).tap();
  await markRestOk(phone);
  await press(phone, 'Send to customer');
  await press(phone, 'Send now');
  await press(phone, 'More ways to pass the link on');
  await press(phone, 'QR code');
  const link = await phone
    .getByText(/\/v\/[\w-]{32}$/)
    .filter({ visible: true })
    .first()
    .innerText();
  await press(phone, 'Close');
  await press(phone, 'Back');

  const customer = await device({ origin, at: link });
  await press(customer, 'Approve Rear brake pads');
  await customer.getByLabel('Your full name').fill('Sam Carter');
  await press(customer, 'Confirm and agree to pay £189.00');
  const decisions = phone.getByRole('group', { name: /Customer.s decisions/ });
  await expect(decisions).toContainText(/Confirmed by Sam Carter.+£189.00.+Approved/);

  await server.stop();
  server = await startServerProcess({ command: 'serve', env: { ...env, PORT: new URL(origin).port } });
  await customer.reload();
  await expect(customer.getByText('Confirmed by Sam Carter').first()).toBeVisible();
  await phone.reload();
  await expect(decisions).toContainText('Confirmed by Sam Carter');
  await expect(phone.getByRole('button', { name: /^Pause/ }).first()).toBeVisible();
});
