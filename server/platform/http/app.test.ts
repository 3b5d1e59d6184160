import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { openDealership, recordsOf } from '../../testing/access/dealership';
import { test } from '../../testing/fixtures';
import { startTestServer } from '../../testing/test-server';

async function serverWith(env) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  return server;
}

test('answers carry a strict content policy, and no HSTS without HTTPS', async ({ server }) => {
  const { headers } = await server.app.inject('/nothing');
  expect(headers['content-security-policy']).toContain(
    "default-src 'none';script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
  expect(headers).not.toHaveProperty('strict-transport-security');
});

test('behind a proxy, only what the proxy received over HTTPS is served', async () => {
  const { app } = await serverWith({ TRUSTED_PROXY: '127.0.0.2', PUBLIC_URL: 'https://workshop.example' });
  const get = (url, remoteAddress, protocol) =>
    app.inject({ url, remoteAddress, headers: { 'x-forwarded-proto': protocol } });

  const secure = await get('/openapi.json', '127.0.0.2', 'https');
  expect([secure.statusCode, secure.headers['strict-transport-security']]).toEqual([200, 'max-age=31536000']);
  expect((await get('/openapi.json', '127.0.0.2', 'http')).json().error.code).toBe('https_only');
  expect((await get('/openapi.json', '127.0.0.3', 'https')).json().error.code).toBe('https_only');
  expect((await get('/health', '127.0.0.3', 'http')).statusCode).toBe(200);
});

test('a device that floods is held back for a minute, and its colleague is not', async () => {
  const server = await serverWith({ RATE_LIMIT: '100' });
  const [tech, colleague] = [await server.signIn('tech'), await server.signIn('tech2')];

  for (let sent = 0; sent < 149; sent++) await tech.call('getProfile');
  const refused = await server.app.inject({ url: '/me', headers: await tech.headers() });
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '60']);
  await colleague.call('getProfile');
  server.clock.advance(60_000);
  expect((await tech.call('getProfile')).user.id).toBe(tech.user.id);
});

test('watching never spends the allowance for acting', async () => {
  const server = await serverWith({ RATE_LIMIT: '100' });
  const controller = await server.signIn('controller');
  for (let sent = 0; sent < 149; sent++) await controller.call('checkReads', { body: { reads: [] } });

  await expect(controller.call('getBoard')).rejects.toMatchObject({ status: 429 });
  const body = { plannerRef: 'N1', registration: 'A1', description: 'MOT', plannedDate: '2027-02-03' };
  expect(await controller.call('addJob', { body })).toMatchObject({ plannerRef: 'N1' });
});

test("an address that is held back can still refresh a token and open a customer's link", async () => {
  const server = await serverWith({ RATE_LIMIT: '100' });
  const records = recordsOf(await openDealership(server, 'Own'));
  const [link, refreshToken] = [await records('link'), await records('refreshToken')];
  for (const method of ['GET', 'POST']) {
    for (let sent = 0; sent < 1050; sent++) await server.app.inject({ method, url: '/nothing' });
    expect((await server.app.inject({ method, url: '/nothing' })).statusCode).toBe(429);
  }

  expect(await server.call('refreshToken', { body: { refreshToken } })).toHaveProperty('accessToken');
  expect((await server.app.inject(`/v/${link}`)).statusCode).toBe(200);
  expect((await server.app.inject({ method: 'POST', url: `/v/${link}/opened` })).statusCode).toBe(200);
});

test('a read is compressed, and not sent again to whoever holds it', async ({ server, tech }) => {
  const get = async (headers) =>
    fetch(`${server.url}/menu-items`, { headers: { ...(await tech.headers()), ...headers } });
  const first = await get({});
  expect([first.headers.get('content-encoding'), await first.json()]).toEqual([
    'gzip',
    await tech.call('listMenuItems'),
  ]);
  const again = await get({ 'if-none-match': first.headers.get('etag') });
  expect([again.status, await again.text()]).toEqual([304, '']);
});

test('each read in a batch keeps its own rules', async ({ tech, tech2 }) => {
  const { id } = await tech.job('1042');
  const reads = [
    { route: 'getProfile' },
    { route: 'getBoard' },
    { route: 'getJob', params: { id } },
    { route: 'listJobs', query: { date: 'soon' } },
    { route: 'signOut' },
  ].map((read) => ({ ...read, tag: '' }));
  const answers = await tech2.call('checkReads', { body: { reads } });
  expect(answers.map(({ status }) => status)).toEqual([200, 403, 404, 400, 404]);
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a full database is named, and the write can be repeated',
  async ({ server, tech }) => {
    const { id: jobId } = await tech.job('1042');
    const write = () =>
      tech.call('addPartsNote', { body: { id: randomUUID(), jobId, text: '界'.repeat(1000) } });
    server.services.log.level = 'silent';
    await sql`pragma max_page_count = 1`.execute(server.db);
    const fill = async () => {
      for (let notes = 0; notes < 100; notes++) await write();
    };

    await expect(fill()).rejects.toMatchObject({ status: 507, code: 'disk_full' });

    await sql`pragma max_page_count = 1000000`.execute(server.db);
    expect(await write()).toMatchObject({ jobId });
  },
);

test('malformed requests are refused in our own words', async ({ server, tech }) => {
  const headers = { ...(await tech.headers()), 'content-type': 'application/json' };
  const post = (body) => ({ method: 'POST', url: '/auth/refresh', body });
  const cases = [
    [post(JSON.stringify({ refreshToken: 'a\0b' })), 400, 'NUL'],
    [{ url: '/jobs/a%00b' }, 400, 'NUL'],
    [{ url: '/jobs?date=%00' }, 400, 'NUL'],
    [{ url: '/jobs/%zz' }, 400, 'not a valid url'],
    [post('{"refreshToken":'), 400, 'not valid JSON'],
    [post('['.repeat(100_000) + ']'.repeat(100_000)), 400, 'expected object'],
    [post(JSON.stringify({ refreshToken: 'a'.repeat(2 ** 20) })), 413, 'too large'],
  ];
  for (const [request, status, words] of cases) {
    const answer = await server.app.inject({ ...request, headers });
    expect([answer.statusCode, answer.json().error.message]).toEqual([
      status,
      expect.stringContaining(words),
    ]);
    expect(answer.headers).toHaveProperty('x-server-time');
  }
});
