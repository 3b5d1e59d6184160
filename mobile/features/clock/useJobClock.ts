import { useActorRef, useSelector } from '@xstate/react';
import type { Job } from '@workshop/core/api/jobs';
import { isForgotten } from '@workshop/core/clock/countdown';
import { useEffect, useMemo } from 'react';
import { useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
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
  useEffect(() => actor.send({ type: 'jobChanged', context }), [actor, context]);
  return actor;
}

export type JobClock = ReturnType<typeof useJobClock>;

export interface ClockProps {
  job: Job;
  clock: JobClock;
}

export const useIsSettling = (clock: JobClock) => useSelector(clock, (state) => state.matches('settling'));
