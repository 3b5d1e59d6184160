import { sql } from 'kysely';
import type { Schema } from './schema';

export async function menuOverlaps(db: Schema) {
  await sql`alter table "menuItems" add column fuels text not null default '[]'`.execute(db);
  await sql`alter table "menuItems" add column includes text not null default '[]'`.execute(db);
  await sql`alter table "menuItems" add column "oncePerJob" integer not null default 0`.execute(db);
}
