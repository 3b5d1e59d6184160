import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '@workshop/core/time/calendar';
import type { Services } from './services';

const erase = (path: string) => rm(path, { recursive: true, force: true, maxRetries: 3 });

/** Lends a folder on the data disk, since the system's own may be held in memory. Those left by a crash go too. */
export async function withScratch<Result>(
  { settings }: Pick<Services, 'settings'>,
  use: (folder: string) => Promise<Result>,
): Promise<Result> {
  const root = join(settings.dataDir, 'scratch');
  await mkdir(root, { recursive: true });
  for (const name of await readdir(root)) {
    const found = await stat(join(root, name)).catch(() => undefined);
    if (found && found.mtimeMs < Date.now() - 6 * HOUR) await erase(join(root, name));
  }
  const folder = await mkdtemp(join(root, 'media-'));
  try {
    return await use(folder);
  } finally {
    await erase(folder);
  }
}
