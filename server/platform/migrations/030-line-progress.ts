import { sql } from 'kysely';
import { createTable, references, type Schema } from './schema';

export async function lineProgress(db: Schema) {
  await createTable(
    db,
    'lineProgress',
    {
      lineId: 'text primary key',
      jobId: references('jobs'),
      done: 'integer not null',
      complaint: 'text not null',
      cause: 'text not null',
      correction: 'text not null',
      taps: 'text not null',
    },
    { indexes: [['jobId']] },
  );
  for (const name of ['helpers', 'currentLines'])
    await sql`alter table jobs add column ${sql.id(name)} text not null default '[]'`.execute(db);

  // A job from before there were lines has one, with the job's own id.
  await sql`update jobs set "currentLines" = '[{"techId":"' || "allocatedTechId" || '","lineId":"' || id || '"}]'
    where exists (select 1 from "clockIntervals"
      where "jobId" = jobs.id and "lineId" = jobs.id and "techId" = jobs."allocatedTechId")`.execute(db);
}
