import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { openDatabase, sqliteFileIn, type Database } from '../../platform/database/open';
import { migrate } from '../../platform/migrations';
import { openServices, type Services } from '../../platform/services';
import type { Settings } from '../../platform/settings';
import { openStorage, type Storage } from '../../platform/storage';
import { readErasureNotes } from '../backup/erasure-notes';
import { checksum, mediaFileIn, readManifest, type Manifest } from '../backup/manifest';
import { markRestored } from '../backup/mark-restored';
import { copyTables } from '../backup/tables';
import { eraseAgain } from './erase-again';

async function verify(folder: string, { database, media }: Manifest) {
  const sums = Object.entries(media).map(([key, sum]) => [mediaFileIn(folder, key), sum] as const);
  for (const [file, sum] of [[sqliteFileIn(folder), database] as const, ...sums]) {
    if (!existsSync(file)) throw new Error(`The backup is incomplete: ${file} is missing.`);
    if ((await checksum(file)) !== sum) throw new Error(`The backup is damaged: ${file} has changed.`);
  }
}

async function refuseUsedDatabase(db: Database, onPostgres: boolean) {
  const lookUp = onPostgres
    ? sql`select 1 where to_regclass('dealerships') is not null`
    : sql`select 1 from sqlite_schema where name = 'dealerships'`;
  if ((await lookUp.execute(db)).rows.length === 0) return;
  const found = await db.selectFrom('dealerships').select('name').executeTakeFirst();
  if (found) {
    throw new Error(
      `This database already holds ${found.name}. Restore into an empty DATA_DIR or DATABASE_URL.`,
    );
  }
}

/** Files of the backup's own may be there already: from an interrupted restore, or when only the database moves. */
async function keysAlreadyStored(storage: Storage, { media }: Manifest) {
  const stored = new Set<string>();
  for await (const { key } of storage.list()) {
    if (!Object.hasOwn(media, key)) {
      throw new Error(
        `The media store holds ${key}, which is not from this backup. Restore into an empty one.`,
      );
    }
    stored.add(key);
  }
  return stored;
}

/** Runs `use` on a copy of the backup's database that has this version's migrations. */
async function withUpgradedCopy(
  folder: string,
  { settings, log, now }: Pick<Services, 'settings' | 'log' | 'now'>,
  use: (copy: Services) => Promise<void>,
) {
  const scratch = await mkdtemp(path.join(settings.dataDir, '.restoring-'));
  try {
    await copyFile(sqliteFileIn(folder), sqliteFileIn(scratch));
    await chmod(sqliteFileIn(scratch), 0o600);
    const sqliteFile = sqliteFileIn(scratch);
    const copy = await openServices({ ...settings, databaseUrl: undefined }, { log, now, sqliteFile });
    await use(copy).finally(copy.close);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

interface RestoreOptions {
  /** Every server was stopped before the backup, so nothing is missing from it. */
  plannedMove?: boolean;
  now?: () => number;
}

/** Brings a backup into an empty site. The rows go in last, in one transaction, so an interrupted restore can be run again. */
export async function restore(
  settings: Settings,
  log: Logger,
  folder: string,
  { plannedMove = false, now = Date.now }: RestoreOptions = {},
): Promise<Manifest & { notErased: string[] }> {
  const manifest = await readManifest(folder);
  await verify(folder, manifest);
  const erasedSince = await readErasureNotes(folder);
  let notErased: string[] = [];
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const onPostgres = Boolean(settings.databaseUrl);
  const storage = openStorage(settings);
  const site = await openDatabase(settings, log);
  try {
    await refuseUsedDatabase(site, onPostgres);
    const stored = await keysAlreadyStored(storage, manifest);
    await withUpgradedCopy(folder, { settings, log, now }, async (copy) => {
      // In the copy, so that their details never reach the site's database.
      notErased = await eraseAgain(copy, erasedSince);
      await migrate(site, onPostgres);
      for (const key of Object.keys(manifest.media)) {
        if (!stored.has(key)) await storage.put(key, mediaFileIn(folder, key));
      }
      await site.transaction().execute(async (db) => {
        await refuseUsedDatabase(db, onPostgres);
        await copyTables({ db: copy.db, onPostgres: false }, { db, onPostgres });
        if (!plannedMove)
          await markRestored(db, { backupTakenAt: Date.parse(manifest.takenAt), restoredAt: now() });
      });
    });
  } finally {
    await site.destroy();
  }
  return { ...manifest, notErased };
}
