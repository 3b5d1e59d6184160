import { z } from 'zod';
import { flags } from '../clock/intervals';
import { clockChange } from './clock';
import { dayCorrection, hours, shownDay, workDay } from './day';
import { day, id, instant } from './fields';
import { csvFile, periodQuery } from './figures';
import { route, workshop } from './route';

const timesheetRow = hours.extend({
  day,
  techId: id,
  techName: z.string(),
  startedAt: instant.nullable().describe('Null on a day with no clockings'),
  endedAt: instant.nullable(),
  ending: shownDay.shape.ending.nullable(),
  allottedSeconds: z.number().describe('Sold: their share of the jobs completed on the day'),
  workedSeconds: z.number().describe('Their time on those jobs, whenever it was clocked'),
  corrected: z.boolean(),
  flags: z.array(z.enum(flags)).describe('Why a controller should look at the day'),
});
export type TimesheetRow = z.infer<typeof timesheetRow>;

const timesheetDay = timesheetRow.extend({
  spans: shownDay.shape.spans,
  jobs: z.array(
    z.object({
      id,
      plannerRef: z.string(),
      registration: z.string(),
      description: z.string(),
      onJobSeconds: z.number(),
      allottedSeconds: z.number().nullable().describe('Null unless the job was completed on the day'),
    }),
  ),
  jobChanges: z.array(clockChange.extend({ plannerRef: z.string() })),
  dayChanges: z.array(
    dayCorrection.extend({
      ...clockChange.pick({ id: true, authorName: true, reason: true, madeAt: true }).shape,
      activityName: z.string().nullable(),
    }),
  ),
});
export type TimesheetDay = z.infer<typeof timesheetDay>;

export const timesheetRoutes = {
  listTimesheets: route({
    method: 'GET',
    path: '/timesheets',
    summary: "A row for each technician's day in a period: a technician's own, or everyone's",
    access: workshop,
    query: periodQuery,
    response: z.array(timesheetRow),
    follows: ['job', 'day'],
    aspect: 'time',
    lengthy: true,
  }),
  getTimesheetDay: route({
    method: 'GET',
    path: '/timesheets/day',
    summary: "One technician's day, with each job and each correction",
    access: workshop,
    query: z.object({ techId: id, date: workDay }),
    response: timesheetDay,
    follows: ['job', 'day'],
    aspect: 'time',
  }),
  exportTimesheets: route({
    method: 'GET',
    path: '/timesheets/export',
    summary: 'The timesheets of a period as the text of a CSV file',
    access: workshop,
    query: periodQuery,
    response: csvFile,
    follows: ['job', 'day'],
    lengthy: true,
  }),
};
