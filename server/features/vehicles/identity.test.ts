import { DAY } from '@workshop/core/time/calendar';
import fc from 'fast-check';
import { expect } from 'vitest';
import { transact } from '../../platform/work';
import { test as base } from '../../testing/fixtures';
import { sendFile } from '../imports/testing/send-file';
import { quotedCheck } from '../reports/testing/sent-report';
import { saveVehicle, saveVehicles } from './save';

const [VIN, OTHER_VIN] = ['WF0XXXGCDX1A20001', 'WF0XXXGCDX1A20002'];

const test = base.extend({
  send: ({ server, controller }, use) =>
    use((kind, ...lines) => sendFile(server, controller, kind, lines.join('\n'))),
  book: ({ send }, use) =>
    use((...cars) =>
      send(
        'jobs',
        'WIP,Reg,VIN,Date,Tech,Work Required,Hours',
        ...cars.map((car) => `${car},03/02/2027,Dan Whitlock,Service,1`),
      ),
    ),
  past: ({ send }, use) => use((...rows) => send('history', 'Reg,VIN,Date,Invoice,Work Done', ...rows)),
  find: ({ controller }, use) => use((search) => controller.call('searchVehicles', { query: { search } })),
  workOn: ({ controller }, use) =>
    use(async (query) =>
      (await controller.call('getVehicleHistory', { query })).map(({ description }) => description),
    ),
  inWork: async ({ server, controller }, use) => {
    const { dealership } = await controller.call('getProfile');
    await use((run) => transact(server.services, { dealership }, run));
  },
});

test('cars with no plate are never shared, and each keeps its own vehicle', async ({ book, tech }) => {
  const cars = ['1,TBA,', '2,TBA,', '3,n/a,TBC', `4,NEW,${VIN}`];
  await book(...cars);
  const vehicles = () => Promise.all(['1', '2', '3', '4'].map(async (ref) => (await tech.job(ref)).vehicle));
  const first = await vehicles();
  expect(new Set(first.map(({ id }) => id)).size).toBe(4);
  expect(first.map(({ registration, vin }) => [registration, vin])).toEqual([
    ['', null],
    ['', null],
    ['', null],
    ['', VIN],
  ]);
  expect(await book(...cars)).toMatchObject({ unchanged: 4 });

  await book('1,ZZ27 NEW,', `2,TBA,${OTHER_VIN}`, '3,NEW,', `4,ZZ27 NEX,${VIN}`);
  expect(await vehicles()).toEqual([
    { ...first[0], registration: 'ZZ27NEW' },
    { ...first[1], vin: OTHER_VIN },
    first[2],
    { ...first[3], registration: 'ZZ27NEX' },
  ]);
});

test("a new plate keeps the car's history and its customer's link, and old rows do not undo it", async ({
  book,
  past,
  workOn,
  tech,
}) => {
  await past(`ZZ19 OLD,${VIN},01/03/2024,1,Cambelt`);
  await book(`1,ZZ19 OLD,${VIN}`);
  const customer = await (await quotedCheck(tech, '1')).send();
  await book(`1,ZZ 1,${VIN}`);
  expect((await customer.read()).vehicle.registration).toBe('ZZ1');

  await past(`ZZ19 OLD,${VIN},01/03/2025,2,Clutch`, 'ZZ19 OLD,,01/03/2026,3,Tyres');
  expect(await past(`ZZ 1,${VIN},01/03/2024,1,Cambelt`)).toMatchObject({ created: 0, unchanged: 1 });
  expect((await tech.job('1')).vehicle.registration).toBe('ZZ1');
  expect(await workOn({ registration: 'ZZ1' })).toEqual(['Tyres', 'Clutch', 'Cambelt']);
});

