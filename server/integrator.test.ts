import { randomUUID as uuid } from 'node:crypto';
import { DAY, MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { drawImage } from './features/media/testing/uploads';
import { recordingOf } from './features/voice/testing/speech';
import { test } from './testing/fixtures';

// Integrators rely on these paths and names, so nothing here comes from the route definitions,
// and every optional field is left out.

const FIELDS = {
  user: 'id dealershipId role displayName',
  vehicle: 'id registration make model colour year fuelType motExpiry mileage',
  job: `id dealershipId plannerRef vehicleId customerFirstName customerContact description jobType allocatedTechId
    allottedMinutes status plannedDate checklistTemplateId vehicle workedSeconds runningSince`,
  clockEvent: 'id jobId techId type reason at source deviceTime',
  checklistItem: 'key label mandatory done note',
  vhcItem: 'id jobId group label status note value unit photoIds quoteLineIds customerDecision',
  menuItem: 'id dealershipId name makes labourMinutes partsPrice labourPrice active',
  quoteLine: 'id vhcItemId menuItemId priceTotal',
  vhcReport: 'id jobId state videoId linkToken sentAt expiresAt confirmedName confirmedAt',
  media: 'id jobId kind fileName mime sizeBytes storageRef processing uploadedBy at',
  part: 'id jobId partNumber barcode description qty status issuedBy issuedAt',
  stockItem: 'dealershipId partNumber barcode description onHand',
  partsNote: 'id jobId authorId text at readByParts',
};

function expectRecord(kind, record, values = {}) {
  const missing = FIELDS[kind].split(/\s+/).filter((field) => !(field in record));
  expect.soft(missing, kind).toEqual([]);
  expect.soft(record).toMatchObject(values);
}

function client({ url }, headers = {}) {
  async function ask(request, body?, type = 'application/json') {
    const [method, path] = request.split(' ');
    const form = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: { accept: 'application/json', ...(!form && { 'content-type': type }), ...headers },
      body: form || typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }
  const call = async (...request) => {
    const { status, body } = await ask(...request);
    expect(status, `${request[0]}: ${JSON.stringify(body)}`).toBe(200);
    return body;
  };
  call.refused = async (...request) => {
    const { status, body } = await ask(...request);
    expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    return status;
  };
  return call;
}

const login = (email) => ({ email, password: 'demo-workshop' });
const bearer = (server, { accessToken }) => client(server, { authorization: `Bearer ${accessToken}` });
const signIn = async (server, name) =>
  bearer(server, await client(server)('POST /auth/login', login(`${name}@demo.example`)));

function form(fields, content, name) {
  const body = new FormData();
  for (const [field, value] of Object.entries(fields)) body.append(field, value);
  body.append('file', new Blob([content]), name);
  return body;
}

test('an account signs in, refreshes and is deleted', async ({ server }) => {
  const anyone = client(server);
  await anyone('GET /health');
  expect((await anyone('GET /openapi.json')).paths).toHaveProperty(['/clock-events']);
  expect(await anyone.refused('GET /jobs?date=today')).toBe(401);
  expect(await anyone.refused('POST /auth/login', { email: 'tech@demo.example', password: 'no' })).toBe(401);

  const { refreshToken, user } = await anyone('POST /auth/login', login('tech2@demo.example'));
  expectRecord('user', user, { role: 'technician' });
  const grant = await anyone('POST /auth/refresh', { refreshToken });
  expect(grant).toMatchObject({ user, refreshToken: expect.any(String) });
  await bearer(server, grant)('DELETE /me');
  expect(await anyone.refused('POST /auth/login', login('tech2@demo.example'))).toBe(401);
});

test('a job is imported, clocked, checked off and completed', async ({ server }) => {
  const [tech, controller] = [await signIn(server, 'tech'), await signIn(server, 'controller')];
  const file = `plannerRef,plannedDate,technician,registration,make,model,customerFirstName,customerContact,description,jobType,allottedMinutes
7001,2027-02-03,tech@demo.example,cd34 efg,Ford,Kuga,Ash,ash@customer.example,Annual service,service,60`;
  const counts = { created: 1, updated: 0, unchanged: 0, rejected: [] };
  expect(await controller('POST /imports/jobs?dryRun=true', file, 'text/csv')).toMatchObject(counts);
  expect(await controller('POST /imports/jobs', file, 'text/csv')).toMatchObject(counts);
  expect(await controller('POST /imports/jobs', file, 'text/csv')).toMatchObject({ unchanged: 1 });
  expect(await controller.refused('POST /imports/jobs', '', 'text/csv')).toBe(422);

  const jobs = await tech('GET /jobs?date=today');
  expect(await tech('GET /jobs?date=2027-02-03')).toEqual(jobs);
  expect((await controller('GET /jobs?date=today')).length).toBeGreaterThan(jobs.length);
  const job = jobs.at(-1);
  expectRecord('job', job, { plannerRef: '7001', allottedMinutes: 60, status: 'allocated' });
  expectRecord('vehicle', job.vehicle, { registration: 'CD34EFG' });

  const event = (type) => ({
    id: uuid(),
    jobId: job.id,
    type,
    source: 'tap',
    deviceTime: '2020-01-01T00:00:00Z',
  });
  const on = event('on');
  const stamped = await tech('POST /clock-events', on);
  expectRecord('clockEvent', stamped, { at: '2027-02-03T09:00:00.000Z' });
  server.clock.advance(2 * MINUTE);
  expect(await tech('POST /clock-events', on)).toEqual(stamped);
  expect(await tech(`GET /jobs/${job.id}`)).toMatchObject({ runningSince: stamped.at, workedSeconds: 0 });
  await tech('POST /clock-events', event('pause'));
  expect(await tech(`GET /jobs/${job.id}`)).toMatchObject({ runningSince: null, workedSeconds: 120 });

  expect(await tech.refused(`POST /jobs/${job.id}/complete`)).toBe(409);
  for (const item of await tech(`GET /jobs/${job.id}/checklist`)) {
    expectRecord('checklistItem', item);
    if (item.mandatory) await tech(`PUT /jobs/${job.id}/checklist/${item.key}`, { done: true });
  }
  await tech('POST /clock-events', event('off'));
  expectRecord('job', await tech(`POST /jobs/${job.id}/complete`), { status: 'complete' });
});

test('a finding is quoted, sent and confirmed', async ({ server }) => {
  const [tech, controller] = [await signIn(server, 'tech'), await signIn(server, 'controller')];
  const [job] = await tech('GET /jobs?date=today');
  const { report, reports, items } = await tech(`GET /jobs/${job.id}/vhc`);
  expect(reports).toEqual([report]);
  expect(await tech.refused(`POST /vhc-reports/${report.id}/send`)).toBe(409);

  for (const { id } of items) await tech(`PUT /vhc-items/${id}`, { status: 'ok' });
  const pads = items.find(({ label }) => label === 'Front brake pads');
  await tech(`PUT /vhc-items/${pads.id}`, { status: 'urgent', value: 2 });
  const noted = await tech(`PUT /vhc-items/${pads.id}`, { note: 'Worn' });
  expectRecord('vhcItem', noted, { status: 'urgent', value: 2, note: 'Worn', customerDecision: 'pending' });

  const work = (await tech('GET /menu-items?make=Ford')).find(
    ({ name }) => name === 'Front brake pads, fitted',
  );
  const line = await tech('POST /quote-lines', { id: uuid(), vhcItemId: pads.id, menuItemId: work.id });
  expectRecord('quoteLine', line, { priceTotal: '189.00' });
  expect(await tech.refused(`PUT /menu-items/${work.id}`, { partsPrice: '1.00' })).toBe(403);
  const dearer = await controller(`PUT /menu-items/${work.id}`, { partsPrice: '500.00' });
  expectRecord('menuItem', dearer, { ...work, partsPrice: '500.00' });

  expect(await tech.refused(`POST /vhc-reports/${report.id}/send`, { revision: 1 })).toBe(409);
  const sent = await tech(`POST /vhc-reports/${report.id}/send`);
  expectRecord('vhcReport', sent, { state: 'sent', linkToken: expect.stringMatching(/^.{32}$/) });
  expect(Date.parse(sent.expiresAt) - Date.parse(sent.sentAt)).toBe(7 * DAY);

  const customer = client(server);
  const page = `/v/${sent.linkToken}`;
  expect(await (await fetch(sent.link)).text()).toContain('£189.00');
  expect(await customer(`GET ${page}`)).toMatchObject({ state: 'sent' });
  await customer(`POST ${page}/decisions`, { decisions: [{ itemId: pads.id, decision: 'approved' }] });
  expect(await customer.refused(`POST ${page}/confirm`, { name: 'Sam', total: '1.00' })).toBe(409);
  await customer(`POST ${page}/confirm`, { name: 'Sam Example' });
  const decline = { decisions: [{ itemId: pads.id, decision: 'declined' }] };
  expect(await customer.refused(`POST ${page}/decisions`, decline)).toBe(409);

  const after = await tech(`GET /jobs/${job.id}/vhc`);
  expect(after.report).toMatchObject({ state: 'confirmed', confirmedName: 'Sam Example' });
  expect(after.items.find(({ id }) => id === pads.id)).toMatchObject({
    customerDecision: 'approved',
    quoteLineIds: [line.id],
    quoteLines: [{ priceTotal: '189.00' }],
  });
  expect((await tech(`GET /jobs/${job.id}`)).allottedMinutes).toBe(job.allottedMinutes + work.labourMinutes);
  expect(await (await fetch(`${server.url}/v/${'x'.repeat(32)}`)).text()).toContain('expired');
});

test('a part is found, prepared and issued, with a note', async ({ server }) => {
  const [tech, parts] = [await signIn(server, 'tech'), await signIn(server, 'parts')];
  const [job] = await tech('GET /jobs?date=today');
  const stock = await tech('GET /stock?barcode=036000291452');
  expectRecord('stockItem', stock);
  expect(await tech.refused('GET /stock?barcode=999')).toBe(404);

  for (const staff of [parts, tech]) {
    const part = await staff(`POST /jobs/${job.id}/parts`, {
      id: uuid(),
      partNumber: stock.partNumber,
      qty: 1,
    });
    expectRecord('part', part, { status: 'prepared' });
    expectRecord('part', await tech(`POST /parts/${part.id}/issue`), { status: 'issued' });
  }
  expect((await tech('GET /stock?barcode=036000291452')).onHand).toBe(stock.onHand - 2);

  const note = await tech('POST /parts-notes', { id: uuid(), jobId: job.id, text: 'One more, please' });
  expectRecord('partsNote', note, { readByParts: false });
  expect(await parts(`GET /parts-notes?jobId=${job.id}`)).toContainEqual(note);
  const tooLong = { id: uuid(), jobId: job.id, text: 'x'.repeat(1001) };
  expect(await tech.refused('POST /parts-notes', tooLong)).toBe(400);
});

test('a photo is stored, a phrase is heard and a vehicle is looked up', async ({ server }) => {
  const tech = await signIn(server, 'tech');
  const [job] = await tech('GET /jobs?date=today');
  const fields = { id: uuid(), jobId: job.id, kind: 'photo' };
  const photo = await drawImage().jpeg().toBuffer();
  expectRecord('media', await tech('POST /media', form(fields, photo, 'pads.jpg')), fields);
  const { processing, url } = await tech(`GET /media/${fields.id}`);
  expect(processing).toBe('ready');
  expect((await fetch(new URL(url, server.url))).headers.get('content-type')).toBe('image/jpeg');

  const speech = form({}, await recordingOf('clock on next job', 'wav'), 'phrase.wav');
  expect(await tech('POST /voice/transcribe', speech)).toEqual({ text: 'clock on next job', sure: true });

  const found = await tech('GET /vehicles/lookup?registration=AB12CDE');
  expect(found).toMatchObject({ registration: 'AB12CDE', make: 'Ford', model: 'Focus', colour: 'Blue' });
  expect(Object.keys(found)).toEqual(expect.arrayContaining(['year', 'fuelType', 'motExpiry', 'mileage']));
  expect(await tech.refused('GET /vehicles/lookup?registration=ZZ99ZZZ')).toBe(404);
});

test.for([
  ['menu', 'name,makes,labourMinutes,partsPrice,labourPrice,active\nTow bar,Ford,90,200.00,120.00,true'],
  ['stock', 'partNumber,barcode,description,onHand\nTB-1,5012345678900,Tow bar,2'],
  [
    'vehicles',
    'registration,make,model,colour,year,fuelType,motExpiry,mileage\nCD34EFG,Ford,Kuga,Red,2020,Petrol,2027-06-01,30000',
  ],
  [
    'history',
    'plannerRef,registration,plannedDate,mileage,description\n6001,AB12CDE,2026-05-01,41000,Cambelt',
  ],
])("a %s file is read by the records' own field names", async ([kind, file], { server, controller }) => {
  const answer = await bearer(server, controller)(`POST /imports/${kind}`, file, 'text/csv');
  expect(answer).toMatchObject({ created: 1, rejected: [] });
});
