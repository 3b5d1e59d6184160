import type { ClockEvent, ClockEventInput } from '@workshop/core/api/clock';
import type { Flag, Hold } from '@workshop/core/clock/intervals';
import { isTimed, stampTap } from '@workshop/core/clock/stamp';
import { fromJson, toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import { lockJob } from '../jobs/access';
import { runningSinceOf } from '../jobs/technicians';
import { holdOn, pauseNow } from './holds';
import { addEvent, lockClock } from './ledger';
import { lineToBook, noSuchLine } from './line-to-book';
import { selectEvent } from './queries';
import { presentEvent, type TechnicianClock } from './rows';

const REMEMBERED_DEVICES = 4;

const NO_LONGER_OPEN: Record<Hold, string> = {
  moved: 'is no longer allocated to you',
  cancelled: 'has been cancelled',
  completed: 'is already complete',
  postponed: 'is planned for a later day',
};

export const idUsed = () => conflict('id_used', 'That id has already been used. Use a new one.');

/** The first answer to an event with this id, if there was one. */
export async function firstAnswer({ db }: UserWork, id: string, techId: string) {
  const [row] = await selectEvent(db, { id });
  if (row && row.techId !== techId) throw idUsed();
  return row && presentEvent(row);
}

/** `since` is the start of the clock that the tap stops, if it stops one. */
export function stamp(
  work: UserWork,
  clock: TechnicianClock,
  tap: Pick<ClockEventInput, 'deviceTime' | 'clockOffset' | 'sentAt'>,
  device: string,
  since?: number,
) {
  const { [device]: previous, ...others } = fromJson(clock.lastTaps);
  // A device that has just signed in again has no earlier tap, but its stop still follows the start.
  const start = since === undefined ? undefined : { at: since, deviceTime: Infinity };
  const { at, doubtful } = stampTap(tap, work.now, previous ?? start);
  const deviceTime = Date.parse(tap.deviceTime);
  const kept = [...Object.entries(others), [device, { at, deviceTime }] as const].slice(-REMEMBERED_DEVICES);
  return { at, doubtful, deviceTime, lastTaps: toJson(Object.fromEntries(kept)) };
}

/**
 * A technician's clock on, pause or clock off. Work done is a fact, so a tap on a job that has since
 * been taken away is kept and flagged; but that job is not left running.
 */
export async function recordTap(work: UserWork, tap: ClockEventInput, device: string): Promise<ClockEvent> {
  const clock = await lockClock(work, work.user.id);
  const repeated = await firstAnswer(work, tap.id, work.user.id);
  if (repeated) return repeated;

  const job = await lockJob(work, tap.jobId);
  const hold = holdOn(work, job, work.user.id);
  if (hold && tap.type === 'on' && !isTimed(tap)) {
    throw conflict(`job_${hold}`, `Job ${job.plannerRef} ${NO_LONGER_OPEN[hold]}.`);
  }

  const since = tap.type === 'on' ? undefined : runningSinceOf(job, clock.techId);
  const { at, doubtful, deviceTime, lastTaps } = stamp(work, clock, tap, device, since);
  const stated = tap.type === 'off' && tap.stoppedAt ? Date.parse(tap.stoppedAt) : undefined;
  const flags: (Flag | false | undefined)[] = [
    doubtful && 'clock_changed',
    stated !== undefined && 'stated',
    hold,
  ];
  const asked = { techId: work.user.id, at, lineId: tap.lineId };
  const lineId = tap.type === 'on' ? await lineToBook(work, job, asked) : null;
  // A queued tap keeps its time even if its line has been removed since.
  if (lineId && tap.lineId && lineId !== tap.lineId && !isTimed(tap)) throw noSuchLine(job);
  const added = await addEvent(work, { ...clock, lastTaps }, job, {
    id: tap.id,
    type: tap.type,
    lineId,
    reason: tap.type === 'pause' ? (tap.reason ?? null) : null,
    leavesJobId: tap.leavesJobId ?? null,
    at: Math.min(stated ?? at, at),
    deviceTime,
    source: tap.source,
    flags: toJson(flags.flatMap((flag) => flag || [])),
    authorId: null,
    note: null,
  });
  if (hold && tap.type === 'on')
    await addEvent(work, added.clock, added.job, pauseNow(work, added.clock, hold));
  return added.event;
}
