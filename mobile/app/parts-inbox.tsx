import { needsAnswer } from '@workshop/core/parts/inbox';
import type { InboxEntry } from '@workshop/core/api/parts';
import { EmptyState, Grid, Header, Loaded, Screen, SectionHeading, Text } from '../components';
import { useProfile, useServerData } from '../contexts/serverData';
import { InboxCard } from '../features/parts/InboxCard';
import type { ScreenProps } from './navigation/routes';
import { PricesWanted } from '../features/price-requests/PricesWanted';

export function PartsInboxScreen({ navigation }: ScreenProps<'PartsInbox'>) {
  const { dealership } = useProfile();
  const inbox = useServerData('getPartsInbox', {});
  const cards = (entries: InboxEntry[]) => (
    <Grid columns={3}>
      {entries.map((entry) => (
        <InboxCard
          key={entry.job.id}
          entry={entry}
          onPress={() => navigation.navigate('PartsThread', { jobId: entry.job.id })}
        />
      ))}
    </Grid>
  );
  return (
    <Screen
      header={<Header caption={dealership.name} title="Parts Inbox" />}
      width="wide"
      onRefresh={inbox.refetch}
    >
      <PricesWanted />
      <Loaded query={inbox}>
        {(entries) => {
          if (entries.length === 0)
            return (
              <EmptyState
                icon="file-tray-outline"
                title="Nothing for parts"
                message="Today’s jobs, technicians’ notes and approved work appear here."
              />
            );
          const others = entries.filter((entry) => !needsAnswer(entry));
          return (
            <>
              <SectionHeading title="Waiting on parts" />
              {others.length === entries.length ? (
                <Text variant="small" tone="quiet">
                  No notes to read and no parts to prepare.
                </Text>
              ) : (
                cards(entries.filter(needsAnswer))
              )}
              {others.length > 0 && <SectionHeading title="Today’s other jobs" />}
              {cards(others)}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
