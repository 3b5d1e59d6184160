import { hash } from 'node:crypto';
import { contactsIn } from '@workshop/core/people/contact';
import { foldName } from '@workshop/core/people/names';
import type { Database } from './database/open';
import { contactWithin } from './redactor';
import type { JobRow } from './tables/jobs';

// Keys and marks are stored, so a change to how they are made needs a migration.

/** Enough to tell numbers apart, and the same with or without a country code. */
const DIGITS_COMPARED = 9;

const keyOf = (dealershipId: string, detail: string) =>
  hash('sha256', dealershipId + detail, 'base64url').slice(0, 12);

export const firstNameKey = (dealershipId: string, name: string) => keyOf(dealershipId, ` ${foldName(name)}`);

export function contactKeys(dealershipId: string, contact: string): string[] {
  const { emails, phones } = contactsIn(contact);
  const details = [...emails, ...phones.map((phone) => phone.slice(-DIGITS_COMPARED))];
  return [...new Set(details.map((detail) => keyOf(dealershipId, detail.toLowerCase())))];
}

type Keyed = Pick<
  JobRow,
  'id' | 'dealershipId' | 'createdAt' | 'customerFirstName' | 'customerContact' | 'description'
> & {
  /** Only an imported past job has these. */
  findings?: string | null;
};

export const selectKeyed = (db: Database) =>
  db
    .selectFrom('jobs')
    .leftJoin('pastJobs', 'pastJobs.jobId', 'jobs.id')
    .select(['id', 'dealershipId', 'createdAt', 'customerFirstName', 'customerContact'])
    .select(['description', 'findings']);

/** An imported past job has no customer, but its wording may say how to reach them. */
export const contactKeysOf = ({ dealershipId, customerContact, description, findings }: Keyed) =>
  contactKeys(
    dealershipId,
    typeof findings === 'string' ? contactWithin(`${description}; ${findings}`) : customerContact,
  );

/** Call it with each job whose customer is new or has changed, or a search will not find them. */
export async function indexCustomers(db: Database, jobs: Keyed[]) {
  if (jobs.length === 0) return;
  const rows = jobs.flatMap((job) => {
    const name = job.customerFirstName ? [firstNameKey(job.dealershipId, job.customerFirstName)] : [];
    return [...name, ...contactKeysOf(job)].map((key) => ({ key, at: job.createdAt, jobId: job.id }));
  });
  const jobIds = jobs.map(({ id }) => id);
  await db.deleteFrom('customerKeys').where('jobId', 'in', jobIds).execute();
  if (rows.length > 0) await db.insertInto('customerKeys').values(rows).execute();
}

/** A migration calls this, so it may read only the columns that existed then. */
export async function indexAllCustomers(db: Database) {
  const after = (id = '') => selectKeyed(db).where('id', '>', id).orderBy('id').limit(500).execute();
  for (let jobs = await after(); jobs.length > 0; jobs = await after(jobs.at(-1)?.id))
    await indexCustomers(db, jobs);
}

/** Stands for one word of an erased name. It is short, so that many words share it. */
export const erasureMark = (dealershipId: string, word: string) =>
  firstNameKey(dealershipId, word).slice(0, 3);
