import { SECOND } from '@workshop/core/time/calendar';
import type { FastifyInstance } from 'fastify';
import { implement, implementBare, transactAs } from '../../platform/http/implement';
import { leftOutColumns } from '../imports/chosen-headings';
import { presentRun, runsOf } from '../imports/runs';
import { dmsRoutes } from './dms-routes';
import { folderOf, importDroppedFiles } from './dropped-files';
import { countUnfetched } from './feed';
import { listIgnored } from './folder-listing';
import { addKey, listKeys, revokeKey } from './keys';
import { folderWatcher } from './watched-folder';

/** Polled, because a network share sends no change events. */
const LOOK_EVERY = 5 * SECOND;

export async function plannerRoutes(app: FastifyInstance) {
  implementBare(app, 'getPlannerStatus', async ({ http }) => {
    const folder = folderOf(app.services, http.caller.dealership.id);
    // Read outside the transaction, since a network share can be slow.
    const ignoredFiles = await listIgnored(folder).catch(({ code }: NodeJS.ErrnoException) => [
      { path: folder, message: `The server cannot read this folder (${code}). Check its permissions.` },
    ]);
    return transactAs(http, async (work) => ({
      keys: await listKeys(work),
      folder,
      ignoredFiles,
      syncs: (
        await runsOf(work)
          .selectAll()
          .where('source', 'in', ['api', 'folder'])
          .where('state', '!=', 'running')
          .orderBy('number', 'desc')
          .execute()
      ).map(presentRun),
      leftOut: await leftOutColumns(work),
      feedWaiting: await countUnfetched(work),
    }));
  });

  implement(app, 'addPlannerKey', (work, { body }) => addKey(work, body.name));

  implement(app, 'revokePlannerKey', async (work, { params }) => {
    await revokeKey(work, params.id);
    return { ok: true };
  });

  await app.register(dmsRoutes);
  watchFolders(app);
}

function watchFolders(app: FastifyInstance) {
  const { services } = app;
  const look = folderWatcher(services);
  let looking: Promise<void> | undefined;
  const timer = setInterval(() => {
    looking ??= look()
      .catch((err: unknown) => services.log.warn({ err }, 'The watched folders could not be read'))
      .finally(() => (looking = undefined));
  }, LOOK_EVERY).unref();
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await looking;
  });
  app.runTasks(importDroppedFiles);
}
