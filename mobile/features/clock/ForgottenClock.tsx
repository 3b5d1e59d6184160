import { useIsFocused } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import { isForgotten } from '@workshop/core/clock/countdown';
import { useEffect } from 'react';
import { Button, Notice } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { ClockQuestions } from './ClockQuestions';
import { useJobClock } from './useJobClock';
import { useJobs } from './useJobs';
import { useMinute } from './useTick';
import { useTimeWords } from './useTimeWords';

export function useForgottenJob(): Job | undefined {
  const { timeZone } = useProfile().dealership;
  const now = useMinute();
  return useJobs((jobs) => jobs.find((job) => isForgotten(job, now, timeZone)));
}

/** Asks each time that My Jobs comes into view, until it is answered. */
export function ForgottenClock({ job }: { job: Job }) {
  const clock = useJobClock(job);
  const words = useTimeWords();
  const focused = useIsFocused();
  useEffect(() => clock.send({ type: focused ? 'askWhenStopped' : 'dismiss' }), [clock, focused]);
  if (!job.runningSince) return null;
  return (
    <>
      <Notice
        tone="recommended"
        icon="moon"
        title={`Job ${job.plannerRef} was left running`}
        message={`You clocked on ${words.moment(job.runningSince)} and did not clock off.`}
      >
        <Button label="Say when you stopped" compact onPress={() => clock.send({ type: 'askWhenStopped' })} />
      </Notice>
      <ClockQuestions job={job} clock={clock} />
    </>
  );
}
