import { randomUUID } from 'node:crypto';
import { HOUR } from '@workshop/core/time/calendar';
import { toJson } from '../../platform/database/columns';
import type { Services } from '../../platform/services';
import type { Task } from '../../platform/tasks';
import type { Work } from '../../platform/work';

/** A record's `storageRef` is a folder of these. `source` is a clip as it was uploaded. */
export type FilePart = 'file' | 'preview' | 'source' | `segment-${string}`;

export const keyOf = ({ storageRef }: { storageRef: string }, part: FilePart) => `${storageRef}/${part}`;

async function removeFiles({ storage }: Services, storageRef: string) {
  for await (const { key } of storage.list(`${storageRef}/`)) await storage.remove(key);
}

/** Deletes a folder of the store, unless a record uses it. */
export const sweepFiles: Task<string> = {
  kind: 'sweep-files',
  maxTries: 50,
  async run(services, storageRef) {
    const query = services.db.selectFrom('media').select('id').where('storageRef', '=', storageRef);
    if (!(await query.executeTakeFirst())) await removeFiles(services, storageRef);
  },
  giveUp: async ({ log }, storageRef) => log.error({ storageRef }, 'Unused files could not be deleted'),
};

/** A new folder of the store. Its sweep is booked first, so a crash before the record is saved strands nothing. */
export async function newStorageRef({
  db,
  dealership,
  services,
}: Pick<Work, 'db' | 'dealership' | 'services'>) {
  const storageRef = `${dealership.id}/${randomUUID()}`;
  const sweep = {
    kind: sweepFiles.kind,
    payload: toJson<unknown>(storageRef),
    runAt: services.now() + 6 * HOUR,
  };
  await db
    .insertInto('tasks')
    .values({ id: randomUUID(), tries: 0, ...sweep })
    .execute();
  return storageRef;
}
