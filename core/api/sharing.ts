import { z } from 'zod';
import { job } from './jobs';
import { controllers, route, workshop } from './route';

export const sharingRoutes = {
  listColleagueJobs: route({
    method: 'GET',
    path: '/colleague-jobs',
    summary: "Today's unfinished jobs that the caller could join, without their customers' details",
    access: ['technician'],
    response: z.array(job),
    stored: true,
    // Technicians hear only of their own jobs, so the app polls this while it is shown.
    follows: 'settings',
  }),
  joinJob: route({
    method: 'POST',
    path: '/jobs/:id/join',
    summary: "Put a colleague's job on the caller's list too. It starts no clock.",
    access: ['technician'],
    response: job,
    lane: 'clock',
  }),
  addHelper: route({
    method: 'PUT',
    path: '/jobs/:id/helpers/:techId',
    summary: "Put a job on another technician's list too",
    access: controllers,
    response: job,
  }),
  removeHelper: route({
    method: 'DELETE',
    path: '/jobs/:id/helpers/:techId',
    summary: 'Take a helper off a job, keeping their time. A technician can take off only themselves.',
    access: workshop,
    response: job,
  }),
};
