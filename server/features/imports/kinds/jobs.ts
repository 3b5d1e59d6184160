import { dayAt } from '@workshop/core/time/calendar';
import { isOpen } from '@workshop/core/clock/overlay';
import { toFlag } from '../../../platform/database/columns';
import type { JobRow } from '../../../platform/tables/jobs';
import type { Work } from '../../../platform/work';
import { lockJob } from '../../jobs/access';
import { dueAndWaitingOn } from '../../jobs/due-and-waiting';
import { changeJob, createJob, type JobChanges, type JobFields } from '../../planning/write';
import { saveVehicles } from '../../vehicles/save';
import { Problem, type Entry, type Kind, type Outcome, type Row } from '../kind';
import { vehicleFields } from './common-fields';
import { jobFields } from './job-fields';
import { followPlannerOrder, listKey, type DayList } from './planner-order';
import { technicianFinder } from './technicians';

type JobLine = Row<typeof jobFields>;
type Values = Omit<JobLine, 'technician' | 'customerPhone' | 'allottedMinutes' | 'approvedMinutesIncluded'> &
  Partial<Pick<JobRow, 'allocatedTechId' | 'plannedMinutes'>>;

/** The app adds approved work to the planner's time, so any that the planner has already added is taken off first. */
function plannedMinutesOf({ allottedMinutes, approvedMinutesIncluded: included }: JobLine) {
  if (!included) return allottedMinutes;
  if (allottedMinutes !== undefined && included <= allottedMinutes) return allottedMinutes - included;
  return new Problem(
    'approvedMinutesIncluded',
    'This must be part of the allotted time given in the same row.',
  );
}

function contactOf({ customerContact, customerPhone }: JobLine) {
  if (customerContact === undefined && customerPhone === undefined) return undefined;
  return [customerContact, customerPhone].filter(Boolean).join(', ') || null;
}

const withoutUndefined = <Shape extends object>(values: Shape) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as Shape;

function jobChangesOf(values: Partial<Values>): JobChanges {
  const { plannedDate, plannedMinutes, description, allocatedTechId, dueTime, customerWaiting, cancelled } =
    values;
  const orEmpty = (value: string | null | undefined) => (value === null ? '' : value);
  return withoutUndefined({
    plannedDate,
    plannedMinutes,
    description,
    allocatedTechId,
    dueTime,
    jobType: orEmpty(values.jobType),
    customerFirstName: orEmpty(values.customerFirstName),
    customerContact: orEmpty(values.customerContact),
    customerWaiting: customerWaiting === undefined ? undefined : toFlag(customerWaiting === true),
    cancelled: cancelled === null ? false : cancelled,
  });
}

/** A job's row adds to what the register knows about its vehicle, and never blanks it. */
async function saveVehicleOf(work: Work, registration: string, values: Partial<Values>, currentId?: string) {
  const details = Object.entries(withoutUndefined(values)).filter(
    ([name, value]) => name in vehicleFields && value !== null,
  );
  const [saved] = await saveVehicles(work, [{ ...Object.fromEntries(details), registration, currentId }]);
  if (!saved) throw new Error('A vehicle was not saved');
  return { id: saved.vehicle.id, changed: saved.outcome !== 'unchanged' };
}

async function addJob(work: Work, { key, values, incomplete }: Entry<Values>): Promise<Outcome> {
  if (incomplete) return incomplete;
  const { cancelled, ...fields } = jobChangesOf(values);
  const vehicle = await saveVehicleOf(work, values.registration ?? '', values);
  const job = await createJob(work, { ...fields, plannerRef: key, vehicleId: vehicle.id } as JobFields);
  if (cancelled) await changeJob(work, job, { cancelled, fromPlanner: true });
  return 'created';
}

/** A new day revives a lapsed due time or waiting customer only if the row still says so. */
function unstatedPromises(
  work: Work,
  job: JobRow,
  { stated, changed }: Pick<Entry<Values>, 'stated' | 'changed'>,
) {
  if (changed.plannedDate === undefined) return {};
  const promises = Object.entries(dueAndWaitingOn(dayAt(work.now, work.dealership.timeZone), job));
  return Object.fromEntries(promises.filter(([name]) => stated[name as keyof Values] === undefined));
}

