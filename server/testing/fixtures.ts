import { test as base } from 'vitest';
import { startTestServer, type TestDevice, type TestServer } from './test-server';

type Fixtures = { server: TestServer } & Record<
  'tech' | 'tech2' | 'controller' | 'parts' | 'other',
  TestDevice
>;

/** `test('…', async ({ tech, server }) => …)` gets a fresh demo server, and each device that it names, signed in. */
export const test = base.extend<Fixtures>({
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.close();
  },
  tech: async ({ server }, use) => use(await server.signIn('tech')),
  tech2: async ({ server }, use) => use(await server.signIn('tech2')),
  controller: async ({ server }, use) => use(await server.signIn('controller')),
  parts: async ({ server }, use) => use(await server.signIn('parts')),
  other: async ({ server }, use) => use(await server.signIn('other')),
});
