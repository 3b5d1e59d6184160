import { randomUUID } from 'node:crypto';
import type { Activity, ActivityList } from '@workshop/core/api/day';
import { defaultActivities } from '@workshop/core/day/activities';
import { fromJson, toJson } from '../../platform/database/columns';
import type { Request } from '../../platform/http/implement';
import { conflict, invalidField } from '../../platform/refusals';
import type { Work } from '../../platform/work';

export async function loadActivities({ db, dealership }: Work): Promise<ActivityList> {
  const row = await db
    .selectFrom('activityLists')
    .selectAll()
    .where('dealershipId', '=', dealership.id)
    .executeTakeFirst();
  if (!row) return { version: 0, items: defaultActivities, retired: [] };
  return { version: row.version, items: fromJson(row.items), retired: fromJson(row.retired) };
}

export async function everyActivity(work: Work): Promise<Activity[]> {
  const { items, retired } = await loadActivities(work);
  return [...items, ...retired];
}

/** A retired activity is still taken, since a phone may have clocked it while offline. */
export async function checkActivity(work: Work, key: string | undefined): Promise<string> {
  const known = (await everyActivity(work)).find((activity) => activity.key === key);
  if (!known) throw invalidField('activity', 'Choose one of the dealership’s activities');
  return known.key;
}

const changedMeanwhile = () =>
  conflict('activities_changed', 'Someone else has changed the activities. Bring in their changes first.');

export async function saveActivities(work: Work, given: Request<'saveActivities'>['body']) {
  const before = await loadActivities(work);
  if ((given.version ?? before.version) !== before.version) throw changedMeanwhile();
  const known = [...before.items, ...before.retired];
  const leftOutOf = (list: { key?: string }[]) =>
    known.filter(({ key }) => !list.some((item) => item.key === key));
  // An activity that comes back under its old name keeps its hours together.
  const formerKey = (name: string) =>
    leftOutOf(given.items).find((former) => former.name.toLowerCase() === name.toLowerCase())?.key;
  const items = given.items.map(({ key, name }) => ({ key: key ?? formerKey(name) ?? randomUUID(), name }));
  const list = { version: before.version + 1, items, retired: leftOutOf(items) };

  const row = { version: list.version, items: toJson(list.items), retired: toJson(list.retired) };
  const { numInsertedOrUpdatedRows } = await work.db
    .insertInto('activityLists')
    .values({ dealershipId: work.dealership.id, ...row })
    .onConflict((existing) =>
      existing.column('dealershipId').doUpdateSet(row).where('activityLists.version', '=', before.version),
    )
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) throw changedMeanwhile();
  work.changed('settings');
  return list;
}
