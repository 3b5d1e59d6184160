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

test('a stored part number gets its decimal point back, in stock and in import memory', async () => {
  const db = await emptyDatabase();
  await migrate(db, onPostgres, ['accounts', 'platform', 'jobs', 'catalogue', 'imports']);
  await sql`insert into dealerships (id, name, phone, currency, "timeZone", "vatPercent", "pricesIncludeVat", "requireReview")
    values ('d', 'Motors', '', 'GBP', 'Europe/London', 20, 1, 0)`.execute(db);
  for (const [partKey, partNumber] of [
    ['F75', 'F-7.5'],
    ['11427', '11.42.7'],
  ]) {
    await sql`insert into "stockItems" values ('d', ${partKey}, ${partNumber}, '', '', 'Part', 1)`.execute(
      db,
    );
    await sql`insert into "importedRecords" values ('d', 'stock', ${partKey}, '{}')`.execute(db);
  }

  await migrate(db, onPostgres);

  expect(
    await db.selectFrom('stockItems').select(['partKey', 'bareKey']).orderBy('partKey').execute(),
  ).toEqual([
    { partKey: '11427', bareKey: null },
    { partKey: 'F7.5', bareKey: 'F75' },
  ]);
  expect(await db.selectFrom('importedRecords').select('key').orderBy('key').execute()).toEqual([
    { key: '11427' },
    { key: 'F7.5' },
  ]);
});

test('a stored job becomes one line with its time, and its clock keeps running', async () => {
  const db = await emptyDatabase();
  await migrate(db, onPostgres, ['accounts', 'jobs', 'imports', 'clock']);
  const insert = (table, row) => db.insertInto(table).values(row).execute();
  const ours = { dealershipId: 'd' };
  const settings = {
    currency: 'GBP',
    timeZone: 'UTC',
    vatPercent: 20,
    pricesIncludeVat: 1,
    requireReview: 0,
  };
  await insert('dealerships', { id: 'd', name: 'Motors', phone: '', ...settings });
  await insert('users', { ...ours, id: 't', role: 'technician', displayName: 'Dan', active: 1 });
  await insert('vehicles', { ...ours, id: 'v', registration: 'A1', make: '', model: '' });
  const blank = { customerFirstName: '', customerContact: '', jobType: '', position: 1, createdAt: 0 };
  const plan = {
    description: 'Service',
    plannedMinutes: 90,
    plannedDate: '2027-02-03',
    allocatedTechId: 't',
  };
  const since = Date.parse('2027-02-03T09:00:00Z');
  await insert('jobs', {
    ...ours,
    ...blank,
    ...plan,
    id: 'j',
    plannerRef: '1',
    vehicleId: 'v',
    runningSince: since,
  });
  await insert('clockIntervals', {
    ...ours,
    id: 'i',
    techId: 't',
    jobId: 'j',
    sequence: 1,
    startedAt: since,
    corrected: 0,
  });

  await migrate(db, onPostgres, ['jobLines']);

  const all = (table) => db.selectFrom(table).selectAll().execute();
  const [line, ...more] = await all('jobLines');
  expect([line, more]).toMatchObject([
    { code: 'A', description: 'Service', minutes: 90, payType: 'customer' },
    [],
  ]);
  expect(await all('clockIntervals')).toMatchObject([{ lineId: line.id }]);
  expect(JSON.parse((await all('jobs'))[0].running)).toEqual([{ techId: 't', since }]);
});

test("a newer version's database is refused untouched", async () => {
  const db = await emptyDatabase();
  await migrate(db, onPostgres, ['accounts']);
  await db.insertInto('migrations').values({ name: 'from the future' }).execute();

  await expect(migrate(db, onPostgres)).rejects.toThrow('made by a newer version');

  expect(await hasTable(db, 'jobs')).toBe(false);
});
