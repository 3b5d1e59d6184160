import { createWriteStream } from 'node:fs';
import { link, mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MissingFileError, type Storage, type StoredFile } from '../../platform/storage';
import { checksum, mediaFileIn, type Manifest } from './manifest';

/** A folder whose media a new backup may share by hard links, with the sums that are known for it. */
export interface Sharer {
  folder: string;
  media?: Manifest['media'];
}

export interface MediaOptions {
  sharesWith?: Sharer[];
  /** Throws if this many more bytes should not be written. */
  requireRoom?(bytes: number): Promise<void>;
}

/** False if `from` is missing, cut short or on another disk, or if this disk has no hard links. */
async function share(from: string, to: string, { sizeBytes }: StoredFile) {
  try {
    if ((await stat(from)).size !== sizeBytes) return false;
    await link(from, to);
    return true;
  } catch {
    return false;
  }
}

/** Returns the file's sum. */
async function saveFile(storage: Storage, stored: StoredFile, file: string, options: MediaOptions) {
  await mkdir(path.dirname(file), { recursive: true });
  for (const { folder, media } of options.sharesWith ?? []) {
    if (await share(mediaFileIn(folder, stored.key), file, stored))
      return media?.[stored.key] ?? checksum(file);
  }
  await options.requireRoom?.(stored.sizeBytes);
  await pipeline(await storage.read(stored.key), createWriteStream(file, { flush: true }));
  return checksum(file);
}

/** Copies the files that `copied` lacks. A stored file never changes, so those already copied are right. */
export async function copyNewMedia(
  storage: Storage,
  folder: string,
  copied: Manifest['media'],
  options: MediaOptions,
) {
  for await (const stored of storage.list()) {
    if (Object.hasOwn(copied, stored.key)) continue;
    try {
      copied[stored.key] = await saveFile(storage, stored, mediaFileIn(folder, stored.key), options);
    } catch (error) {
      if (!(error instanceof MissingFileError)) throw error;
    }
  }
}
