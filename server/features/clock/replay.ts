import { applyCorrections } from '@workshop/core/clock/corrections';
import { deriveIntervals, type Interval, type Leaving } from '@workshop/core/clock/intervals';
import { fromJson } from '../../platform/database/columns';
import type { Work } from '../../platform/work';
import { selectLastInterval } from './queries';
import { toClocking, toCorrection, toInterval } from './rows';

/** The stretch of a technician's intervals that a change can touch, as stored and as it should now be. */
export interface Rewrite {
  before: Interval[];
  after: Interval[];
}

export async function lastIntervalBefore({ db }: Work, techId: string, before = Number.MAX_SAFE_INTEGER) {
  const [row] = await selectLastInterval(db, { techId, before });
  return row && toInterval(row);
}

async function leavingsFrom({ db }: Work, techId: string, from: number): Promise<Leaving[]> {
  const rows = await db
    .selectFrom('dayEvents')
    .select(['sequence', 'type', 'at', 'flags'])
    .where('techId', '=', techId)
    .where('at', '>=', from)
    .execute();
  return rows.flatMap(({ type, flags, ...row }) =>
    type === 'start' ? [] : { type, flags: fromJson(flags), ...row },
  );
}

/**
 * Derives a technician's intervals again from the last one that starts before `time`. If a correction
 * has touched that one, it may not start at a real clock-on, so the replay starts further back.
 */
export async function replayFrom(work: Work, techId: string, time: number): Promise<Rewrite> {
  const first = await lastIntervalBefore(work, techId, time);
  const { startedAt: from, sequence } = first ?? { startedAt: Number.MIN_SAFE_INTEGER, sequence: 0 };
  const correctionRows = await work.db
    .selectFrom('clockCorrections')
    .selectAll()
    .where('techId', '=', techId)
    .where('reachesTo', '>=', from)
    .execute();
  const corrections = correctionRows.map(toCorrection);
  const reach = Math.min(
    ...corrections.flatMap(({ was, startedAt }) => [startedAt, was?.startedAt ?? Infinity]),
  );
  if (reach <= from) return replayFrom(work, techId, reach);

  const events = await work.db
    .selectFrom('clockEvents')
    .selectAll()
    .where('techId', '=', techId)
    .where('at', '>=', from)
    .execute();
  const stored = await work.db
    .selectFrom('clockIntervals')
    .selectAll()
    .where('techId', '=', techId)
    .where('startedAt', '>=', from)
    .execute();
  const included = (at: number, order: number) => at > from || order >= sequence;
  const taps = [...events.map(toClocking), ...(await leavingsFrom(work, techId, from))];
  const derived = deriveIntervals(taps.filter((tap) => included(tap.at, tap.sequence)));
  return {
    before: stored.filter((row) => included(row.startedAt, row.sequence)).map(toInterval),
    after: applyCorrections(derived, corrections),
  };
}
