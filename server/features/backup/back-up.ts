import { existsSync, readdirSync } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { toIso } from '@workshop/core/time/calendar';
import Sqlite from 'better-sqlite3';
import type { Logger } from 'pino';
import { openPostgres, openSqlite, sqliteFileIn } from '../../platform/database/open';
import { appliedMigrations, migrate } from '../../platform/migrations';
import type { Settings } from '../../platform/settings';
import { openStorage } from '../../platform/storage';
import { keyOf } from '../media/files';
import { copyNewMedia, type MediaOptions } from './copy-media';
import { checksum, manifestFileIn, type Manifest } from './manifest';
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

async function mediaInUse(file: string): Promise<string[]> {
  const db = openSqlite(file);
  const query = db
    .selectFrom('media')
    .select(['storageRef', 'processing'])
    .where('processing', 'in', ['ready', 'processing']);
  const rows = await query.execute().finally(() => db.destroy());
  return rows.map((row) => keyOf(row, row.processing === 'ready' ? 'file' : 'source'));
}

export const lostFilesInWords = (lost: string[]) =>
  `The media store lacks ${lost.length} file(s) that the database names, such as ${lost[0]}.`;

interface BackupOptions extends MediaOptions {
  now?: () => number;
}

/** Copies the database and media into a new folder while servers carry on. Returns the keys of files that the site has lost. */
export async function backUp(
  settings: Settings,
  log: Logger,
  folder: string,
  { now = Date.now, ...options }: BackupOptions = {},
) {
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir))) {
    throw new Error(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new Error(`${folder} is not empty. Name a new folder for each backup.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const unfinished = `${manifestFileIn(folder)}.part`;
  await writeFile(unfinished, '');
  const storage = openStorage(settings);
  const databaseFile = sqliteFileIn(folder);
  const media: Manifest['media'] = {};

  // Media is copied before the snapshot, for files removed after it, and again afterwards, for files added meanwhile.
  // One that came and went between the two is found missing, and a later snapshot no longer needs it.
  await copyNewMedia(storage, folder, media, options);
  let takenAt: string;
  let lost: string[];
  let snapshots = 0;
  do {
    takenAt = toIso(now());
    await snapshotDatabase(settings, log, databaseFile);
    await copyNewMedia(storage, folder, media, options);
    lost = (await mediaInUse(databaseFile)).filter((key) => !Object.hasOwn(media, key));
  } while (lost.length > 0 && ++snapshots < MOST_SNAPSHOTS);

  const handle = await open(databaseFile, 'r+');
  await handle.sync().finally(() => handle.close());
  const manifest: Manifest = { format: 1, takenAt, database: await checksum(databaseFile), media };
  // With `r+` this fails if the folder was cleared meanwhile, as by a server that took the backup over.
  await writeFile(unfinished, JSON.stringify(manifest, null, 2), { flag: 'r+', flush: true });
  // Named last, so that a folder without it is known to be unfinished.
  await rename(unfinished, manifestFileIn(folder));
  return { manifest, lost };
}
