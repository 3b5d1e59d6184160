import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@workshop/core/time/calendar';
import { describe, expect, vi } from 'vitest';
import { DEMO_PASSWORD, demoAccount } from '../../../server/demo/accounts';
import { endSessions } from '../../../server/features/auth/sessions';
import { ANSWERS_KEPT_FOR, pruneActions } from '../../../server/platform/spent-actions';
import { test as withServer } from '../../../server/testing/fixtures';
import { clockIntent } from '../clock/intents';
import { shownJobs } from '../clock/shown-jobs';
import { createTestDevice } from '../../testing/test-device';
import { openAccounts } from '../account/accounts';
import { backoff } from '../api/backoff';
import { draftPreference } from '../video/draft';
import { expectedActions, withReadiness } from './action';

const until = (check) => vi.waitFor(check, { timeout: 20_000, interval: 10 });
const noSignal = () => Promise.reject(new TypeError('Network request failed'));
const forever = () => new Promise(() => {});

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

const test = withServer.extend({
  phone: async ({ server }, provide) => {
    const phone = await openPhone(server);
    await provide(phone);
    phone.session?.close();
  },
  job: async ({ tech }, provide) => provide(await tech.job('1042')),
});

const note = ({ id: jobId }, text, more = {}) => ({
  route: 'addPartsNote',
  jobId,
  summary: text.slice(0, 20),
  input: { body: { id: randomUUID(), jobId, text } },
  ...more,
});
const refusedNote = (job, more) => note(job, 'Too long'.padEnd(2000, '!'), { summary: 'Too long', ...more });
const clock = (job, type) => clockIntent(job, { type }, { id: randomUUID(), source: 'tap' });
const notesOn = async (tech, job) =>
  (await tech.call('listPartsNotes', { query: { jobId: job.id } })).map(({ text }) => text);

