import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../testing/test-database';
import { openDatabase } from '../database/open';
import { openLog } from '../log';
import { readSettings } from '../settings';
import { migrate } from '.';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

test('jobs that shared the registration TBA get a vehicle each, with the details that each was sent', async () => {
  const settings = readSettings({ DATABASE_URL: await createTestDatabase() });
  const db = await openDatabase(settings, openLog('silent'), ':memory:');
  onTestFinished(() => db.destroy());
  await migrate(db, onPostgres, ['accounts', 'jobs', 'imports']);
  await sql`insert into dealerships (id, name, phone, currency, "timeZone", "vatPercent", "pricesIncludeVat", "requireReview")
    values ('d', 'Motors', '', 'GBP', 'Europe/London', 20, 1, 0)`.execute(db);
  const dealershipId = 'd';
  const vehicles = ['TBA', 'TBA1'].map((id) => ({
    id,
    dealershipId,
    registration: id,
    make: 'Ford',
    model: 'Puma',
  }));
  await db.insertInto('vehicles').values(vehicles).execute();
  const words = {
    customerFirstName: '',
    customerContact: '',
    description: 'PDI',
    jobType: '',
    plannedDate: '2027-02-03',
  };
  const jobs = ['TBA', 'TBA', 'TBA1', 'TBA1'].map((vehicleId, at) => ({
    ...words,
    ...{ id: `${at}`, plannerRef: `${at}`, position: at, plannedMinutes: 60, createdAt: 0 },
    dealershipId,
    vehicleId,
  }));
  await db.insertInto('jobs').values(jobs).execute();
  const fields = JSON.stringify({ registration: 'TBA', model: 'Kuga', year: 2027 });
  await db.insertInto('importedRecords').values({ dealershipId, kind: 'jobs', key: '0', fields }).execute();

  await migrate(db, onPostgres, ['vehicleIdentity']);

  const cars = await db
    .selectFrom('jobs')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select(['vehicleId', 'registration', 'model', 'year'])
    .orderBy('jobs.id')
    .execute();
  expect(cars).toMatchObject([
    { registration: '', model: 'Kuga', year: 2027 },
    { registration: '', model: 'Puma', year: null },
    { vehicleId: 'TBA1', registration: 'TBA1' },
    { vehicleId: 'TBA1' },
  ]);
  expect(cars[0].vehicleId).not.toBe(cars[1].vehicleId);
  const remembered = await db.selectFrom('importedRecords').select('fields').executeTakeFirst();
  expect(JSON.parse(remembered.fields)).toEqual({ registration: '', model: 'Kuga', year: 2027 });
});
