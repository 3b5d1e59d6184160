import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';

/** A backup is a folder with this file, an SQLite database whatever the site runs on, and the media by key. */
const manifest = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  /** SHA-256 sums. */
  database: z.string(),
  media: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifest>;

export const manifestFileIn = (folder: string) => path.join(folder, 'backup.json');
export const mediaFileIn = (folder: string, key: string) => path.join(folder, 'media', key);

export async function checksum(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

export async function readManifest(folder: string): Promise<Manifest> {
  const file = manifestFileIn(folder);
  if (!existsSync(file)) throw new Error(`${folder} is not a finished backup: it has no backup.json.`);
  try {
    return manifest.parse(JSON.parse(await readFile(file, 'utf8')));
  } catch (cause) {
    throw new Error(`${file} is damaged, or was made by a newer version of workshop-technician.`, { cause });
  }
}
