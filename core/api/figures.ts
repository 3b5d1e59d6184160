import { z } from 'zod';
import { hours, workDay } from './day';
import { day, id } from './fields';
import { controllers, route, workshop } from './route';

export const periodQuery = z.object({
  from: workDay.optional().describe('The first day'),
  to: workDay.optional().describe('The last day, which is today unless given'),
  period: z
    .enum(['today', 'week', 'month'])
    .optional()
    .describe("Instead of `from`: the start of the last day's week or month"),
  techId: id.optional().describe('One technician alone'),
});
export type PeriodQuery = z.infer<typeof periodQuery>;

const tally = z.object({ count: z.number(), total: z.string() });

const sales = z.object({
  quoted: tally,
  approved: tally,
  declined: tally,
  converted: tally.describe('Of what was quoted in the period, what is approved'),
});
export type Sales = z.infer<typeof sales>;

const figures = hours.extend({
  daysNotEnded: z.number().describe('Days that nobody ended, which stop at their last clocking'),
  jobsCompleted: z.number(),
  jobsWithVhc: z.number().describe('Of the completed jobs, those with every item of the health check set'),
  allottedSeconds: z.number().describe('Sold: the allotted time of the completed jobs'),
  workedSeconds: z.number().describe('The time on the completed jobs, whenever it was clocked'),
  vhcsCompleted: z.number(),
  urgent: sales,
  recommended: sales,
  cars: z.number().describe('Jobs that were completed, had their check sent, or had work approved'),
  salesWithoutVat: z.string(),
  discountsGiven: z.string(),
});
export type Figures = z.infer<typeof figures>;

const figuresReport = z.object({
  from: day,
  to: day,
  /** The workshop's, or a technician's own. */
  total: figures,
  technicians: z.array(figures.extend({ techId: id.nullable(), name: z.string() })),
  skippedVhcs: z
    .array(
      z.object({ jobId: id, plannerRef: z.string(), techName: z.string().nullable(), reason: z.string() }),
    )
    .describe('For a controller: jobs completed without the check that their type needs'),
});
export type FiguresReport = z.infer<typeof figuresReport>;

export const csvFile = z.object({ fileName: z.string(), csv: z.string() });

export const figuresRoutes = {
  getFigures: route({
    method: 'GET',
    path: '/figures',
    summary: "Hours, health checks and extra work in a period: a technician's own, or the workshop's",
    access: workshop,
    query: periodQuery,
    response: figuresReport,
    follows: ['job', 'day'],
    lengthy: true,
  }),
  exportFigures: route({
    method: 'GET',
    path: '/figures/export',
    summary: "The workshop's figures as the text of a CSV file",
    access: controllers,
    query: periodQuery,
    response: csvFile,
    follows: ['job', 'day'],
    lengthy: true,
  }),
  printFigures: route({
    method: 'GET',
    path: '/figures/print',
    summary: "A period's figures and timesheets as a page to print or save as a PDF",
    access: workshop,
    query: periodQuery,
    response: z.object({ title: z.string(), html: z.string() }),
    follows: ['job', 'day'],
    lengthy: true,
  }),
};
