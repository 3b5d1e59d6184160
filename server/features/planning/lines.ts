import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { freeLineCode } from '@workshop/core/jobs/lines';
import { sum } from '@workshop/core/quote/money';
import { toJson } from '../../platform/database/columns';
import { conflict } from '../../platform/refusals';
import { lastingId } from '../../platform/restores';
import type { JobRow, LineRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { workedLines } from '../jobs/lines';

/** What is left out stays as it is, or takes its default on a new line. */
export type LineFields = Pick<LineRow, 'description' | 'minutes'> &
  Partial<Pick<LineRow, 'id' | 'code' | 'payType' | 'techId'>>;

/** A job's work: all of its lines or, for a job of one line, that line's description and minutes. */
export interface WorkFields {
  lines?: LineFields[];
  description?: string;
  plannedMinutes?: number;
}

type Job = Pick<JobRow, 'id' | 'plannerRef' | 'allocatedTechId'>;

function linesWanted(job: Job, stored: LineRow[], { lines, description, plannedMinutes }: WorkFields) {
  if (lines) return lines;
  if (description === undefined && plannedMinutes === undefined) return undefined;
  const [only, second] = stored;
  if (second) {
    const message = `Job ${job.plannerRef} has several lines. Change the work and the time on each line.`;
    throw conflict('several_lines', message);
  }
  return [
    {
      ...only,
      description: description ?? only?.description ?? '',
      minutes: plannedMinutes ?? only?.minutes ?? 0,
    },
  ];
}

/** The lines that a job has after a change. A line is known by its id, else by its code, and one that was worked on is kept. */
export async function planLines(work: Work, job: Job, stored: LineRow[], fields: WorkFields) {
  const wanted: LineFields[] | undefined = linesWanted(job, stored, fields);
  if (!wanted) return stored;
  const unnamed = stored.filter(({ id }) => !wanted.some((line) => line.id === id));
  const matches = wanted.map(
    (line) => stored.find(({ id }) => id === line.id) ?? unnamed.find(({ code }) => code === line.code),
  );
  const missing = stored.filter((line) => !matches.includes(line));
  const worked = missing.length > 0 ? await workedLines(work, job.id) : undefined;

  const lines = wanted.map(({ description, minutes, ...line }, index): Omit<LineRow, 'position'> => {
    const match = matches[index];
    const { techId = match?.techId ?? null } = line;
    return {
      id: match?.id ?? (stored.length === 0 ? lastingId(job.id, 'line', index) : randomUUID()),
      jobId: job.id,
      code: line.code || (match?.code ?? ''),
      description,
      minutes,
      payType: line.payType ?? match?.payType ?? 'customer',
      // The job's own technician is not named, so that the line follows the job when it is reallocated.
      techId: techId === job.allocatedTechId ? null : techId,
    };
  });
  for (const line of missing) if (worked?.has(line.id)) lines.splice(line.position, 0, line);
  for (const [index, line] of lines.entries()) {
    const isTaken = lines.slice(0, index).some(({ code }) => code === line.code);
    if (!line.code || isTaken) line.code = freeLineCode([...lines, ...stored].map(({ code }) => code));
  }
  return lines.map((line, position) => ({ ...line, position }));
}

/** What a job's own row repeats of its lines, so that lists and the clock need not read them. */
export function summariseLines(
  { allocatedTechId }: Pick<JobRow, 'allocatedTechId'>,
  lines: LineRow[],
  helpers: string[] = [],
) {
  const others = lines.flatMap(({ techId }) => (techId && techId !== allocatedTechId ? techId : []));
  return {
    description: lines.map(({ description }) => description).join(', '),
    plannedMinutes: sum(lines.map(({ minutes }) => minutes)),
    sharedWith: toJson([...new Set([...others, ...helpers])]),
  };
}

/** Returns whether they differed from what was stored. */
export async function storeLines({ db }: Work, jobId: string, stored: LineRow[], lines: LineRow[]) {
  if (isDeepStrictEqual(stored, lines)) return false;
  if (stored.length > 0) await db.deleteFrom('jobLines').where('jobId', '=', jobId).execute();
  await db.insertInto('jobLines').values(lines).execute();
  return true;
}
