import { BackHeader, IconButton, Loaded, Plate, Row, Screen } from '../components';
import { useJob } from '../features/clock/useJobs';
import { dotted, vehicleName } from '@workshop/core/jobs/words';
import { PartsTab } from '../features/parts/PartsTab';
import type { ScreenProps } from './navigation/routes';

export function PartsThreadScreen({ route, navigation }: ScreenProps<'PartsThread'>) {
  const query = useJob(route.params.jobId);
  const job = query.data;
  const header = job ? (
    <BackHeader
      title={
        <Row>
          <Plate vehicle={job.vehicle} />
        </Row>
      }
      caption={dotted(vehicleName(job), `Job ${job.plannerRef}`, job.description)}
      right={
        <IconButton
          icon="documents-outline"
          label="Documents and history"
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id, tab: 'documents' })}
        />
      }
    />
  ) : (
    <BackHeader title="Parts" />
  );
  return (
    <Screen header={header} scroll={false} width="wide">
      <Loaded query={query}>{(loaded) => <PartsTab job={loaded} />}</Loaded>
    </Screen>
  );
}
