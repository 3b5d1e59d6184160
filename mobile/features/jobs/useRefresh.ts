import { useState } from 'react';
import { toast } from '../../components';
import { useSession } from '../../contexts/session';

/** Pull to refresh, which says so when it could not. */
export function useRefresh() {
  const session = useSession();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    session.outbox.flush();
    await session.refresh().finally(() => setRefreshing(false));
    if (!session.connection.state.getState().online) {
      toast("Can't reach the server. These are the jobs as last seen.", { tone: 'recommended' });
    }
  }
  return { refreshing, onRefresh };
}
