import { isBranding, isClip, mayRemoveDocument } from '@workshop/core/media/limits';
import { fromJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { forbidden } from '../../platform/refusals';
import type { MediaRow } from '../../platform/tables/media';
import { addTask } from '../../platform/tasks';
import type { Work } from '../../platform/work';
import { findJob } from '../jobs/access';
import { offersOf } from '../reports/queries';
import { releaseHeldSend } from '../reports/send';
import { vhcEdited } from '../inspection/edited';
import { processClip } from '../video/process';
import { eraseMedia } from '../media/store';

const BRANDING_COLUMNS = { logo: 'logoId', intro: 'introClipId', outro: 'outroClipId' } as const;

async function wasSent({ db }: Work, { id, jobId }: MediaRow): Promise<boolean> {
  const offers = jobId ? await offersOf(db, jobId) : [];
  return offers.some(
    ({ content, videoId }) =>
      videoId === id || fromJson(content).findings.some(({ photoIds }) => photoIds.includes(id)),
  );
}

/** What a customer has been shown is part of the record, so it is only taken off the job. */
async function withdraw(work: Work, row: MediaRow) {
  if (await wasSent(work, row)) {
    await work.db.updateTable('media').set({ removedAt: work.now }).where('id', '=', row.id).execute();
  } else {
    await eraseMedia(work, [row]);
  }
}

/** A job has one video, and a dealership one logo, intro and outro, so a new one takes the place of the last. */
async function withdrawEarlier(work: Work, { id, kind, jobId }: MediaRow) {
  const earlier = await work.db
    .selectFrom('media')
    .selectAll()
    .where('dealershipId', '=', work.dealership.id)
    .where('jobId', jobId ? '=' : 'is', jobId)
    .where('kind', '=', kind)
    .where('id', '!=', id)
    .where('removedAt', 'is', null)
    .execute();
  for (const row of earlier) await withdraw(work, row);
}

async function pointBranding({ db, dealership }: Work, { kind }: MediaRow, id: string | null) {
  if (!isBranding(kind)) return;
  await db
    .updateTable('dealerships')
    .set({ [BRANDING_COLUMNS[kind]]: id })
    .where('id', '=', dealership.id)
    .execute();
}

/** A photo of a finding and the video are part of what the customer is shown. */
async function offerChanged(work: Work, { jobId, kind, vhcItemId }: MediaRow) {
  if (jobId && (vhcItemId || kind === 'video')) await vhcEdited(work, await findJob(work, jobId));
}

/** Everything that follows from a new record. */
export async function mediaAdded(work: Work, row: MediaRow) {
  await pointBranding(work, row, row.id);
  if (row.kind === 'video' || isBranding(row.kind)) await withdrawEarlier(work, row);
  if (isClip(row.kind)) await addTask(work, processClip, row.id);
  await offerChanged(work, row);
}

export async function removeMedia(work: UserWork, row: MediaRow) {
  if (row.removedAt !== null) return;
  if (row.kind === 'document' && !mayRemoveDocument(work.user, row)) {
    throw forbidden('Only a controller can remove a document that someone else added.');
  }
  await pointBranding(work, row, null);
  await withdraw(work, row);
  await offerChanged(work, row);
  if (row.kind === 'video' && row.jobId) await releaseHeldSend(work, row.jobId);
}
