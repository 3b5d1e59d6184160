import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { readAnswer } from '@workshop/core/api/answer';
import type { Media, UploadFields } from '@workshop/core/api/media';
import sharp from 'sharp';
import type { Services } from '../../../platform/services';

interface Sender {
  headers(): Promise<Record<string, string>>;
}

/** `POST /media`, as an integrator would send it. */
export async function upload(
  server: { url: string },
  sender: Sender,
  fields: Partial<UploadFields>,
  content: Buffer | Blob,
  name = 'upload.bin',
): Promise<Media> {
  const body = new FormData();
  for (const [field, value] of Object.entries({ id: randomUUID(), ...fields })) body.append(field, value);
  body.append('file', content instanceof Blob ? content : new Blob([new Uint8Array(content)]), name);
  const answer = await fetch(`${server.url}/media`, {
    method: 'POST',
    headers: await sender.headers(),
    body,
  });
  return readAnswer({ status: answer.status, body: await answer.text() }) as Media;
}

export const drawImage = (width = 64, height = 48, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

/** The keys of this server's files. Test servers may share a bucket, but never a dealership. */
export async function storedKeys({ services }: { services: Services }) {
  const keys = [];
  for (const { id } of await services.db.selectFrom('dealerships').select('id').execute()) {
    for await (const { key } of services.storage.list(`${id}/`)) keys.push(key);
  }
  return keys;
}

/** Every file that the server holds: the store's, and any that an upload left in the data folder. */
export async function filesHeld(server: { services: Services }) {
  const { dataDir, s3 } = server.services.settings;
  const entries = await readdir(dataDir, { recursive: true, withFileTypes: true });
  const onDisk = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  return s3 ? [...onDisk, ...(await storedKeys(server))] : onDisk;
}

/** Keeps a video processing: the store's next read waits for the returned function, which may name another key. */
export function holdNextRead({ services: { storage } }: { services: Services }) {
  const { read } = storage;
  let release: (otherKey?: string) => void;
  const released = new Promise<string | undefined>((resolve) => (release = resolve));
  storage.read = async (key, range) => {
    storage.read = read;
    return read((await released) ?? key, range);
  };
  return (otherKey?: string) => release(otherKey);
}
