import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { globSync } from 'tinyglobby';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../../../scripts/lib/builds';
import { signInOver } from '../../../scripts/lib/http-client';
import { startServerProcess } from '../../../scripts/lib/server-process';
import { seedDemo } from '../../demo/seed';
import { sqliteFileIn } from '../../platform/database/open';
import { openServices } from '../../platform/services';
import { readSettings } from '../../platform/settings';
import { scratchFolder } from '../../testing/scratch';
import { createTestDatabase } from '../../testing/test-database';
import { testStoreSettings } from '../../testing/test-store';
import { quotedCheck } from '../reports/testing/sent-report';
import { finishErasure } from './finish';
import { erasuresDone, tracesOf } from './testing/traces';

beforeAll(buildServer);

async function openSite() {
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: await createTestDatabase(), ...testStoreSettings() };
  async function start() {
    const server = await startServerProcess({ command: 'serve', env });
    onTestFinished(() => server.stop());
    return server;
  }
  const services = await openServices(readSettings({ LOG_LEVEL: 'error', ...env }));
  onTestFinished(services.close);
  await seedDemo(services, { withActivity: false });
  await services.db.deleteFrom('installation').where('name', '=', 'demo').execute();
  const server = await start();
  const filesWith = (pattern) =>
    globSync('workshop.sqlite*', { cwd: env.DATA_DIR, absolute: true }).filter((file) =>
      pattern.test(readFileSync(file, 'latin1')),
    );
  return { server, start, db: services.db, filesWith, dataDir: env.DATA_DIR };
}

test('a deletion that is killed half-way is finished by the next server', { timeout: 120_000 }, async () => {
  const site = await openSite();
  const { db } = site;
  const model = await db.selectFrom('jobs').selectAll().executeTakeFirst();
  for (let batch = 0; batch < 10; batch++) {
    const jobs = Array.from({ length: 400 }, () => ({
      ...model,
      status: 'complete',
      id: randomUUID(),
      plannerRef: randomUUID(),
      description: 'Ask Dan Whitlock',
    }));
    await db.insertInto('jobs').values(jobs).execute();
  }
  const underWay = () => db.selectFrom('erasures').select('state').execute();

  await (await signInOver(site.server.url, 'tech')).call('deleteAccount');
  await vi.waitFor(async () => expect((await underWay())[0].state).toMatch(/"jobsAfter":"\w/), {
    timeout: 20_000,
    interval: 5,
  });
  await site.server.stop('SIGKILL');
  expect(await underWay()).toHaveLength(1);

  // As if the dead server's lease had run out.
  await db.updateTable('tasks').set({ runAt: 0 }).where('kind', '=', finishErasure.kind).execute();
  await site.start();
  expect(await tracesOf(site, /whitlock/i)).toEqual([]);
  expect(site.filesWith(/whitlock/i)).toEqual([]);
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'an erased name is in none of SQLite’s files, once a backup has stopped reading',
  { timeout: 120_000 },
  async () => {
    const site = await openSite();
    const [tech, controller] = [
      await signInOver(site.server.url, 'tech'),
      await signInOver(site.server.url, 'controller'),
    ];
    const job = await quotedCheck(tech);
    await (await job.send()).post('confirm', { name: 'Sam Quillfeather', decisions: job.approvePads });
    const backup = new Sqlite(sqliteFileIn(site.dataDir), { readonly: true });
    backup.exec('begin');
    expect(backup.prepare('select confirmedName from offers').pluck().all()).toContain('Sam Quillfeather');

    await controller.call('eraseCustomer', { body: { jobIds: [job.id] } });
    await expect
      .poll(() => site.db.selectFrom('erasures').select('id').execute(), { timeout: 20_000 })
      .toEqual([]);
    expect(await job.report()).toMatchObject({ confirmedName: '[erased]' });
    backup.close();

    await erasuresDone(site);
    expect(site.filesWith(/Quillfeather/)).toEqual([]);
  },
);
