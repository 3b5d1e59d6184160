import { hasLine, lineToResume } from '@workshop/core/clock/line-time';
import { fromJson } from '../../platform/database/columns';
import { compiledOnce } from '../../platform/database/compiled-once';
import { invalidField } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { presentLines } from '../jobs/lines';
import { lastIntervalBefore } from './replay';

const selectLineIds = compiledOnce((db, { jobId }: { jobId: string }) =>
  db.selectFrom('jobLines').select('id').where('jobId', '=', jobId),
);

export const noSuchLine = ({ plannerRef }: JobRow) =>
  invalidField('lineId', `Job ${plannerRef} has no such line`);

interface Start {
  techId: string;
  at: number;
  lineId?: string | null;
}

/** The line for time that starts at `at`: the one asked for if the job has it, else the one that was being worked. */
export async function lineToBook(
  work: Work,
  job: JobRow,
  { techId, at, lineId }: Start,
): Promise<string | null> {
  // Nearly every clock-on is settled by this one query.
  const planned = await selectLineIds(work.db, { jobId: job.id });
  const currentLines = fromJson(job.currentLines);
  const isPlanned = (id: string) => planned.some((line) => line.id === id);
  if (lineId && isPlanned(lineId)) return lineId;
  if (!lineId && planned.length < 2 && currentLines.every((current) => isPlanned(current.lineId)))
    return planned[0]?.id ?? null;

  const lines = (await presentLines(work, [job])).get(job.id);
  if (!lines) return null;
  if (lineId && hasLine(lines, lineId)) return lineId;
  const then = await lastIntervalBefore(work, techId, at + 1);
  if (then?.jobId === job.id && (then.endedAt ?? Infinity) > at) return then.lineId;
  return lineToResume({ currentLines, ...lines }, techId) ?? null;
}
