import type { Job } from '../api/jobs';
import { isOpen } from '../clock/overlay';
import { clockTimeAt } from '../clock/typed-times';
import { dayInWords } from '../report/words';
import { dayAt, MINUTE, timeOn, type Day } from '../time/calendar';
import { readyAt, type DayPlan } from './queue';
import { dotted } from './words';

const CLOSE = 15 * MINUTE;

export interface Calendar {
  today: Day;
  timeZone: string;
}

export type Standing = 'inTime' | 'close' | 'late';

/** The day that a job's due time belongs to. */
export const dayOfWork = ({ plannedDate }: Pick<Job, 'plannedDate'>, today: Day) =>
  plannedDate > today ? plannedDate : today;

/** The due time, or the ready time that the customer was given if that is sooner. */
export function deadlineOf(job: Job, { today, timeZone }: Calendar) {
  const due = job.dueTime ? timeOn(dayOfWork(job, today), timeZone, job.dueTime) : Infinity;
  const promised = job.confirmedReadyAt ? Date.parse(job.confirmedReadyAt) : Infinity;
  if (promised < due) return { word: 'Promised', at: promised };
  return job.dueTime ? { word: 'Due', at: due } : undefined;
}

/** Close from 15 minutes before the deadline, and late past it. A job with no ready time is judged by the present. */
export function standingOf(readyOrNow: number, deadline = Infinity): Standing {
  if (readyOrNow > deadline) return 'late';
  return deadline - readyOrNow <= CLOSE ? 'close' : 'inTime';
}

export function standingIn(plan: DayPlan, job: Job, calendar: Calendar): Standing {
  const deadline = isOpen(job) && deadlineOf(job, calendar);
  return deadline ? standingOf(readyAt(job.id, plan) ?? plan.now, deadline.at) : 'inTime';
}

/** The jobs that will miss their time, the soonest due first. */
export function lateJobs(plan: DayPlan, calendar: Calendar): Job[] {
  const dueAt = (job: Job) => deadlineOf(job, calendar)?.at ?? 0;
  return plan.jobs
    .filter((job) => standingIn(plan, job, calendar) === 'late')
    .sort((a, b) => dueAt(a) - dueAt(b));
}

/** `Ready about 15:50 · Due 16:00`, or as much of that as is known. */
export function readyWords(job: Job, ready: number | undefined, calendar: Calendar): string {
  const { today, timeZone } = calendar;
  const day = dayOfWork(job, today);
  const deadline = deadlineOf(job, calendar);
  function estimate(at: number) {
    if (dayAt(at, timeZone) > day) return `Not ready ${day === today ? 'today' : 'that day'}`;
    const time = clockTimeAt(at, timeZone);
    return job.allocatedTechId ? `Ready about ${time}` : `Ready ${time} at best`;
  }
  const moment = (at: number) =>
    `${dayAt(at, timeZone) === day ? '' : `${dayInWords(at, timeZone)} `}${clockTimeAt(at, timeZone)}`;
  return dotted(
    ready !== undefined && estimate(ready),
    deadline && `${deadline.word} ${moment(deadline.at)}`,
  );
}
