import type { Job } from '@workshop/core/api/jobs';
import type { Day } from '@workshop/core/time/calendar';
import { isOpen } from '@workshop/core/clock/overlay';
import type { JobRow } from '../../platform/tables/jobs';

/** A due time and a waiting customer belong to one day. Once a job has outlived its own, only what was set today holds. */
export function dueAndWaitingOn(today: Day, job: JobRow): Pick<Job, 'dueTime' | 'customerWaiting'> {
  const holds = (setOn: Day | null) => job.plannedDate >= today || setOn === today || !isOpen(job);
  return {
    dueTime: holds(job.dueTimeSetOn) ? job.dueTime : null,
    customerWaiting: holds(job.waitingSetOn) && job.customerWaiting === 1,
  };
}
