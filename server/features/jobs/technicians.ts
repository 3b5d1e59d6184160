import { sql } from 'kysely';
import { fromJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';

type Staffed = Pick<JobRow, 'allocatedTechId' | 'sharedWith'>;

/** Everyone whose list the job is on. */
export const techniciansOn = ({ allocatedTechId, sharedWith }: Staffed): string[] => [
  ...(allocatedTechId === null ? [] : [allocatedTechId]),
  ...fromJson(sharedWith),
];

export const worksOn = (job: Staffed, techId: string) => techniciansOn(job).includes(techId);

/** `worksOn` as a condition. Ids are UUIDs, so one is never found inside another. */
export const workedOnBy = (techId: string) =>
  sql<boolean>`("jobs"."allocatedTechId" = ${techId} or "jobs"."sharedWith" like ${`%${techId}%`})`;

export const runningSinceOf = (job: Pick<JobRow, 'running'>, techId: string): number | undefined =>
  fromJson(job.running).find((clock) => clock.techId === techId)?.since;
