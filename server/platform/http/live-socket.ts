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
      const stop = services.live.listen(user.dealershipId, ({ topic, jobId, aspect, techIds, sessionId }) => {
        const concerned = user.role !== 'technician' || !techIds || techIds.includes(user.id);
        const own = sessionId === caller.sessionId || undefined;
        if (concerned && (hearsOwn || !own))
          socket.send(JSON.stringify({ topic, jobId, aspect, own } satisfies Change));
      });
      // A socket ends with its token, so a deactivated user stops hearing of changes.
      const beat = async () =>
        (await findCaller(services, accessToken)) ? socket.send('{}') : socket.close(SIGNED_OUT);
      const heartbeat = setInterval(() => void beat().catch(() => socket.close()), HEARTBEAT);
      socket.once('close', () => {
        stop();
        clearInterval(heartbeat);
      });
      socket.send('{}');
    }

    socket.once('message', (token) => void subscribe(String(token)).catch(() => socket.close()));
  });
}
