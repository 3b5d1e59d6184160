import { expect, onTestFinished, vi } from 'vitest';
import { DEMO_PASSWORD } from '../../../server/demo/accounts';
import { test } from '../../../server/testing/fixtures';
import { createTestDevice } from '../../testing/test-device';
import { TODAYS_JOBS } from '../snapshots/snapshot';
import { openAccounts } from './accounts';

test('after a change of role the app asks for the new role’s routes alone, also once restarted', async ({
  server,
  controller,
}) => {
  const refused = [];
  const device = await createTestDevice({
    async fetch(url, init) {
      const answer = await fetch(url, init);
      if (answer.status >= 400) refused.push(url);
      return answer;
    },
  });
  const accounts = await openAccounts(device);
  onTestFinished(accounts.signOut);
  const session = () => accounts.state.getState().session;
  await accounts.signIn(server.url, { email: 'tech@demo.example', password: DEMO_PASSWORD });
  await session().refresh();
  async function become(role) {
    await controller.call('changeStaff', { params: { id: session().profile.user.id }, body: { role } });
    await session().refresh([{ topic: 'settings' }]);
    await vi.waitFor(() => expect(session()?.profile.user.role).toBe(role), 20_000);
    await session().refresh();
  }

  await become('parts');
  refused.length = 0;
  await session().refresh();
  expect(refused).toEqual([]);

  await become('technician');
  expect(session().snapshots.queries.getQueryData(TODAYS_JOBS)).toBeDefined();
  await become('controller');
  const restarted = (await openAccounts(device)).state.getState().session;
  restarted.close();
  expect(restarted.profile.user.role).toBe('controller');
});
