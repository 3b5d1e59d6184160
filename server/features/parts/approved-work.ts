import type { PartsRequest } from '@workshop/core/api/parts';
import type { Work } from '../../platform/work';
import { addNote } from './notes';

type Wanted = Pick<PartsRequest, 'id' | 'jobId' | 'description'>;

/** Asks the parts team for the parts of approved work on a locked job. Safe to repeat. */
export async function requestParts(work: Work, { id, jobId, description }: Wanted) {
  const open = { description, status: 'open', at: work.now } as const;
  const revived = await work.db
    .updateTable('partsRequests')
    .set(open)
    .where('id', '=', id)
    .where('status', '=', 'cancelled')
    .returning('id')
    .executeTakeFirst();
  // The thread's last word on it is that it was off.
  if (revived) return void (await addNote(work, jobId, `Now going ahead: ${description}`));
  await work.db
    .insertInto('partsRequests')
    .values({ id, jobId, ...open })
    .onConflict((existing) => existing.doNothing())
    .execute();
}

/** Undoes `requestParts`, and tells the parts team, who may have picked or ordered already. Safe to repeat. */
export async function cancelPartsRequest(work: Work, { id, jobId }: Omit<Wanted, 'description'>) {
  const request = await work.db
    .updateTable('partsRequests')
    .set({ status: 'cancelled' })
    .where('id', '=', id)
    .where('status', '!=', 'cancelled')
    .returning('description')
    .executeTakeFirst();
  if (request) await addNote(work, jobId, `No longer going ahead: ${request.description}`);
}
