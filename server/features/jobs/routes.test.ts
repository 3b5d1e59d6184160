import { DAY } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { seedDemo } from '../../demo/seed';
import { test } from '../../testing/fixtures';

const refs = (jobs) => jobs.map((job) => job.plannerRef);

test('a technician gets their own jobs in planner order, and a controller everyone’s', async ({
  tech,
  controller,
}) => {
  expect(refs(await tech.call('listJobs'))).toEqual(['1042', '1043', '1044']);
  expect(await controller.call('listJobs')).toHaveLength(9);
});

test('a job is hidden from other technicians and other dealerships', async ({ tech, tech2, other }) => {
  const params = { id: (await tech.job('1042')).id };
  expect(await tech.call('getJob', { params })).toMatchObject({
    allottedMinutes: 90,
    vehicle: { make: 'Ford' },
  });
  await expect(tech2.call('getJob', { params })).rejects.toMatchObject({ status: 404 });
  await expect(other.call('getJob', { params })).rejects.toMatchObject({ status: 404 });
  expect(await other.call('listJobs')).toEqual([]);
});

test('the demo has jobs on whatever day it is started, but for a number that is taken', async ({
  server,
  tech,
  controller,
}) => {
  const walkIn = {
    registration: 'ZZ12ABC',
    description: 'Puncture',
    plannedDate: '2027-02-03',
    plannedMinutes: 30,
  };
  await controller.call('addJob', { body: { ...walkIn, plannerRef: '1143' } });
  server.clock.advance(3 * DAY);
  await seedDemo(server.services);
  await seedDemo(server.services);
  expect(refs(await tech.call('listJobs'))).toEqual(['1142', '1144']);
});

test('the demo refuses a real dealership’s data', async ({ server }) => {
  await server.db.deleteFrom('installation').where('name', '=', 'demo').execute();
  await expect(seedDemo(server.services)).rejects.toThrow('holds a real dealership');
});

test('the API reference describes the routes', async ({ server }) => {
  expect((await server.app.inject('/openapi.json')).json().paths).toHaveProperty(['/jobs/{id}', 'get']);
});
