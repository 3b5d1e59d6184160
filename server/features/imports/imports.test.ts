import { randomUUID } from 'node:crypto';
import { DAY } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { quotedCheck } from '../reports/testing/sent-report';
import { fixture, sendFile } from './testing/send-file';

const test = base.extend({
  send: ({ server, controller }, use) => use((path, file) => sendFile(server, controller, path, file)),
});

const HEADINGS = 'WIP,Date,Tech,Reg,Work Required,Hours';
const day = (...rows) => [HEADINGS, ...rows].join('\n');
const job = (ref, hours = 1, tech = 'Dan Whitlock') => `${ref},03/02/2027,${tech},X${ref},Service,${hours}`;
const refs = async (device) => (await device.call('listJobs')).map(({ plannerRef }) => plannerRef);
const editJob = (server, plannerRef, changes) =>
  server.db.updateTable('jobs').set(changes).where('plannerRef', '=', plannerRef).execute();

test.for(['planner.csv', 'planner-dms.csv', 'planner-excel.csv'])(
  '%s gives the same three jobs, and importing any of them again changes nothing',
  async (name, { send, tech, tech2 }) => {
    expect(await send('jobs', fixture(name))).toMatchObject({ created: 3, rejected: [], ignoredColumns: [] });
    expect(await refs(tech)).toEqual(['1042', '1043', '1044', '5101', '5102']);
    expect(await tech.job('5101')).toMatchObject({
      allottedMinutes: 90,
      jobType: 'service',
      vehicle: { registration: 'AB12CDE', colour: 'Blue' },
    });
    expect(await tech.job('5102')).toMatchObject({
      plannedDate: '2027-02-03',
      allottedMinutes: 48,
      description: 'Brake judder, front',
      customerFirstName: 'Zoë',
      customerContact: '07700 900123',
      vehicle: { registration: 'LK68XYZ', make: 'Citroën', model: 'C3' },
    });
    expect(await tech2.job('5103')).toMatchObject({ allottedMinutes: 45, jobType: 'mot' });
    expect(await send('jobs', fixture('planner.csv'))).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 3,
    });
  },
);

test('a waiting customer and a due time are imported, and last while the planner moves the job on', async ({
  server,
  send,
  tech,
}) => {
  const file = (date) =>
    `${HEADINGS},customerWaiting,dueTime\n1043,${date},Dan Whitlock,LK68XYZ,Service,1,Y,2:30 pm`;
  const promised = { customerWaiting: true, dueTime: '14:30' };
  await send('jobs', file('03/02/2027'));
  expect(await tech.job('1043')).toMatchObject(promised);

  await editJob(server, '1043', { status: 'paused' });
  server.clock.advance(DAY);
  await send('jobs', file('03/02/2027'));
  expect(await tech.job('1043')).toMatchObject({ customerWaiting: false, dueTime: null });
  await send('jobs', file('04/02/2027'));
  expect(await tech.job('1043')).toMatchObject(promised);

  server.clock.advance(DAY);
  await send('jobs', `${HEADINGS}\n1043,05/02/2027,Dan Whitlock,LK68XYZ,Service,1`);
  expect(await tech.job('1043')).toMatchObject({
    plannedDate: '2027-02-05',
    customerWaiting: false,
    dueTime: null,
  });
});

test('good rows land and bad rows are listed by row and column; a dry run says the same and saves nothing', async ({
  send,
  tech,
}) => {
  const preview = await send('jobs?dryRun=true', fixture('planner-bad-rows.csv'));
  expect(await refs(tech)).toEqual(['1042', '1043', '1044']);
  expect(await send('jobs', fixture('planner-bad-rows.csv'))).toEqual(preview);
  expect(preview).toMatchObject({
    created: 2,
    rejectedRows: 2,
    notes: expect.arrayContaining([expect.stringMatching(/^Row 4, technician: .*unallocated/)]),
    rejected: [
      { row: 3, column: 'plannedDate', message: expect.stringContaining('"31/02/2027" is not a date') },
      { row: 5, column: 'allottedHours', message: '"-2" cannot be negative.' },
    ],
  });
  expect(await refs(tech)).toEqual(['1042', '1043', '1044', '5201']);
});

