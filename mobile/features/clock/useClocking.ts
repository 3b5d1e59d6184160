import type { ClockSource } from '@workshop/core/api/clock';
import type { Job } from '@workshop/core/api/jobs';
import { useCallback } from 'react';
import { toast } from '../../components';
import { useEnqueue } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { afterFrame } from '../../services/after-frame';
import { clockIntent, type ClockRequest } from './intents';
import { shownJobs } from './overlay';

/** Clocks on, pauses or clocks off, without waiting for the network. Resolves to whether the tap was saved. */
export function useClocking() {
  const session = useSession();
  const enqueue = useEnqueue();
  return useCallback(
    async (job: Pick<Job, 'id' | 'plannerRef'>, request: ClockRequest, source: ClockSource = 'tap') => {
      const running = shownJobs(session).find(({ id, runningSince }) => runningSince && id !== job.id);
      const saved = await enqueue(clockIntent(job, request, { id: session.device.newId(), source, running }));
      if (saved && running && request.type === 'on') {
        afterFrame(() => toast(`Clocked on to job ${job.plannerRef}. Job ${running.plannerRef} is paused.`));
      }
      return Boolean(saved);
    },
    [session, enqueue],
  );
}
