import { FOLLOW_UPS_AT_FIRST, LONGEST_FOLLOW_UP_SEARCH, type FollowUp } from '@workshop/core/api/follow-ups';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import {
  BackHeader,
  EmptyState,
  Grid,
  Loaded,
  Screen,
  SearchField,
  ShowMore,
  useListLimit,
} from '../components';
import { useServerData } from '../contexts/serverData';
import { FollowUpCard } from '../features/follow-ups/FollowUpCard';
import { FollowUpSheet } from '../features/follow-ups/FollowUpSheet';

const TYPING_PAUSE = 300;

export function FollowUpsScreen() {
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim().slice(0, LONGEST_FOLLOW_UP_SEARCH), TYPING_PAUSE);
  const length = useListLimit(FOLLOW_UPS_AT_FIRST);
  const followUps = useServerData(
    'listFollowUps',
    { query: { search, limit: length.limit } },
    { keepPrevious: true },
  );
  const [open, setOpen] = useState<FollowUp>();
  return (
    <Screen
      header={<BackHeader title="Follow-ups" caption="Requests first, then by due date" />}
      width="wide"
      onRefresh={followUps.refetch}
    >
      <SearchField label="Registration, name or work" value={typed} onChangeText={setTyped} />
      <Loaded query={followUps}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title={search ? 'Nothing matches' : 'Nothing to follow up'}
              message={
                search ? 'Try other words.' : 'Work that a customer declines or asks to book appears here.'
              }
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
      <ShowMore shown={followUps.data?.length ?? 0} limit={length} />
      {open && <FollowUpSheet followUp={open} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
