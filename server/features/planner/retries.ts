import { hash } from 'node:crypto';
import type { ImportKind } from '@workshop/core/api/imports';
import { toJson } from '../../platform/database/columns';
import type { Work } from '../../platform/work';
import { runsOf } from '../imports/runs';

/** Changes whenever something is changed in Admin that bears on how a file is read. */
export async function importSetup({ db, dealership }: Work): Promise<string> {
  const staff = await db
    .selectFrom('users')
    .selectAll()
    .where('dealershipId', '=', dealership.id)
    .orderBy('id')
    .execute();
  const matches = await db
    .selectFrom('importSettings')
    .selectAll()
    .where('dealershipId', '=', dealership.id)
    .where('headings', '!=', toJson([]))
    .orderBy('subject')
    .execute();
  const { dateOrder, currency } = dealership;
  const people = staff.map((user) => ({ ...user, passwordHash: null }));
  return hash('sha1', JSON.stringify([dateOrder, currency, people, matches]));
}

/** The files on Planner sync that were not wholly taken, and were last tried with other settings. Oldest first. */
export async function filesToRetry(work: Work) {
  const troubled = await work.db
    .selectFrom('watchedFiles')
    .innerJoin('importRuns', (run) =>
      run
        .onRef('importRuns.id', '=', 'runId')
        .onRef('importRuns.dealershipId', '=', 'watchedFiles.dealershipId'),
    )
    .select(['kind', 'fileName as name', 'version', 'runId', 'triedWith'])
    .where('watchedFiles.dealershipId', '=', work.dealership.id)
    .where('triedWith', 'is not', null)
    .orderBy('number')
    .execute();
  if (troubled.length === 0) return [];
  const setup = await importSetup(work);
  return troubled.filter(({ triedWith }) => triedWith !== setup);
}

/** Whether another import of that kind, by any way in, came after this run. */
export async function hasLaterRun(work: Work, kind: ImportKind, runId: string) {
  const latest = await runsOf(work)
    .select('id')
    .where('kind', '=', kind)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.id !== runId;
}
