export const clockTypes = ['on', 'pause', 'off'] as const;
export type ClockType = (typeof clockTypes)[number];

export const pauseReasons = ['awaiting_parts', 'awaiting_authority', 'break'] as const;

/** Pauses that the server makes when a job is taken away. */
const holds = ['moved', 'cancelled', 'completed', 'postponed'] as const;
export type Hold = (typeof holds)[number];

/** The ways in which someone else stops a clock. The technician's own later tap overrules one, and is flagged with it. */
export const imposedStops = ['controller', ...holds] as const;
export type ImposedStop = (typeof imposedStops)[number];

/** How an interval ended. `pause` is a pause with no reason given; `line` a move within the job; `controller` is a clock-off by one. */
export const stops = ['off', 'pause', 'switched', 'line', ...pauseReasons, ...imposedStops] as const;
export type Stop = (typeof stops)[number];

/** Why the controller should look at an interval. */
export const flags = ['clock_changed', 'overnight', 'stated', ...imposedStops] as const;
export type Flag = (typeof flags)[number];

export interface Clocking {
  id: string;
  /** The order of arrival, which settles events stamped in the same millisecond. */
  sequence: number;
  jobId: string;
  lineId: string | null;
  type: ClockType;
  at: number;
  reason: Stop | null;
  /** For `on`: the job that the phone showed as running, and so paused. */
  leavesJobId: string | null;
  /** Recorded by a release in which a controller's clock-off was final. It stays so, or past totals would move. */
  yields?: boolean;
  flags: Flag[];
}

/** Going on to an activity, or ending the day. It stops whichever job is running then. */
export interface Leaving extends Pick<Clocking, 'sequence' | 'at' | 'flags'> {
  type: 'activity' | 'end';
}

export interface Interval {
  /** The id of the event that opened it, or of the correction that set it. */
  id: string;
  sequence: number;
  jobId: string;
  lineId: string | null;
  startedAt: number;
  endedAt: number | null;
  stop: Stop | null;
  flags: Flag[];
  corrected: boolean;
}

export const isImposed = (stop: Stop | Flag | null): stop is ImposedStop =>
  imposedStops.some((imposed) => imposed === stop);

const canOverrule = ({ yields }: Clocking, { stop }: Interval) =>
  isImposed(stop) && !(yields && stop === 'controller');

export const withFlags = (interval: Interval, added: Flag[]): Interval => ({
  ...interval,
  flags: flags.filter((flag) => interval.flags.includes(flag) || added.includes(flag)),
});

export const closedMs = ({ startedAt, endedAt }: Pick<Interval, 'startedAt' | 'endedAt'>): number =>
  endedAt === null ? 0 : endedAt - startedAt;

function end(interval: Interval, at: number, stop: Stop, added: Flag[]): Interval {
  const overruled = isImposed(interval.stop) ? [interval.stop] : [];
  return withFlags({ ...interval, endedAt: at, stop }, [...added, ...overruled]);
}

function afterOn(last: Interval | undefined, event: Clocking): Interval[] {
  const { id, sequence, jobId, lineId, at } = event;
  const opened = {
    id,
    sequence,
    jobId,
    lineId,
    startedAt: at,
    endedAt: null,
    stop: null,
    flags: [],
    corrected: false,
  };
  const next = withFlags(opened, event.flags);
  if (!last) return [next];
  if (last.endedAt === null && last.jobId === jobId && last.lineId === lineId) return [last];
  const workedUntilNow =
    last.endedAt === null || (canOverrule(event, last) && event.leavesJobId === last.jobId);
  if (!workedUntilNow) return [last, next];
  const aboutTheTime = event.flags.filter((flag) => flag === 'clock_changed');
  return [end(last, at, last.jobId === jobId ? 'line' : 'switched', aboutTheTime), next];
}

function afterStop(last: Interval, event: Clocking): Interval {
  const stop = event.reason ?? (event.type === 'off' ? 'off' : 'pause');
  if (last.jobId !== event.jobId) return last;
  if (last.endedAt === null) return end(last, event.at, stop, event.flags);
  if (isImposed(stop)) return last;
  if (canOverrule(event, last)) return end(last, event.at, stop, event.flags);
  return isImposed(last.stop) ? last : { ...last, stop };
}

const afterLeaving = (last: Interval, event: Leaving): Interval =>
  last.endedAt === null ? end(last, event.at, event.type === 'end' ? 'off' : 'pause', event.flags) : last;

/**
 * One technician's intervals, from their events in any order. Each event looks only at the latest
 * interval, so `last` can stand in for all of the history before the events.
 */
export function deriveIntervals(events: readonly (Clocking | Leaving)[], last?: Interval): Interval[] {
  const intervals = last ? [last] : [];
  for (const event of [...events].sort((a, b) => a.at - b.at || a.sequence - b.sequence)) {
    const latest = intervals.pop();
    if (event.type === 'on') intervals.push(...afterOn(latest, event));
    else if (latest)
      intervals.push('jobId' in event ? afterStop(latest, event) : afterLeaving(latest, event));
  }
  return intervals;
}
