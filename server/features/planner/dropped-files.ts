import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '@workshop/core/api/answer';
import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES, type ImportKind } from '@workshop/core/api/imports';
import { loadDealership } from '../../platform/accounts';
import type { Services } from '../../platform/services';
import type { Task } from '../../platform/tasks';
import { importFile } from '../imports/import';
import { UnreadableFile } from '../imports/table/file';

export interface Dropped {
  kind: ImportKind;
  name: string;
  version: string;
}

export const folderOf = ({ settings }: Services, dealershipId: string) =>
  path.join(settings.plannerDir, dealershipId);

export const pathOf = ({ kind, name }: Omit<Dropped, 'version'>) => `${kind}/${name}`;

export async function look(file: string) {
  const found = await stat(file).catch(() => undefined);
  return found?.isFile()
    ? { size: found.size, time: found.mtimeMs, version: `${found.size} ${Math.floor(found.mtimeMs)}` }
    : undefined;
}

async function readDropped(file: string, { version }: Dropped): Promise<Buffer> {
  if (((await look(file))?.size ?? 0) > MAX_IMPORT_BYTES) throw new UnreadableFile(IMPORT_TOO_LARGE);
  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    throw new UnreadableFile(
      `The server could not open this file (${error.code}). Check its permissions, then export it again.`,
    );
  });
  if ((await look(file))?.version !== version) {
    throw new UnreadableFile(
      'The file changed while it was being read. It will be imported once it is finished.',
    );
  }
  return bytes;
}

const waitingIn = ({ db }: Services, dealershipId: string) =>
  db
    .updateTable('watchedFiles')
    .set({ waiting: 0 })
    .where('dealershipId', '=', dealershipId)
    .where('waiting', '=', 1);

export const importDroppedFiles: Task<{ dealershipId: string; files: Dropped[] }> = {
  kind: 'import-dropped-files',
  maxTries: 5,
  async run(services, { dealershipId, files }, stopping) {
    const dealership = await loadDealership(services.db, dealershipId);
    for (const dropped of files) {
      const key = { dealershipId, path: pathOf(dropped), version: dropped.version, waiting: 1 } as const;
      const waiting = services.db
        .selectFrom('watchedFiles')
        .select('path')
        .where((row) => row.and(key));
      if (!(await waiting.executeTakeFirst())) continue;

      const file = path.join(folderOf(services, dealershipId), key.path);
      const request = {
        services,
        dealership,
        kind: dropped.kind,
        fileName: dropped.name,
        source: 'folder',
      } as const;
      try {
        await importFile({ ...request, onProgress: () => stopping.throwIfAborted() }, () =>
          readDropped(file, dropped),
        );
      } catch (error) {
        // Admin shows a refusal, and trying again would not change it.
        if (!(error instanceof Refusal)) throw error;
      }
      await waitingIn(services, dealershipId).where('path', '=', key.path).execute();
    }
  },
  giveUp: async (services, { dealershipId }) => void (await waitingIn(services, dealershipId).execute()),
};
