import { QueryObserver } from '@tanstack/react-query';
import type { Grant } from '@workshop/core/api/accounts';
import { WebSocket as NodeSocket } from 'ws';
import { openAccounts } from '../services/account/accounts';
import type { Device } from '../services/device/device';
import type { Snapshot, SnapshotKey } from '../services/snapshots/snapshot';
import { createTestDevice } from './test-device';

// A failure also closes the socket, which is all that the app listens for.
const openSocket = (url: string) => new NodeSocket(url).on('error', () => {}) as unknown as WebSocket;

/** The app's real session with its live socket, signed in with this grant. `show` does what a mounted screen does. */
export async function openWatcher(serverUrl: string, grant: Grant, overrides: Partial<Device> = {}) {
  const device = await createTestDevice({ openSocket, ...overrides });
  await device.store.setPreference('signedIn', { serverUrl, grant });
  const { session } = (await openAccounts(device)).state.getState();
  if (!session) throw new Error('The app did not accept the grant.');
  const { queries } = session.snapshots;
  return {
    session,
    show: (key: SnapshotKey) =>
      new QueryObserver(queries, session.snapshots.options(key)).subscribe(() => {}),
    sees: (key: SnapshotKey) => queries.getQueryData<Snapshot>(key)?.value,
    isIdle: () => queries.isFetching() === 0,
  };
}
