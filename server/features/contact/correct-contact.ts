import { isOut } from '@workshop/core/report/progress';
import { fromJson } from '../../platform/database/columns';
import type { Work } from '../../platform/work';
import { changeJob } from '../planning/write';
import { reconcileReports } from '../reports/after-edit';
import { emailLink } from '../reports/email';
import { publish, retireLinks, sendRecordLink } from '../reports/publish';
import { findOffer, type JobReport } from '../reports/queries';

/** Changes the job's contact and sends what is out, or else what was agreed, there on a new link. */
export async function correctContact(work: Work, { job, reports }: JobReport, contact: string) {
  if (contact === job.customerContact) return;
  const { db } = work;
  const report = reports.findLast((each) => isOut(each) || each.confirmedAt);
  const change = () => changeJob(work, job, { customerContact: contact });
  if (!report) return void (await change());
  if (report.confirmedAt) return sendRecordLink(work, await change(), report.id);

  const progress = await db
    .selectFrom('vhcReports')
    .select(['state', 'sendBackNote', 'heldRevision', 'heldBy'])
    .where('id', '=', report.id)
    .executeTakeFirstOrThrow();
  const corrected = await change();
  const sent = await findOffer(db, report.id);
  if (!sent) return;
  const frozen = { offer: fromJson(sent.content), videoId: sent.videoId };
  await retireLinks(work, corrected);
  await emailLink(work, corrected, report.id, await publish(work, corrected, report.id, frozen));
  // A newer version may be in review or waiting for its video, and that is not what has just gone out.
  await db.updateTable('vhcReports').set(progress).where('id', '=', report.id).execute();
  await reconcileReports(work, corrected);
}
