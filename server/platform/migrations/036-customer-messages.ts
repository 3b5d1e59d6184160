import { sql } from 'kysely';
import { createTable, mayReference, references, type Schema } from './schema';

export async function customerMessages(db: Schema) {
  await createTable(
    db,
    'customerMessages',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      position: 'integer not null',
      dealershipId: references('dealerships'),
      reportId: 'text not null',
      kind: 'text not null',
      at: 'bigint not null',
      text: 'text not null',
      itemId: 'text',
      label: 'text',
      questionId: 'text',
      phone: 'text',
      outcome: 'text',
      userId: mayReference('users'),
      unanswered: 'integer not null',
      withdrawn: 'integer not null',
      email: 'text',
    },
    { unique: [['jobId', 'position']], indexes: [['unanswered', 'dealershipId']] },
  );
  await db.schema.alterTable('offers').addColumn('emailedAt', 'bigint').execute();
  await db.schema.alterTable('offers').addColumn('reminder', 'text').execute();
  // `email` held the state of a reminder, which was only ever queued after an e-mail that had gone.
  await sql`update offers set reminder = email, email = 'sent' where "remindedAt" is not null and email is not null`.execute(
    db,
  );
  await sql`update offers set "emailedAt" = "sentAt" where email = 'sent'`.execute(db);
}
