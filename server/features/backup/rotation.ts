import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { toIso } from '@workshop/core/time/calendar';
import type { Logger } from 'pino';
import { sqliteFileIn } from '../../platform/database/open';
import type { Settings } from '../../platform/settings';
import { backUp } from './back-up';
import type { Sharer } from './copy-media';
import { manifestFileIn, readManifest } from './manifest';

/** A backup that filled the data's own disk would stop the workshop. */
const SPARE_BYTES = 1e9;

const nameAt = (time: number) => `nightly-${toIso(time).slice(0, 19).replaceAll(':', '')}Z`;
const NAME = /^nightly-\d{4}-\d\d-\d\dT\d{6}Z$/;

const isFinished = (folder: string) => existsSync(manifestFileIn(folder));

/** The manifest goes first, so that half a backup is never taken for a whole one. */
async function remove(folder: string) {
  await rm(manifestFileIn(folder), { force: true });
  await rm(folder, { recursive: true, force: true, maxRetries: 3 });
}

/** Newest first. Whatever else lies in the folder is the operator's. */
export async function nightliesIn(root: string) {
  const names = (await readdir(root)).filter((name) => NAME.test(name));
  return names.sort((a, b) => b.localeCompare(a)).map((name) => path.join(root, name));
}

async function requireRoomIn(root: string, bytes: number) {
  const { bavail, bsize } = await statfs(root);
  if (bavail * bsize - bytes < SPARE_BYTES) throw new Error(`It would leave under 1 GB free in ${root}.`);
}

/** One whose manifest is damaged must not stop the next from being taken. */
const asSharers = (folder: string): Promise<Sharer[]> =>
  readManifest(folder).then(
    ({ media }) => [{ folder, media }],
    () => [],
  );

/** Adds a backup that shares its media with the one before, and only then removes the oldest. */
export async function rotateBackups(settings: Settings, log: Logger, time: number) {
  const { folder: root, kept } = settings.backups;
  await mkdir(root, { recursive: true, mode: 0o700 });
  for (const folder of await nightliesIn(root)) if (!isFinished(folder)) await remove(folder);
  const earlier = await nightliesIn(root);
  const [latest] = earlier;

  const requireRoom = (bytes: number) => requireRoomIn(root, bytes);
  const likeInSize = settings.databaseUrl ? latest : settings.dataDir;
  const database = likeInSize ? statSync(sqliteFileIn(likeInSize), { throwIfNoEntry: false }) : undefined;
  await requireRoom(database?.size ?? 0);

  const folder = path.join(root, nameAt(time));
  const sharesWith = [...(latest ? await asSharers(latest) : []), { folder: settings.dataDir }];
  try {
    const { manifest, lost } = await backUp(settings, log, folder, { sharesWith, requireRoom });
    for (const old of earlier.slice(kept - 1)) await remove(old);
    return { folder, takenAt: manifest.takenAt, lost };
  } finally {
    if (!isFinished(folder)) await remove(folder);
  }
}
