import { randomUUID } from 'node:crypto';
import type { CustomerMessage } from '@workshop/core/api/customer-messages';
import { toIso } from '@workshop/core/time/calendar';
import { toFlag } from '../../platform/database/columns';
import type { Database } from '../../platform/database/open';
import { conflict } from '../../platform/refusals';
import type { MessageRow } from '../../platform/tables/customer-messages';
import type { Work } from '../../platform/work';

/** Each job's are oldest first. */
export const messagesOf = (db: Database, jobIds: string[]) =>
  db
    .selectFrom('customerMessages')
    .leftJoin('users', 'users.id', 'customerMessages.userId')
    .selectAll('customerMessages')
    .select('users.displayName as staffName')
    .where('jobId', 'in', jobIds)
    .orderBy('position')
    .execute();

export const jobsWithQuestions = ({ db, dealership }: Work) =>
  db
    .selectFrom('customerMessages')
    .select('jobId')
    .where('unanswered', '=', 1)
    .where('dealershipId', '=', dealership.id);

export const findMessage = (db: Database, { jobId, id }: Pick<MessageRow, 'jobId' | 'id'>) =>
  db
    .selectFrom('customerMessages')
    .selectAll()
    .where('jobId', '=', jobId)
    .where('id', '=', id)
    .executeTakeFirst();

export const toMessage = (row: MessageRow & Pick<CustomerMessage, 'staffName'>): CustomerMessage => ({
  ...row,
  at: toIso(row.at),
  unanswered: row.unanswered === 1,
  withdrawn: row.withdrawn === 1,
});

type NewMessage = Pick<MessageRow, 'jobId' | 'reportId' | 'kind' | 'text'> & Partial<MessageRow>;

/** Says whether it was added, which a repeat of its id is not. The job must be locked. */
export async function addMessage(
  { db, dealership, now }: Work,
  { id = randomUUID(), ...message }: NewMessage,
) {
  const position = db
    .selectFrom('customerMessages')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('jobId', '=', message.jobId);
  const unanswered = toFlag(message.kind === 'question');
  const added = await db
    .insertInto('customerMessages')
    .values({ id, position, unanswered, withdrawn: 0, dealershipId: dealership.id, at: now, ...message })
    .onConflict((repeat) => repeat.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) return true;
  if ((await findMessage(db, { jobId: message.jobId, id }))?.kind === message.kind) return false;
  throw conflict('id_taken', 'That id belongs to another record.');
}

export const changeMessages = (db: Database, jobId: string, changes: Partial<MessageRow>) =>
  db.updateTable('customerMessages').set(changes).where('jobId', '=', jobId);

export const clearCallRequests = (db: Database, jobId: string) =>
  db.updateTable('offers').set({ callRequestedAt: null }).where('jobId', '=', jobId).execute();
