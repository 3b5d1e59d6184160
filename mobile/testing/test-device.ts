import Sqlite from 'better-sqlite3';
import { v7 as uuidv7 } from 'uuid';
import type { Device } from '../services/device/device';
import { openLocalStore } from '../services/store/local-store';

/** As much of an expo-sqlite database as the app uses. */
export function openSqlite(file: string): Parameters<typeof openLocalStore>[0] {
  const sqlite = new Sqlite(file);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    async getAllAsync(sql, params) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.all(params) as never[];
      statement.run(params);
      return [];
    },
    async prepareAsync(sql) {
      const statement = sqlite.prepare(sql);
      return { executeAsync: async (params) => statement.run(params), async finalizeAsync() {} };
    },
  };
}

/** A phone without the hardware: the app's own SQL on better-sqlite3. Open accounts on it twice for a restart. */
export async function createTestDevice({
  file = ':memory:',
  ...overrides
}: Partial<Device> & { file?: string } = {}): Promise<Device> {
  const store = await openLocalStore(openSqlite(file));
  return {
    store,
    fetch: (url, init) => fetch(url, init),
    now: Date.now,
    newId: () => uuidv7(),
    ...overrides,
  };
}
