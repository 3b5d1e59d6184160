import { useState } from 'react';
import { useProfile, useServerData } from '../../contexts/serverData';
import { jobOverlay, jobsOverlay } from './overlay';

/** Today's jobs in planner order, with the phone's waiting taps already counted. */
export const useJobs = () => useServerData('listJobs', {}, { overlay: jobsOverlay });

/** Any job. A technician's own come from today's stored list, so they open offline, and only those can be clocked. */
export function useJob(jobId: string) {
  const isTechnician = useProfile().user.role === 'technician';
  const today = useServerData('listJobs', {}, { overlay: jobsOverlay, enabled: isTechnician });
  const own = isTechnician ? today.data?.find(({ id }) => id === jobId) : undefined;
  const single = useServerData('getJob', { params: { id: jobId } }, { overlay: jobOverlay, enabled: !own });
  // A job that leaves the list stays on screen while it is fetched alone, so that nothing being typed is lost.
  const [lastOwn, setLastOwn] = useState(own);
  if (own && own !== lastOwn) setLastOwn(own);
  if (own) return { ...today, data: own, canClock: true };
  return { ...single, data: single.data ?? (lastOwn?.id === jobId ? lastOwn : undefined), canClock: false };
}
