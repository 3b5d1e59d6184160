import { randomUUID } from 'node:crypto';
import type { Vehicle } from '@workshop/core/api/jobs';
import { normaliseRegistration } from '@workshop/core/vehicles/registration';
import type { Work } from '../../platform/work';
import { refitVhcs } from '../vhc/set-up';

export type VehicleFields = Pick<Vehicle, 'registration'> & Partial<Omit<Vehicle, 'id'>>;

/** Adds the vehicle to the dealership's register, or changes only the fields given. */
export async function saveVehicle(work: Work, given: VehicleFields): Promise<Vehicle> {
  const { db, dealership } = work;
  const fields = { ...given, registration: normaliseRegistration(given.registration) };
  const vehicle = await db
    .insertInto('vehicles')
    .values({
      ...fields,
      id: randomUUID(),
      dealershipId: dealership.id,
      make: given.make ?? '',
      model: given.model ?? '',
    })
    .onConflict((existing) => existing.columns(['dealershipId', 'registration']).doUpdateSet(fields))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (given.fuelType) await refitVhcs(work, { vehicleId: vehicle.id });
  return vehicle;
}
