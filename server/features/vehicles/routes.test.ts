import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { samplePdf } from '../../demo/sample-pdf';
import { test } from '../../testing/fixtures';
import { startTestServer } from '../../testing/test-server';
import { tap } from '../clock/testing/tap';
import { sendFile } from '../imports/testing/send-file';
import { upload } from '../media/testing/uploads';

const lookUp = (device, registration) => device.call('lookUpVehicle', { query: { registration } });
const historyOf = async (device, plannerRef) =>
  device.call('getJobHistory', { params: { id: (await device.job(plannerRef)).id } });

test("the lookup answers from the dealership's own register, and invents nothing", async ({
  server,
  controller,
  tech,
  other,
}) => {
  await sendFile(
    server,
    controller,
    'vehicles',
    'VRM,Manufacturer,Color,MOT Due,Odometer\nzz70 abc,Kia,Green,14-Mar-27,"48,250"\nZZ1,,,,',
  );
  expect(await lookUp(tech, 'zz70-abc')).toEqual({
    registration: 'ZZ70ABC',
    vin: null,
    make: 'Kia',
    model: '',
    colour: 'Green',
    year: null,
    fuelType: null,
    motExpiry: '2027-03-14',
    mileage: 48250,
  });
  for (const [device, registration] of [
    [other, 'ZZ70ABC'],
    [tech, 'ZZ1'],
    [tech, 'ZZ2'],
  ]) {
    await expect(lookUp(device, registration)).rejects.toMatchObject({ status: 404 });
  }
});

test('typed details and mileage stand, against an earlier tap and a repeated export', async ({
  server,
  controller,
  tech,
  tech2,
}) => {
  const file = 'Reg,Colour,Mileage,Year\nAB12CDE,Navy,80000,';
  await sendFile(server, controller, 'vehicles', file);
  const params = { id: (await tech.job('1042')).id };
  await tech.call('saveJobVehicle', { params, body: { colour: 'Teal', mileage: 84300 } });
  const earlier = { deviceTime: '2027-02-03T08:00:00Z', clockOffset: 0 };
  await controller.call('saveJobVehicle', {
    params,
    body: { colour: 'Pink', mileage: 1, model: 'Focus ST', ...earlier },
  });
  expect(await sendFile(server, controller, 'vehicles', file)).toMatchObject({ unchanged: 1 });
  expect(await tech.job('1042')).toMatchObject({
    mileage: 84300,
    vehicle: { colour: 'Teal', model: 'Focus ST', mileage: 84300, year: 2012 },
  });
  await expect(tech.call('saveJobVehicle', { params, body: { mileage: -1 } })).rejects.toMatchObject({
    status: 400,
  });
  await expect(tech2.call('saveJobVehicle', { params, body: { mileage: 1 } })).rejects.toMatchObject({
    status: 404,
  });
});

test('imported history shows latest first with the documents that the DMS sends, and stays off the board', async ({
  server,
  controller,
  tech,
  other,
}) => {
  const file = [
    'Reg,Invoice Date,WIP,Work Done,Mileage,Advisories',
    'AB12 CDE,01/03/2025,1043,Service,60000,Tyres low',
    'AB12 CDE,02/03/2026,1043,Two tyres,70000,',
    'AB12 CDE,04/02/2027,,Not yet,,',
  ].join('\n');
  expect(await sendFile(server, controller, 'history', file)).toMatchObject({
    created: 2,
    rejected: [{ row: 4, column: 'Invoice Date' }],
  });
  expect(await sendFile(server, controller, 'history', file.replace('low', 'worn'))).toMatchObject({
    created: 0,
    updated: 1,
    unchanged: 1,
  });

  const { key } = await controller.call('addPlannerKey', { body: { name: 'DMS' } });
  const attach = async (fields) => {
    const body = new FormData();
    for (const [name, value] of Object.entries({ registration: 'AB12CDE', ...fields })) body.set(name, value);
    body.set('file', new Blob([await samplePdf(['Invoice'])]), 'Invoice.pdf');
    return (
      await fetch(`${server.url}/planner/documents`, {
        method: 'POST',
        headers: { authorization: `Bearer ${key}` },
        body,
      })
    ).status;
  };
  const document = { id: randomUUID(), plannerRef: '1043', date: '2025-03-01' };
  expect([await attach(document), await attach(document)]).toEqual([200, 200]);
  expect(await attach({ id: randomUUID(), plannerRef: '1043' })).toBe(409);
  expect(await attach({ id: randomUUID(), plannerRef: '9' })).toBe(404);

  const visits = await historyOf(tech, '1042');
  expect(visits).toMatchObject([
    { date: '2026-03-02', plannerRef: '1043', description: 'Two tyres', mileage: 70000, documents: [] },
    { date: '2025-03-01', importedFindings: 'Tyres worn', documents: [{ fileName: 'Invoice.pdf' }] },
  ]);
  expect((await fetch(server.url + visits[1].documents[0].url)).headers.get('content-type')).toBe(
    'application/pdf',
  );
  expect(await controller.call('listJobs', { query: { date: '2026-03-02' } })).toEqual([]);
  await expect(controller.call('reopenJob', { params: { id: visits[0].jobId } })).rejects.toMatchObject({
    code: 'past_job',
  });

  await controller.call('eraseCustomer', { body: { jobIds: [visits[1].jobId] } });
  expect(await attach(document)).toBe(409);
  expect((await historyOf(tech, '1042'))[1].documents).toEqual([]);
  expect(await other.call('getVehicleHistory', { query: { registration: 'AB12CDE' } })).toEqual([]);
});

