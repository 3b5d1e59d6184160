import type { ClockEvent } from '@workshop/core/api/clock';
import { toIso } from '@workshop/core/time/calendar';
import type { Correction } from '@workshop/core/clock/corrections';
import type { Clocking, Interval } from '@workshop/core/clock/intervals';
import { fromJson } from '../../platform/database/columns';
import type { ClockTables } from '../../platform/tables/clock';

export type TechnicianClock = ClockTables['technicianClocks'];
export type EventRow = ClockTables['clockEvents'];
export type CorrectionRow = ClockTables['clockCorrections'];
export type IntervalRow = ClockTables['clockIntervals'];

export const toClocking = (row: EventRow): Clocking => ({
  ...row,
  flags: fromJson(row.flags),
  yields: row.yields === 1,
});

export function toInterval(row: IntervalRow): Interval {
  const { id, sequence, jobId, lineId, startedAt, endedAt, stop } = row;
  const flags = row.flags ? fromJson(row.flags) : [];
  return { id, sequence, jobId, lineId, startedAt, endedAt, stop, flags, corrected: row.corrected === 1 };
}

export const toCorrection = ({ wasStartedAt, wasEndedAt, ...row }: CorrectionRow): Correction => ({
  ...row,
  was: wasStartedAt === null || wasEndedAt === null ? null : { startedAt: wasStartedAt, endedAt: wasEndedAt },
});

export function presentEvent(row: EventRow): ClockEvent {
  const { id, jobId, lineId, techId, type, reason, source } = row;
  const times = { at: toIso(row.at), deviceTime: toIso(row.deviceTime), received: toIso(row.received) };
  return { id, jobId, lineId, techId, type, reason, source, ...times, flags: fromJson(row.flags) };
}
