import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { compiledOnce } from './compiled-once';
import { openSqlite } from './open';

test('a query is built once for each set of fields, and runs with each call’s own values', async () => {
  const db = openSqlite(':memory:');
  await sql`create table notes (text text, size integer default 7)`.execute(db);
  const build = vi.fn((database, note) => database.insertInto('notes').values(note).returningAll());
  const insert = compiledOnce(build);
  expect(await insert(db, { text: 'a', size: 1 })).toEqual([{ text: 'a', size: 1 }]);
  expect(await insert(db, { text: null, size: 2 })).toEqual([{ text: null, size: 2 }]);
  expect(await insert(db, { text: 'size' })).toEqual([{ text: 'size', size: 7 }]);
  expect(build).toHaveBeenCalledTimes(2);
  await db.destroy();
});
