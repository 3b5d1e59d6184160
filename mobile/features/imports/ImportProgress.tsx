import type { ImportRun } from '@workshop/core/api/imports';
import { withCommas } from '@workshop/core/text/import-summary';
import { LoadingState, ProgressBar, Stack, Text } from '../../components';

export function ImportProgress({
  run,
  doing,
}: {
  run: ImportRun | undefined;
  doing: 'Checking' | 'Importing';
}) {
  if (!run?.rowCount) return <LoadingState label={run ? 'Reading the file' : 'Sending the file'} />;
  return (
    <Stack gap="sm">
      <Text variant="heading">{doing}…</Text>
      <ProgressBar label={doing} value={run.rowsDone / run.rowCount} />
      <Text tone="quiet" tabular>
        {withCommas(run.rowsDone)} of {withCommas(run.rowCount)} rows. The workshop can carry on meanwhile.
      </Text>
    </Stack>
  );
}
