import { sql } from 'kysely';
import type { Database } from '../database/open';
import { accounts } from './001-accounts';
import { platform } from './002-platform';
import { jobs } from './003-jobs';
import { catalogue } from './004-catalogue';
import { media } from './005-media';
import { vhc } from './006-vhc';
import { checklists } from './007-checklists';
import { parts } from './008-parts';
import { offers } from './009-offers';
import { imports } from './010-imports';
import { clock } from './011-clock';
import { followUps } from './012-follow-ups';
import { promiseDays } from './013-promise-days';
import { olderZoneNames } from './014-older-zone-names';
import { jobLines } from './015-job-lines';
import { vehicleIdentity } from './016-vehicle-identity';
import { plannerNames } from './017-planner-names';
import { dmsFiles } from './018-dms-files';
import { quoteOptions } from './019-quote-options';
import { menuAndChecks } from './020-menu-and-checks';
import { workshopRecords } from './021-workshop-records';
import { menuVersions } from './022-menu-versions';
import { requiredVhcs } from './023-required-vhcs';
import { interruptions } from './024-interruptions';
import { cancellationDays } from './025-cancellation-days';
import { priceRequests } from './026-price-requests';
import { longHistory } from './027-long-history';
import { workingDays } from './028-working-days';
import { tyres } from './029-tyres';
import { lineProgress } from './030-line-progress';
import { offerVersions } from './031-offer-versions';
import { restores } from './032-restores';
import { workingHours } from './033-working-hours';
import { readyTimes } from './034-ready-times';
import { erasureAndGrowth } from './035-erasure-and-growth';
import { customerMessages } from './036-customer-messages';
import { declines } from './037-declines';
import type { Schema } from './schema';

/** In order. The database records these names, so a released migration is never changed or renamed. */
const migrations: Record<string, (db: Schema) => Promise<void>> = {
  accounts,
  platform,
  jobs,
  catalogue,
  media,
  vhc,
  checklists,
  parts,
  offers,
  imports,
  clock,
  followUps,
  promiseDays,
  olderZoneNames,
  jobLines,
  vehicleIdentity,
  plannerNames,
  dmsFiles,
  quoteOptions,
  menuAndChecks,
  workshopRecords,
  menuVersions,
  requiredVhcs,
  interruptions,
  cancellationDays,
  priceRequests,
  longHistory,
  workingDays,
  tyres,
  lineProgress,
  offerVersions,
  restores,
  workingHours,
  readyTimes,
  erasureAndGrowth,
  customerMessages,
  declines,
};

const MIGRATION_LOCK = 7_420_001;

/** Throws if any is unknown to this version, which must then leave the database alone. */
export async function appliedMigrations(db: Database): Promise<string[]> {
  const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  if (applied.some((name) => !(name in migrations))) {
    throw new Error('This database was made by a newer version of workshop-technician. Upgrade the program.');
  }
  return applied;
}

/** Kysely's own migrator uses no transaction on SQLite, so a crash could leave half a schema. */
export async function migrate(db: Database, onPostgres: boolean, wanted = Object.keys(migrations)) {
  await db.transaction().execute(async (trx) => {
    if (onPostgres)
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK}, hashtext(current_schema()))`.execute(trx);
    await sql`create table if not exists migrations (name text primary key)`.execute(trx);
    const applied = await appliedMigrations(trx);
    for (const [name, migration] of Object.entries(migrations)) {
      if (applied.includes(name) || !wanted.includes(name)) continue;
      await migration(trx as unknown as Schema);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
