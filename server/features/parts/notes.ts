import { randomUUID } from 'node:crypto';
import type { PartsNote } from '@workshop/core/api/parts';
import { toIso } from '@workshop/core/time/calendar';
import { toFlag } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import type { Work } from '../../platform/work';

export async function loadNotes({ db }: Work, jobId: string): Promise<PartsNote[]> {
  const rows = await db
    .selectFrom('partsNotes')
    .leftJoin('users', 'users.id', 'authorId')
    .selectAll('partsNotes')
    .select('displayName')
    .where('jobId', '=', jobId)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({
    ...row,
    authorName: row.displayName ?? 'Workshop',
    at: toIso(row.at),
    fromParts: row.fromParts === 1,
    readByParts: row.readByParts === 1,
    readByTechnician: row.readByTechnician === 1,
  }));
}

/** Writes in a locked job's thread. It is unread for whichever side did not write it. */
export async function addNote(work: Work | UserWork, jobId: string, text: string, id: string = randomUUID()) {
  const { db } = work;
  const author = 'user' in work ? work.user : undefined;
  const fromParts = toFlag(author?.role === 'parts');
  await db
    .insertInto('partsNotes')
    .values({
      id,
      jobId,
      text,
      position: db
        .selectFrom('partsNotes')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('jobId', '=', jobId),
      authorId: author?.id,
      at: 'tappedAt' in work ? work.tappedAt : work.now,
      fromParts,
      readByParts: fromParts,
      readByTechnician: toFlag(author?.role === 'technician'),
    })
    .onConflict((existing) => existing.doNothing())
    .execute();
  const note = (await loadNotes(work, jobId)).find((each) => each.id === id);
  if (!note) throw conflict('id_used', 'That id belongs to another note. Use a new one.');
  return note;
}
