import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { openDatabase, type Database } from './database/open';
import { openLiveUpdates, type LiveUpdates } from './live';
import { openLog } from './log';
import { migrate } from './migrations';
import type { Settings } from './settings';
import { openStorage, type Storage } from './storage';

/** What one running program shares between its requests, tasks and commands. */
export interface Services {
  settings: Settings;
  db: Database;
  storage: Storage;
  live: LiveUpdates;
  /** Wakes this server's task runners; the others find a new task when they next look. */
  taskAdded: EventEmitter;
  log: Logger;
  now: () => number;
  close: () => Promise<void>;
}

interface ServiceOptions {
  now?: () => number;
  /** A path, or the bytes of a database to open in memory. */
  sqliteFile?: string | Buffer;
  log?: Logger;
}

export async function openServices(settings: Settings, options: ServiceOptions = {}): Promise<Services> {
  const { now = Date.now, sqliteFile, log = openLog(settings.logLevel) } = options;
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(settings, log, sqliteFile);
  try {
    await migrate(db, Boolean(settings.databaseUrl));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const storage = openStorage(settings);
  const live = await openLiveUpdates(settings.databaseUrl, log);
  async function close() {
    await live.close();
    await db.destroy();
  }
  return { settings, db, storage, live, taskAdded: new EventEmitter(), log, now, close };
}
