import { sql } from 'kysely';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { forgetImportedCustomer } from '../imports/memory';
import { eraseMedia } from '../media/store';
import { linkEmail } from '../reports/email';
import { offersOf } from '../reports/queries';
import { NO_HOLD } from '../reports/send';
import { withdrawLinks } from '../reports/withdraw';
import { ERASED } from '../../platform/redactor';
import { eraseMessages } from './erase-messages';

/** Stops the job's links and their queued mail. Returns the names and addresses that its reports held. */
async function eraseFromReports(work: Work, job: JobRow): Promise<string[]> {
  const { db } = work;
  const offers = await offersOf(db, job.id);
  await withdrawLinks(work, job, 'The customer’s details were erased.');
  const held: (string | null)[] = [];
  for (const { reportId, confirmedName, token } of offers) {
    if (token)
      await db
        .deleteFrom('tasks')
        .where('kind', '=', linkEmail.kind)
        .where(sql`payload`, 'like', `%${token}%`)
        .execute();
    const events = await db
      .selectFrom('reportEvents')
      .select('person')
      .where('reportId', '=', reportId)
      .execute();
    held.push(confirmedName, ...events.map(({ person }) => person));
    await db
      .updateTable('offers')
      .set({ confirmedName: confirmedName && ERASED, videoId: null, email: null })
      .where('reportId', '=', reportId)
      .execute();
    await db
      .updateTable('reportEvents')
      .set({ person: ERASED })
      .where('reportId', '=', reportId)
      .where('person', 'is not', null)
      .execute();
  }
  // A send that was waiting for the video must not go out once the video has gone.
  await db
    .updateTable('vhcReports')
    .set(NO_HOLD)
    .where('jobId', '=', job.id)
    .where('heldRevision', 'is not', null)
    .execute();
  return held.filter((detail) => detail !== null);
}

/** Invoices carry a name and address, and a video greets the customer by name. Photos show only the vehicle. */
async function eraseFiles(work: Work, jobId: string) {
  const files = work.db.selectFrom('media').select(['id', 'storageRef']).where('jobId', '=', jobId);
  await eraseMedia(work, await files.where('kind', '!=', 'photo').execute());
}

/** Returns the names and addresses that it came across. */
export async function eraseFromJob(work: Work, job: JobRow): Promise<string[]> {
  const held = [...(await eraseFromReports(work, job)), ...(await eraseMessages(work, job.id))];
  await eraseFiles(work, job.id);
  await forgetImportedCustomer(work, job);
  return held;
}
