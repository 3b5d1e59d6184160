import { sum } from '@workshop/core/money';
import { Loaded, Screen } from '../components';
import { useJobs } from '../features/clock/useJobs';
import { DayHeader } from '../features/jobs/DayHeader';
import { JobList } from '../features/jobs/JobList';

export function MyJobsScreen() {
  const jobs = useJobs();
  const minutes = jobs.data && sum(jobs.data.map((job) => job.allottedMinutes));
  return (
    <Screen scroll={false} header={<DayHeader count={jobs.data?.length} minutes={minutes} />}>
      <Loaded query={jobs}>{(data) => <JobList jobs={data} />}</Loaded>
    </Screen>
  );
}
