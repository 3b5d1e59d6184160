import { Refusal } from '@workshop/core/api/answer';
import { loadDealership } from '../../platform/accounts';
import type { Services } from '../../platform/services';
import type { MediaRow } from '../../platform/tables/media';
import { addTask, type Task } from '../../platform/tasks';
import { transact } from '../../platform/work';
import { lockFiles } from '../media/access';
import { withScratch } from '../../platform/scratch';
import { keyOf, sweepFiles } from '../media/files';
import { releaseHeldSend } from '../reports/send';
import { UnusableClip } from '../ffmpeg/probe';
import { ProgramFailed, ProgramTimedOut } from '../ffmpeg/run';
import { renderBranding, renderRecording } from './render';
import { replaceEarlier } from './replace';
import { nextInTurn } from './turns';
import { requireVideoTools } from '../ffmpeg/support';

const findUnprocessed = ({ db }: Services, id: string) =>
  db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', id)
    .where('processing', '=', 'processing')
    .executeTakeFirst();

async function settle(services: Services, row: MediaRow, outcome: Partial<MediaRow>) {
  await transact(
    services,
    { dealership: await loadDealership(services.db, row.dealershipId) },
    async (work) => {
      await lockFiles(work, row.jobId);
      const settled = await work.db
        .updateTable('media')
        .set(outcome)
        .where('id', '=', row.id)
        .where('processing', '=', 'processing')
        .returningAll()
        .executeTakeFirst();
      // If the record was deleted meanwhile, nothing else knows of the files just written.
      if (!settled) return void (await addTask(work, sweepFiles, row.storageRef));
      if (settled.processing === 'ready' && settled.removedAt === null) await replaceEarlier(work, settled);
      if (row.jobId) await releaseHeldSend(work, row.jobId);
    },
  );
}

function failureOf(error: unknown): string {
  if (error instanceof UnusableClip || error instanceof Refusal) return error.message;
  if (error instanceof ProgramTimedOut) return 'Processing took too long. Try again, or use a shorter video.';
  return 'The server could not process this video. Try again, or replace it.';
}

async function fail(services: Services, id: string, error: unknown) {
  const row = await findUnprocessed(services, id);
  if (row) await settle(services, row, { processing: 'failed', failure: failureOf(error) });
}

/** The same input would fail the same way, so the technician is told at once. */
const isLasting = (error: unknown) =>
  [UnusableClip, ProgramFailed, ProgramTimedOut, Refusal].some((kind) => error instanceof kind);

/** Turns an uploaded recording, intro or outro into its finished MP4 and poster. */
export const processClip: Task<string> = {
  kind: 'process-clip',
  maxTries: 3,
  chooseNext: nextInTurn,
  async run(services, id, signal) {
    const row = await findUnprocessed(services, id);
    if (!row) return;
    try {
      const encoder = { ...(await requireVideoTools()), signal };
      const render = row.kind === 'video' ? renderRecording : renderBranding;
      const finished = await withScratch(services, (folder) => render({ services, encoder, folder }, row));
      await settle(services, row, { ...finished, processing: 'ready' });
    } catch (err) {
      // Ctrl-C reaches ffmpeg too, and its exit then says nothing about the clip.
      if (signal.aborted || !isLasting(err)) throw err;
      services.log.warn({ err, mediaId: id }, 'A video could not be processed');
      return fail(services, id, err);
    }
    // A branding clip keeps its source, to be encoded again after an upgrade.
    if (row.kind === 'video') await services.storage.remove(keyOf(row, 'source'));
  },
  giveUp: fail,
};
