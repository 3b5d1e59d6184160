import { isOpen } from '@workshop/core/clock/overlay';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { recordEvent } from './events';
import { clearFindings } from './listing';
import { changeMessages, clearCallRequests } from './messages';
import { changeOffer, findOffer, offersOf } from './queries';

/** Stops the report's link, if it has one, and says whether it had. */
export async function stopLink(work: Work, reportId: string, why: string): Promise<boolean> {
  const { token, dealershipId, expiresAt } = (await findOffer(work.db, reportId)) ?? {};
  if (!token || !dealershipId || !expiresAt) return false;
  await changeOffer(work.db, reportId, { token: null });
  if (expiresAt <= work.now) return true;
  await work.db.insertInto('withdrawnLinks').values({ token, dealershipId, expiresAt }).execute();
  await recordEvent(work, reportId, 'withdrawn', { detail: why });
  return true;
}

/** Work that this report offered for a second time stands as the customer last answered it. */
async function restoreEarlierAnswers(work: Work, job: JobRow, reportId: string) {
  const answered = await work.db
    .selectFrom('offeredFindings')
    .select('itemId')
    .where('jobId', '=', job.id)
    .where('supersededBy', '=', reportId)
    .execute();
  const itemIds = answered.map(({ itemId }) => itemId);
  if (itemIds.length > 0) await clearFindings(work, job.id, reportId, itemIds);
}

/** Takes an unconfirmed report back from the customer. If it is never sent again, its findings are followed up. */
async function withdrawReport(work: Work, job: JobRow, reportId: string, why: string) {
  if (!(await stopLink(work, reportId, why))) return;
  if (isOpen(job)) await restoreEarlierAnswers(work, job, reportId);
  await work.db
    .updateTable('vhcReports')
    .set((report) => ({
      state: report
        .case()
        .when('state', '=', 'sent')
        .then('draft' as const)
        .else(report.ref('state'))
        .end(),
      setback: `The customer's link was withdrawn. ${why}`,
    }))
    .where('id', '=', reportId)
    .execute();
}

/** Stops every link of a locked job. Confirmed decisions stand, but the next link will not show what was asked. */
export async function withdrawLinks(work: Work, job: JobRow, why: string) {
  await changeMessages(work.db, job.id, { withdrawn: 1, unanswered: 0 })
    .where('kind', '!=', 'call')
    .execute();
  await clearCallRequests(work.db, job.id);
  for (const { reportId, confirmedAt } of await offersOf(work.db, job.id)) {
    await (confirmedAt ? stopLink(work, reportId, why) : withdrawReport(work, job, reportId, why));
  }
}
