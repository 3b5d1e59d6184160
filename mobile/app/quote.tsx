import { BackHeader, Loaded, Screen } from '../components';
import { useJob } from '../features/clock/useJobs';
import { QuoteDesk } from '../features/quote-table/QuoteDesk';
import { useVhc } from '../features/vhc/useVhc';
import type { ScreenProps } from './navigation/routes';

export function QuoteScreen({ route }: ScreenProps<'Quote'>) {
  const job = useJob(route.params.jobId);
  const vhc = useVhc(route.params.jobId);
  if (job.data && vhc.data) return <QuoteDesk key={job.data.id} job={job.data} vhc={vhc.data} />;
  return (
    <Screen width="wide" header={<BackHeader title="Quote" />}>
      <Loaded<unknown> query={job.data ? vhc : job}>{() => null}</Loaded>
    </Screen>
  );
}
