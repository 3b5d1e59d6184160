import { useNavigation } from '@react-navigation/native';
import { LONGEST_LIST } from '@workshop/core/api/fields';
import { Badge, ListRow, Row } from '../../components';
import { useServerData } from '../../contexts/serverData';

export function FollowUpsLink() {
  const navigation = useNavigation();
  const requests =
    useServerData('listFollowUps', { query: { only: 'bookings', limit: LONGEST_LIST } }).data ?? [];
  const customers = new Set(requests.map(({ jobId }) => jobId)).size;
  return (
    <ListRow
      icon="calendar-outline"
      title="Follow-ups"
      detail="Declined work and booking requests"
      right={
        customers > 0 ? (
          <Row>
            <Badge label={`${customers} to book`} tone="ok" icon="calendar" />
          </Row>
        ) : undefined
      }
      onPress={() => navigation.navigate('FollowUps')}
    />
  );
}
