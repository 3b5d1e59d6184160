import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@workshop/core/time/calendar';
import { describe, expect } from 'vitest';
import { test as base } from '../../../testing/fixtures';
import { erasuresDone } from '../../privacy/testing/traces';
import { drawImage } from '../../media/testing/uploads';
import { fixture, sendFile } from '../testing/send-file';

const test = base.extend({
  send: ({ server, controller }, use) =>
    use((file, path = 'jobs') => sendFile(server, controller, path, file)),
  async post({ server, controller }, use) {
    const { key } = await controller.call('addPlannerKey', { body: { name: 'DMS' } });
    const headers = { authorization: `Bearer ${key}` };
    await use(async (body) =>
      (await server.app.inject({ method: 'POST', url: '/planner/jobs', headers, body })).json(),
    );
  },
  /** A number's visits, oldest first, as the controller sees them. */
  visits: ({ server, controller }, use) =>
    use(async (plannerRef) => {
      const jobs = server.db
        .selectFrom('jobs')
        .select('id')
        .where('plannerRef', '=', plannerRef)
        .orderBy('visit');
      return Promise.all((await jobs.execute()).map((params) => controller.call('getJob', { params })));
    }),
  job: ({ visits }, use) => use(async (plannerRef) => (await visits(plannerRef)).at(-1)),
  clock: ({ server, tech }, use) =>
    use((jobId, type) =>
      tech.call('recordClockEvent', {
        body: {
          id: randomUUID(),
          jobId,
          type,
          source: 'tap',
          deviceTime: new Date(server.clock.now()).toISOString(),
        },
      }),
    ),
  change: ({ controller }, use) =>
    use(({ id }, body) => controller.call('changeJob', { params: { id }, body })),
  changeStaff: ({ controller }, use) =>
    use(({ user }, body) => controller.call('changeStaff', { params: { id: user.id }, body })),
});

const orders = fixture('repair-orders.csv').toString();
const file = (...rows) => ['Job No,Line,Work,Hours,Tech,Date,Reg,Status', ...rows].join('\n');
const row = (code, work, hours, { tech = 104, date = '2027-02-03', status = '', ref = 402 } = {}) =>
  [ref, code, work, hours, tech, date, `X${ref}`, status].join();
const work = ({ lines }) =>
  lines.map(({ code, description, minutes }) => `${code} ${description} ${minutes}`);
const noteOn = (pattern) => expect.arrayContaining([expect.stringMatching(pattern)]);
const editLines = ({ lines }, edit) => ({
  lines: edit(lines.map(({ id, description, minutes }) => ({ id, description, minutes }))),
});

