import { useEffect } from 'react';
import { dismissFinishQuestion, useFinishQuestion } from './finishTime';
import { FinishTimeSheet } from './FinishTimeSheet';
import { useJobs } from './useJobs';

/** Shows `askWhenStopped`, and withdraws it if the clock is stopped somewhere else. */
export function FinishTimeQuestion() {
  const question = useFinishQuestion();
  const job = useJobs((jobs) => jobs.find(({ id, runningSince }) => id === question?.jobId && runningSince));
  useEffect(() => void (job || question?.answer()), [job, question]);
  useEffect(() => dismissFinishQuestion, []);
  if (!question || !job?.runningSince) return null;
  return (
    <FinishTimeSheet
      plannerRef={job.plannerRef}
      since={job.runningSince}
      situation="the clock is still running"
      onAnswer={question.answer}
    />
  );
}
