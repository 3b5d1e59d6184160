import { Header, Loaded, Screen } from '../components';
import { useProfile, useServerData } from '../contexts/serverData';
import { ReviewQueue } from '../features/review/ReviewQueue';

export function ReviewScreen() {
  const queue = useServerData('listReviewQueue', {});
  const { dealership } = useProfile();
  return (
    <Screen
      width="wide"
      header={<Header title="Review" caption={dealership.name} />}
      onRefresh={queue.refetch}
    >
      <Loaded query={queue}>{(entries) => <ReviewQueue entries={entries} />}</Loaded>
    </Screen>
  );
}
