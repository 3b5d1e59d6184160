import { api } from '@workshop/core/api';
import { Refusal } from '@workshop/core/api/answer';
import { MINUTE } from '@workshop/core/time/calendar';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { spendAttempt } from '../attempts';
import { hashToken } from '../tokens';

/** Requests are counted in memory and charged to the database in blocks, so the limit holds across servers cheaply. */
const BLOCK = 50;
/** A whole workshop, or a whole group, can share one address. */
const DEVICES_PER_ADDRESS = 10;

/** Whoever holds a token has an allowance of their own, whatever else comes from their address. */
function senderOf({ caller, params, ip }: FastifyRequest): [sender: string, devices: number] {
  const own = caller?.sessionId ?? (params as { token?: string } | undefined)?.token;
  return own ? [own, 1] : [ip, DEVICES_PER_ADDRESS];
}

/** Limits the requests a minute of each device, customer's link and refresh token, and of each address for the rest. */
export function limitRate(app: FastifyInstance) {
  const { services } = app;
  const senders = new LRUCache<string, { count: number; refusedUntil: number }>({
    max: 20_000,
    memoMethod: () => ({ count: 0, refusedUntil: 0 }),
  });

  async function spend(reply: FastifyReply, key: string, devices: number) {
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
  }

  // The first hook after the caller is known.
  app.addHook('preParsing', async (request, reply) => {
    const { url } = request.routeOptions;
    if (url === api.checkHealth.path || url === api.refreshToken.path) return;
    // Reading is counted apart, so that watching a busy workshop never stops anyone from acting.
    const reading = request.method === 'GET' || url === api.checkReads.path;
    const [sender, devices] = senderOf(request);
    await spend(reply, `${reading ? 'read' : 'write'} ${sender}`, devices);
  });

  // A refresh token is known only once the body has been read.
  app.addHook('preHandler', ({ routeOptions, body }, reply, done) => {
    if (routeOptions.url !== api.refreshToken.path) return done();
    const { refreshToken } = body as { refreshToken: string };
    spend(reply, `refresh ${hashToken(refreshToken)}`, 1).then(() => done(), done);
  });
}
