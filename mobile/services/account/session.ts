import type { Grant } from '@workshop/core/api/accounts';
import type { Change } from '@workshop/core/api/route';
import { dayAt, MINUTE, SECOND } from '@workshop/core/time/calendar';
import { ApiClient } from '../api/client';
import { clockOffsetPreference, Connection } from '../api/connection';
import type { Device } from '../device/device';
import { listenForChanges } from '../api/live';
import { Outbox } from '../outbox/outbox';
import { changeBy } from '../snapshots/snapshot';
import { Snapshots } from '../snapshots/snapshots';

/** Long enough for a run of taps to cost one refresh. The overlay shows them meanwhile. */
const SETTLE_TIME = 250;
/** How long a new session gives its socket to connect, before it refreshes without. */
const SOCKET_WAIT = SECOND;

export interface SignedIn {
  serverUrl: string;
  grant: Grant;
}

/** Everything that belongs to one user on one server. It opens from what is stored, without waiting for the network. */
export async function openSession(
  device: Device,
  { serverUrl, grant }: SignedIn,
  tokens: ConstructorParameters<typeof ApiClient>[2],
) {
  const owner = `${serverUrl} ${grant.user.id}`;
  const connection = new Connection(
    device,
    serverUrl,
    await device.store.getPreference<number>(clockOffsetPreference(serverUrl)),
  );
  const client = new ApiClient(connection, grant, tokens);
  const outbox = new Outbox(device, client, owner);
  const snapshots = new Snapshots(device.store, client, outbox, owner);
  await outbox.load();
  await snapshots.load();

  async function refresh(changes?: Change[]) {
    await snapshots.refresh(changes);
    await snapshots.storeAhead(grant.user.role);
  }

  // One refresh at a time, so that a busy workshop's stream of changes cannot keep cancelling the last.
  const stale = new Map<string, Change>();
  let refreshing = false;
  let settling: ReturnType<typeof setTimeout> | undefined;
  function refreshSoon() {
    clearTimeout(settling);
    settling = setTimeout(refreshStale, SETTLE_TIME);
  }
  async function refreshStale(): Promise<void> {
    if (refreshing || stale.size === 0) return;
    // Each action that arrives is announced as a change, and a long queue must not fetch the job for every one.
    if (outbox.isDraining) return refreshSoon();
    refreshing = true;
    const changes = [...stale.values()];
    stale.clear();
    await refresh(changes).catch(console.warn);
    refreshing = false;
    await refreshStale();
  }
  const markStale = (change: Change) => stale.set(`${change.jobId ?? change.topic} ${change.aspect}`, change);

  const stopSettling = outbox.onSettled((action) => {
    // A refusal may mean that the whole job has moved on.
    markStale(action.state === 'sent' ? changeBy(action) : { topic: 'job', jobId: action.jobId });
    if (action.alsoChanges) markStale({ topic: 'job', jobId: action.alsoChanges });
    refreshSoon();
  });

  let firstCatchUp: ReturnType<typeof setTimeout> | undefined;
  function catchUp() {
    clearTimeout(firstCatchUp);
    outbox.resume();
    refresh().then(device.store.emptyLog).catch(console.warn);
  }

  const live =
    device.openSocket &&
    listenForChanges(device.openSocket, client, {
      connected: catchUp,
      changed(change) {
        markStale(change);
        void refreshStale();
      },
    });
  const stopWatching = connection.state.subscribe((now, before) => {
    if (!now.online || before.online) return;
    catchUp();
    live?.reconnect();
  });

  // Midnight changes today's jobs without any write to announce it.
  const today = () => dayAt(connection.serverNow(), grant.dealership.timeZone);
  let day = today();
  const dayWatch = setInterval(() => {
    if (day !== (day = today())) catchUp();
  }, MINUTE);

  const session = {
    device,
    owner,
    /** As at sign-in. Screens use `useProfile`, which follows changes. */
    profile: { user: grant.user, dealership: grant.dealership },
    connection,
    client,
    outbox,
    snapshots,
    refresh,
    catchUp,
    close() {
      clearTimeout(settling);
      clearTimeout(firstCatchUp);
      clearInterval(dayWatch);
      stopSettling();
      stopWatching();
      live?.close();
      outbox.stop();
      snapshots.close();
      connection.close();
    },
  };
  // Connecting refreshes everything. Doing so now as well would fetch it all twice, and ahead of the first screen.
  outbox.resume();
  if (live) firstCatchUp = setTimeout(catchUp, SOCKET_WAIT);
  else catchUp();
  return session;
}

export type Session = Awaited<ReturnType<typeof openSession>>;
