import type { LeftOutColumn } from '@workshop/core/api/imports';
import { importNames } from '@workshop/core/text/import-summary';
import { Button, Notice, Stack } from '../../components';
import { useCommand } from '../../contexts/serverData';

/** A column that is set to "Not imported" would otherwise be missed under a green sync. */
export function LeftOutColumns({ columns }: { columns: LeftOutColumn[] }) {
  const restore = useCommand((call, body: LeftOutColumn) => call('chooseImportHeading', { body }));
  return columns.map((column) => {
    const { kind, heading, field } = column;
    const loss =
      field === 'status' || field === 'cancelled' ? ' Jobs that it cancels stay on the board.' : '';
    return (
      <Stack key={`${kind} ${heading}`} gap="sm">
        <Notice
          tone="recommended"
          title={`${importNames[kind]}: “${heading}” is not imported`}
          message={`This was chosen under Imports, and holds for every file.${loss}`}
        />
        <Button
          compact
          variant="plain"
          label={`Import “${heading}” again`}
          onPress={() => restore.mutate(column)}
        />
      </Stack>
    );
  });
}
