import { randomUUID } from 'node:crypto';
import { appendFile, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { seedDemo } from '../../demo/seed';
import { sqliteFileIn } from '../../platform/database/open';
import { openLog } from '../../platform/log';
import { openServices } from '../../platform/services';
import { readSettings } from '../../platform/settings';
import { scratchFolder } from '../../testing/scratch';
import { createTestDatabase } from '../../testing/test-database';
import { testStoreSettings } from '../../testing/test-store';
import { backUp } from './back-up';
import { restore } from '../recovery/restore';

const log = openLog('silent');
const onOneMachine = () => readSettings({ DATA_DIR: scratchFolder() });

/** PostgreSQL and a bucket of its own under `npm run test:cluster`, and otherwise another SQLite site. */
async function onCluster() {
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: await createTestDatabase() };
  return readSettings({ ...env, ...testStoreSettings(), S3_BUCKET: process.env.TEST_S3_SPARE_BUCKET });
}

async function open(settings) {
  const services = await openServices(settings, { log });
  onTestFinished(services.close);
  return services;
}

async function storeFile({ db, storage }, content) {
  const [id, file] = [randomUUID(), path.join(scratchFolder(), 'file')];
  const { id: dealershipId } = await db.selectFrom('dealerships').select('id').executeTakeFirstOrThrow();
  const storageRef = `${dealershipId}/${id}`;
  await writeFile(file, content);
  await storage.put(`${storageRef}/file`, file);
  const row = {
    kind: 'document',
    fileName: content,
    mime: 'application/pdf',
    processing: 'ready',
    sizeBytes: 1,
    at: 0,
  };
  await db
    .insertInto('media')
    .values({ ...row, id, dealershipId, storageRef })
    .execute();
  return `${storageRef}/file`;
}

async function demoSite() {
  const site = await open(onOneMachine());
  await seedDemo(site);
  return { ...site, key: await storeFile(site, 'Zoë’s “bulletin” 🔧') };
}

async function contents({ db, storage }, tables) {
  const found = {};
  for (const { name } of tables) {
    const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
    found[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  for await (const { key } of storage.list()) found[key] = await text(await storage.read(key));
  return found;
}

async function move(from, to) {
  const folder = path.join(scratchFolder(), 'backup');
  expect((await backUp(from.settings, log, folder)).lost).toEqual([]);
  await restore(to, log, folder, { plannedMove: true });
  return open(to);
}

test('a site moves to a cluster and back with every row and file', async () => {
  const first = await demoSite();
  const counters = Array.from({ length: 1200 }, (_, count) => ({ key: `${count}`, count, resetAt: 2 ** 52 }));
  await first.db.insertInto('attempts').values(counters).execute();
  const tables = await first.db.introspection.getTables();
  const before = await contents(first, tables);

  const second = await move(first, await onCluster());
  expect(await contents(second, tables)).toEqual(before);
  const orphan = second.db.insertInto('allocations').values({ jobId: 'none', techId: 'none' });
  await expect(orphan.execute()).rejects.toThrow(/foreign key/i);

  expect(await contents(await move(second, onOneMachine()), tables)).toEqual(before);
});

test('a backup taken while files are added holds every file that its database names', async () => {
  const site = await demoSite();
  // Enough that more arrive while these are being copied.
  for (let count = 0; count < 20; count++) await storeFile(site, `earlier ${count}`);
  let adding = true;
  const uploads = (async () => {
    for (let count = 0; adding && count < 500; count++) await storeFile(site, `file ${count}`);
  })();

  const restored = await move(site, onOneMachine()).finally(() => (adding = false));
  await uploads;

  const rows = await restored.db.selectFrom('media').selectAll().where('at', '=', 0).execute();
  expect(rows.length).toBeGreaterThan(20);
  for (const row of rows)
    expect(await text(await restored.storage.read(`${row.storageRef}/file`))).toBe(row.fileName);
});

test('nothing is overwritten, and a damaged backup or a lost file is named', async () => {
  const site = await demoSite();
  const folder = scratchFolder();
  await backUp(site.settings, log, folder);

  await expect(backUp(site.settings, log, folder)).rejects.toThrow('is not empty');
  await expect(backUp(onOneMachine(), log, scratchFolder())).rejects.toThrow('There is no database');
  await expect(restore(site.settings, log, folder)).rejects.toThrow('already holds');

  const empty = onOneMachine();
  await expect(restore(empty, log, scratchFolder())).rejects.toThrow('not a finished backup');
  await rm(path.join(folder, 'media', site.key));
  await expect(restore(empty, log, folder)).rejects.toThrow(`${site.key} is missing`);
  await appendFile(sqliteFileIn(folder), 'x');
  await expect(restore(empty, log, folder)).rejects.toThrow('workshop.sqlite has changed');
  expect(await readdir(empty.dataDir)).toEqual([]);

  await site.storage.remove(site.key);
  expect((await backUp(site.settings, log, scratchFolder())).lost).toEqual([site.key]);
});
