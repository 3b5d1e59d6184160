import { MINUTE } from '@workshop/core/time/calendar';
import { workedAt } from '@workshop/core/clock/countdown';
import { expect } from 'vitest';
import { shownJobs } from '../../services/clock/shown-jobs';
import { vhcOverlay } from '../../features/vhc/overlay';
import { withReadiness } from '../../services/outbox/action';
import { vhcKey } from './technician';

/** The rule in its plainest form, on the true times: "on" stops whatever runs, and a stop stops only its own job. */
function trueWorkedMs(clockings, jobId: string, now: number): number {
  let worked = 0;
  let since;
  for (const tap of clockings) {
    if (tap.type === 'on' && tap.jobId === jobId) since ??= tap.at;
    else if (since !== undefined && (tap.type === 'on' || tap.jobId === jobId)) {
      worked += tap.at - since;
      since = undefined;
    }
  }
  return worked + (since === undefined ? 0 : now - since);
}

/** At every moment, a phone shows each thing that was done on it once: nothing flickers back, and nothing doubles. */
export function checkScreen({ server, diary, plan, phones, jobIds }, phone) {
  for (const jobId of jobIds) {
    const items = phone.sees(vhcKey(jobId), vhcOverlay)?.items;
    for (const finding of items ? diary.findings : []) {
      if (finding.phone !== phone || finding.jobId !== jobId) continue;
      expect(items.filter(({ id }) => id === finding.id).length, 'a finding on screen').toBe(1);
    }
  }
  if (!phone.session || phone !== phones[0] || plan.bothClock || plan.changesClock || plan.movesJobs) return;
  const now = server.clock.now();
  for (const job of shownJobs(phone.session)) {
    const error =
      workedAt(job, phone.session.connection.serverNow()) - trueWorkedMs(diary.clockings, job.id, now);
    expect(Math.abs(error), 'the countdown').toBeLessThan(50);
  }
}

function checkLatePause({ jobId, at }, events) {
  const holds = events.filter(
    (event) => event.source === 'planner' && event.jobId === jobId && event.at < at,
  );
  expect(holds, 'the move behind a late pause').not.toEqual([]);
}

async function checkClockings({ server, controller, diary, plan, userId, jobIds }) {
  const all = await server.db.selectFrom('clockEvents').selectAll().where('techId', '=', userId).execute();
  // The technician always gives a reason. A phone gives none when it hears late that its running job was taken away.
  const isPhonesOwn = ({ type, reason }) => type === 'pause' && reason === null;
  for (const own of all.filter(isPhonesOwn)) checkLatePause(own, all);
  const events = all.filter((event) => event.source === 'tap' && !isPhonesOwn(event));
  expect(events.map(({ id }) => id).sort()).toEqual(diary.clockings.map(({ id }) => id).sort());
  for (const tap of diary.clockings) {
    const { at, flags } = events.find(({ id }) => id === tap.id);
    if (!plan.changesClock) expect(at, 'the time of a tap').toBe(tap.at);
    else if (!flags.includes('clock_changed'))
      expect(Math.abs(at - tap.at), 'an unflagged time').toBeLessThan(2 * MINUTE);
  }

  const intervals = await server.db
    .selectFrom('clockIntervals')
    .select(['startedAt', 'endedAt'])
    .where('techId', '=', userId)
    .execute();
  const spans = intervals.map(({ startedAt, endedAt }) => [startedAt, endedAt ?? Infinity]);
  const edges = spans.sort(([a, aEnd], [b, bEnd]) => a - b || aEnd - bEnd).flat();
  expect(edges, 'intervals in order').toEqual(edges.toSorted((a, b) => a - b));

  const jobs = await Promise.all(jobIds.map((id) => controller.call('getJob', { params: { id } })));
  expect(jobs.filter(({ runningSince }) => runningSince).length).toBeLessThanOrEqual(1);
  if (plan.changesClock || plan.movesJobs) return;
  const now = server.clock.now();
  for (const job of jobs) {
    expect(Math.round(workedAt(job, now)), 'worked time').toBe(trueWorkedMs(diary.clockings, job.id, now));
  }
}

async function checkEdits({ controller, diary, plan, phones, jobIds, stock }) {
  const readAll = async (read) => (await Promise.all(jobIds.map(read))).flat();
  const checklist = await readAll((id) => controller.call('getChecklist', { params: { id } }));
  const items = await readAll(async (id) => (await controller.call('getVhc', { params: { id } })).items);
  const notes = await readAll((jobId) => controller.call('listPartsNotes', { query: { jobId } }));
  const parts = await readAll((id) => controller.call('listParts', { params: { id } }));

  const saved = new Map([
    ...checklist.map(({ jobId, key, note }) => [`${jobId} ${key}`, note]),
    ...items.map(({ id, note }) => [id, note]),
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
  checkPhones(run);
  await checkClockings(run);
  await checkEdits(run);
  for (const job of shownJobs(run.phones[0].session)) {
    expect(job).toEqual(await run.controller.call('getJob', { params: { id: job.id } }));
  }
}
