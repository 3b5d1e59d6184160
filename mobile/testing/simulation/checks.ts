import { MINUTE } from '@workshop/core/time/calendar';
import { workedAt } from '@workshop/core/clock/countdown';
import { lineWorkedAt } from '@workshop/core/clock/line-time';
import { byOwnClock } from '@workshop/core/clock/own-clock';
import { isOnJob } from '@workshop/core/jobs/lines';
import { sum } from '@workshop/core/quote/money';
import { expect } from 'vitest';
import { shownJobs } from '../../services/clock/shown-jobs';
import { vhcOverlay } from '../../features/vhc/overlay';
import { withReadiness } from '../../services/outbox/action';
import { checkDay, checkDayOnScreen, tapsOf } from './day-checks';
import { INTERRUPTIONS, vhcKey } from './technician';

const stopsAnyJob = ({ type }) => ['on', 'activity', 'end'].includes(type);

/** The rule in its plainest form, on the true times: some taps stop whatever runs, and a pause or clock-off stops only its own job. */
function trueWorkedMs(clockings, lineId: string, now: number): number {
  let worked = 0;
  let running;
  for (const tap of [...clockings, { type: 'on', at: now }]) {
    if (!stopsAnyJob(tap) && tap.jobId !== running?.jobId) continue;
    if (running?.lineId === lineId) worked += tap.at - running.at;
    running = tap.type === 'on' ? tap : undefined;
  }
  return worked;
}

const lengthOf = (intervals, now: number) =>
  sum(intervals.map(({ startedAt, endedAt }) => (endedAt ?? Math.max(now, startedAt)) - startedAt));
const onLine = (intervals, { id }) => intervals.filter(({ lineId }) => lineId === id);

const isInterrupted = (plan) => plan.movesJobs || plan.clocksOff;

/** At every moment, a phone shows each thing that was done on it once: nothing flickers back, and nothing doubles. */
export function checkScreen({ server, diary, plan, phones, jobIds }, phone) {
  for (const jobId of jobIds) {
    const items = phone.sees(vhcKey(jobId), vhcOverlay)?.items;
    for (const finding of items ? diary.findings : []) {
      if (finding.phone !== phone || finding.jobId !== jobId) continue;
      expect(items.filter(({ id }) => id === finding.id).length, 'a finding on screen').toBe(1);
    }
  }
  if (!phone.session || phone !== phones[0] || plan.bothClock || plan.changesClock || isInterrupted(plan))
    return;
  const now = server.clock.now();
  checkDayOnScreen({ server, diary }, phone);
  const own = tapsOf(diary, phone.userId);
  const shownNow = phone.session.connection.serverNow();
  for (const job of shownJobs(phone.session)) {
    if (diary.clockings.some((tap) => tap.jobId === job.id && tap.phone !== phone)) continue;
    const tapped = job.lines.map(({ id }) => trueWorkedMs(own, id, now));
    expect(Math.abs(workedAt(job, shownNow) - sum(tapped)), 'the countdown').toBeLessThan(50);
    for (const [index, line] of job.lines.entries())
      expect(Math.abs(lineWorkedAt(job, line, shownNow) - tapped[index]), "a line's time").toBeLessThan(50);
  }
}

/** Others only ever stop a clock, and every other event is one of the technician's own taps. */
function checkNothingInvented({ diary, plan }, all) {
  const idsFrom = (wanted) => all.flatMap(({ id, source }) => (source === wanted ? id : [])).sort();
  expect(idsFrom('tap'), 'taps').toEqual(diary.clockings.map(({ id }) => id).sort());
  expect(idsFrom('controller'), 'clock-offs').toEqual(diary.clockOffs.map(({ id }) => id).sort());
  const others = all.filter(({ source }) => source !== 'tap' && source !== 'controller');
  const isMove = ({ type, reason }) => plan.movesJobs && type === 'pause' && reason === 'moved';
  expect(
    others.filter((event) => !isMove(event)),
    'events that nobody made',
  ).toEqual([]);
}

/** Whoever stopped the clock meanwhile, a stretch that the technician ended runs up to their tap. */
function checkNothingDropped(taps, intervals) {
  let running;
  for (const { type, jobId, at } of taps) {
    if (stopsAnyJob({ type })) running = jobId;
    else if (running && jobId === running) {
      running = undefined;
      expect(intervals, 'work up to a stop').toContainEqual(expect.objectContaining({ jobId, endedAt: at }));
    }
  }
}

