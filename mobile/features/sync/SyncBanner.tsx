import { Banner } from '../../components';
import { useIsOnline } from '../../contexts/session';

export function SyncBanner() {
  return useIsOnline() ? null : <Banner icon="cloud-offline" message="Offline – will sync" />;
}
