import type { JobLine } from '@workshop/core/api/jobs';
import { sum } from '@workshop/core/quote/money';
import { SECOND } from '@workshop/core/time/calendar';
import { sql } from 'kysely';
import type { JobRow, LineRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';

function byJob<Line extends { jobId: string }>(jobIds: string[], lines: Line[]) {
  const found = new Map(jobIds.map((id): [string, Line[]] => [id, []]));
  for (const line of lines) found.get(line.jobId)?.push(line);
  return found;
}

/** Each job's stored lines, in order. Imported history has none. */
export async function linesOf({ db }: Work, jobIds: string[]): Promise<Map<string, LineRow[]>> {
  if (jobIds.length === 0) return new Map();
  const lines = db.selectFrom('jobLines').selectAll().where('jobId', 'in', jobIds).orderBy('position');
  return byJob(jobIds, await lines.execute());
}

/** The closed time on each line of these jobs that has ever been clocked on to. */
export async function timeOnLines({ db }: Work, jobIds: string[]): Promise<Map<string | null, number>> {
  if (jobIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('clockIntervals')
    .select(['lineId', sql<number | null>`sum("endedAt" - "startedAt")`.as('workedMs')])
    .where('jobId', 'in', jobIds)
    .groupBy('lineId')
    .execute();
  return new Map(rows.map(({ lineId, workedMs }) => [lineId, Number(workedMs)]));
}

export async function presentLines(work: Work, jobs: JobRow[]): Promise<Map<string, JobLine[]>> {
  const jobIds = jobs.map(({ id }) => id);
  const named = await work.db
    .selectFrom('jobLines')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .leftJoin('users', (join) => join.on('users.id', '=', sql`coalesce("techId", "allocatedTechId")`))
    .selectAll('jobLines')
    .select(['users.id as doneBy', 'displayName as techName'])
    .where('jobId', 'in', jobIds)
    .orderBy('jobLines.position')
    .execute();
  const stored = byJob(jobIds, named);
  const divided = jobs.filter(({ id, workedMs }) => workedMs > 0 && stored.get(id)?.[1]);
  const times = await timeOnLines(
    work,
    divided.map(({ id }) => id),
  );
  return new Map(
    jobs.map((job) => {
      const lines = stored.get(job.id) ?? [];
      // The first line has whatever the others do not, so a one-line job's intervals need not be read.
      const onFirst = job.workedMs - sum(lines.slice(1).map(({ id }) => times.get(id) ?? 0));
      const presented = lines.map(({ id, code, description, minutes, payType, doneBy, techName }, index) => {
        const workedSeconds = (index === 0 ? onFirst : (times.get(id) ?? 0)) / SECOND;
        return { id, code, description, minutes, payType, techId: doneBy, techName, workedSeconds };
      });
      return [job.id, presented];
    }),
  );
}
