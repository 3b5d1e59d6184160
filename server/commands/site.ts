import { readDemoMarker } from '../demo/seed';
import { openServices, type Services } from '../platform/services';
import { readSettings } from '../platform/settings';

/** Runs a one-off command on a real installation's data. The server may be running meanwhile. */
export async function withSite<Result>(run: (services: Services) => Promise<Result>): Promise<Result> {
  const services = await openServices(readSettings({ LOG_LEVEL: 'warn', ...process.env }));
  try {
    if (await readDemoMarker(services)) {
      throw new Error(`${services.settings.dataDir} holds the demo. Set DATA_DIR to another folder.`);
    }
    return await run(services);
  } finally {
    await services.close();
  }
}
