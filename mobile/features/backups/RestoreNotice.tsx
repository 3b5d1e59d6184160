import { useNavigation } from '@react-navigation/native';
import { Button, Notice, Row } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { missingPeriods } from './restoreWords';

/** Draws nothing unless a restore waits to be looked over. */
export function RestoreNotice() {
  const navigation = useNavigation();
  const { timeZone } = useProfile().dealership;
  const review = useServerData('getRestoreReview', {}).data;
  if (!review?.restores.length) return null;
  const anyHeld = Object.values(review.held).some(({ length }) => length > 0);
  return (
    <Notice
      tone={anyHeld ? 'urgent' : 'recommended'}
      title={missingPeriods(review.restores, timeZone)}
      message={`The server was restored from a backup. ${
        anyHeld
          ? 'People, keys and customers’ links are on hold until you have looked them over.'
          : 'Phones send their work again, but customers’ answers and changes made at a desk must be entered again.'
      }`}
    >
      <Row>
        <Button compact label="Look it over" onPress={() => navigation.navigate('AdminRestore')} />
      </Row>
    </Notice>
  );
}
