import { randomUUID } from 'node:crypto';
import type { Part, Readiness } from '@workshop/core/api/parts';
import { partKey } from '@workshop/core/parts/barcode';
import { toIso, toIsoOrNull } from '@workshop/core/time/calendar';
import { describePart, roundQuantity } from '@workshop/core/parts/quantity';
import { sql } from 'kysely';
import type { UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { appendToFeed } from '../feed/append';
import { partNotFound } from '../stock/routes';
import { addNote } from './notes';

type PartRow = Tables['parts'];

export async function loadParts({ db, dealership }: Work, jobId: string): Promise<Part[]> {
  const rows = await db
    .selectFrom('parts')
    .leftJoin('stockItems', (stock) =>
      stock.on('dealershipId', '=', dealership.id).onRef('stockItems.partKey', '=', 'parts.partKey'),
    )
    .selectAll('parts')
    .select('onHand')
    .where('jobId', '=', jobId)
    .orderBy('at')
    .orderBy('parts.partKey')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, issuedAt: toIsoOrNull(row.issuedAt) }));
}

export async function loadPart(work: Work, { id, jobId }: Pick<Part, 'id' | 'jobId'>): Promise<Part> {
  const part = (await loadParts(work, jobId)).find((each) => each.id === id);
  if (!part) throw conflict('id_used', 'That id belongs to another part. Use a new one.');
  return part;
}

/** Read again under its job's lock, so that two people cannot both find it still prepared. */
export async function lockPart(work: UserWork, id: string): Promise<PartRow> {
  const read = async () => {
    const part = await work.db.selectFrom('parts').selectAll().where('id', '=', id).executeTakeFirst();
    if (!part) throw notFound('That part');
    return part;
  };
  await lockJob(work, (await read()).jobId);
  return read();
}

export const announceReadiness = (work: UserWork, jobId: string, status: Readiness, what: string) =>
  addNote(work, jobId, `${status === 'prepared' ? 'Prepared' : 'Not in stock'}: ${what}`);

/** Takes a locked job. */
export async function addPart(
  work: UserWork,
  jobId: string,
  given: { id: string; partNumber: string; qty: number; status?: Readiness },
) {
  const { db, dealership, user } = work;
  const { id, qty, status = 'prepared' } = given;
  const item = await db
    .selectFrom('stockItems')
    .select(['partKey', 'partNumber', 'barcode', 'description'])
    .where('dealershipId', '=', dealership.id)
    .where('partKey', '=', partKey(given.partNumber))
    .executeTakeFirst();
  if (!item) throw partNotFound();
  const added = await db
    .insertInto('parts')
    .values({ ...item, barcode: item.barcode || null, id, jobId, qty, status, at: work.now })
    .onConflict((existing) => existing.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (added && user.role === 'parts') await announceReadiness(work, jobId, status, describePart(added));
  return loadPart(work, { id, jobId });
}

/** Takes the row from `lockPart`. A part that is already issued is left as it is, so stock falls once. */
export async function issuePart(
  work: UserWork,
  part: PartRow,
  { qty = part.qty, remainderId = randomUUID() }: { qty?: number; remainderId?: string },
) {
  if (part.status === 'issued') return;
  const { db, dealership, user, tappedAt } = work;
  await db
    .updateTable('parts')
    .set({ qty, status: 'issued', issuedBy: user.id, issuedAt: tappedAt })
    .where('id', '=', part.id)
    .execute();
  if (qty < part.qty) {
    const remainder = { ...part, id: remainderId, qty: roundQuantity(part.qty - qty) };
    await db
      .insertInto('parts')
      .values(remainder)
      .onConflict((existing) => existing.doNothing())
      .execute();
  }
  const stock = await db
    .updateTable('stockItems')
    .set({ onHand: sql`round(("onHand" - ${qty}) * 1000) / 1000` })
    .where('dealershipId', '=', dealership.id)
    .where('partKey', '=', part.partKey)
    .returning('onHand')
    .executeTakeFirst();
  work.changed('stock');
  const { id: partId, partNumber, description } = part;
  if (stock && stock.onHand < 0) {
    const had = roundQuantity(stock.onHand + qty);
    await addNote(
      work,
      part.jobId,
      `Issued ${describePart({ qty, description })} (${partNumber}) with ${had} on hand. Please check the stock.`,
    );
  }
  const feedEntryId = await appendToFeed(work, part.jobId, 'issued_part', {
    partId,
    partNumber,
    description,
    qty,
    issuedBy: user.id,
    issuedAt: toIso(tappedAt),
  });
  await db.updateTable('parts').set({ feedEntryId }).where('id', '=', part.id).execute();
}
