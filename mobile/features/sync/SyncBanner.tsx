import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useIsOnline } from '../../contexts/session';
import { changesText, useUnsentCounts } from './useUnsentWork';

/** Above every screen. Work that is simply on its way shows nothing, so the screen does not jump at each tap. */
export function SyncBanner() {
  const online = useIsOnline();
  const { waiting, rejected, struggling } = useUnsentCounts(online);
  const navigation = useNavigation();
  const open = () => navigation.navigate('Outbox', undefined, { pop: true });
  const count = waiting > 0 ? changesText(waiting) : undefined;
  // A controller can queue only work inside a job. The board and Admin need the server.
  const offline =
    useProfile().user.role === 'controller'
      ? { message: 'Offline – most changes cannot be made', detail: count && `${count} will sync` }
      : { message: 'Offline – will sync', detail: count };

  return (
    <>
      {!online && <Banner icon="cloud-offline" {...offline} onPress={open} />}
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
