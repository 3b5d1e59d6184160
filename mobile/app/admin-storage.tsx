import { BackHeader, Loaded, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { BackupCard } from '../features/backups/BackupCard';

export function AdminStorageScreen() {
  const backups = useServerData('getBackupStatus', {});
  return (
    <Screen header={<BackHeader title="Backups and storage" />}>
      <Loaded query={backups}>{(status) => <BackupCard status={status} />}</Loaded>
    </Screen>
  );
}
