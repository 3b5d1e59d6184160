import { compiledOnce } from '../../platform/database/compiled-once';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';

const selectLines = compiledOnce((db, { jobId }: { jobId: string }) =>
  db.selectFrom('jobLines').select(['id', 'techId']).where('jobId', '=', jobId).orderBy('position'),
);

/** A technician's time goes to the first line that is theirs, or to the job's first if none is. */
export async function lineToBook({ db }: Work, job: JobRow, techId: string): Promise<string | null> {
  const lines = await selectLines(db, { jobId: job.id });
  const own = lines.find((line) => (line.techId ?? job.allocatedTechId) === techId);
  return (own ?? lines[0])?.id ?? null;
}
