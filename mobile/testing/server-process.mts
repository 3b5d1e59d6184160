import { startTestServer } from '../../server/testing/test-server';

// The server's libraries cannot load under React Native's jest presets, so screen tests run it in this process.
let server;

process.on('message', async (options) => {
  await server?.close();
  server = await startTestServer({ ticking: true, ...options });
  process.send(server.url);
});

process.on('disconnect', async () => {
  await server?.close();
  process.exit();
});
