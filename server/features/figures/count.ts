import type { Figures, FiguresReport, Period } from '@workshop/core/api/figures';
import { noFigures, periodStart } from '@workshop/core/jobs/figures';
import { dayAt, timeOn } from '@workshop/core/time/calendar';
import type { UserWork } from '../../platform/http/implement';
import type { Credit } from './credit';
import { countJobs, skippedVhcs } from './jobs';
import { countSales, countVhcs } from './sales';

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
  const cars = new Map<Figures, Set<string>>();
  const credit: Credit = (techId, add, jobId) => {
    if (!inView(techId)) return;
    const own = each.get(techId) ?? noFigures();
    each.set(techId, own);
    for (const figures of [own, total]) {
      add(figures);
      if (!jobId) continue;
      const seen = (cars.get(figures) ?? new Set<string>()).add(jobId);
      cars.set(figures, seen);
      figures.cars = seen.size;
    }
  };

  const workshop = await countJobs(work, since, credit);
  if (user.role !== 'technician') Object.assign(total, workshop);
  await countVhcs(work, since, credit);
  await countSales(work, since, credit);

  const technicians = [...each].map(([techId, figures]) => ({
    ...figures,
    techId,
    name: staff.find(({ id }) => id === techId)?.displayName ?? 'Not allocated',
  }));
  return {
    from,
    to,
    total,
    technicians: technicians.sort((a, b) => a.name.localeCompare(b.name)),
    skippedVhcs: user.role === 'technician' ? [] : await skippedVhcs(work, since),
  };
}
