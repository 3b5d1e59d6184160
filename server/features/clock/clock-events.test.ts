import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, toIso } from '@workshop/core/time/calendar';
import { countdownAt } from '@workshop/core/clock/countdown';
import { describe, expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { changeJob, getJob } from '../../testing/job-calls';
import { tap } from './testing/tap';

const at = (time) => Date.parse(`2027-02-03T${time}Z`);

/** A tap made offline at `time` and sent at 11:00, on a phone whose clock was out by these amounts. */
const offline = (time, { believed = 0, atTap = believed, atSending = atTap } = {}) => ({
  deviceTime: toIso(at(time) + atTap),
  clockOffset: -believed,
  sentAt: toIso(at('11:00') + atSending),
});

async function intervals(device, { id }) {
  const timeline = await device.call('getTimeline', { params: { id } });
  return timeline.intervals.map(({ startedAt, endedAt, flags }) =>
    [`${startedAt.slice(11, 16)}-${endedAt?.slice(11, 16) ?? ''}`, ...flags].join(' '),
  );
}

describe('online', () => {
  test('a pause after 120.4 s leaves 58:00 of an hour', async ({ server, tech }) => {
    const job = await tech.job('1043');
    expect(await tap(tech, job, 'on')).toMatchObject({ at: toIso(at('09:00')), techId: tech.user.id });
    expect(await getJob(tech, job)).toMatchObject({
      status: 'in_progress',
      runningSince: toIso(at('09:00')),
    });
    server.clock.advance(120_400);
    await tap(tech, job, 'pause', { reason: 'awaiting_parts' });
    const paused = await getJob(tech, job);
    expect(paused).toMatchObject({ status: 'paused', pauseReason: 'awaiting_parts', runningSince: null });
    expect(countdownAt(paused, server.clock.now() + HOUR).text).toBe('58:00');
  });

  test('on 10 min, pause 30 min, on 5 min is 15 min', async ({ server, tech }) => {
    const job = await tech.job('1042');
    for (const [type, minutes] of [
      ['on', 10],
      ['pause', 30],
      ['on', 5],
      ['off', 0],
    ]) {
      await tap(tech, job, type);
      server.clock.advance(minutes * MINUTE);
    }
    expect(await getJob(tech, job)).toMatchObject({ workedSeconds: 900, status: 'paused', clockedOff: true });
  });

  test('clocking on pauses the other job, even at once from two devices', async ({ server, tech }) => {
    const jobs = await tech.call('listJobs');
    await tap(tech, jobs[0], 'on');
    server.clock.advance(MINUTE);
    const second = await server.signIn('tech');
    await Promise.all([tap(tech, jobs[1], 'on'), tap(second, jobs[2], 'on')]);
    const [first, ...rest] = await tech.call('listJobs');
    expect(first).toMatchObject({ status: 'paused', workedSeconds: 60, clockedOff: false });
    expect(rest.map(({ status }) => status).sort()).toEqual(['in_progress', 'paused']);
  });

  test('a second "on" opens no second interval', async ({ server, tech }) => {
    const job = await tech.job('1042');
    await tap(tech, job, 'on');
    server.clock.advance(5 * MINUTE);
    await tap(tech, job, 'on');
    expect(await intervals(tech, job)).toEqual(['09:00-']);
  });

  test('an event that is sent again gets the same answer and counts once', async ({
    server,
    tech,
    tech2,
  }) => {
    const job = await tech.job('1042');
    const id = randomUUID();
    const [first, twin] = await Promise.all([tap(tech, job, 'on', { id }), tap(tech, job, 'on', { id })]);
    server.clock.advance(MINUTE);
    expect([twin, await tap(tech, job, 'on', { id })]).toEqual([first, first]);
    expect(await server.db.selectFrom('clockEvents').select('id').execute()).toEqual([{ id }]);
    expect(await server.db.selectFrom('feedEntries').select('kind').execute()).toEqual([
      { kind: 'clocking' },
    ]);
    await expect(tap(tech2, await tech2.job('1045'), 'on', { id })).rejects.toMatchObject({ status: 409 });
  });

  test("another's job, or one that was taken away, cannot be started", async ({
    tech,
    tech2,
    controller,
  }) => {
    const job = await tech.job('1042');
    await expect(tap(tech2, job, 'on')).rejects.toMatchObject({ status: 404 });
    await changeJob(controller, job, { cancelled: true });
    await expect(tap(tech, job, 'on')).rejects.toThrow('Job 1042 has been cancelled.');
  });

  test('approved time survives a change to the planned time', async ({ server, tech, controller }) => {
    const job = await tech.job('1042');
    await server.db.updateTable('jobs').set({ approvedMinutes: 48 }).where('id', '=', job.id).execute();
    expect(await changeJob(controller, job, { plannedMinutes: 120 })).toMatchObject({ allottedMinutes: 168 });
  });
});

describe('offline from 09:00 to 09:40, sent at 11:00', () => {
  const fast = { believed: 3 * HOUR };
  test.for([
    ['with a true clock', {}, {}, '09:00-09:40'],
    ['with a clock 3 hours fast', fast, fast, '09:00-09:40'],
    [
      'with that clock put right between the taps',
      { ...fast, atSending: 0 },
      { ...fast, atTap: 0 },
      '09:00-09:40 clock_changed',
    ],
  ])('%s', async ([, on, pause, expected], { server, tech }) => {
    const job = await tech.job('1042');
    server.clock.set(at('11:00'));
    await tap(tech, job, 'on', offline('09:00', on));
    await tap(tech, job, 'pause', offline('09:40', pause));
    expect(await intervals(tech, job)).toEqual([expected]);
    expect(await getJob(tech, job)).toMatchObject({ workedSeconds: 2400, status: 'paused' });
  });

  test('with the pause arriving first', async ({ server, tech }) => {
    const job = await tech.job('1042');
    server.clock.set(at('11:00'));
    await tap(tech, job, 'pause', offline('09:40'));
    await tap(tech, job, 'on', offline('09:00'));
    expect(await getJob(tech, job)).toMatchObject({ workedSeconds: 2400, status: 'paused' });
  });

  test.for([
    ['reassigned, the clock-on unseen', false, 'moved'],
    ['reassigned, the clock-on seen', true, 'moved'],
    ['cancelled, the clock-on seen', true, 'cancelled'],
  ])('%s at 09:10', async ([, seen, flag], { server, tech, tech2, controller }) => {
    const job = await tech.job('1042');
    if (seen) await tap(tech, job, 'on');
    server.clock.set(at('09:10'));
    const taken = await changeJob(
      controller,
      job,
      flag === 'moved' ? { allocatedTechId: tech2.user.id } : { cancelled: true },
    );
    expect(taken).toMatchObject({ runningSince: null, workedSeconds: seen ? 600 : 0 });
    server.clock.set(at('11:00'));
    if (!seen) await tap(tech, job, 'on', offline('09:00'));
    expect((await getJob(controller, job)).runningSince).toBeNull();
    await tap(tech, job, 'pause', offline('09:40'));
    expect(await intervals(controller, job)).toEqual([`09:00-09:40 ${flag}`]);
    expect(await getJob(controller, job)).toMatchObject({
      workedSeconds: 2400,
      status: flag === 'moved' ? 'paused' : 'cancelled',
    });
  });

  test('late work does not stop the technician who has the job now', async ({
    server,
    tech,
    tech2,
    controller,
  }) => {
    const job = await tech.job('1042');
    server.clock.set(at('09:10'));
    await changeJob(controller, job, { allocatedTechId: tech2.user.id });
    await tap(tech2, job, 'on');
    server.clock.set(at('11:00'));
    await tap(tech, job, 'on', offline('09:00'));
    await tap(tech, await tech.job('1043'), 'on', { ...offline('09:40'), leavesJobId: job.id });
    expect(await getJob(tech2, job)).toMatchObject({ workedSeconds: 2400, runningSince: toIso(at('09:10')) });
  });
});

describe('the calendar', () => {
  test('the clocks going forward add no time', async ({ server, tech }) => {
    const job = await tech.job('1042');
    server.clock.set(Date.parse('2027-03-28T03:00:00+01:00'));
    await tap(tech, job, 'on', { deviceTime: '2027-03-28T00:50:00+00:00', clockOffset: 0 });
    await tap(tech, job, 'off', { deviceTime: '2027-03-28T02:10:00+01:00', clockOffset: 0 });
    expect((await getJob(tech, job)).workedSeconds).toBe(20 * 60);
  });

  test('at 00:30 BST on 1 July, today is 1 July', async ({ server, tech, controller }) => {
    await changeJob(controller, await tech.job('1042'), { plannedDate: '2027-07-01' });
    server.clock.set(Date.parse('2027-06-30T23:30:00Z'));
    expect(await tech.call('listJobs')).toMatchObject([{ plannerRef: '1042', carriedOver: false }]);
  });

  test.for([
    ['says when work stopped', '16:30-17:15 stated'],
    ['just clocks on to another job', '16:30-08:00 overnight'],
  ])(
    'a clock is left on overnight, and the technician %s',
    async ([, expected], { server, tech, controller }) => {
      const [job, next] = await tech.call('listJobs');
      server.clock.set(at('16:30'));
      await tap(tech, job, 'on');
      server.clock.set(at('08:00') + 24 * HOUR);
      expect(await tech.call('listJobs')).toMatchObject([
        { id: job.id, carriedOver: true, status: 'in_progress' },
      ]);
      if (expected.endsWith('stated')) await tap(tech, job, 'off', { stoppedAt: toIso(at('17:15')) });
      else await tap(tech, next, 'on');
      expect(await intervals(tech, job)).toEqual([expected]);
      expect((await controller.call('getBoard')).flagged).toMatchObject([
        { plannerRef: '1042', techName: 'Dan Whitlock' },
      ]);
    },
  );
});
