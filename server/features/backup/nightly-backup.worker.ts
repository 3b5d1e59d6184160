import { constants, setPriority } from 'node:os';
import { openLog } from '../../platform/log';
import type { Settings } from '../../platform/settings';
import { rotateBackups } from './rotation';

export type WorkerAnswer = Awaited<ReturnType<typeof rotateBackups>> | { failure: string };

const answer = (settings: Settings): Promise<WorkerAnswer> =>
  rotateBackups(settings, openLog(settings.logLevel), Date.now()).catch((error: Error) => ({
    failure: error.message,
  }));

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
process.on('message', async (settings: Settings) => process.send?.(await answer(settings)));
// The server was killed, and will begin the backup again.
process.on('disconnect', () => process.exit(1));
