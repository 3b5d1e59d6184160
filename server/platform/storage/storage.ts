import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredFile {
  key: string;
  sizeBytes: number;
  modifiedAt: number;
}

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Files by key. A key is a relative path of plain names, such as `dealership-id/media-id.jpg`. */
export interface Storage {
  /** Copies a local file in. It is durable once this resolves, and a reader never sees part of it. */
  put(key: string, path: string): Promise<void>;
  /** Rejects with `MissingFileError` before any byte is sent. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Removing what is not there is no error. */
  remove(key: string): Promise<void>;
  list(prefix?: string): AsyncIterable<StoredFile>;
}

export class MissingFileError extends Error {
  constructor(key: string) {
    super(`The media store has no file "${key}".`);
  }
}

const KEY = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

export function checkedKey(key: string): string {
  if (!KEY.test(key)) throw new Error(`"${key}" is not a storage key.`);
  return key;
}
