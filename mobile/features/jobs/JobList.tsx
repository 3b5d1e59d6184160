import type { Job } from '@workshop/core/api/jobs';
import { createContext, memo, use } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Button, EmptyState, useListStyle } from '../../components';
import { useTheme } from '../../styles';
import { ForgottenClock, useForgottenJob } from '../clock/ForgottenClock';
import { JobCard } from './JobCard';
import { useRefresh } from './useRefresh';

const JobsContext = createContext<Job[]>([]);

function ListedJob({ id }: { id: string }) {
  const job = use(JobsContext).find((each) => each.id === id);
  return job && <JobCard job={job} />;
}

const List = memo(
  function List({ ids, forgotten }: { ids: string[]; forgotten: Job | undefined }) {
    const { refreshing, onRefresh } = useRefresh();
    const { colours } = useTheme();
    return (
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <ListedJob id={item} />}
        contentContainerStyle={useListStyle()}
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colours.quiet} />
        }
        ListHeaderComponent={forgotten && <ForgottenClock job={forgotten} />}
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
  (before, after) => before.forgotten === after.forgotten && shallow(before.ids, after.ids),
);

/** The list knows only the order. Jobs reach their cards by context, so a tap draws two cards and not the list. */
export function JobList({ jobs }: { jobs: Job[] }) {
  return (
    <JobsContext value={jobs}>
      <List ids={jobs.map(({ id }) => id)} forgotten={useForgottenJob(jobs)} />
    </JobsContext>
  );
}
