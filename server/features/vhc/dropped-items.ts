import type { Database } from '../../platform/database/open';

const columns = ['id', 'jobId', 'templateId', 'key', 'position', 'group', 'label', 'unit'] as const;

/** Sets aside a locked job's items that have none of these keys, so that what a phone has recorded on one can still land. */
export async function dropItems(db: Database, jobId: string, keptKeys: string[]) {
  const rows = await db
    .deleteFrom('vhcItems')
    .where('jobId', '=', jobId)
    .$if(keptKeys.length > 0, (items) => items.where('key', 'not in', keptKeys))
    .returning(columns)
    .execute();
  if (rows.length > 0) await db.insertInto('droppedVhcItems').values(rows).execute();
}

/** Puts back a locked job's dropped items: those with these ids, or all of them. */
export async function restoreItems(db: Database, jobId: string, ids?: string[]) {
  if (ids?.length === 0) return;
  const dropped = db.deleteFrom('droppedVhcItems').where('jobId', '=', jobId);
  const rows = await (ids ? dropped.where('id', 'in', ids) : dropped).returning(columns).execute();
  if (rows.length > 0) await db.insertInto('vhcItems').values(rows).execute();
}

/** The job that an item belongs to, dropped or not. */
export async function jobIdOfItem(db: Database, id: string): Promise<string | undefined> {
  const idsIn = (table: 'vhcItems' | 'droppedVhcItems') =>
    db.selectFrom(table).select('jobId').where('id', '=', id);
  return (await idsIn('vhcItems').unionAll(idsIn('droppedVhcItems')).executeTakeFirst())?.jobId;
}
