import { useActorRef } from '@xstate/react';
import type { Job } from '@workshop/core/api/jobs';
import { isForgotten } from '@workshop/core/clock/countdown';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { afterFrame } from '../../services/after-frame';
import { clockMachine, type ClockContext } from './clockMachine';
import { useClocking } from './useClocking';

/** Runs the clock machine for one job on one screen. `ClockQuestions` shows what it asks. */
export function useJobClock(job: Job) {
  const { connection } = useSession();
  const { timeZone } = useProfile().dealership;
  const clock = useClocking();
  const context = useMemo(
    (): ClockContext => ({
      status: job.status,
      save: (request) => clock(job, request),
      wasLeftOn: () => isForgotten(job, connection.serverNow(), timeZone),
    }),
    [job, clock, connection, timeZone],
  );
  const actor = useActorRef(clockMachine, { input: context });
  useEffect(() => afterFrame(() => actor.send({ type: 'jobChanged', context })), [actor, context]);
  return actor;
}

export type JobClock = ReturnType<typeof useJobClock>;

export interface ClockProps {
  job: Job;
  clock: JobClock;
}

/** The machine ignores a second tap at once. Its buttons can wait a frame to show that. */
export function useIsSettling(clock: JobClock) {
  const subscribe = useCallback(
    (changed: () => void) =>
      // Asking for a frame while the tap is being saved would hold up its result.
      clock.subscribe((state) => void (state.matches('saving') || afterFrame(changed))).unsubscribe,
    [clock],
  );
  return useSyncExternalStore(subscribe, () => clock.getSnapshot().matches('settling'));
}
