import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { openLocalStore } from '../services/store/local-store';

/** A phone without the hardware: the app's own SQL on better-sqlite3. Open accounts on it twice for a restart. */
export async function createTestDevice({ file = ':memory:', ...overrides } = {}) {
  const sqlite = new Sqlite(file);
  const store = await openLocalStore({
    execAsync: async (sql) => void sqlite.exec(sql),
    async getAllAsync(sql, params) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
  });
  return { store, fetch: (url, init) => fetch(url, init), now: Date.now, newId: randomUUID, ...overrides };
}
