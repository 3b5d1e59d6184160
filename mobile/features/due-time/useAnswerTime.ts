import type { Input } from '@workshop/core/api';
import type { Job, TimeRequest } from '@workshop/core/api/jobs';
import { toast } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { answerLook } from './words';

export const useAnswerTime = (job: Job, request: TimeRequest, onError?: (error: Error) => void) =>
  useCommand(
    (call, body: Input<'answerTimeRequest'>['body']) =>
      call('answerTimeRequest', { params: { id: job.id, requestId: request.id }, body }),
    {
      onError,
      onSuccess({ timeRequests }) {
        const answer = timeRequests.find(({ id }) => id === request.id)?.answer;
        if (answer) toast(`Job ${job.plannerRef}. ${answerLook(answer).label}`);
      },
    },
  );
