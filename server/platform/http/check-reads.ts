import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CheckedRead, HeldRead } from '@workshop/core/api/reads';
import { isPriceList } from '@workshop/core/api/route';
import { differenceBetween } from '@workshop/core/text/difference';
import { MINUTE } from '@workshop/core/time/calendar';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { menuVersion } from '../changes';
import { invalidField, notFound } from '../refusals';
import { checkRole } from './caller';
import { refusalFor } from './errors';
import { implementBare } from './implement';
import { MOST_CHARACTERS_KEPT, type Version, type Versions } from './versions';

function parsed(part: string, schema: z.ZodType | undefined, given = {}) {
  const result = schema?.safeParse(given);
  if (result?.error) throw invalidField(part, z.prettifyError(result.error));
  return result?.data;
}

/** Serves `POST /reads`, which runs the handlers of GET routes under their own rules of access and input. */
export function checkReads(app: FastifyInstance, versions: Versions) {
  // Every device asks for the same menu and tyres, so each is read once for each change to it.
  const menus = new LRUCache<string, Version, () => Promise<Version>>({
    maxSize: MOST_CHARACTERS_KEPT,
    sizeCalculation: ({ text }) => text.length,
    // An import that is killed half-way has changed the menu and not its version.
    ttl: 10 * MINUTE,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: read }) => read(),
  });

  async function current(http: FastifyRequest, held: HeldRead): Promise<Version> {
    const served = app.reads.get(held.route);
    if (!served || served.route.access === 'public') throw notFound('That address');
    const { route, paramsSchema, handler } = served;
    const { dealership, user } = http.caller;
    checkRole(user, served.route.access);
    const params = parsed('params', paramsSchema, held.params);
    const query = parsed('query', route.query, held.query);
    async function read() {
      const answer = await handler({ params, query, body: {}, http });
      return versions.add(dealership.id, JSON.stringify(z.encode(route.response, answer)));
    }
    if (!isPriceList(route.follows)) return read();
    const version = await menuVersion(app.services.db, dealership.id);
    const key = JSON.stringify([dealership.id, version, user.role, held.route, params, query]);
    return menus.forceFetch(key, { context: read });
  }

  async function check(http: FastifyRequest, held: HeldRead): Promise<CheckedRead> {
    try {
      const before = versions.find(http.caller.dealership.id, held.tag);
      const { tag, text } = await current(http, held);
      if (tag === held.tag) return { status: 304 };
      return {
        status: 200,
        tag,
        ...(before ? { difference: differenceBetween(before, text) } : { body: text }),
      };
    } catch (error) {
      const { status, code, message, fields } = refusalFor(error as FastifyError, http);
      return { status, body: JSON.stringify({ error: { code, message, fields } }) };
    }
  }

  implementBare(app, 'checkReads', async ({ body, http }) => {
    const answers = [];
    for (const held of body.reads) {
      if (http.socket.destroyed) break;
      answers.push(await check(http, held));
      // SQLite answers without yielding, and a tap must not wait behind a whole day's reads.
      await nextTurn();
    }
    return answers;
  });
}
