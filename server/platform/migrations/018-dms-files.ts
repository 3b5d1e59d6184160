import { sql } from 'kysely';
import type { Schema } from './schema';

export async function dmsFiles(db: Schema) {
  for (const [table, column, type] of [
    ['dealerships', 'dateOrder', "text not null default 'unset'"],
    ['menuItems', 'priceOnRequest', 'integer not null default 0'],
    ['stockItems', 'bareKey', 'text'],
    ['parts', 'feedEntryId', 'text'],
    ['watchedFiles', 'runId', 'text'],
    ['watchedFiles', 'triedWith', 'text'],
    ['watchedFiles', 'superseded', 'integer not null default 0'],
  ] as const) {
    await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${sql.raw(type)}`.execute(db);
  }
  await sql`create index "stockItems_bareKey" on "stockItems" ("dealershipId", "bareKey") where "bareKey" is not null`.execute(
    db,
  );
  await sql`create index "parts_partKey_issuedAt" on parts ("partKey", "issuedAt")`.execute(db);
  await keepDecimalPoints(db);
}

/** The rule as it stood for this migration, which must not follow later changes to `core`. */
const keyWithPoints = (partNumber: string) =>
  partNumber.replace(/\d+(?:[.,]\d+)*|\D+/g, (run) =>
    /^\d+[.,]\d+$/.test(run) ? run.replace(',', '.') : run.toUpperCase().replace(/[^\p{L}\p{N}]/gu, ''),
  );

/** No old key has a point, so a new one cannot clash with it. */
async function keepDecimalPoints(db: Schema) {
  const punctuated = sql`("partNumber" like '%.%' or "partNumber" like '%,%')`;
  const stock = await sql<{ dealershipId: string; partKey: string; partNumber: string }>`
    select "dealershipId", "partKey", "partNumber" from "stockItems" where ${punctuated}`.execute(db);
  for (const { dealershipId, partKey, partNumber } of stock.rows) {
    const key = keyWithPoints(partNumber);
    if (key === partKey) continue;
    await sql`update "stockItems" set "partKey" = ${key}, "bareKey" = ${partKey}
      where "dealershipId" = ${dealershipId} and "partKey" = ${partKey}`.execute(db);
    await sql`update "importedRecords" set key = ${key}
      where "dealershipId" = ${dealershipId} and kind = 'stock' and key = ${partKey}`.execute(db);
  }
  const onJobs = await sql<{
    id: string;
    partNumber: string;
  }>`select id, "partNumber" from parts where ${punctuated}`.execute(db);
  for (const { id, partNumber } of onJobs.rows) {
    await sql`update parts set "partKey" = ${keyWithPoints(partNumber)} where id = ${id}`.execute(db);
  }
}
