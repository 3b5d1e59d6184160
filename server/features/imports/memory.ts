import { fromJson, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import type { Keyed } from './kind';
import type { ChosenHeadings } from './table/headings';

/** Makes other servers' work on this subject wait until the commit. Returns its remembered headings. */
export async function lockSubject({ db, dealership }: Work, subject: string): Promise<ChosenHeadings> {
  const { headings } = await db
    .insertInto('importSettings')
    .values({ dealershipId: dealership.id, subject })
    .onConflict((existing) => existing.columns(['dealershipId', 'subject']).doUpdateSet({ subject }))
    .returning('headings')
    .executeTakeFirstOrThrow();
  return fromJson(headings);
}

/** What was last imported for each of these records. */
export async function recall<Values extends object>({ db, dealership }: Work, kind: string, keys: string[]) {
  const rows = await db
    .selectFrom('importedRecords')
    .select(['key', 'fields'])
    .where('dealershipId', '=', dealership.id)
    .where('kind', '=', kind)
    .where('key', 'in', keys)
    .execute();
  return new Map(rows.map(({ key, fields }) => [key, fromJson(fields) as Values]));
}

/** A job that is given another number is no longer the one that the planner sent under this one. */
export const forgetImportedJob = ({ db, dealership }: Work, { plannerRef }: Pick<JobRow, 'plannerRef'>) =>
  db
    .deleteFrom('importedRecords')
    .where((record) => record.and({ dealershipId: dealership.id, kind: 'jobs', key: plannerRef }))
    .execute();

/** A blank that was always blank is no change, so it never wipes what somebody typed in the app. */
export function changesSince<Values extends object>(last: Partial<Values>, stated: Values): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const name in stated) {
    if (stated[name] !== undefined && stated[name] !== (last[name] ?? null)) changed[name] = stated[name];
  }
  return changed;
}

export async function remember({ db, dealership }: Work, kind: string, records: Keyed<object>[]) {
  if (records.length === 0) return;
  await db
    .insertInto('importedRecords')
    .values(
      records.map(({ key, values }) => ({ dealershipId: dealership.id, kind, key, fields: toJson(values) })),
    )
    .onConflict((existing) =>
      existing
        .columns(['dealershipId', 'kind', 'key'])
        .doUpdateSet((row) => ({ fields: row.ref('excluded.fields') })),
    )
    .execute();
}

/** Part of erasing a customer: the copy of their details that is kept to spot the planner's changes. */
export async function forgetImportedCustomer(work: Work, { plannerRef }: Pick<JobRow, 'plannerRef'>) {
  const last = (await recall(work, 'jobs', [plannerRef])).get(plannerRef);
  if (!last) return;
  const values = { ...last, customerFirstName: undefined, customerContact: undefined };
  await remember(work, 'jobs', [{ key: plannerRef, values }]);
}
