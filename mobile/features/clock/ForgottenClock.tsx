import { useIsFocused } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import { isForgotten } from '@workshop/core/clock/countdown';
import { useEffect, useEffectEvent } from 'react';
import { Button, Notice } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { runningIn } from '../../services/clock/shown-jobs';
import { dismissFinishQuestion } from './finishTime';
import { useLateClockOff } from './useClocking';
import { useJobs } from './useJobs';
import { useEachMinute } from '../../contexts/useTick';
import { useTimeWords } from './useTimeWords';

export function useForgottenJob(): Job | undefined {
  const { timeZone } = useProfile().dealership;
  const running = useJobs(runningIn);
  const forgotten = useEachMinute((now) => running && isForgotten(running, now, timeZone));
  return forgotten ? running : undefined;
}

/** Asks each time that My Jobs comes into view, until it is answered. */
export function ForgottenClock({ job }: { job: Job }) {
  const { id, plannerRef } = job;
  const clockOffLate = useLateClockOff();
  const words = useTimeWords();
  const focused = useIsFocused();
  const ask = () => void clockOffLate(job);
  const askOnArrival = useEffectEvent(ask);
  useEffect(() => {
    if (!focused) return;
    askOnArrival();
    return dismissFinishQuestion;
  }, [id, focused]);
  if (!job.runningSince) return null;
  return (
    <Notice
      tone="recommended"
      icon="moon"
      title={`Job ${plannerRef} was left running`}
      message={`You clocked on ${words.moment(job.runningSince)} and did not clock off.`}
    >
      <Button label="Say when you stopped" compact onPress={ask} />
    </Notice>
  );
}
