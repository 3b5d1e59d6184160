import { existsSync } from 'node:fs';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import type { Task } from '../../platform/tasks';
import { nightliesIn } from './rotation';

/** Who was erased after a backup was taken: a customer's jobs, or an account. It holds ids and never details. */
const erasureNote = z.union([
  z.object({ dealershipId: z.string(), jobIds: z.array(z.string()) }),
  z.object({ dealershipId: z.string(), userId: z.string() }),
]);
export type ErasureNote = z.infer<typeof erasureNote>;

const NAME = /^erased-[\da-f-]+\.json$/;

/** A backup that is still being taken gets the note too, since its snapshot may be older than the erasure. */
export const noteErasure: Task<ErasureNote> = {
  kind: 'note-erasure',
  maxTries: Infinity,
  async run({ settings: { backups } }, note, _stopping, taskId) {
    if (!existsSync(backups.folder)) return;
    for (const folder of await nightliesIn(backups.folder)) {
      const file = path.join(folder, `erased-${taskId}.json`);
      await writeFile(`${file}.part`, JSON.stringify(note), { flush: true });
      await rename(`${file}.part`, file);
    }
  },
  giveUp: async () => undefined,
};

async function readNote(file: string): Promise<ErasureNote> {
  try {
    return erasureNote.parse(JSON.parse(await readFile(file, 'utf8')));
  } catch (cause) {
    throw new Error(`${file} is damaged. Remove it to restore without repeating that erasure.`, { cause });
  }
}

export async function readErasureNotes(folder: string): Promise<ErasureNote[]> {
  const names = (await readdir(folder)).filter((name) => NAME.test(name));
  return Promise.all(names.map((name) => readNote(path.join(folder, name))));
}
