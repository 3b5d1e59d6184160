import { HOUR } from '@workshop/core/time/calendar';
import type { Services } from './services';

async function removeLapsed({ db, now }: Services) {
  await db.deleteFrom('attempts').where('resetAt', '<', now()).execute();
  await db.deleteFrom('withdrawnLinks').where('expiresAt', '<', now()).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now()).execute();
}

/** Clears out lapsed counters, links and sessions each hour, until the returned function is called. */
export function startHousekeeping(services: Services): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running = removeLapsed(services).catch((err: unknown) =>
      services.log.warn({ err }, 'Housekeeping failed'),
    );
  }, HOUR);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
