import { jobPlan, newJob } from '@workshop/core/api/board';
import { typedHours, typedTimeOrNone } from '@workshop/core/clock/typed-times';
import { z } from 'zod';

export const NOBODY = '';

const typedFields = {
  allocatedTechId: z.string().transform((id) => id || null),
  plannedMinutes: typedHours.pipe(jobPlan.shape.plannedMinutes),
  dueTime: typedTimeOrNone,
};

/** The server's own rules, with the fields that are typed in another form than they are sent. */
export const planForm = jobPlan.extend(typedFields);
export const newJobForm = newJob.extend(typedFields);

export type PlanValues = z.input<typeof planForm>;