test('a plate that moves to another VIN leaves the history behind', async ({ send, past, workOn, find }) => {
  await send('vehicles', 'Reg,VIN,Make', `ZZ 1,${VIN},Ford`);
  await past('ZZ 1,,01/03/2024,1,Cambelt');
  await send('vehicles', 'Reg,VIN,Make', `ZZ 1,${OTHER_VIN},Ford`);
  await past('ZZ 1,,01/03/2024,1,Cambelt', 'ZZ 1,,01/03/2025,2,Clutch', `ZZ 1,${VIN},01/03/2026,3,Tyres`);

  expect(await workOn({ registration: 'ZZ1' })).toEqual([]);
  expect(await workOn({ vin: VIN })).toEqual(['Tyres', 'Clutch', 'Cambelt']);
  expect(await find('ZZ1')).toMatchObject([
    { registration: 'ZZ1', vin: OTHER_VIN, make: 'Ford' },
    { registration: '', vin: VIN },
  ]);
  await past(`ZZ 9,${VIN},01/03/2020,4,MOT`);
  expect(await find(VIN)).toMatchObject([{ registration: '' }]);
});

test('a car known only from history has the plate of its latest visit', async ({ past, find }) => {
  await past(
    `ZZ 2,${VIN},01/03/2025,2,Clutch`,
    `ZZ 1,${VIN},01/03/2026,3,Tyres`,
    `ZZ 3,${VIN},01/03/2024,1,MOT`,
  );
  expect(await find(VIN)).toMatchObject([{ registration: 'ZZ1' }]);
});

test('a car known once by VIN and once by plate becomes one', async ({ send, book, past, workOn, tech }) => {
  await send('vehicles', 'Chassis No,Colour', `${VIN},Red`);
  await send('vehicles', 'Reg,Make', 'ZZ 1,Kia');
  await past(`,${VIN},01/03/2024,1,PDI`, 'ZZ 1,,01/03/2025,2,Clutch');
  await book('9,ZZ 1,');
  const customer = await (await quotedCheck(tech, '9')).send();
  await book(`9,ZZ 1,${VIN}`);

  expect((await tech.job('9')).vehicle).toMatchObject({
    registration: 'ZZ1',
    vin: VIN,
    make: 'Kia',
    colour: 'Red',
  });
  expect(await workOn({ vin: VIN })).toEqual(['Clutch', 'PDI']);
  expect((await customer.read()).vehicle.registration).toBe('ZZ1');
});

test('an export that gains a VIN column undoes no edit', async ({ send, tech }) => {
  await send('vehicles', 'Reg,Colour', 'AB12CDE,Navy');
  await tech.call('saveJobVehicle', {
    params: { id: (await tech.job('1042')).id },
    body: { colour: 'Teal' },
  });
  await send('vehicles', 'Reg,VIN,Colour', `AB12CDE,${VIN},Navy`);
  expect((await tech.job('1042')).vehicle).toMatchObject({ vin: VIN, colour: 'Teal' });
});

test('a row that names no car, or gives a plate twice, says so', async ({ send }) => {
  const rows = [`ZZ 1,${VIN}`, `ZZ 1,${OTHER_VIN}`, 'TBA,', ',1A20001', 'ZZ 2,1A20001', 'ZZ2,'];
  expect(await send('vehicles', 'Reg,VIN', ...rows)).toMatchObject({
    created: 3,
    rejected: [4, 5, 7].map((row) => ({ row, column: 'Reg' })),
    notes: expect.arrayContaining([
      expect.stringContaining('to a different VIN'),
      expect.stringContaining('"1A20001" is not a VIN'),
    ]),
  });
});

test('a vehicle is found by its VIN or the end of it, in its own dealership', async ({
  send,
  find,
  tech,
  other,
}) => {
  await send('vehicles', 'VIN,Make', `${VIN},Ford`, 'VF7XXXGCDX2B20001,Citroën');
  const lookUp = (device, vin) => device.call('lookUpVehicle', { query: { vin } });
  for (const typed of [VIN, 'wfOxxxgcdx 1a20001', '1A20001']) {
    expect(await lookUp(tech, typed)).toMatchObject({ vin: VIN, registration: '', make: 'Ford' });
  }
  await expect(lookUp(tech, '20001')).rejects.toMatchObject({ code: 'several_vehicles' });
  await expect(lookUp(other, VIN)).rejects.toMatchObject({ status: 404 });
  expect([(await find('20001')).length, await find('1'), await find('%')]).toEqual([2, [], []]);
});

