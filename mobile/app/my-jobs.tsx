import { Header, Loaded, Screen } from '../components';
import { useJobs } from '../features/clock/useJobs';
import { JobList } from '../features/jobs/JobList';

export function MyJobsScreen() {
  const jobs = useJobs();
  return (
    <Screen scroll={false} header={<Header title="My Jobs" />}>
      <Loaded query={jobs}>{(data) => <JobList jobs={data} />}</Loaded>
    </Screen>
  );
}
