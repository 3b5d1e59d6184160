import { sql } from 'kysely';
import { indexAllCustomers } from '../customer-keys';
import type { Database } from '../database/open';
import { createTable, references, type Schema } from './schema';

export async function erasureAndGrowth(db: Schema) {
  await createTable(
    db,
    'customerKeys',
    { key: 'text not null', at: 'bigint not null', jobId: references('jobs') },
    { indexes: [['key', 'at'], ['jobId']] },
  );
  await indexAllCustomers(db as unknown as Database);
  await sql`create index jobs_number on jobs (lower("plannerRef"))`.execute(db);
  await sql`create index "pastJobs_number" on "pastJobs" (lower(reference))`.execute(db);
  await db.schema.alterTable('jobs').addColumn('erasureMarks', 'text').execute();
  await createTable(db, 'erasures', {
    id: 'text primary key',
    dealershipId: references('dealerships'),
    state: 'text not null',
  });

  await createTable(db, 'spentActions', { bucket: 'integer primary key', digests: 'text not null' });
  await createTable(
    db,
    'retention',
    { dealershipId: references('dealerships'), videoMonths: 'integer', feedPrunedTo: 'bigint' },
    { primary: ['dealershipId'] },
  );
  await sql`create index media_by_age on media ("dealershipId", kind, at, "sizeBytes")`.execute(db);
  await db.schema.alterTable('feedEntries').addColumn('readAt', 'bigint').execute();
  await db.schema.alterTable('plannerKeys').addColumn('readTo', 'bigint').execute();
  // Nothing says which keys have read the feed, so each that was ever used holds all of it until it next reads.
  await sql`update "plannerKeys" set "readTo" = 0 where "lastUsedAt" is not null`.execute(db);
}
