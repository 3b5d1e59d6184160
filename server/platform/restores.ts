import type { Restore } from '@workshop/core/api/accounts';
import { toIso } from '@workshop/core/time/calendar';
import { v5 as uuidv5 } from 'uuid';
import { compiledOnce } from './database/compiled-once';
import type { Database } from './database/open';
import type { Tables } from './tables';

export const selectRestores = (db: Database, dealershipId: string) =>
  db.selectFrom('restores').selectAll().where('dealershipId', '=', dealershipId).orderBy('restoredAt');

export const toRestore = ({ backupTakenAt, restoredAt }: Tables['restores']): Restore => ({
  backupTakenAt: toIso(backupTakenAt),
  restoredAt: toIso(restoredAt),
});

const holdsOn = compiledOnce((db, { id }: { id: string }) =>
  db.selectFrom('restoreHolds').select('id').where('id', '=', id),
);

/** Whether a user, a planner key or a job's link waits for a controller to look it over. */
export const isHeld = async (db: Database, id: string) => (await holdsOn(db, { id })).length > 0;

export async function releaseHold(db: Database, id: string) {
  await db.deleteFrom('restoreHolds').where('id', '=', id).execute();
}

/** The same each time, so that phones' work finds a record that was lost in a restore and has been made again. */
export const lastingId = (...names: (string | number)[]) => uuidv5(JSON.stringify(names), uuidv5.URL);
