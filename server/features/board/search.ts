import { MOST_JOBS_FOUND } from '@workshop/core/api/board';
import { isOpen } from '@workshop/core/clock/overlay';
import { addDays, dayAt } from '@workshop/core/time/calendar';
import { normaliseRegistration } from '@workshop/core/vehicles/registration';
import { sql } from 'kysely';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { searchVehicles } from '../vehicles/find';

/** No index serves part of a word, so such a search stops here and stays quick after years. */
const RECENT_DAYS = 90;

const contains = (column: string, typed: string) =>
  sql<boolean>`lower(${sql.ref(column)}) like lower(${`%${typed.replace(/[!%_]/g, '!$&')}%`}) escape '!'`;

/** Any job by its whole number, plate or VIN ending, and recent ones by part of a number, plate or name. */
export async function searchJobs(work: Work, typed: string): Promise<JobRow[]> {
  const { db, dealership, now } = work;
  const jobs = db.selectFrom('jobs').selectAll('jobs').limit(MOST_JOBS_FOUND);
  const ours = jobs.where('jobs.dealershipId', '=', dealership.id);
  const plate = normaliseRegistration(typed);

  const numbered = await ours.where('plannerRef', 'in', [typed, typed.toUpperCase()]).execute();
  const others = await ours
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .where('plannedDate', '>=', addDays(dayAt(now, dealership.timeZone), -RECENT_DAYS))
    .where(({ or }) =>
      or([
        contains('plannerRef', typed),
        contains('customerFirstName', typed),
        ...(plate ? [contains('registration', plate)] : []),
      ]),
    )
    .orderBy('plannedDate', 'desc')
    .execute();
  for (const { id } of await searchVehicles(work, typed))
    others.push(...(await jobs.where('vehicleId', '=', id).orderBy('plannedDate', 'desc').execute()));

  others.sort((a, b) => Number(isOpen(b)) - Number(isOpen(a)) || b.plannedDate.localeCompare(a.plannedDate));
  const onceEach = new Map([...numbered, ...others].map((job) => [job.id, job]));
  return [...onceEach.values()].slice(0, MOST_JOBS_FOUND);
}
