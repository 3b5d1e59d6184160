import type { Schema } from './schema';

const weekday = { opens: '08:00', closes: '18:00' };
const WEEK = [weekday, weekday, weekday, weekday, weekday, { opens: '08:00', closes: '13:00' }, null];

export async function workingHours(db: Schema) {
  await db.schema
    .alterTable('dealerships')
    .addColumn('workingHours', 'text', (column) => column.notNull().defaultTo(JSON.stringify(WEEK)))
    .execute();
  await db.schema
    .alterTable('dealerships')
    .addColumn('remindAfterMinutes', 'integer', (column) => column.defaultTo(20))
    .execute();
}
