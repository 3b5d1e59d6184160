import { LONGEST_GAP_OVER_MIDNIGHT, workingDays, type DayLedger } from '@workshop/core/day/working-day';
import type { CalendarDay, TimeRange } from '@workshop/core/time/periods';
import { compiledOnce } from '../../platform/database/compiled-once';
import type { Work } from '../../platform/work';
import { selectLastInterval } from '../clock/queries';

// The board runs these for every technician at each refresh.

type Reach = { techId: string; since: number; until: number };

const selectIntervals = compiledOnce((db, { techId, since, until }: Reach) =>
  db
    .selectFrom('clockIntervals')
    .select(['id', 'sequence', 'jobId', 'startedAt', 'endedAt', 'stop', 'flags'])
    .where('techId', '=', techId)
    .where('startedAt', '>=', since)
    .where('startedAt', '<=', until)
    .orderBy('startedAt')
    .orderBy('sequence'),
);

const selectStopTaps = compiledOnce((db, { techId, since, until }: Reach) =>
  db
    .selectFrom('clockEvents')
    .select(['id', 'jobId', 'type', 'reason', 'at'])
    .where('techId', '=', techId)
    .where('at', '>=', since)
    .where('at', '<=', until)
    .where('type', '!=', 'on')
    .orderBy('at')
    .orderBy('sequence'),
);

const selectEvents = compiledOnce((db, { techId, since, until }: Reach) =>
  db
    .selectFrom('dayEvents')
    .selectAll()
    .where('techId', '=', techId)
    .where('at', '>=', since)
    .where('at', '<=', until)
    .orderBy('sequence'),
);

const selectCorrections = compiledOnce((db, { techId, since, until }: Reach) =>
  db
    .selectFrom('dayCorrections')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('dayCorrections')
    .select('displayName as authorName')
    .where('techId', '=', techId)
    .where('startedAt', '>=', since)
    .where('startedAt', '<', until)
    .orderBy('sequence'),
);

/** All that a technician's days in this range follow from. Days are not stored, so a clock event pays nothing for them. */
export async function loadLedger({ db }: Work, techId: string, range: TimeRange) {
  const since = range.since - LONGEST_GAP_OVER_MIDNIGHT;
  const until = range.until + LONGEST_GAP_OVER_MIDNIGHT;
  const before = await selectLastInterval(db, { techId, before: since });
  const reachingIn = before.filter(({ endedAt }) => (endedAt ?? Infinity) >= since);
  return {
    intervals: [...reachingIn, ...(await selectIntervals(db, { techId, since, until }))],
    stopTaps: await selectStopTaps(db, { techId, since, until }),
    events: await selectEvents(db, { techId, since: reachingIn[0]?.startedAt ?? since, until }),
    corrections: await selectCorrections(db, { techId, since: range.since, until: range.until }),
  };
}

export type StoredLedger = Awaited<ReturnType<typeof loadLedger>>;

export const daysIn = ({ now, dealership }: Work, ledger: DayLedger, days: CalendarDay[]) =>
  workingDays(ledger, days, now, dealership.timeZone);

export const loadDay = async (work: Work, techId: string, day: CalendarDay) =>
  daysIn(work, await loadLedger(work, techId, day), [day]).at(0);
