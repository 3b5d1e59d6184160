import { sql } from 'kysely';
import { createTable, references, type Schema } from './schema';

const COLUMNS = {
  version: 'integer not null default 1',
  linkVersion: 'integer not null default 1',
  openedVersion: 'integer not null default 0',
  changes: "text not null default '[]'",
  updating: "text not null default '[]'",
  removedFiles: "text not null default '[]'",
  amendedAt: 'bigint',
};

export async function offerVersions(db: Schema) {
  for (const [column, type] of Object.entries(COLUMNS)) {
    await sql`alter table offers add column ${sql.id(column)} ${sql.raw(type)}`.execute(db);
  }
  await sql`update offers set "openedVersion" = 1 where "openedAt" is not null`.execute(db);
  await sql`create index "offers_dealershipId_amendedAt" on offers ("dealershipId", "amendedAt")`.execute(db);
  await createTable(
    db,
    'replacedOffers',
    {
      reportId: references('vhcReports'),
      version: 'integer not null',
      jobId: references('jobs'),
      content: 'text not null',
      videoId: 'text',
      replacedAt: 'bigint not null',
    },
    { primary: ['reportId', 'version'], indexes: [['jobId']] },
  );
}
