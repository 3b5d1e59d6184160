import { createTable, references, type Schema } from './schema';

const owned = {
  id: 'text primary key',
  techId: references('users'),
  sequence: 'bigint not null',
  type: 'text not null',
  activity: 'text',
};

export async function workingDays(db: Schema) {
  await createTable(
    db,
    'dayEvents',
    {
      ...owned,
      at: 'bigint not null',
      deviceTime: 'bigint not null',
      received: 'bigint not null',
      flags: 'text not null',
    },
    { indexes: [['techId', 'at']] },
  );
  await createTable(
    db,
    'dayCorrections',
    {
      ...owned,
      dealershipId: references('dealerships'),
      startedAt: 'bigint not null',
      endedAt: 'bigint not null',
      wasAt: 'bigint',
      authorId: references('users'),
      note: 'text not null',
      madeAt: 'bigint not null',
    },
    { indexes: [['techId', 'startedAt'], ['dealershipId']] },
  );
  await createTable(db, 'activityLists', {
    dealershipId: `${references('dealerships')} primary key`,
    version: 'integer not null',
    items: 'text not null',
    retired: 'text not null',
  });
}
