import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@workshop/core/time/calendar';
import type { Selectable } from 'kysely';
import { fromJson, toJson } from './database/columns';
import { isDiskFull } from './database/failures';
import type { Services } from './services';
import type { Tables } from './tables';
import type { Work } from './work';

/** Background work. It may run again after a crash, so `run` must be safe to repeat. */
export interface Task<Payload> {
  kind: string;
  maxTries: number;
  /** How many one server runs side by side. The default is one. */
  atOnce?: number;
  /** Which of the due tasks goes next, as an index. The default is the oldest, which is the first. */
  chooseNext?(services: Services, due: Payload[]): Promise<number>;
  run(services: Services, payload: Payload, stopping: AbortSignal, taskId: string): Promise<void>;
  giveUp(services: Services, payload: Payload, error: unknown): Promise<void>;
}

/** Thrown by a task that cannot be done until the operator mends something. It is tried again for as long as that takes. */
export class Blocked extends Error {}

type TaskRow = Selectable<Tables['tasks']>;

const BLOCKED_WAIT = 2 * MINUTE;
const MOST_TO_CHOOSE_FROM = 500;
const LEASE = 15 * SECOND;
const LOOK_EVERY = SECOND;
const retryDelay = (tries: number) => Math.min(5 * SECOND * 2 ** (tries - 1), 30 * MINUTE);

/** The task is saved in the transaction of its cause, so there is never one without the other. */
export async function addTask<Payload>(
  work: Work,
  { kind }: Pick<Task<Payload>, 'kind'>,
  payload: Payload,
  runAt = work.now,
) {
  await work.db
    .insertInto('tasks')
    .values({ id: randomUUID(), kind, payload: toJson<unknown>(payload), tries: 0, runAt })
    .execute();
  work.afterCommit(() => work.services.taskAdded.emit(kind));
}

async function claim(services: Services, task: Task<unknown>, runningIds: string[]) {
  const { db, now } = services;
  const due = await db
    .selectFrom('tasks')
    .select(['id', 'payload'])
    .where('kind', '=', task.kind)
    .where('runAt', '<=', now())
    .$if(runningIds.length > 0, (query) => query.where('id', 'not in', runningIds))
    .orderBy('runAt')
    .limit(task.chooseNext ? MOST_TO_CHOOSE_FROM : 1)
    .execute();
  const payloads = due.map(({ payload }) => fromJson(payload));
  const next = due[task.chooseNext && due.length > 0 ? await task.chooseNext(services, payloads) : 0];
  if (!next) return undefined;
  return db
    .updateTable('tasks')
    .set({ runAt: now() + LEASE })
    .where('id', '=', next.id)
    .where('runAt', '<=', now())
    .returningAll()
    .executeTakeFirst();
}

async function runClaimed(services: Services, task: Task<unknown>, row: TaskRow, stopping: AbortSignal) {
  const { db, now, log } = services;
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
    await task.run(services, fromJson(row.payload), stopping, row.id).finally(() => clearInterval(renewal));
  } catch (err) {
    // None of these is the task's fault, so it costs no try.
    const blocked = err instanceof Blocked;
    const tries = stopping.aborted || blocked || isDiskFull(err) ? row.tries : row.tries + 1;
    if (stopping.aborted) return void (await postpone(0));
    log[blocked ? 'error' : 'warn']({ err, kind: task.kind, tries }, 'A task failed');
    if (tries < task.maxTries)
      return void (await postpone(blocked ? BLOCKED_WAIT : retryDelay(row.tries + 1), tries));
    await task.giveUp(services, fromJson(row.payload), err);
  }
  await db.deleteFrom('tasks').where('id', '=', row.id).execute();
}

/** Runs the due tasks of this kind until the returned function is called. */
export function startTaskRunner(services: Services, task: Task<unknown>): () => Promise<void> {
  const stopping = new AbortController();
  const running = new Map<string, Promise<void>>();
  let claiming: Promise<void> | undefined;
  const report = (err: unknown) => services.log.error({ err, kind: task.kind }, 'Tasks could not be read');

  async function fill() {
    while (!stopping.signal.aborted && running.size < (task.atOnce ?? 1)) {
      const row = await claim(services, task, [...running.keys()]);
      if (!row) return;
      const makeRoom = () => {
        running.delete(row.id);
        look();
      };
      running.set(row.id, runClaimed(services, task, row, stopping.signal).catch(report).finally(makeRoom));
    }
  }

  function look() {
    claiming ??= fill()
      .catch(report)
      .finally(() => (claiming = undefined));
  }

  const timer = setInterval(look, LOOK_EVERY);
  services.taskAdded.on(task.kind, look);
  look();
  return async () => {
    clearInterval(timer);
    services.taskAdded.off(task.kind, look);
    stopping.abort();
    await claiming;
    await Promise.all(running.values());
  };
}