test('a shifted or incomplete row is rejected', async ({ send }) => {
  const file = day(job(1), job(4), '2,03/02/2027,,X2,Service,1,5', '3,03/02/2027,,X3,,1', job(''));
  expect((await send('jobs', file)).rejected).toEqual([
    { row: 4, column: 'Hours', message: expect.stringContaining('more values than there are headings') },
    { row: 5, column: 'Work Required', message: 'Description is missing.' },
    { row: 6, column: 'WIP', message: 'Job number is missing.' },
  ]);
});

test('a repeated export undoes no edit, and a field that the planner changes is applied', async ({
  server,
  controller,
  send,
  tech,
}) => {
  await send('jobs', day(job(1, 1.5)));
  const body = { description: 'Service and wipers', plannedMinutes: 100 };
  await controller.call('changeJob', { params: await tech.job('1'), body });
  await editJob(server, '1', { approvedMinutes: 48 });
  expect(await send('jobs', day(job(1, 1.5)))).toMatchObject({ unchanged: 1 });
  expect(await tech.job('1')).toMatchObject({ allottedMinutes: 148 });

  expect(await send('jobs', day(job(1, 2)))).toMatchObject({ updated: 1 });
  expect(await tech.job('1')).toMatchObject({ description: 'Service and wipers', allottedMinutes: 168 });

  await send('jobs', `${HEADINGS},Approved hours included\n${job(1, 3)},0.8`);
  expect(await tech.job('1')).toMatchObject({ plannedMinutes: 132, allottedMinutes: 180 });
});

test("row order is planner order, and the board's order stands until the planner's changes", async ({
  server,
  send,
  tech,
}) => {
  const mine = async () => (await refs(tech)).slice(3);
  await send('jobs', day(job(3), job(1), job(2)));
  expect(await mine()).toEqual(['3', '1', '2']);

  await editJob(server, '3', { position: 99 });
  await send('jobs', day(job(3), job(1), job(2), job(4)));
  await send('jobs', day(job(2)));
  expect(await mine()).toEqual(['1', '2', '3', '4']);

  expect(await send('jobs', day(job(4), job(5), job(3), job(1), job(2)))).toMatchObject({
    created: 1,
    updated: 3,
  });
  expect(await mine()).toEqual(['4', '5', '3', '1', '2']);
});

test('an order that spans batches is followed', async ({ send, tech }) => {
  const numbers = Array.from({ length: 13 }, (_, at) => String(at + 1));
  await send('jobs', day(...numbers.map((ref) => job(ref))));
  await send('jobs', day(...numbers.toReversed().map((ref) => job(ref))));
  expect((await refs(tech)).slice(3)).toEqual(numbers.toReversed());
});

test.for([
  ['completed', 'complete'],
  ['cancelled', 'cancelled'],
])("a %s job's number cannot be given to another vehicle", async ([ended, status], { server, send }) => {
  await send('jobs', day(job(1)));
  await editJob(server, '1', { status });
  const { rejected } = await send('jobs', day('1,04/02/2027,,ZZ99ZZZ,MOT,1'));
  expect(rejected).toEqual([
    { row: 2, column: 'WIP', message: expect.stringContaining(`${ended} job for X 1`) },
  ]);
});

test("a job's new registration takes the row's vehicle details, and withdraws the link", async ({
  send,
  tech,
}) => {
  const file = (registration) => `${HEADINGS},Make,Model\n${job(1).replace('X1', registration)},Ford,Focus`;
  await send('jobs', file('ZZ19ZZY'));
  const customer = await (await quotedCheck(tech, '1')).send();
  await send('jobs', file('ZZ19ZZZ'));
  expect((await tech.job('1')).vehicle).toMatchObject({
    registration: 'ZZ19ZZZ',
    make: 'Ford',
    model: 'Focus',
  });
  await expect(customer.read()).rejects.toMatchObject({ status: 410 });

  await send('jobs', day(job(1)));
  expect((await tech.job('1')).vehicle).toMatchObject({ registration: 'X1', make: '', model: '' });
});

test('an erased customer never comes back', async ({ server, send, tech }) => {
  await send('jobs', day(job(1)));
  await editJob(server, '1', { customerErasedAt: server.clock.now() });
  await send(
    'jobs',
    `${HEADINGS},First name,Email,Mobile\n${job(1, 2)},Quentin,q@customer.example,07700 900999`,
  );
  expect(await tech.job('1')).toMatchObject({
    allottedMinutes: 120,
    customerFirstName: '',
    customerContact: '',
  });
  const remembered = await server.db.selectFrom('importedRecords').selectAll().execute();
  expect(JSON.stringify(remembered)).not.toMatch(/Quentin|q@|900999/);
});

