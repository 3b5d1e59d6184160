import { FlatList } from 'react-native';
import { EmptyState, Notice, useListStyle } from '../../components';
import { useIsOnline } from '../../contexts/session';
import { UnsentCard } from './UnsentCard';
import type { UnsentAction } from './useUnsentWork';

export function UnsentList({ unsent }: { unsent: UnsentAction[] }) {
  const explain = !useIsOnline() && unsent.length > 0;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListStyle()}
      data={unsent}
      keyExtractor={({ action }) => action.id}
      renderItem={({ item }) => <UnsentCard {...item} />}
      ListHeaderComponent={
        explain ? (
          <Notice message="These are safe on this phone, each with the time of your tap. They go by themselves when the connection returns." />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="cloud-done-outline"
          title="Everything is synced"
          message="Anything that you do without a connection waits here until it has been sent."
        />
      }
    />
  );
}
