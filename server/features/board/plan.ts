import { dayAt, type Day } from '@workshop/core/time/calendar';
import { toFlag } from '../../platform/database/columns';
import type { Request } from '../../platform/http/implement';
import { conflict, invalidField } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { lockVisit } from '../imports/jobs/visits';
import { lockJob } from '../jobs/access';
import { dueAndWaitingOn } from '../jobs/due-and-waiting';
import { worksOn } from '../jobs/technicians';
import { unavailableAmong } from '../planning/technicians';
import { changeJob, createJob, nextPosition } from '../planning/write';
import { saveVehicle } from '../vehicles/save';
import { checkCustomer, checkLines, checkNewNumber, correctVehicle } from './corrections';

type Staffing = Pick<Request<'changeJob'>['body'], 'allocatedTechId' | 'lines'>;

async function requireTechnicians(work: Work, { allocatedTechId, lines = [] }: Staffing) {
  const named = [allocatedTechId, ...lines.map(({ techId }) => techId)].flatMap((id) => id ?? []);
  const [unavailable] = await unavailableAmong(work, named);
  if (!unavailable) return;
  const line = lines.findIndex(({ techId }) => techId === unavailable);
  const field = unavailable === allocatedTechId ? 'allocatedTechId' : `lines.${line}.techId`;
  throw invalidField(field, 'Choose an active technician');
}

/** A finished job's number may be used again for the same car's return. */
async function visitFor(work: Work, plannerRef: string, vehicleId: string) {
  const latest = (await lockVisit(work, plannerRef))?.job;
  return latest?.status === 'complete' && latest.vehicleId === vehicleId ? latest.visit + 1 : 1;
}

export async function addJob(work: Work, body: Request<'addJob'>['body']): Promise<JobRow> {
  const { registration, vin, make, model, customerWaiting = false, ...fields } = body;
  await requireTechnicians(work, body);
  // Blanks must not wipe what is already known about the vehicle.
  const vehicle = await saveVehicle(work, {
    registration,
    vin,
    ...(make && { make }),
    ...(model && { model }),
  });
  const visit = await visitFor(work, fields.plannerRef, vehicle.id);
  return createJob(work, {
    ...fields,
    visit,
    vehicleId: vehicle.id,
    customerWaiting: toFlag(customerWaiting),
  });
}

/** An earlier day's job that was never started is on nobody's list, so giving it to someone brings it to today. */
function dayAfter(today: Day, job: JobRow, body: Request<'changeJob'>['body']): Day {
  const { plannedDate = job.plannedDate, allocatedTechId, lines = [] } = body;
  const neverStarted = job.status === 'allocated' && job.plannedDate < today;
  const reallocated =
    (allocatedTechId && allocatedTechId !== job.allocatedTechId) ||
    lines.some(({ techId }) => techId && !worksOn(job, techId));
  return neverStarted && reallocated && plannedDate === job.plannedDate ? today : plannedDate;
}

/** A job that moves to another technician or day joins the end of that list. */
export async function replanJob(
  work: Work,
  { params, body }: Pick<Request<'changeJob'>, 'params' | 'body'>,
): Promise<JobRow> {
  const job = await lockJob(work, params.id);
  if (job.status === 'complete') {
    throw conflict('job_completed', `Job ${job.plannerRef} is complete. Reopen it to change it.`);
  }
  checkCustomer(job, body);
  await requireTechnicians(work, body);
  await checkLines(work, job, body);
  await checkNewNumber(work, job, body);
  const today = dayAt(work.now, work.dealership.timeZone);
  const { allocatedTechId = job.allocatedTechId } = body;
  const plannedDate = dayAfter(today, job, body);
  // A new day must not revive a due time or a waiting customer that had lapsed.
  const kept = plannedDate !== job.plannedDate && dueAndWaitingOn(today, job);
  const { customerWaiting, registration, vin, make, model, linesVersion, ...changes } = { ...kept, ...body };
  const moves = allocatedTechId !== job.allocatedTechId || plannedDate !== job.plannedDate;
  return changeJob(work, job, {
    ...changes,
    plannedDate,
    vehicleId: await correctVehicle(work, job, body),
    ...(customerWaiting !== undefined && { customerWaiting: toFlag(customerWaiting) }),
    ...(moves && { position: await nextPosition(work, plannedDate) }),
  });
}

export async function orderJobs(work: Work, jobIds: string[]) {
  const jobs: JobRow[] = [];
  for (const id of new Set(jobIds)) jobs.push(await lockJob(work, id));
  const places = jobs.map(({ position }) => position).sort((a, b) => a - b);
  let position = -Infinity;
  for (const job of jobs) {
    // Two files can give two jobs the same place.
    position = Math.max(position + 1, places.shift() ?? 0);
    if (position !== job.position) await changeJob(work, job, { position });
  }
}
