import { randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename, rm, rmdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { checkedKey, MissingFileError, type Storage, type StoredFile } from './storage';

const ABANDONED_AFTER_MS = 3_600_000;

const isMissing = (error: unknown) => error instanceof Error && 'code' in error && error.code === 'ENOENT';

async function unlessMissing<T>(work: Promise<T>): Promise<T | undefined> {
  try {
    return await work;
  } catch (error) {
    if (isMissing(error)) return undefined;
    throw error;
  }
}

async function flush(path: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** A new name survives a power cut only once its folder is flushed. Windows cannot open a folder, and need not. */
async function flushFolders(from: string, upTo: string): Promise<void> {
  if (process.platform === 'win32') return;
  await flush(from, 'r');
  if (from.length > upTo.length) await flushFolders(dirname(from), upTo);
}

export function folderStorage(root: string): Storage {
  const pathOf = (key: string) => join(root, checkedKey(key));

  // No key starts with a dot, so a half-written file can be neither read nor listed.
  const partials = join(root, '.partial');

  async function removeAbandonedPartials(): Promise<void> {
    for (const name of await readdir(partials)) {
      const file = await unlessMissing(stat(join(partials, name)));
      if (file && file.ctimeMs < Date.now() - ABANDONED_AFTER_MS)
        await rm(join(partials, name), { force: true });
    }
  }

  async function* walk(folder: string, prefix: string): AsyncIterable<StoredFile> {
    const entries = await unlessMissing(readdir(join(root, folder), { withFileTypes: true }));
    for (const entry of entries ?? []) {
      const key = folder + entry.name;
      if (entry.name.startsWith('.') || !(key.startsWith(prefix) || prefix.startsWith(key))) continue;
      if (entry.isDirectory()) {
        yield* walk(`${key}/`, prefix);
      } else if (key.startsWith(prefix)) {
        const file = await unlessMissing(stat(join(root, key)));
        if (file) yield { key, sizeBytes: file.size, modifiedAt: Math.round(file.mtimeMs) };
      }
    }
  }

  return {
    async put(key, path) {
      const target = pathOf(key);
      const folder = dirname(target);
      await mkdir(partials, { recursive: true, mode: 0o700 });
      await removeAbandonedPartials();
      const partial = join(partials, randomUUID());
      try {
        await copyFile(path, partial, constants.COPYFILE_FICLONE);
        await flush(partial, 'r+');
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await rename(partial, target);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await flushFolders(folder, dirname(root));
    },

    async read(key, range) {
      const handle = await unlessMissing(open(pathOf(key)));
      if (!handle) throw new MissingFileError(key);
      return handle.createReadStream(range);
    },

    async remove(key) {
      await rm(pathOf(key), { force: true });
      // This fails, harmlessly, while the folder holds other files.
      await rmdir(dirname(pathOf(key))).catch(() => undefined);
    },

    list: (prefix = '') => walk('', prefix),
  };
}
