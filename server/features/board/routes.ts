import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { dayAsked, presentJob, presentJobs } from '../jobs/read';
import { moveJob } from './move';
import { addJob, orderJobs, replanJob } from './plan';
import { readBoard } from './read-board';
import { searchJobs } from './search';

export function boardRoutes(app: FastifyInstance) {
  implement(app, 'getBoard', (work, { query }) => readBoard(work, dayAsked(work, query.date), query.limit));

  implement(app, 'addJob', async (work, { body }) => presentJob(work, await addJob(work, body)));

  implement(app, 'changeJob', async (work, request) => presentJob(work, await replanJob(work, request)));

  implement(app, 'moveJob', async (work, request) => presentJob(work, await moveJob(work, request)));

  implement(app, 'searchJobs', async (work, { query }) =>
    presentJobs(work, await searchJobs(work, query.search)),
  );

  implement(app, 'orderJobs', async (work, { body }) => {
    await orderJobs(work, body.jobIds);
    return { ok: true };
  });
}
