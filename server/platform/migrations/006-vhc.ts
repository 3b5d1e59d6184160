import { createTable, mayReference, references, type Schema } from './schema';

export async function vhc(db: Schema) {
  await createTable(
    db,
    'vhcTemplates',
    {
      id: 'text primary key',
      dealershipId: references('dealerships'),
      version: 'integer not null',
      items: 'text not null',
    },
    { unique: [['dealershipId', 'version']] },
  );
  await createTable(
    db,
    'vhcItems',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      templateId: mayReference('vhcTemplates'),
      key: 'text',
      position: 'integer not null',
      group: 'text not null',
      label: 'text not null',
      status: "text not null default 'unset'",
      note: 'text',
      value: 'double precision',
      unit: 'text',
      readings: 'text',
      priceRequest: 'text',
      priceRequestedAt: 'bigint',
      changedAfter: 'text',
      customerDecision: "text not null default 'pending'",
      taps: 'text',
    },
    { unique: [['jobId', 'key']] },
  );
  await createTable(
    db,
    'quoteLines',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      vhcItemId: `${references('vhcItems')} on delete cascade`,
      menuItemId: 'text',
      position: 'integer not null',
      name: 'text not null',
      priceTotal: 'bigint not null',
      vat: 'bigint not null',
      priceShown: 'bigint',
      labourMinutes: 'integer not null',
      needsParts: 'integer not null',
      decision: "text not null default 'pending'",
    },
    { indexes: [['jobId'], ['vhcItemId']] },
  );
  await createTable(
    db,
    'vhcReports',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      dealershipId: references('dealerships'),
      sequence: 'integer not null',
      state: "text not null default 'draft'",
      sendBackNote: 'text',
      readyAt: 'bigint',
      heldRevision: 'integer',
      heldBy: 'text',
      setback: 'text',
      createdAt: 'bigint not null',
    },
    { unique: [['jobId', 'sequence']], indexes: [['dealershipId', 'state']] },
  );
}
