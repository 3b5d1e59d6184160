import { randomUUID } from 'node:crypto';
import { MINUTE, toIso } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { quotedCheck } from '../reports/testing/sent-report';
import { addOrder, feedOf } from './testing/repair-order';

const WRITTEN = { complaint: 'Recall letter', cause: 'Cable chafed', correction: 'Cable replaced' };

const test = base.extend({
  async order({ server, controller, tech, tech2 }, use) {
    const job = await addOrder(controller, tech, tech2);
    const params = { id: job.id };
    const [A, B, C] = job.lines.map(({ id }) => id);
    const read = () => controller.call('getJob', { params });
    await use({
      job,
      params,
      A,
      B,
      C,
      read,
      wait: (minutes) => server.clock.advance(minutes * MINUTE),
      ago: (minutes) => ({ deviceTime: toIso(server.clock.now() - minutes * MINUTE), clockOffset: 0 }),
      edit: (lineId, body, device = tech) =>
        device.call('updateJobLine', { params: { ...params, lineId }, body }),
      minutes: async () => (await read()).lines.map(({ workedSeconds }) => workedSeconds / 60),
    });
  },
});

test('30 min on line A and then 10 on B are 40 on the job, with no pause between', async ({
  tech,
  order,
}) => {
  const { job, params, A, B, wait } = order;
  await tap(tech, job, 'on');
  wait(30);
  await tap(tech, job, 'on', { lineId: B });
  wait(10);
  await tap(tech, job, 'off');
  expect([(await order.read()).workedSeconds / 60, await order.minutes()]).toEqual([40, [30, 10, 0]]);
  const { intervals } = await tech.call('getTimeline', { params });
  expect(intervals).toMatchObject([
    { lineId: A, stop: 'line', flags: [] },
    { lineId: B, startedAt: intervals[0].endedAt },
  ]);
});

test('a clock-on that names no line stays on, or returns to, the last one until that is done', async ({
  tech,
  order,
}) => {
  const { job, A, B, wait, edit } = order;
  await tap(tech, job, 'on', { lineId: B });
  wait(5);
  expect((await tap(tech, job, 'on')).lineId).toBe(B);
  await tap(tech, job, 'pause');
  wait(5);
  expect((await tap(tech, job, 'on')).lineId).toBe(B);
  await edit(B, { done: true });
  wait(5);
  await tap(tech, job, 'off');
  expect((await tap(tech, job, 'on')).lineId).toBe(A);
  expect(await order.minutes()).toEqual([0, 10, 0]);
});

test("another device's move that arrives after the clock-off still splits the time", async ({
  server,
  tech,
  order,
}) => {
  await tap(tech, order.job, 'on');
  order.wait(40);
  await tap(tech, order.job, 'off');
  await tap(await server.signIn('tech'), order.job, 'on', { lineId: order.B, ...order.ago(10) });
  expect([await order.minutes(), (await order.read()).running]).toEqual([[30, 10, 0], []]);
});

test("a move made offline after a controller's clock-off keeps the time between, flagged", async ({
  tech,
  controller,
  order,
}) => {
  const { job, params, B, wait, ago } = order;
  await tap(tech, job, 'on');
  wait(10);
  await controller.call('clockOffTechnician', { params, body: { id: randomUUID(), reason: 'Gone' } });
  wait(25);
  await tap(tech, job, 'on', { lineId: B, leavesJobId: job.id, ...ago(5) });
  await tap(tech, job, 'off');
  expect(await order.minutes()).toEqual([30, 5, 0]);
  expect((await controller.call('getBoard')).flagged).toMatchObject([{ flags: ['controller'] }]);
});

test("another job's line is refused, but a queued tap on a line that has gone keeps its time", async ({
  tech,
  order,
}) => {
  const lineId = (await tech.job('1042')).lines[0].id;
  await expect(tap(tech, order.job, 'on', { lineId })).rejects.toThrow('no such line');
  await tap(tech, order.job, 'on', { lineId, ...order.ago(15) });
  await tap(tech, order.job, 'off');
  expect(await order.minutes()).toEqual([15, 0, 0]);
});

