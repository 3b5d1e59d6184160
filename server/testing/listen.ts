import { once } from 'node:events';
import type { Change } from '@workshop/core/api/route';
import WebSocket from 'ws';
import type { DemoName } from '../demo/accounts';
import type { TestServer } from './test-server';

/** Opens someone's live socket, and collects what it hears. */
export async function listen(server: TestServer, name: DemoName) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  socket.send((await server.signIn(name)).accessToken);
  await once(socket, 'message');
  const changes: Change[] = [];
  socket.on('message', (change) => String(change) !== '{}' && changes.push(JSON.parse(String(change))));
  return { socket, changes };
}
