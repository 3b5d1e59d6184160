import type { Schema } from './schema';

export async function requiredVhcs(db: Schema) {
  await db.schema
    .alterTable('dealerships')
    .addColumn('vhcRequiredFor', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
  await db.schema.alterTable('jobs').addColumn('noVhcReason', 'text').execute();
}
