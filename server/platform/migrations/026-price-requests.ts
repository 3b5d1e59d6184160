import { sql } from 'kysely';
import { createTable, references, type Schema } from './schema';

/** Each item's one request becomes a record, which takes the item's id. */
export async function priceRequests(db: Schema) {
  await createTable(
    db,
    'priceRequests',
    {
      id: 'text primary key',
      dealershipId: references('dealerships'),
      jobId: references('jobs'),
      vhcItemId: `${references('vhcItems')} on delete cascade`,
      note: 'text not null',
      labourMinutes: 'integer',
      state: "text not null default 'waiting'",
      askedAt: 'bigint not null',
      part: 'text',
      partsPrice: 'bigint',
      availableOn: 'text',
      answeredAt: 'bigint',
      lineId: 'text',
      reason: 'text',
      closedAt: 'bigint',
    },
    { indexes: [['jobId'], ['vhcItemId'], ['dealershipId', 'state', 'closedAt']] },
  );
  await sql`insert into "priceRequests" (id, "dealershipId", "jobId", "vhcItemId", note, "askedAt")
    select item.id, jobs."dealershipId", jobs.id, item.id, "priceRequest", coalesce("priceRequestedAt", jobs."createdAt")
    from "vhcItems" as item join jobs on jobs.id = item."jobId" where "priceRequest" is not null`.execute(db);
  for (const column of ['priceRequest', 'priceRequestedAt'])
    await db.schema.alterTable('vhcItems').dropColumn(column).execute();
  await db.schema.alterTable('dealerships').addColumn('labourRate', 'bigint').execute();
}
