import { HOUR } from '@workshop/core/time/calendar';
import { toJson } from './database/columns';
import type { Services } from './services';

export const PRUNING = 'prune';

/** Its id is fixed, so that one server prunes at a time. */
export const bookPruning = ({ db, now }: Pick<Services, 'db' | 'now'>) =>
  db
    .insertInto('tasks')
    .values({ id: PRUNING, kind: PRUNING, payload: toJson<unknown>(null), tries: 0, runAt: now() })
    .onConflict((booked) => booked.doNothing())
    .execute();

async function removeLapsed({ db, now }: Services) {
  await db.deleteFrom('attempts').where('resetAt', '<', now()).execute();
  await db.deleteFrom('withdrawnLinks').where('expiresAt', '<', now()).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now()).execute();
}

/** Clears out lapsed counters, links and sessions each hour and books the longer pruning, until the returned function is called. */
export function startHousekeeping(services: Services): () => Promise<void> {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running = removeLapsed(services)
      .then(() => bookPruning(services))
      .catch((err: unknown) => services.log.warn({ err }, 'Housekeeping failed'));
  }, HOUR);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
