import type { Figures, FiguresReport, Period } from '@workshop/core/api/figures';
import { dayAt, SECOND, timeOn } from '@workshop/core/time/calendar';
import { addTallies, noFigures, periodStart, shareOut } from '@workshop/core/jobs/figures';
import { toDecimal } from '@workshop/core/quote/money';
import { sql } from 'kysely';
import type { UserWork } from '../../platform/http/implement';
import { isSold, latestFindings } from '../reports/overview';

/** Adds to one technician's figures and, if they are in view, to the total. */
type Credit = (techId: string | null, add: (figures: Figures) => void) => void;

/** Hours count when a job is completed, and its allotted time is shared by the time that each technician clocked. */
async function countHours({ db, dealership }: UserWork, since: number, credit: Credit): Promise<number> {
  const rows = await db
    .selectFrom('jobs')
    .innerJoin('clockIntervals', 'clockIntervals.jobId', 'jobs.id')
    .select([
      'jobs.id',
      'techId',
      'plannedMinutes',
      'approvedMinutes',
      sql<number>`sum("endedAt" - "startedAt")`.as('workedMs'),
    ])
    .where('jobs.dealershipId', '=', dealership.id)
    .where('status', '=', 'complete')
    .where('completedAt', '>=', since)
    .whereRef('endedAt', '>', 'startedAt')
    .groupBy(['jobs.id', 'techId'])
    .execute();
  const jobs = new Map<string, typeof rows>();
  for (const row of rows) jobs.set(row.id, [...(jobs.get(row.id) ?? []), row]);
  for (const workers of jobs.values()) {
    const weights = workers.map(({ workedMs }) => workedMs);
    workers.forEach(({ techId, workedMs, plannedMinutes, approvedMinutes }, index) =>
      credit(techId, (figures) => {
        figures.jobsCompleted += 1;
        figures.workedSeconds += Math.round(workedMs / SECOND);
        figures.allottedSeconds += shareOut((plannedMinutes + approvedMinutes) * 60, weights)[index] ?? 0;
      }),
    );
  }
  return jobs.size;
}

/** A health check counts once, when its first report goes to the customer. */
async function countVhcs({ db, dealership }: UserWork, since: number, credit: Credit) {
  const rows = await db
    .selectFrom('offers')
    .innerJoin('jobs', 'jobs.id', 'offers.jobId')
    .select(({ fn }) => ['allocatedTechId', fn.countAll<number>().as('count')])
    .where('offers.dealershipId', '=', dealership.id)
    .where('firstSentAt', '>=', since)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('offers as earlier')
            .select('earlier.jobId')
            .whereRef('earlier.jobId', '=', 'offers.jobId')
            .whereRef('earlier.firstSentAt', '<', 'offers.firstSentAt'),
        ),
      ),
    )
    .groupBy('allocatedTechId')
    .execute();
  for (const { allocatedTechId, count } of rows)
    credit(allocatedTechId, (figures) => (figures.vhcsCompleted += count));
}

/** A finding counts once, at its latest offer: as quoted when it was offered, and as approved or declined when it was decided. */
async function countSales(work: UserWork, since: number, credit: Credit) {
  const tallies = latestFindings(work)
    .select(({ fn }) => [
      'techId',
      'status',
      fn.countAll<number>().as('count'),
      fn.sum<number>('price').as('price'),
    ])
    .groupBy(['techId', 'status']);
  const decided = tallies.where('decidedAt', '>=', since);
  const stages = [
    ['quoted', tallies.where('offeredAt', '>=', since)],
    ['approved', decided.where(isSold)],
    ['declined', decided.where('decision', '=', 'declined')],
  ] as const;
  for (const [stage, query] of stages) {
    for (const { techId, status, count, price } of await query.execute()) {
      credit(
        techId,
        (figures) =>
          (figures[status][stage] = addTallies(figures[status][stage], { count, total: toDecimal(price) })),
      );
    }
  }
}

export async function countFigures(work: UserWork, period: Period): Promise<FiguresReport> {
  const { db, dealership, user, now } = work;
  const to = dayAt(now, dealership.timeZone);
  const from = periodStart(period, to);
  const since = timeOn(from, dealership.timeZone);
  const inView = (techId: string | null) => user.role !== 'technician' || techId === user.id;

  const staff = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'role', 'active'])
    .where('dealershipId', '=', dealership.id)
    .execute();
  const working = staff.filter(({ id, role, active }) => role === 'technician' && active && inView(id));
  const each = new Map<string | null, Figures>(working.map(({ id }) => [id, noFigures()]));
  const total = noFigures();
  const credit: Credit = (techId, add) => {
    if (!inView(techId)) return;
    const own = each.get(techId) ?? noFigures();
    each.set(techId, own);
    add(own);
    add(total);
  };

  const jobsCompleted = await countHours(work, since, credit);
  // A job that two technicians shared counts for each of them, and once for the workshop.
  if (user.role !== 'technician') total.jobsCompleted = jobsCompleted;
  await countVhcs(work, since, credit);
  await countSales(work, since, credit);

  const technicians = [...each].map(([techId, figures]) => ({
    ...figures,
    techId,
    name: staff.find(({ id }) => id === techId)?.displayName ?? 'Not allocated',
  }));
  return { from, to, total, technicians: technicians.sort((a, b) => a.name.localeCompare(b.name)) };
}
