import type { Job } from '@workshop/core/api/jobs';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { jobOverlay, shownJobs, watchJobs } from '../../services/clock/shown-jobs';

/**
 * Something about today's jobs, which are in planner order with the phone's waiting taps already counted.
 * The caller renders again only when the answer changes, so wrap a `pick` that makes a list in `useShallow`.
 */
export function useJobs<Answer>(pick: (jobs: Job[]) => Answer): Answer {
  const session = useSession();
  const subscribe = (changed: () => void) => watchJobs(session, changed);
  return useSyncExternalStore(subscribe, () => pick(shownJobs(session)));
}

/** Hears of today's jobs at first, and then of each change. */
export function useJobsWatcher(watcher: (jobs: Job[], before: Job[]) => void) {
  const jobs = useJobs((all) => all);
  const told = useRef<Job[]>([]);
  const tell = useEffectEvent(watcher);
  useEffect(() => {
    tell(jobs, told.current);
    told.current = jobs;
  }, [jobs]);
}

/** Any job. A technician's own come from today's stored list, so they open offline, and only those can be clocked. */
export function useJob(jobId: string) {
  const isTechnician = useProfile().user.role === 'technician';
  const today = useServerData('listJobs', {}, { enabled: isTechnician });
  const own = useJobs((jobs) => (isTechnician ? jobs.find(({ id }) => id === jobId) : undefined));
  const single = useServerData('getJob', { params: { id: jobId } }, { overlay: jobOverlay, enabled: !own });
  // A job that leaves the list stays on screen while it is fetched alone, so that nothing being typed is lost.
  const [lastOwn, setLastOwn] = useState(own);
  if (own && own !== lastOwn) setLastOwn(own);
  if (own) return { ...today, data: own, canClock: true };
  // Until the list has come, nobody can say that the job is not on it.
  if (isTechnician && !today.data && !today.error) return { ...today, data: undefined, canClock: false };
  return { ...single, data: single.data ?? (lastOwn?.id === jobId ? lastOwn : undefined), canClock: false };
}
