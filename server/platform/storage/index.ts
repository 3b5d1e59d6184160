import { join } from 'node:path';
import { folderStorage } from './folder';
import type { S3Settings, Storage } from './storage';

export type { ByteRange, Storage, StoredFile } from './storage';
export { MissingFileError } from './storage';

/** Opens the S3 store where one is configured, and otherwise the `media` folder of the data directory. */
export function openStorage({ dataDir, s3 }: { dataDir: string; s3?: S3Settings | undefined }): Storage {
  if (!s3) return folderStorage(join(dataDir, 'media'));

  // The S3 client is slow to load and most installations never need it.
  let loading: Promise<Storage> | undefined;
  const driver = () => (loading ??= import('./s3').then(({ s3Storage }) => s3Storage(s3)));
  return {
    put: async (key, path) => (await driver()).put(key, path),
    read: async (key, range) => (await driver()).read(key, range),
    remove: async (key) => (await driver()).remove(key),
    async *list(prefix) {
      yield* (await driver()).list(prefix);
    },
  };
}
