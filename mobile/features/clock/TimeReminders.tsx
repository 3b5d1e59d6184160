import { remindersFor } from '@workshop/core/clock/countdown';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { useSession } from '../../contexts/session';
import { setReminders } from '../../services/notifications/reminders';
import { dotted } from '@workshop/core/jobs/words';
import { runningIn } from '../../services/clock/shown-jobs';
import { useJobsWatcher } from './useJobs';

/**
 * Keeps the phone's reminders in step with the running job, wherever it was started, paused or given more time.
 * Unmounting leaves them set, since that also happens when the app is swiped away.
 */
export function TimeReminders() {
  const { connection } = useSession();
  useJobsWatcher((jobs, before) => {
    const job = runningIn(jobs);
    if (before.length > 0 && job === runningIn(before)) return;
    const reminders = job
      ? remindersFor(job, connection.serverNow()).map((reminder) => ({
          ...reminder,
          title:
            reminder.kind === 'warning'
              ? `10 minutes left on job ${job.plannerRef}`
              : `Job ${job.plannerRef} is now over its time`,
          body: dotted(vehicleLabel(job.vehicle), job.description),
        }))
      : [];
    void setReminders(reminders);
  });
  return null;
}
