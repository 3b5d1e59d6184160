import { dayAt } from '@workshop/core/calendar';
import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { findJob } from './access';
import { jobsOn, presentJob, presentJobs } from './read';

export function jobRoutes(app: FastifyInstance) {
  implement(app, 'listJobs', async (work, { query: { date } }) => {
    const day = date === 'today' ? dayAt(work.now, work.dealership.timeZone) : date;
    return presentJobs(
      work,
      await jobsOn(work, day, work.user.role === 'technician' ? work.user.id : undefined),
    );
  });

  implement(app, 'getJob', async (work, { params }) => presentJob(work, await findJob(work, params.id)));
}
