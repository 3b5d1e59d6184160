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

/** Every file under the data folder: the store's, and any that an upload left behind. */
export async function filesOnDisk({ services }: { services: Services }) {
  const entries = await readdir(services.settings.dataDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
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
