import { BackHeader, Loaded, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { RestoreReviewCards } from '../features/backups/RestoreReviewCards';

export function AdminRestoreScreen() {
  const review = useServerData('getRestoreReview', {});
  return (
    <Screen header={<BackHeader title="After a restore" />}>
      <Loaded query={review}>{(data) => <RestoreReviewCards review={data} />}</Loaded>
    </Screen>
  );
}
