import { randomUUID } from 'node:crypto';
import { loadDealership } from '../../platform/accounts';
import { fromJson, toJson } from '../../platform/database/columns';
import { emptyWriteAheadLog } from '../../platform/database/empty-log';
import { inSlices } from '../../platform/database/in-slices';
import type { Erasure } from '../../platform/tables/privacy';
import { addTask, type Task } from '../../platform/tasks';
import { transact, type Work } from '../../platform/work';
import { nextSlice } from './slices';

/** Progress is saved with each slice, so after a kill the erasure carries on from where it was. */
async function advance(work: Work, id: string): Promise<boolean> {
  const { db } = work;
  const row = await db
    .selectFrom('erasures')
    .select('state')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const rest = row && (await nextSlice(work, fromJson(row.state)));
  if (rest)
    await db
      .updateTable('erasures')
      .set({ state: toJson(rest) })
      .where('id', '=', id)
      .execute();
  else await db.deleteFrom('erasures').where('id', '=', id).execute();
  return rest !== undefined;
}

/** The person's details are not in its payload, which is still stored when the log is emptied. */
export const finishErasure: Task<{ id: string; dealershipId: string }> = {
  kind: 'finish-erasure',
  maxTries: Infinity,
  async run(services, { id, dealershipId }, stopping) {
    const dealership = await loadDealership(services.db, dealershipId);
    await inSlices(stopping, () => transact(services, { dealership }, (work) => advance(work, id)));
    await emptyWriteAheadLog(services, stopping);
  },
  giveUp: async () => undefined,
};

export async function finishLater(work: Work, erasure: Erasure) {
  const names = { id: randomUUID(), dealershipId: work.dealership.id };
  await work.db
    .insertInto('erasures')
    .values({ ...names, state: toJson(erasure) })
    .execute();
  await addTask(work, finishErasure, names);
}
