import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { glob } from 'tinyglobby';
import { seedDemo } from '../demo/seed';
import { openServices, type Services } from '../platform/services';
import type { Settings } from '../platform/settings';

/** `jobs` is the demo's staff, catalogues and unstarted jobs. `full` adds its clockings, reports and history. */
export type Seed = 'none' | 'jobs' | 'full';

async function openAndSeed(settings: Settings, now: () => number, seed: Seed) {
  const services = await openServices(settings, { now, sqliteFile: ':memory:' });
  if (seed !== 'none') await seedDemo(services, { withActivity: seed === 'full' });
  return services;
}

async function takeCopy({ db, settings: { dataDir } }: Services) {
  const names = await glob('**', { cwd: dataDir });
  const files = await Promise.all(
    names.map(async (name) => ({ name, bytes: await readFile(path.join(dataDir, name)) })),
  );
  const file = path.join(dataDir, 'copy.sqlite');
  await sql`vacuum into ${file}`.execute(db);
  const database = await readFile(file);
  await rm(file);
  return { database, files };
}

const copies = new Map<string, Awaited<ReturnType<typeof takeCopy>>>();

/** On SQLite, the first site of each kind is migrated and seeded, and later ones start from a copy of it. */
export async function openSeededSite(settings: Settings, now: () => number, seed: Seed, startsAt: number) {
  if (settings.databaseUrl) return openAndSeed(settings, now, seed);
  const kind = JSON.stringify([seed, startsAt, { ...settings, dataDir: undefined }]);
  const copy = copies.get(kind);
  if (!copy) {
    const services = await openAndSeed(settings, now, seed);
    copies.set(kind, await takeCopy(services));
    return services;
  }
  for (const { name, bytes } of copy.files) {
    const file = path.join(settings.dataDir, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, bytes);
  }
  return openServices(settings, { now, sqliteFile: copy.database });
}