test('an unknown heading is named, can be matched, and is remembered for that dealership alone', async ({
  server,
  send,
  controller,
  other,
}) => {
  const file = 'Auftrag,Date,Reg,Work,Hours,Bay\n77,3/2/27,X77,Service,1:30,4';
  await expect(send('jobs', file)).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('Job number'),
  });
  const { columns, result } = await send('jobs/preview', file);
  expect(result).toBeNull();
  expect(columns.slice(0, 2)).toEqual([
    { heading: 'Auftrag', field: null, example: '77', readAs: null },
    { heading: 'Date', field: 'plannedDate', example: '3/2/27', readAs: '3 Feb 2027' },
  ]);

  await controller.call('chooseImportHeading', {
    body: { kind: 'jobs', heading: 'AUFTRAG', field: 'plannerRef' },
  });
  const runId = randomUUID();
  expect(await send(`jobs?runId=${runId}`, file)).toMatchObject({ created: 1, ignoredColumns: ['Bay'] });
  expect(await controller.call('getImportRun', { params: { id: runId } })).toMatchObject({
    rowsDone: 1,
    rowCount: 1,
  });
  await expect(other.call('getImportRun', { params: { id: runId } })).rejects.toMatchObject({ status: 404 });
  await expect(sendFile(server, other, 'jobs', file)).rejects.toMatchObject({ status: 422 });
});

test('every template imports, with its examples filled in', async ({ send, controller }) => {
  for (const { kind, fields, template } of await controller.call('listImportFormats')) {
    const examples = template
      .trim()
      .split(',')
      .map((label) => fields.find((field) => field.label === label).example);
    const row = examples.map((example) => `"${example.replace('dan@garage', 'tech@demo')}"`).join();
    expect(await send(kind, template + row), kind).toMatchObject({ rejected: [], ignoredColumns: [] });
  }
});

test('a file that is too large or is no table gets a clear refusal', async ({ server, send, controller }) => {
  await expect(send('jobs', '')).rejects.toMatchObject({ status: 422, message: 'The file is empty.' });
  await expect(send('jobs', `${HEADINGS},Reg\n`)).rejects.toThrow('More than one column is headed "Reg"');
  const headers = {
    ...(await controller.headers()),
    'content-type': 'text/csv',
    'content-length': '70000000',
  };
  const answer = await server.app.inject({ method: 'POST', url: '/imports/jobs', headers, body: 'x' });
  expect([answer.statusCode, answer.json().error.message]).toEqual([413, expect.stringContaining('64 MB')]);
});

test('menu.csv gives four items, and a repeat undoes no edit', async ({ send, controller }) => {
  const items = async (pattern) =>
    (await controller.call('listMenuItems')).filter(({ name }) => pattern.test(name));
  expect(await send('menu', fixture('menu.csv'))).toMatchObject({ created: 4, rejected: [] });
  const [tyre] = await items(/^Run-flat tyre set/);
  expect(tyre).toMatchObject({ makes: ['BMW'], partsPrice: '1058.50', labourPrice: '60.00', active: true });
  expect(await items(/^Cabin filter, carbon|^Gearbox oil change/)).toMatchObject([
    { makes: ['Ford', 'Citroën'], labourMinutes: 12, partsPrice: '24.99' },
    { makes: [], partsPrice: '15.00', labourPrice: '60.00' },
  ]);

  await controller.call('saveMenuItem', {
    params: { id: tyre.id },
    body: { name: 'Run-flats', labourPrice: '70.00' },
  });
  expect(await send('menu', fixture('menu.csv'))).toMatchObject({ created: 0, updated: 0, unchanged: 4 });
  expect(await send('menu', fixture('menu.csv').toString().replace('1,058.50', '1,100.00'))).toMatchObject({
    updated: 1,
  });
  expect(await items(/^Run-flat(s| tyre set)/)).toMatchObject([
    { name: 'Run-flats', partsPrice: '1100.00', labourPrice: '70.00' },
  ]);
});
