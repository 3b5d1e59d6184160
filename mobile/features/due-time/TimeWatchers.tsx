import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import { technicianName } from '@workshop/core/jobs/lines';
import { waitingTimeRequests } from '@workshop/core/jobs/more-time';
import { toast } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useOnChange } from '../../contexts/useOnChange';
import { answerLook, lengthOf } from './words';

const requestsIn = (jobs: Job[]) =>
  new Map(jobs.flatMap(({ timeRequests }) => timeRequests).map((request) => [request.id, request]));

function useOpenAction() {
  const navigation = useNavigation();
  return ({ id }: Job) => ({ label: 'Open', onPress: () => navigation.navigate('JobDetail', { jobId: id }) });
}

/** Tells a technician the controller's answer on any screen. The job's card goes on showing it. */
export function TimeAnswerWatcher() {
  const open = useOpenAction();
  useOnChange(useServerData('listJobs', {}).data, (before, jobs) => {
    const known = requestsIn(before);
    for (const job of jobs) {
      const answer = job.timeRequests.find(({ id, answer }) => answer && !known.get(id)?.answer)?.answer;
      if (!answer || !before.some(({ id }) => id === job.id)) continue;
      const { label, tone } = answerLook(answer);
      toast(`Job ${job.plannerRef}. ${label}`, { tone, action: open(job) });
    }
  });
  return null;
}

export function TimeRequestWatcher() {
  const open = useOpenAction();
  useOnChange(useServerData('listJobs', {}).data, (before, jobs) => {
    const known = requestsIn(before);
    for (const job of jobs) {
      const request = waitingTimeRequests(job).find(({ id }) => !known.has(id));
      if (!request) continue;
      const message = `${technicianName(job, request.techId)} asks for ${lengthOf(request)} more on job ${job.plannerRef}`;
      toast(message, { tone: 'recommended', action: open(job) });
    }
  });
  return null;
}
