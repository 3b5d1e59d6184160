import type { BackupStatus } from '@workshop/core/api/backups';
import { momentInWords } from '@workshop/core/report/words';
import { counted } from '@workshop/core/text/plural';
import { Notice, SettingsCard, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { BackupTrouble } from './BackupTrouble';

function LastBackup({ takenAt, folder, onDataDisk }: NonNullable<BackupStatus['last']>) {
  const { timeZone } = useProfile().dealership;
  return (
    <>
      <Text variant="strong">Last backup: {momentInWords(takenAt, timeZone)}</Text>
      <Text selectable variant="small" tone="quiet">
        {folder}
      </Text>
      {onDataDisk ? (
        <Notice
          tone="recommended"
          title="On the same disk as your data"
          message="If that disk fails, the backups go with it. Ask whoever runs your server to set BACKUP_DIR to another disk."
        />
      ) : (
        <Notice tone="ok" message="On a different disk from your data." />
      )}
    </>
  );
}

export function BackupCard({ status: { kept, last } }: { status: BackupStatus }) {
  return (
    <SettingsCard
      icon="server-outline"
      title="Nightly backups"
      sentence={
        kept > 0
          ? `Each night the server copies all your records, photos and videos. It keeps ${counted(kept, 'backup')}.`
          : 'Nightly backups are switched off on this server. Check that whoever runs it takes their own.'
      }
    >
      <BackupTrouble />
      {last && <LastBackup {...last} />}
      {kept > 0 && !last && <Text variant="strong">No backup yet. The next is due tonight.</Text>}
    </SettingsCard>
  );
}
