import type { Activity, DayEvent, DayRecords, ShownDay, ShownSpan } from '@workshop/core/api/day';
import type { Span } from '@workshop/core/clock/corrections';
import type { DayCorrection } from '@workshop/core/day/corrections';
import { labelOf } from '@workshop/core/day/words';
import type { DaySpan } from '@workshop/core/day/spans';
import { toIso, toIsoOrNull, type Day } from '@workshop/core/time/calendar';
import { calendarDay } from '@workshop/core/time/periods';
import type { DayTables } from '../../platform/tables/day';
import type { Work } from '../../platform/work';
import { everyActivity } from './activities';
import { loadDay, type StoredLedger } from './ledger';

export const presentDayEvent = (row: DayTables['dayEvents']): DayEvent => ({ ...row, at: toIso(row.at) });

export const presentDayCorrection = <Row extends DayCorrection>(row: Row) => ({
  ...row,
  startedAt: toIso(row.startedAt),
  endedAt: toIso(row.endedAt),
  wasAt: toIsoOrNull(row.wasAt),
});

export const presentRecords = ({ intervals, stopTaps, events, corrections }: StoredLedger): DayRecords => ({
  intervals: intervals.map((row) => ({
    ...row,
    startedAt: toIso(row.startedAt),
    endedAt: toIsoOrNull(row.endedAt),
  })),
  stopTaps: stopTaps.map((tap) => ({ ...tap, at: toIso(tap.at) })),
  events: events.map(presentDayEvent),
  corrections: corrections.map(presentDayCorrection),
});

export const presentTimes = ({ startedAt, endedAt }: Span) => ({
  startedAt: toIso(startedAt),
  endedAt: endedAt === Infinity ? null : toIso(endedAt),
});

export async function nameJobs({ db }: Work, about: { jobId: string | null }[]) {
  const ids = [...new Set(about.flatMap(({ jobId }) => jobId ?? []))];
  const query = db
    .selectFrom('jobs')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select(['jobs.id', 'plannerRef', 'registration', 'description'])
    .where('jobs.id', 'in', ids);
  return new Map((ids.length ? await query.execute() : []).map((job) => [job.id, job]));
}

type NamedJobs = Awaited<ReturnType<typeof nameJobs>>;

export function presentSpan(span: DaySpan, jobs: NamedJobs, activities: Activity[]): ShownSpan {
  const job = jobs.get(span.jobId ?? '');
  const label = labelOf(span, activities, job?.plannerRef);
  return { label, registration: job?.registration ?? null, ...span, ...presentTimes(span) };
}

/** Gives each technician their `day`, which is null if they were not in. */
export async function withDays<Technician extends { id: string }>(
  work: Work,
  technicians: Technician[],
  date: Day,
): Promise<(Technician & { day: ShownDay | null })[]> {
  const asked = calendarDay(date, work.dealership.timeZone);
  const days = await Promise.all(technicians.map(({ id }) => loadDay(work, id, asked)));
  const jobs = await nameJobs(
    work,
    days.flatMap((day) => day?.spans ?? []),
  );
  const activities = await everyActivity(work);
  return technicians.map((technician, index) => {
    const day = days[index];
    if (!day) return { ...technician, day: null };
    const spans = day.spans.map((span) => presentSpan(span, jobs, activities));
    return { ...technician, day: { ending: day.ending, spans, ...presentTimes(day) } };
  });
}
