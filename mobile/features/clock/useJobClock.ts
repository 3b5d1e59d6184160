import { useActorRef } from '@xstate/react';
import type { Job } from '@workshop/core/api/jobs';
import { isForgotten } from '@workshop/core/clock/countdown';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { SnapshotFrom } from 'xstate';
import { useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { afterFrame } from '../../services/after-frame';
import { clockMachine, type ClockContext } from './clockMachine';
import { useClocking } from './useClocking';

/** Runs the clock machine for one job on one screen. `ReasonQuestion` shows what it asks. */
export function useJobClock(job: Job) {
  const { connection } = useSession();
  const { timeZone } = useProfile().dealership;
  const clock = useClocking();
  const context = useMemo(
    (): ClockContext => ({
      status: job.status,
      // The machine's next step can wait until the tap has been drawn.
      save: (request) => clock(job, request).then(() => new Promise<void>(afterFrame)),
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

/**
 * Something about the machine's state. The start of a save is not announced, as a frame drawn then would hold up
 * the tap's result. So a question stays up until its answer has changed the job.
 */
export function useClockState<Answer>(clock: JobClock, pick: (state: SnapshotFrom<JobClock>) => Answer) {
  const subscribe = useCallback(
    (changed: () => void) =>
      clock.subscribe((state) => void (state.matches('saving') || changed())).unsubscribe,
    [clock],
  );
  return useSyncExternalStore(subscribe, () => pick(clock.getSnapshot()));
}

/** The machine ignores a second tap at once. Its buttons can wait a frame to show that. */
export const useIsSettling = (clock: JobClock) => useClockState(clock, (state) => state.matches('settling'));
