import { open } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE, SECOND } from '@workshop/core/time/calendar';
import { loadDealership } from '../../platform/accounts';
import type { Services } from '../../platform/services';
import { addTask } from '../../platform/tasks';
import { transact, type Work } from '../../platform/work';
import { lockSubject } from '../imports/memory';
import { folderOf, importDroppedFiles, pathOf, type Dropped } from './dropped-files';
import { listExports } from './folder-listing';
import { filesToRetry } from './retries';

/** A file is taken once it has stopped changing for this long. */
const SETTLE_TIME = 10 * SECOND;
/** A file that ends in the middle of a line may only have stalled, and `1.5` cut to `1` would still import. */
const UNFINISHED_SETTLE_TIME = 2 * MINUTE;

async function looksFinished(file: string, size: number): Promise<boolean> {
  // A workbook that is cut short cannot be read at all, so it can do no harm.
  if (/\.xlsx$/i.test(file)) return true;
  const handle = await open(file).catch(() => undefined);
  if (!handle) return false;
  const { buffer } = await handle
    .read(Buffer.alloc(2), 0, 2, Math.max(size - 2, 0))
    .finally(() => handle.close());
  return /[\r\n]\0?$/.test(buffer.toString('latin1'));
}

/**
 * Returns a function that takes one look at every dealership's folder. Files are only ever read, so the folder can be
 * a read-only share, and the database decides which of several servers imports each.
 */
export function folderWatcher(services: Services): () => Promise<void> {
  let seen = new Map<string, { since: number; queued?: boolean }>();

  return async () => {
    const before = seen;
    seen = new Map();
    for (const { id } of await services.db.selectFrom('dealerships').select('id').execute()) {
      const folder = folderOf(services, id);
      const files = await listExports(folder).catch((err: unknown) => {
        services.log.warn({ err }, 'A watched folder could not be read');
        return [];
      });
      const ready = [];
      for (const { kind, name, version, size } of files) {
        const file = path.join(folder, kind, name);
        const sighting = before.get(`${file} ${version}`) ?? { since: services.now() };
        seen.set(`${file} ${version}`, sighting);
        const still = services.now() - sighting.since;
        if (sighting.queued || still < SETTLE_TIME) continue;
        if (still >= UNFINISHED_SETTLE_TIME || (await looksFinished(file, size)))
          ready.push({ sighting, file: { kind, name, version } });
      }
      const dropped = ready.map(({ file }) => file);
      if (await queue(services, id, dropped, files)) {
        for (const { sighting } of ready) sighting.queued = true;
      }
    }
  };
}

/** Those that are due another try and are still in the folder as they were. */
async function retriesAmong(work: Work, present: Dropped[]): Promise<Dropped[]> {
  return (await filesToRetry(work))
    .filter((due) => present.some((file) => pathOf(file) === pathOf(due) && file.version === due.version))
    .map(({ kind, name, version, runId }) => ({ kind, name, version, retries: runId ?? undefined }));
}

/** Refuses while earlier files are waiting, so that an older export never lands on top of a newer one. */
async function queue(
  services: Services,
  dealershipId: string,
  dropped: Dropped[],
  present: Dropped[],
): Promise<boolean> {
  if (present.length === 0) return true;
  const dealership = await loadDealership(services.db, dealershipId);
  return transact(services, { dealership }, async (work) => {
    // Most looks find nothing to do, and those write nothing.
    if (dropped.length === 0 && (await retriesAmong(work, present)).length === 0) return true;
    await lockSubject(work, 'folder');
    const ours = work.db.selectFrom('watchedFiles').select(['path', 'version', 'waiting']);
    const known = await ours.where('dealershipId', '=', dealershipId).execute();
    if (known.some(({ waiting }) => waiting)) return false;

    const versions = new Map(known.map((file) => [file.path, file.version]));
    const files = [
      ...(await retriesAmong(work, present)),
      ...dropped.filter((file) => versions.get(pathOf(file)) !== file.version),
    ];
    for (const file of files) {
      const state = {
        version: file.version,
        waiting: 1,
        triedWith: null,
        superseded: file.retries ? undefined : 0,
      } as const;
      await work.db
        .insertInto('watchedFiles')
        .values({ dealershipId, path: pathOf(file), ...state })
        .onConflict((existing) => existing.columns(['dealershipId', 'path']).doUpdateSet(state))
        .execute();
    }
    if (files.length > 0) await addTask(work, importDroppedFiles, { dealershipId, files });
    return true;
  });
}
