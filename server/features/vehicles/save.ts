import { openStatuses, type Vehicle } from '@workshop/core/api/jobs';
import { dayAt } from '@workshop/core/time/calendar';
import { plateOf } from '@workshop/core/vehicles/registration';
import { vinOf } from '@workshop/core/vehicles/vin';
import { sql } from 'kysely';
import type { VehicleRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { refitVhcs } from '../vhc/set-up';
import { mergeTyreSizes } from '../vhc/tyre-sizes';
import { Identities, type Sighting } from './identity';
import { hasPlate } from './find';

export type VehicleFields = Omit<Sighting, 'currentId' | 'seenOn' | 'ifNew'>;

export interface SavedVehicle {
  vehicle: Vehicle;
  outcome: 'created' | 'updated' | 'unchanged';
}

const differences = (before: VehicleRow, after: VehicleRow) =>
  (Object.keys(after) as (keyof VehicleRow)[]).filter((name) => before[name] !== after[name]);

/** Every stored vehicle that the sightings could mean. */
async function readCandidates({ db, dealership }: Work, sightings: Sighting[]) {
  const platesOf = (some: Sighting[]) =>
    some.flatMap(({ registration }) => plateOf(registration ?? '') || []);
  const pastPlates = platesOf(sightings.filter(({ seenOn }) => seenOn));
  const formerPlates =
    pastPlates.length === 0
      ? []
      : await db
          .selectFrom('formerPlates')
          .selectAll()
          .where('dealershipId', '=', dealership.id)
          .where('registration', 'in', pastPlates)
          .execute();
  const all = db.selectFrom('vehicles').selectAll();
  const ours = all.where('dealershipId', '=', dealership.id);
  const plates = platesOf(sightings);
  const vins = sightings.flatMap(({ vin }) => vinOf(vin ?? '') ?? []);
  const ids = [
    ...sightings.flatMap(({ currentId }) => currentId ?? []),
    ...formerPlates.map(({ vehicleId }) => vehicleId),
  ];
  const stored = [
    plates.length > 0 ? await ours.where(hasPlate).where('registration', 'in', plates).execute() : [],
    vins.length > 0 ? await ours.where('vin', 'in', vins).execute() : [],
    ids.length > 0 ? await all.where('id', 'in', ids).execute() : [],
  ].flat();
  return { stored: new Map(stored.map((row) => [row.id, row])), formerPlates };
}

async function mergeVehicle(work: Work, id: string, into: string) {
  const { db } = work;
  await mergeTyreSizes(work, id, into);
  for (const table of ['jobs', 'formerPlates'] as const) {
    await db.updateTable(table).set({ vehicleId: into }).where('vehicleId', '=', id).execute();
  }
  await db.deleteFrom('vehicleTaps').where('vehicleId', '=', id).execute();
  await db.deleteFrom('vehicles').where('id', '=', id).execute();
}

/** An open job shows its vehicle's details, and its health check depends on the fuel. */
async function refreshOpenJobs(work: Work, vehicleIds: string[]) {
  if (vehicleIds.length === 0) return;
  const jobs = await work.db
    .selectFrom('jobs')
    .selectAll()
    .where('vehicleId', 'in', vehicleIds)
    .where('status', 'in', openStatuses)
    .execute();
  for (const job of jobs) {
    work.jobChanged(job);
    await refitVhcs(work, job);
  }
}

/** Writes only the columns that differ, so that a detail typed at the same moment is not undone. */
async function writeChanges(work: Work, stored: Map<string, VehicleRow>, identities: Identities) {
  const { db } = work;
  const changes = [...identities.vehicles.values()].flatMap((row) => {
    const before = stored.get(row.id);
    const columns = before ? differences(before, row) : [];
    return before && columns.length === 0 ? [] : { row, columns };
  });
  const merged = [...identities.merged.keys()].filter((id) => stored.has(id));
  // A plate or VIN is unique, so whoever had it lets go before another takes it.
  const renamed = changes.filter(({ columns }) => columns.includes('registration')).map(({ row }) => row.id);
  if (renamed.length > 0)
    await db.updateTable('vehicles').set({ registration: '' }).where('id', 'in', renamed).execute();
  if (merged.length > 0)
    await db.updateTable('vehicles').set({ registration: '', vin: null }).where('id', 'in', merged).execute();

  for (const group of new Set(changes.map(({ columns }) => columns.join()))) {
    const rows = changes.filter(({ columns }) => columns.join() === group).map(({ row }) => row);
    const insert = db.insertInto('vehicles').values(rows);
    const updates = Object.fromEntries(group.split(',').map((name) => [name, sql.ref(`excluded.${name}`)]));
    await (
      group ? insert.onConflict((existing) => existing.column('id').doUpdateSet(updates)) : insert
    ).execute();
  }
  for (const id of merged) await mergeVehicle(work, id, identities.get(id).id);
  const givenUp = identities.platesGivenUp.map((plate) => ({
    ...plate,
    vehicleId: identities.get(plate.vehicleId).id,
  }));
  if (givenUp.length > 0) await db.insertInto('formerPlates').values(givenUp).execute();

  const edited = changes.filter(({ columns }) => columns.length > 0).map(({ row }) => row.id);
  await refreshOpenJobs(work, [...edited, ...merged.map((id) => identities.get(id).id)]);
}

/** Reads the vehicles that the sightings could mean, lets `edit` change them, and writes the result. */
export async function editRegister<Result>(
  work: Work,
  sightings: Sighting[],
  edit: (identities: Identities, stored: Map<string, VehicleRow>) => Result,
): Promise<Result> {
  const { stored, formerPlates } = await readCandidates(work, sightings);
  const today = dayAt(work.now, work.dealership.timeZone);
  const identities = new Identities(work.dealership.id, today, [...stored.values()], formerPlates);
  const result = edit(identities, stored);
  await writeChanges(work, stored, identities);
  return result;
}

function outcomeOf(before: VehicleRow | undefined, after: VehicleRow): SavedVehicle['outcome'] {
  if (!before) return 'created';
  return differences(before, after).some((name) => name !== 'plateSeenOn') ? 'updated' : 'unchanged';
}

/** Finds or adds each sighting's vehicle in the dealership's register, and changes only the fields given. */
export const saveVehicles = (work: Work, sightings: Sighting[]): Promise<SavedVehicle[]> =>
  editRegister(work, sightings, (identities, stored) =>
    sightings
      .map((sighting) => identities.record(sighting).id)
      // A later sighting may have joined an earlier one's vehicle to another.
      .map((id) => identities.get(id))
      .map((vehicle) => ({ vehicle, outcome: outcomeOf(stored.get(vehicle.id), vehicle) })),
  );

/** `currentId` is the vehicle that the job has now, which it keeps unless `given` names another car. */
export async function saveVehicle(work: Work, given: VehicleFields, currentId?: string): Promise<Vehicle> {
  const [saved] = await saveVehicles(work, [{ ...given, currentId }]);
  if (!saved) throw new Error('A vehicle was not saved');
  return saved.vehicle;
}
