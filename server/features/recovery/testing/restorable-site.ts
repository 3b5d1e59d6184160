import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE } from '@workshop/core/time/calendar';
import { signInOver } from '../../../../scripts/lib/http-client';
import { features } from '../..';
import { seedDemo } from '../../../demo/seed';
import { buildApp } from '../../../platform/http/app';
import { releaseHold } from '../../../platform/restores';
import { openServices } from '../../../platform/services';
import { readSettings, type Settings } from '../../../platform/settings';
import { createTestDatabase } from '../../../testing/test-database';
import { backUp } from '../../backup/back-up';
import { rotateBackups } from '../../backup/rotation';
import { restore } from '../restore';

/** The demo's jobs on a server that can be put back to a backup, and then answers at the same address. */
export async function openRestorableSite({
  env,
  webRoot,
}: { env?: NodeJS.ProcessEnv; webRoot?: string } = {}) {
  const scratch = await mkdtemp(path.join(tmpdir(), 'workshop-restore-'));
  const newFolder = () => mkdtemp(path.join(scratch, 'folder-'));
  let time = Date.parse('2027-02-03T09:00:00Z');
  const now = () => time;
  const pass = (minutes: number) => void (time += minutes * MINUTE);

  const emptySite = async () =>
    readSettings({
      DATA_DIR: await newFolder(),
      DATABASE_URL: await createTestDatabase(),
      LOG_LEVEL: 'error',
      ...env,
    });

  async function start(settings: Settings, port = 0) {
    const services = await openServices(settings, { now });
    const app = await buildApp(services, features, webRoot);
    // A client would otherwise try the next server on a connection that this one has just dropped.
    app.server.maxRequestsPerSocket = 1;
    const url = await app.listen({ host: '127.0.0.1', port });
    async function stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing.then(services.close);
    }
    return { services, url, stop };
  }

  let server = await start(await emptySite());
  const { url } = server;
  await seedDemo(server.services, { withActivity: false });
  const { user: controller } = await signInOver(url, 'controller');

  return {
    url,
    now,
    pass,
    services: () => server.services,
    signIn: signInOver.bind(null, url),
    async backUp() {
      const folder = await newFolder();
      pass(5);
      await backUp(server.services.settings, server.services.log, folder, { now });
      pass(5);
      return folder;
    },
    async backUpNightly() {
      return (await rotateBackups(server.services.settings, server.services.log, now())).folder;
    },
    async restore(folder: string, options: { plannedMove?: boolean } = {}) {
      const settings = await emptySite();
      pass(5);
      const restored = await restore(settings, server.services.log, folder, { ...options, now });
      await server.stop();
      server = await start(settings, Number(new URL(url).port));
      return restored;
    },
    async admitController() {
      await releaseHold(server.services.db, controller.id);
      return signInOver(url, 'controller');
    },
    async allowEverything() {
      const admitted = await this.admitController();
      const { held } = await admitted.call('getRestoreReview');
      await admitted.call('allowHeld', {
        body: { ids: Object.values(held).flatMap((list) => list.map(({ id }) => id)) },
      });
      return admitted;
    },
    close: () => server.stop().then(() => rm(scratch, { recursive: true, force: true })),
  };
}
