import { foldName } from '@workshop/core/people/names';
import { invalidField, notFound } from '../../platform/refusals';
import type { CustomerErasure } from '../../platform/tables/privacy';
import { addTask } from '../../platform/tasks';
import type { Work } from '../../platform/work';
import { noteErasure } from '../backup/erasure-notes';
import { lockSubject } from '../imports/memory';
import { finishLater } from './finish';
import { clearJobs, JOBS_CHANGED_AT_ONCE, redactJobs } from './slices';

/** Redacting slows with the square of this. */
const MOST_DETAILS = 100;

/** These jobs and every other of their cars, latest first. */
const jobsOfCars = ({ db }: Work, jobIds: string[]) =>
  db
    .selectFrom('jobs')
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .select(['jobs.id', 'jobs.dealershipId', 'customerFirstName', 'customerContact', 'make', 'model'])
    .where('vehicleId', 'in', db.selectFrom('jobs').select('vehicleId').where('id', 'in', jobIds))
    .orderBy('plannedDate', 'desc')
    .execute();

/** Those with a link that works, or a send that is waiting to go. */
async function reachingCustomer({ db, now }: Work, jobIds: string[]) {
  const rows = await db
    .selectFrom('offers')
    .select('jobId')
    .where('jobId', 'in', jobIds)
    .where('expiresAt', '>', now)
    .union(
      db
        .selectFrom('vhcReports')
        .select('jobId')
        .where('jobId', 'in', jobIds)
        .where('heldRevision', 'is not', null),
    )
    .execute();
  return rows.map(({ jobId }) => jobId);
}

/**
 * The name, the contact and the links go at once, and for most customers so does all that a screen shows. Decisions,
 * prices, clockings and the vehicle's record stay, as the dealership's account of the work.
 */
export async function eraseCustomer(work: Work, given: string[], otherNames: string[]) {
  const { db, dealership, now } = work;
  await lockSubject(work, 'jobs');
  const wanted = new Set(given);
  const jobs = await jobsOfCars(work, given);
  const own = jobs.filter(({ id, dealershipId }) => wanted.has(id) && dealershipId === dealership.id);
  if (own.length < wanted.size) throw notFound('That job');
  const details = [
    ...otherNames,
    ...own.flatMap((job) => [job.customerFirstName, job.customerContact]),
  ].filter(Boolean);
  const names = new Set(details.map(foldName));
  if (names.size > MOST_DETAILS)
    throw invalidField(
      'jobIds',
      `These jobs have over ${MOST_DETAILS} names and contacts. Erase one customer at a time.`,
    );
  // A namesake who has had the same car keeps their own name.
  const nearby = jobs.filter((job) => !wanted.has(job.id) && !names.has(foldName(job.customerFirstName)));
  const [jobIds, nearbyJobIds] = [own.map(({ id }) => id), nearby.map(({ id }) => id)];

  // Imports leave the customer out of a job that has `customerErasedAt`.
  await db
    .updateTable('jobs')
    .set({ customerFirstName: '', customerContact: '', customerErasedAt: now })
    .where('id', 'in', jobIds)
    .execute();
  await db.deleteFrom('customerKeys').where('jobId', 'in', jobIds).execute();
  await addTask(work, noteErasure, { dealershipId: dealership.id, jobIds });

  const urgent = await reachingCustomer(work, jobIds);
  const erasure: CustomerErasure = {
    of: 'customer',
    details: [...new Set(details)],
    cars: [...new Map(jobs.map(({ make, model }) => [`${make} ${model}`, { make, model }])).values()],
    jobIds,
    nearbyJobIds,
    toClear: [...new Set([...urgent, ...jobIds])],
    toRedact: [...jobIds, ...nearbyJobIds],
  };
  const begun = await clearJobs(work, erasure, Math.max(urgent.length, JOBS_CHANGED_AT_ONCE));
  await finishLater(work, begun.toClear.length > 0 ? begun : await redactJobs(work, begun));
}
