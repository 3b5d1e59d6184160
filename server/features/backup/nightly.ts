import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { addDays, dayAt, timeOn } from '@workshop/core/time/calendar';
import type { FastifyInstance } from 'fastify';
import { toJson } from '../../platform/database/columns';
import type { Services } from '../../platform/services';
import type { Settings } from '../../platform/settings';
import type { Task } from '../../platform/tasks';
import { lostFilesInWords } from './back-up';
import type { WorkerAnswer } from './nightly-backup.worker';
import { isOnDataDisk, noteOutcome } from './status';

const TAKEN_AT = '02:00';

/** The task's id names its night, so however many servers book it, one takes it. */
async function bookNextNight({ db, now }: Services) {
  const { timeZone = 'UTC' } =
    (await db.selectFrom('dealerships').select('timeZone').orderBy('name').executeTakeFirst()) ?? {};
  const today = dayAt(now(), timeZone);
  const day = timeOn(today, timeZone, TAKEN_AT) > now() ? today : addDays(today, 1);
  const { kind } = nightlyBackup;
  const runAt = timeOn(day, timeZone, TAKEN_AT);
  await db
    .insertInto('tasks')
    .values({ id: `${kind} ${day}`, kind, payload: toJson<unknown>(null), tries: 0, runAt })
    .onConflict((existing) => existing.doNothing())
    .execute();
}

/** In a process of its own, since SQLite copies a database in one call, which would hold up every request. */
function askBackupProcess(settings: Settings, signal: AbortSignal): Promise<WorkerAnswer> {
  const fromSource = import.meta.url.endsWith('.ts');
  const script = new URL(`nightly-backup.worker.${fromSource ? 'ts' : 'js'}`, import.meta.url);
  const worker = fork(fileURLToPath(script), { execArgv: fromSource ? ['--import', 'tsx'] : [], signal });
  return new Promise((resolve, reject) => {
    worker.once('message', (answer: WorkerAnswer) => {
      resolve(answer);
      worker.kill();
    });
    worker.on('error', reject);
    worker.once('close', (code, killedBy) => resolve({ failure: `It stopped with ${killedBy ?? code}.` }));
    worker.send(settings);
  });
}

export const nightlyBackup: Task<null> = {
  kind: 'nightly-backup',
  // With the doubling delay, this is nearly two hours.
  maxTries: 12,
  async run(services, _, stopping) {
    const { settings, db, log } = services;
    await bookNextNight(services);
    // A server that came up on an empty disk must not push out the backups of what was there.
    if (!(await db.selectFrom('dealerships').select('id').executeTakeFirst())) return;
    const answer = await askBackupProcess(settings, stopping);
    if ('failure' in answer) {
      await noteOutcome(db, { trouble: `The last backup failed. ${answer.failure}` });
      throw new Error(answer.failure);
    }
    const { lost, ...taken } = answer;
    await noteOutcome(db, {
      last: { ...taken, onDataDisk: isOnDataDisk(settings) },
      trouble: lost.length > 0 ? lostFilesInWords(lost) : null,
    });
    log.info(taken, 'The nightly backup was taken');
  },
  giveUp: async ({ log }, _, err) => log.error({ err }, 'No backup was taken tonight'),
};

export async function takeNightlyBackups(app: FastifyInstance) {
  if (app.services.settings.backups.kept === 0) return;
  await bookNextNight(app.services);
  app.runTasks(nightlyBackup);
}
