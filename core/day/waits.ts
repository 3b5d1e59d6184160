import { isImposed, pauseReasons, type Clocking } from '../clock/intervals';
import type { JobTime } from './spans';

/** A pause or a clock-off. */
export type StopTap = Pick<Clocking, 'jobId' | 'type' | 'reason' | 'at'>;

function ownTapsByJob(taps: readonly StopTap[]) {
  const byJob = new Map<string, StopTap[]>();
  for (const tap of taps.filter(({ reason }) => !isImposed(reason)).sort((a, b) => a.at - b.at))
    byJob.set(tap.jobId, [...(byJob.get(tap.jobId) ?? []), tap]);
  return byJob;
}

/** Clocking off a paused job makes its interval's stop `off`. This gives each such interval its pause's reason back. */
export function withWaits(intervals: readonly JobTime[], stopTaps: readonly StopTap[]): JobTime[] {
  const byJob = ownTapsByJob(stopTaps);
  return intervals.map((interval, index) => {
    if (interval.stop !== 'off') return interval;
    const nextStart = intervals[index + 1]?.startedAt ?? Infinity;
    const taps =
      byJob.get(interval.jobId)?.filter(({ at }) => at > interval.startedAt && at <= nextStart) ?? [];
    const off = taps.find(({ type }) => type === 'off');
    const pause = off ? taps[taps.indexOf(off) - 1] : taps.at(-1);
    const stop = pauseReasons.find((reason) => reason === pause?.reason);
    return stop ? { ...interval, stop, waitEndedAt: off?.at } : interval;
  });
}
