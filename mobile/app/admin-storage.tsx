import { BackHeader, Loaded, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { BackupCard } from '../features/backups/BackupCard';
import { DiskUseCard } from '../features/storage/DiskUseCard';
import { VideoAgeCard } from '../features/storage/VideoAgeCard';

export function AdminStorageScreen() {
  const backups = useServerData('getBackupStatus', {});
  return (
    <Screen header={<BackHeader title="Backups and storage" />}>
      <Loaded query={backups}>{(status) => <BackupCard status={status} />}</Loaded>
      <DiskUseCard />
      <VideoAgeCard />
    </Screen>
  );
}
