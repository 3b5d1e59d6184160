import type { Figures, FiguresReport } from '@workshop/core/api/figures';
import { addHours, hoursOf } from '@workshop/core/day/hours';
import { noFigures } from '@workshop/core/jobs/figures';
import type { UserWork } from '../../platform/http/implement';
import { daysIn, loadLedger } from '../day/ledger';
import type { Credit } from './credit';
import { countJobs, skippedVhcs } from './jobs';
import { countSales, countVhcs } from './sales';
import type { Scope } from './scope';

/** Everyone is looked at, since last month's technician may have left or become a controller. */
async function countDays(work: UserWork, scope: Scope, credit: Credit) {
  for (const { id } of scope.staff) {
    for (const { spans, ending } of daysIn(work, await loadLedger(work, id, scope), scope.days)) {
      const hours = hoursOf(spans, work.now, scope.activities);
      credit(id, (figures) => {
        addHours(figures, hours);
        figures.daysNotEnded += Number(ending === 'assumed');
      });
    }
  }
}

export async function countFigures(work: UserWork, scope: Scope): Promise<FiguresReport> {
  const { from, to, staff, isWorkshop } = scope;
  const inView = (techId: string | null) => isWorkshop || techId === staff[0].id;
  const working = staff.filter(({ role, active }) => !isWorkshop || (role === 'technician' && active));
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

  const workshop = await countJobs(work, scope, credit);
  if (isWorkshop) Object.assign(total, workshop);
  await countDays(work, scope, credit);
  await countVhcs(work, scope, credit);
  await countSales(work, scope, credit);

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
    skippedVhcs: isWorkshop ? await skippedVhcs(work, scope) : [],
  };
}
