import { Refusal } from '@workshop/core/api/answer';
import { MINUTE } from '@workshop/core/time/calendar';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { spendAttempt } from '../attempts';

/** Requests are counted in memory and charged to the database in blocks, so the limit holds across servers cheaply. */
const BLOCK = 50;
/** A whole workshop, or a whole group, can share one address. */
const DEVICES_PER_ADDRESS = 10;

/** Limits the requests a minute of each signed-in device, and of each address for everything else. */
export function limitRate(app: FastifyInstance) {
  const { services } = app;
  const senders = new LRUCache<string, { count: number; refusedUntil: number }>({
    max: 20_000,
    memoMethod: () => ({ count: 0, refusedUntil: 0 }),
  });

  // The first hook after the caller is known.
  app.addHook('preParsing', async (request, reply) => {
    if (request.routeOptions.url === '/health') return;
    const [key, devices] = request.caller ? [request.caller.sessionId, 1] : [request.ip, DEVICES_PER_ADDRESS];
    const sender = senders.memo(key);
    if (sender.refusedUntil <= services.now() && ++sender.count % BLOCK === 0) {
      const most = (services.settings.rateLimit * devices) / BLOCK;
      // A full disk is no reason to refuse a read, so only a refusal counts.
      await spendAttempt(services, { key: `requests ${key}`, most, minutes: 1 }).catch((error: unknown) => {
        if (error instanceof Refusal) sender.refusedUntil = services.now() + MINUTE;
      });
    }
    const wait = sender.refusedUntil - services.now();
    if (wait <= 0) return;
    reply.header('retry-after', Math.ceil(wait / 1000));
    throw new Refusal(429, 'too_many_requests', 'Too many requests. Try again in a minute.');
  });
}
