import { BackHeader, Button, Screen } from '../components';
import { useSession } from '../contexts/session';
import { UnsentList } from '../features/sync/UnsentList';
import { changesText, useUnsentActions } from '../features/sync/useUnsentWork';

export function OutboxScreen() {
  const { outbox } = useSession();
  const unsent = useUnsentActions();
  const canSend = unsent.some(({ readiness }) => readiness === 'ready');
  return (
    <Screen
      scroll={false}
      header={
        <BackHeader
          title="Waiting to sync"
          caption={unsent.length > 0 ? changesText(unsent.length) : undefined}
        />
      }
      footer={canSend && <Button variant="plain" icon="sync" label="Sync now" onPress={outbox.flush} />}
    >
      <UnsentList unsent={unsent} />
    </Screen>
  );
}
