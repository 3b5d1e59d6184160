import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { afterFrame } from '../../services/after-frame';
import { jobOverlay, shownJobs, watchJobs } from './overlay';

/**
 * Something about today's jobs, which are in planner order with the phone's waiting taps already counted.
 * The caller renders again only when the answer changes, so wrap a `pick` that makes a list in `useShallow`.
 */
export function useJobs<Answer>(pick: (jobs: Job[]) => Answer): Answer {
  const session = useSession();
  const subscribe = useCallback((changed: () => void) => watchJobs(session, changed), [session]);
  return useSyncExternalStore(subscribe, () => pick(shownJobs(session)));
}

/**
 * One of the technician's jobs for today, for the parts that show its clock. A tap on it is drawn at once on the
 * screen in view. Everything else, such as the job that the tap has paused, follows by a frame.
 */
export function useTappedJob(jobId: string | undefined): Job | undefined {
  const session = useSession();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [
        watchJobs(session, changed),
        session.outbox.clocked.subscribe((tap) => tap.jobId === jobId && navigation.isFocused() && changed()),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [session, navigation, jobId],
  );
  return useSyncExternalStore(subscribe, () => shownJobs(session).find(({ id }) => id === jobId));
}

/** `job`, without waiting a frame for its own taps. */
export function useClockOf(job: Job): Job {
  const isTechnician = useProfile().user.role === 'technician';
  return useTappedJob(isTechnician ? job.id : undefined) ?? job;
}

/** Hears of today's jobs at first, and of each change once the screen has been drawn. */
export function useJobsWatcher(watcher: (jobs: Job[], before: Job[]) => void) {
  const session = useSession();
  const tell = useEffectEvent(watcher);
  useEffect(() => {
    let told = shownJobs(session);
    let cancel: (() => void) | undefined;
    const tellSoon = () =>
      (cancel ??= afterFrame(() => {
        cancel = undefined;
        const jobs = shownJobs(session);
        if (jobs !== told) tell(jobs, told);
        told = jobs;
      }));
    tell(told, []);
    const stop = watchJobs(session, tellSoon);
    return () => {
      stop();
      cancel?.();
    };
  }, [session]);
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
  return { ...single, data: single.data ?? (lastOwn?.id === jobId ? lastOwn : undefined), canClock: false };
}
