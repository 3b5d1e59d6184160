import type { Json } from '../../platform/database/columns';
import type { Redactor } from '../../platform/redactor';
import type { AnswerCursor } from '../../platform/tables/privacy';
import type { Work } from '../../platform/work';

const ANSWERS_AT_ONCE = 500;
const ANY_ID = /"[\da-f-]{36}"/gi;

const hasClue = ({ clues }: Redactor, answer: string) =>
  /\P{ASCII}/u.test(answer) || clues.some((clue) => answer.toLowerCase().includes(clue));

/**
 * Redacts the next few of the answers that are kept for repeated actions: those about these jobs, or any if none are
 * named. Returns where it has got to, unless it has finished.
 */
export async function redactAnswers(
  { db, dealership }: Work,
  redactor: Redactor,
  { userId, id: after }: AnswerCursor = { userId: '', id: '' },
  jobIds?: string[],
): Promise<AnswerCursor | undefined> {
  const actions = await db
    .selectFrom('actions')
    .select(['id', 'answer'])
    .where('userId', '=', userId)
    .where('id', '>', after)
    .orderBy('id')
    .limit(ANSWERS_AT_ONCE)
    .execute();
  const wanted = jobIds && new Set(jobIds.map((id) => `"${id}"`));
  for (const { id, answer } of actions) {
    if (
      !answer ||
      !(wanted ? answer.match(ANY_ID)?.some((each) => wanted.has(each)) : hasClue(redactor, answer))
    )
      continue;
    const redacted = redactor.json(answer) as Json<unknown>;
    if (redacted !== answer)
      await db
        .updateTable('actions')
        .set({ answer: redacted })
        .where((row) => row.and({ userId, id }))
        .execute();
  }
  const last = actions[ANSWERS_AT_ONCE - 1];
  if (last) return { userId, id: last.id };
  const next = await db
    .selectFrom('users')
    .select('id')
    .where('dealershipId', '=', dealership.id)
    .where('id', '>', userId)
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return next && { userId: next.id, id: '' };
}
