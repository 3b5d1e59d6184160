import type { Job, PauseReason, Vehicle } from '@workshop/core/api/jobs';
import type { Generated, Selectable } from 'kysely';
import type { Flag, Json } from '../database/columns';

export interface JobTables {
  vehicles: Vehicle & { dealershipId: string };
  jobs: {
    id: string;
    dealershipId: string;
    plannerRef: string;
    vehicleId: string;
    customerFirstName: string;
    customerContact: string;
    customerWaiting: Generated<Flag>;
    customerErasedAt: number | null;
    description: string;
    jobType: string;
    allocatedTechId: string | null;
    plannedDate: string;
    position: number;
    dueTime: string | null;
    /** The days on which `dueTime` and `customerWaiting` were last changed. */
    dueTimeSetOn: string | null;
    waitingSetOn: string | null;
    plannedMinutes: number;
    approvedMinutes: Generated<number>;
    status: Generated<Job['status']>;
    pauseReason: PauseReason | null;
    clockedOff: Generated<Flag>;
    recentEventIds: Generated<Json<string[]>>;
    workedMs: Generated<number>;
    runningSince: number | null;
    completedAt: number | null;
    checklistTemplateId: string | null;
    mileage: number | null;
    createdAt: number;
  };
  /** Everyone who was ever allocated the job, since their late work on it is still taken. */
  allocations: { jobId: string; techId: string };
  feedEntries: {
    id: string;
    dealershipId: string;
    jobId: string;
    kind: string;
    data: Json<object>;
    at: number;
    /** Orders the entries that one server wrote in the same millisecond. */
    sequence: number;
    /** Given when the feed is read, so that the order is the order in which entries became visible. */
    position: number | null;
  };
}

export type JobRow = Selectable<JobTables['jobs']>;
