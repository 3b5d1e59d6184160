import { isOut } from '@workshop/core/report/progress';
import { fromJson } from '../../platform/database/columns';
import type { Work } from '../../platform/work';
import { changeJob } from '../planning/write';
import { emailLink } from '../reports/email';
import { publish } from '../reports/freeze';
import { findOffer, type JobReport } from '../reports/queries';

/** Changes the job's contact and, if the report is out, sends the same offer there on a new link. */
export async function correctContact(work: Work, { job, report }: JobReport, contact: string) {
  if (contact === job.customerContact) return;
  const { db } = work;
  const progress = await db
    .selectFrom('vhcReports')
    .select(['state', 'sendBackNote', 'heldRevision', 'heldBy'])
    .where('id', '=', report.id)
    .executeTakeFirstOrThrow();
  const corrected = await changeJob(work, job, { customerContact: contact });
  const sent = isOut(report) && (await findOffer(db, report.id));
  if (!sent) return;
  const frozen = { offer: fromJson(sent.content), videoId: sent.videoId };
  await emailLink(work, corrected, report.id, await publish(work, corrected, report.id, frozen));
  // A newer version may be in review or waiting for its video, and that is not what has just gone out.
  await db.updateTable('vhcReports').set(progress).where('id', '=', report.id).execute();
}
