import { sql } from 'kysely';
import { createTable, references, type Schema } from './schema';

export async function workshopRecords(db: Schema) {
  for (const [table, column, type] of [
    ['parts', 'splitFrom', 'text'],
    ['parts', 'removedAt', 'bigint'],
    ['partsNotes', 'awaitsParts', 'integer not null default 0'],
    ['checklistItems', 'notApplicable', 'text'],
    ['jobs', 'mileageBefore', 'integer'],
  ] as const) {
    await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${sql.raw(type)}`.execute(db);
  }
  await sql`update "partsNotes" set "awaitsParts" = 1 where "readByParts" = 0`.execute(db);
  await sql`drop index "partsNotes_readByParts"`.execute(db);
  await sql`create index "partsNotes_awaitsParts" on "partsNotes" ("awaitsParts")`.execute(db);
  await createTable(
    db,
    'partReturns',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      partId: references('parts'),
      qty: 'double precision not null',
      status: 'text not null',
      at: 'bigint not null',
    },
    { indexes: [['jobId'], ['status']] },
  );
}
