import { sql } from 'kysely';
import type { Schema } from './schema';

export async function declines(db: Schema) {
  await db.schema.alterTable('offers').addColumn('orderNumber', 'text').execute();
  const findings = db.schema.alterTable('offeredFindings');
  await findings.addColumn('declineReason', 'text').execute();
  await findings.addColumn('remindOn', 'text').execute();
  await findings.addColumn('remindedAt', 'bigint').execute();
  await sql`create index "offeredFindings_remindOn" on "offeredFindings" ("dealershipId", "remindOn")
    where "remindOn" is not null`.execute(db);
}
