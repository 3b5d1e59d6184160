import { ERASED } from '../../platform/redactor';
import type { Work } from '../../platform/work';
import { changeMessages, messagesOf } from '../reports/messages';

/** A customer's own words can say anything about them, so they go whole. Returns the numbers that they gave. */
export async function eraseMessages({ db }: Work, jobId: string): Promise<string[]> {
  const messages = await messagesOf(db, [jobId]);
  if (messages.length === 0) return [];
  await changeMessages(db, jobId, { text: ERASED, phone: null })
    .where('kind', 'in', ['question', 'call_request'])
    .execute();
  await db
    .updateTable('reportEvents')
    .set({ detail: ERASED })
    .where('reportId', 'in', [...new Set(messages.map(({ reportId }) => reportId))])
    .where('kind', '=', 'asked')
    .execute();
  return messages.flatMap(({ phone }) => phone ?? []);
}
