import type { Schema } from './schema';

export async function promiseDays(db: Schema) {
  await db.schema.alterTable('jobs').addColumn('dueTimeSetOn', 'text').execute();
  await db.schema.alterTable('jobs').addColumn('waitingSetOn', 'text').execute();
}
