import { openStatuses, type Job } from '@workshop/core/api/jobs';
import type { WantedPrice } from '@workshop/core/api/price-requests';
import type { Work } from '../../platform/work';
import { presentJobs } from '../jobs/read';
import { selectWanted, toPriceRequest } from '../vhc/price-requests';

async function withJobs<Row extends { jobId: string }>(work: Work, rows: Row[]): Promise<[Row, Job][]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ jobId }) => jobId);
  const stored = await work.db.selectFrom('jobs').selectAll().where('id', 'in', ids).execute();
  const jobs = await presentJobs(work, stored);
  return rows.flatMap((row) =>
    jobs.filter(({ id }) => id === row.jobId).map((job): [Row, Job] => [row, job]),
  );
}

export async function wantedPrices(work: Work): Promise<WantedPrice[]> {
  const rows = await selectWanted(work)
    .leftJoin('users', 'users.id', 'jobs.allocatedTechId')
    .selectAll('priceRequests')
    .select(['vhcItems.label', 'users.displayName'])
    .orderBy('askedAt')
    .orderBy('priceRequests.id')
    .execute();
  return (await withJobs(work, rows)).map(([row, job]) => ({
    job,
    finding: row.label,
    technicianName: row.displayName,
    request: toPriceRequest(row),
  }));
}

export async function unavailableWork(work: Work) {
  const rows = await work.db
    .selectFrom('jobs')
    .innerJoin('partsRequests', 'partsRequests.jobId', 'jobs.id')
    .select(['partsRequests.id', 'jobId', 'partsRequests.description'])
    .where('dealershipId', '=', work.dealership.id)
    .where('jobs.status', 'in', openStatuses)
    .where('partsRequests.status', '=', 'not_in_stock')
    .orderBy('at')
    .execute();
  return (await withJobs(work, rows)).map(([{ id, description }, job]) => ({ id, job, description }));
}
