import type { Dealership } from '@workshop/core/api/accounts';
import type { Topic } from '@workshop/core/api/route';
import { lostARace } from './database/failures';
import type { Database } from './database/open';
import type { Announcement } from './live';
import type { Services } from './services';

/** One transaction for one dealership. Query through `db` alone: on SQLite, `services.db` would wait for ever. */
export interface Work {
  db: Database;
  dealership: Dealership;
  now: number;
  services: Services;
  afterCommit(effect: () => void): void;
  /** Tells the phones concerned, once the transaction has committed. */
  jobChanged(job: { id: string; allocatedTechId: string | null }, ...otherTechIds: (string | null)[]): void;
  changed(topic: Exclude<Topic, 'job'>): void;
}

const RACE_RETRIES = 3;

export async function transact<Result>(
  services: Services,
  { dealership, sessionId, reading }: { dealership: Dealership; sessionId?: string; reading?: boolean },
  run: (work: Work) => Promise<Result>,
  retries = RACE_RETRIES,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const announce = (change: Omit<Announcement, 'dealershipId'>) =>
    void effects.push(() => services.live.announce({ ...change, dealershipId: dealership.id, sessionId }));
  // A read made of several queries must see one moment, as it does on SQLite.
  const transaction = services.db.transaction();
  const isolated =
    reading && services.settings.databaseUrl ? transaction.setIsolationLevel('repeatable read') : transaction;
  let result: Result;
  try {
    result = await isolated.execute((db) =>
      run({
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
            techIds: [job.allocatedTechId, ...others].filter((id) => id !== null),
          }),
      }),
    );
  } catch (error) {
    if (retries === 0 || !lostARace(error)) throw error;
    return transact(services, { dealership, sessionId, reading }, run, retries - 1);
  }
  for (const effect of effects) effect();
  return result;
}
