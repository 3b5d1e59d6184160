import { randomUUID } from 'node:crypto';
import type { Hold } from '@workshop/core/clock/intervals';
import { toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { addEvent, lockClock, type NewEvent } from './ledger';
import type { TechnicianClock } from './rows';

/** Why this technician should no longer be working on the job, if so. */
export function holdOn(job: JobRow, techId: string): Hold | undefined {
  if (job.status === 'cancelled') return 'cancelled';
  if (job.status === 'complete') return 'completed';
  return job.allocatedTechId === techId ? undefined : 'moved';
}

/** A pause that the server makes now. Servers' clocks differ slightly, so it is kept after the newest event. */
export function pauseNow({ now }: Work, clock: TechnicianClock, reason: Hold): NewEvent {
  const at = Math.max(now, clock.newestAt);
  const blank = { leavesJobId: null, flags: toJson([]), authorId: null, note: null };
  return { ...blank, id: randomUUID(), type: 'pause', reason, at, deviceTime: at, source: 'planner' };
}

/** Pauses a locked job, if it is running, because it is about to be taken away. */
export async function holdJob(work: Work, job: JobRow, reason: Hold): Promise<JobRow> {
  if (job.runningSince === null || job.allocatedTechId === null) return job;
  const clock = await lockClock(work, job.allocatedTechId);
  return (await addEvent(work, clock, job, pauseNow(work, clock, reason))).job;
}
