import type { PeriodQuery } from '@workshop/core/api/figures';
import { dayAt } from '@workshop/core/time/calendar';
import { calendarDays, periodAround, periodFault, timeRangeOf } from '@workshop/core/time/periods';
import type { UserWork } from '../../platform/http/implement';
import { invalidField } from '../../platform/refusals';
import { everyActivity } from '../day/activities';
import { staffInView } from '../day/staff-in-view';

/** The days and the people that a request for figures or timesheets is about. */
export async function scopeOf(work: UserWork, query: PeriodQuery) {
  const { timeZone } = work.dealership;
  const { period = 'today', techId, to = dayAt(work.now, timeZone) } = query;
  const from = query.from ?? periodAround(period === 'today' ? 'day' : period, to).from;
  const fault = periodFault({ from, to });
  if (fault) throw invalidField('to', fault);
  return {
    from,
    to,
    ...timeRangeOf({ from, to }, timeZone),
    days: calendarDays({ from, to }, timeZone),
    staff: await staffInView(work, techId),
    isWorkshop: work.user.role !== 'technician' && !techId,
    activities: await everyActivity(work),
  };
}

export type Scope = Awaited<ReturnType<typeof scopeOf>>;
