import type { JobLine } from '@workshop/core/api/jobs';
import { needsWriteUp } from '@workshop/core/jobs/write-up';
import { Button } from '../../components';

/** For a job of one line, which has no list of lines to open its write-up from. */
export function WriteUpButton({ line, onPress }: { line: JobLine; onPress: () => void }) {
  const needed = needsWriteUp(line);
  return (
    <Button
      variant="plain"
      compact
      icon="document-text-outline"
      tone={needed ? 'recommended' : undefined}
      label={needed ? 'Write-up needed' : line.writeUp ? 'Open the write-up' : 'Add a write-up'}
      onPress={onPress}
    />
  );
}
