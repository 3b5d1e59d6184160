import { DAY } from '@workshop/core/time/calendar';
import type { JobRow } from '../../platform/tables/jobs';

/** An invoice may follow the work by weeks, but a DMS takes years to use its number again. */
const LONGEST_GAP = 90 * DAY;

type AppJob = Pick<JobRow, 'plannerRef' | 'plannedDate' | 'completedAt'>;

export const wasWorkedOn = ({ status, workedMs }: Pick<JobRow, 'status' | 'workedMs'>): boolean =>
  workedMs > 0 || ['complete', 'in_progress', 'paused'].includes(status);

/** Whether a visit in the DMS's history is its record of this job on the same vehicle. */
export function isSameVisit(job: AppJob, reference: string | null | undefined, date: string): boolean {
  if (job.plannerRef !== reference) return false;
  const times = [Date.parse(job.plannedDate), job.completedAt ?? []].flat();
  return times.some((time) => Math.abs(Date.parse(date) - time) <= LONGEST_GAP);
}
