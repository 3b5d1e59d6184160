import type { ChecklistEdit, ChecklistItem } from '@workshop/core/api/checklist';
import { mayNotApply, outcomeOf } from '@workshop/core/jobs/checklist';
import { toIsoOrNull } from '@workshop/core/time/calendar';
import { laterTapWins } from '@workshop/core/time/taps';
import type { Selectable } from 'kysely';
import { fromJson, toFlag, toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';

/** Leaves room for the longest template, so that added items stay last when the template changes. */
const FIRST_ADDED_POSITION = 1000;

const present = (row: Selectable<Tables['checklistItems']>): ChecklistItem => ({
  ...row,
  mandatory: row.mandatory === 1,
  done: row.done === 1,
  at: toIsoOrNull(row.at),
});

export async function loadChecklist({ db }: Work, jobId: string): Promise<ChecklistItem[]> {
  const query = db
    .selectFrom('checklistItems')
    .selectAll()
    .where('jobId', '=', jobId)
    .where('removed', '=', 0);
  return (await query.orderBy('position').orderBy('key').execute()).map(present);
}

/** Adds an item for this job alone, or brings back the one with this key. The job must be locked. */
export async function addChecklistItem(
  { db }: Work,
  item: Pick<ChecklistItem, 'jobId' | 'key' | 'label' | 'mandatory' | 'origin'>,
) {
  const { jobId, key, label, mandatory, origin } = item;
  const { count } = await db
    .selectFrom('checklistItems')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('jobId', '=', jobId)
    .executeTakeFirstOrThrow();
  const row = await db
    .insertInto('checklistItems')
    .values({
      jobId,
      key,
      label,
      origin,
      mandatory: toFlag(mandatory),
      position: FIRST_ADDED_POSITION + count,
    })
    .onConflict((existing) => existing.columns(['jobId', 'key']).doUpdateSet({ removed: 0 }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return present(row);
}

/** Says whether there was such an item. */
export async function removeChecklistItem(
  { db }: Work,
  item: Pick<ChecklistItem, 'jobId' | 'key' | 'origin'>,
) {
  const removed = await db
    .updateTable('checklistItems')
    .set({ removed: 1 })
    .where((row) => row.and(item))
    .returning('key')
    .execute();
  return removed.length > 0;
}

export async function tickChecklistItem(
  { db, user, tappedAt }: UserWork,
  item: Pick<ChecklistItem, 'jobId' | 'key'>,
  edit: ChecklistEdit,
) {
  if (edit.done && edit.notApplicable)
    throw invalidField('notApplicable', 'An item cannot be both done and not applicable.');
  const row = await db
    .selectFrom('checklistItems')
    .selectAll()
    .where((each) => each.and(item))
    .executeTakeFirst();
  if (!row) throw notFound('That checklist item');
  if (edit.notApplicable && !mayNotApply(row))
    throw conflict('approved_work', 'The customer approved this work. Ask a controller to cancel it.');
  const { changes, taps } = laterTapWins(
    { done: outcomeOf(edit), note: edit.note },
    fromJson(row.taps),
    tappedAt,
  );
  const { done: outcome, note } = changes;
  const changed = await db
    .updateTable('checklistItems')
    .set({
      taps: toJson(taps),
      ...(note !== undefined && { note: note || null }),
      ...(outcome && { ...outcome, done: toFlag(outcome.done) }),
      ...((outcome || row.at === null) && { by: user.id, at: tappedAt }),
      // Work done is a fact, even if the item left the template while the phone was offline.
      ...((outcome?.done || note) && row.origin !== 'approved' && { removed: 0 as const }),
    })
    .where((each) => each.and(item))
    .returningAll()
    .executeTakeFirstOrThrow();
  return present(changed);
}
