import { gzip } from 'node:zlib';
import type { FastifyInstance } from 'fastify';

/** Anything shorter travels in one packet as it is. */
const SHORTEST = 1000;

export function compressJson(app: FastifyInstance) {
  app.addHook('onSend', (request, reply, payload, send) => {
    if (typeof payload !== 'string' || payload.length < SHORTEST) return send(null, payload);
    if (!String(reply.getHeader('content-type')).includes('json')) return send(null, payload);
    if (!request.headers['accept-encoding']?.includes('gzip')) return send(null, payload);
    reply.header('content-encoding', 'gzip');
    gzip(payload, send);
  });
}
