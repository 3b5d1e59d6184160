import { orderedId } from '@workshop/core/ordered-id';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { afterFrame } from '../after-frame';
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
    newId: () => orderedId(Date.now(), randomUUID()),
    openSocket: (url) => new WebSocket(url),
    afterFrame,
    files: filesLane,
  };
}
