import type { Customer } from '@workshop/core/api/privacy';
import { readContact } from '@workshop/core/people/contact';
import type { Work } from '../../platform/work';
import { searchVehicles } from '../vehicles/find';

const MOST_CUSTOMERS = 50;

const nationalNumber = (phone: string | null) => phone?.replace(/^(\+44|0)/, '');

/** There is no customer record: jobs are one customer's if they share a first name and a contact, or failing that a vehicle. */
export async function findCustomers(work: Work, search: string): Promise<Customer[]> {
  const { db, dealership } = work;
  const jobs = await db
    .selectFrom('jobs')
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .select(['jobs.id', 'plannerRef', 'plannedDate', 'customerFirstName', 'customerContact'])
    .select(['vehicleId', 'registration', 'vin'])
    .where('jobs.dealershipId', '=', dealership.id)
    // An erased job comes up again if details were given for it afterwards.
    .where((job) =>
      job.or([
        job('customerErasedAt', 'is', null),
        job('customerFirstName', '!=', ''),
        job('customerContact', '!=', ''),
        job.exists(
          job
            .selectFrom('offers')
            .select('reportId')
            .whereRef('jobId', '=', 'jobs.id')
            .whereRef('confirmedAt', '>', 'customerErasedAt'),
        ),
      ]),
    )
    .orderBy('plannedDate', 'desc')
    .execute();

  const wanted = search.toLowerCase();
  const digits = /^[\d\s()+.-]+$/.test(search) ? nationalNumber(readContact(search).phone) : undefined;
  const vehicleIds = (await searchVehicles(work, search)).map(({ id }) => id);
  const matches = (job: (typeof jobs)[number]) =>
    vehicleIds.includes(job.vehicleId) ||
    job.plannerRef.toLowerCase() === wanted ||
    `${wanted} `.startsWith(`${job.customerFirstName.toLowerCase()} `) ||
    (wanted.includes('@') && job.customerContact.toLowerCase().includes(wanted)) ||
    (digits && job.customerContact.replace(/\D/g, '').includes(digits));

  const customerOf = ({ customerFirstName, customerContact, vehicleId }: (typeof jobs)[number]) =>
    `${customerFirstName} ${customerContact.replace(/\s/g, '') || vehicleId}`.toLowerCase();

  const found = new Map<string, Customer>();
  for (const job of jobs.filter(matches)) {
    if (found.size === MOST_CUSTOMERS) break;
    found.set(customerOf(job), { firstName: job.customerFirstName, contact: job.customerContact, jobs: [] });
  }
  for (const job of jobs) found.get(customerOf(job))?.jobs.push(job);
  return [...found.values()];
}
