import { createTable, references, type Schema } from './schema';

export async function restores(db: Schema) {
  await createTable(
    db,
    'restores',
    {
      dealershipId: references('dealerships'),
      restoredAt: 'bigint not null',
      backupTakenAt: 'bigint not null',
      feedEndsAt: 'bigint not null',
      closedAt: 'bigint',
    },
    { primary: ['dealershipId', 'restoredAt'] },
  );
  await createTable(
    db,
    'restoreHolds',
    { id: 'text primary key', dealershipId: references('dealerships') },
    { indexes: [['dealershipId']] },
  );
}
