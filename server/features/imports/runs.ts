import type { ImportResult, ImportRun } from '@workshop/core/api/imports';
import { DAY, toIso } from '@workshop/core/time/calendar';
import { fromJson, toJson } from '../../platform/database/columns';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';

type RunRow = Tables['importRuns'];
type RunName = Pick<RunRow, 'id' | 'kind' | 'source' | 'fileName'>;

/** Clean and troubled runs are counted apart, so that a busy planner cannot push a problem out of sight. */
const RUNS_KEPT = 10;

export const presentRun = (row: RunRow): ImportRun => ({
  ...row,
  startedAt: toIso(row.startedAt),
  result: row.result && fromJson(row.result),
});

export const runsOf = ({ db, dealership }: Work) =>
  db.selectFrom('importRuns').where('dealershipId', '=', dealership.id);

export async function openRun(work: Work, name: RunName) {
  const { last } = await runsOf(work)
    .select((run) => run.fn.max('number').as('last'))
    .executeTakeFirstOrThrow();
  const run = {
    ...name,
    dealershipId: work.dealership.id,
    startedAt: work.now,
    number: (last ?? 0) + 1,
    state: 'running',
    rowsDone: 0,
    rowCount: null,
    result: null,
    failure: null,
  } as const;
  await work.db
    .insertInto('importRuns')
    .values(run)
    .onConflict((existing) => existing.columns(['dealershipId', 'id']).doUpdateSet(run))
    .execute();
}

export async function updateRun({ db, dealership }: Work, id: string, changes: Partial<RunRow>) {
  await db
    .updateTable('importRuns')
    .set(changes)
    .where('dealershipId', '=', dealership.id)
    .where('id', '=', id)
    .execute();
}

const deletion = ({ db, dealership }: Work) =>
  db.deleteFrom('importRuns').where('dealershipId', '=', dealership.id);

export const discardRun = (work: Work, id: string) => deletion(work).where('id', '=', id).execute();

export async function closeRun(work: Work, { id, kind, source }: RunName, end: ImportResult | string) {
  const state = typeof end === 'string' || end.rejectedRows > 0 ? 'troubled' : 'clean';
  await updateRun(
    work,
    id,
    typeof end === 'string' ? { state, failure: end } : { state, result: toJson(end) },
  );

  const alike = { kind, source, state } as const;
  const newest = runsOf(work)
    .select('id')
    .where((run) => run.and(alike))
    .orderBy('number', 'desc')
    .limit(RUNS_KEPT);
  await deletion(work)
    .where((run) => run.and(alike))
    .where('id', 'not in', newest)
    .execute();
  await deletion(work)
    .where('state', '=', 'running')
    .where('startedAt', '<', work.now - DAY)
    .execute();
}
