import type { VehicleDetails } from '@workshop/core/api/vehicles';
import { laterTapWins, type FieldTaps } from '@workshop/core/time/taps';
import { fromJson, toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { datedJobsOf } from './dated-jobs';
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
async function hasLaterReading(work: Work, job: JobRow) {
  const jobs = await datedJobsOf(work, job.vehicleId);
  const day = jobs.find(({ id }) => id === job.id)?.date ?? job.plannedDate;
  return jobs.some(({ date, mileage }) => date > day && mileage !== null);
}

/** Says whether the register takes the reading too. If so, the job keeps the one that its first reading replaces. */
async function recordMileage(work: Work, job: JobRow, mileage: number) {
  const { db } = work;
  const isLatest = !(await hasLaterReading(work, job));
  const inRegister = db.selectFrom('vehicles').select('mileage').where('id', '=', job.vehicleId);
  await db
    .updateTable('jobs')
    .set({ mileage, ...(isLatest && job.mileage === null && { mileageBefore: inRegister }) })
    .where('id', '=', job.id)
    .execute();
  return isLatest;
}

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
  const isLatest = mileage !== undefined && (await recordMileage(work, job, mileage));
  await saveVehicle(work, { ...details.changes, ...(isLatest && { mileage }) }, job.vehicleId);
}
