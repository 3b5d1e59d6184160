import { DAY, MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { seedDemo } from '../../demo/seed';
import { test } from '../../testing/fixtures';
import { sendFile } from '../imports/testing/send-file';
import { customerAt, PADS, quotedCheck, TYRE } from '../reports/testing/sent-report';
import { inspect } from '../vhc/testing/inspect';

const list = async (controller) =>
  (await controller.call('listFollowUps')).map((each) => [each.label, each.answer, each.dueDate]);
const earlier = (device, { id }) => device.call('listEarlierWork', { params: { id } });

async function declineTyre(tech) {
  const job = await quotedCheck(tech);
  await (await job.send()).post('confirm', { name: 'Sam Example', decisions: job.approvePads });
  return job;
}

/** The demo books the same car in again, a hundred job numbers on. */
async function nextVisit(server, tech, plannerRef) {
  server.clock.advance(30 * DAY);
  await seedDemo(server.services);
  return inspect(tech, plannerRef);
}

test('declined work shows on the vehicle’s next job, until a visit offers it again or finds it OK', async ({
  server,
  tech,
  controller,
}) => {
  const first = await declineTyre(tech);
  expect(await earlier(tech, first)).toEqual([]);
  expect(await list(controller)).toEqual([[TYRE, 'declined', '2027-04-04']]);

  const second = await nextVisit(server, tech, '1142');
  const { id: menuItemId } = await second.menuItem('Mid-range tyre, fitted');
  expect(await earlier(tech, second)).toMatchObject([
    { label: TYRE, price: '118.50', lines: [{ menuItemId }] },
  ]);
  expect(await earlier(tech, await tech.job('1143'))).toEqual([]);
  await (await (await quotedCheck(tech, '1142')).send()).post('confirm', { name: 'Sam Example' });
  expect((await controller.call('listFollowUps')).map((each) => each.plannerRef)).toEqual(['1142', '1142']);

  const third = await nextVisit(server, tech, '1242');
  expect(await earlier(tech, third)).toHaveLength(2);
  await third.edit(TYRE, { status: 'ok' });
  expect(await list(controller)).toEqual([['Front brake pads', 'declined', '2027-03-12']]);
});

test('a follow-up can be moved, closed and put back, by this dealership alone', async ({
  tech,
  controller,
  other,
}) => {
  const job = await declineTyre(tech);
  const change = (body, device = controller) =>
    device.call('changeFollowUp', { params: { reportId: job.params.id, itemId: job.tyreId }, body });
  await change({ dueDate: '2027-02-10', note: 'After payday' });
  await change({ outcome: 'booked' });
  expect(await list(controller)).toEqual([]);
  await change({ outcome: null });
  expect(await controller.call('listFollowUps')).toMatchObject([
    { dueDate: '2027-02-10', note: 'After payday' },
  ]);
  await expect(change({ outcome: 'booked' }, other)).rejects.toMatchObject({ status: 404 });
  expect(await list(other)).toEqual([]);
});

test('unanswered work joins the list when the visit ends, and a booking request comes first, due that day', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  expect(await list(controller)).toEqual([]);
  await controller.call('changeJob', { params: { id: job.id }, body: { cancelled: true } });
  await controller.call('changeFollowUp', {
    params: { reportId: job.params.id, itemId: job.tyreId },
    body: { outcome: 'not_wanted' },
  });
  server.clock.advance(MINUTE);
  await customer.post('book', { itemId: job.tyreId });
  expect(await list(controller)).toEqual([
    [TYRE, 'unanswered', '2027-02-03'],
    ['Front brake pads', 'unanswered', '2027-02-10'],
  ]);
});

test('a booking request outlives a link that is withdrawn after the visit', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  await controller.call('changeJob', { params: { id: job.id }, body: { cancelled: true } });
  await customer.post('book', { itemId: job.tyreId });
  const outstanding = [
    [TYRE, 'unanswered', '2027-02-03'],
    [PADS, 'unanswered', '2027-02-10'],
  ];

  await controller.call('correctContact', { params: job.params, body: { contact: '07700 900999' } });
  expect(await list(controller)).toEqual(outstanding);
  const file = 'WIP,Date,Reg,Work,Hours,Mobile\n1042,03/02/2027,AB12CDE,Service,1,07700 900998';
  await sendFile(server, controller, 'jobs', file);
  expect((await job.report()).link).toBeNull();
  expect(await list(controller)).toEqual(outstanding);
  await job.edit(PADS, { status: 'ok' });
  expect(await list(controller)).toEqual([outstanding[0]]);
});

test('a booking request follows its finding to a further report', async ({ tech, controller }) => {
  const job = await declineTyre(tech);
  const customer = customerAt((await job.report()).link);
  await controller.call('changeJob', { params: { id: job.id }, body: { cancelled: true } });
  await customer.post('book', { itemId: job.tyreId });
  await job.edit(TYRE, { status: 'urgent' });
  await job.send();
  expect(await list(controller)).toEqual([
    [TYRE, 'unanswered', '2027-02-03'],
    [PADS, 'not_done', '2027-02-10'],
  ]);
});

test('follow-ups past the limit are found by a longer one, or by a search', async ({ tech, controller }) => {
  await (await (await quotedCheck(tech)).send()).post('confirm', { name: 'Sam Example' });
  const labels = async (query) =>
    (await controller.call('listFollowUps', { query })).map(({ label }) => label);
  expect(await labels({ limit: 1 })).toEqual([PADS]);
  expect(await labels({ limit: 2 })).toEqual([PADS, TYRE]);
  expect(await labels({ limit: 1, search: 'ab12 cde TYRE' })).toEqual([TYRE]);
  expect(await labels({ search: 'clutch' })).toEqual([]);
});

test('a note does not reopen a follow-up that a colleague has closed', async ({ tech, controller }) => {
  await declineTyre(tech);
  const [{ reportId, itemId }] = await controller.call('listFollowUps');
  const change = (body) => controller.call('changeFollowUp', { params: { reportId, itemId }, body });
  await change({ outcome: 'booked' });
  await change({ note: 'Rang twice' });
  expect(await list(controller)).toEqual([]);
});
