import { ProgressBar, Stack, Text } from '../../components';
import { useUploadStatus } from './useAttachments';

export function UploadProgress({ id }: { id: string }) {
  const { progress, words } = useUploadStatus(id);
  return (
    <Stack gap="xs">
      <Text variant="small" tone="quiet" tabular>
        {words}
      </Text>
      {progress !== undefined && <ProgressBar value={progress} label="Upload" />}
    </Stack>
  );
}