/** One technician's own time, whatever a colleague did on the same jobs. */
async function checkClockings(run, userId, jobs) {
  const { server, diary: everyones, plan } = run;
  const diary = {
    clockings: everyones.clockings.filter(({ phone }) => phone.userId === userId),
    clockOffs: everyones.clockOffs.filter(({ techId }) => techId === userId),
  };
  const all = await server.db.selectFrom('clockEvents').selectAll().where('techId', '=', userId).execute();
  checkNothingInvented({ diary, plan }, all);
  // A device's first stop, held up for so long that its clock looks changed, is flagged and follows the other's start.
  const doubted = plan.changesClock || (plan.bothClock && diary.clockings.some(followsOthersStart));
  function followsOthersStart(tap) {
    const { at, flags } = all.find(({ id }) => id === tap.id);
    const isThatStart = (start) => start.type === 'on' && start.phone !== tap.phone && start.at === at;
    return at !== tap.at && flags.includes('clock_changed') && diary.clockings.some(isThatStart);
  }
  for (const tap of diary.clockings) {
    const { at, flags } = all.find(({ id }) => id === tap.id);
    if (!doubted) expect(at, 'the time of a tap').toBe(tap.at);
    else if (!flags.includes('clock_changed'))
      expect(Math.abs(at - tap.at), 'an unflagged time').toBeLessThan(2 * MINUTE);
  }

  const intervals = await server.db
    .selectFrom('clockIntervals')
    .select(['jobId', 'lineId', 'startedAt', 'endedAt'])
    .where('techId', '=', userId)
    .execute();
  const spans = intervals.map(({ startedAt, endedAt }) => [startedAt, endedAt ?? Infinity]);
  const edges = spans.sort(([a, aEnd], [b, bEnd]) => a - b || aEnd - bEnd).flat();
  expect(edges, 'intervals in order').toEqual(edges.toSorted((a, b) => a - b));

  const clocks = jobs.flatMap(({ running }) => running).filter(({ techId }) => techId === userId);
  expect(clocks.length).toBeLessThanOrEqual(1);
  await checkDay(run, userId, !doubted && !isInterrupted(plan));
  if (doubted) return;
  const taps = tapsOf(everyones, userId);
  checkNothingDropped(taps, intervals);
  // A stop that overrules someone else's makes the job run up to it, over any other time.
  const deciding = isInterrupted(plan) ? diary.clockings : taps;
  const now = server.clock.now();
  for (const line of jobs.flatMap(({ lines }) => lines)) {
    const [worked, tapped] = [lengthOf(onLine(intervals, line), now), trueWorkedMs(deciding, line.id, now)];
    if (isInterrupted(plan)) expect(worked, 'worked time').toBeLessThanOrEqual(tapped);
    else expect(worked, 'worked time').toBe(tapped);
  }
}

/** A job's time is that of its lines, and that of its technicians. */
async function checkTotals({ server }, job) {
  const now = server.clock.now();
  const intervals = await server.db
    .selectFrom('clockIntervals')
    .selectAll()
    .where('jobId', '=', job.id)
    .execute();
  const lines = job.lines.map((line) => lineWorkedAt(job, line, now));
  expect(lines, "the lines' times").toEqual(job.lines.map((line) => lengthOf(onLine(intervals, line), now)));
  expect([sum(lines), lengthOf(intervals, now)], "a job's time").toEqual([
    workedAt(job, now),
    workedAt(job, now),
  ]);
}

async function checkEdits({ controller, diary, plan, phones, jobIds, stock }, jobs) {
  const readAll = async (read) => (await Promise.all(jobIds.map(read))).flat();
  const checklist = await readAll((id) => controller.call('getChecklist', { params: { id } }));
  const items = await readAll(async (id) => (await controller.call('getVhc', { params: { id } })).items);
  const notes = await readAll((jobId) => controller.call('listPartsNotes', { query: { jobId } }));
  const parts = await readAll((id) => controller.call('listParts', { params: { id } }));

  const saved = new Map([
    ...checklist.map(({ jobId, key, note }) => [`${jobId} ${key}`, note]),
    ...items.map(({ id, note }) => [id, note]),
    ...jobs.flatMap(({ lines }) => lines).map(({ id, writeUp }) => [id, writeUp?.cause]),
  ]);
  for (const field of new Set(diary.edits.map((edit) => edit.field))) {
    const edits = diary.edits.filter((edit) => edit.field === field);
    // A changed clock can hide which of two phones was later, but never the order of one phone's taps.
    const winners = plan.changesClock
      ? phones.map((each) => edits.findLast(({ phone }) => phone === each))
      : edits.slice(-1);
    expect(
      winners.map((edit) => edit?.note),
      'the later tap',
    ).toContain(saved.get(field));
  }
  for (const { id } of diary.findings) expect(items.filter((item) => item.id === id)).toHaveLength(1);
  expect(notes.map(({ text }) => text).sort()).toEqual(diary.notes.toSorted());
  expect(parts.map(({ id, status }) => `${id} ${status}`).sort()).toEqual(
    diary.parts.map((id) => `${id} issued`).sort(),
  );
  expect(await stock.read(), 'stock').toBe(stock.atStart - diary.parts.length);
}

function checkPhones({ diary, phones }) {
  for (const phone of phones) {
    const { actions } = phone.session.outbox;
    const refused = diary.refused.filter((each) => each.phone === phone);
    expect(
      [...withReadiness(actions)].map(([{ id }, readiness]) => [id, readiness]),
      'what is left',
    ).toEqual(
      refused.flatMap(({ actionIds: [add, issue] }) => [
        [add, 'rejected'],
        [issue, 'held'],
      ]),
    );
    for (const { id } of phone.sees(INTERRUPTIONS)) expect(diary.answered, 'asked twice').not.toContain(id);
    expect(actions, 'sent actions are forgotten').toHaveLength(refused.length * 2);
  }
  const [first, second] = phones.map(({ session }) => {
    const queries = session.snapshots.queries.getQueryCache().getAll();
    return Object.fromEntries(queries.map(({ queryHash, state }) => [queryHash, state.data.value]));
  });
  expect(first).toEqual(second);
}

/** Once the network has healed: nothing lost or doubled, no overlaps, and every device the same as the server. */
export async function checkEnd(run) {
  const { controller, jobIds, phones } = run;
  const jobs = await Promise.all(jobIds.map((id) => controller.call('getJob', { params: { id } })));
  checkPhones(run);
  for (const userId of new Set(phones.map((phone) => phone.userId))) await checkClockings(run, userId, jobs);
  for (const job of jobs) await checkTotals(run, job);
  await checkEdits(run, jobs);
  for (const { session, userId } of phones) {
    const theirs = jobs.filter((job) => isOnJob(job, userId));
    expect(new Set(shownJobs(session))).toEqual(new Set(theirs.map((job) => byOwnClock(job, userId))));
  }
}
