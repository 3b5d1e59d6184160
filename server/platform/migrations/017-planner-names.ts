import { sql } from 'kysely';
import { createTable, mayReference, references, type Schema } from './schema';

/** Jobs were taken from people who had left, while the memory of their import still named them. */
async function forgetLeaversAllocations(db: Schema) {
  const leavers = await sql<{
    id: string;
  }>`select id from users where active = 0 or role <> 'technician'`.execute(db);
  for (const { id } of leavers.rows) {
    const named = `"allocatedTechId":"${id}"`;
    await sql`update "importedRecords" set fields = replace(fields, ${named}, '"allocatedTechId":null')
      where kind = 'jobs' and fields like ${`%${named}%`}`.execute(db);
  }
}

export async function plannerNames(db: Schema) {
  await db.schema.alterTable('users').addColumn('plannerCode', 'text').execute();
  await db.schema
    .createIndex('users_dealershipId_plannerCode')
    .on('users')
    .columns(['dealershipId', 'plannerCode'])
    .unique()
    .execute();
  await createTable(
    db,
    'plannerNames',
    {
      dealershipId: references('dealerships'),
      key: 'text not null',
      name: 'text',
      techId: mayReference('users'),
    },
    { primary: ['dealershipId', 'key'] },
  );
  await forgetLeaversAllocations(db);
}
