import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../testing/test-database';
import { openDatabase } from '../database/open';
import { openLog } from '../log';
import { readSettings } from '../settings';
import { appliedMigrations, migrate } from '.';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function emptyDatabase() {
  const settings = readSettings({ DATABASE_URL: await createTestDatabase() });
  const db = await openDatabase(settings, openLog('silent'), ':memory:');
  onTestFinished(() => db.destroy());
  return db;
}

const hasTable = (db, name) => sql`select 1 from ${sql.id(name)}`.execute(db).then(Boolean, () => false);

test('a migration that fails leaves nothing of those before it', async () => {
  const db = await emptyDatabase();
  await sql`create table media (inTheWay text)`.execute(db);

  await expect(migrate(db, onPostgres)).rejects.toThrow('already exists');

  expect([await hasTable(db, 'media'), await hasTable(db, 'dealerships')]).toEqual([true, false]);
});

test('an older database is brought up to date, also by two servers at once', async () => {
  const db = await emptyDatabase();
  await migrate(db, onPostgres, ['accounts']);
  expect(await hasTable(db, 'jobs')).toBe(false);

  await Promise.all([migrate(db, onPostgres), migrate(db, onPostgres)]);

  expect(await appliedMigrations(db)).toEqual(expect.arrayContaining(['accounts', 'jobs', 'media']));
});

test('a stored time zone gets the name that older phones know', async () => {
  const db = await emptyDatabase();
  await migrate(db, onPostgres, ['accounts']);
  const rest = {
    name: 'Motors',
    phone: '',
    currency: 'USD',
    vatPercent: 0,
    pricesIncludeVat: 1,
    requireReview: 0,
  };
  const rows = ['America/Ciudad_Juarez', 'Europe/London'].map((timeZone, id) => ({
    ...rest,
    id: `${id}`,
    timeZone,
  }));
  await db.insertInto('dealerships').values(rows).execute();

  await migrate(db, onPostgres);

  expect(await db.selectFrom('dealerships').select('timeZone').orderBy('id').execute()).toEqual([
    { timeZone: 'America/Denver' },
    { timeZone: 'Europe/London' },
  ]);
});

test("a newer version's database is refused untouched", async () => {
  const db = await emptyDatabase();
  await migrate(db, onPostgres, ['accounts']);
  await db.insertInto('migrations').values({ name: 'from the future' }).execute();

  await expect(migrate(db, onPostgres)).rejects.toThrow('made by a newer version');

  expect(await hasTable(db, 'jobs')).toBe(false);
});
