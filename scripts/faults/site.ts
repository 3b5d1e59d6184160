import getPort from 'get-port';
import { seedDemo } from '../../server/demo/seed.ts';
import { openServices, type Services } from '../../server/platform/services.ts';
import { readSettings } from '../../server/platform/settings.ts';
import { startServerProcess } from '../lib/server-process.ts';
import { startSwitchableMailServer } from './mail-server.ts';

/** The built program serving the demo's staff and catalogues as a real dealership, with a mail server. */
export async function startSite(given: { DATA_DIR: string } & Record<string, string>) {
  const mail = await startSwitchableMailServer();
  const port = String(await getPort({ host: '127.0.0.1' }));
  const env = { ...given, PORT: port, SMTP_URL: mail.url, LOG_LEVEL: 'warn', RATE_LIMIT: '1000000' };

  /** Connects only for the moment, so that after a kill it is the server that recovers the database. */
  async function inspect<Result>(look: (services: Services) => Promise<Result>) {
    const services = await openServices(readSettings(env));
    return look(services).finally(services.close);
  }

  await inspect(async (services) => {
    await seedDemo(services, { withActivity: false });
    await services.db.deleteFrom('installation').where('name', '=', 'demo').execute();
    // Running out would write notes to parts, which the audit would count as doubles.
    await services.db.updateTable('stockItems').set({ onHand: 100_000 }).execute();
  });
  const launch = () => startServerProcess({ command: 'serve', env });
  let server = await launch();

  return {
    url: server.url,
    mail,
    inspect,
    log: () => server.output(),
    async killAndRestart() {
      await server.stop('SIGKILL');
      server = await launch();
    },
    async stop() {
      await server.stop();
      await mail.stop();
    },
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
