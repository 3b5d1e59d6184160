import { allSet, stateAfterEdit } from '@workshop/core/vhc/review';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { reconcileReports } from '../reports/after-edit';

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
    const items = await db.selectFrom('vhcItems').select('status').where('jobId', '=', job.id).execute();
    const state = stateAfterEdit(report.state, allSet(items));
    await db.updateTable('vhcReports').set({ state }).where('id', '=', report.id).execute();
  }
  await reconcileReports(work, job);
}
