import { useActorRef } from '@xstate/react';
import type { Job } from '@workshop/core/api/jobs';
import { isForgotten } from '@workshop/core/clock/countdown';
import { useEffect } from 'react';
import { useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { clockMachine, type ClockContext } from './clockMachine';
import { useClocking } from './useClocking';

/** Runs the clock machine for one job on one screen. `ReasonQuestion` shows what it asks. */
export function useJobClock(job: Job) {
  const { connection } = useSession();
  const { timeZone } = useProfile().dealership;
  const clock = useClocking();
  const context: ClockContext = {
    status: job.status,
    save: (request) => clock(job, request),
    wasLeftOn: () => isForgotten(job, connection.serverNow(), timeZone),
  };
  const actor = useActorRef(clockMachine, { input: context });
  useEffect(() => actor.send({ type: 'jobChanged', context }));
  return actor;
}

export interface ClockProps {
  job: Job;
  clock: ReturnType<typeof useJobClock>;
}
