import { setImmediate } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { DEMO_PASSWORD } from '../../../server/demo/accounts';
import { test } from '../../../server/testing/fixtures';
import { createTestDevice } from '../../testing/test-device';
import { openAccounts } from '../account/accounts';

test('storing the day ahead leaves the store free for a tap', async ({ server }) => {
  let inFlight = 0;
  async function fetchWhole(url, init) {
    inFlight++;
    const answer = await fetch(url, init);
    const body = await answer.text();
    inFlight--;
    return new Response(body || null, answer);
  }
  const device = await createTestDevice({ fetch: fetchWhole });
  const { query } = device.store;
  let [queued, mostQueued, written] = [0, 0, 0];
  device.store.query = async (sql, ...params) => {
    if (!sql.includes('into snapshots')) return query(sql, ...params);
    mostQueued = Math.max(mostQueued, ++queued);
    // A disk so slow that every read in flight has its answer before a write ends.
    await vi.waitFor(() => expect(inFlight).toBe(0), { interval: 1, timeout: 20_000 });
    await setImmediate();
    return query(sql, ...params).finally(() => (queued--, written++));
  };
  const accounts = await openAccounts(device);
  await accounts.signIn(server.url, { email: 'tech@demo.example', password: DEMO_PASSWORD });
  await vi.waitFor(() => expect(written).toBeGreaterThan(15), 20_000);
  await accounts.signOut();
  expect(mostQueued).toBe(1);
});
