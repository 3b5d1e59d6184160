import { z } from 'zod';
import { workedInterval } from './clock';
import { clockTime, day, done, id, instant, requiredText, text } from './fields';
import { dayQuery, job } from './jobs';
import { controllers, route } from './route';

const boardTechnician = z.object({ id, displayName: z.string(), lastStoppedAt: instant.nullable() });
export type BoardTechnician = z.infer<typeof boardTechnician>;

const flaggedInterval = workedInterval.extend({ plannerRef: z.string(), registration: z.string() });
export type FlaggedInterval = z.infer<typeof flaggedInterval>;

const board = z.object({
  day,
  technicians: z.array(boardTechnician),
  jobs: z.array(job),
  notStarted: z.array(job).describe('Planned for an earlier day and never started: the latest 100'),
  cancelled: z.array(job),
  flagged: z.array(flaggedInterval).describe('Time for the controller to check: the latest 100'),
});
export type Board = z.infer<typeof board>;

const MOST_PLANNED_HOURS = 200;

export const jobPlan = z.object({
  description: requiredText(1000, 'Say what the job is'),
  allocatedTechId: id.nullable(),
  plannedDate: day,
  plannedMinutes: z
    .int()
    .min(0)
    .max(MOST_PLANNED_HOURS * 60, `Use at most ${MOST_PLANNED_HOURS} hours`),
  dueTime: clockTime.nullable(),
  customerWaiting: z.boolean(),
});

export const newJob = jobPlan
  .partial({ allocatedTechId: true, dueTime: true, customerWaiting: true })
  .extend({
    plannerRef: requiredText(60, 'Enter the job number'),
    registration: text(20).regex(/[\p{L}\p{N}]/u, 'Enter the registration'),
    make: text(50).default(''),
    model: text(50).default(''),
    customerFirstName: text(100).default(''),
    customerContact: text(254).default(''),
    jobType: text(60).toLowerCase().default(''),
  });

export const boardRoutes = {
  getBoard: route({
    method: 'GET',
    path: '/board',
    summary: "The Workshop board: a day's jobs and technicians, and what needs the controller",
    access: controllers,
    query: dayQuery,
    response: board,
    aspect: 'time',
  }),
  addJob: route({
    method: 'POST',
    path: '/jobs',
    summary: "Add a job at the end of its day's order",
    access: controllers,
    body: newJob,
    response: job,
  }),
  changeJob: route({
    method: 'PUT',
    path: '/jobs/:id',
    summary: 'Allocate, reschedule, cancel or restore a job, or change its hours',
    access: controllers,
    body: jobPlan.extend({ cancelled: z.boolean() }).partial(),
    response: job,
  }),
  orderJobs: route({
    method: 'PUT',
    path: '/board/order',
    summary: 'Put these jobs in this order, in the places that they hold between them',
    access: controllers,
    body: z.object({ jobIds: z.array(id).max(200) }),
    response: done,
  }),
};
