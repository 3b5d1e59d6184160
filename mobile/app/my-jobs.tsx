import { Loaded, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { DayHeader } from '../features/jobs/DayHeader';
import { JobList } from '../features/jobs/JobList';

export function MyJobsScreen() {
  const fetched = useServerData('listJobs', {});
  return (
    <Screen scroll={false} header={<DayHeader jobs={fetched.data} />}>
      <Loaded query={fetched}>{() => <JobList />}</Loaded>
    </Screen>
  );
}
