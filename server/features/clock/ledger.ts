import { SECOND, toIso } from '@workshop/core/time/calendar';
import { deriveIntervals, isImposed } from '@workshop/core/clock/intervals';
import { fromJson, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { appendToFeed } from '../feed/append';
import { noteInterruption } from './interruptions';
import { insertEvent, selectLockedClock, updateClock } from './queries';
import { lastIntervalBefore, replayFrom, type Rewrite } from './replay';
import { presentEvent, toClocking, type CorrectionRow, type EventRow, type TechnicianClock } from './rows';
import { storeIntervals } from './store-intervals';

export type NewEvent = Omit<EventRow, 'techId' | 'jobId' | 'sequence' | 'received' | 'yields'>;
type NewCorrection = Omit<CorrectionRow, 'techId' | 'jobId' | 'sequence' | 'reachesTo' | 'madeAt'>;

/** Enough for a phone to find its own last tap in a snapshot, beside another device's. */
const RECENT_EVENTS = 10;

/** Makes every other writer of this technician's time wait until the commit, on any server. */
export async function lockClock(work: Work, techId: string): Promise<TechnicianClock> {
  const [clock] = await selectLockedClock(work.db, { techId });
  if (clock) return clock;
  await work.db
    .insertInto('technicianClocks')
    .values({ techId, sequence: 0, newestAt: 0, correctedUntil: 0, lastTaps: toJson({}) })
    .onConflict((existing) => existing.doNothing())
    .execute();
  return lockClock(work, techId);
}

async function rewriteFor(work: Work, clock: TechnicianClock, event: EventRow): Promise<Rewrite> {
  // The usual event is the technician's newest, and can change only their latest interval.
  if (event.at >= clock.newestAt) {
    const last = await lastIntervalBefore(work, clock.techId);
    if ((last?.startedAt ?? 1) > clock.correctedUntil) {
      return { before: last ? [last] : [], after: deriveIntervals([toClocking(event)], last) };
    }
  }
  return replayFrom(work, clock.techId, event.at);
}

/** Records an event, with `clock` and `job` locked, and brings intervals, jobs and the planner's feed up to date. */
export async function addEvent(work: Work, clock: TechnicianClock, job: JobRow, given: NewEvent) {
  const { techId } = clock;
  const sequence = clock.sequence + 1;
  const event: EventRow = { techId, jobId: job.id, sequence, received: work.now, yields: 0, ...given };
  await insertEvent(work.db, event);
  if (isImposed(event.reason)) await noteInterruption(work, event);
  const recentEventIds = toJson([...fromJson(job.recentEventIds), event.id].slice(-RECENT_EVENTS));
  const updated = await storeIntervals(work, techId, await rewriteFor(work, clock, event), job, {
    recentEventIds,
  });
  const moved = { ...clock, sequence, newestAt: Math.max(clock.newestAt, event.at) };
  await updateClock(work.db, moved);
  const presented = presentEvent(event);
  await appendToFeed(work, job.id, 'clocking', { workedSeconds: updated.workedMs / SECOND, ...presented });
  return { event: presented, job: updated, clock: moved };
}

/** Records a correction, with `clock` and `job` locked. */
export async function addCorrection(work: Work, clock: TechnicianClock, job: JobRow, given: NewCorrection) {
  const { techId } = clock;
  const { id, startedAt, endedAt, wasStartedAt, wasEndedAt } = given;
  const sequence = clock.sequence + 1;
  const reachesTo = Math.max(endedAt, wasEndedAt ?? endedAt);
  await work.db
    .insertInto('clockCorrections')
    .values({ ...given, techId, jobId: job.id, sequence, reachesTo, madeAt: work.now })
    .execute();
  const rewrite = await replayFrom(work, techId, Math.min(startedAt, wasStartedAt ?? startedAt));
  const updated = await storeIntervals(work, techId, rewrite, job);
  await updateClock(work.db, {
    ...clock,
    sequence,
    correctedUntil: Math.max(clock.correctedUntil, reachesTo),
  });
  await appendToFeed(work, job.id, 'clocking', {
    id,
    jobId: job.id,
    techId,
    type: 'correction',
    startedAt: toIso(startedAt),
    endedAt: toIso(endedAt),
    workedSeconds: updated.workedMs / SECOND,
  });
  return updated;
}
