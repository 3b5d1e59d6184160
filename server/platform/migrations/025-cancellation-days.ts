import { sql } from 'kysely';
import type { Schema } from './schema';

export async function cancellationDays(db: Schema) {
  await sql`alter table jobs add column "cancelledOn" text`.execute(db);
  await sql`create index "jobs_cancelledOn" on jobs ("dealershipId", "cancelledOn") where "cancelledOn" is not null`.execute(
    db,
  );
}
