import { efficiency, productivity, utilisation } from '@workshop/core/jobs/figures';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { at, DATE, dayTap, madeAt } from '../day/testing/day';
import { quotedCheck } from '../reports/testing/sent-report';

const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const totalOf = async (device, query) => (await device.call('getFigures', { query })).total;

/** In at 08:00, a 2.5 h job from 08:10 to 10:10, cleaning from 10:25, and out at 12:00. */
const test = base.extend({
  morning: async ({ server, tech, controller }, use) => {
    const job = await tech.job('1042');
    const params = { id: job.id };
    await controller.call('changeJob', { params, body: { plannedMinutes: 150 } });
    server.clock.set(at('13:00'));
    await use(async (...later) => {
      await dayTap(tech, 'start', madeAt('08:00'));
      await tap(tech, job, 'on', madeAt('08:10'));
      await tap(tech, job, 'off', madeAt('10:10'));
      for (const { key } of await tech.call('getChecklist', { params }))
        await tech.call('tickChecklistItem', { params: { ...params, key }, body: { done: true } });
      await tech.call('completeJob', { params });
      for (const [time, activity] of [['10:25', 'cleaning'], ...later])
        await dayTap(tech, activity ? 'activity' : 'start', { activity, ...madeAt(time) });
      await dayTap(tech, 'end', madeAt('12:00'));
    });
  },
});

test('a morning gives its hours and three ratios', async ({ tech, morning }) => {
  await morning(['11:00']);
  const total = await totalOf(tech, { from: DATE, to: DATE });
  expect(total).toMatchObject({
    attendedSeconds: 4 * 3600,
    onJobSeconds: 2 * 3600,
    idleSeconds: 85 * 60,
    activities: [{ key: 'cleaning', seconds: 35 * 60 }],
  });
  expect([efficiency(total), utilisation(total), productivity(total)]).toEqual([125, 50, 62.5]);
});

test('lunch is not attended time', async ({ controller, morning }) => {
  await morning(['11:00', 'lunch'], ['11:30']);
  expect(await totalOf(controller)).toMatchObject({ attendedSeconds: 3.5 * 3600, lunchSeconds: 1800 });
});

test('last month keeps its figures, also for someone who has left, and no other month has them', async ({
  server,
  tech,
  controller,
  morning,
}) => {
  const job = await quotedCheck(tech);
  await job.send();
  await morning(['11:00']);
  const then = await totalOf(controller);
  expect(then).toMatchObject({ jobsCompleted: 1, vhcsCompleted: 1, urgent: { quoted: { count: 1 } } });
  server.clock.set(at('09:00', '2027-03-02'));
  await controller.call('changeStaff', { params: { id: tech.user.id }, body: { active: false } });
  expect(await totalOf(controller, FEBRUARY)).toEqual(then);
  for (const query of [{ period: 'month' }, { from: '2027-01-01', to: '2027-01-31' }]) {
    expect(await totalOf(controller, query)).toMatchObject({
      attendedSeconds: 0,
      jobsCompleted: 0,
      vhcsCompleted: 0,
      urgent: { quoted: { count: 0 } },
    });
  }
});

test('a wait is lost time only until the technician takes up something else', async ({ server, tech }) => {
  const [first, second] = [await tech.job('1042'), await tech.job('1043')];
  server.clock.set(at('11:00'));
  await tap(tech, first, 'on', madeAt('08:00'));
  await tap(tech, first, 'pause', { reason: 'awaiting_parts', ...madeAt('09:00') });
  await tap(tech, second, 'on', madeAt('09:20'));
  await tap(tech, second, 'pause', { reason: 'awaiting_authority', ...madeAt('10:30') });
  expect(await totalOf(tech)).toMatchObject({
    awaitingPartsSeconds: 20 * 60,
    awaitingAuthoritySeconds: 30 * 60,
    onJobSeconds: 130 * 60,
    workedSeconds: 0,
    idleSeconds: 0,
  });
});

test('timesheets export as CSV and as a page, with names kept as text', async ({
  server,
  tech,
  controller,
  morning,
}) => {
  await morning(['11:00', 'lunch'], ['11:30']);
  await server.db
    .updateTable('users')
    .set({ displayName: '=<b>Zoë' })
    .where('id', '=', tech.user.id)
    .execute();
  const { fileName, csv } = await controller.call('exportTimesheets', { query: FEBRUARY });
  expect(fileName).toBe('timesheets-2027-02-01-to-2027-02-28.csv');
  expect(parse(csv, { columns: true, bom: true })).toMatchObject([
    {
      Technician: "'=<b>Zoë",
      Date: DATE,
      In: '08:00',
      Out: '12:00',
      'Hours allotted': '2.50',
      'Hours attended': '3.50',
      'Productivity (%)': '71.4',
      'Hours: Cleaning': '0.58',
    },
  ]);
  const { title, html } = await controller.call('printFigures', { query: FEBRUARY });
  expect(title).toContain('February 2027');
  expect(html).toContain('Timesheet: =&lt;b&gt;Zoë');
  expect(html).toContain('<td>71.4%</td>');
});

test('a technician sees no colleague’s time', async ({ tech, tech2, morning }) => {
  await morning();
  expect(await tech2.call('listTimesheets')).toEqual([]);
  const query = { techId: tech.user.id, date: DATE };
  for (const route of ['getFigures', 'printFigures', 'listTimesheets', 'exportTimesheets', 'getTimesheetDay'])
    await expect(tech2.call(route, { query })).rejects.toMatchObject({ status: 404 });
});

test('a period that runs backwards or is too long is refused', async ({ controller }) => {
  await expect(totalOf(controller, { from: DATE, to: '2027-02-02' })).rejects.toThrow('cannot be before');
  await expect(totalOf(controller, { from: '2026-02-02' })).rejects.toThrow('366 days at most');
  await expect(totalOf(controller, { to: '9999-12-31' })).rejects.toMatchObject({ status: 400 });
});

test('a clocking does not wait for figures that are being counted', async ({ tech, controller }) => {
  const job = await tech.job('1042');
  const counting = totalOf(controller, FEBRUARY).then(() => 'figures');
  expect(await Promise.race([counting, tap(tech, job, 'on').then(() => 'clocking')])).toBe('clocking');
  await counting;
});
