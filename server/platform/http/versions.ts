import { createHash } from 'node:crypto';
import { tagIn } from '@workshop/core/api/reads';
import { HOUR } from '@workshop/core/time/calendar';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';

export interface Version {
  tag: string;
  text: string;
}

/** A shorter answer costs little more whole, compressed, than as a difference. */
const SHORTEST_KEPT = 30_000;
export const MOST_CHARACTERS_KEPT = 16_000_000;

/** Names each answer after its text, and keeps the long ones so that the next can go as a difference. Losing one costs only bytes. */
export function keepVersions() {
  const kept = new LRUCache<string, string>({
    maxSize: MOST_CHARACTERS_KEPT,
    sizeCalculation: (text) => text.length,
    ttl: HOUR,
    ttlAutopurge: true,
  });
  return {
    add(dealershipId: string, text: string): Version {
      const tag = createHash('sha256').update(text).digest('base64url').slice(0, 16);
      if (text.length >= SHORTEST_KEPT) kept.set(dealershipId + tag, text);
      return { tag, text };
    },
    find: (dealershipId: string, tag: string) => kept.get(dealershipId + tag),
  };
}

export type Versions = ReturnType<typeof keepVersions>;

/** Gives each signed-in read an `ETag`, and answers 304 to whoever holds it. */
export function answerNotModified(app: FastifyInstance, versions: Versions) {
  app.addHook('onSend', ({ method, caller, headers }, reply, payload, send) => {
    if (method !== 'GET' || !caller || reply.statusCode !== 200 || typeof payload !== 'string')
      return send(null, payload);
    const { tag } = versions.add(caller.dealership.id, payload);
    reply.header('etag', `W/"${tag}"`);
    if (tagIn(headers['if-none-match']) !== tag) return send(null, payload);
    reply.code(304);
    send(null, null);
  });
}
