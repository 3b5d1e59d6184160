import type { Grant } from '@workshop/core/api/accounts';
import type { Change } from '@workshop/core/api/route';
import { dayAt, MINUTE, SECOND } from '@workshop/core/time/calendar';
import { ApiClient } from '../api/client';
import { clockOffsetPreference, Connection } from '../api/connection';
import type { Device } from '../device/device';
import { listenForChanges } from '../api/live';
import { Outbox } from '../outbox/outbox';
import { followChanges } from '../snapshots/follow';
import { Snapshots } from '../snapshots/snapshots';

/** How long the socket is given to connect, before everything is refreshed without it. */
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
  await outbox.load(grant.restores);
  await snapshots.load();

  async function refresh(changes?: Change[]) {
    await snapshots.refresh(changes);
    await snapshots.storeAhead(grant.user.role);
  }

  const follower = followChanges(outbox, refresh);

  async function tidy() {
    // Offline, the time is only the phone's word, and the server may be being restored.
    if (connection.state.getState().online) await outbox.acknowledged.forgetOld(connection.serverNow());
    await device.store.emptyLog();
  }

  let socketWait: ReturnType<typeof setTimeout> | undefined;
  function refreshAll() {
    clearTimeout(socketWait);
    outbox.retryLost().catch(console.warn);
    refresh().then(tidy).catch(console.warn);
  }

  function changed(change: Change) {
    if (change.topic === 'job' && !change.own) outbox.retryLost(change.jobId).catch(console.warn);
    follower.changed(change);
  }

  const live =
    device.openSocket && listenForChanges(device.openSocket, client, { connected: refreshAll, changed });

  /** For when anything may have been missed. Connecting refreshes everything, so doing so first would ask twice. */
  function catchUp() {
    outbox.resume();
    if (!live) return refreshAll();
    live.connect();
    clearTimeout(socketWait);
    socketWait = setTimeout(refreshAll, SOCKET_WAIT);
  }
  const stopWatching = connection.state.subscribe((now, before) => {
    if (now.online && !before.online) catchUp();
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
    refreshShown: () => follower.undisturbed(snapshots.refreshShown()),
    catchUp,
    close() {
      clearTimeout(socketWait);
      clearInterval(dayWatch);
      follower.stop();
      stopWatching();
      live?.close();
      outbox.stop();
      snapshots.close();
      connection.close();
    },
  };
  catchUp();
  return session;
}

export type Session = Awaited<ReturnType<typeof openSession>>;
