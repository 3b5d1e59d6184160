import { MOST_JOBS_ERASED, type Customer } from '@workshop/core/api/privacy';
import { foldName } from '@workshop/core/people/names';
import { sql } from 'kysely';
import { contactKeys, contactKeysOf, firstNameKey } from '../../platform/customer-keys';
import type { Work } from '../../platform/work';
import { searchVehicles } from '../vehicles/find';
import { customersAmong } from './same-customer';

const MOST_CUSTOMERS = 50;
const MOST_JOBS_BY_NAME = 100;
/** From a job to its car and contacts, and from those jobs to theirs. */
const STEPS_FOLLOWED = 3;
const MOST_JOBS_FOLLOWED = 1500;

/** The dealership is checked afterwards, or SQLite would start from all of its jobs. */
async function loadJobs({ db, dealership }: Work, ids: string[]) {
  if (ids.length === 0) return [];
  const jobs = await db
    .selectFrom('jobs')
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .leftJoin('pastJobs', 'pastJobs.jobId', 'jobs.id')
    .select(['jobs.id', 'jobs.dealershipId', 'createdAt', 'plannerRef', 'plannedDate', 'description'])
    .select(['customerFirstName', 'customerContact', 'customerErasedAt'])
    .select(['vehicleId', 'registration', 'vin', 'reference', 'findings'])
    .select((job) =>
      job
        .selectFrom('offers')
        .select('reportId')
        .whereRef('offers.jobId', '=', 'jobs.id')
        .whereRef('confirmedAt', '>', 'customerErasedAt')
        .where('customerErasedAt', 'is not', null)
        .limit(1)
        .as('confirmedSince'),
    )
    .where('jobs.id', 'in', ids)
    .execute();
  return jobs
    .filter((job) => job.dealershipId === dealership.id)
    .map((job) => ({
      name: foldName(job.customerFirstName),
      contacts: contactKeysOf(job),
      imported: job.reference !== null,
      // An erased job comes up again if details were given for it afterwards.
      erased:
        job.customerErasedAt !== null &&
        !(job.customerFirstName || job.customerContact || job.confirmedSince),
      ...job,
    }));
}

type FoundJob = Awaited<ReturnType<typeof loadJobs>>[number];

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

async function withKeys({ db }: Work, keys: string[], most = MOST_JOBS_ERASED) {
  if (keys.length === 0) return [];
  const keyed = db.selectFrom('customerKeys').select('jobId as id').where('key', 'in', keys);
  return idsOf(await keyed.orderBy('at', 'desc').limit(most).execute());
}

async function ofVehicles({ db }: Work, vehicleIds: string[]) {
  if (vehicleIds.length === 0) return [];
  return idsOf(
    await db
      .selectFrom('jobs')
      .select('id')
      .where('vehicleId', 'in', vehicleIds)
      .limit(MOST_JOBS_FOLLOWED)
      .execute(),
  );
}

async function withNumber({ db }: Work, number: string) {
  const wanted = sql`lower(${number})`;
  const imported = db
    .selectFrom('pastJobs')
    .select('jobId as id')
    .where(sql`lower(reference)`, '=', wanted);
  const own = db
    .selectFrom('jobs')
    .select('id')
    .where(sql`lower("plannerRef")`, '=', wanted);
  return idsOf(await own.unionAll(imported).execute());
}

async function matching(work: Work, search: string) {
  const { id } = work.dealership;
  const ids = [
    ...(await withKeys(work, contactKeys(id, search))),
    ...(await ofVehicles(work, idsOf(await searchVehicles(work, search)))),
    ...(await withNumber(work, search)),
  ];
  // "Mary Jo Example" may be stored as Mary, or as Mary Jo.
  for (const words = foldName(search).split(' '); words[0]; words.pop())
    ids.push(...(await withKeys(work, [firstNameKey(id, words.join(' '))], MOST_JOBS_BY_NAME)));
  return loadJobs(work, ids);
}

async function withRelated(work: Work, matches: FoundJob[]): Promise<FoundJob[]> {
  const seen = new Set(idsOf(matches));
  const unseen = (keys: string[]) => keys.filter((key) => !seen.has(key) && seen.add(key));
  const all = [...matches];
  for (let step = 0, latest = matches; step < STEPS_FOLLOWED && all.length < MOST_JOBS_FOLLOWED; step++) {
    const byContact = await withKeys(
      work,
      unseen(latest.flatMap(({ contacts }) => contacts)),
      MOST_JOBS_FOLLOWED,
    );
    const byCar = await ofVehicles(work, unseen(latest.map(({ vehicleId }) => vehicleId)));
    latest = await loadJobs(work, unseen([...byContact, ...byCar]));
    all.push(...latest);
  }
  return all.sort((a, b) => b.plannedDate.localeCompare(a.plannedDate));
}

const present = (jobs: FoundJob[]): Customer => ({
  firstName: jobs.find((job) => job.customerFirstName)?.customerFirstName ?? '',
  contact: jobs
    .map((job) => job.customerContact)
    .reduce((best, each) => (each.length > best.length ? each : best)),
  erased: jobs.every(({ erased }) => erased),
  jobs: jobs
    .slice(0, MOST_JOBS_ERASED)
    .map(({ id, reference, plannerRef, registration, vin, plannedDate, imported }) => ({
      id,
      plannerRef: reference ?? plannerRef,
      registration,
      vin,
      plannedDate,
      imported,
    })),
});

export async function findCustomers(work: Work, search: string, withErased: boolean): Promise<Customer[]> {
  const matches = await matching(work, search);
  const jobs = (await withRelated(work, matches)).filter(({ erased }) => !erased);
  const customers = customersAmong(jobs, matches).slice(0, MOST_CUSTOMERS);
  const erased = matches.filter((job) => job.erased);
  return [...customers, ...(withErased && erased.length > 0 ? [erased] : [])].map(present);
}
