import type { FollowUp } from '@workshop/core/api/follow-ups';
import { useState } from 'react';
import { BackHeader, EmptyState, Grid, Loaded, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { FollowUpCard } from '../features/follow-ups/FollowUpCard';
import { FollowUpSheet } from '../features/follow-ups/FollowUpSheet';

export function FollowUpsScreen() {
  const followUps = useServerData('listFollowUps', {});
  const [open, setOpen] = useState<FollowUp>();
  return (
    <Screen
      header={<BackHeader title="Follow-ups" caption="Booking requests first, then by due date" />}
      width="wide"
      onRefresh={followUps.refetch}
    >
      <Loaded query={followUps}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title="Nothing to follow up"
              message="Work that a customer declines or asks to book appears here."
            />
          ) : (
            <Grid columns={3}>
              {all.map((each) => (
                <FollowUpCard
                  key={each.reportId + each.itemId}
                  followUp={each}
                  onPress={() => setOpen(each)}
                />
              ))}
            </Grid>
          )
        }
      </Loaded>
      {open && <FollowUpSheet followUp={open} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
