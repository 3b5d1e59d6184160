import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Dealership } from '@workshop/core/api/accounts';
import type { Aspect, Topic } from '@workshop/core/api/route';
import type { KyselyPlugin } from 'kysely';
import { recordChanges, type Changes } from './changes';
import { lostARace } from './database/failures';
import type { Database } from './database/open';
import { withSharedCommit } from './database/shared-commit';
import type { Services } from './services';
import type { JobRow } from './tables/jobs';

/** One transaction for one dealership. Query through `db` alone: on SQLite, `services.db` would wait for ever. */
export interface Work {
  db: Database;
  dealership: Dealership;
  now: number;
  services: Services;
  afterCommit(effect: () => void): void;
  /** Once the transaction has committed, tells the desks and every technician who has ever had the job. */
  jobChanged(job: Pick<JobRow, 'id'>): void;
  changed(topic: Exclude<Topic, 'job'>): void;
}

const RACE_RETRIES = 3;

export interface Scope {
  dealership: Dealership;
  sessionId?: string;
  reading?: boolean;
  lengthy?: boolean;
  aspect?: Aspect;
  /** For a small, frequent write with no effect outside the database until it commits. */
  sharesCommit?: boolean;
}

const givingWay: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => nextTurn(result),
};

function inTransaction<Result>(
  { db, settings }: Services,
  scope: Scope,
  run: (db: Database) => Promise<Result>,
) {
  // SQLite has one connection, and a transaction would keep it from the clock.
  if (scope.lengthy && !settings.databaseUrl) return run(db.withPlugin(givingWay));
  // A read made of several queries must see one moment, and waits for no writer.
  if (scope.reading)
    return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(run);
  // PostgreSQL groups simultaneous commits by itself.
  return scope.sharesCommit && !settings.databaseUrl
    ? withSharedCommit(db, run)
    : db.transaction().execute(run);
}

export async function transact<Result>(
  services: Services,
  scope: Scope,
  run: (work: Work) => Promise<Result>,
  retries = RACE_RETRIES,
): Promise<Result> {
  const { dealership, sessionId } = scope;
  let effects: (() => void)[] = [];
  let result: Result;
  try {
    result = await inTransaction(services, scope, async (db) => {
      effects = [];
      const changes: Changes = { jobIds: new Set(), topics: new Set(), aspect: scope.aspect };
      const outcome = await run({
        db,
        dealership,
        services,
        now: services.now(),
        afterCommit: (effect) => void effects.push(effect),
        changed: (topic) => void changes.topics.add(topic),
        jobChanged: ({ id }) => void changes.jobIds.add(id),
      });
      for (const news of await recordChanges(db, dealership.id, changes))
        effects.push(() => services.live.announce({ dealershipId: dealership.id, sessionId, ...news }));
      return outcome;
    });
  } catch (error) {
    if (retries === 0 || !lostARace(error)) throw error;
    return transact(services, scope, run, retries - 1);
  }
  for (const effect of effects) effect();
  return result;
}
