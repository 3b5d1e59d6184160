import type { Schema } from './schema';

export async function readyTimes(db: Schema) {
  const jobs = db.schema.alterTable('jobs');
  await jobs.addColumn('confirmedReadyAt', 'bigint').execute();
  await jobs.addColumn('timeRequests', 'text', (column) => column.notNull().defaultTo('[]')).execute();
}
