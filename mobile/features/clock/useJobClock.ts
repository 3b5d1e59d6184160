import { useActorRef, useSelector } from '@xstate/react';
import type { Job } from '@workshop/core/api/jobs';
import { isForgotten } from '@workshop/core/clock/countdown';
import { useLayoutEffect } from 'react';
import { fromPromise } from 'xstate';
import { useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { clockMachine } from './clockMachine';
import type { ClockRequest } from './intents';
import { useClocking } from './useClocking';

/** Runs the clock machine for one job on one screen. `ClockQuestions` shows what it asks. */
export function useJobClock(job: Job) {
  const { connection } = useSession();
  const { timeZone } = useProfile().dealership;
  const clock = useClocking();
  const { status } = job;
  const actor = useActorRef(
    clockMachine.provide({
      actors: { save: fromPromise<unknown, ClockRequest>(({ input }) => clock(job, input)) },
      guards: { wasLeftOn: () => isForgotten(job, connection.serverNow(), timeZone) },
    }),
    { input: { status } },
  );
  useLayoutEffect(() => actor.send({ type: 'statusChanged', status }), [actor, status]);
  return actor;
}

export type JobClock = ReturnType<typeof useJobClock>;

export interface ClockProps {
  job: Job;
  clock: JobClock;
}

export const useIsSettling = (clock: JobClock) => useSelector(clock, (state) => state.matches('settling'));
