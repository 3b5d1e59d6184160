import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { v7 as uuidv7 } from 'uuid';
import { openDatabase } from '../store/database';
import type { Device } from './device';
import { filesLane } from '../files/upload';
import { openLocalStore } from '../store/local-store';

export async function openPhone(): Promise<Device> {
  const db = await openDatabase();
  // A browser has no shared memory for SQLite, which then keeps a write-ahead log only under this lock.
  if (Platform.OS === 'web') await db.execAsync('pragma locking_mode = exclusive');
  return {
    store: await openLocalStore(db),
    fetch: (url, init) => fetch(url, init),
    now: () => Date.now(),
    // Ids that sort by time go at the end of the server's indexes. Hermes has no `crypto` for uuid to draw on.
    newId: () => uuidv7({ random: getRandomValues(new Uint8Array(16)) }),
    openSocket: (url) => new WebSocket(url),
    files: filesLane,
  };
}
