import { dayAt } from '@workshop/core/time/calendar';
import type { VehicleIdentity } from '@workshop/core/vehicles/label';
import type { CarName } from '../../../platform/redactor';
import type { JobRow, LineRow } from '../../../platform/tables/jobs';
import type { Work } from '../../../platform/work';
import { storedLines } from '../../jobs/lines';
import { sameWords } from './lines';
import { emptyMemory, type JobMemory } from './memory';
import type { JobRowValues, JobValues } from './rows';
import { NOBODY } from './technicians';
import type { Situation } from './work';

/** The latest visit under a job number, locked. */
export interface Visit {
  job: JobRow;
  vehicle: VehicleIdentity & CarName;
  lines: LineRow[];
  /** The visit before it. */
  earlier?: JobRow;
}

export async function lockVisit(work: Work, plannerRef: string): Promise<Visit | undefined> {
  const { db, dealership } = work;
  const [job, earlier] = await db
    .selectFrom('jobs')
    .selectAll()
    .where('dealershipId', '=', dealership.id)
    .where('plannerRef', '=', plannerRef)
    .orderBy('visit', 'desc')
    .forNoKeyUpdate()
    .execute();
  if (!job) return undefined;
  const vehicle = await db
    .selectFrom('vehicles')
    .select(['registration', 'vin', 'make', 'model'])
    .where('id', '=', job.vehicleId)
    .executeTakeFirstOrThrow();
  return { job, vehicle, lines: await storedLines(work, job), earlier };
}

const dayOf = ({ dealership }: Work, instant: number) => dayAt(instant, dealership.timeZone);

/** Leaves out the rows that are about a finished visit, which an export goes on listing after the return is booked. */
export function rowsSinceFinish(
  work: Work,
  rows: JobRowValues[],
  { job, lines, earlier }: Visit,
  memory: JobMemory,
) {
  const isFinished = job.status === 'complete';
  const [finished, plannersDate] = isFinished ? [job, memory.plannedDate] : [earlier, memory.earlierDate];
  if (!finished) return rows;
  const end = finished.completedAt === null ? finished.plannedDate : dayOf(work, finished.completedAt);
  let plannedDate = rows.find((row) => row.job.plannedDate)?.job.plannedDate;
  return rows.filter(({ job: stated, description }) => {
    plannedDate = stated.plannedDate ?? plannedDate;
    if (!plannedDate || (plannedDate > end && plannedDate !== plannersDate)) return true;
    // A return may be brought forward to the day on which the first visit ended.
    const isOfReturn = lines.some((line) => sameWords({ description }, line));
    return !isFinished && isOfReturn && !finished.description.includes(description ?? '');
  });
}

export function isAnotherCar({ registration, vin }: VehicleIdentity, stated: JobValues, changed: JobValues) {
  if (!changed.registration && !changed.vin) return false;
  if (vin && stated.vin) return vin !== stated.vin;
  return Boolean(registration && changed.registration && registration !== changed.registration);
}

const knownLines = ({ memory, stored }: Situation) =>
  memory.lines.length > 0 ? memory.lines : stored.map((line) => ({ ...line, technician: NOBODY }));

export function newWorkIn(situation: Situation) {
  const { loneLine, lines = loneLine ? [loneLine] : [] } = situation.statement;
  return lines.filter(
    ({ description, minutes }) =>
      !knownLines(situation).some(
        (known) =>
          (!description || sameWords({ description }, known)) && (minutes ?? known.minutes) === known.minutes,
      ),
  );
}

/** Lines that the planner lists again beside the new work were done on the finished visit, and stay out of the return. */
export function returnOf(situation: Situation, { job }: Visit): Situation {
  const { statement, memory } = situation;
  const newWork = newWorkIn(situation);
  const done = knownLines(situation).filter((known) =>
    statement.lines?.some(
      (line) => !newWork.includes(line) && sameWords({ description: line.description }, known),
    ),
  );
  const lines = newWork.length > 0 ? done : [];
  return {
    ...situation,
    stored: [],
    memory: { ...emptyMemory(job.visit + 1), earlierDate: memory.plannedDate, lines },
  };
}

/** Whether a later date for a finished job books the car in again. */
export function isReturn(work: Work, situation: Situation) {
  const { job, lines, loneLine } = situation.statement;
  if (job.cancelled || !(lines ?? loneLine?.description)) return false;
  // A planner that has not heard of the finish carries the same work over to each new day.
  return newWorkIn(situation).length > 0 || (job.plannedDate ?? '') > dayOf(work, work.now);
}
