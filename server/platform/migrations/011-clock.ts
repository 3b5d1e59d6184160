import { sql } from 'kysely';
import { createTable, mayReference, references, type Schema } from './schema';

const owned = {
  id: 'text primary key',
  techId: references('users'),
  jobId: references('jobs'),
  sequence: 'bigint not null',
};

/** Indexes only the few rows that have this column set, so that other writes do not pay for it. */
const indexWhereSet = (db: Schema, table: string, on: string, column: string) =>
  db.schema
    .createIndex(`${table}_with_${column}`)
    .on(table)
    .column(on)
    .where(sql.ref(column), 'is not', null)
    .execute();

export async function clock(db: Schema) {
  await createTable(db, 'technicianClocks', {
    techId: `${references('users')} primary key`,
    sequence: 'bigint not null',
    newestAt: 'bigint not null',
    correctedUntil: 'bigint not null',
    lastTaps: 'text not null',
  });
  await createTable(
    db,
    'clockEvents',
    {
      ...owned,
      type: 'text not null',
      reason: 'text',
      leavesJobId: 'text',
      at: 'bigint not null',
      deviceTime: 'bigint not null',
      received: 'bigint not null',
      source: 'text not null',
      flags: 'text not null',
      authorId: mayReference('users'),
      note: 'text',
    },
    { indexes: [['techId', 'at']] },
  );
  await indexWhereSet(db, 'clockEvents', 'jobId', 'authorId');
  await createTable(
    db,
    'clockCorrections',
    {
      ...owned,
      wasStartedAt: 'bigint',
      wasEndedAt: 'bigint',
      startedAt: 'bigint not null',
      endedAt: 'bigint not null',
      stop: 'text not null',
      reachesTo: 'bigint not null',
      authorId: references('users'),
      note: 'text not null',
      madeAt: 'bigint not null',
    },
    { indexes: [['techId', 'reachesTo'], ['jobId']] },
  );
  await createTable(
    db,
    'clockIntervals',
    {
      ...owned,
      dealershipId: references('dealerships'),
      startedAt: 'bigint not null',
      endedAt: 'bigint',
      stop: 'text',
      flags: 'text',
      corrected: 'integer not null',
    },
    { indexes: [['techId', 'startedAt', 'sequence'], ['jobId']] },
  );
  await indexWhereSet(db, 'clockIntervals', 'dealershipId', 'flags');
}
