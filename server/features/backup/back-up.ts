import { createWriteStream, existsSync, readdirSync } from 'node:fs';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import Sqlite from 'better-sqlite3';
import type { Logger } from 'pino';
import { openPostgres, openSqlite, sqliteFileIn } from '../../platform/database/open';
import { appliedMigrations, migrate } from '../../platform/migrations';
import type { Settings } from '../../platform/settings';
import { MissingFileError, openStorage, type Storage } from '../../platform/storage';
import { keyOf } from '../media/files';
import { checksum, manifestFileIn, mediaFileIn, type Manifest } from './manifest';
import { copyTables } from './tables';

const MOST_SNAPSHOTS = 3;

/** Reads one moment of the database, without a write lock and without migrating it. */
async function snapshotDatabase({ databaseUrl, dataDir }: Settings, log: Logger, file: string) {
  await rm(file, { force: true });
  if (!databaseUrl) {
    const live = new Sqlite(sqliteFileIn(dataDir), { readonly: true });
    try {
      return void live.prepare('vacuum into ?').run(file);
    } finally {
      live.close();
    }
  }
  const live = await openPostgres(databaseUrl, log);
  const copy = openSqlite(file);
  try {
    await live
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (source) => {
        await migrate(copy, false, await appliedMigrations(source));
        await copy
          .transaction()
          .execute((target) =>
            copyTables({ db: source, onPostgres: true }, { db: target, onPostgres: false }),
          );
      });
  } finally {
    await Promise.all([live.destroy(), copy.destroy()]);
  }
}

/** Copies the files that `copied` lacks. A stored file never changes, so those already copied are right. */
async function copyNewMedia(storage: Storage, folder: string, copied: Manifest['media']) {
  for await (const { key } of storage.list()) {
    if (Object.hasOwn(copied, key)) continue;
    const file = mediaFileIn(folder, key);
    try {
      const content = await storage.read(key);
      await mkdir(path.dirname(file), { recursive: true });
      await pipeline(content, createWriteStream(file, { flush: true }));
      copied[key] = await checksum(file);
    } catch (error) {
      if (!(error instanceof MissingFileError)) throw error;
    }
  }
}

async function mediaInUse(file: string): Promise<string[]> {
  const db = openSqlite(file);
  const query = db
    .selectFrom('media')
    .select(['storageRef', 'processing'])
    .where('processing', 'in', ['ready', 'processing']);
  const rows = await query.execute().finally(() => db.destroy());
  return rows.map((row) => keyOf(row, row.processing === 'ready' ? 'file' : 'source'));
}

/** Copies the database and media into a new folder while servers carry on. Returns the keys of files that the site has lost. */
export async function backUp(settings: Settings, log: Logger, folder: string) {
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir))) {
    throw new Error(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new Error(`${folder} is not empty. Name a new folder for each backup.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const storage = openStorage(settings);
  const databaseFile = sqliteFileIn(folder);
  const media: Manifest['media'] = {};

  // Media is copied before the snapshot, for files removed after it, and again afterwards, for files added meanwhile.
  // One that came and went between the two is found missing, and a later snapshot no longer needs it.
  await copyNewMedia(storage, folder, media);
  let takenAt: string;
  let lost: string[];
  let snapshots = 0;
  do {
    takenAt = new Date().toISOString();
    await snapshotDatabase(settings, log, databaseFile);
    await copyNewMedia(storage, folder, media);
    lost = (await mediaInUse(databaseFile)).filter((key) => !Object.hasOwn(media, key));
  } while (lost.length > 0 && ++snapshots < MOST_SNAPSHOTS);

  const handle = await open(databaseFile, 'r+');
  await handle.sync().finally(() => handle.close());
  // Written last, so that a folder without it is known to be unfinished.
  const manifest: Manifest = { format: 1, takenAt, database: await checksum(databaseFile), media };
  await writeFile(manifestFileIn(folder), JSON.stringify(manifest, null, 2), { flush: true });
  return { manifest, lost };
}
