import { createTable, references, type Schema } from './schema';

export async function imports(db: Schema) {
  const dealershipId = references('dealerships');
  await createTable(
    db,
    'importSettings',
    { dealershipId, subject: 'text not null', headings: "text not null default '[]'" },
    { primary: ['dealershipId', 'subject'] },
  );
  await createTable(
    db,
    'importedRecords',
    { dealershipId, kind: 'text not null', key: 'text not null', fields: 'text not null' },
    { primary: ['dealershipId', 'kind', 'key'] },
  );
  await createTable(
    db,
    'importRuns',
    {
      dealershipId,
      id: 'text not null',
      kind: 'text not null',
      source: 'text not null',
      fileName: 'text not null',
      startedAt: 'bigint not null',
      number: 'bigint not null',
      rowsDone: 'integer not null',
      rowCount: 'integer',
      state: 'text not null',
      result: 'text',
      failure: 'text',
    },
    { primary: ['dealershipId', 'id'] },
  );
  await createTable(
    db,
    'plannerKeys',
    {
      id: 'text primary key',
      dealershipId,
      name: 'text not null',
      hash: 'text not null',
      ending: 'text not null',
      createdAt: 'bigint not null',
      lastUsedAt: 'bigint',
    },
    { unique: [['hash']] },
  );
  await createTable(
    db,
    'watchedFiles',
    { dealershipId, path: 'text not null', version: 'text not null', waiting: 'integer not null' },
    { primary: ['dealershipId', 'path'] },
  );
  await createTable(db, 'vehicleTaps', {
    vehicleId: 'text primary key references vehicles (id)',
    taps: 'text not null',
  });
  await createTable(db, 'pastJobs', {
    jobId: 'text primary key references jobs (id)',
    reference: 'text not null',
    findings: 'text not null',
  });
}
