import type { Job } from '@workshop/core/api/jobs';
import { isOpen } from '@workshop/core/clock/overlay';
import { createContext, memo, use } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Button, EmptyState, Notice, Stack, useListStyle } from '../../components';
import { useIsOnline } from '../../contexts/session';
import { useTheme } from '../../styles';
import { ForgottenClock, useForgottenJob } from '../clock/ForgottenClock';
import { useToday } from '../clock/useTick';
import { JobCard } from './JobCard';
import { useRefresh } from './useRefresh';

const JobsContext = createContext<Job[]>([]);

function ListedJob({ id }: { id: string }) {
  const job = use(JobsContext).find((each) => each.id === id);
  return job && <JobCard job={job} />;
}

interface ListProps {
  ids: string[];
  forgotten: Job | undefined;
  outOfDate: boolean;
}

const List = memo(
  function List({ ids, forgotten, outOfDate }: ListProps) {
    const { refreshing, onRefresh } = useRefresh();
    const { colours } = useTheme();
    return (
      <FlatList
        data={ids}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(id) => id}
        renderItem={({ item }) => <ListedJob id={item} />}
        contentContainerStyle={useListStyle()}
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colours.quiet} />
        }
        ListHeaderComponent={
          forgotten || outOfDate ? (
            <Stack>
              {forgotten && <ForgottenClock job={forgotten} />}
              {outOfDate && (
                <Notice
                  tone="recommended"
                  title="This list is from an earlier day"
                  message="Today's jobs appear once the phone reaches the server. You can still clock on to these."
                />
              )}
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="car-outline"
            title="No jobs allocated today"
            message="A job appears here as soon as your controller allocates it."
          >
            <Button
              label="Check again"
              icon="refresh"
              variant="plain"
              busy={refreshing}
              onPress={onRefresh}
            />
          </EmptyState>
        }
      />
    );
  },
  ({ ids, ...rest }, { ids: nextIds, ...nextRest }) => shallow(ids, nextIds) && shallow(rest, nextRest),
);

/** The list knows only the order. Jobs reach their cards by context, so a tap draws two cards and not the list. */
export function JobList({ jobs }: { jobs: Job[] }) {
  const today = useToday();
  const online = useIsOnline();
  // Today's own list marks every unfinished job from an earlier day as carried over.
  const outOfDate = !online && jobs.some((job) => job.plannedDate < today && isOpen(job) && !job.carriedOver);
  return (
    <JobsContext value={jobs}>
      <List ids={jobs.map(({ id }) => id)} forgotten={useForgottenJob(jobs)} outOfDate={outOfDate} />
    </JobsContext>
  );
}
