import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Device } from './device';
import { filesLane } from './files/upload';
import { openLocalStore } from './store/local-store';

/** Call at start-up. In a browser it fails if another tab has the app open. */
export async function openPhone(): Promise<Device> {
  return {
    store: await openLocalStore(await openDatabaseAsync('workshop.db')),
    fetch: (url, init) => fetch(url, init),
    now: () => Date.now(),
    newId: () => randomUUID(),
    openSocket: (url) => new WebSocket(url),
    files: filesLane,
  };
}
