import type { Job } from '@workshop/core/api/jobs';
import { SectionHeading, Stack, Text } from '../../components';
import { Target } from './Target';

/** What voice would have done, by a tap. */
export function TapList({ jobs, onPick }: { jobs: Job[]; onPick: (job: Job) => void }) {
  const startable = jobs.filter(({ status }) => status === 'allocated' || status === 'paused');
  if (startable.length === 0) return <Text tone="quiet">You have no other job to clock on to today.</Text>;
  return (
    <Stack gap="sm">
      <SectionHeading minor title="Tap a job to clock on" />
      {startable.map((job) => (
        <Target key={job.id} job={job} onPress={() => onPick(job)} />
      ))}
    </Stack>
  );
}
