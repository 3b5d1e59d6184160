import { z } from 'zod';
import { day, id } from './fields';
import { controllers, route, workshop } from './route';

const period = z.enum(['today', 'week', 'month']);
export type Period = z.infer<typeof period>;

const tally = z.object({ count: z.number(), total: z.string() });
export type Tally = z.infer<typeof tally>;

const sales = z.object({
  quoted: tally,
  approved: tally,
  declined: tally,
  converted: tally.describe('Of what was quoted in the period, what is approved'),
});
export type Sales = z.infer<typeof sales>;

const figures = z.object({
  jobsCompleted: z.number(),
  jobsWithVhc: z.number().describe('Of the completed jobs, those with every item of the health check set'),
  allottedSeconds: z.number(),
  workedSeconds: z.number(),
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

const query = z.object({ period: period.default('today') });

export const figuresRoutes = {
  getFigures: route({
    method: 'GET',
    path: '/figures',
    summary:
      "Hours, health checks and extra work for today, this week or this month: a technician's own, or the workshop's",
    access: workshop,
    query,
    response: figuresReport,
  }),
  exportFigures: route({
    method: 'GET',
    path: '/figures/export',
    summary: "The workshop's figures as the text of a CSV file",
    access: controllers,
    query,
    response: z.object({ fileName: z.string(), csv: z.string() }),
  }),
};
