import { randomUUID } from 'node:crypto';
import { Refusal } from '@workshop/core/api/answer';
import { type Day, dayAt, toIso } from '@workshop/core/time/calendar';
import { indexCustomers } from '../../platform/customer-keys';
import { fromJson, toFlag, toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { lastingId } from '../../platform/restores';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { fitChecklist, refitChecklist } from '../checklist/set-up';
import { holdJob, isAfterToday } from '../clock/holds';
import { appendToFeed } from '../feed/append';
import { lockJob } from '../jobs/access';
import { storedLines } from '../jobs/lines';
import { techniciansOn } from '../jobs/technicians';
import { withdrawStaleLinks } from '../reports/after-edit';
import { refitVhcs, setUpVhc } from '../vhc/set-up';
import { planLines, storeLines, summariseLines, type WorkFields } from './lines';
import { openJobsOf, recordAllocations, unavailableAmong } from './technicians';

type Essential = 'plannerRef' | 'vehicleId' | 'plannedDate';
type Optional =
  | 'visit'
  | 'customerFirstName'
  | 'customerContact'
  | 'customerWaiting'
  | 'jobType'
  | 'allocatedTechId'
  | 'position'
  | 'dueTime'
  | 'mileage';
export type JobFields = Pick<JobRow, Essential> & Partial<Pick<JobRow, Optional>> & WorkFields;
export type JobChanges = Partial<JobFields> & {
  helpers?: string[];
  cancelled?: boolean;
  /** The planner knows of its own cancellations, so they stay out of the feed. */
  fromPlanner?: boolean;
};

export async function nextPosition({ db, dealership }: Work, plannedDate: string) {
  const { last } = await db
    .selectFrom('jobs')
    .select((job) => job.fn.max('position').as('last'))
    .where('dealershipId', '=', dealership.id)
    .where('plannedDate', '=', plannedDate)
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

export function numberTaken(plannerRef: string) {
  const message = `There is already a job ${plannerRef}.`;
  return new Refusal(409, 'job_exists', message, { plannerRef: message });
}

/** Follows from the job's number and plate, unless a job that has since been renumbered has that id. */
async function newJobId({ db, dealership }: Work, { plannerRef, visit = 1, vehicleId }: JobFields) {
  const vehicle = db.selectFrom('vehicles').select('registration').where('id', '=', vehicleId);
  const { registration } = await vehicle.executeTakeFirstOrThrow();
  const id = lastingId(dealership.id, plannerRef, visit, registration);
  return (await db.selectFrom('jobs').select('id').where('id', '=', id).executeTakeFirst())
    ? randomUUID()
    : id;
}

/** The one way that a planned job comes to be, whether from a file, the planner's API or the board. */
export async function createJob(work: Work, given: JobFields): Promise<JobRow> {
  const { lines: _, ...fields } = given;
  const planned = {
    ...fields,
    id: await newJobId(work, given),
    allocatedTechId: fields.allocatedTechId ?? null,
  };
  const lines = await planLines(work, planned, [], given);
  const job = await work.db
    .insertInto('jobs')
    .values({
      ...planned,
      ...summariseLines(planned, lines),
      dealershipId: work.dealership.id,
      customerFirstName: fields.customerFirstName ?? '',
      customerContact: fields.customerContact ?? '',
      jobType: fields.jobType ?? '',
      position: fields.position ?? (await nextPosition(work, fields.plannedDate)),
      createdAt: work.now,
    })
    .onConflict((existing) => existing.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!job) throw numberTaken(fields.plannerRef);
  await storeLines(work, job.id, [], lines);
  await recordAllocations(work, job);
  if (job.customerFirstName || job.customerContact) await indexCustomers(work.db, [job]);
  await setUpVhc(work, job);
  await fitChecklist(work, job);
  work.jobChanged(job);
  return job;
}

function statusAfter(job: JobRow, cancelled: boolean | undefined): JobRow['status'] {
  if (cancelled && job.status !== 'complete') return 'cancelled';
  if (cancelled === false && job.status === 'cancelled') return job.workedMs > 0 ? 'paused' : 'allocated';
  return job.status;
}

/** Who has the job, and its lines, after a change. Anyone in `leaving` is taken off both. */
async function replan(work: Work, job: JobRow, changes: JobChanges, leaving: string[]) {
  const unlessLeaving = (techId: string | null) => (techId && leaving.includes(techId) ? null : techId);
  const { allocatedTechId: wanted = job.allocatedTechId } = changes;
  const allocatedTechId = unlessLeaving(wanted);
  const stored = await storedLines(work, job);
  const lines = (await planLines(work, { ...job, allocatedTechId }, stored, changes)).map((line) => ({
    ...line,
    techId: unlessLeaving(line.techId),
  }));
  const relined = await storeLines(work, job.id, stored, lines);
  const helpers = (changes.helpers ?? fromJson(job.helpers)).filter(
    (techId) => unlessLeaving(techId) && techId !== allocatedTechId,
  );
  // Imported history has no lines, and keeps its own description.
  const summary =
    lines.length > 0 ? summariseLines({ allocatedTechId }, lines, helpers) : { sharedWith: job.sharedWith };
  return {
    allocatedTechId,
    helpers: toJson(helpers),
    linesVersion: job.linesVersion + Number(relined),
    ...summary,
  };
}

/** Moving an unbegun booking from one later day to another takes it from nobody. */
const postpones = (job: JobRow, day: Day, today: Day) =>
  day > today && (job.plannedDate <= today || job.status !== 'allocated' || job.postponed === 1);

/** Pauses whoever will no longer have the job on today's list. */
async function stopClocks(work: Work, locked: JobRow, changes: JobChanges, staying: string[]) {
  if (changes.cancelled) return holdJob(work, locked, 'cancelled', []);
  const job = await holdJob(work, locked, 'moved', staying);
  const { plannedDate = job.plannedDate } = changes;
  const postponed = plannedDate !== job.plannedDate && isAfterToday(work, plannedDate);
  return postponed ? holdJob(work, job, 'postponed', []) : job;
}

const announceCancellation = (work: Work | UserWork, job: JobRow) =>
  appendToFeed(work, job.id, 'cancellation', {
    status: job.status === 'cancelled' ? 'cancelled' : 'restored',
    by: 'user' in work ? work.user.id : null,
    at: toIso(work.now),
    workedSeconds: job.workedMs / 1000,
    jobApprovedMinutes: job.approvedMinutes,
  });

/** The one way that a job's plan changes. Pass the row from `lockJob`. Whoever loses the job is paused. */
export async function changeJob(
  work: Work,
  locked: JobRow,
  changes: JobChanges,
  leaving: string[] = [],
): Promise<JobRow> {
  const { cancelled, fromPlanner, lines: _, ...fields } = changes;
  // Nobody takes a cancelled job off a technician who leaves, so that is done when it comes back.
  const restored = cancelled === false && locked.status === 'cancelled';
  const gone = restored ? await unavailableAmong(work, techniciansOn(locked)) : [];
  const plan = await replan(work, locked, changes, [...leaving, ...gone]);
  const job = await stopClocks(work, locked, changes, techniciansOn(plan));
  const today = dayAt(work.now, work.dealership.timeZone);
  const status = statusAfter(job, cancelled);
  const changed = await work.db
    .updateTable('jobs')
    .set({
      ...fields,
      ...plan,
      ...(fields.dueTime !== undefined && { dueTimeSetOn: today }),
      ...(fields.customerWaiting !== undefined && { waitingSetOn: today }),
      ...(status !== job.status && { cancelledOn: status === 'cancelled' ? today : null }),
      ...(fields.plannedDate &&
        fields.plannedDate !== job.plannedDate && {
          postponed: toFlag(postpones(job, fields.plannedDate, today)),
          confirmedReadyAt: null,
        }),
      ...(cancelled && { confirmedReadyAt: null }),
      status,
    })
    .where('id', '=', job.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordAllocations(work, changed);
  if (changed.customerFirstName !== job.customerFirstName || changed.customerContact !== job.customerContact)
    await indexCustomers(work.db, [changed]);
  if (restored || changed.vehicleId !== job.vehicleId) await refitVhcs(work, changed);
  await refitChecklist(work, job, changed);
  await withdrawStaleLinks(work, job, changed);
  if (changed.status !== job.status && !fromPlanner) await announceCancellation(work, changed);
  work.jobChanged(changed);
  return changed;
}

/** Takes a technician off their open jobs and lines. Otherwise those would be on nobody's list, and a clock would never stop. */
export async function releaseTechnician(work: Work, techId: string) {
  for (const { id } of await openJobsOf(work, techId))
    await changeJob(work, await lockJob(work, id), {}, [techId]);
}
