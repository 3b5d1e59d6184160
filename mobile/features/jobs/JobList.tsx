import type { Job } from '@workshop/core/api/jobs';
import { useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { Button, EmptyState, toast, useListStyle } from '../../components';
import { useSession } from '../../contexts/session';
import { useTheme } from '../../styles';
import { JobCard } from './JobCard';

function useRefresh() {
  const session = useSession();
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    session.outbox.flush();
    await session.refresh().finally(() => setRefreshing(false));
    if (!session.connection.state.getState().online) {
      toast("Can't reach the server. These are your jobs as last seen.", { tone: 'recommended' });
    }
  }
  return { refreshing, refresh };
}

const renderJob = ({ item }: { item: Job }) => <JobCard job={item} />;

export function JobList({ jobs }: { jobs: Job[] }) {
  const { refreshing, refresh } = useRefresh();
  const { colours } = useTheme();
  return (
    <FlatList
      data={jobs}
      renderItem={renderJob}
      contentContainerStyle={useListStyle()}
      refreshControl={
        <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colours.quiet} />
      }
      ListEmptyComponent={
        <EmptyState
          icon="car-outline"
          title="No jobs allocated today"
          message="A job appears here as soon as your controller allocates it."
        >
          <Button label="Check again" icon="refresh" variant="plain" busy={refreshing} onPress={refresh} />
        </EmptyState>
      }
    />
  );
}
