import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildServer } from '../../scripts/lib/builds';
import { callOver } from '../../scripts/lib/http-client';
import { builtProgram } from '../../scripts/lib/project';
import { startServerProcess } from '../../scripts/lib/server-process';
import { openServices } from '../platform/services';
import { readSettings } from '../platform/settings';
import { scratchFolder } from '../testing/scratch';
import { createTestDatabase } from '../testing/test-database';

beforeAll(buildServer);

const run = (env, args, input = '') =>
  execa(process.execPath, [builtProgram, ...args], {
    env: { PATH: process.env.PATH, ...env },
    extendEnv: false,
    reject: false,
    input,
  });

const email = 'ann@hill.example';
const init = ['init', '--name', 'Hill Garage', '--controller', 'Ann Hill', '--email', 'Ann@Hill.example'];

test('init makes a dealership with its templates and one controller, whom reset-password lets back in', async () => {
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: await createTestDatabase() };
  const made = await run(env, [...init, '--currency', 'eur', '--vat', '23%', '--time-zone', 'Europe/Dublin']);
  const [, password] = made.stdout.match(/the password ([\w-]+)/);
  const server = await startServerProcess({ command: 'serve', env });
  onTestFinished(() => server.stop());
  const signIn = (password) => callOver(server.url)('signIn', { body: { email, password } });

  const { dealership, accessToken } = await signIn(password);
  const call = callOver(server.url, { authorization: `Bearer ${accessToken}` });
  expect(dealership).toMatchObject({
    name: 'Hill Garage',
    currency: 'EUR',
    vatPercent: 23,
    timeZone: 'Europe/Dublin',
  });
  expect(await call('listStaff')).toMatchObject([{ email, role: 'controller' }]);
  expect(await call('listJobs')).toEqual([]);
  expect(await call('listChecklistTemplates')).not.toEqual([]);
  expect(JSON.stringify(await call('getVhcTemplate'))).toContain('Front brake pads');

  const [again, stranger, doctor] = await Promise.all([
    run(env, init),
    run(env, ['reset-password', 'bob@hill.example']),
    run(env, ['doctor']),
  ]);
  expect(again).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already set up') });
  expect(stranger).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`The controllers are: ${email}`),
  });
  expect(doctor).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/ok +Database .*Hill Garage/) });

  await run(env, ['reset-password', email, '--password-stdin'], 'a fresh start\r\n');
  await expect(call('getProfile')).rejects.toMatchObject({ status: 401 });
  await expect(signIn(password)).rejects.toMatchObject({ status: 401 });
  expect((await signIn('a fresh start')).user.displayName).toBe('Ann Hill');
});

test('init names each option that is wrong, and doctor what is missing, and neither makes anything', async () => {
  const DATA_DIR = path.join(scratchFolder(), 'site');
  const SMTP_URL = `smtp://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const [refused, doctor] = await Promise.all([
    run({ DATA_DIR }, ['init', '--name', 'Hill Garage', '--email', 'ann', '--vat', 'lots']),
    run({ DATA_DIR, SMTP_URL, PATH: '', HOST: '0.0.0.0' }, ['doctor']),
  ]);
  expect(refused.stderr.split('\n')).toEqual([
    '--controller: Enter a name',
    '--email: Enter an e-mail address',
    '--vat: Enter a rate from 0 to 100, such as 20',
  ]);
  expect(doctor.exitCode).toBe(1);
  for (const advice of [
    'workshop-technician init',
    'Set TLS_CERT',
    'password in SMTP_URL',
    'install ffmpeg pocketsphinx',
  ]) {
    expect(doctor.stdout).toContain(advice);
  }
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('serve takes a missed backup when it starts, and after a restore admit lets the controller in', async () => {
  const newSite = async () => ({ DATA_DIR: scratchFolder(), DATABASE_URL: await createTestDatabase() });
  async function serve(env) {
    const server = await startServerProcess({ command: 'serve', env });
    onTestFinished(() => server.stop());
    return server;
  }
  const [lost, restored] = [await newSite(), await newSite()];
  const password = 'a long password';
  await run(lost, [...init, '--password-stdin'], password);
  await (await serve(lost)).stop();
  const { db, close } = await openServices(readSettings(lost));
  await db.updateTable('tasks').set({ runAt: 0 }).execute().finally(close);
  await expect.poll((await serve(lost)).output, { timeout: 40_000 }).toContain('nightly backup was taken');

  const backups = path.join(lost.DATA_DIR, 'backups');
  const { stdout } = await run(restored, ['restore', path.join(backups, readdirSync(backups)[0])]);
  expect(stdout).toContain(`${email}  (Ann Hill, Hill Garage)`);
  const { url } = await serve(restored);
  const signIn = () => callOver(url)('signIn', { body: { email, password } });
  await expect(signIn()).rejects.toMatchObject({ code: 'account_held' });
  expect(await run(restored, ['admit', 'bob@hill.example', 'Ann@Hill.example'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No active account has the address bob@hill.example'),
  });
  expect((await signIn()).restores).toHaveLength(1);
});
