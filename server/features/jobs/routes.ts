import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { findJob } from './access';
import { dayAsked, jobsOn, presentJob, presentJobs } from './read';

export function jobRoutes(app: FastifyInstance) {
  implement(app, 'listJobs', async (work, { query: { date } }) => {
    const day = dayAsked(work, date);
    return presentJobs(
      work,
      await jobsOn(work, day, work.user.role === 'technician' ? work.user.id : undefined),
    );
  });

  implement(app, 'getJob', async (work, { params }) => presentJob(work, await findJob(work, params.id)));
}
