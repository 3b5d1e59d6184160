import type { ImportResult, ImportRun } from '@workshop/core/api/imports';
import type { FieldTaps } from '@workshop/core/time/taps';
import type { Generated } from 'kysely';
import type { Flag, Json } from '../database/columns';

export interface ImportTables {
  /** A row for each kind of import, and for the feed and the watched folder. It is also that subject's lock. */
  importSettings: {
    dealershipId: string;
    subject: string;
    headings: Generated<Json<[heading: string, field: string | null][]>>;
  };
  /** What the DMS last said about each record. */
  importedRecords: { dealershipId: string; kind: string; key: string; fields: Json<object> };
  importRuns: Omit<ImportRun, 'startedAt' | 'result'> & {
    dealershipId: string;
    startedAt: number;
    /** Orders the runs of one kind. */
    number: number;
    state: 'running' | 'clean' | 'troubled';
    result: Json<ImportResult> | null;
  };
  /** The planner's names for technicians that Staff does not know. `name` is null once that person's account is deleted. */
  plannerNames: { dealershipId: string; key: string; name: string | null; techId: string | null };
  plannerKeys: {
    id: string;
    dealershipId: string;
    name: string;
    hash: string;
    ending: string;
    createdAt: number;
    lastUsedAt: number | null;
    /** The last cursor that it sent. Null if it has never read the feed. */
    readTo: number | null;
  };
  /** `version` is the size and time of the file when it was taken. */
  watchedFiles: {
    dealershipId: string;
    path: string;
    version: string;
    waiting: Flag;
    runId: string | null;
    /** Set if the file was not wholly taken: a hash of Admin's settings then. It is tried again once they differ. */
    triedWith: string | null;
    /** Another import of its kind has come in since. */
    superseded: Generated<Flag>;
  };
  vehicleTaps: { vehicleId: string; taps: Json<FieldTaps> };
  /** Marks a job as imported history. Such a job is complete, with no `completedAt`, so no figure counts it. */
  pastJobs: { jobId: string; reference: string; findings: string };
}
