import { sql } from 'kysely';
import type { Schema } from './schema';

/** Indexes that keep lists, searches and erasures as quick after years as on the first day. */
export async function longHistory(db: Schema) {
  await db.schema.dropIndex('feedEntries_dealershipId_position').execute();
  const indexes = {
    feedEntries_in_order: '"feedEntries" ("dealershipId", position, at, sequence)',
    feedEntries_jobId: '"feedEntries" ("jobId")',
    offeredFindings_unsold: `"offeredFindings" ("dealershipId", status, "offeredAt") where decision <> 'approved'`,
    clockEvents_with_note: '"clockEvents" ("jobId") where note is not null',
    followUps_open: '"followUps" ("jobId") where outcome is null',
    vehicles_vin_ending: 'vehicles ("dealershipId", substr(vin, length(vin) - 4), vin) where vin is not null',
  };
  for (const [name, on] of Object.entries(indexes))
    await sql`create index ${sql.id(name)} on ${sql.raw(on)}`.execute(db);
}
