import { isBranding, isClip, mayRemoveDocument, type BrandingKind } from '@workshop/core/media/limits';
import type { UserWork } from '../../platform/http/implement';
import { forbidden } from '../../platform/refusals';
import type { MediaRow } from '../../platform/tables/media';
import { addTask } from '../../platform/tasks';
import type { Work } from '../../platform/work';
import { findJob } from '../jobs/access';
import { takeOffPage } from '../reports/sent-files';
import { releaseHeldSend } from '../reports/send';
import { vhcEdited } from '../inspection/edited';
import { processClip } from '../video/process';
import { othersOfKind, replaceEarlier, withdraw } from '../video/replace';

const BRANDING_COLUMNS = { logo: 'logoId', intro: 'introClipId', outro: 'outroClipId' } as const;

async function pointBranding({ db, dealership }: Work, kind: BrandingKind, id: string | null) {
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
  if (isBranding(row.kind)) await pointBranding(work, row.kind, row.id);
  if (row.kind === 'video' || isBranding(row.kind)) await replaceEarlier(work, row);
  if (isClip(row.kind)) await addTask(work, processClip, row.id);
  await offerChanged(work, row);
}

export async function removeMedia(work: UserWork, row: MediaRow) {
  if (row.removedAt !== null) return;
  if (row.kind === 'document' && !mayRemoveDocument(work.user, row)) {
    throw forbidden('Only a controller can remove a document that someone else added.');
  }
  if (isBranding(row.kind))
    await pointBranding(work, row.kind, (await othersOfKind(work, row))[0]?.id ?? null);
  await takeOffPage(work, row);
  await withdraw(work, row);
  await offerChanged(work, row);
  if (row.kind === 'video' && row.jobId) await releaseHeldSend(work, row.jobId);
}
