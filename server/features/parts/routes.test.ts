import { randomUUID } from 'node:crypto';
import { MINUTE, toIso } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { transact } from '../../platform/work';
import { test } from '../../testing/fixtures';
import { requestParts, cancelPartsRequest } from './approved-work';

const onHand = async (device, barcode) => (await device.call('findStockItem', { query: { barcode } })).onHand;
const prepare = (device, job, partNumber, qty, status) =>
  device.call('addPart', { params: { id: job.id }, body: { id: randomUUID(), partNumber, qty, status } });
const issue = (device, part, body) => device.call('issuePart', { params: { id: part.id }, body });
const thread = (device, job) => device.call('listPartsNotes', { query: { jobId: job.id } });
const write = (device, job, text) =>
  device.call('addPartsNote', { body: { id: randomUUID(), jobId: job.id, text } });

test('stock falls once, with retries and two people at once, and an issue cannot be undone', async ({
  tech,
  parts,
}) => {
  const part = await prepare(parts, await tech.job('1042'), 'oil 5w30', 4.3);
  const action = { actionId: randomUUID() };
  const answers = await Promise.all([
    issue(tech, part, action),
    issue(parts, part),
    issue(tech, part, action),
    issue(tech, part),
  ]);
  expect(answers.map((each) => each.status)).toEqual(Array(4).fill('issued'));
  expect(await onHand(tech, 'OIL-5W30')).toBe(175.7);
  const params = { id: part.id };
  await expect(parts.call('markPart', { params, body: { status: 'prepared' } })).rejects.toMatchObject({
    status: 409,
  });
  await expect(parts.call('removePart', { params })).rejects.toMatchObject({ status: 409 });
});

test('issuing less than was prepared leaves the rest prepared', async ({ tech, parts }) => {
  const job = await tech.job('1042');
  await issue(tech, await prepare(parts, job, 'OIL-5W30', 5), { qty: 4.3 });
  const rows = await tech.call('listParts', { params: { id: job.id } });
  expect(Object.fromEntries(rows.map((row) => [row.status, row.qty]))).toEqual({
    issued: 4.3,
    prepared: 0.7,
  });
});

test('more than is on hand is allowed, and writes a note to parts', async ({ tech }) => {
  const job = await tech.job('1042');
  await issue(tech, await prepare(tech, job, 'BT-096', 1));
  expect(await thread(tech, job)).toEqual([]);
  await issue(tech, await prepare(tech, job, 'BT-096', 2));
  expect(await onHand(tech, 'BT-096')).toBe(-2);
  expect(await thread(tech, job)).toMatchObject([
    {
      text: 'Issued 2 × Battery 096, 70 Ah (BT-096) with 0 on hand. Please check the stock.',
      readByParts: false,
    },
  ]);
});

test('a bad quantity, an unknown part and a long note are refused', async ({ tech }) => {
  const job = await tech.job('1042');
  for (const qty of [0, -1, 'two'])
    await expect(prepare(tech, job, 'OF-1001', qty)).rejects.toHaveProperty('fields.qty');
  await expect(prepare(tech, job, 'NOPE', 1)).rejects.toMatchObject({
    status: 404,
    message: 'Part not found',
  });
  await expect(write(tech, job, 'x'.repeat(1001))).rejects.toHaveProperty('fields.text');
  expect((await write(tech, job, 'x'.repeat(1000))).text).toHaveLength(1000);
});

test('a note is unread on the other side until that side reads it', async ({ tech, parts }) => {
  const job = await tech.job('1042');
  const asked = await write(tech, job, 'Any sump washers?');
  await write(parts, job, 'On the counter');
  await parts.call('markPartsNotesRead', { body: { jobId: job.id, ids: [asked.id] } });
  expect(await thread(tech, job)).toMatchObject([
    { authorName: 'Dan Whitlock', readByParts: true, readByTechnician: true },
    { fromParts: true, readByParts: true, readByTechnician: false },
  ]);
});

test('the inbox puts a job that holds up its technician first, then the longest wait', async ({
  server,
  tech,
  tech2,
  parts,
  other,
}) => {
  const held = await tech.job('1044');
  for (const [device, job] of [
    [tech2, await tech2.job('1046')],
    [tech, await tech.job('1042')],
    [tech, held],
  ]) {
    await write(device, job, 'Hello');
    server.clock.advance(MINUTE);
  }
  for (const event of [{ type: 'on' }, { type: 'pause', reason: 'awaiting_parts' }]) {
    server.clock.advance(MINUTE);
    await tech.call('recordClockEvent', {
      body: {
        id: randomUUID(),
        jobId: held.id,
        source: 'tap',
        deviceTime: toIso(server.clock.now()),
        ...event,
      },
    });
  }
  const inbox = await parts.call('getPartsInbox');
  expect(inbox.slice(0, 4).map((entry) => [entry.job.plannerRef, entry.unreadNotes])).toEqual([
    ['1044', 1],
    ['1046', 1],
    ['1042', 1],
    ['1043', 0],
  ]);
  expect(await other.call('getPartsInbox')).toEqual([]);
});

test('a request leaves the inbox when its job ends, and returns with the job', async ({
  server,
  tech,
  parts,
  controller,
}) => {
  const { id } = await tech.job('1042');
  const line = { id: randomUUID(), jobId: id, description: 'Front brake pads, fitted' };
  await transact(server.services, tech, (work) => requestParts(work, line));
  const requests = async () =>
    (await parts.call('getPartsInbox')).find(({ job }) => job.id === id)?.openRequests;
  await controller.call('changeJob', { params: { id }, body: { cancelled: true } });
  expect(await requests()).toBeUndefined();
  await controller.call('changeJob', { params: { id }, body: { cancelled: false } });
  expect(await requests()).toBe(1);
});

test('approved work makes one request, which follows a change of mind', async ({ server, tech, parts }) => {
  const job = await tech.job('1042');
  const params = { id: job.id };
  const line = { id: randomUUID(), jobId: job.id, description: 'Front brake pads, fitted' };
  const run = (change) => transact(server.services, tech, (work) => change(work, line));
  await run(requestParts);
  await run(requestParts);
  await parts.call('markPartsRequest', { params: { id: line.id }, body: { status: 'not_in_stock' } });
  expect(await tech.call('listPartsRequests', { params })).toMatchObject([{ status: 'not_in_stock' }]);
  await run(cancelPartsRequest);
  expect(await tech.call('listPartsRequests', { params })).toEqual([]);
  expect((await thread(tech, job)).map((note) => note.text)).toEqual([
    'Not in stock: parts for Front brake pads, fitted',
    'No longer going ahead: Front brake pads, fitted',
  ]);
});
