import { z } from 'zod';
import { MOST_LINES, payTypes } from '../jobs/lines';
import { workedInterval } from './clock';
import { shownDay } from './day';
import { clockTime, day, done, id, instant, listLimit, requiredText, text } from './fields';
import { dayQuery, job } from './jobs';
import { controllers, route } from './route';
import { vin } from './vehicles';

const boardTechnician = z.object({
  id,
  displayName: z.string(),
  lastStoppedAt: instant.nullable(),
  day: shownDay.nullable().describe('Null if they have clocked nothing on the day'),
});
export type BoardTechnician = z.infer<typeof boardTechnician>;

const flaggedInterval = workedInterval.extend({ plannerRef: z.string(), registration: z.string() });
export type FlaggedInterval = z.infer<typeof flaggedInterval>;

export const BACKLOG_AT_FIRST = 100;
export const MOST_JOBS_FOUND = 30;
export const LONGEST_JOB_SEARCH = 60;

const board = z.object({
  day,
  technicians: z.array(boardTechnician),
  jobs: z.array(job),
  notStarted: z
    .array(job)
    .describe('Planned for an earlier day and never started, latest first, up to `limit`'),
  cancelled: z.array(job).describe('Planned for the day, or left from an earlier one and cancelled on it'),
  flagged: z.array(flaggedInterval).describe('Time for the controller to check, latest first, up to `limit`'),
});
export type Board = z.infer<typeof board>;

const MOST_PLANNED_HOURS = 200;

const plannedMinutes = z
  .int()
  .min(0)
  .max(MOST_PLANNED_HOURS * 60, `Use at most ${MOST_PLANNED_HOURS} hours`);
const description = requiredText(1000, 'Say what the work is');

export const plannedLine = z.object({
  id: id.optional(),
  code: text(20).optional().describe('The next free letter, unless given'),
  description,
  minutes: plannedMinutes.describe('0 for no time yet'),
  payType: z.enum(payTypes).optional(),
  techId: id.nullish().describe("Null for the job's own technician"),
});

const isOnceEach = (values: (string | undefined)[]) =>
  values.every((value, index) => !value || values.indexOf(value) === index);

const plannedLines = z
  .array(plannedLine)
  .min(1, 'A job needs at least one line')
  .max(MOST_LINES, `A job can have ${MOST_LINES} lines at most`)
  .refine(
    (lines) => isOnceEach(lines.map((line) => line.id)) && isOnceEach(lines.map((line) => line.code)),
    'Give each line once, with a code of its own',
  );

export const jobPlan = z.object({
  plannerRef: requiredText(60, 'Enter the job number'),
  registration: text(20),
  vin,
  make: text(50),
  model: text(50),
  customerFirstName: text(100),
  customerContact: text(254),
  jobType: text(60).toLowerCase(),
  lines: plannedLines.describe('All of them. A line that is left out is removed.'),
  description: description.describe('Instead of `lines`, for a job of one line'),
  plannedMinutes: plannedMinutes.describe('Instead of `lines`, for a job of one line'),
  allocatedTechId: id.nullable(),
  plannedDate: day,
  dueTime: clockTime.nullable(),
  customerWaiting: z.boolean(),
});

const newJob = jobPlan
  .partial()
  .required({ plannerRef: true, plannedDate: true })
  .refine((job) => job.lines ?? job.description, { path: ['description'], error: 'Say what the work is' });

const jobChanges = jobPlan
  .extend({
    cancelled: z.boolean(),
    linesVersion: z
      .int()
      .describe('With `lines`: the version that was read, so that a newer one is not undone'),
  })
  .partial();

export const boardRoutes = {
  getBoard: route({
    method: 'GET',
    path: '/board',
    summary: "The Workshop board: a day's jobs and technicians, and what needs the controller",
    access: controllers,
    query: dayQuery.extend({ limit: listLimit(BACKLOG_AT_FIRST) }),
    response: board,
    follows: ['job', 'day'],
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
    summary: 'Allocate, reschedule, cancel or restore a job, or correct its lines or details',
    access: controllers,
    body: jobChanges,
    response: job,
  }),
  moveJob: route({
    method: 'POST',
    path: '/jobs/:id/move',
    summary: "Give one technician's part of a job to another. Null is nobody.",
    access: controllers,
    body: z.object({ from: id.nullable(), to: id.nullable() }),
    response: job,
  }),
  searchJobs: route({
    method: 'GET',
    path: '/board/search',
    summary: "Jobs of any day by number, registration, VIN or customer's first name, unfinished ones first",
    access: controllers,
    query: z.object({ search: requiredText(LONGEST_JOB_SEARCH) }),
    response: z.array(job),
    aspect: 'time',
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
