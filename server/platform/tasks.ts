import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@workshop/core/time/calendar';
import { fromJson, toJson } from './database/columns';
import { isDiskFull } from './database/failures';
import type { Services } from './services';
import type { Work } from './work';

/** Background work. It may run again after a crash, so `run` must be safe to repeat. */
export interface Task<Payload> {
  kind: string;
  maxTries: number;
  run(services: Services, payload: Payload, stopping: AbortSignal): Promise<void>;
  giveUp(services: Services, payload: Payload, error: unknown): Promise<void>;
}

const LEASE = 15 * SECOND;
const LOOK_EVERY = SECOND;
const retryDelay = (tries: number) => Math.min(5 * SECOND * 2 ** (tries - 1), 30 * MINUTE);

/** The task is saved in the transaction of its cause, so there is never one without the other. */
export async function addTask<Payload>(work: Work, { kind }: Pick<Task<Payload>, 'kind'>, payload: Payload) {
  await work.db
    .insertInto('tasks')
    .values({ id: randomUUID(), kind, payload: toJson<unknown>(payload), tries: 0, runAt: work.now })
    .execute();
  work.afterCommit(() => work.services.taskAdded.emit(kind));
}

async function claim({ db, now }: Services, kind: string) {
  const due = db.selectFrom('tasks').select('id').where('kind', '=', kind).where('runAt', '<=', now());
  return db
    .updateTable('tasks')
    .set({ runAt: now() + LEASE })
    .where('id', '=', due.orderBy('runAt').limit(1))
    .where('runAt', '<=', now())
    .returningAll()
    .executeTakeFirst();
}

/** Runs the next due task of this kind, and says whether there was one. */
async function runNext(services: Services, task: Task<unknown>, stopping: AbortSignal) {
  const { db, now, log } = services;
  const row = await claim(services, task.kind);
  if (!row) return false;
  const postpone = (wait: number, tries = row.tries) =>
    db
      .updateTable('tasks')
      .set({ runAt: now() + wait, tries })
      .where('id', '=', row.id)
      .execute();
  const renewal = setInterval(
    () => void postpone(LEASE).catch((err: unknown) => log.warn({ err }, 'A lease was not renewed')),
    LEASE / 3,
  );
  try {
    await task.run(services, fromJson(row.payload), stopping).finally(() => clearInterval(renewal));
  } catch (err) {
    // Being stopped or a full disk is not the task's fault, so it costs no try.
    const tries = stopping.aborted || isDiskFull(err) ? row.tries : row.tries + 1;
    if (!stopping.aborted) log.warn({ err, kind: task.kind, tries }, 'A task failed');
    if (tries < task.maxTries) {
      await postpone(stopping.aborted ? 0 : retryDelay(row.tries + 1), tries);
      return true;
    }
    await task.giveUp(services, fromJson(row.payload), err);
  }
  await db.deleteFrom('tasks').where('id', '=', row.id).execute();
  return true;
}

/** Runs one task of this kind at a time until the returned function is called. */
export function startTaskRunner(services: Services, task: Task<unknown>): () => Promise<void> {
  const stopping = new AbortController();
  let draining: Promise<void> | undefined;
  const drain = async () => {
    while (!stopping.signal.aborted && (await runNext(services, task, stopping.signal)));
  };
  const look = () => {
    draining ??= drain()
      .catch((err: unknown) => services.log.error({ err, kind: task.kind }, 'Tasks could not be read'))
      .finally(() => (draining = undefined));
  };
  const timer = setInterval(look, LOOK_EVERY);
  services.taskAdded.on(task.kind, look);
  look();
  return async () => {
    clearInterval(timer);
    services.taskAdded.off(task.kind, look);
    stopping.abort();
    await draining;
  };
}
