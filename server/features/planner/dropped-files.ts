import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '@workshop/core/api/answer';
import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES, type ImportKind } from '@workshop/core/api/imports';
import { loadDealership } from '../../platform/accounts';
import type { Services } from '../../platform/services';
import type { Task } from '../../platform/tasks';
import { transact, type Work } from '../../platform/work';
import { importFile } from '../imports/import';
import { UnreadableFile } from '../imports/table/file';
import { hasLaterRun, importSetup } from './retries';

export interface Dropped {
  kind: ImportKind;
  name: string;
  version: string;
  /** Set when the file is tried again. The new run takes the place of this one on Planner sync. */
  retries?: string;
}

export const folderOf = ({ settings }: Services, dealershipId: string) =>
  path.join(settings.plannerDir, dealershipId);

export const pathOf = ({ kind, name }: Pick<Dropped, 'kind' | 'name'>) => `${kind}/${name}`;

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

/** Judged before any file is tried again, since trying one makes its run the latest. */
async function markSuperseded(work: Work, files: Dropped[]) {
  for (const { kind, retries } of files) {
    if (!retries || !(await hasLaterRun(work, kind, retries))) continue;
    await work.db
      .updateTable('watchedFiles')
      .set({ superseded: 1 })
      .where('dealershipId', '=', work.dealership.id)
      .where('runId', '=', retries)
      .execute();
  }
}

async function importDropped(
  services: Services,
  dealershipId: string,
  dropped: Dropped,
  stopping: AbortSignal,
) {
  const key = { dealershipId, path: pathOf(dropped), version: dropped.version, waiting: 1 } as const;
  const waiting = await services.db
    .selectFrom('watchedFiles')
    .select('superseded')
    .where((row) => row.and(key))
    .executeTakeFirst();
  if (!waiting) return;

  const dealership = await loadDealership(services.db, dealershipId);
  const setup = await transact(services, { dealership }, importSetup);
  const runId = dropped.retries ?? randomUUID();
  const age = waiting.superseded ? 'superseded' : 'latest';
  const request = {
    services,
    dealership,
    runId,
    kind: dropped.kind,
    fileName: dropped.name,
    source: 'folder',
    retry: dropped.retries ? age : undefined,
    onProgress: () => stopping.throwIfAborted(),
  } as const;
  const file = path.join(folderOf(services, dealershipId), key.path);
  const result = await importFile(request, () => readDropped(file, dropped)).catch((error: unknown) => {
    // Admin shows a refusal, and trying again at once would not change it.
    if (!(error instanceof Refusal)) throw error;
  });
  // A file that is tried again always has the note that says so.
  const whollyTaken = result?.rejectedRows === 0 && result.notes.length === (dropped.retries ? 1 : 0);
  await waitingIn(services, dealershipId)
    .set({ runId, triedWith: whollyTaken ? null : setup })
    .where('path', '=', key.path)
    .execute();
}

export const importDroppedFiles: Task<{ dealershipId: string; files: Dropped[] }> = {
  kind: 'import-dropped-files',
  maxTries: 5,
  async run(services, { dealershipId, files }, stopping) {
    const dealership = await loadDealership(services.db, dealershipId);
    await transact(services, { dealership }, (work) => markSuperseded(work, files));
    for (const dropped of files) await importDropped(services, dealershipId, dropped, stopping);
  },
  giveUp: async (services, { dealershipId }) => void (await waitingIn(services, dealershipId).execute()),
};
