import type { Job } from '@workshop/core/api/jobs';
import { grantedIn } from '@workshop/core/jobs/more-time';
import { byPlannerOrder } from '@workshop/core/jobs/queue';
import { dayAt, timeOn, toIso, toIsoOrNull, type Day } from '@workshop/core/time/calendar';
import { fromJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { dueAndWaitingOn } from './due-and-waiting';
import { presentLines } from './lines';
import { workedOnBy } from './technicians';

const isStarted = (job: JobRow) => job.status === 'in_progress' || job.status === 'paused';

async function helperNames({ db }: Work, rows: JobRow[]): Promise<Map<string, string>> {
  const ids = rows.flatMap((row) => fromJson(row.helpers));
  if (ids.length === 0) return new Map();
  const users = await db.selectFrom('users').select(['id', 'displayName']).where('id', 'in', ids).execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}

export async function presentJobs(work: Work, rows: JobRow[]): Promise<Job[]> {
  const { db, dealership, now } = work;
  if (rows.length === 0) return [];
  const today = dayAt(now, dealership.timeZone);
  const vehicleIds = rows.map((row) => row.vehicleId);
  const found = await db.selectFrom('vehicles').selectAll().where('id', 'in', vehicleIds).execute();
  const vehicles = new Map(found.map((vehicle) => [vehicle.id, vehicle]));
  const lines = await presentLines(work, rows);
  const names = await helperNames(work, rows);
  return rows.flatMap((row) => {
    const vehicle = vehicles.get(row.vehicleId);
    if (!vehicle) return [];
    const running = fromJson(row.running).map(({ techId, since }) => ({ techId, since: toIso(since) }));
    const timeRequests = fromJson(row.timeRequests);
    const grantedMinutes = grantedIn(timeRequests);
    // Spreading a row this wide is a third of the cost of a day's list.
    return Object.assign({}, row, dueAndWaitingOn(today, row), {
      vehicle,
      lines: lines.get(row.id)?.lines ?? [],
      approvedLines: lines.get(row.id)?.approvedLines ?? [],
      currentLines: fromJson(row.currentLines),
      helpers: fromJson(row.helpers).map((id) => ({ id, name: names.get(id) ?? '' })),
      carriedOver: row.plannedDate < today && isStarted(row),
      allottedMinutes: row.plannedMinutes + row.approvedMinutes + grantedMinutes,
      grantedMinutes,
      timeRequests,
      confirmedReadyAt: toIsoOrNull(row.confirmedReadyAt),
      pauses: fromJson(row.pauses),
      clockedOff: row.clockedOff === 1,
      recentEventIds: fromJson(row.recentEventIds),
      workedSeconds: row.workedMs / 1000,
      running,
      runningSince: running[0]?.since ?? null,
      completedAt: toIsoOrNull(row.completedAt),
    });
  });
}

export const presentJob = async (work: Work, row: JobRow) => (await presentJobs(work, [row]))[0] as Job;

export const dayAsked = ({ now, dealership }: Work, date: string): Day =>
  date === 'today' ? dayAt(now, dealership.timeZone) : date;

/** The day's jobs in planner order. Today's also has jobs that are running, carried over, or were finished today. */
export async function jobsOn({ db, dealership, now }: Work, day: Day, techId?: string): Promise<JobRow[]> {
  let ours = db.selectFrom('jobs').selectAll().where('dealershipId', '=', dealership.id);
  if (techId) ours = ours.where(workedOnBy(techId));
  let jobs = ours
    .where('plannedDate', '=', day)
    .where('status', '!=', 'cancelled')
    // Imported history was never on the planner.
    .where((job) => job.or([job('status', '!=', 'complete'), job('completedAt', 'is not', null)]));
  if (day === dayAt(now, dealership.timeZone)) {
    const otherDays = ours.where('plannedDate', '!=', day);
    jobs = jobs
      .unionAll(
        otherDays
          .where('status', 'in', ['in_progress', 'paused'])
          .where((job) => job.or([job('postponed', '=', 0), job('plannedDate', '<', day)])),
      )
      .unionAll(
        otherDays
          .where('status', '=', 'complete')
          .where('completedAt', '>=', timeOn(day, dealership.timeZone)),
      );
  }
  // Given an ORDER BY, SQLite walks all the dealership's jobs by date to save itself the sort.
  return (await jobs.execute()).sort(byPlannerOrder);
}