test("the demo's history has another technician's findings, readings and documents", async () => {
  const server = await startTestServer({ seed: 'full' });
  onTestFinished(server.close);
  const visits = await historyOf(await server.signIn('tech'), '1042');
  expect(visits.find(({ mileage }) => mileage === 75640)).toMatchObject({
    findings: [{ label: 'Front brake pads', status: 'recommended', value: 4.5, unit: 'mm' }],
    documents: [{ mime: 'application/pdf' }],
  });
});

test('visits past the first hundred are given when asked for', async ({ server, controller, tech }) => {
  const rows = Array.from({ length: 101 }, (_, index) => `AB12CDE,14/03/2020,Visit ${index}`);
  await sendFile(server, controller, 'history', ['Reg,Date,Work Done', ...rows].join('\n'));
  const params = { id: (await tech.job('1042')).id };
  expect(await tech.call('getJobHistory', { params })).toHaveLength(100);
  expect(await tech.call('getJobHistory', { params, query: { limit: 200 } })).toHaveLength(101);
  expect(
    await controller.call('getVehicleHistory', { query: { registration: 'AB12CDE', limit: 200 } }),
  ).toHaveLength(101);
});

test('a visit is dated when its work was done, and one with only documents is listed', async ({
  server,
  controller,
  tech,
}) => {
  const book = (plannerRef, plannedDate) =>
    controller.call('addJob', {
      body: {
        plannerRef,
        plannedDate,
        registration: 'AB12CDE',
        description: 'Work',
        jobType: 'valet',
        plannedMinutes: 30,
        allocatedTechId: tech.user.id,
      },
    });
  const [late, clocked, papers] = [
    await book('A', '2027-01-02'),
    await book('B', '2027-01-03'),
    await book('C', '2027-01-20'),
  ];
  await book('D', '2027-01-21');
  await tap(tech, clocked, 'on');
  server.clock.advance(60_000);
  await controller.call('completeJob', { params: late });
  await upload(server, controller, { jobId: papers.id, kind: 'document' }, await samplePdf(['Estimate']));
  expect(await historyOf(tech, '1042')).toMatchObject([
    { plannerRef: 'A', date: '2027-02-03' },
    { plannerRef: 'B', date: '2027-02-03' },
    { plannerRef: 'C', date: '2027-01-20', finished: false, documents: [{ mime: 'application/pdf' }] },
  ]);
});

test("a job keeps the register's last reading, however often its own is edited", async ({
  server,
  controller,
  tech,
}) => {
  await sendFile(server, controller, 'vehicles', 'Reg,Mileage\nAB12CDE,80000');
  const params = { id: (await tech.job('1042')).id };
  for (const mileage of [843000, 84300]) await tech.call('saveJobVehicle', { params, body: { mileage } });
  expect(await tech.job('1042')).toMatchObject({
    mileage: 84300,
    mileageBefore: 80000,
    vehicle: { mileage: 84300 },
  });
});
