import { BackHeader, Loaded, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { ActivitiesForm } from '../features/day/ActivitiesForm';

export function AdminActivitiesScreen() {
  const activities = useServerData('listActivities', {});
  return (
    <Screen scroll={false} width="form" header={<BackHeader title="Activities" />}>
      <Loaded query={activities}>{(list) => <ActivitiesForm {...list} />}</Loaded>
    </Screen>
  );
}
