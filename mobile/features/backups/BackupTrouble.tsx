import { Notice } from '../../components';
import { useServerData } from '../../contexts/serverData';

/** Draws nothing while backups are being taken. */
export function BackupTrouble() {
  const trouble = useServerData('getBackupStatus', {}).data?.trouble;
  return trouble ? <Notice tone="urgent" title="Tell whoever runs your server" message={trouble} /> : null;
}
