import type { FastifyInstance } from 'fastify';
import { implement, implementBare } from '../../platform/http/implement';
import { diskUse } from './disk-use';
import { keepVideosFor, videoMonthsOf } from './old-videos';
import { prune } from './prune';

export function growthRoutes(app: FastifyInstance) {
  app.runTasks(prune);

  implementBare(app, 'getDiskUse', ({ http }) => diskUse(app.services, http.caller.dealership.id));

  implement(app, 'getRetention', async (work) => ({ videoMonths: await videoMonthsOf(work) }));

  implement(app, 'setRetention', async (work, { body }) => {
    await keepVideosFor(work, body.videoMonths);
    return { ok: true };
  });
}
