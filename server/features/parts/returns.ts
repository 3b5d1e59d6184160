import type { Part, ReturnOutcome } from '@workshop/core/api/parts';
import { stillOut } from '@workshop/core/parts/issuing';
import { describePart } from '@workshop/core/parts/quantity';
import { toIso } from '@workshop/core/time/calendar';
import type { UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import { appendToFeed } from '../feed/append';
import { addNote, markDone, tellTechnician } from './notes';
import { loadPart, lockPart, moveStock, type PartRow } from './parts';

/** Takes the row from `lockPart`. The return's note in the thread shares its id. */
export async function askForReturn(
  work: UserWork,
  row: PartRow,
  { id, qty, reason }: { id: string; qty: number; reason?: string },
) {
  if (row.status !== 'issued') throw conflict('not_issued', 'This part has not been issued.');
  const part = await loadPart(work, row);
  if (part.returns.some((each) => each.id === id)) return;
  if (qty > stillOut(part))
    throw conflict('return_too_large', `Only ${stillOut(part)} of this part can still be returned.`);
  const added = await work.db
    .insertInto('partReturns')
    .values({ id, qty, jobId: part.jobId, partId: part.id, status: 'asked', at: work.tappedAt })
    .onConflict((existing) => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw conflict('id_used', 'That id belongs to another return. Use a new one.');
  const asked = `Please take back ${describePart({ ...part, qty })} (${part.partNumber})`;
  await addNote(work, part.jobId, reason ? `${asked}: ${reason}` : asked, { id });
}

/** The issue stands either way. A confirmed return is a second movement, in the stock and in the feed. */
export async function settleReturn(work: UserWork, id: string, status: ReturnOutcome): Promise<Part> {
  const { db, user, now } = work;
  const query = db.selectFrom('partReturns').selectAll().where('id', '=', id);
  const found = await query.executeTakeFirst();
  if (!found) throw notFound('That return');
  const part = await lockPart(work, found.partId);
  const { qty, status: current } = await query.executeTakeFirstOrThrow();
  if (current === status) return loadPart(work, part);
  if (current !== 'asked') throw conflict('return_settled', `This return has already been ${current}.`);

  const { id: partId, jobId, partNumber, description } = part;
  await db.updateTable('partReturns').set({ status }).where('id', '=', id).execute();
  if (status === 'confirmed') {
    await moveStock(work, part, qty);
    const entry = { returnId: id, partId, partNumber, description, qty, by: user.id, at: toIso(now) };
    await appendToFeed(work, jobId, 'returned_part', entry);
  }
  await markDone(work, jobId, [id]);
  await tellTechnician(work, jobId, `Return ${status}: ${describePart({ qty, description })}`);
  return loadPart(work, part);
}
