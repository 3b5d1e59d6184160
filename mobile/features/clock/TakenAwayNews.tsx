import type { Job } from '@workshop/core/api/jobs';
import { useEffect, useRef } from 'react';
import { toast } from '../../components';
import { useJobs } from './useJobs';

/** A running job that is reallocated or cancelled just leaves the list, and the technician would not know that they are off the clock. */
export function TakenAwayNews() {
  const jobs = useJobs().data;
  const wasRunning = useRef<Job>(undefined);
  useEffect(() => {
    const last = wasRunning.current;
    wasRunning.current = jobs?.find(({ runningSince }) => runningSince !== null);
    if (last && jobs?.every(({ id }) => id !== last.id)) {
      toast(`Job ${last.plannerRef} was taken off your list and paused. Your time on it is kept.`, {
        tone: 'recommended',
      });
    }
  }, [jobs]);
  return null;
}
