import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { findJob } from '../jobs/access';
import { changeFollowUp } from './change';
import { earlierWork } from './declined';
import { followUps } from './list';
import { workReminder } from './reminder';

export function followUpRoutes(app: FastifyInstance) {
  app.runTasks(workReminder);

  implement(app, 'listEarlierWork', async (work, { params }) =>
    earlierWork(work, await findJob(work, params.id)),
  );

  implement(app, 'listFollowUps', (work, { query }) => followUps(work, query));

  implement(app, 'changeFollowUp', async (work, { params, body }) => {
    await changeFollowUp(work, params, body);
    return { ok: true };
  });
}
