import { sql } from 'kysely';
import { createTable, mayReference, references, type Schema } from './schema';

export async function menuAndChecks(db: Schema) {
  await sql`alter table "menuItems" add column fuels text not null default '[]'`.execute(db);
  await sql`alter table "menuItems" add column includes text not null default '[]'`.execute(db);
  await sql`alter table "menuItems" add column "oncePerJob" integer not null default 0`.execute(db);
  await sql`alter table "vhcItems" add column "keptNote" text`.execute(db);
  await createTable(
    db,
    'droppedVhcItems',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      templateId: mayReference('vhcTemplates'),
      key: 'text',
      position: 'integer not null',
      group: 'text not null',
      label: 'text not null',
      unit: 'text',
    },
    { indexes: [['jobId']] },
  );
}
