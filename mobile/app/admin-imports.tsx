import { BackHeader, Grid, Loaded, Screen, Text } from '../components';
import { useServerData } from '../contexts/serverData';
import { FormatCard } from '../features/imports/FormatCard';
import { ImportReview } from '../features/imports/ImportReview';
import { useImport } from '../features/imports/useImport';

export function AdminImportsScreen() {
  const formats = useServerData('listImportFormats', {});
  const flow = useImport();
  const format = formats.data?.find(({ kind }) => kind === flow.upload?.kind);
  if (flow.upload && format) return <ImportReview flow={flow} file={flow.upload} format={format} />;

  return (
    <Screen header={<BackHeader title="Imports" />}>
      <Text variant="small" tone="quiet">
        Choose a CSV file or Excel workbook. You see a preview first, and importing a file again changes only
        what is different in it.
      </Text>
      <Loaded query={formats}>
        {(all) => (
          <Grid>
            {all.map((each) => (
              <FormatCard key={each.kind} format={each} onPick={() => flow.pick(each.kind)} />
            ))}
          </Grid>
        )}
      </Loaded>
    </Screen>
  );
}
