import { MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { file, noteOn, row, test, work } from '../testing/job-files';
import { fixture } from '../testing/send-file';

const orders = fixture('repair-orders.csv').toString();
const editLines = ({ lines }, edit) => ({
  lines: edit(lines.map(({ id, description, minutes }) => ({ id, description, minutes }))),
});

test('repair-orders.csv gives four jobs, and a repeat changes nothing', async ({ send, tech, tech2 }) => {
  const result = await send(orders);
  expect(result).toMatchObject({ created: 4, rejected: [], ignoredColumns: [] });
  for (const note of [
    /^Row 7, Due Out: "ASAP".*not read/,
    /^Row 7, MOT Due: "N\/A".*not read/,
    /^Row 7, Sold Hours: No time/,
  ])
    expect(result.notes).toEqual(noteOn(note));
  const shared = await tech.job('8801');
  expect(shared).toMatchObject({
    allottedMinutes: 180,
    customerFirstName: 'Jo',
    customerContact: '07700 900123',
    lines: [
      { code: 'A', minutes: 108, payType: 'customer', techId: tech.user.id },
      { code: 'B', minutes: 30, payType: 'warranty', techId: tech.user.id },
      { code: 'C', minutes: 42, payType: 'customer', techId: tech2.user.id },
    ],
  });
  expect((await tech2.job('8801')).id).toBe(shared.id);
  expect((await tech2.job('8802')).vehicle).toMatchObject({ registration: '', vin: 'WF0XXXGCDX1A20002' });
  expect((await tech2.job('8803')).vehicle).toMatchObject({ registration: '', vin: 'WF0XXXGCDX1A20003' });
  expect(await tech.job('8804')).toMatchObject({
    lines: [{ minutes: 0 }],
    dueTime: null,
    customerFirstName: 'Kim',
    customerContact: '07700 900456',
  });
  expect(await send(orders)).toMatchObject({ created: 0, updated: 0, unchanged: 4 });
});

test('a line is added and dropped with the export: 198 minutes, then 168', async ({ send, job }) => {
  await send(orders);
  const withD =
    orders + orders.split('\n')[1].replace(',A,', ',D,').replace('Major service,1.8', 'Wipers,0.3');
  expect(await send(withD)).toMatchObject({ updated: 1, unchanged: 3 });
  expect((await job('8801')).allottedMinutes).toBe(198);
  await send(withD.replace(/^8801,B.*\n/m, ''));
  expect((await job('8801')).allottedMinutes).toBe(168);
});

test.for([
  ['A', 'B'],
  ['', ''],
])('a line with clocked time is kept (codes %j)', async ([a, b], { server, send, job, clock }) => {
  await send(file(row(a, 'Service', 1), row(b, 'MOT', 0.5)));
  await clock((await job('402')).id, 'on');
  server.clock.advance(10 * MINUTE);
  const { notes } = await send(file(row(b, 'MOT', 0.5), row(b && 'C', 'Wipers', 0.2)));
  expect(notes).toEqual(noteOn(/Line A .* has clocked time/));
  expect(work(await job('402'))).toEqual(['A Service 60', 'B MOT 30', 'C Wipers 12']);
});

test('identical rows count once, and rows that disagree about the job get a note', async ({ send, job }) => {
  const { notes } = await send(
    file(row('', 'Service', 1), row('', 'Service', 1), row('', 'MOT', 0.5, { date: '2027-02-04' })),
  );
  expect(notes).toEqual([
    expect.stringMatching(/^Row 3, Work: .*counted once/),
    expect.stringMatching(/^Row 4, Date: An earlier row/),
  ]);
  expect(await job('402')).toMatchObject({ allottedMinutes: 90, plannedDate: '2027-02-03' });
});

test('a rejected line holds back its whole job', async ({ send, job }) => {
  await send(file(row('A', 'Service', 1), row('B', 'MOT', 0.5)));
  const { rejected } = await send(file(row('A', 'Service', 2), row('B', 'MOT', -1)));
  expect(rejected).toMatchObject([
    { row: 2, message: expect.stringContaining('row 3') },
    { row: 3, column: 'Hours' },
  ]);
  expect((await send(file(row('A', 'Service', 1), row('A', 'MOT', 1)))).rejected[1]).toMatchObject({
    row: 3,
    column: 'Line',
  });
  expect(work(await job('402'))).toEqual(['A Service 60', 'B MOT 30']);
});

test('a status on one line cancels that line, and on all of them the job', async ({ send, job }) => {
  const status = 'Cancelled';
  await send(file(row('A', 'Service', 1, { status }), row('B', 'MOT', 0.5)));
  expect(await job('402')).toMatchObject({ status: 'allocated', allottedMinutes: 30 });
  await send(file(row('A', 'Service', 1, { status }), row('B', 'MOT', 0.5, { status })));
  expect((await job('402')).status).toBe('cancelled');
});

test('an unread cell clears nothing, but an unread cancellation rejects the row', async ({ send, job }) => {
  const withCells = (due, cancelled) =>
    `Job No,Date,Work,Hours,Due Out,Cancelled\n402,2027-02-03,MOT,1,${due},${cancelled}`;
  await send(withCells('13:00', 'no'));
  expect(await send(withCells('ASAP', 'no'))).toMatchObject({ unchanged: 1 });
  expect((await job('402')).dueTime).toBe('13:00');
  expect((await send(withCells('13:00', 'maybe'))).rejected).toMatchObject([{ row: 2, column: 'Cancelled' }]);
});

test('an unread phone number costs a new job only that, and a stored contact nothing', async ({
  send,
  job,
}) => {
  const withPhone = (phone) =>
    `Job No,Date,Work,Hours,Email,Mobile\n402,2027-02-03,MOT,1,jo@customer.example,${phone}`;
  await send(withPhone('4.477E+11'));
  expect((await job('402')).customerContact).toBe('jo@customer.example');
  for (const phone of ['447700900123', '4.477E+11']) await send(withPhone(phone));
  expect((await job('402')).customerContact).toBe('jo@customer.example, 07700 900123');
});

test('a repeated export undoes no edit to a line', async ({ send, job, change }) => {
  const lines = (hours) => [row('A', 'Service', 1), row('B', 'MOT', 0.5), row('C', 'Wipers', hours)];
  await send(file(...lines(0.2)));
  const before = await job('402');
  await change(
    before,
    editLines(before, ([a, , c]) => [
      { ...a, minutes: 75 },
      { ...c, description: 'Front wipers' },
      { description: 'Wash', minutes: 10 },
    ]),
  );
  expect(await send(file(...lines(0.2).reverse()))).toMatchObject({ unchanged: 1 });
  await send(file(...lines(0.3), row('D', 'Bulb', 0.1)));
  expect(work(await job('402'))).toEqual(['A Service 75', 'C Front wipers 18', 'D Bulb 6', 'B Wash 10']);
});

test('what 0.2.1 remembered still protects an edit, and the rejected lines now land', async ({
  server,
  send,
  job,
  tech,
  tech2,
}) => {
  await send(orders.replace(/^8801,[BC].*\n/gm, ''));
  const added = await job('8801');
  const fields = {
    plannerRef: '8801',
    plannedDate: '2027-02-03',
    registration: 'KP19RTA',
    description: 'Major service',
    plannedMinutes: 108,
    allocatedTechId: tech.user.id,
    customerContact: '7700900123',
  };
  await server.db
    .updateTable('importedRecords')
    .set({ fields: JSON.stringify(fields) })
    .where('key', '=', '8801')
    .execute();
  await server.db
    .updateTable('jobLines')
    .set({ id: added.id, minutes: 120 })
    .where('jobId', '=', added.id)
    .execute();
  const typed = {
    customerFirstName: 'Joanne',
    customerContact: 'jo@customer.example',
    allocatedTechId: tech2.user.id,
  };
  await server.db.updateTable('jobs').set(typed).where('id', '=', added.id).execute();
  await send(orders);
  await send(orders);
  expect(await job('8801')).toMatchObject({ ...typed, allottedMinutes: 192 });
});

test('JSON gives lines as a list or as rows, and a row without them leaves them alone', async ({
  post,
  job,
  tech,
  tech2,
}) => {
  const lines = [
    { code: 'A', description: 'MOT', minutes: 45, technician: 107 },
    { code: 'B', description: 'Recall', allottedHours: 0.5, payType: 'warranty' },
  ];
  expect(
    await post([{ plannerRef: '402', plannedDate: '2027-02-03', technician: '104', lines }]),
  ).toMatchObject({ created: 1 });
  expect(await job('402')).toMatchObject({
    allocatedTechId: tech.user.id,
    lines: [{ techId: tech2.user.id }, { payType: 'warranty' }],
  });
  expect(await post([{ plannerRef: '402', dueTime: '15:00', allottedHours: 4 }])).toMatchObject({
    updated: 1,
    notes: noteOn(/several lines/),
  });
  expect(work(await job('402'))).toEqual(['A MOT 45', 'B Recall 30']);
  await post([
    { plannerRef: '402', line: 'A' },
    { plannerRef: '402', line: 'C', description: 'Bulb', minutes: 6 },
  ]);
  expect(work(await job('402'))).toEqual(['A MOT 45', 'C Bulb 6']);
  expect(
    await post([
      { plannerRef: '402', lines: [{ description: 'MOT', minutes: -1 }, { description: 'Bulb' }] },
    ]),
  ).toMatchObject({ rejectedRows: 1 });
  await post([{ plannerRef: '402', lines: [{ description: 'Bulb' }] }]);
  await post([{ plannerRef: '402', allottedHours: 1 }]);
  expect(await job('402')).toMatchObject({
    allocatedTechId: tech.user.id,
    lines: [{ code: 'C', minutes: 60 }],
  });
  expect((await post([{ plannerRef: '402', description: 'MOT', lines }])).error.message).toContain(
    'belongs on a line',
  );
});
