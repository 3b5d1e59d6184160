import { readContact } from '@workshop/core/people/contact';
import { sql } from 'kysely';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { forgetImportedCustomer, lockSubject } from '../imports/memory';
import { lockJob } from '../jobs/access';
import { eraseMedia } from '../media/store';
import { linkEmail } from '../reports/email';
import { offersOf } from '../reports/queries';
import { NO_HOLD } from '../reports/send';
import { withdrawLinks } from '../reports/withdraw';
import { ERASED, redactorFor } from '../../platform/redactor';
import { redactTypedText } from './typed-text';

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

async function eraseFromJob(work: Work, job: JobRow): Promise<string[]> {
  const held = await eraseFromReports(work, job);
  await eraseFiles(work, job.id);
  await forgetImportedCustomer(work, job);
  // Imports leave the customer out of a job that has `customerErasedAt`.
  await work.db
    .updateTable('jobs')
    .set({ customerFirstName: '', customerContact: '', customerErasedAt: work.now })
    .where('id', '=', job.id)
    .execute();
  return [job.customerFirstName, job.customerContact, ...held];
}

/** Decisions, prices, clockings and the vehicle's record stay, as the dealership's account of the work. */
export async function eraseCustomer(work: Work, jobIds: string[]) {
  // A running import would otherwise write back its copy of the customer.
  await lockSubject(work, 'jobs');
  const held = new Set<string>();
  for (const id of [...new Set(jobIds)].sort()) {
    for (const detail of await eraseFromJob(work, await lockJob(work, id))) held.add(detail);
  }
  held.delete(ERASED);
  const contacts = [...held].map(readContact);
  const details = {
    names: [...held],
    emails: contacts.flatMap(({ email }) => email ?? []),
    phones: contacts.flatMap(({ phone }) => phone ?? []),
  };
  await redactTypedText(work, redactorFor(details, ERASED), jobIds);
}
