import type { ClockSource } from '@workshop/core/api/clock';
import type { Job } from '@workshop/core/api/jobs';
import { isForgotten } from '@workshop/core/clock/countdown';
import { lineToResume } from '@workshop/core/clock/line-time';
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
 * Clocks on, changes line, pauses or clocks off, without waiting for the network. Resolves to whether the tap was saved.
 * Whatever would stop a clock that was left on overnight first asks when work really stopped.
 */
export function useClocking() {
  const session = useSession();
  const { timeZone } = useProfile().dealership;
  const save = useSaveTap();
  const clockOffLate = useLateClockOff();

  /** A clock-on names its line, so that the time goes where the phone shows it going. */
  function withLine({ id }: Named, request: ClockRequest): ClockRequest {
    const job = shownJobs(session).find((each) => each.id === id);
    if (!job || request.type !== 'on') return request;
    return { ...request, lineId: request.lineId ?? lineToResume(job, session.profile.user.id) };
  }

  return async (job: Named, asked: ClockRequest, source: ClockSource = 'tap') => {
    const request = withLine(job, asked);
    const running = runningIn(shownJobs(session));
    const starts = request.type === 'on';
    const stops = !starts && running?.id === job.id;
    if (running && (starts || stops) && isForgotten(running, session.connection.serverNow(), timeZone)) {
      return (await clockOffLate(running)) && (stops || save(job, request, source));
    }
    const left = starts ? running : undefined;
    const saved = await save(job, request, source, left);
    if (saved && left && left.id !== job.id)
      toast(`Clocked on to job ${job.plannerRef}. Job ${left.plannerRef} is paused.`);
    return saved;
  };
}
