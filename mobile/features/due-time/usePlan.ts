import type { Job } from '@workshop/core/api/jobs';
import { techniciansOf } from '@workshop/core/clock/own-clock';
import { byPlannerOrder, openingOf, readyAt, type DayPlan } from '@workshop/core/jobs/queue';
import { MINUTE } from '@workshop/core/time/calendar';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useEachMinute, useMinute, useToday } from '../../contexts/useTick';
import { shownJobs } from '../../services/clock/shown-jobs';
import { useJobs } from '../clock/useJobs';

/** The whole workshop's plan for the day on which this job will be worked. Not for technicians, who have only their own. */
export function usePlanAround(job: Job): DayPlan {
  const { dealership } = useProfile();
  const [now, today] = [useMinute(), useToday()];
  const todays = useServerData('listJobs', {}).data ?? [];
  const isLater = job.plannedDate > today && !todays.some(({ id }) => id === job.id);
  const later = useServerData('listJobs', { query: { date: job.plannedDate } }, { enabled: isLater }).data;
  return isLater
    ? { jobs: later ?? [], now, from: openingOf(job.plannedDate, dealership) }
    : { jobs: todays, now };
}

/** When one of a technician's jobs will be ready, with their waiting taps counted. */
export function useOwnReadyAt(job: Job): number | undefined {
  const session = useSession();
  // A shared job also waits for whatever a colleague has ahead of it.
  const enabled = techniciansOf(job).length > 1;
  const colleagues = useServerData('listColleagueJobs', {}, { enabled, pollEvery: MINUTE }).data;
  function read(own: Job[], now: number) {
    const others = enabled && colleagues?.filter((other) => !own.some(({ id }) => id === other.id));
    return readyAt(job.id, { jobs: others ? [...own, ...others].sort(byPlannerOrder) : own, now });
  }
  // Both the list and the time can change the answer, and neither renders the caller unless it does.
  useJobs((jobs) => read(jobs, session.connection.serverNow()));
  return useEachMinute((now) => read(shownJobs(session), now));
}
