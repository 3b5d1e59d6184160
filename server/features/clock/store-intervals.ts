import { isDeepStrictEqual } from 'node:util';
import { pauseReason } from '@workshop/core/api/jobs';
import { ranOvernight } from '@workshop/core/clock/countdown';
import { closedMs, withFlags, type Interval, type Stop } from '@workshop/core/clock/intervals';
import { withCurrentLine } from '@workshop/core/clock/line-time';
import { isOpen, withPause } from '@workshop/core/clock/overlay';
import { fromJson, toFlag, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { worksOn } from '../jobs/technicians';
import { appendToFeed } from '../feed/append';
import { insertInterval, updateInterval, updateJob } from './queries';
import type { Rewrite } from './replay';

const total = (intervals: Interval[]) => intervals.reduce((sum, interval) => sum + closedMs(interval), 0);

const reasonIn = (stop?: Stop | null) => pauseReason.options.find((reason) => reason === stop) ?? null;

/** A job is in progress while any of its technicians is clocked on. Late work by an earlier one only adds to its time. */
function clockState(job: JobRow, techId: string, latest: Interval | undefined): Partial<JobRow> {
  if (!isOpen(job)) return {};
  if (!worksOn(job, techId)) return job.status === 'allocated' ? { status: 'paused' } : {};
  const running = fromJson(job.running).filter((clock) => clock.techId !== techId);
  if (latest?.endedAt === null) running.push({ techId, since: latest.startedAt });
  const stop = running.length > 0 ? null : latest?.stop;
  const pauses = withPause(fromJson(job.pauses), techId, reasonIn(latest?.stop));
  return {
    status: running.length > 0 ? 'in_progress' : 'paused',
    running: toJson(running.sort((a, b) => a.since - b.since)),
    pauses: toJson(pauses),
    currentLines: toJson(withCurrentLine(fromJson(job.currentLines), techId, latest?.lineId)),
    ...(stop !== undefined && {
      pauseReason: reasonIn(stop),
      clockedOff: toFlag(stop === 'off' || stop === 'controller'),
    }),
  };
}

function summary(job: JobRow, techId: string, { before, after }: Rewrite): Partial<JobRow> {
  const onJob = (intervals: Interval[]) => intervals.filter(({ jobId }) => jobId === job.id);
  const workedMs = job.workedMs + total(onJob(after)) - total(onJob(before));
  return { workedMs, ...clockState(job, techId, onJob(after).at(-1)) };
}

function flagOvernight({ dealership }: Work, interval: Interval): Interval {
  const { startedAt, endedAt, corrected } = interval;
  const suspect = !corrected && endedAt !== null && ranOvernight(startedAt, endedAt, dealership.timeZone);
  return suspect ? withFlags(interval, ['overnight']) : interval;
}

/**
 * Writes the intervals that differ, and moves each job's summary by the difference, so the cost
 * follows the change and not the history. Returns `job`, which also takes `alsoSet`.
 */
export async function storeIntervals(
  work: Work,
  techId: string,
  rewrite: Rewrite,
  job: JobRow,
  alsoSet: Partial<JobRow> = {},
): Promise<JobRow> {
  const { db, dealership } = work;
  const stale = new Map(rewrite.before.map((interval) => [interval.id, interval]));
  const touched = new Set<string>();
  for (const derived of rewrite.after) {
    const interval = flagOvernight(work, derived);
    const stored = stale.get(interval.id);
    stale.delete(interval.id);
    if (isDeepStrictEqual(stored, interval)) continue;
    touched.add(interval.jobId).add(stored?.jobId ?? interval.jobId);
    const flags = interval.flags.length ? toJson(interval.flags) : null;
    const row = { ...interval, flags, corrected: toFlag(interval.corrected) };
    // Usually only the end moves, and leaving the indexed columns alone saves rewriting their pages.
    const sameStart =
      stored?.startedAt === row.startedAt &&
      stored.jobId === row.jobId &&
      stored.lineId === row.lineId &&
      stored.sequence === row.sequence;
    if (stored)
      await updateInterval(db, sameStart ? { id: row.id, endedAt: row.endedAt, stop: row.stop, flags } : row);
    else await insertInterval(db, { techId, dealershipId: dealership.id, ...row });
  }
  for (const { id, jobId } of stale.values()) {
    touched.add(jobId);
    await db.deleteFrom('clockIntervals').where('id', '=', id).execute();
  }

  const update = async (row: JobRow, more: Partial<JobRow> = {}) => {
    const changes = Object.assign(touched.has(row.id) ? summary(row, techId, rewrite) : {}, more);
    if (Object.keys(changes).length) await updateJob(db, { id: row.id, ...changes });
    return { ...row, ...changes };
  };
  for (const jobId of touched) {
    if (jobId === job.id) continue;
    // These jobs get no event of their own, so this is how the planner learns that their time moved.
    const { status, workedMs } = await update(await lockJob(work, jobId));
    await appendToFeed(work, jobId, 'clocking', {
      jobId,
      techId,
      type: 'adjusted',
      status,
      workedSeconds: workedMs / 1000,
    });
  }
  return update(job, alsoSet);
}
