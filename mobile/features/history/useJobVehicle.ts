import type { Input } from '@workshop/core/api';
import type { Job } from '@workshop/core/api/jobs';
import { useActions, useEnqueue, useServerData } from '../../contexts/serverData';
import type { ShownVehicle } from './forms';

type Changes = NonNullable<Input<'saveJobVehicle'>['body']>;

/** The job's vehicle from the lookup, or else as the phone last knew it, with the edits that are on their way. */
export function useJobVehicle(job: Job) {
  const enqueue = useEnqueue();
  const { id, registration } = job.vehicle;
  const lookup = useServerData('lookUpVehicle', { query: registration ? { registration } : { id } });
  const actions = useActions(
    ({ route, jobId, state }) => route === 'saveJobVehicle' && jobId === job.id && state !== 'rejected',
  );
  const edits: Changes = Object.assign({}, ...actions.map(({ input }) => input.body));
  const vehicle: ShownVehicle = { ...((!lookup.error && lookup.data) || job.vehicle), ...edits };

  return {
    vehicle,
    todaysMileage: edits.mileage ?? job.mileage,
    save: (body: Changes, summary: string) =>
      enqueue({ route: 'saveJobVehicle', input: { params: { id: job.id }, body }, jobId: job.id, summary }),
  };
}

export type JobVehicle = ReturnType<typeof useJobVehicle>;
