// Harms a running server on loopback while a workshop uses it, then checks that nothing was lost or done twice.
import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { makeClip } from '../server/features/video/testing/clips.ts';
import { audit } from './faults/audit.ts';
import {
  databaseRestart,
  deadMailServer,
  fullDisk,
  kills,
  SMALL_DISK_MB,
  type Fault,
} from './faults/scenarios.ts';
import { startSite } from './faults/site.ts';
import { startWorkshopDay } from './faults/workshop-day.ts';
import { buildServer } from './lib/builds.ts';
import { startObjectStore } from './lib/object-store.ts';
import { startPostgres } from './lib/postgres.ts';
import { ensurePrograms, serverPrograms } from './lib/programs.ts';
import { capture, SetupError } from './lib/project.ts';
import { conclude } from './lib/suites.ts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { kills: { type: 'string', default: '100' } },
});
const killCount = Number(values.kills);
if (!Number.isInteger(killCount) || killCount < 1) throw new SetupError('--kills takes a whole number.');

await ensurePrograms(serverPrograms);
await buildServer();
const scratch = await mkdtemp(path.join(tmpdir(), 'workshop-faults-'));
const clip = await readFile(await makeClip(scratch, { seconds: 1 }));

async function survive(fault: Fault, settings: Parameters<typeof startSite>[0]) {
  const site = await startSite(settings);
  try {
    const day = await startWorkshopDay(site.url, clip);
    const expectedFailures = await fault(site, day).finally(day.finish);
    assert.deepEqual([...day.failures], expectedFailures);
    return await audit(site, day);
  } catch (error) {
    console.error(site.log().slice(-5000));
    throw error;
  } finally {
    await site.stop();
  }
}

async function onCluster(DATA_DIR: string, faultOn: typeof databaseRestart) {
  const store = await startObjectStore();
  const database = await startPostgres({ durable: true });
  const settings = { DATA_DIR, DATABASE_URL: database.url, ...store.settings };
  return survive(faultOn(database), settings).finally(() => Promise.all([database.stop(), store.stop()]));
}

async function onSmallDisk(DATA_DIR: string) {
  const mounted = await capture({
    reject: false,
  })`mount -t tmpfs -o size=${SMALL_DISK_MB}m tmpfs ${DATA_DIR}`;
  if (mounted.failed) return undefined;
  return survive(fullDisk(DATA_DIR), { DATA_DIR }).finally(() => capture`umount --lazy ${DATA_DIR}`);
}

const scenarios: Record<string, (folder: string) => Promise<string | undefined>> = {
  'kill-sqlite': (DATA_DIR) => survive(kills(killCount), { DATA_DIR }),
  'kill-postgres': (DATA_DIR) => onCluster(DATA_DIR, () => kills(killCount)),
  'full-disk': onSmallDisk,
  'database-restart': (DATA_DIR) => onCluster(DATA_DIR, databaseRestart),
  'dead-mail-server': (DATA_DIR) => survive(deadMailServer, { DATA_DIR }),
};

const tally = { passed: 0, failed: 0 };
for (const name of positionals.length > 0 ? positionals : Object.keys(scenarios)) {
  try {
    const scenario = scenarios[name];
    if (!scenario) throw new SetupError(`Choose from: ${Object.keys(scenarios).join(', ')}.`);
    const folder = path.join(scratch, name);
    await mkdir(folder);
    const outcome = await scenario(folder);
    console.log(
      outcome
        ? `ok       ${name}: ${outcome}`
        : `skipped  ${name}: mounting a small disk needs root on Linux`,
    );
    if (outcome) tally.passed++;
  } catch (error) {
    console.log(`FAILED   ${name}:`, error);
    tally.failed++;
  }
}
await rm(scratch, { recursive: true, force: true });
conclude(tally);
