import { isDeepStrictEqual } from 'node:util';
import { dayAt } from '@workshop/core/time/calendar';
import { toFlag } from '../../../platform/database/columns';
import type { JobRow, LineRow } from '../../../platform/tables/jobs';
import type { Work } from '../../../platform/work';
import { dueAndWaitingOn } from '../../jobs/due-and-waiting';
import { storedLines } from '../../jobs/lines';
import { changeJob, createJob, type JobChanges } from '../../planning/write';
import { saveVehicles } from '../../vehicles/save';
import { vehicleFields } from '../kinds/common-fields';
import { lineMemories, type WantedLine } from './lines';
import type { JobMemory } from './memory';
import type { JobValues } from './rows';
import type { WorkPlan } from './work';

const defined = <Shape extends object>(values: Shape) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as Shape;

function jobChangesOf(values: JobValues): JobChanges {
  const { plannedDate, dueTime, customerWaiting } = values;
  const orEmpty = (value: string | null | undefined) => (value === null ? '' : value);
  return defined({
    plannedDate,
    dueTime,
    jobType: orEmpty(values.jobType),
    customerFirstName: orEmpty(values.customerFirstName),
    customerContact: orEmpty(values.customerContact),
    customerWaiting: customerWaiting === undefined ? undefined : toFlag(customerWaiting === true),
  });
}

export const isAboutVehicle = (name: string) => name === 'registration' || name in vehicleFields;

/** A job's row adds to what the register knows about its vehicle, and never blanks it. */
async function saveVehicleOf(work: Work, values: JobValues, currentId?: string) {
  const details = Object.entries(defined(values)).filter(
    ([name, value]) => isAboutVehicle(name) && value !== null,
  );
  if (currentId && details.length === 0) return { id: currentId, changed: false };
  const [saved] = await saveVehicles(work, [{ ...Object.fromEntries(details), currentId }]);
  if (!saved) throw new Error('A vehicle was not saved');
  return { id: saved.vehicle.id, changed: saved.outcome !== 'unchanged' };
}

/** The part of a job's memory that its plan settles. */
const workMemory = ({ technician, lines }: WorkPlan, saved: LineRow[]): Partial<JobMemory> => ({
  technician,
  ...(lines && { lines: lineMemories(lines, saved) }),
});

interface NewJob {
  plannerRef: string;
  values: JobValues & { plannedDate: string };
  plan: WorkPlan;
  /** The finished visit under the same number, to which this is the return. */
  earlier?: JobRow;
}

export async function addJob(work: Work, { plannerRef, values, plan, earlier }: NewJob) {
  const vehicle = await saveVehicleOf(work, values, earlier?.vehicleId);
  const { customerFirstName, customerContact, customerErasedAt, erasureMarks } = earlier ?? {};
  const job = await createJob(work, {
    customerFirstName,
    customerContact,
    ...jobChangesOf(values),
    plannerRef,
    visit: (earlier?.visit ?? 0) + 1,
    plannedDate: values.plannedDate,
    vehicleId: vehicle.id,
    allocatedTechId: plan.allocatedTechId,
    lines: plan.lines?.lines,
  });
  if (customerErasedAt)
    await work.db
      .updateTable('jobs')
      .set({ customerErasedAt, erasureMarks })
      .where('id', '=', job.id)
      .execute();
  if (values.cancelled) await changeJob(work, job, { cancelled: true, fromPlanner: true });
  return workMemory(plan, await storedLines(work, job));
}

/** A new day revives a lapsed due time or waiting customer only if the row still says so. */
function unstatedPromises(work: Work, job: JobRow, stated: JobValues, changed: JobValues): JobValues {
  if (changed.plannedDate === undefined) return {};
  const promises = Object.entries(dueAndWaitingOn(dayAt(work.now, work.dealership.timeZone), job));
  return Object.fromEntries(promises.filter(([name]) => stated[name as keyof JobValues] === undefined));
}

const essentials = (
  { id, code, description, minutes, payType, techId }: WantedLine,
  jobTechId: string | null,
) => [
  [id, code, description],
  [minutes, payType, techId ?? jobTechId],
];

interface Update {
  stored: LineRow[];
  stated: JobValues;
  /** What the planner says differently from last time. */
  changed: JobValues;
  plan: WorkPlan;
}

/** Pass the job from `lockVisit`. */
export async function updateJob(work: Work, job: JobRow, { stored, stated, changed, plan }: Update) {
  // Another car takes all that the row says of it.
  const isRenamed = Boolean(changed.registration ?? changed.vin);
  const vehicle = await saveVehicleOf(work, isRenamed ? stated : changed, job.vehicleId);
  const { allocatedTechId } = plan;
  const wanted = {
    ...jobChangesOf({ ...unstatedPromises(work, job, stated, changed), ...changed }),
    vehicleId: vehicle.id,
    allocatedTechId,
  };
  const changes: JobChanges = Object.fromEntries(
    Object.entries(wanted).filter(([name, value]) => value !== job[name as keyof JobRow]),
  );
  const cancelled = changed.cancelled === null ? false : changed.cancelled;
  if (cancelled !== undefined && cancelled !== (job.status === 'cancelled')) changes.cancelled = cancelled;
  const [before, after] = [stored, plan.lines?.lines ?? stored].map((lines: WantedLine[]) =>
    lines.map((line) => essentials(line, allocatedTechId)),
  );
  if (!isDeepStrictEqual(before, after)) changes.lines = plan.lines?.lines;

  const differs = Object.keys(changes).length > 0;
  if (differs) await changeJob(work, job, { ...changes, fromPlanner: true });
  const saved = changes.lines ? await storedLines(work, job) : stored;
  return { differs: differs || vehicle.changed, memory: workMemory(plan, saved) };
}
