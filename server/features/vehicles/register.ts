import type { VehicleDetails } from '@workshop/core/api/vehicles';
import { laterTapWins, type FieldTaps } from '@workshop/core/time/taps';
import { fromJson, toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { saveVehicle } from './save';

async function lockTaps({ db }: Work, vehicleId: string): Promise<FieldTaps> {
  const { taps } = await db
    .insertInto('vehicleTaps')
    .values({ vehicleId, taps: toJson({}) })
    .onConflict((existing) => existing.column('vehicleId').doUpdateSet({ vehicleId }))
    .returning('taps')
    .executeTakeFirstOrThrow();
  return fromJson(taps);
}

/** Correcting an old visit's reading must not wind the register back. */
const hasLaterReading = ({ db }: Work, job: JobRow) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('vehicleId', '=', job.vehicleId)
    .where('plannedDate', '>', job.plannedDate)
    .where('mileage', 'is not', null)
    .executeTakeFirst();

export async function saveJobVehicle(
  work: UserWork,
  jobId: string,
  given: Partial<VehicleDetails & { mileage: number }>,
) {
  const { db } = work;
  const job = await lockJob(work, jobId);
  const { make, model, colour, year, fuelType, motExpiry } = given;
  const details = laterTapWins(
    { make, model, colour, year, fuelType, motExpiry },
    await lockTaps(work, job.vehicleId),
    work.tappedAt,
  );
  const reading = laterTapWins({ [job.id]: given.mileage }, details.taps, work.tappedAt);
  await db
    .updateTable('vehicleTaps')
    .set({ taps: toJson(reading.taps) })
    .where('vehicleId', '=', job.vehicleId)
    .execute();

  const mileage = reading.changes[job.id];
  if (mileage !== undefined) await db.updateTable('jobs').set({ mileage }).where('id', '=', job.id).execute();
  const isLatest = mileage !== undefined && !(await hasLaterReading(work, job));
  await saveVehicle(work, { ...details.changes, ...(isLatest && { mileage }) }, job.vehicleId);
}
