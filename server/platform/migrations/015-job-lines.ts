import { sql } from 'kysely';
import { createTable, mayReference, references, type Schema } from './schema';

/** Each stored job becomes one line, which takes the job's id and all of its clocked time. */
async function addLines(db: Schema) {
  await createTable(
    db,
    'jobLines',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      position: 'integer not null',
      code: 'text not null',
      description: 'text not null',
      minutes: 'integer not null',
      payType: 'text not null',
      techId: mayReference('users'),
    },
    { indexes: [['jobId']] },
  );
  await sql`insert into "jobLines" (id, "jobId", position, code, description, minutes, "payType")
    select id, id, 0, 'A', description, "plannedMinutes", 'customer' from jobs
    where not exists (select 1 from "pastJobs" where "jobId" = jobs.id)`.execute(db);
  for (const table of ['clockEvents', 'clockCorrections', 'clockIntervals']) {
    await db.schema.alterTable(table).addColumn('lineId', 'text').execute();
    await sql`update ${sql.table(table)} set "lineId" = "jobId"`.execute(db);
  }
}

export async function jobLines(db: Schema) {
  await addLines(db);
  const columns = {
    visit: 'integer not null default 1',
    linesVersion: 'integer not null default 1',
    sharedWith: "text not null default '[]'",
    running: "text not null default '[]'",
  };
  for (const [name, type] of Object.entries(columns))
    await sql`alter table jobs add column ${sql.id(name)} ${sql.raw(type)}`.execute(db);

  await sql`update jobs set running = '[{"techId":"' || "allocatedTechId" || '","since":' || "runningSince" || '}]'
    where "runningSince" is not null and "allocatedTechId" is not null`.execute(db);
  await db.schema.alterTable('jobs').dropColumn('runningSince').execute();

  await db.schema.dropIndex('jobs_dealershipId_plannerRef').execute();
  await db.schema
    .createIndex('jobs_dealershipId_plannerRef_visit')
    .on('jobs')
    .columns(['dealershipId', 'plannerRef', 'visit'])
    .unique()
    .execute();
}
