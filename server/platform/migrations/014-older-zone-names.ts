import { sql } from 'kysely';
import type { Schema } from './schema';

/** An older phone cannot tell the day in a zone that was named after its system was made. */
export async function olderZoneNames(db: Schema) {
  for (const [newer, older] of [
    ['America/Ciudad_Juarez', 'America/Denver'],
    ['America/Coyhaique', 'America/Punta_Arenas'],
    ['America/Nuuk', 'America/Godthab'],
    ['Europe/Kyiv', 'Europe/Kiev'],
    ['Pacific/Kanton', 'Pacific/Enderbury'],
  ]) {
    await sql`update dealerships set "timeZone" = ${older} where "timeZone" = ${newer}`.execute(db);
  }
}
