import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, toIso } from '@workshop/core/time/calendar';
import { describe, expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { changeJob } from '../../testing/job-calls';
import { tap } from '../clock/testing/tap';

const at = (time) => toIso(Date.parse(`2027-02-03T${time}Z`));
const refs = (jobs) => jobs.map((job) => job.plannerRef);

describe('planning', () => {
  const walkIn = {
    plannerRef: '2001',
    registration: 'ab12 cde',
    description: 'Puncture',
    plannedDate: '2027-02-03',
    plannedMinutes: 30,
  };

  test('a job is added once, last in its day, and keeps what is known of the vehicle', async ({
    tech,
    controller,
    other,
  }) => {
    const body = { ...walkIn, allocatedTechId: tech.user.id };
    expect(await controller.call('addJob', { body })).toMatchObject({ vehicle: { make: 'Ford' } });
    expect(refs(await tech.call('listJobs'))).toEqual(['1042', '1043', '1044', '2001']);
    await expect(controller.call('addJob', { body })).rejects.toThrow('There is already a job 2001.');
    await expect(other.call('addJob', { body })).rejects.toThrow('Choose an active technician');
  });

  test('jobs are reordered and reallocated, and nothing else about them changes', async ({
    tech,
    tech2,
    controller,
    other,
  }) => {
    const [a, b, c] = await tech.call('listJobs');
    const order = { body: { jobIds: [c.id, a.id, b.id] } };
    await controller.call('orderJobs', order);
    expect(refs(await tech.call('listJobs'))).toEqual(['1044', '1042', '1043']);
    await expect(other.call('orderJobs', order)).rejects.toMatchObject({ status: 404 });
    const allocatedTechId = tech2.user.id;
    expect(await changeJob(controller, a, { allocatedTechId })).toEqual({
      ...a,
      allocatedTechId,
      position: 10,
      lines: [{ ...a.lines[0], techId: allocatedTechId, techName: tech2.user.displayName }],
    });
    expect(refs(await tech2.call('listJobs'))).toEqual(['1045', '1046', '1042']);
  });

  test('next day, a started job is carried over until it is finished, and others wait on the board', async ({
    server,
    tech,
    controller,
  }) => {
    const [waiting, started] = await tech.call('listJobs');
    await tap(tech, started, 'on');
    await tap(tech, started, 'off');
    server.clock.advance(DAY);
    const board = await controller.call('getBoard');
    expect(board.jobs).toMatchObject([{ plannerRef: '1043', carriedOver: true }]);
    expect(refs(board.notStarted)).toContain('1042');
    expect(board.technicians).toContainEqual({
      id: tech.user.id,
      displayName: 'Dan Whitlock',
      day: null,
      lastStoppedAt: at('09:00'),
    });

    await changeJob(controller, waiting, { plannedDate: board.day });
    await server.db
      .updateTable('jobs')
      .set({ status: 'complete', completedAt: server.clock.now() })
      .where('id', '=', started.id)
      .execute();
    expect(refs(await tech.call('listJobs'))).toEqual(['1043', '1042']);
    await expect(changeJob(controller, started, { plannedMinutes: 5 })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('a due time and a waiting customer last for their day, unless they are set again', async ({
    server,
    tech,
    controller,
  }) => {
    const promised = { dueTime: '11:30', customerWaiting: true };
    const lapsed = { dueTime: null, customerWaiting: false };
    const [started, unstarted, postponed] = await tech.call('listJobs');
    for (const job of [started, unstarted, postponed]) await changeJob(controller, job, promised);
    await changeJob(controller, postponed, { plannedDate: '2027-02-04' });
    await tap(tech, started, 'on');

    server.clock.advance(DAY);
    expect(await tech.call('listJobs')).toMatchObject([{ ...lapsed, carriedOver: true }, promised]);
    expect(await changeJob(controller, unstarted, { plannedDate: '2027-02-04' })).toMatchObject(lapsed);
    expect(await changeJob(controller, started, { dueTime: '11:30' })).toMatchObject({
      ...lapsed,
      dueTime: '11:30',
    });
    expect(await changeJob(controller, started, { customerWaiting: true })).toMatchObject(promised);

    server.clock.advance(DAY);
    expect(await tech.call('listJobs')).toMatchObject([lapsed]);
  });
});

describe("putting a technician's time right", () => {
  /** 1042 from 09:00 to 09:40:25, then 1043, which is still running at 11:00. */
  async function morning(server, tech, controller) {
    const [first, second] = await tech.call('listJobs');
    const { id: intervalId } = await tap(tech, first, 'on');
    server.clock.set(Date.parse(at('09:40:25')));
    const running = await tap(tech, second, 'on');
    server.clock.set(Date.parse(at('11:00')));
    const correct = (job, from, to, more) =>
      controller.call('correctInterval', {
        params: { id: job.id },
        body: {
          id: randomUUID(),
          techId: tech.user.id,
          startedAt: at(from),
          endedAt: at(to),
          reason: 'Checked',
          ...more,
        },
      });
    const clockOff = (more) =>
      controller.call('clockOffTechnician', {
        params: { id: second.id },
        body: { id: randomUUID(), reason: 'Went home', ...more },
      });
    return { first, second, intervalId, runningId: running.id, correct, clockOff };
  }

  test("a controller's clock-off has an author and a reason", async ({ server, tech, controller }) => {
    const { second, clockOff } = await morning(server, tech, controller);
    await expect(clockOff({ stoppedAt: at('09:30') })).rejects.toThrow('Work started at 09:40');
    await expect(clockOff({ stoppedAt: at('11:01') })).rejects.toThrow('That time has not come yet');
    await expect(clockOff({ reason: ' ' })).rejects.toThrow('Say why');
    expect(await clockOff({ stoppedAt: at('10:00:25') })).toMatchObject({
      clockedOff: true,
      workedSeconds: 1200,
    });
    await expect(clockOff()).rejects.toThrow('Nobody is clocked on to job 1043.');
    expect(await tech.call('getTimeline', { params: { id: second.id } })).toMatchObject({
      intervals: [{ endedAt: at('10:00:25'), stop: 'controller' }],
      changes: [{ kind: 'clock_off', authorName: 'Helen Marsh', reason: 'Went home' }],
    });
  });

  test('a correction is a new record, counted once, that overwrites no event', async ({
    server,
    tech,
    controller,
  }) => {
    const { first, intervalId, correct } = await morning(server, tech, controller);
    const events = () => server.db.selectFrom('clockEvents').selectAll().orderBy('sequence').execute();
    const before = await events();
    const id = randomUUID();
    await correct(first, '08:30', '09:20', { id, intervalId });
    expect(await correct(first, '08:30', '09:20', { id, intervalId })).toMatchObject({
      intervals: [{ startedAt: at('08:30'), endedAt: at('09:20'), corrected: true }],
      changes: [{ authorName: 'Helen Marsh', was: { startedAt: at('09:00'), endedAt: at('09:40:25') } }],
    });
    expect(await events()).toEqual(before);
    expect((await tech.job('1042')).workedSeconds).toBe(50 * 60);
    await expect(correct(first, '08:30', '09:10', { intervalId })).rejects.toMatchObject({
      code: 'interval_changed',
    });

    await expect(correct(first, '08:30', '08:30', { intervalId: id })).rejects.toThrow(
      'must be after the start',
    );
    await correct(first, '08:30', '08:30', { intervalId: id, remove: true });
    await correct(first, '07:00', '07:15');
    expect((await tech.job('1042')).workedSeconds).toBe(15 * 60);
    expect(await tech.job('1043')).toMatchObject({ runningSince: at('09:40:25') });
  });

  test('a correction cannot overlap, but is trimmed to meet a neighbour in the same minute', async ({
    server,
    tech,
    tech2,
    controller,
  }) => {
    const { first, second, intervalId, runningId, correct, clockOff } = await morning(
      server,
      tech,
      controller,
    );
    await expect(correct(first, '09:00', '10:00', { intervalId })).rejects.toThrow(
      'That overlaps job 1043, from 09:40 to now.',
    );
    await expect(correct(first, '09:00', '08:00', { intervalId })).rejects.toThrow(
      'The end must be after the start',
    );
    await expect(correct(first, '07:00', '08:00', { techId: tech2.user.id })).rejects.toMatchObject({
      status: 400,
    });
    await expect(correct(second, '09:45', '10:00', { intervalId: runningId })).rejects.toMatchObject({
      code: 'still_running',
    });
    await clockOff();
    const { intervals } = await correct(second, '09:40', '10:00', { intervalId: runningId });
    expect(intervals).toMatchObject([{ startedAt: at('09:40:25'), endedAt: at('10:00') }]);
  });

  test('accepting a flagged interval, even an overnight one, takes it off the board', async ({
    server,
    tech,
    controller,
  }) => {
    const { second, correct } = await morning(server, tech, controller);
    server.clock.advance(DAY - 180 * MINUTE);
    await tap(tech, second, 'off');
    const [{ id, endedAt }] = (await controller.call('getBoard')).flagged;
    await correct(second, '09:40:25', '10:00', { intervalId: id, endedAt });
    expect((await controller.call('getBoard')).flagged).toEqual([]);
  });
});

test('a carried-over job that is cancelled is in that day’s Cancelled list until it is restored', async ({
  server,
  tech,
  controller,
}) => {
  const job = await tech.job('1042');
  await tap(tech, job, 'on');
  server.clock.advance(DAY);
  await changeJob(controller, job, { cancelled: true });
  expect(refs((await controller.call('getBoard')).cancelled)).toEqual(['1042']);
  await changeJob(controller, job, { cancelled: false });
  expect((await controller.call('getBoard')).cancelled).toEqual([]);
  await changeJob(controller, job, { cancelled: true });
  server.clock.advance(DAY);
  expect((await controller.call('getBoard')).cancelled).toEqual([]);
});

test('the jobs never started and the time to check are given up to the limit asked for', async ({
  server,
  tech,
  controller,
}) => {
  const job = await tech.job('1042');
  for (let night = 0; night < 2; night++) {
    await tap(tech, job, 'on');
    server.clock.advance(DAY);
    await tap(tech, job, 'off');
  }
  for (let number = 0; number < 101; number++) {
    const body = {
      plannerRef: `N${number}`,
      registration: 'TBA',
      description: 'MOT',
      plannedDate: '2027-02-01',
      plannedMinutes: 30,
    };
    await controller.call('addJob', { body });
  }
  const waiting = (await controller.call('getBoard', { query: { limit: 10_000 } })).notStarted.length;
  expect(waiting).toBeGreaterThan(101);
  const lengths = async (limit) => {
    const { notStarted, flagged } = await controller.call('getBoard', { query: { limit } });
    return [notStarted.length, flagged.length];
  };
  expect([await lengths(1), await lengths(), await lengths(200)]).toEqual([
    [1, 1],
    [100, 2],
    [waiting, 2],
  ]);
});
