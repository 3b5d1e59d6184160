import { randomUUID } from 'node:crypto';
import { needsAnswer } from '@workshop/core/parts/inbox';
import { totalQuantity } from '@workshop/core/parts/quantity';
import { MINUTE, toIso } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { transact } from '../../platform/work';
import { test } from '../../testing/fixtures';
import { readFeed } from '../planner/feed';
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

const rowsOf = async (device, job) =>
  (await device.call('listParts', { params: { id: job.id } }))
    .map(({ status, qty }) => `${status} ${qty}`)
    .sort();
const queued = (qty) => ({ qty, actionId: randomUUID(), remainderId: randomUUID() });
const feedOf = async (server, device) =>
  (await transact(server.services, device, (work) => readFeed(work, 'a key', { after: 0, limit: 100 })))
    .entries;
const entryOf = async (parts, job) =>
  (await parts.call('getPartsInbox')).find((each) => each.job.id === job.id);

test.for([
  { prepared: 4.3, first: 4.3, second: 5.5, rows: ['issued 1.2', 'issued 4.3'], total: 5.5 },
  { prepared: 4.3, first: 5.5, second: 4.3, rows: ['issued 5.5'], total: 5.5 },
  { prepared: 4, first: 1, second: 3, rows: ['issued 1', 'issued 3'], total: 4 },
  { prepared: 4, first: 3, second: 1, rows: ['issued 1', 'issued 3'], total: 4 },
  { prepared: 4, first: 1, second: 1, rows: ['issued 1', 'issued 1', 'prepared 2'], total: 2 },
  { prepared: 1, first: 1, second: 1, rows: ['issued 1'], total: 1 },
])(
  'issues of $first and $second from one row of $prepared record $total, and both sides are told',
  async ({ prepared, first, second, rows, total }, { server, tech, parts }) => {
    const job = await tech.job('1042');
    const part = await prepare(parts, job, 'OIL-5W30', prepared);
    await issue(parts, part, queued(first));
    const late = queued(second);
    await issue(tech, part, late);
    await issue(tech, part, late);
    await issue(parts, part, { qty: first });
    expect(await rowsOf(tech, job)).toEqual(rows);
    expect(await onHand(tech, 'OIL-5W30')).toBe(180 - total);
    expect(totalQuantity((await feedOf(server, parts)).map(({ data }) => data))).toBe(total);
    expect((await thread(tech, job)).slice(1)).toMatchObject([
      {
        text: expect.stringContaining(`recorded as ${total} in all`),
        readByParts: false,
        readByTechnician: false,
      },
    ]);
  },
);

test('a remainder that a colleague used up can still be issued from', async ({ tech, parts }) => {
  const job = await tech.job('1042');
  const part = await prepare(parts, job, 'SP-4402', 4);
  await issue(parts, part, queued(1));
  const offline = queued(3);
  await issue(tech, part, offline);
  expect(await issue(tech, { id: offline.remainderId }, queued(1))).toMatchObject({
    status: 'issued',
    qty: 1,
  });
});

test('a part taken off is news to the technician, and is recorded if it was fitted meanwhile', async ({
  tech,
  parts,
  controller,
}) => {
  const job = await tech.job('1042');
  const part = await prepare(controller, job, 'OIL-5W30', 4.3);
  await parts.call('removePart', { params: part });
  expect(await rowsOf(tech, job)).toEqual([]);
  await issue(tech, part, queued(4));
  expect(await rowsOf(tech, job)).toEqual(['issued 4']);
  expect(await onHand(tech, 'OIL-5W30')).toBe(176);
  expect(await thread(tech, job)).toMatchObject([
    { text: 'Prepared: 4.3 × Engine oil 5W-30, per litre', fromParts: true, readByTechnician: false },
    {
      text: 'Taken off this job: 4.3 × Engine oil 5W-30, per litre',
      fromParts: true,
      readByTechnician: false,
    },
    { text: expect.stringContaining('no longer on this job'), readByParts: false, readByTechnician: false },
  ]);
});

test('a return moves stock and tells the DMS once parts confirm it, and the issue stands', async ({
  server,
  tech,
  parts,
}) => {
  const job = await tech.job('1042');
  const part = await prepare(parts, job, 'SP-4402', 4);
  const askFor = (qty, id = randomUUID()) =>
    tech.call('askForReturn', { params: part, body: { id, qty, reason: 'Wrong thread' } }).then(() => id);
  const settle = (id, status) => parts.call('settleReturn', { params: { id }, body: { status } });
  await expect(askFor(1)).rejects.toMatchObject({ code: 'not_issued' });
  await issue(tech, part);
  await settle(await askFor(4), 'declined');
  const id = await askFor(3);
  await askFor(3, id);
  await expect(askFor(2)).rejects.toMatchObject({ code: 'return_too_large' });
  expect(await onHand(tech, 'SP-4402')).toBe(28);
  expect(await entryOf(parts, job)).toMatchObject({
    openReturns: 1,
    lastMessage: 'Please take back 3 × Spark plug (SP-4402): Wrong thread',
  });

  await settle(id, 'confirmed');
  expect(await settle(id, 'confirmed')).toMatchObject({ status: 'issued', qty: 4, onHand: 31 });
  await expect(settle(id, 'declined')).rejects.toMatchObject({ code: 'return_settled' });
  expect(await feedOf(server, parts)).toMatchObject([
    { kind: 'issued_part', data: { qty: 4 } },
    { kind: 'returned_part', person: { id: parts.user.id }, data: { partId: part.id, qty: 3 } },
  ]);
  expect(needsAnswer(await entryOf(parts, job))).toBe(false);
  expect((await thread(tech, job)).at(-1)).toMatchObject({
    text: 'Return confirmed: 3 × Spark plug',
    readByTechnician: false,
  });
});

test("a note that was read waits until it is answered or marked done, even on another day's job", async ({
  tech,
  parts,
  controller,
}) => {
  const job = await tech.job('1042');
  await controller.call('changeJob', { params: { id: job.id }, body: { plannedDate: '2027-03-01' } });
  const about = (note) => ({ body: { jobId: job.id, ids: [note.id] } });
  await parts.call('markPartsNotesRead', about(await write(tech, job, 'Any sump washers?')));
  expect(await entryOf(parts, job)).toMatchObject({ unreadNotes: 0, waitingNotes: 1 });
  const unseen = await write(tech, job, 'And a bulb');
  await write(parts, job, 'On the counter');
  expect(await entryOf(parts, job)).toMatchObject({ unreadNotes: 1, waitingNotes: 1 });
  await parts.call('markPartsNotesDone', about(unseen));
  expect(await entryOf(parts, job)).toBeUndefined();
});
