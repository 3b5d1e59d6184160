import { randomUUID } from 'node:crypto';
import { openStatuses } from '@workshop/core/api/jobs';
import type { Work } from '../../../platform/work';
import { refitVhcs } from '../../vhc/set-up';
import type { Kind, Row } from '../kind';
import { into, saveAll } from './bulk';
import { registrationField, vehicleFields } from './common-fields';

const fields = { registration: { ...registrationField, identifies: true as const }, ...vehicleFields };

export type VehicleValues = Row<typeof fields>;

export async function findVehicles({ db, dealership }: Work, registrations: string[]) {
  const rows = await db
    .selectFrom('vehicles')
    .selectAll()
    .where('dealershipId', '=', dealership.id)
    .where('registration', 'in', registrations)
    .execute();
  return new Map(rows.map((row) => [row.registration, row]));
}

/** Adds each vehicle to the register, or changes the fields given. */
export async function saveVehicles(work: Work, changes: VehicleValues[]) {
  const register = await findVehicles(
    work,
    changes.map(({ registration }) => registration),
  );
  const blank = {
    make: '',
    model: '',
    colour: null,
    year: null,
    fuelType: null,
    motExpiry: null,
    mileage: null,
  };
  const plans = changes.map((change) => {
    const existing = register.get(change.registration);
    const row = {
      ...(existing ?? { id: randomUUID(), dealershipId: work.dealership.id, ...blank }),
      ...change,
    };
    return { existing, row: { ...row, make: row.make ?? '', model: row.model ?? '' } };
  });
  const outcomes = await saveAll(plans, into(work, 'vehicles', ['dealershipId', 'registration']));
  const edited = plans.filter((_, at) => outcomes[at] === 'updated');
  await refreshOpenJobs(
    work,
    edited.map(({ row }) => row.id),
  );
  return outcomes;
}

/** An open job shows its vehicle's details, and its health check depends on the fuel. */
async function refreshOpenJobs(work: Work, vehicleIds: string[]) {
  if (vehicleIds.length === 0) return;
  const jobs = await work.db
    .selectFrom('jobs')
    .select(['id', 'allocatedTechId', 'sharedWith', 'vehicleId'])
    .where('vehicleId', 'in', vehicleIds)
    .where('status', 'in', openStatuses)
    .execute();
  for (const job of jobs) {
    work.jobChanged(job);
    await refitVhcs(work, job);
  }
}

export const vehicles: Kind<typeof fields, VehicleValues> = {
  fields,
  batchRows: 250,
  sortBy: 'registration',
  begin: () => ({
    identify: (values) => ({ key: values.registration, values }),
    save: (work, entries) =>
      saveVehicles(
        work,
        entries.map(({ key, changed }) => ({ ...changed, registration: key })),
      ),
  }),
};
