import { createTable, references, type Schema } from './schema';

export async function interruptions(db: Schema) {
  // The default marks the events that are already stored, without rewriting them.
  await db.schema
    .alterTable('clockEvents')
    .addColumn('yields', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();
  await db.schema
    .alterTable('jobs')
    .addColumn('pauses', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
  await db.schema
    .alterTable('jobs')
    .addColumn('postponed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await createTable(
    db,
    'clockInterruptions',
    { techId: references('users'), jobId: references('jobs'), eventId: 'text not null' },
    { primary: ['techId', 'jobId'] },
  );
}
