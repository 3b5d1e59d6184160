import type { Dealership } from '@workshop/core/api/accounts';
import type { Aspect, Topic } from '@workshop/core/api/route';
import { fromJson } from './database/columns';
import { lostARace } from './database/failures';
import type { Database } from './database/open';
import { withSharedCommit } from './database/shared-commit';
import type { Announcement } from './live';
import type { Services } from './services';
import type { JobRow } from './tables/jobs';

/** One transaction for one dealership. Query through `db` alone: on SQLite, `services.db` would wait for ever. */
export interface Work {
  db: Database;
  dealership: Dealership;
  now: number;
  services: Services;
  afterCommit(effect: () => void): void;
  /** Tells the phones concerned, once the transaction has committed. */
  jobChanged(
    job: Pick<JobRow, 'id' | 'allocatedTechId' | 'sharedWith'>,
    ...otherTechIds: (string | null)[]
  ): void;
  changed(topic: Exclude<Topic, 'job'>): void;
}

const RACE_RETRIES = 3;

export interface Scope {
  dealership: Dealership;
  sessionId?: string;
  reading?: boolean;
  aspect?: Aspect;
  /** For a small, frequent write with no effect outside the database until it commits. */
  sharesCommit?: boolean;
}

function inTransaction<Result>(
  { db, settings }: Services,
  scope: Scope,
  run: (db: Database) => Promise<Result>,
) {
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
  const announce = (change: Omit<Announcement, 'dealershipId' | 'sessionId'>) =>
    void effects.push(() => services.live.announce({ dealershipId: dealership.id, sessionId, ...change }));
  let result: Result;
  try {
    result = await inTransaction(services, scope, (db) => {
      effects = [];
      return run({
        db,
        dealership,
        services,
        now: services.now(),
        afterCommit: (effect) => void effects.push(effect),
        changed: (topic) => announce({ topic }),
        jobChanged: (job, ...others) =>
          announce({
            topic: 'job',
            jobId: job.id,
            aspect: scope.aspect,
            techIds: [job.allocatedTechId, ...fromJson(job.sharedWith), ...others].filter(
              (id) => id !== null,
            ),
          }),
      });
    });
  } catch (error) {
    if (retries === 0 || !lostARace(error)) throw error;
    return transact(services, scope, run, retries - 1);
  }
  for (const effect of effects) effect();
  return result;
}
