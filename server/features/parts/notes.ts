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
    awaitsParts: row.awaitsParts === 1,
  }));
}

/** Writes in a locked job's thread. It is unread for whichever side did not write it. */
export async function addNote(
  work: Work | UserWork,
  jobId: string,
  text: string,
  given: { id?: string; fromParts?: boolean } = {},
) {
  const { db } = work;
  const author = 'user' in work ? work.user : undefined;
  const { id = randomUUID(), fromParts = author?.role === 'parts' } = given;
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
      fromParts: toFlag(fromParts),
      readByParts: toFlag(fromParts),
      awaitsParts: toFlag(!fromParts),
      readByTechnician: toFlag(author?.role === 'technician'),
    })
    .onConflict((existing) => existing.doNothing())
    .execute();
  const note = (await loadNotes(work, jobId)).find((each) => each.id === id);
  if (!note) throw conflict('id_used', 'That id belongs to another note. Use a new one.');
  return note;
}

/** What the parts team has done, or a controller in their place. */
export const tellTechnician = (work: UserWork, jobId: string, text: string) =>
  addNote(work, jobId, text, { fromParts: true });

/** Has no author, so it is news to the technician and the parts team alike. */
export const tellBothSides = ({ user, tappedAt, ...work }: UserWork, jobId: string, text: string) =>
  addNote(work, jobId, text);

const notesOf = ({ db }: Work, jobId: string) => db.updateTable('partsNotes').where('jobId', '=', jobId);

export const markRead = (work: UserWork, jobId: string, ids: string[]) =>
  notesOf(work, jobId)
    .set(work.user.role === 'parts' ? { readByParts: 1 } : { readByTechnician: 1 })
    .where('id', 'in', ids)
    .execute();

export const markDone = (work: Work, jobId: string, ids: string[]) =>
  notesOf(work, jobId).set({ awaitsParts: 0, readByParts: 1 }).where('id', 'in', ids).execute();

/** An advisor's reply, or a part that they find, answers the notes that they have read, and no later one. */
export async function markAnswered(work: UserWork, jobId: string) {
  if (work.user.role !== 'parts') return;
  await notesOf(work, jobId).set({ awaitsParts: 0 }).where('readByParts', '=', 1).execute();
}
