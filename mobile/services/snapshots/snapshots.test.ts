import { expect, vi } from 'vitest';
import { DEMO_PASSWORD } from '../../../server/demo/accounts';
import { test } from '../../../server/testing/fixtures';
import { createTestDevice } from '../../testing/test-device';
import { openAccounts } from '../account/accounts';

test('storing the day ahead leaves the store free for a tap', async ({ server }) => {
  const device = await createTestDevice();
  const { query } = device.store;
  let [queued, mostQueued, written] = [0, 0, 0];
  device.store.query = async (sql, ...params) => {
    if (!sql.includes('into snapshots')) return query(sql, ...params);
    mostQueued = Math.max(mostQueued, ++queued);
    // A slow disk, on which the other reads' answers arrive meanwhile.
    await new Promise((resolve) => setTimeout(resolve, 10));
    return query(sql, ...params).finally(() => (queued--, written++));
  };
  const accounts = await openAccounts(device);
  await accounts.signIn(server.url, { email: 'tech@demo.example', password: DEMO_PASSWORD });
  await vi.waitFor(() => expect(written).toBeGreaterThan(15), 20_000);
  await accounts.signOut();
  expect(mostQueued).toBe(1);
});
