import { startSession } from '../../../server/features/auth/sessions';
import type { TestServer } from '../../../server/testing/test-server';
import { openAccounts } from '../../services/account/accounts';
import { clockOffsetPreference } from '../../services/api/connection';
import { expectedActions } from '../../services/outbox/action';
import { applyOverlay, isMissingFrom } from '../../services/snapshots/snapshot';
import { createTestDevice } from '../test-device';
import { SERVER_URL, type Network } from './network';

/** The app's real accounts, session, outbox and snapshots on one store, with a clock and a signal that can go wrong. */
export async function createPhone(server: TestServer, network: Network, userId: string, clockError: number) {
  const stored = await createTestDevice({ now: () => server.clock.now() + phone.clockError });
  let accounts;
  let stop = () => {};

  const phone = {
    userId,
    clockError,
    hasSignal: true,

    get session() {
      return accounts?.state.getState().session;
    },

    /** The app is killed without warning: only what it had stored survives. */
    async restart() {
      stop();
      let alive = true;
      const whileAlive = (work) =>
        new Promise((resolve, reject) => {
          if (!alive) return;
          work().then(
            (value) => alive && resolve(value),
            (error) => alive && reject(error),
          );
        });
      const fetch = (url, init) =>
        whileAlive(() =>
          phone.hasSignal ? network.send(url, init) : Promise.reject(new TypeError('No signal')),
        );
      const store = Object.fromEntries(
        Object.entries(stored.store).map(([name, method]) => [
          name,
          (...input) => whileAlive(() => method(...input)),
        ]),
      );
      accounts = await openAccounts({ ...stored, store, fetch });
      stop = () => {
        alive = false;
        phone.session?.close();
      };
    },

    /** Leaves what signing in would, without the password hash that would take longer than the whole run. */
    async signIn() {
      const grant = await startSession(server.services, userId);
      await stored.store.setPreference('signedIn', { serverUrl: SERVER_URL, grant });
      await stored.store.setPreference(clockOffsetPreference(SERVER_URL), -phone.clockError);
      await phone.restart();
    },

    signOut: () => accounts.signOut(),

    /** What a screen would show for this read. */
    sees(key, overlay = {}) {
      const snapshot = phone.session?.snapshots.queries.getQueryData(key);
      if (!snapshot) return undefined;
      const missing = expectedActions(phone.session.outbox.actions).filter((action) =>
        isMissingFrom(key, snapshot, action),
      );
      return applyOverlay(overlay, snapshot.value, missing);
    },

    /** The app is swiped away, and does nothing until it is opened by a restart. */
    close() {
      stop();
      accounts = undefined;
    },

    get isClosed() {
      return !accounts;
    },
  };
  await phone.signIn();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
