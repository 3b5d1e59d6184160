import type { PayType } from '@workshop/core/jobs/lines';
import type { JobRow } from '../../../platform/tables/jobs';
import type { Work } from '../../../platform/work';
import { restoreMobiles } from './customer';
import type { JobValues } from './rows';
import { NOBODY, type Assignment } from './technicians';

export interface LineMemory {
  /** The stored line that it became. A line that has been removed in the app keeps its id here, and so stays out. */
  id: string;
  code?: string;
  description?: string;
  minutes?: number;
  payType?: PayType;
  technician: Assignment;
}

/** What the planner last said about the latest visit under a job number. */
export interface JobMemory extends JobValues {
  visit: number;
  /** The planner's date for the visit before. */
  earlierDate?: string;
  technician: Assignment;
  lines: LineMemory[];
}

/** As release 0.2.1 kept it, when a job was one line. */
interface OneLineMemory extends JobValues {
  description?: string;
  plannedMinutes?: number;
  allocatedTechId?: string | null;
}

export type StoredMemory = JobMemory | OneLineMemory;

export const emptyMemory = (visit: number): JobMemory => ({ visit, technician: NOBODY, lines: [] });

function upgraded({ dealership }: Work, stored: OneLineMemory, job: JobRow): JobMemory {
  const { description, plannedMinutes: minutes, allocatedTechId = null, ...values } = stored;
  return {
    ...values,
    customerContact: values.customerContact && restoreMobiles(values.customerContact, dealership),
    visit: 1,
    technician: { techId: allocatedTechId },
    // The migration gave each job's one line the job's id.
    lines: [{ id: job.id, description, minutes, technician: NOBODY }],
  };
}

export function memoryOf(work: Work, stored: StoredMemory | undefined, job: JobRow): JobMemory {
  if (!stored) return emptyMemory(job.visit);
  const memory = 'lines' in stored ? stored : upgraded(work, stored, job);
  return memory.visit === job.visit ? memory : { ...emptyMemory(job.visit), earlierDate: memory.plannedDate };
}

export const assignmentsIn = ({ technician, lines }: JobMemory) => [
  technician,
  ...lines.map((line) => line.technician),
];
