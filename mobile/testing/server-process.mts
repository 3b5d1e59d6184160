import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startTestServer } from '../../server/testing/test-server';

// The server's libraries cannot load under React Native's jest presets, so this process runs the screen tests' servers.
const serverOfWorker = new Map();

const host = createServer(async (request, answer) => {
  const { worker, options } = await json(request);
  await serverOfWorker.get(worker)?.close();
  const server = await startTestServer({ ticking: true, ...options });
  serverOfWorker.set(worker, server);
  answer.end(server.url);
});
host.listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${host.address().port}`));

process.on('disconnect', async () => {
  await Promise.all([...serverOfWorker.values()].map((server) => server.close()));
  process.exit();
});
