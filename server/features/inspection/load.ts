import type { Vhc } from '@workshop/core/api/vhc-records';
import { notFound } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { loadReports } from '../reports/queries';
import { loadItems } from '../vhc/queries';
import { loadTyreSizes } from '../vhc/tyre-sizes';

export async function loadVhc(work: Work, jobId: string): Promise<Vhc> {
  const reports = await loadReports(work, jobId);
  const report = reports.at(-1);
  if (!report) throw notFound('A health check for that job');
  return {
    report,
    reports,
    items: await loadItems(work.db, jobId),
    tyreSizes: await loadTyreSizes(work, jobId),
  };
}