describe('sending', () => {
  test('work queued offline outlives a restart, is not tried meanwhile, and goes in order', async ({
    server,
    phone,
    tech,
    job,
  }) => {
    await phone.goOffline();
    await phone.outbox.add(clock(job, 'on'));
    for (const text of ['One', 'Two', 'Three']) {
      server.clock.advance(MINUTE);
      await phone.outbox.add(note(job, text));
    }
    expect(phone.writes).toEqual([]);

    await phone.restart();
    expect(shownJobs(phone.session)[0]).toMatchObject({ plannerRef: '1042', status: 'in_progress' });
    await phone.goOnline();
    await phone.drained();
    expect(await notesOn(tech, job)).toEqual(['One', 'Two', 'Three']);
    expect((await tech.job('1042')).runningSince).toBe('2027-02-03T09:00:00.000Z');
  });

  test('an action whose answer was lost is done, not refused, when it is sent again weeks later', async ({
    server,
    phone,
    tech,
    job,
  }) => {
    phone.line = async (path, send) => {
      if (path !== '/parts-notes') return send();
      await send();
      await phone.goOffline();
      return noSignal();
    };
    await phone.outbox.add(note(job, 'One'));
    await until(() => expect(phone.outbox.actions).toMatchObject([{ unanswered: true }]));
    server.clock.advance(ANSWERS_KEPT_FOR + HOUR);
    await pruneActions(server.services, new AbortController().signal);
    expect(await server.db.selectFrom('actions').select('id').execute()).toEqual([]);

    await phone.goOnline();
    phone.outbox.flush();
    await phone.drained();
    expect(await notesOn(tech, job)).toEqual(['One']);
  });

  test('taps shown one by one leave the jobs as a restart finds them', async ({ server, phone }) => {
    await phone.goOffline();
    const [first, second] = shownJobs(phone.session);
    const shown = [];
    for (const tap of [clock(first, 'on'), note(first, 'One'), clock(second, 'on'), clock(second, 'off')]) {
      await phone.outbox.add(tap);
      shown.push(shownJobs(phone.session));
      server.clock.advance(MINUTE);
    }
    expect(shown.at(-1).map(({ workedSeconds }) => workedSeconds)).toEqual([120, 60, 0]);

    await phone.restart();
    expect(shownJobs(phone.session)).toEqual(shown.at(-1));
  });

  test('an action that cannot be saved is neither shown nor sent', async ({ phone, job }) => {
    await phone.session.device.store.query('pragma query_only = on');
    await expect(phone.outbox.add(note(job, 'Lost?'))).rejects.toThrow();
    expect([phone.outbox.actions, phone.writes]).toEqual([[], []]);
  });

  test('no failure that is not a refusal of ours drops or doubles an action', async ({
    server,
    phone,
    tech,
    job,
  }) => {
    const error = { code: 'later', message: 'Try again in a moment.' };
    const ours = (status) => async () =>
      Response.json({ error }, { status, headers: { 'x-server-time': server.clock.now() } });
    const failures = [
      ...[500, 503, 408, 429].map(ours),
      async () => new Response('<h1>Guest Wi-Fi</h1>'),
      async () => Response.json({ error }, { status: 403 }),
      (send) => send().then(noSignal),
    ];
    phone.line = (path, send) =>
      path === '/parts-notes' && phone.writes.length > tried ? failures[tried++]?.(send) : undefined;
    let tried = 0;
    const troubles = new Set();
    phone.outbox.state.subscribe((state) => troubles.add(state.troubles.edits?.message));

    await phone.outbox.add(note(job, 'Once'));
    await until(() => (phone.outbox.flush(), expect(phone.unsent()).toEqual([])));
    expect(phone.writes).toHaveLength(failures.length + 1);
    expect(await notesOn(tech, job)).toEqual(['Once']);
    expect(troubles).toContain(error.message);
    expect(phone.outbox.state.getState().troubles).toEqual({});
  });

  test('a Send that was in flight when the app was killed is marked as possibly delivered', async ({
    phone,
    job,
  }) => {
    phone.line = (path) => (path.endsWith('/send') ? forever() : undefined);
    const input = { params: { id: randomUUID() }, body: { revision: 1 } };
    await phone.outbox.add({ route: 'sendReport', jobId: job.id, summary: 'Send', input });
    await until(() => expect(phone.writes).toHaveLength(1));
    const [stored] = await phone.session.device.store.query('select action from actions');
    expect(JSON.parse(stored.action)).toMatchObject({ state: 'waiting', unanswered: true });
  });

  test('so is any other action, but not one that has only waited offline', async ({ phone, job }) => {
    const mayHaveArrived = () => phone.outbox.actions.map((each) => phone.outbox.mayHaveArrived(each));
    phone.line = (path) => (path === '/parts-notes' ? forever() : undefined);
    await phone.outbox.add(note(job, 'In flight'));
    await until(() => expect(phone.writes).toHaveLength(1));
    expect(mayHaveArrived()).toEqual([true]);

    phone.line = noSignal;
    await phone.restart();
    await phone.session.connection.probe();
    await phone.outbox.add(note(job, 'Never tried'));
    expect(mayHaveArrived()).toEqual([true, false]);
  });

  test('retries spread out, up to their limit', () => {
    const gaps = Array.from({ length: 50 }, () => backoff(20, 30 * SECOND));
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(15 * SECOND);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(30 * SECOND);
    expect(new Set(gaps).size).toBeGreaterThan(1);
    expect(backoff(1, 30 * SECOND)).toBeLessThanOrEqual(500);
  });

  test('a video and a stuck edit do not hold up clocking, but Complete waits for the edit', async ({
    phone,
    tech,
    job,
  }) => {
    phone.line = (path) => (path === '/parts-notes' ? forever() : undefined);
    await phone.outbox.add({ route: 'uploadMedia', jobId: job.id, summary: 'Video', input: { body: {} } });
    const stuck = await phone.outbox.add(note(job, 'Stuck'));
    await phone.outbox.add(clock(job, 'on'));
    const input = { params: { id: job.id } };
    await phone.outbox.add({
      route: 'completeJob',
      jobId: job.id,
      summary: 'Complete',
      input,
      needs: [stuck],
    });

    await until(() => expect(phone.unsent()).toEqual(['Video: ready', 'Stuck: ready', 'Complete: waiting']));
    expect((await tech.job('1042')).status).toBe('in_progress');
    expect(await phone.outbox.discard(stuck)).toBe(false);
  });

  test("the later edit wins even if the phone's clock goes back between the two", async ({
    server,
    phone,
    tech,
    job,
  }) => {
    const [{ key }] = await tech.call('getChecklist', { params: { id: job.id } });
    const write = (text) =>
      phone.outbox.add({
        route: 'tickChecklistItem',
        jobId: job.id,
        summary: text,
        input: { params: { id: job.id, key }, body: { note: text } },
      });
    await write('First');
    await until(() => expect(phone.outbox.actions).toEqual([]));

    await phone.goOffline();
    server.clock.advance(MINUTE);
    phone.clockError = -3 * HOUR;
    await phone.restart();
    await write('Second');
    await phone.goOnline();
    await phone.drained();
    expect((await tech.call('getChecklist', { params: { id: job.id } }))[0].note).toBe('Second');
  });
});

