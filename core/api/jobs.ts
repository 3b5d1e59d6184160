import { z } from 'zod';
import { pauseReasons } from '../clock/intervals';
import { payTypes } from '../jobs/lines';
import { day, id, instant } from './fields';
import { roles, route } from './route';

export const vehicle = z.object({
  id,
  registration: z.string().describe('Empty for a car with no plate'),
  vin: z.string().nullable().default(null),
  make: z.string(),
  model: z.string(),
  colour: z.string().nullable(),
  year: z.number().nullable(),
  fuelType: z.string().nullable(),
  motExpiry: day.nullable(),
  mileage: z.number().nullable(),
});
export type Vehicle = z.infer<typeof vehicle>;

export const pauseReason = z.enum(pauseReasons);
export type PauseReason = z.infer<typeof pauseReason>;

/** The statuses of a job that is neither complete nor cancelled. */
export const openStatuses = ['allocated', 'in_progress', 'paused'] as const;

const writeUp = z.object({ complaint: z.string(), cause: z.string(), correction: z.string() });
export type WriteUp = z.infer<typeof writeUp>;

export const jobLine = z.object({
  id,
  code: z.string(),
  description: z.string(),
  minutes: z.number().describe('0 while the line has no time yet'),
  payType: z.enum(payTypes),
  techId: id.nullable().describe("Who does it: the line's own technician, else the job's"),
  techName: z.string().nullable(),
  workedSeconds: z.number(),
  done: z.boolean().default(false),
  writeUp: writeUp.nullable().default(null),
});
export type JobLine = z.infer<typeof jobLine>;

const timeRequest = z.object({
  id,
  techId: id,
  minutes: z.number(),
  reason: z.string(),
  askedAt: instant,
  answer: z
    .object({
      minutes: z.number().describe('What was granted, which may be none'),
      dueTime: z.string().nullable().describe('The new due time, if one was given'),
      note: z.string(),
      by: id,
      at: instant,
    })
    .nullable(),
});
export type TimeRequest = z.infer<typeof timeRequest>;

export const job = z.object({
  id,
  dealershipId: id,
  plannerRef: z.string(),
  vehicleId: id,
  vehicle,
  customerFirstName: z.string(),
  customerContact: z.string(),
  customerWaiting: z.boolean(),
  description: z.string().describe("The lines' descriptions, joined"),
  lines: z.array(jobLine),
  approvedLines: z
    .array(jobLine.pick({ id: true, description: true, workedSeconds: true }))
    .default([])
    .describe(
      'Approved work, to which time can also be booked. It stays here once it has time, even if cancelled.',
    ),
  currentLines: z
    .array(z.object({ techId: id, lineId: id }))
    .default([])
    .describe('For each technician who has begun: the line that they are on, or were last on'),
  linesVersion: z.number().default(1).describe('Rises with each change to the lines'),
  jobType: z.string(),
  allocatedTechId: id.nullable(),
  helpers: z
    .array(z.object({ id, name: z.string() }))
    .default([])
    .describe('Technicians who joined the job, or were added to it, without being given a line'),
  plannedDate: day,
  position: z.number().default(0).describe("Orders the day's jobs"),
  dueTime: z.string().nullable(),
  confirmedReadyAt: instant
    .nullable()
    .default(null)
    .describe('The only ready time that the customer is shown'),
  carriedOver: z.boolean(),
  plannedMinutes: z.number(),
  approvedMinutes: z.number(),
  grantedMinutes: z.number().default(0).describe('More time that a controller allowed. It is not sold time.'),
  allottedMinutes: z.number().describe('Planned, approved and granted'),
  timeRequests: z.array(timeRequest).default([]),
  status: z.enum([...openStatuses, 'complete', 'cancelled']),
  pauseReason: pauseReason.nullable(),
  pauses: z
    .array(z.object({ techId: id, reason: pauseReason }))
    .default([])
    .describe("Each paused technician's own reason, whoever else is clocked on"),
  clockedOff: z.boolean().describe('Paused by a clock-off, and not by a pause'),
  workedSeconds: z.number().describe("Everyone's closed intervals"),
  running: z.array(z.object({ techId: id, since: instant })),
  runningSince: instant.nullable().describe('The earliest of `running`'),
  recentEventIds: z.array(id).describe('Tells a device which of its waiting clock events are counted here'),
  completedAt: instant.nullable(),
  checklistTemplateId: id.nullable(),
  mileage: z.number().nullable(),
  mileageBefore: z
    .number()
    .nullable()
    .default(null)
    .describe("The register's reading that `mileage` replaced"),
});
export type Job = z.infer<typeof job>;

export const dayQuery = z.object({
  date: z.union([z.literal('today'), day], 'Use today or YYYY-MM-DD').default('today'),
});

export const jobRoutes = {
  listJobs: route({
    method: 'GET',
    path: '/jobs',
    summary: "A day's jobs in planner order: a technician's own, or everyone's for other roles",
    access: roles,
    query: dayQuery,
    response: z.array(job),
    stored: true,
    aspect: 'time',
  }),
  getJob: route({
    method: 'GET',
    path: '/jobs/:id',
    summary: 'One job',
    access: roles,
    response: job,
    aspect: 'time',
  }),
};
