import { allSet, stateAfterEdit } from '@workshop/core/vhc/review';
import { hasUnsentChanges } from '@workshop/core/report/progress';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { reconcileReports } from '../reports/after-edit';
import { loadItems } from '../vhc/queries';
import { loadVhc } from './load';

/** Call after any change that the customer would see: to an item, its lines or its photos. The job must be locked. */
export async function vhcEdited(work: Work, job: JobRow) {
  const { db } = work;
  const report = await db
    .selectFrom('vhcReports')
    .select(['id', 'state'])
    .where('jobId', '=', job.id)
    .where('state', 'in', ['ready', 'reviewed'])
    .executeTakeFirst();
  if (report) {
    const items = await loadItems(db, job.id);
    const state = stateAfterEdit(report.state, allSet(items));
    await db.updateTable('vhcReports').set({ state }).where('id', '=', report.id).execute();
  }
  await reconcileReports(work, job);
  if (report) await leaveQueueIfUnchanged(work, job);
}

/** A check that is back to what the customer was sent has nothing to review. */
async function leaveQueueIfUnchanged(work: Work, job: JobRow) {
  const vhc = await loadVhc(work, job.id);
  const { id, state, sentAt } = vhc.report;
  if (state !== 'ready' || hasUnsentChanges(vhc)) return;
  await work.db
    .updateTable('vhcReports')
    .set({ state: sentAt ? 'sent' : 'draft' })
    .where('id', '=', id)
    .execute();
}
