import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { drawImage, upload } from '../features/media/testing/uploads';
import { createTestDatabase } from '../testing/test-database';
import { listen } from '../testing/listen';
import { startTestServer } from '../testing/test-server';
import { addTask, startTaskRunner } from './tasks';
import { transact } from './work';

const until = (check) => vi.waitFor(check, { timeout: 20_000 });

/** Two servers that share only a database and a bucket. */
async function twoServers(settings = {}) {
  const name = randomUUID();
  const env = { ...settings, DATABASE_URL: `${await createTestDatabase()}&application_name=${name}` };
  for (const setting of ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']) {
    env[setting] = process.env[`TEST_${setting}`];
  }
  const servers = [await startTestServer({ env }), await startTestServer({ env, seed: 'none' })];
  for (const server of servers) onTestFinished(server.close);
  const tech = await servers[0].signIn('tech');
  const cutConnections = () =>
    sql`select pg_terminate_backend(pid) from pg_stat_activity
        where application_name = ${name} and pid != pg_backend_pid()`.execute(servers[0].db);
  return { servers, tech, cutConnections, calls: servers.map((server) => server.callWith(tech.headers)) };
}

const note = (jobId) => ({ body: { id: randomUUID(), jobId, text: 'Oil, please' } });

describe.runIf(process.env.TEST_DATABASE_URL)('two servers', () => {
  test('a change reaches phones on both, once each, and again after the database connections are cut', async () => {
    const { servers, tech, cutConnections } = await twoServers({ LOG_LEVEL: 'silent' });
    const [first, second] = [(await tech.job('1042')).id, (await tech.job('1043')).id];
    const desks = await Promise.all(servers.map((server) => listen(server, 'controller')));
    const stranger = await listen(servers[1], 'other');

    for (const jobId of [first, second]) await tech.call('addPartsNote', note(jobId));
    for (const { changes } of desks)
      await until(() => expect(changes.map(({ jobId }) => jobId)).toEqual([first, second]));
    expect(stranger.changes).toEqual([]);

    // Phones are dropped, so that they fetch whatever they missed.
    await Promise.all([...desks.map(({ socket }) => once(socket, 'close')), cutConnections()]);
    const again = await listen(servers[1], 'controller');
    await tech.call('addPartsNote', note(first));
    await until(() => expect(again.changes).toEqual([{ topic: 'job', jobId: first, aspect: 'parts' }]));
  });

  test('a technician who clocks on through both at once has one running job', async () => {
    const { servers, tech, calls } = await twoServers();
    const jobs = await tech.call('listJobs');
    for (let round = 0; round < 10; round++) {
      for (const { clock } of servers) clock.advance(60_000);
      const tap = { type: 'on', source: 'tap', deviceTime: new Date(servers[0].clock.now()).toISOString() };
      await Promise.all(
        jobs.map(({ id }, index) =>
          calls[(index + round) % 2]('recordClockEvent', { body: { ...tap, id: randomUUID(), jobId: id } }),
        ),
      );
      const now = await tech.call('listJobs');
      expect(now.filter(({ status }) => status === 'in_progress')).toHaveLength(1);
      expect(now.reduce((sum, job) => sum + job.workedSeconds, 0)).toBe(round * 60);
    }
  });

  test('an action sent to both at once is applied once', async () => {
    const { tech, calls } = await twoServers();
    const [{ partNumber, onHand }] = await tech.call('searchStock', { query: { q: 'oil' } });
    const params = { id: (await tech.job('1042')).id };
    const part = await tech.call('addPart', { params, body: { id: randomUUID(), partNumber, qty: 1 } });
    const issue = { params: { id: part.id }, body: { actionId: randomUUID() } };

    await Promise.all([...calls, ...calls].map((call) => call('issuePart', issue)));

    expect((await tech.call('findStockItem', { query: { barcode: partNumber } })).onHand).toBe(onHand - 1);
  });

  test('each task runs once, and both take a share', async () => {
    const { servers, tech } = await twoServers();
    const numbers = Array.from({ length: 40 }, (_, number) => number);
    await transact(servers[0].services, tech, async (work) => {
      for (const number of numbers) await addTask(work, { kind: 'count' }, number);
    });
    const done = [[], []];
    for (const [index, { services }] of servers.entries()) {
      const run = async (_, number) => {
        done[index].push(number);
        await until(() => expect(done[1 - index]).not.toEqual([]));
      };
      onTestFinished(startTaskRunner(services, { kind: 'count', maxTries: 1, run }));
    }

    await until(() => expect(done.flat().sort((a, b) => a - b)).toEqual(numbers));
  });

  test('limits on requests and on sign-in attempts are shared', async () => {
    const { servers, calls } = await twoServers({ RATE_LIMIT: '100' });
    for (let sent = 0; sent < 100; sent++) await calls[0]('getProfile');
    for (let sent = 0; sent < 49; sent++) await calls[1]('getProfile');
    await expect(calls[1]('getProfile')).rejects.toMatchObject({ status: 429 });

    const guess = (tries) =>
      servers[tries % 2].call('signIn', { body: { email: 'tech@demo.example', password: 'no' } });
    for (let tries = 0; tries < 10; tries++)
      await expect(guess(tries)).rejects.toMatchObject({ status: 401 });
    await expect(guess(10)).rejects.toMatchObject({ status: 429 });
  });

  test('a photo sent to one is served by the other', async () => {
    const { servers, tech } = await twoServers();
    const fields = { kind: 'photo', jobId: (await tech.job('1042')).id };
    const { url, sizeBytes } = await upload(servers[0], tech, fields, await drawImage().jpeg().toBuffer());

    const answer = await fetch(servers[1].url + url);

    expect([answer.status, (await answer.arrayBuffer()).byteLength]).toEqual([200, sizeBytes]);
  });
});
