import type { Job } from '../api/jobs';
import { hasNoTimeYet, remainingAt, runningSinceFor } from '../clock/countdown';
import { lineWorkedAt } from '../clock/line-time';
import { isOpen } from '../clock/overlay';
import { MINUTE, timeOn, type Day } from '../time/calendar';
import { hoursOn, type Opening } from '../time/working-hours';
import { isOnJob } from './lines';

/** A day's jobs in planner order, and when work on them can go on: now, or when a later day opens. */
export interface DayPlan {
  jobs: Job[];
  now: number;
  from?: number;
}

/** When one technician is expected to do what is left of their part of a job. */
export interface Turn {
  job: Job;
  startsAt: number;
  endsAt: number;
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);
type Placed = Pick<Job, 'plannedDate' | 'position' | 'plannerRef'>;

export const byPlannerOrder = (a: Placed, b: Placed) =>
  compare(a.plannedDate, b.plannedDate) || a.position - b.position || compare(a.plannerRef, b.plannerRef);

/** Work can be planned for a day on which the workshop is usually closed. */
export const openingOf = (day: Day, opening: Opening) =>
  hoursOn(day, opening)?.opensAt ?? timeOn(day, opening.timeZone, '08:00');

export const isClockedOn = (job: Job, techId: string) => runningSinceFor(job, techId) !== null;

/**
 * The job's time left, by who will work it. A colleague has what is left of their own lines, and the job's
 * technician (null if it has none) has the rest, which a helper shares for as long as they are clocked on.
 */
export function sharesOf(job: Job, now: number): Map<string | null, number> {
  const shares = new Map<string | null, number>();
  let rest = Math.max(0, remainingAt(job, now));
  for (const line of job.lines) {
    if (line.techId === job.allocatedTechId || line.done) continue;
    const left = Math.min(rest, Math.max(0, line.minutes * MINUTE - lineWorkedAt(job, line, now)));
    shares.set(line.techId, (shares.get(line.techId) ?? 0) + left);
    rest -= left;
  }
  const helping = job.helpers.map(({ id }) => id).filter((id) => isClockedOn(job, id) && !shares.has(id));
  for (const techId of [job.allocatedTechId, ...helping]) shares.set(techId, rest / (helping.length + 1));
  return shares;
}

// Whole minutes, so that a time does not flicker with the seconds, and two devices agree on it.
const minuteOf = (time: number) => time - (time % MINUTE);
const shareFor = (techId: string | null, job: Job, now: number) =>
  Math.ceil((sharesOf(job, minuteOf(now)).get(techId) ?? 0) / MINUTE) * MINUTE;
const startOf = ({ now, from = now }: DayPlan) => minuteOf(from);

/** A technician's unfinished jobs end to end: the one that they are on, and then the rest in planner order. */
export function turnsOf(techId: string, plan: DayPlan): Turn[] {
  let endsAt = startOf(plan);
  return plan.jobs
    .filter((job) => isOpen(job) && isOnJob(job, techId))
    .sort((a, b) => Number(isClockedOn(b, techId)) - Number(isClockedOn(a, techId)))
    .map((job) => ({ job, startsAt: endsAt, endsAt: (endsAt += shareFor(techId, job, plan.now)) }));
}

/**
 * Now, plus the time left on the job and on those ahead of it. A shared job waits for its last technician,
 * and work that nobody has is taken to start at once. Nothing for a job that is finished, untimed or not in the plan.
 */
export function readyAt(jobId: string, plan: DayPlan): number | undefined {
  const job = plan.jobs.find(({ id }) => id === jobId);
  if (!job || !isOpen(job) || hasNoTimeYet(job)) return undefined;
  const endFor = (techId: string | null) =>
    (techId ? turnsOf(techId, plan).find((turn) => turn.job === job)?.endsAt : undefined) ??
    startOf(plan) + shareFor(techId, job, plan.now);
  const busy = [...sharesOf(job, minuteOf(plan.now))].filter(([, left]) => left > 0).map(([id]) => id);
  return Math.max(...(busy.length > 0 ? busy : [job.allocatedTechId]).map(endFor));
}

const TENTH_OF_HOUR = 6 * MINUTE;

/**
 * From the end of a technician's work to closing time, and negative if it runs past. Nothing on a closed day.
 * It is rounded as it is shown, so that nobody is overbooked by 0.0 h.
 */
export function freeTime(techId: string, plan: DayPlan, hours: ReturnType<typeof hoursOn>) {
  if (!hours) return undefined;
  const start = startOf(plan);
  const work = (turnsOf(techId, plan).at(-1)?.endsAt ?? start) - start;
  const atWork = plan.jobs.some((job) => isClockedOn(job, techId));
  const free = Math.max(0, hours.closesAt - (atWork ? start : Math.max(start, hours.opensAt))) - work;
  return Math.round(free / TENTH_OF_HOUR) * TENTH_OF_HOUR;
}

const changing = (plan: DayPlan, jobId: string, change: (job: Job) => Job): DayPlan => ({
  ...plan,
  jobs: plan.jobs.map((job) => (job.id === jobId ? change(job) : job)).sort(byPlannerOrder),
});

/** The plan as it would be if the job gained this much work. */
export const withMoreWork = (plan: DayPlan, jobId: string, minutes: number) =>
  changing(plan, jobId, (job) => ({ ...job, allottedMinutes: job.allottedMinutes + minutes }));

/** Null is nobody. */
export interface Move {
  from: string | null;
  to: string | null;
}

/** The plan as it would be if one technician's part of the job went to the end of another's list. */
export const withMove = (plan: DayPlan, jobId: string, { from, to }: Move) =>
  changing(plan, jobId, (job) => {
    const whole = job.allocatedTechId === from;
    const allocatedTechId = whole ? to : job.allocatedTechId;
    return {
      ...job,
      allocatedTechId,
      position: whole ? Number.MAX_SAFE_INTEGER : job.position,
      lines: job.lines.map((line) =>
        line.techId === from ? { ...line, techId: to ?? allocatedTechId } : line,
      ),
      helpers: job.helpers.filter(({ id }) => id !== from && id !== allocatedTechId),
    };
  });
