import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { iso, madeAt } from '../day/testing/day';
import { quotedCheck } from '../reports/testing/sent-report';

const test = base.extend({
  async job({ tech, controller }, use) {
    const params = { id: (await tech.job('1042')).id };
    await use({
      read: () => tech.call('getJob', { params }),
      change: (body) => controller.call('changeJob', { params, body }),
      promise: (body) => controller.call('confirmReadyTime', { params, body }),
      answer: (requestId, body) =>
        controller.call('answerTimeRequest', { params: { ...params, requestId }, body }),
      async ask(minutes, more = {}) {
        const body = { id: randomUUID(), minutes, reason: 'Seized bolt', ...more };
        await tech.call('askMoreTime', { params, body });
        return body.id;
      },
    });
  },
});

test('granted time goes on the countdown once, apart from planned and approved time', async ({ job }) => {
  const id = await job.ask(30);
  expect((await job.read()).allottedMinutes).toBe(90);
  await job.answer(id, { minutes: 20 });
  await expect(job.answer(id, { minutes: 20 })).rejects.toMatchObject({ code: 'already_answered' });
  await job.ask(30, { id });
  expect(await job.change({ plannedMinutes: 60 })).toMatchObject({
    approvedMinutes: 0,
    grantedMinutes: 20,
    allottedMinutes: 80,
    timeRequests: [{ id, answer: { minutes: 20 } }],
  });
});

test('a new due time can be given in place of time, but not one that has passed', async ({ job }) => {
  const id = await job.ask(30);
  await expect(job.answer(id, { minutes: 0, dueTime: '04:30' })).rejects.toMatchObject({
    fields: { dueTime: expect.stringContaining('has passed') },
  });
  expect(await job.answer(id, { minutes: 0, dueTime: '16:30', note: 'Told' })).toMatchObject({
    allottedMinutes: 90,
    dueTime: '16:30',
    timeRequests: [{ answer: { dueTime: '16:30', note: 'Told' } }],
  });
});

test('the later request stands, whichever arrives last, and the one that it replaced cannot be granted', async ({
  job,
}) => {
  const first = await job.ask(15, madeAt('08:40'));
  await job.ask(60, madeAt('08:50'));
  await job.ask(30, madeAt('08:45'));
  expect((await job.read()).timeRequests).toMatchObject([{ minutes: 60 }]);
  await expect(job.answer(first, { minutes: 15 })).rejects.toMatchObject({ code: 'request_replaced' });
});

test('a cancelled job takes a late request, but no answer or promise', async ({ job }) => {
  await job.change({ cancelled: true });
  await expect(job.answer(await job.ask(30), { minutes: 30 })).rejects.toMatchObject({ code: 'job_closed' });
  await expect(job.promise({ at: iso('16:00') })).rejects.toMatchObject({ code: 'job_closed' });
});

test('a confirmed ready time stands until more work is approved, or the job changes day or is cancelled', async ({
  tech,
  job,
}) => {
  const at = iso('16:00');
  await expect(job.promise({ at: iso('04:00') })).rejects.toMatchObject({
    fields: { at: expect.any(String) },
  });
  await job.promise({ at });
  expect(await job.promise({ dueTime: '17:00' })).toMatchObject({ confirmedReadyAt: at, dueTime: '17:00' });

  const check = await quotedCheck(tech);
  for (const outdate of [
    async () => (await check.send()).confirm('Sam Carter', check.approvePads),
    () => job.change({ plannedDate: '2027-02-04' }),
    () => job.change({ cancelled: true }),
  ]) {
    await job.promise({ at });
    await outdate();
    expect((await job.read()).confirmedReadyAt).toBeNull();
  }
});
