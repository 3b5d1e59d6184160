import type { Database } from './database/open';

/** One of the named values that belong to the whole installation, and so to every server in it. */
export async function readInstallationValue(db: Database, name: string): Promise<string | undefined> {
  const row = await db.selectFrom('installation').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value;
}

export async function writeInstallationValue(db: Database, name: string, value: string) {
  await db
    .insertInto('installation')
    .values({ name, value })
    .onConflict((existing) => existing.column('name').doUpdateSet({ value }))
    .execute();
}
