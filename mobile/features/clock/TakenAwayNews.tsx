import { toast } from '../../components';
import { runningIn } from '../../services/clock/shown-jobs';
import { useJobsWatcher } from './useJobs';

/** A running job that is reallocated or cancelled just leaves the list, and the technician would not know that they are off the clock. */
export function TakenAwayNews() {
  useJobsWatcher((after, before) => {
    const last = runningIn(before);
    if (last && after.every(({ id }) => id !== last.id)) {
      toast(`Job ${last.plannerRef} was taken off your list and paused. Your time on it is kept.`, {
        tone: 'recommended',
      });
    }
  });
  return null;
}