async function updateJob(
  work: Work,
  job: JobRow,
  plate: string,
  { stated, changed }: Entry<Values>,
): Promise<Outcome> {
  const { registration = plate } = changed;
  if (registration !== plate && !isOpen(job)) {
    const ended = job.status === 'complete' ? 'completed' : 'cancelled';
    return new Problem(
      'plannerRef',
      `This number belongs to a ${ended} job for ${plate}. Give the new job its own.`,
    );
  }
  const vehicle = await saveVehicleOf(
    work,
    registration,
    registration === plate ? changed : stated,
    job.vehicleId,
  );
  const { cancelled, ...fields } = {
    ...jobChangesOf({ ...unstatedPromises(work, job, { stated, changed }), ...changed }),
    vehicleId: vehicle.id,
  };
  const differing = (Object.keys(fields) as (keyof typeof fields)[]).filter(
    (name) => fields[name] !== job[name as keyof JobRow],
  );
  const statusDiffers =
    cancelled !== undefined && job.status !== 'complete' && cancelled !== (job.status === 'cancelled');
  if (differing.length === 0 && !statusDiffers) return vehicle.changed ? 'updated' : 'unchanged';
  await changeJob(work, job, {
    ...Object.fromEntries(differing.map((name) => [name, fields[name]])),
    cancelled,
    fromPlanner: true,
  });
  return 'updated';
}

async function saveJob(work: Work, entry: Entry<Values>): Promise<Outcome> {
  const job = await work.db
    .selectFrom('jobs')
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .select(['jobs.id', 'registration', 'customerErasedAt'])
    .where('jobs.dealershipId', '=', work.dealership.id)
    .where('plannerRef', '=', entry.key)
    .executeTakeFirst();
  if (!job) return addJob(work, entry);
  if (job.customerErasedAt !== null) dropCustomer(entry);
  if (Object.keys(entry.changed).length === 0) return 'unchanged';
  const locked = await lockJob(work, job.id);
  // An erasure may have committed since the job was read.
  if (locked.customerErasedAt !== null) dropCustomer(entry);
  return updateJob(work, locked, job.registration, entry);
}

/** An erased customer comes back neither to the job nor to the memory of its import. */
function dropCustomer({ values, changed }: Entry<Values>) {
  for (const each of [values, changed]) {
    delete each.customerFirstName;
    delete each.customerContact;
    // It may name them, and has been redacted.
    delete each.description;
  }
}

export const jobs: Kind<typeof jobFields, Values> = {
  fields: jobFields,
  batchRows: 10,
  async begin(start) {
    const findTechnician = await technicianFinder(start);
    const rowOrders = new Map<string, Set<string>>();

    return {
      identify(row) {
        const { technician, customerPhone, allottedMinutes, approvedMinutesIncluded, ...rest } = row;
        const allocatedTechId = technician ? findTechnician(technician) : technician;
        if (allocatedTechId instanceof Problem) return allocatedTechId;
        const plannedMinutes = plannedMinutesOf(row);
        if (plannedMinutes instanceof Problem) return plannedMinutes;
        return {
          key: row.plannerRef,
          values: { ...rest, allocatedTechId, plannedMinutes, customerContact: contactOf(row) },
        };
      },

      async save(work, entries) {
        const outcomes = new Map<string, Outcome>();
        const lists = new Map<string, DayList>();
        for (const entry of entries) {
          const outcome = await saveJob(work, entry);
          outcomes.set(entry.key, outcome);
          const { plannedDate, allocatedTechId = null } = entry.values;
          if (outcome instanceof Problem || !plannedDate) continue;
          const key = listKey({ plannedDate, allocatedTechId });
          lists.set(key, { plannedDate, allocatedTechId });
          rowOrders.set(key, (rowOrders.get(key) ?? new Set<string>()).add(entry.key));
        }
        for (const [key, list] of lists) {
          for (const moved of await followPlannerOrder(work, list, [...(rowOrders.get(key) ?? [])])) {
            if (outcomes.get(moved) === 'unchanged') outcomes.set(moved, 'updated');
          }
        }
        return [...outcomes.values()];
      },
    };
  },
};
