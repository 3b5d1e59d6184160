import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { DEMO_PASSWORD, demoAccount } from '../../server/demo/accounts';
import { test as withServer } from '../../server/testing/fixtures';
import { openAccounts } from '../services/account/accounts';
import { clockIntent } from '../services/clock/intents';
import { withReadiness } from '../services/outbox/action';
import { createTestDevice } from './test-device';

export const until = (check) => vi.waitFor(check, { timeout: 20_000, interval: 10 });
export const noSignal = () => Promise.reject(new TypeError('Network request failed'));
export const forever = () => new Promise(() => {});

/** The app's real services. `phone.line` stands between them and the server, and can answer in its place. */
async function openPhone(server) {
  const phone = {
    clockError: 0,
    writes: [],
    released: [],
    line: undefined,
    get session() {
      return phone.accounts.state.getState().session;
    },
    get outbox() {
      return phone.session.outbox;
    },
    unsent: () =>
      [...withReadiness(phone.outbox.actions)].map(([{ summary }, readiness]) => `${summary}: ${readiness}`),
    drained: () => until(() => expect(phone.unsent()).toEqual([])),
    async signIn(name) {
      await phone.accounts.signIn(server.url, { email: demoAccount(name).email, password: DEMO_PASSWORD });
      await phone.session.refresh();
    },
    async restart() {
      phone.session.close();
      phone.accounts = await openAccounts(device);
    },
    async goOffline() {
      phone.line = noSignal;
      await phone.session.connection.probe();
    },
    async goOnline() {
      phone.line = undefined;
      await phone.session.connection.probe();
    },
  };
  const device = await createTestDevice({
    now: () => server.clock.now() + phone.clockError,
    files: { upload: forever, release: async (id) => void phone.released.push(id) },
    fetch(url, init) {
      const { pathname } = new URL(url);
      if (init.method !== 'GET' && pathname !== '/reads') phone.writes.push(pathname);
      return phone.line?.(pathname, () => fetch(url, init)) ?? fetch(url, init);
    },
  });
  phone.accounts = await openAccounts(device);
  await phone.signIn('tech');
  phone.writes.length = 0;
  return phone;
}

export const test = withServer.extend({
  phone: async ({ server }, provide) => {
    const phone = await openPhone(server);
    await provide(phone);
    phone.session?.close();
  },
  job: async ({ tech }, provide) => provide(await tech.job('1042')),
});

export const note = ({ id: jobId }, text, more = {}) => ({
  route: 'addPartsNote',
  jobId,
  summary: text.slice(0, 20),
  input: { body: { id: randomUUID(), jobId, text } },
  ...more,
});
export const clock = (job, type) => clockIntent(job, { type }, { id: randomUUID(), source: 'tap' });
export const notesOn = async (tech, job) =>
  (await tech.call('listPartsNotes', { query: { jobId: job.id } })).map(({ text }) => text);
