import { z } from 'zod';
import { clockTypes, flags, imposedStops, stops } from '../clock/intervals';
import { actionFields, clientId, done, id, instant, requiredText } from './fields';
import { job, pauseReason } from './jobs';
import { controllers, roles, route } from './route';

const clockSource = z.enum(['tap', 'voice']);
export type ClockSource = z.infer<typeof clockSource>;

const clockEventInput = actionFields.extend({
  id: clientId,
  jobId: id,
  type: z.enum(clockTypes),
  source: clockSource,
  deviceTime: instant,
  reason: pauseReason.nullish(),
  lineId: id
    .nullish()
    .describe(
      'With "on": the line to work on. If the clock is running on another line of the job, it moves.',
    ),
  leavesJobId: id.optional().describe('With "on": the job that the device showed as running'),
  stoppedAt: instant.optional().describe('With "off": when work really stopped, if the clock was left on'),
});
export type ClockEventInput = z.infer<typeof clockEventInput>;

const clockEvent = z.object({
  id,
  jobId: id,
  lineId: id.nullable().describe('With "on": the line that the time is booked to'),
  techId: id,
  type: z.enum(clockTypes),
  reason: z.enum(stops).nullable(),
  at: instant,
  source: z.enum([...clockSource.options, 'controller', 'planner']),
  deviceTime: instant,
  received: instant,
  flags: z.array(z.enum(flags)),
});
export type ClockEvent = z.infer<typeof clockEvent>;

export const workedInterval = z.object({
  id,
  jobId: id,
  lineId: id.nullable().default(null),
  techId: id,
  techName: z.string(),
  startedAt: instant,
  endedAt: instant.nullable(),
  stop: z.enum(stops).nullable(),
  nextStartedAt: instant.nullable().default(null).describe('When the technician next clocked on, to any job'),
  flags: z.array(z.enum(flags)),
  corrected: z.boolean(),
});
export type WorkedInterval = z.infer<typeof workedInterval>;

const span = z.object({ startedAt: instant, endedAt: instant });

/** Something that a controller did to a technician's time, and why. */
export const clockChange = z.object({
  id,
  kind: z.enum(['correction', 'clock_off']),
  authorName: z.string(),
  reason: z.string(),
  madeAt: instant,
  was: span.nullable(),
  ...span.shape,
});
export type ClockChange = z.infer<typeof clockChange>;

const timeline = z.object({
  intervals: z.array(workedInterval),
  changes: z.array(clockChange),
  recentEventIds: z.array(id),
});
export type Timeline = z.infer<typeof timeline>;

/** A technician's clock that someone else stopped, which they have yet to hear of. */
const interruption = z.object({
  id,
  jobId: id,
  plannerRef: z.string(),
  cause: z.enum(imposedStops),
  authorName: z.string().nullable().describe('For a clock-off: the controller, whose reason is `note`'),
  note: z.string().nullable(),
  ...span.shape,
  workedOn: z.boolean().describe('Their own tap has set `endedAt` since, so there is nothing to ask'),
  nextStartedAt: workedInterval.shape.nextStartedAt,
});
export type Interruption = z.infer<typeof interruption>;

export const changeReason = requiredText(300, 'Say why');

export const clockRoutes = {
  recordClockEvent: route({
    method: 'POST',
    path: '/clock-events',
    summary: 'Clock on, pause or clock off. Repeating an id returns the first answer.',
    access: ['technician'],
    body: clockEventInput,
    response: clockEvent,
    lane: 'clock',
    handlesRepeats: true,
  }),
  getTimeline: route({
    method: 'GET',
    path: '/jobs/:id/timeline',
    summary: "A job's worked intervals, and what controllers changed",
    access: roles,
    response: timeline,
    stored: true,
    aspect: 'time',
  }),
  listInterruptions: route({
    method: 'GET',
    path: '/clock-interruptions',
    summary: "The caller's clocks that someone else stopped, until each is acknowledged",
    access: ['technician'],
    response: z.array(interruption),
    aspect: 'time',
  }),
  acknowledgeInterruption: route({
    method: 'POST',
    path: '/clock-interruptions/:id/acknowledge',
    summary: 'Say that the news was seen. This changes no time: work that went on is a clock event.',
    access: ['technician'],
    response: done,
    lane: 'clock',
    handlesRepeats: true,
    aspect: 'time',
  }),
  clockOffTechnician: route({
    method: 'POST',
    path: '/jobs/:id/clock-off',
    summary: 'Clock off the technician who is on a job, now or at an earlier time',
    access: controllers,
    body: z.object({
      id: clientId,
      techId: id.optional().describe('Needed when several technicians are clocked on'),
      stoppedAt: instant.optional(),
      reason: changeReason,
    }),
    response: job,
  }),
  correctInterval: route({
    method: 'POST',
    path: '/jobs/:id/clock-corrections',
    summary: "Replace an interval's times, add one with no intervalId, or remove one with `remove`",
    access: controllers,
    body: span.partial().extend({
      id: clientId,
      techId: id,
      intervalId: id.optional(),
      lineId: id.optional().describe("The interval's own line, unless given"),
      remove: z.boolean().optional().describe('Removes the interval, and needs no times'),
      reason: changeReason,
    }),
    response: timeline,
  }),
};
