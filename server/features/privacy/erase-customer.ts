import { readContact } from '@workshop/core/contact';
import type { UserWork } from '../../platform/http/implement';
import { lockJob } from '../jobs/access';
import { redactorFor } from './redactor';
import { redactTypedText } from './typed-text';

export async function eraseCustomer(work: UserWork, jobIds: string[]) {
  const jobs = [];
  for (const id of [...new Set(jobIds)].sort()) jobs.push(await lockJob(work, id));

  const known = jobs.flatMap((job) => [job.customerFirstName, job.customerContact]);
  const contacts = known.map(readContact);
  const redactor = redactorFor(
    {
      names: [...new Set(known)],
      emails: contacts.flatMap(({ email }) => email ?? []),
      phones: contacts.flatMap(({ phone }) => phone ?? []),
    },
    '[erased]',
  );
  await work.db
    .updateTable('jobs')
    .set({ customerFirstName: '', customerContact: '', customerErasedAt: work.now })
    .where('id', 'in', jobIds)
    .execute();
  await redactTypedText(work, redactor, jobIds);
}
