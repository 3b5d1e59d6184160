import type { Change } from '@workshop/core/api/route';
import { SECOND } from '@workshop/core/time/calendar';
import type { FastifyInstance } from 'fastify';
import { findCaller } from './caller';

const SIGNED_OUT = 4401;
const TOKEN_DEADLINE = 10 * SECOND;
const HEARTBEAT = 25 * SECOND;

/**
 * The phone's first message is its access token, which keeps the token out of URLs and logs. The server answers `{}`,
 * repeats that as a heartbeat, and sends a `Change` whenever something is stale. A device's own changes are sent only with `?own`.
 */
export function liveSocket(app: FastifyInstance) {
  const { services } = app;
  // A phone that reconnects fetches everything afresh.
  services.live.onGap(() => app.websocketServer.clients.forEach((socket) => socket.close()));
  app.get('/live', { websocket: true, schema: { hide: true } }, (socket, { query }) => {
    const hearsOwn = 'own' in (query as object);
    const deadline = setTimeout(() => socket.close(SIGNED_OUT), TOKEN_DEADLINE);
    socket.once('close', () => clearTimeout(deadline));

    async function subscribe(accessToken: string) {
      const caller = await findCaller(services, accessToken);
      if (!caller || socket.readyState !== socket.OPEN) return socket.close(SIGNED_OUT);
      clearTimeout(deadline);
      const { user } = caller;
      // A socket ends with its token, and with the role that decides what it hears.
      const sendIfStillAllowed = (message: string) =>
        findCaller(services, accessToken).then(
          (now) => (now?.user.role === user.role ? socket.send(message) : socket.close(SIGNED_OUT)),
          () => socket.close(),
        );
      const stop = services.live.listen(user.dealershipId, ({ topic, jobId, aspect, techIds, sessionId }) => {
        const concerned = user.role !== 'technician' || !techIds || techIds.includes(user.id);
        const own = sessionId === caller.sessionId || undefined;
        if (!concerned || (own && !hearsOwn)) return;
        const message = JSON.stringify({ topic, jobId, aspect, own } satisfies Change);
        // Every change to an account is announced under this topic.
        if (topic === 'settings') void sendIfStillAllowed(message);
        else socket.send(message);
      });
      const heartbeat = setInterval(() => void sendIfStillAllowed('{}'), HEARTBEAT);
      socket.once('close', () => {
        stop();
        clearInterval(heartbeat);
      });
      socket.send('{}');
    }

    socket.once('message', (token) => void subscribe(String(token)).catch(() => socket.close()));
  });
}
