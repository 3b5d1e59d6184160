import type { Job } from '@workshop/core/api/jobs';
import { FlatList, RefreshControl } from 'react-native';
import { Button, EmptyState, useListStyle } from '../../components';
import { useTheme } from '../../styles';
import { ForgottenClock, useForgottenJob } from '../clock/ForgottenClock';
import { JobCard } from './JobCard';
import { useRefresh } from './useRefresh';

const renderJob = ({ item }: { item: Job }) => <JobCard job={item} />;

export function JobList({ jobs }: { jobs: Job[] }) {
  const { refreshing, onRefresh } = useRefresh();
  const forgotten = useForgottenJob(jobs);
  const { colours } = useTheme();
  return (
    <FlatList
      data={jobs}
      renderItem={renderJob}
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
          <Button label="Check again" icon="refresh" variant="plain" busy={refreshing} onPress={onRefresh} />
        </EmptyState>
      }
    />
  );
}
