import type { Vehicle } from '@workshop/core/api/jobs';
import { MOST_VEHICLE_MATCHES, type VehicleQuery } from '@workshop/core/api/vehicles';
import { normaliseRegistration } from '@workshop/core/vehicles/registration';
import { normaliseVin, SHORTEST_VIN_SEARCH, VIN_LENGTH } from '@workshop/core/vehicles/vin';
import { sql } from 'kysely';
import { conflict } from '../../platform/refusals';
import type { Work } from '../../platform/work';

/** The index of plates leaves out cars with none, and is used only by a query that says so in these words. */
export const hasPlate = sql<boolean>`registration <> ''`;

const indexedEnding = sql<string>`substr(vin, length(vin) - ${sql.lit(SHORTEST_VIN_SEARCH - 1)})`;

const register = ({ db, dealership }: Work) =>
  db.selectFrom('vehicles').selectAll().where('dealershipId', '=', dealership.id).limit(MOST_VEHICLE_MATCHES);

const withPlate = (work: Work, typed: string) =>
  register(work).where(hasPlate).where('registration', '=', normaliseRegistration(typed)).execute();

async function withVinEnding(work: Work, typed: string) {
  const ending = normaliseVin(typed);
  if (ending.length < SHORTEST_VIN_SEARCH) return [];
  if (ending.length >= VIN_LENGTH) return register(work).where('vin', '=', ending).execute();
  return register(work)
    .where(indexedEnding, '=', ending.slice(-SHORTEST_VIN_SEARCH))
    .where('vin', 'is not', null)
    .where('vin', 'like', `%${ending}`)
    .orderBy('vin')
    .execute();
}

export const formerHolders = (work: Work, typed: string): Promise<Vehicle[]> =>
  register(work)
    .where(
      'id',
      'in',
      work.db
        .selectFrom('formerPlates')
        .select('vehicleId')
        .where('dealershipId', '=', work.dealership.id)
        .where('registration', '=', normaliseRegistration(typed)),
    )
    .execute();

/** Takes the surest name given. */
export async function findVehicle(
  work: Work,
  { id, vin, registration }: VehicleQuery,
): Promise<Vehicle | undefined> {
  if (id) return register(work).where('id', '=', id).executeTakeFirst();
  const [first, second] = await (vin ? withVinEnding(work, vin) : withPlate(work, registration ?? ''));
  if (second) throw conflict('several_vehicles', 'Several VINs end in that. Give more of the VIN.');
  return first;
}

/** The vehicle with this plate, then those whose VIN ends in it, then those that once had the plate. */
export async function searchVehicles(work: Work, typed: string): Promise<Vehicle[]> {
  const found = [
    await withPlate(work, typed),
    await withVinEnding(work, typed),
    await formerHolders(work, typed),
  ];
  return [...new Map(found.flat().map((vehicle) => [vehicle.id, vehicle])).values()];
}
