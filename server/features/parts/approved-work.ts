import type { PartsRequest } from '@workshop/core/api/parts';
import type { Work } from '../../platform/work';
import { addChecklistItem, removeChecklistItem } from '../checklist/items';
import { addNote } from './notes';

type ApprovedLine = Pick<PartsRequest, 'id' | 'jobId' | 'description'>;

/** An approved quote line joins a locked job's checklist as mandatory, and the parts team is asked for its parts. Safe to repeat. */
export async function addApprovedWork(
  work: Work,
  { id, jobId, description }: ApprovedLine,
  needsParts = true,
) {
  await addChecklistItem(work, { jobId, key: id, label: description, mandatory: true, origin: 'approved' });
  if (!needsParts) return;
  await work.db
    .insertInto('partsRequests')
    .values({ id, jobId, description, status: 'open', at: work.now })
    .onConflict((existing) =>
      existing
        .column('id')
        .doUpdateSet({ status: 'open', at: work.now })
        .where('partsRequests.status', '=', 'cancelled'),
    )
    .execute();
}

/** Undoes `addApprovedWork`, and tells the parts team, who may have picked or ordered already. Safe to repeat. */
export async function removeApprovedWork(work: Work, { id, jobId }: Omit<ApprovedLine, 'description'>) {
  await removeChecklistItem(work, { jobId, key: id, origin: 'approved' });
  const request = await work.db
    .updateTable('partsRequests')
    .set({ status: 'cancelled' })
    .where('id', '=', id)
    .where('status', '!=', 'cancelled')
    .returning('description')
    .executeTakeFirst();
  if (request) await addNote(work, jobId, `No longer going ahead: ${request.description}`);
}
