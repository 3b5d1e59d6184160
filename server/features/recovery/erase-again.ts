import { Refusal } from '@workshop/core/api/answer';
import { loadDealership } from '../../platform/accounts';
import type { Services } from '../../platform/services';
import { transact, type Work } from '../../platform/work';
import type { ErasureNote } from '../backup/erasure-notes';
import { deleteAccount } from '../privacy/delete-account';
import { finishErasure } from '../privacy/finish';
import { eraseCustomer } from '../privacy/start-erasure';
import { selectStaff, toMember } from '../staff/members';

/** A job or an account that was made after the backup is not in it. */
async function repeat(work: Work, note: ErasureNote) {
  if ('userId' in note) {
    const row = await selectStaff(work).where('id', '=', note.userId).executeTakeFirst();
    if (row) await deleteAccount(work, toMember(row));
    return;
  }
  const jobs = await work.db.selectFrom('jobs').select('id').where('id', 'in', note.jobIds).execute();
  const jobIds = jobs.map(({ id }) => id);
  if (jobIds.length > 0) await eraseCustomer(work, jobIds, []);
}

async function subjectOf({ db }: Services, note: ErasureNote) {
  if ('jobIds' in note) {
    const jobs = await db.selectFrom('jobs').select('plannerRef').where('id', 'in', note.jobIds).execute();
    return `the customer of jobs ${jobs.map(({ plannerRef }) => plannerRef).join(', ')}`;
  }
  const account = db.selectFrom('users').select('email').where('id', '=', note.userId);
  return `the account ${(await account.executeTakeFirstOrThrow()).email}`;
}

/** Repeats each erasure to its end. Returns, in words, whoever could not be erased, such as the backup's only controller. */
export async function eraseAgain(copy: Services, notes: ErasureNote[]): Promise<string[]> {
  const left: string[] = [];
  for (const { id } of await copy.db.selectFrom('dealerships').select('id').execute()) {
    for (const note of notes.filter(({ dealershipId }) => dealershipId === id)) {
      try {
        await transact(copy, { dealership: await loadDealership(copy.db, id) }, (work) => repeat(work, note));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        left.push(await subjectOf(copy, note));
      }
    }
  }
  for (const begun of await copy.db.selectFrom('erasures').select(['id', 'dealershipId']).execute())
    await finishErasure.run(copy, begun, new AbortController().signal, begun.id);
  return left;
}
