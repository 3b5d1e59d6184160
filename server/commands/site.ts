import { readDemoMarker } from '../demo/marker';
import { openServices, type Services } from '../platform/services';
import { readSettings, type Settings } from '../platform/settings';

/** A real installation's data. The demo's is refused, since its passwords are public. */
export async function openSite(settings: Settings): Promise<Services> {
  const services = await openServices(settings);
  if (await readDemoMarker(services)) {
    await services.close();
    throw new Error(`${settings.dataDir} holds the demo. Set DATA_DIR to another folder.`);
  }
  return services;
}

/** Runs a one-off command on a real installation's data. The server may be running meanwhile. */
export async function withSite<Result>(run: (services: Services) => Promise<Result>): Promise<Result> {
  const services = await openSite(readSettings({ LOG_LEVEL: 'warn', ...process.env }));
  try {
    return await run(services);
  } finally {
    await services.close();
  }
}
