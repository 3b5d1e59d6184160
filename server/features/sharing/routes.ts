import { isOpen } from '@workshop/core/clock/overlay';
import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { dayAsked, jobsOn, presentJob, presentJobs } from '../jobs/read';
import { worksOn } from '../jobs/technicians';
import { addHelper, joinJob, removeHelper } from './helpers';

export function sharingRoutes(app: FastifyInstance) {
  implement(app, 'listColleagueJobs', async (work) => {
    const joinable = (await jobsOn(work, dayAsked(work, 'today')))
      .filter((job) => isOpen(job) && job.allocatedTechId !== null && !worksOn(job, work.user.id))
      .map((job) => ({ ...job, customerFirstName: '', customerContact: '' }));
    return presentJobs(work, joinable);
  });

  implement(app, 'joinJob', async (work, { params }) => presentJob(work, await joinJob(work, params.id)));

  implement(app, 'addHelper', async (work, { params }) =>
    presentJob(work, await addHelper(work, params.id, params.techId)),
  );

  implement(app, 'removeHelper', async (work, { params }) =>
    presentJob(work, await removeHelper(work, params.id, params.techId)),
  );
}
