import { mkdir, readdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY, HOUR } from '@workshop/core/time/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { seedDemo } from '../../demo/seed';
import { buildApp } from '../../platform/http/app';
import { openLog } from '../../platform/log';
import { openServices } from '../../platform/services';
import { readSettings } from '../../platform/settings';
import { scratchFolder } from '../../testing/scratch';
import { createTestDatabase } from '../../testing/test-database';
import { examine } from '../doctor/checks';
import { nightlyBackup, takeNightlyBackups } from './nightly';
import { restore } from '../recovery/restore';
import { rotateBackups } from './rotation';
import { backupStatus } from './status';

const log = openLog('silent');
const EVENING = Date.parse('2027-07-01T18:00:00Z');
const PATIENCE = { timeout: 50_000 };

async function openSite(env = {}) {
  const settings = readSettings({
    DATA_DIR: scratchFolder(),
    DATABASE_URL: await createTestDatabase(),
    ...env,
  });
  const clock = { time: EVENING };
  const open = () => openServices(settings, { log, now: () => clock.time });
  const services = await open();
  onTestFinished(services.close);
  await seedDemo(services, { withActivity: false });
  const booked = services.db.selectFrom('tasks').select('runAt').where('kind', '=', nightlyBackup.kind);
  return {
    ...services,
    clock,
    booked: async () => (await booked.execute()).map(({ runAt }) => new Date(runAt).toISOString()),
    status: (now = Date.now()) => backupStatus(services.db, settings, now),
    backUpOnNight: (night) => rotateBackups(settings, log, EVENING + night * DAY),
    async store(key, content) {
      const file = path.join(scratchFolder(), 'file');
      await writeFile(file, content);
      await services.storage.put(key, file);
    },
    async startServer() {
      const app = await buildApp(await open(), [takeNightlyBackups]);
      await app.listen({ host: '127.0.0.1', port: 0 });
      onTestFinished(() => app.close().then(app.services.close));
    },
  };
}

test('two servers take one backup between them at 02:00, and Admin and doctor tell of it', async () => {
  const site = await openSite();
  await site.startServer();
  await site.startServer();
  expect(await site.booked()).toEqual(['2027-07-02T01:00:00.000Z']);
  expect(await site.status()).toEqual({ kept: 7, last: null, trouble: null });

  site.clock.time += 7 * HOUR;
  await expect.poll(site.booked, PATIENCE).toEqual(['2027-07-03T01:00:00.000Z']);

  const { last, trouble } = await site.status();
  expect([last.onDataDisk, trouble]).toEqual([true, null]);
  expect(await readdir(path.join(site.settings.dataDir, 'backups'))).toEqual([path.basename(last.folder)]);
  expect((await examine(site.settings)).find(({ subject }) => subject === 'Backups')).toMatchObject({
    state: 'limited',
    says: expect.stringMatching(`taken at ${last.takenAt}.* on the same disk as the data`),
  });
  expect((await site.status(Date.now() + 2 * DAY)).trouble).toBe('No backup was taken last night.');
});

test('a backup that fails is told of, and tried again', async () => {
  const BACKUP_DIR = path.join(scratchFolder(), 'backups');
  await writeFile(BACKUP_DIR, 'not a folder');
  const site = await openSite({ BACKUP_DIR });
  await site.startServer();
  site.clock.time += 7 * HOUR;
  await expect.poll(site.booked, PATIENCE).toContain('2027-07-02T01:00:05.000Z');
  expect(await site.status()).toMatchObject({ last: null, trouble: expect.stringContaining(BACKUP_DIR) });

  await rm(BACKUP_DIR);
  site.clock.time += HOUR;
  await expect.poll(site.status, PATIENCE).toMatchObject({ last: { onDataDisk: true }, trouble: null });
});

test('BACKUPS_KEPT=0 books none', async () => {
  const site = await openSite({ BACKUPS_KEPT: '0' });
  await site.startServer();
  expect(await site.booked()).toEqual([]);
});

test('the last seven are kept and share their media, and each restores by itself', async () => {
  const site = await openSite();
  const root = site.settings.backups.folder;
  await site.store('a/file', 'photo');
  for (const name of ['before-upgrade', 'nightly-2027-07-05T010000Z'])
    await mkdir(path.join(root, name, 'media'), { recursive: true });

  const folders = [];
  for (let night = 0; night < 9; night++) folders.push((await site.backUpOnNight(night)).folder);
  const kept = folders.slice(2);
  expect((await readdir(root)).sort()).toEqual([
    'before-upgrade',
    ...kept.map((each) => path.basename(each)),
  ]);
  const copies = await Promise.all(kept.map((folder) => stat(path.join(folder, 'media/a/file'))));
  expect(new Set(copies.map(({ ino }) => ino)).size).toBe(1);

  await site.storage.remove('a/file');
  for (const folder of kept.slice(0, -1)) await rm(folder, { recursive: true });
  const empty = readSettings({ DATA_DIR: scratchFolder() });
  await restore(empty, log, kept.at(-1));
  expect(await readFile(path.join(empty.dataDir, 'media/a/file'), 'utf8')).toBe('photo');
});

test('a damaged backup passes nothing on to the next', async () => {
  const site = await openSite();
  await site.store('a/file', 'photo');
  const damages = [
    async (folder) => {
      await rm(path.join(folder, 'media/a/file'));
      await writeFile(path.join(folder, 'media/a/file'), 'ph');
    },
    (folder) => truncate(path.join(folder, 'backup.json'), 10),
    (folder) => rm(path.join(folder, 'workshop.sqlite')),
  ];
  let { folder } = await site.backUpOnNight(0);
  for (const [night, damage] of damages.entries()) {
    await damage(folder);
    ({ folder } = await site.backUpOnNight(night + 1));
    expect(await readFile(path.join(folder, 'media/a/file'), 'utf8')).toBe('photo');
  }
});
