import { DAY, HOUR, MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';

const signIn = (server, email, password = 'demo-workshop') =>
  server.call('signIn', { body: { email, password } });
const me = async (server, token) =>
  (await server.app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } })).statusCode;

test('signing in gives tokens, the role and the dealership, however the address is typed', async ({
  server,
}) => {
  const grant = await signIn(server, ' Tech@Demo.example ');
  expect(grant).toMatchObject({ user: { role: 'technician' }, dealership: { name: 'Demo Motors' } });
  expect(await me(server, grant.accessToken)).toBe(200);
  const stored = JSON.stringify([
    await server.db.selectFrom('sessions').selectAll().execute(),
    await server.db.selectFrom('accessTokens').selectAll().execute(),
    await server.db.selectFrom('users').selectAll().execute(),
  ]);
  for (const secret of [grant.accessToken, grant.refreshToken, 'demo-workshop'])
    expect(stored).not.toContain(secret);
});

test('a wrong password and an unknown address get the same refusal', async ({ server }) => {
  const refusal = { status: 401, message: 'Wrong e-mail or password.' };
  await expect(signIn(server, 'tech@demo.example', 'guess')).rejects.toMatchObject(refusal);
  await expect(signIn(server, 'nobody@demo.example')).rejects.toMatchObject(refusal);
});

test('ten failures lock that account for a while, and not the rest of the workshop', async ({ server }) => {
  for (let n = 0; n < 10; n++) await signIn(server, 'tech@demo.example', 'guess').catch(() => {});
  await expect(signIn(server, 'tech@demo.example')).rejects.toMatchObject({ status: 429 });
  for (let n = 0; n < 11; n++) await signIn(server, 'tech2@demo.example');
  server.clock.advance(15 * MINUTE);
  await expect(signIn(server, 'tech@demo.example')).resolves.toHaveProperty('accessToken');
});

test('an expired access token is renewed, and a repeated refresh does not sign out', async ({
  server,
  tech,
}) => {
  server.clock.advance(HOUR);
  expect(await me(server, tech.accessToken)).toBe(401);
  const refresh = () => server.call('refreshToken', { body: { refreshToken: tech.refreshToken } });
  for (const grant of [await refresh(), await refresh()])
    expect(await me(server, grant.accessToken)).toBe(200);
  server.clock.advance(30 * DAY);
  await expect(refresh()).rejects.toMatchObject({ status: 401 });
});

test('signing out ends that device alone', async ({ server, tech }) => {
  const second = await server.signIn('tech');
  await tech.call('signOut');
  expect(await me(server, tech.accessToken)).toBe(401);
  expect(await me(server, second.accessToken)).toBe(200);
});
