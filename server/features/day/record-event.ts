import type { DayEvent, DayEventInput } from '@workshop/core/api/day';
import type { Flag } from '@workshop/core/clock/intervals';
import { SECOND, toIso } from '@workshop/core/time/calendar';
import { toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { lockClock } from '../clock/ledger';
import { updateClock } from '../clock/queries';
import { idUsed, stamp } from '../clock/record-tap';
import { lastIntervalBefore, replayFrom } from '../clock/replay';
import { storeIntervals } from '../clock/store-intervals';
import { appendToFeed } from '../feed/append';
import { lockJob } from '../jobs/access';
import { checkActivity } from './activities';
import { presentDayEvent } from './present';

/** The replay finds the new event, and stops the job that was running then, if any. */
async function leaveJob(work: UserWork, at: number) {
  const techId = work.user.id;
  const last = await lastIntervalBefore(work, techId, at + 1);
  if (!last) return;
  const job = await lockJob(work, last.jobId);
  const { status, workedMs, running } = await storeIntervals(
    work,
    techId,
    await replayFrom(work, techId, at),
    job,
  );
  if (workedMs === job.workedMs && running === job.running) return;
  const workedSeconds = workedMs / SECOND;
  await appendToFeed(work, job.id, 'clocking', {
    jobId: job.id,
    techId,
    type: 'adjusted',
    status,
    workedSeconds,
  });
}

export async function recordDayEvent(work: UserWork, tap: DayEventInput, device: string): Promise<DayEvent> {
  const { db, user, now } = work;
  const clock = await lockClock(work, user.id);
  const repeated = await db.selectFrom('dayEvents').selectAll().where('id', '=', tap.id).executeTakeFirst();
  if (repeated && repeated.techId !== user.id) throw idUsed();
  if (repeated) return presentDayEvent(repeated);

  const activity = tap.type === 'activity' && tap.activity ? await checkActivity(work, tap.activity) : null;
  const timing = tap.deviceTime ? { ...tap, deviceTime: tap.deviceTime } : { deviceTime: toIso(now) };
  const { at, doubtful, deviceTime, lastTaps } = stamp(work, clock, timing, device);
  const sequence = clock.sequence + 1;
  const event = {
    id: tap.id,
    techId: user.id,
    sequence,
    type: tap.type === 'activity' && !activity ? 'start' : tap.type,
    activity,
    at,
    deviceTime,
    received: now,
    flags: toJson<Flag[]>(doubtful ? ['clock_changed'] : []),
  };
  await db.insertInto('dayEvents').values(event).execute();
  await updateClock(db, { ...clock, sequence, lastTaps, newestAt: Math.max(clock.newestAt, at) });
  if (event.type !== 'start') await leaveJob(work, at);
  work.changed('day');
  return presentDayEvent(event);
}