describe('a refusal', () => {
  async function queueBehindRefusal(phone, job) {
    const refused = await phone.outbox.add(refusedNote(job, { creates: 'record' }));
    const held = await phone.outbox.add(note(job, 'Needs it', { needs: ['record'] }));
    await phone.outbox.add(note(job, 'Needs that', { needs: [held] }));
    await phone.outbox.add(note(job, 'Unrelated'));
    await until(() =>
      expect(phone.unsent()).toEqual(['Too long: rejected', 'Needs it: held', 'Needs that: held']),
    );
    return { refused, held };
  }

  test('is kept with its reason, holds what depends on it, and lets the rest go', async ({
    phone,
    tech,
    job,
  }) => {
    await queueBehindRefusal(phone, job);
    await phone.restart();
    expect(phone.outbox.actions[0].rejection.message).toContain('1000');
    expect(expectedActions(phone.outbox.actions).filter(({ state }) => state !== 'sent')).toEqual([]);
    expect(await notesOn(tech, job)).toEqual(['Unrelated']);
  });

  test('once discarded, stops what needed it until the user tries that again', async ({
    phone,
    tech,
    job,
  }) => {
    const { refused, held } = await queueBehindRefusal(phone, job);
    expect(await phone.outbox.discard(refused)).toBe(true);
    await phone.restart();
    expect(phone.unsent()).toEqual(['Needs it: rejected', 'Needs that: held']);

    await phone.outbox.retry(held);
    await phone.drained();
    expect((await notesOn(tech, job)).sort()).toEqual(['Needs it', 'Needs that', 'Unrelated']);
  });
});

describe('Complete', () => {
  const complete = ({ outbox }, { id }) =>
    outbox.add({
      route: 'completeJob',
      jobId: id,
      summary: 'Complete',
      input: { params: { id } },
      needs: outbox.unsentIds(id, () => true),
    });

  test('is held by no refusal, and replaces one of its own', async ({ phone, tech, job }) => {
    await phone.outbox.add(refusedNote(job));
    await complete(phone, job);
    await until(() => expect(phone.unsent()).toEqual(['Too long: rejected', 'Complete: rejected']));

    for (const { key } of await tech.call('getChecklist', { params: { id: job.id } }))
      await tech.call('tickChecklistItem', { params: { id: job.id, key }, body: { done: true } });
    await complete(phone, job);
    await until(() => expect(phone.unsent()).toEqual(['Too long: rejected']));
    expect((await tech.job('1042')).status).toBe('complete');
  });
});

test('a refused edit gives way only to a later one of the same fields', async ({ phone, tech, job }) => {
  const [first, second] = await tech.call('getChecklist', { params: { id: job.id } });
  const edit = ({ key }, body, summary = '') =>
    phone.outbox.add({
      route: 'tickChecklistItem',
      jobId: job.id,
      summary,
      input: { params: { id: job.id, key }, body },
    });
  await edit(first, { note: '!'.repeat(9000) }, 'Too long');
  await edit(first, { done: true });
  await edit(second, { note: 'Another item' });
  await until(() => expect(phone.unsent()).toEqual(['Too long: rejected']));
  await edit(first, { note: 'Shorter' });
  await phone.drained();
});

test('an app that is opened 40 minutes after a reallocation adds no time', async ({
  server,
  phone,
  controller,
  job,
}) => {
  const params = { id: job.id };
  await phone.outbox.add(clock(job, 'on'));
  await until(() => expect(phone.outbox.actions).toEqual([]));
  await phone.goOffline();
  server.clock.advance(5 * MINUTE);
  await controller.call('changeJob', { params, body: { allocatedTechId: null } });
  server.clock.advance(40 * MINUTE);
  await phone.restart();
  await phone.goOnline();
  await until(() => expect(shownJobs(phone.session).map(({ id }) => id)).not.toContain(job.id));
  await phone.drained();
  expect((await controller.call('getJob', { params })).workedSeconds).toBe(5 * 60);
});

