import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { buildServer } from '../../scripts/lib/builds';
import { signInOver } from '../../scripts/lib/http-client';
import { startServerProcess } from '../../scripts/lib/server-process';
import { makeCertificate } from '../testing/certificate';
import { scratchFolder } from '../testing/scratch';
import { createTestDatabase } from '../testing/test-database';
import { testStoreSettings } from '../testing/test-store';

beforeAll(buildServer);

async function start(command, env) {
  const server = await startServerProcess({ command, env });
  onTestFinished(() => server.stop());
  return server;
}

test('serve does not start off loopback without HTTPS', async () => {
  await expect(start('serve', { DATA_DIR: scratchFolder(), HOST: '0.0.0.0' })).rejects.toThrow(
    'HOST=0.0.0.0 can be reached from the network, so it needs HTTPS',
  );
});

test('serve speaks only TLS, with HSTS, and takes a renewed certificate on SIGHUP', async () => {
  const folder = scratchFolder();
  const files = makeCertificate(folder, 'first');
  const server = await start('serve', { DATA_DIR: folder, ...files });
  const get = async (options = {}) => {
    const request = https.get(`${server.url}/health`, {
      ca: readFileSync(files.TLS_CERT),
      agent: false,
      ...options,
    });
    const [answer] = await once(request, 'response');
    return {
      name: answer.socket.getPeerCertificate().subject.CN,
      headers: answer.headers,
      body: await text(answer),
    };
  };

  expect(await get()).toMatchObject({
    name: 'first',
    body: '{"ok":true}',
    headers: { 'strict-transport-security': 'max-age=31536000' },
  });
  await expect(
    get({ minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' }),
  ).rejects.toThrow();
  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow();

  makeCertificate(folder, 'renewed');
  process.kill(server.pid, 'SIGHUP');
  await vi.waitFor(async () => expect((await get()).name).toBe('renewed'), 10_000);
});

test('a stop finishes the request under way, the log holds no secret, and serve refuses the demo', async () => {
  const env = { DATA_DIR: scratchFolder(), LOG_LEVEL: 'info' };
  // The demo keeps to its own folder, even where a real site's database and store are set.
  const server = await start('demo', {
    ...env,
    DEMO_SIZE: 'small',
    DATABASE_URL: await createTestDatabase(),
    ...testStoreSettings(),
  });
  expect(readdirSync(env.DATA_DIR)).toEqual(expect.arrayContaining(['workshop.sqlite', 'media']));
  expect((await fetch(server.url, { redirect: 'manual' })).headers.get('location')).toBe('/app/');
  const tech = await signInOver(server.url, 'tech');
  await fetch(`${server.url}/v/${'k'.repeat(32)}?for=sam@customer.example`);
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  await once(socket, 'open');

  const request = http.request(`${server.url}/auth/refresh`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');
  const stopped = server.stop();
  await once(socket, 'close');
  const [answer] = await once(request.end(JSON.stringify({ refreshToken: tech.refreshToken })), 'response');
  expect(JSON.parse(await text(answer)).user.id).toBe(tech.user.id);
  expect(await stopped).toBe(0);

  const log = server
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'));
  expect(log.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ level: 'info', method: 'POST', route: '/auth/login', status: 200 }),
  );
  for (const secret of [tech.accessToken, tech.refreshToken, 'demo-workshop', 'kkkk', '@']) {
    expect(log.join()).not.toContain(secret);
  }
  await expect(start('serve', env)).rejects.toThrow('holds the demo');
});