test('a controller moves a stretch to the right line', async ({ tech, controller, order }) => {
  await tap(tech, order.job, 'on');
  order.wait(20);
  await tap(tech, order.job, 'off');
  const { params } = order;
  const [{ id: intervalId, techId, startedAt, endedAt }] = (await tech.call('getTimeline', { params }))
    .intervals;
  const body = { id: randomUUID(), intervalId, techId, startedAt, endedAt, reason: 'That was the recall' };
  await expect(
    controller.call('correctInterval', { params, body: { ...body, lineId: 'none' } }),
  ).rejects.toThrow('no such line');
  await controller.call('correctInterval', { params, body: { ...body, lineId: order.B } });
  expect(await order.minutes()).toEqual([0, 20, 0]);
});

test('time on approved work stays off the planned lines', async ({ tech, order }) => {
  const check = await quotedCheck(tech, '8801');
  await (await check.send()).post('confirm', { name: 'Sam Hale', decisions: check.approvePads });
  const [pads] = (await order.read()).approvedLines;
  await tap(tech, order.job, 'on');
  order.wait(5);
  await tap(tech, order.job, 'on', { lineId: pads.id });
  order.wait(45);
  await tap(tech, order.job, 'off');
  expect(await order.minutes()).toEqual([5, 0, 0]);
  expect(await order.read()).toMatchObject({ workedSeconds: 3000, approvedLines: [{ workedSeconds: 2700 }] });
});

test('each part of a write-up goes to the later tap, whichever arrives first', async ({ tech2, order }) => {
  await order.edit(order.B, { cause: 'Later', ...order.ago(1) });
  const { lines } = await order.edit(
    order.B,
    { cause: 'Earlier', complaint: 'Kept', ...order.ago(9) },
    tech2,
  );
  expect(lines[1].writeUp).toEqual({ complaint: 'Kept', cause: 'Later', correction: '' });
  expect((await order.read()).lines).toEqual(lines);
  await expect(order.edit(order.B, { cause: 'x'.repeat(1001) })).rejects.toThrow('1000 characters');
});

test('a warranty line needs its write-up, which goes to the feed and History with its time', async ({
  server,
  tech,
  tech2,
  controller,
  order,
}) => {
  const { job, params, B, edit } = order;
  for (const each of [tech, tech2]) {
    await tap(each, job, 'on', { lineId: B });
    order.wait(12);
    await tap(each, job, 'off');
  }
  await edit(B, { complaint: WRITTEN.complaint, cause: '  ' });
  await expect(tech.call('completeJob', { params })).rejects.toMatchObject({ code: 'write_up_needed' });
  await edit(B, WRITTEN);
  await edit(B, { ...WRITTEN, done: true });
  await tech.call('completeJob', { params });
  await expect(edit(B, { cause: '' })).rejects.toMatchObject({ code: 'job_complete' });

  const lines = [
    { code: 'A', writeUp: null },
    { code: 'B', workedSeconds: 1440, writeUp: WRITTEN },
    { code: 'C' },
  ];
  const labour = [tech, tech2].map(({ user }) => ({ lineId: B, techId: user.id, workedSeconds: 720 }));
  expect((await feedOf(server, controller)).filter(({ kind }) => kind !== 'clocking')).toMatchObject([
    { kind: 'write_up', data: { lineId: B, cause: '' } },
    { kind: 'write_up', person: { id: tech.user.id }, data: WRITTEN },
    { kind: 'completion', data: { lines, labour } },
  ]);
  const next = await controller.call('addJob', {
    body: { plannerRef: '8802', registration: 'KP19 RTA', plannedDate: '2027-02-04', description: 'Valet' },
  });
  expect(await controller.call('getJobHistory', { params: { id: next.id } })).toMatchObject([{ lines }]);
});

test('a change of plan keeps write-ups and ticks, and cannot remove a written-up line', async ({
  controller,
  order,
}) => {
  const { job, params } = order;
  await order.edit(order.B, { ...WRITTEN, done: true });
  await expect(controller.call('changeJob', { params, body: { lines: [job.lines[0]] } })).rejects.toThrow(
    'Line B',
  );
  const { lines } = await controller.call('changeJob', {
    params,
    body: { lines: [{ ...job.lines[1], minutes: 36 }] },
  });
  expect(lines).toMatchObject([{ minutes: 36, done: true, writeUp: WRITTEN }]);
});
