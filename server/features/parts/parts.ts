import type { Part, Readiness } from '@workshop/core/api/parts';
import { partKey } from '@workshop/core/parts/barcode';
import { toIsoOrNull } from '@workshop/core/time/calendar';
import { sql } from 'kysely';
import type { UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { partNotFound } from '../stock/routes';

export type PartRow = Tables['parts'];

export async function loadParts({ db, dealership }: Work, jobId: string): Promise<Part[]> {
  const rows = await db
    .selectFrom('parts')
    .leftJoin('stockItems', (stock) =>
      stock.on('dealershipId', '=', dealership.id).onRef('stockItems.partKey', '=', 'parts.partKey'),
    )
    .selectAll('parts')
    .select('onHand')
    .where('jobId', '=', jobId)
    .where('removedAt', 'is', null)
    .orderBy('at')
    .orderBy('parts.partKey')
    .orderBy('id')
    .execute();
  const returns = await db
    .selectFrom('partReturns')
    .selectAll()
    .where('jobId', '=', jobId)
    .orderBy('at')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    issuedAt: toIsoOrNull(row.issuedAt),
    returns: returns.filter(({ partId }) => partId === row.id),
  }));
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

/** Takes a locked job. Gives the new row, or nothing for a repeat. */
export async function addPart(
  work: UserWork,
  jobId: string,
  given: { id: string; partNumber: string; qty: number; status?: Readiness },
) {
  const { db, dealership } = work;
  const { id, qty, status = 'prepared' } = given;
  const item = await db
    .selectFrom('stockItems')
    .select(['partKey', 'partNumber', 'barcode', 'description'])
    .where('dealershipId', '=', dealership.id)
    .where('partKey', '=', partKey(given.partNumber))
    .executeTakeFirst();
  if (!item) throw partNotFound();
  return db
    .insertInto('parts')
    .values({ ...item, barcode: item.barcode || null, id, jobId, qty, status, at: work.now })
    .onConflict((existing) => existing.doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Lowers or raises the quantity on hand, and gives the new one if the part is in the stock list. */
export async function moveStock(work: Work, { partKey }: PartRow, by: number) {
  const stock = await work.db
    .updateTable('stockItems')
    .set({ onHand: sql`round(("onHand" + ${by}) * 1000) / 1000` })
    .where('dealershipId', '=', work.dealership.id)
    .where('partKey', '=', partKey)
    .returning('onHand')
    .executeTakeFirst();
  work.changed('stock');
  return stock?.onHand;
}
