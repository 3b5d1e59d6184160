import type { TyreSizes } from '@workshop/core/api/vhc-records';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';

export async function loadTyreSizes({ db }: Work, jobId: string): Promise<TyreSizes | null> {
  const row = await db
    .selectFrom('jobs')
    .innerJoin('vehicleTyres', 'vehicleTyres.vehicleId', 'jobs.vehicleId')
    .select(['front', 'rear', 'vehicleTyres.jobId'])
    .where('jobs.id', '=', jobId)
    .executeTakeFirst();
  return row ? { front: row.front, rear: row.rear, fromEarlierVisit: row.jobId !== jobId } : null;
}

/** The sizes that were entered last stand, whatever the order in which they arrive. */
export const rememberTyreSizes = ({ db }: Work, row: Tables['vehicleTyres']) =>
  db
    .insertInto('vehicleTyres')
    .values(row)
    .onConflict((existing) =>
      existing.column('vehicleId').doUpdateSet(row).where('vehicleTyres.tappedAt', '<=', row.tappedAt),
    )
    .execute();

export async function mergeTyreSizes(work: Work, vehicleId: string, into: string) {
  const row = await work.db
    .deleteFrom('vehicleTyres')
    .where('vehicleId', '=', vehicleId)
    .returningAll()
    .executeTakeFirst();
  if (row) await rememberTyreSizes(work, { ...row, vehicleId: into });
}
