import { z } from 'zod';
import { clockTypes, stops } from '../clock/intervals';
import { LUNCH, MOST_ACTIVITIES } from '../day/activities';
import { dayCorrectionTypes } from '../day/corrections';
import { dayEventTypes, spanKinds } from '../day/spans';
import { endings } from '../day/working-day';
import { changeReason } from './clock';
import { actionFields, clientId, day, done, id, instant, requiredText } from './fields';
import { pauseReason } from './jobs';
import { controllers, route, workshop } from './route';

const activity = z.object({ key: id, name: z.string() });
export type Activity = z.infer<typeof activity>;

const activityList = z.object({
  version: z.number(),
  items: z.array(activity),
  retired: z.array(activity).describe('No longer offered, but still named in past days'),
});
export type ActivityList = z.infer<typeof activityList>;

const allDiffer = (values: string[]) => new Set(values).size === values.length;

export const activityItems = z
  .array(z.object({ key: id.optional(), name: requiredText(40, 'Name the activity') }))
  .max(MOST_ACTIVITIES, `Keep to ${MOST_ACTIVITIES} activities`)
  .refine((items) => items.some(({ key }) => key === LUNCH), 'Lunch can be renamed, but not removed')
  .refine(
    (items) =>
      allDiffer(items.map(({ name }) => name.toLowerCase())) &&
      allDiffer(items.flatMap(({ key }) => key ?? [])),
    'Give each activity once, with a name of its own',
  );

/** A day that times can be worked out from. */
export const workDay = day.refine(
  (given) => given >= '1900' && given < '3000',
  'Must be between the years 1900 and 2999',
);

export const hours = z.object({
  attendedSeconds: z.number().describe('The sum of jobs, waits, breaks, activities and idle time'),
  onJobSeconds: z.number().describe('Clocked on jobs in the period, complete or not'),
  awaitingPartsSeconds: z.number(),
  awaitingAuthoritySeconds: z.number(),
  breakSeconds: z.number(),
  activities: z.array(activity.extend({ seconds: z.number() })),
  idleSeconds: z.number(),
  lunchSeconds: z.number().describe('Not attended time'),
});
export type Hours = z.infer<typeof hours>;

const shownSpan = z.object({
  kind: z.enum(spanKinds),
  label: z.string(),
  startedAt: instant,
  endedAt: instant.nullable(),
  jobId: id.nullable().describe('The job that is worked on, or whose pause has the `reason`'),
  registration: z.string().nullable(),
  activity: id.nullable(),
  reason: pauseReason.nullable(),
});
export type ShownSpan = z.infer<typeof shownSpan>;

export const shownDay = z.object({
  startedAt: instant,
  endedAt: instant.nullable(),
  ending: z.enum(endings).describe('"assumed" when nobody ended the day, so it stops at its last clocking'),
  spans: z.array(shownSpan).describe('In order, with no overlaps. A gap is time away.'),
});
export type ShownDay = z.infer<typeof shownDay>;

const dayEventInput = actionFields.extend({
  id: clientId,
  type: z.enum(dayEventTypes).describe('"start" also ends an activity. The others stop a running job.'),
  activity: id.nullish().describe('With "activity": its key. With none, the current activity ends.'),
});
export type DayEventInput = z.infer<typeof dayEventInput>;

const dayEvent = z.object({
  id,
  sequence: z.number(),
  type: z.enum(dayEventTypes),
  activity: id.nullable(),
  at: instant,
});
export type DayEvent = z.infer<typeof dayEvent>;

export const dayCorrection = z.object({
  sequence: z.number(),
  type: z.enum(dayCorrectionTypes),
  activity: id.nullable(),
  startedAt: instant,
  endedAt: instant,
  wasAt: instant.nullable().describe('For a start or an end: when it was before'),
});

const dayRecords = z.object({
  intervals: z.array(
    z.object({
      id,
      sequence: z.number(),
      jobId: id,
      startedAt: instant,
      endedAt: instant.nullable(),
      stop: z.enum(stops).nullable(),
    }),
  ),
  stopTaps: z
    .array(
      z.object({ id, jobId: id, type: z.enum(clockTypes), reason: z.enum(stops).nullable(), at: instant }),
    )
    .describe('Pauses and clock-offs, which say how long a job waited before it was clocked off'),
  events: z.array(dayEvent),
  corrections: z.array(dayCorrection),
});
export type DayRecords = z.infer<typeof dayRecords>;

export const dayRoutes = {
  recordDayEvent: route({
    method: 'POST',
    path: '/day-events',
    summary: 'Start the day, go on to an activity, or end the day. Repeating an id returns the first answer.',
    access: ['technician'],
    body: dayEventInput,
    response: dayEvent,
    lane: 'clock',
    handlesRepeats: true,
  }),
  getDayRecords: route({
    method: 'GET',
    path: '/me/day',
    summary: "The caller's clockings around today, from which a phone works out the day while offline",
    access: ['technician'],
    response: dayRecords,
    stored: true,
    follows: ['job', 'day'],
    aspect: 'time',
  }),
  correctDay: route({
    method: 'POST',
    path: '/day-corrections',
    summary: "Move the start or end of a technician's day, or say what a stretch of it was. Job time stays.",
    access: controllers,
    body: z.object({
      id: clientId,
      techId: id,
      type: z.enum(dayCorrectionTypes),
      activity: id.optional().describe('With "activity": its key'),
      startedAt: instant.optional().describe('For every type but "end"'),
      endedAt: instant.optional().describe('For every type but "start"'),
      reason: changeReason,
    }),
    response: done,
  }),
  listActivities: route({
    method: 'GET',
    path: '/activities',
    summary: 'What technicians can clock other than jobs',
    access: workshop,
    response: activityList,
    stored: true,
    follows: 'settings',
  }),
  saveActivities: route({
    method: 'PUT',
    path: '/activities',
    summary: 'Replace the list of activities. One with no key is new, and one left out is retired.',
    access: controllers,
    body: z.object({
      version: z.int().optional().describe('The version that was read, so that a newer one is not undone'),
      items: activityItems,
    }),
    response: activityList,
  }),
};