test('a controller changes a plate, and says what it means if another record has it', async ({
  server,
  send,
  past,
  find,
  workOn,
  controller,
}) => {
  await send('vehicles', 'Reg,Make', 'ZZ 1,Kia');
  await past('ZZ 1,,01/03/2024,1,Cambelt', 'ZZ 3,,01/03/2025,2,Clutch', 'ZZ 4,,01/03/2026,3,Tyres');
  const [{ id }] = await find('ZZ1');
  const change = (body) => controller.call('changePlate', { params: { id }, body });

  await change({ registration: 'zz 2' });
  expect(await send('vehicles', 'Reg,Make', 'ZZ 1,Kia')).toMatchObject({ unchanged: 1 });
  expect(await find('ZZ1')).toMatchObject([{ id, registration: 'ZZ2' }]);
  await expect(change({ registration: 'TBA' })).rejects.toMatchObject({ status: 400 });
  await expect(change({ registration: 'ZZ3' })).rejects.toMatchObject({ code: 'plate_taken' });

  await change({ registration: 'ZZ3', ifTaken: 'join' });
  server.clock.advance(DAY);
  await change({ registration: 'ZZ4', ifTaken: 'move' });
  expect(await workOn({ registration: 'ZZ4' })).toEqual(['Clutch', 'Cambelt']);
  expect(await workOn({ id: (await find('ZZ4'))[1].id })).toEqual(['Tyres']);
});

test("a job's corrected plate is another car, unless its VIN says otherwise", async ({ inWork }) => {
  await inWork(async (work) => {
    const { id } = await saveVehicle(work, { registration: 'ZZ1', vin: VIN });
    const keeps = async (given) => (await saveVehicle(work, given, id)).id === id;
    expect(await keeps({ colour: 'Red' })).toBe(true);
    expect(await keeps({ registration: 'TBA' })).toBe(true);
    expect(await keeps({ registration: '', vin: null })).toBe(true);
    expect(await keeps({ registration: '', vin: '' })).toBe(false);
    expect(await keeps({ registration: 'ZZ2' })).toBe(false);
    expect(await keeps({ vin: OTHER_VIN })).toBe(false);
    expect(await keeps({ registration: 'ZZ3', vin: VIN })).toBe(true);
  });
});

test('sightings give the same register in one batch as one by one', async ({ inWork }) => {
  const sighting = fc.record({
    plate: fc.constantFrom('', 'A', 'B', 'C'),
    vin: fc.constantFrom('', 'A', 'B', 'C'),
    seenOn: fc.constantFrom(undefined, undefined, '2024-01-01', '2025-01-01'),
    mileage: fc.nat(9),
  });
  let run = 1000;
  const registerAfter = (sightings, size) =>
    inWork(async (work) => {
      const mark = `Z${++run}`;
      const named = sightings.map(({ plate, vin, ...rest }) => ({
        ...rest,
        make: mark,
        registration: plate && mark + plate,
        vin: vin && mark + vin,
      }));
      for (let at = 0; at < named.length; at += size) await saveVehicles(work, named.slice(at, at + size));
      const rows = await work.db.selectFrom('vehicles').selectAll().where('make', '=', mark).execute();
      return rows
        .map(({ registration, vin, mileage }) => `${registration} ${vin} ${mileage}`.replaceAll(mark, ''))
        .sort();
    });
  await fc.assert(
    fc.asyncProperty(fc.array(sighting, { minLength: 4, maxLength: 12 }), async (sightings) => {
      const oneByOne = await registerAfter(sightings, 1);
      expect(await registerAfter(sightings, 3)).toEqual(oneByOne);
      expect(await registerAfter(sightings, 12)).toEqual(oneByOne);
      for (const { vin } of sightings.filter((each) => each.vin)) {
        expect(oneByOne.filter((line) => line.includes(` ${vin} `))).toHaveLength(1);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a car with no plate reads well on the customer's page, and is found for erasure by its VIN", async ({
  book,
  tech,
  controller,
}) => {
  await book(`1,TBA,${VIN}`, '2,TBA,');
  const customer = await (await quotedCheck(tech, '1')).send();
  expect(await customer.page()).not.toContain('class="plate"');
  expect((await controller.call('getReportOverview')).waiting).toMatchObject([
    { registration: '', vin: VIN },
  ]);

  const search = (words) => controller.call('findCustomers', { body: { search: words } });
  expect(await search('1A20001')).toMatchObject([{ jobs: [{ plannerRef: '1', vin: VIN }] }]);
  expect(await search('???')).toEqual([]);
});
