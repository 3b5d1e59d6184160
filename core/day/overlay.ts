import type { ClockEventInput } from '../api/clock';
import type { DayRecords } from '../api/day';
import { deriveIntervals, type Clocking, type Leaving } from '../clock/intervals';
import { toIso, toIsoOrNull } from '../time/calendar';
import type { DayMark } from './spans';
import type { DayLedger } from './working-day';

const timeOrNull = (time: string | null) => (time === null ? null : Date.parse(time));

const readInterval = (interval: DayRecords['intervals'][number]) => ({
  ...interval,
  startedAt: Date.parse(interval.startedAt),
  endedAt: timeOrNull(interval.endedAt),
});

export const ledgerOf = ({ intervals, stopTaps, events, corrections }: DayRecords): DayLedger => ({
  intervals: intervals.map(readInterval),
  stopTaps: stopTaps.map((tap) => ({ ...tap, at: Date.parse(tap.at) })),
  events: events.map((event) => ({ ...event, at: Date.parse(event.at) })),
  corrections: corrections.map((correction) => ({
    ...correction,
    startedAt: Date.parse(correction.startedAt),
    endedAt: Date.parse(correction.endedAt),
    wasAt: timeOrNull(correction.wasAt),
  })),
});

const nextSequence = ({ intervals, events, corrections }: DayRecords) =>
  1 + Math.max(0, ...[...intervals, ...events, ...corrections].map(({ sequence }) => sequence));

/** A tap from before the latest job time is already counted, and only its answer was lost. */
function intervalsAfter({ intervals }: DayRecords, tap: Clocking | Leaving) {
  const last = intervals.slice(-1).map(readInterval)[0];
  if (last && tap.at < (last.endedAt ?? last.startedAt)) return intervals;
  const changed = deriveIntervals([tap], last && { ...last, lineId: null, flags: [], corrected: false });
  return [
    ...intervals.slice(0, -1),
    ...changed.map((one) => ({ ...one, startedAt: toIso(one.startedAt), endedAt: toIsoOrNull(one.endedAt) })),
  ];
}

/** The records as they will be once a waiting tap on a job arrives. */
export function withJobTap(
  records: DayRecords,
  {
    id,
    jobId,
    type,
    reason = null,
    at,
  }: Pick<ClockEventInput, 'id' | 'jobId' | 'type' | 'reason'> & { at: number },
): DayRecords {
  if ([...records.intervals, ...records.stopTaps].some((known) => known.id === id)) return records;
  const tap = {
    id,
    jobId,
    type,
    reason,
    at,
    sequence: nextSequence(records),
    lineId: null,
    leavesJobId: null,
    flags: [],
  };
  const stopTaps = records.stopTaps.concat(type === 'on' ? [] : { id, jobId, type, reason, at: toIso(at) });
  return { ...records, stopTaps, intervals: intervalsAfter(records, tap) };
}

export function withDayMark(
  records: DayRecords,
  mark: Omit<DayMark, 'sequence'> & { id: string },
): DayRecords {
  if (records.events.some(({ id }) => id === mark.id)) return records;
  const { type, at } = mark;
  const sequence = nextSequence(records);
  return {
    ...records,
    events: [...records.events, { ...mark, sequence, at: toIso(at) }],
    intervals:
      type === 'start' ? records.intervals : intervalsAfter(records, { type, at, sequence, flags: [] }),
  };
}
