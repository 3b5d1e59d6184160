import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@workshop/core/api/answer';
import { isClip, maxBytes, tidyFileName, tooLargeMessage, type MediaKind } from '@workshop/core/media/limits';
import { conflict } from '../../platform/refusals';
import type { MediaRow } from '../../platform/tables/media';
import { addTask } from '../../platform/tasks';
import type { Work } from '../../platform/work';
import { withScratch } from '../../platform/scratch';
import { keyOf, newStorageRef, sweepFiles } from './files';
import { inspect } from './inspect';

/** A checked file that is in the store but has no record yet. */
type StagedFile = Pick<MediaRow, 'kind' | 'mime' | 'sizeBytes' | 'storageRef'>;

type MediaDetails = Pick<MediaRow, 'id' | 'jobId' | 'fileName' | 'uploadedBy'> &
  Partial<Pick<MediaRow, 'vhcItemId' | 'at'>>;

export const tooLarge = (kind: MediaKind) => new Refusal(413, 'too_large', tooLargeMessage(kind));

const limitedTo = (kind: MediaKind) =>
  async function* (chunks: AsyncIterable<Buffer>) {
    let size = 0;
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > maxBytes(kind)) throw tooLarge(kind);
      yield chunk;
    }
  };

/**
 * Streams a file to disk, checks it and puts it in the store. This is slow, so a request does it
 * before its transaction, with `services.db` as `db`.
 */
export function stageFile(
  owner: Pick<Work, 'db' | 'dealership' | 'services'>,
  kind: MediaKind,
  content: AsyncIterable<Buffer>,
): Promise<StagedFile> {
  const { storage } = owner.services;
  return withScratch(owner.services, async (folder) => {
    const upload = join(folder, 'upload');
    await pipeline(content, limitedTo(kind), createWriteStream(upload));
    const { mime, file, preview } = await inspect(upload, kind);
    const staged = { kind, mime, sizeBytes: (await stat(file)).size, storageRef: await newStorageRef(owner) };
    await storage.put(keyOf(staged, isClip(kind) ? 'source' : 'file'), file);
    if (preview) await storage.put(keyOf(staged, 'preview'), preview);
    return staged;
  });
}

/** The record that an earlier try of this upload made, if any. */
export async function findRepeat(
  { db, dealership }: Pick<Work, 'db' | 'dealership'>,
  { id, jobId, kind }: Pick<MediaRow, 'id' | 'jobId' | 'kind'>,
): Promise<MediaRow | undefined> {
  const row = await db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row || (row.dealershipId === dealership.id && row.jobId === jobId && row.kind === kind)) return row;
  throw conflict('id_used', 'That id belongs to another file. Use a new one for each upload.');
}

/** Gives a staged file its record. If a simultaneous repeat got there first, that record stands. */
export async function recordMedia(
  work: Work,
  details: MediaDetails,
  staged: StagedFile,
): Promise<{ row: MediaRow; created: boolean }> {
  const row = await work.db
    .insertInto('media')
    .values({
      at: work.now,
      ...details,
      ...staged,
      fileName: tidyFileName(details.fileName) || staged.kind,
      dealershipId: work.dealership.id,
      processing: isClip(staged.kind) ? 'processing' : 'ready',
    })
    .onConflict((existing) => existing.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (row) return { row, created: true };

  const first = await findRepeat(work, { ...details, kind: staged.kind });
  if (!first) throw new Error(`Media ${details.id} was deleted while it was being uploaded again.`);
  await addTask(work, sweepFiles, staged.storageRef);
  return { row: first, created: false };
}

/** Deletes these records now, and their files once the transaction has committed. */
export async function eraseMedia(work: Work, rows: Pick<MediaRow, 'id' | 'storageRef'>[]) {
  for (const { id, storageRef } of rows) {
    await work.db.deleteFrom('media').where('id', '=', id).execute();
    await addTask(work, sweepFiles, storageRef);
  }
}
