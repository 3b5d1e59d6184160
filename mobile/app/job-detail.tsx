import { BackHeader, ErrorState, LoadingState, Screen } from '../components';
import { useJob } from '../features/clock/useJobs';
import { JobFrame } from '../features/jobs/JobFrame';
import type { JobTab, ScreenProps } from './navigation/routes';

export function JobDetailScreen({ route, navigation }: ScreenProps<'JobDetail'>) {
  const { jobId, tab } = route.params;
  const { data: job, canClock, error, refetch } = useJob(jobId);
  const selectTab = (next: JobTab) => navigation.setParams({ tab: next });
  if (job) return <JobFrame key={jobId} job={job} canClock={canClock} tab={tab} onSelectTab={selectTab} />;
  return (
    <Screen header={<BackHeader title="Job" />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