describe('after an upgrade', () => {
  async function upgrade(phone) {
    const { query } = phone.session.device.store;
    await query(`update snapshots set snapshot = json_remove(snapshot, '$.shape')`);
    await query(`update preferences set value = json_remove(value, '$.shape') where name = 'signedIn'`);
    await phone.restart();
  }

  test('every stored record that still fits is shown as it was', async ({ phone }) => {
    await phone.goOffline();
    await upgrade(phone);
    const rows = await phone.session.device.store.query('select key, snapshot from snapshots');
    expect(rows.length).toBeGreaterThan(15);
    for (const { key, snapshot } of rows) {
      expect(phone.session.snapshots.queries.getQueryData(JSON.parse(key)), key).toMatchObject(
        JSON.parse(snapshot),
      );
    }
  });

  test('a stored record that lacks a field is never shown, and is fetched again', async ({ phone }) => {
    await phone.goOffline();
    const sql = `update snapshots set snapshot = json_remove(snapshot, '$.value[0].vehicle') where key like '%listJobs%'`;
    await phone.session.device.store.query(sql);
    await upgrade(phone);
    expect(shownJobs(phone.session)).toEqual([]);
    await phone.goOnline();
    await until(() => expect(shownJobs(phone.session)[0].vehicle.make).toBe('Ford'));
  });

  test('a stored profile that lacks a field leads to sign-in, and the queue is kept', async ({
    phone,
    tech,
    job,
  }) => {
    await phone.goOffline();
    await phone.outbox.add(note(job, 'Kept'));
    const sql = `update preferences set value = json_remove(value, '$.grant.dealership.timeZone') where name = 'signedIn'`;
    await phone.session.device.store.query(sql);
    await upgrade(phone);
    expect(phone.session).toBeUndefined();
    phone.line = undefined;
    await phone.signIn('tech');
    await phone.drained();
    expect(await notesOn(tech, job)).toEqual(['Kept']);
  });
});

describe('accounts', () => {
  test("deleting one removes its unsubmitted recordings, and nobody else's", async ({ phone, job }) => {
    const { device, owner } = phone.session;
    await device.store.setPreference(draftPreference(owner, job.id), 'mine');
    await device.store.setPreference(draftPreference('a colleague', job.id), 'theirs');
    await phone.accounts.forgetUser();
    expect(phone.released).toEqual(['mine']);
    expect(await device.store.takePreferences('videoDraft')).toEqual(['theirs']);
  });

  test('an expired token costs one refresh, however many lanes meet it', async ({ server, phone, job }) => {
    server.clock.advance(2 * HOUR);
    await Promise.all([phone.outbox.add(clock(job, 'on')), phone.outbox.add(note(job, 'Late'))]);
    await phone.drained();
    expect(phone.writes.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  test('a phone that sleeps between a refresh and its retry stays signed in', async ({
    server,
    phone,
    job,
  }) => {
    server.clock.advance(2 * HOUR);
    phone.writes.length = 0;
    phone.line = () => {
      if (phone.writes.join() === '/clock-events,/auth/refresh,/clock-events') server.clock.advance(2 * HOUR);
    };
    await phone.outbox.add(clock(job, 'on'));
    await phone.drained();
    expect(phone.writes.filter((path) => path === '/auth/refresh')).toHaveLength(2);
  });

  test('five actions outlive a revoked refresh token, unseen by another user', async ({
    server,
    phone,
    tech,
    job,
  }) => {
    const texts = ['1', '2', '3', '4', '5'];
    await phone.goOffline();
    for (const text of texts) await phone.outbox.add(note(job, text));
    await endSessions(server.db, tech.user.id);
    await phone.goOnline();
    await until(() => expect(phone.accounts.state.getState()).toEqual({ expiredFor: 'tech@demo.example' }));

    const controller = await server.signIn('controller');
    await phone.signIn('tech2');
    expect(phone.outbox.actions).toEqual([]);
    expect(await notesOn(controller, job)).toEqual([]);

    await phone.accounts.signOut();
    await phone.signIn('tech');
    await phone.drained();
    expect((await notesOn(controller, job)).sort()).toEqual(texts);
  });

  test('a second 401 straight after a refresh leads to sign-in, not round again', async ({
    server,
    phone,
    job,
  }) => {
    const error = { code: 'signed_out', message: 'Sign in to carry on.' };
    const refusal = async () =>
      Response.json({ error }, { status: 401, headers: { 'x-server-time': server.clock.now() } });
    phone.line = (path) => (path === '/clock-events' ? refusal() : undefined);
    await phone.outbox.add(clock(job, 'on'));
    await until(() => expect(phone.session).toBeUndefined());
    expect(phone.writes).toEqual(['/clock-events', '/auth/refresh', '/clock-events']);
  });
});
