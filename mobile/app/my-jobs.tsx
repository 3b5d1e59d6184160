import { Header, Loaded, Screen } from '../components';
import { useJobs } from '../features/clock/useJobs';
import { JobList } from '../features/jobs/JobList';
import { VoiceButton } from '../features/voice/VoiceButton';

export function MyJobsScreen() {
  const jobs = useJobs();
  return (
    <Screen scroll={false} header={<Header title="My Jobs" right={<VoiceButton />} />}>
      <Loaded query={jobs}>{(data) => <JobList jobs={data} />}</Loaded>
    </Screen>
  );
}
