import type { Job, PauseReason, Vehicle, WriteUp } from '@workshop/core/api/jobs';
import type { PayType } from '@workshop/core/jobs/lines';
import type { FieldTaps } from '@workshop/core/time/taps';
import type { Generated, Selectable } from 'kysely';
import type { Flag, Json } from '../database/columns';

export interface JobTables {
  vehicles: Vehicle & {
    dealershipId: string;
    /** The day of the past visit that gave the plate, or on which it was lost. Only a later visit changes it. */
    plateSeenOn: string | null;
  };
  formerPlates: { dealershipId: string; registration: string; vehicleId: string; until: string };
  jobs: {
    id: string;
    dealershipId: string;
    plannerRef: string;
    /** Counts from 1, as a planner may book a finished job's number again for the car's return. */
    visit: Generated<number>;
    vehicleId: string;
    customerFirstName: string;
    customerContact: string;
    customerWaiting: Generated<Flag>;
    customerErasedAt: number | null;
    /** An `erasureMark` for each word of the erased names. */
    erasureMarks: Json<string[]> | null;
    /** Follows from the job's lines, like `plannedMinutes` and `sharedWith`. */
    description: string;
    linesVersion: Generated<number>;
    jobType: string;
    allocatedTechId: string | null;
    /** The other technicians who have the job on their list. */
    sharedWith: Generated<Json<string[]>>;
    /** Those of `sharedWith` who joined or were added, and so need no line. */
    helpers: Generated<Json<string[]>>;
    plannedDate: string;
    /** It was moved to a later day, and must wait for it. A job that was booked ahead can be started early. */
    postponed: Generated<Flag>;
    position: number;
    dueTime: string | null;
    /** The days on which `dueTime` and `customerWaiting` were last changed. */
    dueTimeSetOn: string | null;
    waitingSetOn: string | null;
    /** The ready time that a controller gave the customer. */
    confirmedReadyAt: number | null;
    timeRequests: Generated<Json<Job['timeRequests']>>;
    plannedMinutes: number;
    approvedMinutes: Generated<number>;
    status: Generated<Job['status']>;
    pauseReason: PauseReason | null;
    pauses: Generated<Json<Job['pauses']>>;
    clockedOff: Generated<Flag>;
    recentEventIds: Generated<Json<string[]>>;
    workedMs: Generated<number>;
    /** The clocks that are running on it, earliest first. */
    running: Generated<Json<{ techId: string; since: number }[]>>;
    currentLines: Generated<Json<Job['currentLines']>>;
    completedAt: number | null;
    /** Why it was completed without the health check that its type needs. */
    noVhcReason: string | null;
    /** The day on which it was cancelled, while it stays so. */
    cancelledOn: string | null;
    checklistTemplateId: string | null;
    mileage: number | null;
    mileageBefore: number | null;
    createdAt: number;
  };
  jobLines: {
    id: string;
    jobId: string;
    position: number;
    code: string;
    description: string;
    minutes: number;
    payType: PayType;
    /** Null for the job's own technician. */
    techId: string | null;
  };
  /** What the workshop says of a line, apart from the plan, which an import may rewrite. */
  lineProgress: WriteUp & { lineId: string; jobId: string; done: Flag; taps: Json<FieldTaps> };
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
    /** When it was given its position. */
    readAt: number | null;
  };
}

export type LineRow = JobTables['jobLines'];
export type VehicleRow = JobTables['vehicles'];
export type FormerPlate = JobTables['formerPlates'];
export type JobRow = Selectable<JobTables['jobs']>;
