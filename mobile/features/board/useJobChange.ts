import type { Input } from '@workshop/core/api';
import { toast } from '../../components';
import { useCommand } from '../../contexts/serverData';

type Change = NonNullable<Input<'changeJob'>['body']>;

/** A one-tap change to a job, confirmed in these words. */
export const useJobChange = (jobId: string, body: Change, confirmation: string) =>
  useCommand((call) => call('changeJob', { params: { id: jobId }, body }), {
    onSuccess: () => toast(confirmation),
  });
