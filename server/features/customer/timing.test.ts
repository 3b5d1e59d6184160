import { MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { quotedCheck } from '../reports/testing/sent-report';

test('the time to answer by leaves room for the job and all that is offered, and does not creep', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  await controller.call('changeJob', { params: { id: job.id }, body: { plannedMinutes: 120 } });
  await tap(tech, job, 'on');
  server.clock.advance(30 * MINUTE);
  const customer = await job.send();
  const { items } = await customer.read();
  expect(items.map(({ lines }) => lines[0].labourMinutes)).toEqual([48, 18]);
  // 18:00, less the 90 minutes left and those 66, is 15:24.
  expect(await customer.page()).toContain(
    'in the workshop. Please answer by 15:15, so that we can try to fit the work in today.',
  );

  server.clock.set(Date.parse('2027-02-03T15:14:00Z'));
  expect((await customer.read()).timing.answerBy).toBe('2027-02-03T15:15:00.000Z');
  server.clock.advance(MINUTE);
  expect(await customer.page()).toContain('We may not finish all the work today.');
});

test('nothing is promised on a closed day, or said of a visit that has ended', async ({
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  await controller.call('changeDealership', { body: { workingHours: Array(7).fill(null) } });
  expect((await customer.read()).timing).toMatchObject({ answerBy: null, tooLateForToday: true });
  await controller.call('changeJob', { params: { id: job.id }, body: { cancelled: true } });
  expect(await customer.page()).not.toContain('in the workshop');
});

test('the page says what the choices add, and a ready time only once it is confirmed', async ({
  controller,
  tech,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  await customer.post('decisions', { decisions: job.approvePads });
  expect(await customer.page()).toContain('This work adds about 48 min to your visit.');
  await customer.confirm('Sam');
  expect(await customer.page()).not.toContain('ready at');
  await controller.call('confirmReadyTime', { params: { id: job.id }, body: { at: '2027-02-04T10:30:00Z' } });
  expect(await customer.page()).toContain('ready at 10:30 on Thursday 4 February.');
});
