import { erasureMark, indexCustomers, selectKeyed } from '../../platform/customer-keys';
import { fromJson, toJson } from '../../platform/database/columns';
import { customerRedactor, ERASED, redactorFor } from '../../platform/redactor';
import type { AccountErasure, CustomerErasure, Erasure } from '../../platform/tables/privacy';
import type { Work } from '../../platform/work';
import { lockSubject } from '../imports/memory';
import { lockJob } from '../jobs/access';
import { eraseFromJob } from './erase-from-job';
import { redactAnswers } from './stored-answers';
import { redactTypedText } from './typed-text';

export const FORMER_STAFF = 'Former staff';

export const JOBS_CHANGED_AT_ONCE = 12;
const JOBS_SEARCHED_AT_ONCE = 100;

const redactorOf = (erasure: Erasure, anyContact = false) =>
  erasure.of === 'account'
    ? redactorFor(erasure, FORMER_STAFF)
    : customerRedactor(erasure.details, { cars: erasure.cars, anyContact });

export async function clearJobs(
  work: Work,
  erasure: CustomerErasure,
  count = JOBS_CHANGED_AT_ONCE,
): Promise<CustomerErasure> {
  // A running import would otherwise write back its copy of the customer.
  await lockSubject(work, 'jobs');
  const details = new Set(erasure.details);
  for (const id of erasure.toClear.slice(0, count).sort()) {
    for (const detail of await eraseFromJob(work, await lockJob(work, id))) details.add(detail);
  }
  details.delete(ERASED);
  return { ...erasure, details: [...details], toClear: erasure.toClear.slice(count) };
}

/** By these, an import knows the name if the planner puts it into new wording. */
async function leaveMarks(work: Work, jobId: string, details: string[]) {
  const { erasureMarks } = await lockJob(work, jobId);
  const words = details.flatMap((detail) =>
    /[@\d]/.test(detail) ? [] : (detail.match(/[\p{L}\p{M}]{2,}/gu) ?? []),
  );
  const marks = new Set(erasureMarks && fromJson(erasureMarks));
  for (const word of words) marks.add(erasureMark(work.dealership.id, word));
  await work.db
    .updateTable('jobs')
    .set({ erasureMarks: toJson([...marks]) })
    .where('id', '=', jobId)
    .execute();
}

export async function redactJobs(work: Work, erasure: CustomerErasure): Promise<CustomerErasure> {
  await lockSubject(work, 'jobs');
  const jobIds = erasure.toRedact.slice(0, JOBS_CHANGED_AT_ONCE).sort();
  const own = jobIds.filter((id) => erasure.jobIds.includes(id));
  const nearby = jobIds.filter((id) => !own.includes(id));
  for (const id of own) await leaveMarks(work, id, erasure.details);
  for (const id of nearby) await lockJob(work, id);
  await redactTypedText(work, redactorOf(erasure, true), own);
  await redactTypedText(work, redactorOf(erasure), nearby);
  await indexCustomers(work.db, await selectKeyed(work.db).where('id', 'in', jobIds).execute());
  return { ...erasure, toRedact: erasure.toRedact.slice(JOBS_CHANGED_AT_ONCE) };
}

async function searchJobs(work: Work, erasure: AccountErasure, after: string): Promise<AccountErasure> {
  // Asked for one dealership's, SQLite would sort them all for each slice.
  const jobs = await work.db
    .selectFrom('jobs')
    .select(['id', 'dealershipId'])
    .where('id', '>', after)
    .orderBy('id')
    .limit(JOBS_SEARCHED_AT_ONCE)
    .execute();
  const ours = jobs.flatMap(({ id, dealershipId }) => (dealershipId === work.dealership.id ? id : []));
  await redactTypedText(work, redactorOf(erasure), ours);
  // Open screens fetch everything again, and so drop the name.
  if (jobs.length === 0) work.changed('settings');
  return { ...erasure, jobsAfter: jobs.at(-1)?.id ?? null };
}

/** Away from their own cars' jobs, "Sam" is more likely one of the staff. */
const withoutBareNames = (erasure: Erasure): Erasure =>
  erasure.of === 'customer'
    ? { ...erasure, details: erasure.details.filter((detail) => /[\s@\d]/.test(detail)) }
    : erasure;

/** Does one transaction's worth, and returns what is left, if anything. */
export async function nextSlice(work: Work, erasure: Erasure): Promise<Erasure | undefined> {
  let jobIds: string[] | undefined;
  if (erasure.of === 'customer') {
    if (erasure.toClear.length > 0) return clearJobs(work, erasure);
    if (erasure.toRedact.length > 0) return redactJobs(work, erasure);
    jobIds = [...erasure.jobIds, ...erasure.nearbyJobIds];
  } else if (erasure.jobsAfter !== null) {
    return searchJobs(work, erasure, erasure.jobsAfter);
  }
  const answersAfter = await redactAnswers(work, redactorOf(erasure, true), erasure.answersAfter, jobIds);
  if (answersAfter) return { ...erasure, answersAfter };
  await redactTypedText(work, redactorOf(withoutBareNames(erasure)), 'no job');
  return undefined;
}
