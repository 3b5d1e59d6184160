import { jobPlan, plannedLine } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import { formatHours } from '@workshop/core/clock/countdown';
import { typedHoursOrNone, typedTimeOrNone } from '@workshop/core/clock/typed-times';
import type { Day } from '@workshop/core/time/calendar';
import { spacePlate } from '@workshop/core/vehicles/plate';
import { z } from 'zod';

export const NOBODY = '';

const technician = z.string().transform((id) => id || null);

/** The server's own rules, with the fields that are typed in another form than they are sent. */
export const jobForm = jobPlan.omit({ description: true, plannedMinutes: true }).extend({
  allocatedTechId: technician,
  dueTime: typedTimeOrNone,
  lines: z.array(
    plannedLine.extend({ minutes: typedHoursOrNone.pipe(plannedLine.shape.minutes), techId: technician }),
  ),
});

export type JobValues = z.input<typeof jobForm>;
export type TypedJob = z.output<typeof jobForm>;

export const blankLine = (code: string): JobValues['lines'][number] => ({
  code,
  description: '',
  minutes: '',
  payType: 'customer',
  techId: NOBODY,
});

export const blankJob = (plannedDate: Day): JobValues => ({
  plannerRef: '',
  registration: '',
  vin: '',
  make: '',
  model: '',
  customerFirstName: '',
  customerContact: '',
  jobType: '',
  lines: [blankLine('A')],
  allocatedTechId: NOBODY,
  plannedDate,
  dueTime: '',
  customerWaiting: false,
});

export const valuesOf = ({ vehicle, ...job }: Job): JobValues => ({
  plannerRef: job.plannerRef,
  registration: spacePlate(vehicle.registration),
  vin: vehicle.vin ?? '',
  make: vehicle.make,
  model: vehicle.model,
  customerFirstName: job.customerFirstName,
  customerContact: job.customerContact,
  jobType: job.jobType,
  lines: job.lines.map(({ id, code, description, minutes, payType, techId }) => ({
    id,
    code,
    description,
    minutes: minutes ? formatHours(minutes).replace(' h', '') : '',
    payType,
    techId: techId === null || techId === job.allocatedTechId ? NOBODY : techId,
  })),
  allocatedTechId: job.allocatedTechId ?? NOBODY,
  plannedDate: job.plannedDate,
  dueTime: job.dueTime ?? '',
  customerWaiting: job.customerWaiting,
});
