import type { MediaRow } from '../../platform/tables/media';
import type { Work } from '../../platform/work';
import { eraseMedia } from '../media/store';
import { wasSent } from '../reports/sent-files';

/** What a customer has been shown is part of the record, so it is only taken off the job. */
export async function withdraw(work: Work, row: MediaRow) {
  if (await wasSent(work, row)) {
    await work.db.updateTable('media').set({ removedAt: work.now }).where('id', '=', row.id).execute();
  } else {
    await eraseMedia(work, [row]);
  }
}

/** The owner's other files of this kind. */
export const othersOfKind = ({ db }: Work, { id, dealershipId, kind, jobId }: MediaRow) =>
  db
    .selectFrom('media')
    .selectAll()
    .where('dealershipId', '=', dealershipId)
    .where('jobId', jobId ? '=' : 'is', jobId)
    .where('kind', '=', kind)
    .where('id', '!=', id)
    .where('removedAt', 'is', null)
    .execute();

/**
 * A job has one video, and a dealership one logo, intro and outro. A new one takes the place of an unfinished one at
 * once, but of a ready one only when it is ready itself.
 */
export async function replaceEarlier(work: Work, row: MediaRow) {
  for (const earlier of await othersOfKind(work, row)) {
    if (row.processing === 'ready' || earlier.processing !== 'ready') await withdraw(work, earlier);
  }
}
