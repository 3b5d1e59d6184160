import { randomUUID } from 'node:crypto';
import { Refusal } from '@workshop/core/api/answer';
import { MINUTE, toIso } from '@workshop/core/time/calendar';
import { applyCorrections } from '@workshop/core/clock/corrections';
import { closedMs, deriveIntervals } from '@workshop/core/clock/intervals';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { toClocking, toCorrection, toInterval } from './rows';
import { tap } from './testing/tap';

const RUNS = Number(process.env.LEDGER_RUNS ?? 4);

const anyStep = fc.record({
  kind: fc.constantFrom(
    'on',
    'on',
    'on',
    'pause',
    'off',
    'move',
    'share',
    'help',
    'cancel',
    'redate',
    'correct',
    'correct',
    'clockOff',
  ),
  who: fc.nat(1),
  job: fc.nat(2),
  wait: fc.nat(4),
  ago: fc.oneof(fc.constant(0), fc.nat(40)),
  pick: fc.nat(9),
});

async function take({ kind, who, job: index, ago, pick }, { server, techs, controller, jobs }) {
  const [tech, job] = [techs[who], jobs[index]];
  const params = { id: job.id };
  const then = server.clock.now() - ago * MINUTE;
  const signed = { id: randomUUID(), reason: 'Checked' };
  if (kind === 'move')
    return controller.call('changeJob', { params, body: { allocatedTechId: tech.user.id } });
  if (kind === 'share') {
    const lines = [
      { code: 'A', description: 'Service', minutes: 60 },
      { code: 'B', description: 'MOT', minutes: 45, techId: tech.user.id },
    ];
    return controller.call('changeJob', { params, body: { lines: pick < 7 ? lines : lines.slice(0, 1) } });
  }
  if (kind === 'help')
    return controller.call(pick < 7 ? 'addHelper' : 'removeHelper', {
      params: { ...params, techId: tech.user.id },
    });
  if (kind === 'redate')
    return controller.call('changeJob', { params, body: { plannedDate: `2027-02-0${pick < 3 ? 4 : 3}` } });
  if (kind === 'cancel') return controller.call('changeJob', { params, body: { cancelled: pick < 3 } });
  if (kind === 'clockOff')
    return controller.call('clockOffTechnician', {
      params,
      body: { ...signed, stoppedAt: toIso(then), techId: pick % 2 ? tech.user.id : undefined },
    });
  if (kind !== 'correct') {
    const lineId = (await controller.call('getJob', { params })).lines[pick % 3]?.id;
    return tap(tech, job, kind, {
      lineId,
      deviceTime: toIso(then),
      clockOffset: 0,
      leavesJobId: jobs[pick]?.id,
    });
  }
  const { intervals } = await controller.call('getTimeline', { params });
  const was = intervals[pick % (intervals.length + 1)];
  const start = was ? Date.parse(was.startedAt) + ((ago % 5) - 2) * MINUTE : then;
  const span = { startedAt: toIso(start), endedAt: toIso(start + (pick % 4) * MINUTE) };
  return controller.call('correctInterval', {
    params,
    body: {
      ...signed,
      ...span,
      techId: was?.techId ?? tech.user.id,
      intervalId: was?.id,
      remove: pick === 4,
    },
  });
}

test(
  'what is stored step by step equals a replay of the whole history, and each job agrees with it',
  async () => {
    const property = fc.asyncProperty(fc.array(anyStep, { minLength: 80, maxLength: 80 }), async (steps) => {
      const server = await startTestServer();
      const techs = [await server.signIn('tech'), await server.signIn('tech2')];
      const workshop = {
        server,
        techs,
        controller: await server.signIn('controller'),
        jobs: await techs[0].call('listJobs'),
      };
      const all = (table) => server.db.selectFrom(table).selectAll().execute();
      const byId = (intervals) => Object.fromEntries(intervals.map((interval) => [interval.id, interval]));
      try {
        for (const step of steps) {
          server.clock.advance(step.wait * MINUTE);
          await take(step, workshop).catch((error) => {
            if (!(error instanceof Refusal) || error.status >= 500) throw error;
          });
          const [events, corrections, stored] = [
            await all('clockEvents'),
            await all('clockCorrections'),
            await all('clockIntervals'),
          ];
          const replayed = techs.flatMap(({ user }) => {
            const own = (rows) => rows.filter(({ techId }) => techId === user.id);
            return applyCorrections(
              deriveIntervals(own(events).map(toClocking)),
              own(corrections).map(toCorrection),
            );
          });
          expect(byId(stored.map(toInterval))).toEqual(byId(replayed));
          const lineIds = (await all('jobLines')).map(({ id }) => id);
          for (const job of await all('jobs')) {
            const own = stored.filter(({ jobId }) => jobId === job.id);
            const open = own
              .filter(({ endedAt }) => endedAt === null)
              .map(({ techId, startedAt }) => `${techId} ${startedAt}`);
            const running = JSON.parse(job.running).map(({ techId, since }) => `${techId} ${since}`);
            expect(job.workedMs).toBe(own.reduce((sum, interval) => sum + closedMs(interval), 0));
            expect(running.sort()).toEqual(open.sort());
            expect(job.status === 'in_progress').toBe(open.length > 0);
            for (const { lineId } of own) expect(lineIds).toContain(lineId);
          }
        }
      } finally {
        await server.close();
      }
    });
    await fc.assert(property, { seed: 1, numRuns: RUNS, endOnFailure: true });
  },
  RUNS * 15_000,
);
