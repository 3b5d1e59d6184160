import type { Vhc } from '@workshop/core/api/vhc-records';
import { notFound } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { loadReports, withCheck } from '../reports/queries';
import { loadTyreSizes } from '../vhc/tyre-sizes';

export async function loadVhc(work: Work, jobId: string): Promise<Vhc> {
  const reports = await loadReports(work, jobId);
  const report = reports.at(-1);
  if (!report) throw notFound('A health check for that job');
  return { ...(await withCheck(work.db, { report, reports })), tyreSizes: await loadTyreSizes(work, jobId) };
}
