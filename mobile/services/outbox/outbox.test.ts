import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { ANSWERS_KEPT_FOR, pruneActions } from '../../../server/platform/spent-actions';
import { clock, forever, noSignal, note, notesOn, test, until } from '../../testing/test-phone';
import { shownJobs } from '../clock/shown-jobs';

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