describe('lines', () => {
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

  test('identical rows count once, and rows that disagree about the job get a note', async ({
    send,
    job,
  }) => {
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
    expect((await send(withCells('13:00', 'maybe'))).rejected).toMatchObject([
      { row: 2, column: 'Cancelled' },
    ]);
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
});

describe('technicians', () => {
  test('an unknown name is matched once, and its waiting jobs and lines follow', async ({
    send,
    job,
    change,
    controller,
    tech,
    tech2,
  }) => {
    const sent = file(
      row('A', 'Service', 1),
      row('B', 'MOT', 1, { tech: 'PN' }),
      row('A', 'MOT', 1, { ref: 403, tech: 'P.N.' }),
      row('A', 'MOT', 1, { ref: 404, tech: 'PN' }),
    );
    expect((await send(sent)).notes).toEqual([
      expect.stringMatching(/^Row 3, Tech: .*stays with the job’s/),
      expect.stringMatching(/^Rows 4 and 5, Tech: .*unallocated/),
    ]);
    await change(await job('404'), { allocatedTechId: tech.user.id });
    const [name] = await controller.call('listPlannerNames');
    expect(name).toMatchObject({ name: 'PN', techId: null, jobsWaiting: 3 });

    await controller.call('matchPlannerName', { params: name, body: { techId: tech2.user.id } });
    expect((await tech2.job('402')).lines.map(({ techId }) => techId)).toEqual([tech.user.id, tech2.user.id]);
    expect((await job('403')).allocatedTechId).toBe(tech2.user.id);
    expect(await send(sent)).toMatchObject({ notes: [] });
    expect((await job('404')).allocatedTechId).toBe(tech.user.id);
  });

  test('a planner code is one person’s, and giving it allocates what waits for it', async ({
    send,
    job,
    changeStaff,
    tech2,
  }) => {
    await expect(changeStaff(tech2, { plannerCode: '0104' })).rejects.toThrow('Dan Whitlock already has');
    await send(file(row('A', 'MOT', 1, { tech: 200 }), row('A', 'MOT', 1, { ref: 403, tech: 107 })));
    expect(await changeStaff(tech2, { plannerCode: '200' })).toMatchObject({ plannerCode: '200' });
    await send(file(row('A', 'MOT', 1, { ref: 403, tech: 107 })));
    for (const ref of ['402', '403']) expect((await job(ref)).allocatedTechId).toBe(tech2.user.id);
  });

  test('a deactivated technician’s job can be cancelled', async ({ send, job, changeStaff, tech }) => {
    await send(file(row('A', 'MOT', 1)));
    await changeStaff(tech, { active: false });
    expect(await send(file(row('A', 'MOT', 1, { status: 'Cancelled' })))).toMatchObject({
      updated: 1,
      rejected: [],
    });
    expect((await job('402')).status).toBe('cancelled');
  });

  test.for([
    [{ active: false }, { active: true }],
    [{ role: 'parts' }, { role: 'technician' }],
  ])(
    'after %j and back, the same file returns the work that nobody has moved',
    async ([away, back], { send, job, change, changeStaff, tech, tech2 }) => {
      const sent = file(
        row('A', 'MOT', 1),
        row('A', 'MOT', 1, { ref: 403, tech: 107 }),
        row('B', 'Bulb', 1, { ref: 403 }),
        row('A', 'MOT', 1, { ref: 404 }),
      );
      await send(sent);
      await changeStaff(tech, away);
      await change(await job('404'), { allocatedTechId: tech2.user.id });
      await changeStaff(tech, back);
      expect(await send(sent)).toMatchObject({ updated: 2, unchanged: 1 });
      expect((await job('402')).allocatedTechId).toBe(tech.user.id);
      expect((await job('403')).lines[1].techId).toBe(tech.user.id);
      expect((await job('404')).allocatedTechId).toBe(tech2.user.id);
    },
  );

  test('a deleted account’s name is not stored again', async ({
    server,
    send,
    changeStaff,
    controller,
    tech2,
  }) => {
    const sent = file(row('A', 'MOT', 1, { tech: '"NAIR, Priya"' }));
    await changeStaff(tech2, { active: false });
    await send(sent);
    await controller.call('deleteStaff', { params: { id: tech2.user.id } });
    await erasuresDone(server);
    await send(sent);
    expect(await controller.call('listPlannerNames')).toMatchObject([{ name: null, jobsWaiting: 1 }]);
    for (const table of ['plannerNames', 'importedRecords', 'importRuns'])
      expect(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())).not.toMatch(
        /Priya|Nair/i,
      );
  });
});

describe('a finished job', () => {
  const first = row('A', 'Service', 1);
  const comeback = (code) => row(code, 'Return to fit part', 3, { date: '2027-02-10' });
  async function finish({ server, send }) {
    await send(file(first));
    await server.db
      .updateTable('jobs')
      .set({ status: 'complete', completedAt: server.clock.now() })
      .where('plannerRef', '=', '402')
      .execute();
  }

  test.for([
    ['alone', [comeback('A')]],
    ['beside the finished row', [first, comeback('A')]],
    [
      'as a further line of the redated order',
      [row('A', 'Service', 1, { date: '2027-02-10' }), comeback('B')],
    ],
  ])('sent again for next week, %s, is a new visit', async ([, rows], { server, send, visits }) => {
    await finish({ server, send });
    expect(await send(file(...rows))).toMatchObject({ created: 1, notes: noteOn(/return visit/) });
    for (const again of [rows, [first], [row('A', 'Service', 2)]])
      expect(await send(file(...again))).toMatchObject({ unchanged: 1 });
    expect(await visits('402')).toMatchObject([
      { status: 'complete', plannedDate: '2027-02-03', description: 'Service', allottedMinutes: 60 },
      {
        status: 'allocated',
        plannedDate: '2027-02-10',
        description: 'Return to fit part',
        allottedMinutes: 180,
      },
    ]);
  });

  test('keeps its documents until the return begins', async ({ server, send, controller }) => {
    await finish({ server, send });
    await send(file(comeback('A')));
    const { key } = await controller.call('addPlannerKey', { body: { name: 'DMS' } });
    const scan = await drawImage().jpeg().toBuffer();
    async function visitGiven(fields) {
      const body = new FormData();
      for (const [name, value] of Object.entries({ registration: 'X402', plannerRef: '402', ...fields }))
        body.append(name, value);
      body.append('file', new Blob([scan]), 'invoice.jpg');
      const answer = await server.app.inject({
        method: 'POST',
        url: '/planner/documents',
        headers: { authorization: `Bearer ${key}` },
        body,
      });
      if (answer.statusCode !== 200) return answer.json().error.code;
      const media = server.db.selectFrom('media').innerJoin('jobs', 'jobs.id', 'jobId').select('visit');
      return (await media.where('media.id', '=', fields.id).executeTakeFirstOrThrow()).visit;
    }
    const invoice = { id: randomUUID() };
    expect(await visitGiven(invoice)).toBe(1);
    server.clock.advance(7 * DAY);
    expect(await visitGiven(invoice)).toBe(1);
    expect(await visitGiven({ id: randomUUID() })).toBe('several_jobs');
    expect(await visitGiven({ id: randomUUID(), date: '2027-02-10' })).toBe(2);
  });

  test('can have its return added on the board, which the planner then takes up', async ({
    server,
    send,
    visits,
    controller,
  }) => {
    await finish({ server, send });
    const body = {
      plannerRef: '402',
      registration: 'X402',
      description: 'Fit part',
      plannedDate: '2027-02-10',
      plannedMinutes: 60,
    };
    await controller.call('addJob', { body });
    await expect(controller.call('addJob', { body })).rejects.toMatchObject({ code: 'job_exists' });
    expect(await send(file(first))).toMatchObject({ unchanged: 1 });
    expect(await send(file(comeback('A')))).toMatchObject({ updated: 1 });
    expect((await visits('402')).map(work)).toEqual([['A Service 60'], ['A Return to fit part 180']]);
  });

  test('is neither changed nor booked again by a repeat, a late edit or a carry-over', async ({
    server,
    send,
    visits,
  }) => {
    await finish({ server, send });
    expect(await send(file(first))).toMatchObject({ unchanged: 1, notes: [] });
    server.clock.advance(DAY);
    for (const late of [
      row('A', 'Service and oil', 2, { tech: 107 }),
      row('A', 'Service', 1, { date: '2027-02-04' }),
    ])
      expect(await send(file(late))).toMatchObject({ unchanged: 1, notes: noteOn(/is complete/) });
    expect(await visits('402')).toMatchObject([
      { plannedDate: '2027-02-03', description: 'Service', allottedMinutes: 60 },
    ]);
  });
});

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
