import { randomUUID } from 'node:crypto';
import { openStatuses } from '@workshop/core/api/jobs';
import { isPriceList, type Aspect, type Topic } from '@workshop/core/api/route';
import { compiledOnce } from './database/compiled-once';
import type { Database } from './database/open';
import type { Announcement } from './live';

/** What one transaction has changed. */
export interface Changes {
  jobIds: Set<string>;
  topics: Set<Topic>;
  aspect?: Aspect;
}

type News = Omit<Announcement, 'dealershipId' | 'sessionId'>;

/** A job and those of its vehicle whose history may show it, with everyone who may have one of them open. */
const selectFollowers = compiledOnce((db, { id }: { id: string }) =>
  db
    .selectFrom('jobs as changed')
    .innerJoin('jobs', 'jobs.vehicleId', 'changed.vehicleId')
    .leftJoin('allocations', 'allocations.jobId', 'jobs.id')
    .select(['jobs.id', 'techId'])
    .where('changed.id', '=', id)
    .where(({ or, eb, ref }) =>
      or([eb('jobs.plannedDate', '>=', ref('changed.plannedDate')), eb('jobs.status', 'in', openStatuses)]),
    ),
);

async function newsOfJob(db: Database, id: string, aspect?: Aspect): Promise<News[]> {
  const followers = await selectFollowers(db, { id });
  return [...new Set([id, ...followers.map((job) => job.id)])].map((jobId) => ({
    topic: 'job',
    jobId,
    aspect: jobId === id ? aspect : 'history',
    techIds: followers.flatMap((job) => (job.id === jobId && job.techId) || []),
  }));
}

export async function menuVersion(db: Database, dealershipId: string) {
  const query = db.selectFrom('menuVersions').select('version').where('dealershipId', '=', dealershipId);
  return (await query.executeTakeFirst())?.version;
}

/** A transaction's last step. Gives what to announce once it has committed. */
export async function recordChanges(db: Database, dealershipId: string, changes: Changes): Promise<News[]> {
  const news = [...changes.topics].map((topic): News => ({ topic }));
  for (const id of changes.jobIds) news.push(...(await newsOfJob(db, id, changes.aspect)));
  if ([...changes.topics].some(isPriceList)) {
    const version = randomUUID();
    await db
      .insertInto('menuVersions')
      .values({ dealershipId, version })
      .onConflict((existing) => existing.column('dealershipId').doUpdateSet({ version }))
      .execute();
  }
  return news;
}
