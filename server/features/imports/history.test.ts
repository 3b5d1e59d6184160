import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { sendFile } from './testing/send-file';

const test = base.extend({
  send: ({ server, controller }, use) =>
    use((...rows) =>
      sendFile(
        server,
        controller,
        'history',
        ['Reg,Date,Invoice,Work Done,Mileage,Advisories', ...rows].join('\n'),
      ),
    ),
  visits: ({ controller }, use) =>
    use(() => controller.call('getVehicleHistory', { query: { registration: 'AB12CDE' } })),
  clockOn: async ({ tech }, use) => {
    const body = {
      jobId: (await tech.job('1042')).id,
      type: 'on',
      source: 'tap',
      deviceTime: '2027-02-03T09:00:00Z',
    };
    await use(() => tech.call('recordClockEvent', { body: { ...body, id: randomUUID() } }));
  },
});

test("an invoice's rows are one visit, wherever they stand", async ({ send, visits }) => {
  const rows = [
    'AB12 CDE,01/03/2025,7001,Full service,45773.7,',
    'ZZ 1,01/03/2025,7002,MOT,,',
    'AB12 CDE,01/03/2025,7001,Front pads,,Tyres low',
    'AB12 CDE,01/03/2025,7001,Front pads,,',
  ];
  expect(await send(...rows)).toMatchObject({ created: 2, rejected: [] });
  expect(await send(...rows)).toMatchObject({ unchanged: 2 });
  expect(await visits()).toMatchObject([
    {
      plannerRef: '7001',
      description: 'Full service; Front pads',
      mileage: 45774,
      importedFindings: 'Tyres low',
    },
  ]);
});

test('a booking that nobody clocked becomes a visit, which is not doubled if work then starts', async ({
  send,
  visits,
  clockOn,
}) => {
  expect(await send('AB12 CDE,03/02/2027,1042,As invoiced,,Wipers smear')).toMatchObject({ created: 1 });
  expect(await visits()).toMatchObject([{ description: 'As invoiced', finished: true }]);
  await clockOn();
  expect(await visits()).toMatchObject([{ finished: false, importedFindings: 'Wipers smear' }]);
});

test('a job done in the app is not doubled, and an old invoice with its number is a visit', async ({
  send,
  visits,
  clockOn,
}) => {
  await clockOn();
  expect(await send('AB12 CDE,03/02/2027,1042,Service,,', 'AB12 CDE,05/06/2019,1042,Clutch,,')).toMatchObject(
    {
      created: 1,
      unchanged: 1,
    },
  );
  expect(await visits()).toMatchObject([
    { date: '2027-02-03' },
    { date: '2019-06-05', description: 'Clutch' },
  ]);
});

test.for([
  ['Odometer', '100000 km', 62137],
  ['Odometer (km)', '100000', 62137],
  ['Mileage KM', '"100,000"', 62137],
  ['Odometer (km)', '100000 miles', 100000],
])('under %s, %s is %i miles', async ([heading, cell, mileage], { server, controller, visits }) => {
  await sendFile(
    server,
    controller,
    'history',
    `Reg,Date,Work Done,${heading}\nAB12CDE,1/3/2025,MOT,${cell}`,
  );
  expect(await visits()).toMatchObject([{ mileage }]);
});
