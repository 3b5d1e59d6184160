import type { TimesheetDay, TimesheetRow } from '@workshop/core/api/timesheets';
import { activityName } from '@workshop/core/day/activities';
import { hoursOf } from '@workshop/core/day/hours';
import { sum } from '@workshop/core/quote/money';
import { toIso } from '@workshop/core/time/calendar';
import { calendarDay, isWithin, type CalendarDay, type TimeRange } from '@workshop/core/time/periods';
import { fromJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { changesTo } from '../clock/timeline';
import { daysIn, loadLedger, type StoredLedger } from '../day/ledger';
import { nameJobs, presentDayCorrection, presentSpan, presentTimes } from '../day/present';
import { sharesOfJobs, type Share } from './jobs';
import type { Scope } from './scope';

/** What controllers did to a technician's job time, with the moments that place each change on its days. */
async function changedJobTime({ db }: UserWork, techId: string, { since, until }: TimeRange) {
  const corrections = await db
    .selectFrom('clockCorrections')
    .selectAll()
    .where('techId', '=', techId)
    .where('reachesTo', '>=', since)
    .where((row) => row.or([row('startedAt', '<', until), row('wasStartedAt', '<', until)]))
    .execute();
  const clockOffs = await db
    .selectFrom('clockEvents')
    .select(['id', 'jobId', 'at'])
    .where('techId', '=', techId)
    .where('at', '>=', since)
    .where('at', '<', until)
    .where('reason', '=', 'controller')
    .execute();
  return [
    ...corrections.map(({ id, jobId, startedAt, endedAt, wasStartedAt }) => ({
      id,
      jobId,
      moments: [startedAt, endedAt, wasStartedAt ?? startedAt],
    })),
    ...clockOffs.map(({ id, jobId, at }) => ({ id, jobId, moments: [at] })),
  ].filter(({ moments }) => moments.some((at) => isWithin({ since, until }, at)));
}

async function recordsOf(work: UserWork, scope: Scope, person: Scope['staff'][number], shares: Share[]) {
  const ledger = await loadLedger(work, person.id, scope);
  return {
    person,
    ledger,
    worked: new Map(daysIn(work, ledger, scope.days).map((each) => [each.day, each])),
    shares: shares.filter(({ techId }) => techId === person.id),
    changed: await changedJobTime(work, person.id, scope),
  };
}

type Records = Awaited<ReturnType<typeof recordsOf>>;

/** A job's flag is cleared on the job. One on a tap about the day is cleared by any later correction of that day. */
function flagsOn(day: CalendarDay, { intervals, events, corrections }: StoredLedger) {
  const checkedTo = corrections.findLast(({ startedAt }) => isWithin(day, startedAt))?.sequence ?? 0;
  const flagged = [
    ...intervals.filter(
      (one) => one.flags && one.startedAt < day.until && (one.endedAt ?? one.startedAt) >= day.since,
    ),
    ...events.filter(({ at, sequence }) => isWithin(day, at) && sequence > checkedTo),
  ];
  return [...new Set(flagged.flatMap(({ flags }) => (flags ? fromJson(flags) : [])))];
}

function rowOf({ now }: UserWork, { activities }: Scope, records: Records, day: CalendarDay): TimesheetRow {
  const { person, ledger, changed } = records;
  const worked = records.worked.get(day.day);
  const sold = records.shares.filter(({ completedAt }) => isWithin(day, completedAt));
  return {
    day: day.day,
    techId: person.id,
    techName: person.displayName,
    ending: worked?.ending ?? null,
    allottedSeconds: sum(sold.map((share) => share.allottedSeconds)),
    workedSeconds: sum(sold.map((share) => share.workedSeconds)),
    corrected:
      ledger.corrections.some(({ startedAt }) => isWithin(day, startedAt)) ||
      changed.some(({ moments }) => moments.some((at) => isWithin(day, at))),
    flags: flagsOn(day, ledger),
    ...(worked ? presentTimes(worked) : { startedAt: null, endedAt: null }),
    ...hoursOf(worked?.spans ?? [], now, activities),
  };
}

/** By name and then by day. A day counts if they were in, sold hours on it, or had it corrected. */
export async function listTimesheets(work: UserWork, scope: Scope): Promise<TimesheetRow[]> {
  const shares = await sharesOfJobs(work, scope);
  const rows: TimesheetRow[] = [];
  for (const person of scope.staff) {
    const records = await recordsOf(work, scope, person, shares);
    rows.push(...scope.days.map((day) => rowOf(work, scope, records, day)));
  }
  return rows.filter(
    (row) => row.startedAt !== null || row.workedSeconds + row.allottedSeconds > 0 || row.corrected,
  );
}

/** Takes the scope of one person on one day. */
export async function readTimesheetDay(work: UserWork, scope: Scope): Promise<TimesheetDay> {
  const { activities, from: day } = scope;
  const records = await recordsOf(work, scope, scope.staff[0], await sharesOfJobs(work, scope));
  const { shares, changed, ledger } = records;
  const spans = records.worked.get(day)?.spans ?? [];
  const mentions = [...spans, ...shares, ...changed];
  const named = await nameJobs(work, mentions);
  const jobs = [...new Set(mentions.flatMap(({ jobId }) => named.get(jobId ?? '') ?? []))];

  const jobChanges: TimesheetDay['jobChanges'] = [];
  for (const { id, plannerRef } of jobs.filter((job) => changed.some(({ jobId }) => jobId === job.id))) {
    const theirs = (await changesTo(work, id)).filter((change) =>
      changed.some((own) => own.id === change.id),
    );
    jobChanges.push(...theirs.map((change) => ({ plannerRef, ...change })));
  }
  return {
    ...rowOf(work, scope, records, calendarDay(day, work.dealership.timeZone)),
    spans: spans.map((span) => presentSpan(span, named, activities)),
    jobs: jobs.map((job) => {
      const own = spans.filter(({ jobId }) => jobId === job.id);
      const allottedSeconds = shares.find(({ jobId }) => jobId === job.id)?.allottedSeconds ?? null;
      return { ...job, allottedSeconds, onJobSeconds: hoursOf(own, work.now, activities).onJobSeconds };
    }),
    jobChanges,
    dayChanges: ledger.corrections.map((row) => ({
      ...presentDayCorrection(row),
      reason: row.note,
      madeAt: toIso(row.madeAt),
      activityName: row.activity && activityName(activities, row.activity),
    })),
  };
}
