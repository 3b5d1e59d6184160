import { compiledOnce } from '../../platform/database/compiled-once';
import type { JobRow } from '../../platform/tables/jobs';
import type { EventRow, IntervalRow, TechnicianClock } from './rows';

// The queries that every clock event runs.

export const selectLockedClock = compiledOnce((db, { techId }: { techId: string }) =>
  db.selectFrom('technicianClocks').selectAll().where('techId', '=', techId).forNoKeyUpdate(),
);

export const updateClock = compiledOnce((db, { techId, ...clock }: TechnicianClock) =>
  db.updateTable('technicianClocks').set(clock).where('techId', '=', techId),
);

export const selectEvent = compiledOnce((db, { id }: { id: string }) =>
  db.selectFrom('clockEvents').selectAll().where('id', '=', id),
);

export const insertEvent = compiledOnce((db, event: EventRow) => db.insertInto('clockEvents').values(event));

export const selectLastInterval = compiledOnce((db, { techId, before }: { techId: string; before: number }) =>
  db
    .selectFrom('clockIntervals')
    .selectAll()
    .where('techId', '=', techId)
    .where('startedAt', '<', before)
    .orderBy('startedAt', 'desc')
    .orderBy('sequence', 'desc')
    // SQLite prepares a statement again each time that a bound limit is given.
    .limit((query) => query.lit(1)),
);

export const insertInterval = compiledOnce((db, interval: IntervalRow) =>
  db.insertInto('clockIntervals').values(interval),
);

export const updateInterval = compiledOnce((db, { id, ...changes }: Partial<IntervalRow> & { id: string }) =>
  db.updateTable('clockIntervals').set(changes).where('id', '=', id),
);

export const updateJob = compiledOnce((db, { id, ...changes }: Partial<JobRow> & { id: string }) =>
  db.updateTable('jobs').set(changes).where('id', '=', id),
);
