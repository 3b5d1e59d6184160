import { randomUUID } from 'node:crypto';
import type { Hold } from '@workshop/core/clock/intervals';
import { dayAt, type Day } from '@workshop/core/time/calendar';
import { fromJson, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { worksOn } from '../jobs/technicians';
import { addEvent, lockClock, type NewEvent } from './ledger';
import type { TechnicianClock } from './rows';

export const isAfterToday = ({ now, dealership }: Work, day: Day) => day > dayAt(now, dealership.timeZone);

/** Why this technician should no longer be working on the job, if so. */
export function holdOn(work: Work, job: JobRow, techId: string): Hold | undefined {
  if (job.status === 'cancelled') return 'cancelled';
  if (job.status === 'complete') return 'completed';
  if (!worksOn(job, techId)) return 'moved';
  return job.postponed && isAfterToday(work, job.plannedDate) ? 'postponed' : undefined;
}

/** A pause that the server makes now. Servers' clocks differ slightly, so it is kept after the newest event. */
export function pauseNow({ now }: Work, clock: TechnicianClock, reason: Hold): NewEvent {
  const at = Math.max(now, clock.newestAt);
  const blank = { lineId: null, leavesJobId: null, flags: toJson([]), authorId: null, note: null };
  return { ...blank, id: randomUUID(), type: 'pause', reason, at, deviceTime: at, source: 'planner' };
}

/** Pauses the clocks on a locked job, but for those of `staying`, because it is about to be taken away. */
export async function holdJob(work: Work, locked: JobRow, reason: Hold, staying: string[]): Promise<JobRow> {
  let job = locked;
  for (const { techId } of fromJson(locked.running)) {
    if (staying.includes(techId)) continue;
    const clock = await lockClock(work, techId);
    ({ job } = await addEvent(work, clock, job, pauseNow(work, clock, reason)));
  }
  return job;
}
