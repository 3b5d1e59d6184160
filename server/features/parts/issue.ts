import { randomUUID } from 'node:crypto';
import { overlapAdds } from '@workshop/core/parts/issuing';
import { describePart, roundQuantity, totalQuantity } from '@workshop/core/parts/quantity';
import { toIso } from '@workshop/core/time/calendar';
import type { UserWork } from '../../platform/http/implement';
import { appendToFeed } from '../feed/append';
import { addNote, tellBothSides } from './notes';
import { moveStock, type PartRow } from './parts';

const originOf = (part: PartRow) => part.splitFrom ?? part.id;

/** Another row of the same part. An empty one is hidden, but a phone that expects a remainder can issue from it. */
async function splitOff({ db, now }: UserWork, part: PartRow, id: string, qty: number) {
  const row: PartRow = {
    ...part,
    id,
    qty,
    status: part.status === 'issued' ? 'prepared' : part.status,
    issuedBy: null,
    issuedAt: null,
    feedEntryId: null,
    splitFrom: originOf(part),
    removedAt: qty > 0 ? part.removedAt : now,
  };
  await db
    .insertInto('parts')
    .values(row)
    .onConflict((existing) => existing.doNothing())
    .execute();
  return row;
}

async function issueFrom(work: UserWork, part: PartRow, qty: number, remainderId: string) {
  const { db, user, tappedAt } = work;
  const { id: partId, jobId, partNumber, description } = part;
  const feedEntryId = await appendToFeed(work, jobId, 'issued_part', {
    partId,
    partNumber,
    description,
    qty,
    issuedBy: user.id,
    issuedAt: toIso(tappedAt),
  });
  await db
    .updateTable('parts')
    .set({ qty, status: 'issued', issuedBy: user.id, issuedAt: tappedAt, feedEntryId, removedAt: null })
    .where('id', '=', partId)
    .execute();
  if (qty < part.qty) await splitOff(work, part, remainderId, roundQuantity(part.qty - qty));
  const onHand = await moveStock(work, part, -qty);
  if (onHand !== undefined && onHand < 0) {
    const issued = `${describePart({ qty, description })} (${partNumber})`;
    await addNote(
      work,
      jobId,
      `Issued ${issued} with ${roundQuantity(onHand + qty)} on hand. Please check the stock.`,
    );
  }
}

interface Issue {
  qty?: number;
  remainderId?: string;
  actionId?: string;
}

/** Someone issued from this row first, unknown to the caller, who may have been offline. */
async function issueOverlapping(work: UserWork, part: PartRow, given: Issue, remainderId: string) {
  const { qty, actionId } = given;
  const ofJob = await work.db.selectFrom('parts').selectAll().where('jobId', '=', part.jobId).execute();
  const rows = ofJob.filter((row) => originOf(row) === originOf(part) && row.removedAt === null);
  const issuedRows = rows.filter(({ status }) => status === 'issued');
  // With no action id, only its quantity tells a second issue from a second try.
  if (qty === undefined || (!actionId && issuedRows.some((row) => row.qty === qty))) return;

  const left = rows.find(({ status }) => status !== 'issued');
  const issued = totalQuantity(issuedRows);
  const adds = overlapAdds(qty, { issued, left: left?.qty ?? 0 });
  if (adds > 0)
    await issueFrom(work, left ?? (await splitOff(work, part, randomUUID(), adds)), adds, remainderId);
  await splitOff(work, part, remainderId, 0);
  await tellBothSides(
    work,
    part.jobId,
    `${work.user.displayName} issued ${describePart({ ...part, qty })} when ${issued} had already been issued. ` +
      `That is recorded as ${roundQuantity(issued + adds)} in all. Please check it against what was fitted.`,
  );
}

/** Takes the row from `lockPart`. A part that was fitted is recorded, whatever has become of its row meanwhile. */
export async function issuePart(work: UserWork, part: PartRow, given: Issue) {
  const { qty = part.qty, remainderId = randomUUID() } = given;
  if (part.status === 'issued') return issueOverlapping(work, part, given, remainderId);
  await issueFrom(work, part, qty, remainderId);
  if (part.removedAt === null) return;
  await tellBothSides(
    work,
    part.jobId,
    `${work.user.displayName} issued ${describePart({ ...part, qty })}, which was no longer on this job. It is recorded as issued.`,
  );
}
