import type { Job } from '@workshop/core/api/jobs';
import { writeUpOf } from '@workshop/core/jobs/write-up';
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

export const storedLines = async (work: Work, { id }: JobRow) => (await linesOf(work, [id])).get(id) ?? [];

/** The closed time on each line of these jobs that has ever been clocked on to. */
async function timeOnLines({ db }: Work, jobIds: string[]): Promise<Map<string | null, number>> {
  if (jobIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('clockIntervals')
    .select(['lineId', sql<number | null>`sum("endedAt" - "startedAt")`.as('workedMs')])
    .where('jobId', 'in', jobIds)
    .groupBy('lineId')
    .execute();
  return new Map(rows.map(({ lineId, workedMs }) => [lineId, Number(workedMs)]));
}

/** The lines of a job that have clocked time or a write-up, and so cannot be removed. */
export async function workedLines(work: Work, jobId: string): Promise<Set<string | null>> {
  const clocked = await timeOnLines(work, [jobId]);
  const progress = await work.db.selectFrom('lineProgress').selectAll().where('jobId', '=', jobId).execute();
  return new Set([...clocked.keys(), ...progress.filter(writeUpOf).map(({ lineId }) => lineId)]);
}

type PresentedLines = Pick<Job, 'lines' | 'approvedLines'>;

export async function presentLines(
  work: Work,
  jobs: Pick<JobRow, 'id' | 'workedMs'>[],
): Promise<Map<string, PresentedLines>> {
  const { db } = work;
  const jobIds = jobs.map(({ id }) => id);
  const named = await db
    .selectFrom('jobLines')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .leftJoin('users', (join) => join.on('users.id', '=', sql`coalesce("techId", "allocatedTechId")`))
    .selectAll('jobLines')
    .select(['users.id as doneBy', 'displayName as techName'])
    .where('jobId', 'in', jobIds)
    .orderBy('jobLines.position')
    .execute();
  const progressRows = await db.selectFrom('lineProgress').selectAll().where('jobId', 'in', jobIds).execute();
  const progress = new Map(progressRows.map((row) => [row.lineId, row]));
  // Each piece of approved work is a checklist item, whose row outlives its cancellation.
  const tasks = await db
    .selectFrom('checklistItems')
    .select(['jobId', 'key as id', 'label as description', 'removed'])
    .where('jobId', 'in', jobIds)
    .where('origin', '=', 'approved')
    .orderBy('position')
    .execute();
  const [planned, approved] = [byJob(jobIds, named), byJob(jobIds, tasks)];
  const afterFirst = (id: string) => [...(planned.get(id) ?? []), ...(approved.get(id) ?? [])].slice(1);
  const divided = jobs.filter(({ id, workedMs }) => workedMs > 0 && afterFirst(id).length > 0);
  const times = await timeOnLines(
    work,
    divided.map(({ id }) => id),
  );
  const timeOn = ({ id }: { id: string }) => times.get(id) ?? 0;
  return new Map(
    jobs.map((job) => {
      // The first line has whatever the others do not, so a one-line job's intervals need not be read.
      const onFirst = job.workedMs - sum(afterFirst(job.id).map(timeOn));
      const lines = (planned.get(job.id) ?? []).map((line, index) => {
        const { id, code, description, minutes, payType, doneBy: techId, techName } = line;
        const workedSeconds = (index === 0 ? onFirst : timeOn(line)) / SECOND;
        const said = progress.get(id);
        const [done, writeUp] = [said?.done === 1, writeUpOf(said ?? {})];
        return { id, code, description, minutes, payType, techId, techName, workedSeconds, done, writeUp };
      });
      const approvedLines = (approved.get(job.id) ?? [])
        .filter((task) => !task.removed || timeOn(task) > 0)
        .map(({ id, description }) => ({ id, description, workedSeconds: timeOn({ id }) / SECOND }));
      return [job.id, { lines, approvedLines }];
    }),
  );
}
