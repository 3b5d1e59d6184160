import { ALREADY_APPLIED } from '@workshop/core/api/answer';
import { fromJson, toJson } from '../database/columns';
import { conflict } from '../refusals';
import { isSpent } from '../spent-actions';
import type { Work } from '../work';

/** Applies a queued write and records it in the same transaction, so a repeat changes nothing and gets the first answer. */
export async function applyOnce(
  { db, now }: Work,
  action: { userId: string; id: string; route: string },
  apply: () => Promise<unknown>,
): Promise<unknown> {
  const key = { userId: action.userId, id: action.id };
  // Inserting first makes a simultaneous repeat wait here until this one commits.
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('actions')
    .values({ ...action, at: now })
    .onConflict((existing) => existing.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) {
    if (await isSpent(db, key))
      throw conflict(ALREADY_APPLIED, 'This was saved weeks ago, so it has not been done again.');
    const answer = await apply();
    await db
      .updateTable('actions')
      .set({ answer: toJson(answer) })
      .where((row) => row.and(key))
      .execute();
    return answer;
  }
  const first = await db
    .selectFrom('actions')
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirstOrThrow();
  if (first.route !== action.route || first.answer === null) {
    throw conflict('action_id_used', 'That action id has already been used. Use a new one for each action.');
  }
  return fromJson(first.answer);
}
