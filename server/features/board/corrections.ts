import type { Request } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { forgetImportedJob } from '../imports/memory';
import { storedLines, workedLines } from '../jobs/lines';
import { numberTaken } from '../planning/write';
import { saveVehicle } from '../vehicles/save';

// What a controller may correct of a job, beyond who does it and when.

type Changes = Request<'changeJob'>['body'];

export async function checkNewNumber(work: Work, job: JobRow, { plannerRef = job.plannerRef }: Changes) {
  if (plannerRef === job.plannerRef) return;
  const taken = await work.db
    .selectFrom('jobs')
    .select('id')
    .where((jobs) => jobs.and({ dealershipId: job.dealershipId, plannerRef }))
    .executeTakeFirst();
  if (taken) throw numberTaken(plannerRef);
  await forgetImportedJob(work, job);
}

export function checkCustomer(job: JobRow, { customerFirstName, customerContact }: Changes) {
  if (job.customerErasedAt !== null && (customerFirstName || customerContact))
    throw conflict('customer_erased', "This customer's details were erased, so they cannot be put back.");
}

/** A person is told that a line has time on it, where an import keeps the line and leaves a note. */
export async function checkLines(work: Work, job: JobRow, { lines, linesVersion }: Changes) {
  if (!lines) return;
  if (linesVersion !== undefined && linesVersion !== job.linesVersion) {
    throw conflict('lines_changed', 'Someone else has changed the lines. Bring in their changes first.');
  }
  const worked = await workedLines(work, job.id);
  for (const { id, code } of await storedLines(work, job)) {
    if (worked.has(id) && !lines.some((line) => (line.id ? line.id === id : line.code === code)))
      throw conflict('line_clocked', `Line ${code} has clocked time or a write-up, so it cannot be removed.`);
  }
}

/** The job's vehicle once these are corrected. A mistyped plate takes the make and model that were typed with it. */
export async function correctVehicle(work: Work, job: JobRow, { registration, vin, make, model }: Changes) {
  const typed = { registration, vin, make, model };
  if (Object.values(typed).every((value) => value === undefined)) return job.vehicleId;
  const wasOnlyHere = await work.db
    .selectFrom('vehicles')
    .select(['make', 'model'])
    .where('id', '=', job.vehicleId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('jobs').select('id').where('vehicleId', '=', job.vehicleId).where('id', '!=', job.id),
        ),
      ),
    )
    .executeTakeFirst();
  const vehicle = await saveVehicle(work, typed, job.vehicleId);
  if (wasOnlyHere && vehicle.id !== job.vehicleId && !vehicle.make && !vehicle.model)
    await saveVehicle(work, wasOnlyHere, vehicle.id);
  return vehicle.id;
}
