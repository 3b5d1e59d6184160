import { MOST_WAITING_COUNTED } from '@workshop/core/api/planner';
import { importKinds } from '@workshop/core/api/imports';
import { SECOND } from '@workshop/core/time/calendar';
import { withCommas } from '@workshop/core/text/import-summary';
import { BackHeader, Grid, Loaded, Notice, Screen, SectionHeading, SettingsCard, Text } from '../components';
import { useServerData } from '../contexts/serverData';
import { LeftOutColumns } from '../features/imports/LeftOutColumns';
import { PlannerNames } from '../features/imports/PlannerNames';
import { copy } from '../features/planner/copy';
import { KeysCard } from '../features/planner/KeysCard';
import { EarlierProblems, LastSyncs } from '../features/planner/Syncs';

export function AdminPlannerScreen() {
  const status = useServerData('getPlannerStatus', {}, { pollEvery: 5 * SECOND });
  return (
    <Screen header={<BackHeader title="Planner sync" />}>
      <Loaded query={status}>
        {({ syncs, keys, folder, ignoredFiles, leftOut, feedWaiting }) => (
          <>
            {ignoredFiles.map(({ path, message }) => (
              <Notice key={path} tone="recommended" title={`Not imported: ${path}`} message={message} />
            ))}
            <LeftOutColumns columns={leftOut} />
            <LastSyncs syncs={syncs} />
            {keys.length > 0 && (
              <Text variant="small" tone="quiet">
                Updates waiting for your DMS to fetch: {withCommas(feedWaiting)}
                {feedWaiting === MOST_WAITING_COUNTED && ' or more'}
              </Text>
            )}
            <PlannerNames />
            <SectionHeading title="Connect your DMS" />
            <Grid>
              <KeysCard keys={keys} />
              <SettingsCard
                grow
                icon="folder-open-outline"
                title="Watched folder"
                sentence={`For a DMS that can only export files. This folder on the server has one inside for each of ${importKinds.join(', ')}. A file saved in one of those is imported as soon as it is finished.`}
                button={{ label: 'Copy path', icon: 'copy-outline', onPress: () => copy(folder) }}
              >
                <Text selectable variant="label">
                  {folder}
                </Text>
              </SettingsCard>
            </Grid>
            <EarlierProblems syncs={syncs} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
