import { useActions } from '../../contexts/serverData';

/** Whether the job's check was handed to review on this phone, and the server does not know of it yet. */
export const useHandingOver = (jobId: string) =>
  useActions(
    (action) => action.route === 'handOverVhc' && action.jobId === jobId && action.state === 'waiting',
  ).length > 0;
