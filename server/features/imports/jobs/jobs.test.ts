import { expect } from 'vitest';
import { file, row, test } from '../testing/job-files';

test('new work shows on an erased customer’s job, without their name', async ({
  server,
  send,
  post,
  job,
  controller,
}) => {
  const sent = (words) => `Job No,Date,Work,Hours,Customer Name\n402,2027-02-03,${words},1,Mr Quentin Zeal`;
  await send(sent('Service for Quentin'));
  await controller.call('eraseCustomer', { body: { jobIds: [(await job('402')).id] } });
  expect(await send(sent('Service for Quentin'))).toMatchObject({ unchanged: 1 });
  await post([{ plannerRef: '402', description: 'Service for Quentin and replace cambelt' }]);
  expect((await job('402')).description).toBe('Service for [erased] and replace cambelt');
  await post([{ plannerRef: '402', description: 'Cambelt. QUENTIN collects, on 07700 900402' }]);
  expect((await job('402')).description).toBe('Cambelt. [erased] collects, on [erased]');
  await send(sent('Cambelt. Ring Mr Zeal'));
  expect(await job('402')).toMatchObject({ description: 'Cambelt. Ring Mr [erased]', customerFirstName: '' });
  expect(JSON.stringify(await server.db.selectFrom('importedRecords').selectAll().execute())).not.toMatch(
    /Quentin|Zeal/,
  );
});

test('a call that cancels one job and changes another keeps the order, and bare numbers change it', async ({
  send,
  post,
  tech,
}) => {
  const order = async () =>
    (await tech.call('listJobs')).map(({ plannerRef }) => plannerRef).filter((ref) => ref > '5');
  await send(file(...[5101, 5102, 5103, 5104].map((ref) => row('A', 'MOT', 1, { ref }))));
  await post([
    { plannerRef: '5104', cancelled: true },
    { plannerRef: '5103', dueTime: '15:00' },
    { plannerRef: '5101', allottedHours: 2 },
  ]);
  expect((await order()).slice(0, 3)).toEqual(['5101', '5102', '5103']);
  await post([{ plannerRef: '5102' }, { plannerRef: '5101' }]);
  expect((await order()).slice(0, 3)).toEqual(['5102', '5101', '5103']);
});

test('a heading matched in a preview is saved only by importing, and a left-out column then shows', async ({
  send,
  job,
  controller,
}) => {
  const query = new URLSearchParams({ headings: JSON.stringify([{ heading: 'Status', field: null }]) });
  const cancelled = file(row('A', 'MOT', 1, { status: 'Cancelled' }));
  const leftOut = async () => (await controller.call('getPlannerStatus')).leftOut;
  expect((await send(cancelled, `jobs/preview?${query}`)).result.ignoredColumns).toEqual(['Status']);
  await send(cancelled);
  expect([(await job('402')).status, await leftOut()]).toEqual(['cancelled', []]);

  await send(cancelled, `jobs?${query}`);
  const [column] = await leftOut();
  expect(column).toEqual({ kind: 'jobs', heading: 'Status', field: 'status' });
  await controller.call('chooseImportHeading', { body: column });
  expect(await leftOut()).toEqual([]);
  await expect(send(cancelled, 'jobs?headings=%7B')).rejects.toMatchObject({ status: 400 });
});

test('notes stay few, however many rows have one', async ({ send }) => {
  const rows = Array.from({ length: 60 }, (_, at) => `X${at},N/A,year ${at}`);
  const { created, notes } = await send(['Reg,MOT Due,Year', ...rows].join('\n'), 'vehicles');
  expect([created, notes.length]).toEqual([60, 22]);
  expect(notes[0]).toMatch(/^Rows (\d+, ){4}\d+ and 55 more, MOT Due: "N\/A"/);
});
