import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Device } from './device';
import { filesLane } from './files/upload';
import { openLocalStore } from './store/local-store';

const LONGEST_FRAME = 100;

/** An app that is out of view draws no frames, so the wait has a limit. */
function afterFrame(work: () => void) {
  const limit = setTimeout(() => {
    cancelAnimationFrame(frame);
    work();
  }, LONGEST_FRAME);
  const frame = requestAnimationFrame(() => {
    clearTimeout(limit);
    setTimeout(work);
  });
}

/** Call at start-up. In a browser it fails if another tab has the app open. */
export async function openPhone(): Promise<Device> {
  const db = await openDatabaseAsync('workshop.db');
  // A browser has no shared memory for SQLite, which then keeps a write-ahead log only under this lock.
  if (Platform.OS === 'web') await db.execAsync('pragma locking_mode = exclusive');
  return {
    store: await openLocalStore(db),
    fetch: (url, init) => fetch(url, init),
    now: () => Date.now(),
    newId: () => randomUUID(),
    openSocket: (url) => new WebSocket(url),
    afterFrame,
    files: filesLane,
  };
}
