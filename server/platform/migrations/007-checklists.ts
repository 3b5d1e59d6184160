import { createTable, mayReference, references, type Schema } from './schema';

export async function checklists(db: Schema) {
  await createTable(
    db,
    'checklistTemplates',
    {
      id: 'text not null',
      dealershipId: references('dealerships'),
      name: 'text not null',
      jobTypes: 'text not null',
      items: 'text not null',
    },
    { primary: ['dealershipId', 'id'] },
  );
  await createTable(
    db,
    'checklistItems',
    {
      jobId: references('jobs'),
      key: 'text not null',
      label: 'text not null',
      mandatory: 'integer not null',
      origin: 'text not null',
      position: 'integer not null',
      done: 'integer not null default 0',
      note: 'text',
      by: mayReference('users'),
      at: 'bigint',
      taps: "text not null default '{}'",
      removed: 'integer not null default 0',
    },
    { primary: ['jobId', 'key'] },
  );
}
