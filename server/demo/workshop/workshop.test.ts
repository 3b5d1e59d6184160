import { efficiency, utilisation } from '@workshop/core/jobs/figures';
import { MINUTE } from '@workshop/core/time/calendar';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { tap } from '../../features/clock/testing/tap';
import { quotedCheck } from '../../features/reports/testing/sent-report';
import { startTestServer } from '../../testing/test-server';
import { seedWorkshop } from '.';

// One demo is started again and again, so these tests run in order.
let server, controller, warn;

async function startAt(time) {
  server.clock.set(Date.parse(time));
  await seedWorkshop(server.services);
}

const board = () => controller.call('getBoard', { query: { date: 'today' } });
const figures = (from, to) => controller.call('getFigures', { query: { from, to } });

async function expectFullSwing(visitorsJobs) {
  const { technicians, jobs, flagged, notStarted, day } = await board();
  expect(warn).not.toHaveBeenCalled();
  expect(technicians).toHaveLength(12);
  expect([flagged, notStarted]).toEqual([[], []]);
  const clocks = jobs.flatMap(({ running }) => running);
  expect(new Set(clocks.map(({ techId }) => techId)).size).toBe(8);
  for (const { since } of clocks) expect(server.clock.now() - Date.parse(since)).toBeLessThan(150 * MINUTE);
  expect(jobs.filter(({ carriedOver }) => carriedOver).map(({ running }) => running.length)).toEqual([2]);
  expect(jobs.some(({ lines }) => lines.length === 3 && lines[1].payType === 'warranty')).toBe(true);
  const ever = await server.db
    .selectFrom('clockIntervals')
    .selectAll()
    .orderBy('techId')
    .orderBy('startedAt')
    .execute();
  expect(
    ever.filter(
      (each, at) =>
        ever[at + 1]?.techId === each.techId && (each.endedAt ?? Infinity) > ever[at + 1].startedAt,
    ),
  ).toEqual([]);
  expect(ever.filter(({ startedAt, endedAt }) => endedAt - startedAt > 330 * MINUTE)).toEqual([]);
  expect(await controller.call('listReviewQueue')).toHaveLength(1);
  const { waiting } = await controller.call('getReportOverview');
  expect(waiting.map(({ questions }) => questions.length).sort()).toEqual([0, 0, 0, 1]);

  const theirs = [];
  for (const { call } of [await server.signIn('tech'), await server.signIn('tech2')]) {
    theirs.push(...(await call('listJobs', { query: { date: 'today' } })));
    const { total } = await call('getFigures', { query: { from: day, to: day } });
    expect(total).toMatchObject({ attendedSeconds: 0, jobsCompleted: 0, vhcsCompleted: 0 });
  }
  expect(theirs.map(({ plannerRef, status }) => [plannerRef, status])).toEqual(
    [0, 1, 2, 3, 4].map((step) => [String(visitorsJobs + step), 'allocated']),
  );
}

beforeAll(async () => {
  server = await startTestServer({ seed: 'none' });
  warn = vi.spyOn(server.services.log, 'warn');
  await startAt('2027-03-01T00:10:00Z');
  controller = await server.signIn('controller');
}, 240_000);
afterAll(() => server.close());

test('a first start just after midnight finds the workshop in full swing', () => expectFullSwing(1042));

test("last month's figures are those of an ordinary workshop", async () => {
  const { total, technicians } = await figures('2027-02-01', '2027-02-28');
  expect(total.daysNotEnded).toBe(0);
  expect(Number(total.discountsGiven)).toBeGreaterThan(0);
  expect(technicians).toHaveLength(12);
  for (const each of technicians) {
    expect(each.attendedSeconds / 3600).toBeGreaterThan(100);
    expect(efficiency(each)).toSatisfy((percent) => percent > 85 && percent < 135);
    expect(utilisation(each)).toSatisfy((percent) => percent > 75 && percent < 99);
    expect(Number(each.salesWithoutVat)).toBeGreaterThan(0);
  }
});

test('a second start that day adds nothing', async () => {
  const before = await board();
  await startAt('2027-03-01T00:40:00Z');
  expect((await board()).jobs).toEqual(before.jobs);
});

test.each([
  ['the next afternoon', '2027-03-02T15:30:00Z', 1142],
  ['on Sunday evening', '2027-03-07T21:00:00Z', 1242],
  ['the morning after that', '2027-03-08T08:05:00Z', 1342],
])(
  'a start %s finishes the last shift and begins another',
  { timeout: 120_000 },
  async (_, time, firstJob) => {
    await startAt(time);
    await expectFullSwing(firstJob);
  },
);

test("a later start keeps a visitor's work, and gets by without a technician who has left", async () => {
  const tech = await server.signIn('tech');
  const job = await quotedCheck(tech, '1342');
  await tap(tech, job, 'on');
  await (await job.send()).confirm('Sam Hill', job.approvePads);
  const { id } = (await controller.call('listStaff')).find(({ email }) => email === 'tech9@demo.example');
  await controller.call('changeStaff', { params: { id }, body: { active: false } });
  await startAt('2027-03-10T10:00:00Z');
  expect(await tech.job('1342')).toMatchObject({ status: 'in_progress', allottedMinutes: 90 + 48 });
  expect(warn).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('tech9'));
  expect((await board()).jobs.flatMap(({ running }) => running)).toHaveLength(8);
}, 120_000);
