import { isOpen } from '@workshop/core/clock/overlay';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import type { JobRow } from '../../../platform/tables/jobs';
import type { Work } from '../../../platform/work';
import { Problem, type Note, type Outcome } from '../kind';
import { jobFields } from '../kinds/job-fields';
import { changesSince } from '../memory';
import { missing } from '../rows';
import { erasedNamesIn, withoutCustomer } from './customer';
import { emptyMemory, memoryOf, type JobMemory, type StoredMemory } from './memory';
import { statementOf, type JobRowValues, type JobValues } from './rows';
import type { TechnicianFinder } from './technicians';
import { isAnotherCar, isReturn, newWorkIn, returnOf, rowsSinceFinish, type Visit } from './visits';
import { givenWork, noteWork, planWork, type Situation } from './work';
import { addJob, isAboutVehicle, updateJob } from './write';

export interface Arrival {
  plannerRef: string;
  rows: JobRowValues[];
  partialRows: boolean;
  visit?: Visit;
  remembered?: StoredMemory;
  find: TechnicianFinder;
  note: Note;
}

export interface Saved {
  outcome: Outcome;
  memory?: JobMemory;
}

const FINISHED =
  'This job is complete, so its work and date were left as they are. Reopen it, or send a later date to book a return.';

/** An erased customer comes back neither to the job nor to the memory of its import. */
function withoutErased(
  rows: JobRowValues[],
  { job, lines, vehicle }: Visit,
  memory: JobMemory,
): JobRowValues[] {
  if (job.customerErasedAt === null) return rows;
  const stated = rows.flatMap((row) => [
    row.customerName,
    row.job.customerFirstName,
    row.job.customerContact,
  ]);
  const details = stated.flatMap((detail) => detail ?? []);
  const earlier = [...lines, ...memory.lines].flatMap(({ description }) => description ?? []);
  return rows.map((row) => ({
    ...row,
    description:
      row.description &&
      withoutCustomer(row.description, [...details, ...erasedNamesIn(row.description, [job])], earlier, [
        vehicle,
      ]),
    job: { ...row.job, customerFirstName: undefined, customerContact: undefined },
  }));
}

async function saveNew(
  work: Work,
  { plannerRef }: Arrival,
  situation: Situation,
  earlier?: JobRow,
): Promise<Saved> {
  const { statement, memory, note } = situation;
  const { plannedDate, registration, vin } = statement.job;
  if (!plannedDate) return { outcome: missing(jobFields, 'plannedDate') };
  const named = statement.lines?.find(({ technician }) => technician)?.technician;
  const given = givenWork(work, {
    ...situation,
    statement: { ...statement, technician: statement.technician ?? named },
  });
  const plan = await planWork(work, given, situation);
  if (plan instanceof Problem) return { outcome: plan };
  if (!plan.lines) return { outcome: missing(jobFields, 'description') };

  const values = { ...changesSince({}, statement.job), plannedDate };
  const settled = await addJob(work, { plannerRef, values, plan, earlier });
  if (!values.cancelled) noteWork(given, plan, situation);
  if (earlier)
    note('plannerRef', 'The job with this number is complete, so this was booked as a return visit.');
  else if (!registration && !vin)
    note('plannerRef', 'This job has no registration or VIN, so its vehicle has no history.');
  return { outcome: 'created', memory: { ...memory, ...values, ...settled } };
}

/** What the planner says differently from last time. */
function newsIn({ statement, memory }: Situation, { job }: Visit, { remembered }: Arrival): JobValues {
  const changed = changesSince<JobValues>(memory, statement.job);
  // Release 0.2.1 did not read a full name, so a first name that has been typed since then stands.
  const wasUnread = remembered && !('lines' in remembered) && remembered.customerFirstName === undefined;
  return wasUnread && job.customerFirstName ? { ...changed, customerFirstName: undefined } : changed;
}

async function saveUnfinished(
  work: Work,
  arrival: Arrival,
  visit: Visit,
  situation: Situation,
): Promise<Saved> {
  const { statement, memory, stored } = situation;
  const given = givenWork(work, situation);
  const plan = await planWork(work, given, situation, visit.job);
  if (plan instanceof Problem) return { outcome: plan };
  const changed = newsIn(situation, visit, arrival);
  const saved = await updateJob(work, visit.job, { stored, stated: statement.job, changed, plan });
  const values = { ...memory, ...changesSince<JobValues>(memory, statement.job) };
  if (!values.cancelled) noteWork(given, plan, situation);
  return { outcome: saved.differs ? 'updated' : 'unchanged', memory: { ...values, ...saved.memory } };
}

/** Only the customer and the vehicle can still be corrected. The rest is not remembered, so it applies if the job is reopened. */
async function saveFinished(
  work: Work,
  arrival: Arrival,
  visit: Visit,
  situation: Situation,
): Promise<Saved> {
  const { statement, memory, stored, note } = situation;
  const news = newsIn(situation, visit, arrival);
  const changed = Object.fromEntries(
    Object.entries(news).filter(
      ([name]) => isAboutVehicle(name) || /^customer(FirstName|Contact)$/.test(name),
    ),
  );
  const plan = { allocatedTechId: visit.job.allocatedTechId, technician: memory.technician };
  const { differs } = await updateJob(work, visit.job, { stored, stated: statement.job, changed, plan });
  if (news.plannedDate || news.cancelled || newWorkIn(situation).length > 0) note('plannerRef', FINISHED);
  return { outcome: differs ? 'updated' : 'unchanged', memory: { ...memory, ...changed } };
}

/** Saves what the planner says under one job number: a new job, a change, or a return after a finished visit. */
export async function saveJob(work: Work, arrival: Arrival): Promise<Saved> {
  const { visit, partialRows, find, note } = arrival;
  const memory = visit ? memoryOf(work, arrival.remembered, visit.job) : emptyMemory(1);
  const all = visit ? withoutErased(arrival.rows, visit, memory) : arrival.rows;

  const isFinished = visit?.job.status === 'complete';
  const later = visit ? rowsSinceFinish(work, all, visit, memory) : all;
  const isRebooked = isFinished && later.some(({ job }) => job.plannedDate);
  if (later.length === 0 && !isFinished) return { outcome: 'unchanged' };

  const statement = statementOf(isFinished && !isRebooked ? all : later, partialRows, note);
  if (statement instanceof Problem) return { outcome: statement };
  const situation = { statement, memory, stored: visit?.lines ?? [], find, note };
  if (!visit) {
    statement.job.customerContact ??= all.find(({ partContact }) => partContact)?.partContact;
    return saveNew(work, arrival, situation);
  }

  if (!isOpen(visit.job) && isAnotherCar(visit.vehicle, statement.job, newsIn(situation, visit, arrival))) {
    const job = `${isFinished ? 'completed' : 'cancelled'} job for ${vehicleLabel(visit.vehicle)}`;
    return {
      outcome: new Problem('plannerRef', `This number belongs to a ${job}. Give the new job its own.`),
    };
  }
  if (!isFinished) return saveUnfinished(work, arrival, visit, situation);
  return isRebooked && isReturn(work, situation)
    ? saveNew(work, arrival, returnOf(situation, visit), visit.job)
    : saveFinished(work, arrival, visit, situation);
}
