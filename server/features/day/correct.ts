import { clockTimeAt, END_AFTER_START, NOT_YET } from '@workshop/core/clock/typed-times';
import type { WorkingDay } from '@workshop/core/day/working-day';
import { dayAt, MINUTE } from '@workshop/core/time/calendar';
import { calendarDay, isWithin } from '@workshop/core/time/periods';
import type { Request, UserWork } from '../../platform/http/implement';
import { conflict, invalidField } from '../../platform/refusals';
import { lockClock } from '../clock/ledger';
import { updateClock } from '../clock/queries';
import { idUsed } from '../clock/record-tap';
import { findJob } from '../jobs/access';
import { checkActivity } from './activities';
import { daysIn, loadLedger, type StoredLedger } from './ledger';
import { staffInView } from './staff-in-view';

type Asked = Request<'correctDay'>['body'];

function spanAsked({ now }: UserWork, body: Asked) {
  function timeIn(field: 'startedAt' | 'endedAt') {
    const given = body[field];
    if (!given) throw invalidField(field, field === 'startedAt' ? 'Give the start' : 'Give the end');
    if (Date.parse(given) > now) throw invalidField(field, NOT_YET);
    return Date.parse(given);
  }
  return {
    startedAt: timeIn(body.type === 'end' ? 'endedAt' : 'startedAt'),
    endedAt: timeIn(body.type === 'start' ? 'startedAt' : 'endedAt'),
  };
}

/** Where the day's start or end stands, before it is moved to `at`. */
function edgeOf({ now }: UserWork, day: WorkingDay | undefined, edge: 'start' | 'end', at: number) {
  if (!day) throw conflict('no_day', 'Nothing was clocked on that day. Add the time that was spent instead.');
  const endedAt = Math.min(day.endedAt, now);
  if (edge === 'start' && at > endedAt) throw invalidField('startedAt', 'The start must be before the end');
  if (edge === 'end' && at < day.startedAt) throw invalidField('endedAt', END_AFTER_START);
  return edge === 'start' ? day.startedAt : endedAt;
}

/** Times are typed to the minute, so less than that over a job is let through, and the job keeps it. */
async function checkClearOfJobs(work: UserWork, { intervals }: StoredLedger, since: number, until: number) {
  const clash = intervals.find((interval) => {
    const [startedAt, endedAt] = [interval.startedAt, interval.endedAt ?? Infinity];
    const shared = Math.min(endedAt, until) - Math.max(startedAt, since);
    return shared >= Math.min(MINUTE, until - since);
  });
  if (!clash) return;
  const time = (at: number | null) => (at === null ? 'now' : clockTimeAt(at, work.dealership.timeZone));
  const { plannerRef } = await findJob(work, clash.jobId);
  const remedy = clash.endedAt === null ? 'Clock the technician off first.' : 'Correct that time first.';
  throw conflict(
    'overlap',
    `Job ${plannerRef} is clocked from ${time(clash.startedAt)} to ${time(clash.endedAt)}. ${remedy}`,
  );
}

export async function correctDay(work: UserWork, body: Asked) {
  const { db, dealership, user, now } = work;
  const { id, techId, type } = body;
  await staffInView(work, techId);
  const clock = await lockClock(work, techId);
  const repeated = await db
    .selectFrom('dayCorrections')
    .select('techId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (repeated && repeated.techId !== techId) throw idUsed();
  if (repeated) return;

  const { startedAt, endedAt } = spanAsked(work, body);
  const date = calendarDay(dayAt(startedAt, dealership.timeZone), dealership.timeZone);
  const movesEdge = type === 'start' || type === 'end';
  if (!movesEdge && endedAt <= startedAt) throw invalidField('endedAt', END_AFTER_START);
  if (!movesEdge && !isWithin(date, endedAt - 1)) throw invalidField('endedAt', 'Correct one day at a time');
  const ledger = await loadLedger(work, techId, date);
  const wasAt = movesEdge ? edgeOf(work, daysIn(work, ledger, [date])[0], type, startedAt) : null;
  await checkClearOfJobs(
    work,
    ledger,
    type === 'start' ? date.since : startedAt,
    type === 'end' ? date.until : endedAt,
  );

  const sequence = clock.sequence + 1;
  const activity = type === 'activity' ? await checkActivity(work, body.activity) : null;
  const made = { dealershipId: dealership.id, authorId: user.id, note: body.reason, madeAt: now };
  await db
    .insertInto('dayCorrections')
    .values({ id, techId, sequence, type, activity, startedAt, endedAt, wasAt, ...made })
    .execute();
  await updateClock(db, { ...clock, sequence });
  work.changed('day');
}
