import { applyCorrections } from '@workshop/core/clock/corrections';
import { deriveIntervals, type Interval } from '@workshop/core/clock/intervals';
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
  const derived = deriveIntervals(events.filter((row) => included(row.at, row.sequence)).map(toClocking));
  return {
    before: stored.filter((row) => included(row.startedAt, row.sequence)).map(toInterval),
    after: applyCorrections(derived, corrections),
  };
}
