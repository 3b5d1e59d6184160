import type { ClockSource } from '@workshop/core/api/clock';
import type { Job } from '@workshop/core/api/jobs';
import { isForgotten } from '@workshop/core/clock/countdown';
import { toast } from '../../components';
import { useEnqueue, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { askWhenStopped } from './finishTime';
import { clockIntent, type ClockRequest } from '../../services/clock/intents';
import { runningIn, shownJobs } from '../../services/clock/shown-jobs';

type Named = Pick<Job, 'id' | 'plannerRef'>;

export function useSaveTap() {
  const { device } = useSession();
  const enqueue = useEnqueue();
  return async (job: Named, request: ClockRequest, source: ClockSource, running?: Job) =>
    Boolean(await enqueue(clockIntent(job, request, { id: device.newId(), source, running })));
}

/** Asks when work really stopped, and clocks off then. Resolves to whether that was answered and saved. */
export function useLateClockOff() {
  const save = useSaveTap();
  return async (job: Named) => {
    const finish = await askWhenStopped({ jobId: job.id });
    return finish !== undefined && save(job, { type: 'off', ...finish }, 'tap');
  };
}

/**
 * Clocks on, pauses or clocks off, without waiting for the network. Resolves to whether the tap was saved.
 * Whatever would stop a clock that was left on overnight first asks when work really stopped.
 */
export function useClocking() {
  const session = useSession();
  const { timeZone } = useProfile().dealership;
  const save = useSaveTap();
  const clockOffLate = useLateClockOff();
  return async (job: Named, request: ClockRequest, source: ClockSource = 'tap') => {
    const running = runningIn(shownJobs(session));
    const switches = request.type === 'on' && running?.id !== job.id;
    const stops = request.type !== 'on' && running?.id === job.id;
    if (running && (switches || stops) && isForgotten(running, session.connection.serverNow(), timeZone)) {
      return (await clockOffLate(running)) && (stops || save(job, request, source));
    }
    const paused = switches ? running : undefined;
    const saved = await save(job, request, source, paused);
    if (saved && paused) toast(`Clocked on to job ${job.plannerRef}. Job ${paused.plannerRef} is paused.`);
    return saved;
  };
}
