import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createTable, references, type Schema } from './schema';

/** A copy of the rule in `core`, which may grow while a released migration may not. */
const PLACEHOLDER =
  /^(TB[ACD]|TOBE(ADVISED|CONFIRMED)|NEW(CAR|VAN|VEH|VEHICLE|REG)?|NO(NE|REG|PLATE|VIN)|NA|NIL|NULL|(UN|NOT)REG(D|ISTERED)?|(UN|NOT)KNOWN|AWAITING(REG)?|PENDING|PDI|STOCK|0+|X+)$/;

interface SharedVehicle {
  id: string;
  dealershipId: string;
  registration: string;
}

/** The shared record holds whichever car was written last, so a job's own import is believed before it. */
async function giveOwnVehicle(db: Schema, shared: SharedVehicle, job: { id: string; plannerRef: string }) {
  const record = sql`"dealershipId" = ${shared.dealershipId} and kind = 'jobs' and key = ${job.plannerRef}`;
  const memory = await sql<{ fields: string }>`select fields from "importedRecords" where ${record}`.execute(
    db,
  );
  const imported = JSON.parse(memory.rows[0]?.fields ?? '{}') as Record<string, unknown>;
  const details = ['make', 'model', 'colour', 'year', 'fuelType', 'motExpiry', 'mileage'];
  const id = randomUUID();
  await sql`
    insert into vehicles (id, "dealershipId", registration, ${sql.join(details.map((name) => sql.id(name)))})
    select ${id}, "dealershipId", '', ${sql.join(details.map((name) => sql`coalesce(${imported[name] ?? null}, ${sql.id(name)})`))}
    from vehicles where id = ${shared.id}`.execute(db);
  await sql`update jobs set "vehicleId" = ${id} where id = ${job.id}`.execute(db);
  if (imported.registration !== shared.registration) return;
  const fields = JSON.stringify({ ...imported, registration: '' });
  await sql`update "importedRecords" set fields = ${fields} where ${record}`.execute(db);
}

async function splitSharedVehicles(db: Schema) {
  const all = await sql<SharedVehicle>`select id, "dealershipId", registration from vehicles`.execute(db);
  for (const shared of all.rows.filter(({ registration }) => PLACEHOLDER.test(registration))) {
    const jobs = await sql<{ id: string; plannerRef: string }>`
      select id, "plannerRef" from jobs where "vehicleId" = ${shared.id}`.execute(db);
    if (jobs.rows.length > 1) for (const job of jobs.rows) await giveOwnVehicle(db, shared, job);
    await sql`update vehicles set registration = '' where id = ${shared.id}`.execute(db);
  }
}

export async function vehicleIdentity(db: Schema) {
  await db.schema.alterTable('vehicles').addColumn('vin', 'text').execute();
  await db.schema.alterTable('vehicles').addColumn('plateSeenOn', 'text').execute();
  await db.schema.dropIndex('vehicles_dealershipId_registration').execute();
  await sql`create unique index vehicles_plate on vehicles ("dealershipId", registration) where registration <> ''`.execute(
    db,
  );
  await sql`create unique index vehicles_vin on vehicles ("dealershipId", vin) where vin is not null`.execute(
    db,
  );
  await createTable(
    db,
    'formerPlates',
    {
      dealershipId: references('dealerships'),
      registration: 'text not null',
      vehicleId: references('vehicles'),
      until: 'text not null',
    },
    { indexes: [['dealershipId', 'registration'], ['vehicleId']] },
  );
  await splitSharedVehicles(db);
}
