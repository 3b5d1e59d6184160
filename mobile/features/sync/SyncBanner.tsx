import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components';
import { useIsOnline } from '../../contexts/session';
import { changesText, useUnsentCounts } from './useUnsentWork';

/** Above every screen. Work that is simply on its way shows nothing, so the screen does not jump at each tap. */
export function SyncBanner() {
  const online = useIsOnline();
  const { waiting, rejected, struggling } = useUnsentCounts(online);
  const navigation = useNavigation();
  const open = () => navigation.navigate('Outbox', undefined, { pop: true });
  const count = waiting > 0 ? changesText(waiting) : undefined;

  return (
    <>
      {!online && <Banner icon="cloud-offline" message="Offline – will sync" detail={count} onPress={open} />}
      {online && struggling && (
        <Banner icon="sync" message="Still trying to sync" detail={count} onPress={open} />
      )}
      {rejected > 0 && (
        <Banner
          tone="urgent"
          message={`${changesText(rejected)} not accepted`}
          detail="Review"
          onPress={open}
        />
      )}
    </>
  );
}
