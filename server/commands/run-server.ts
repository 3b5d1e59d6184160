import { fileURLToPath } from 'node:url';
import { features } from '../features';
import { buildApp } from '../platform/http/app';
import type { Services } from '../platform/services';

/** Serves until the process is told to stop, and returns the address. */
export async function runServer(services: Services): Promise<string> {
  // The web build lies beside the bundled program.
  const app = await buildApp(services, features, fileURLToPath(new URL('web', import.meta.url)));
  app.addHook('onClose', () => services.close());
  await app.listen({ host: services.settings.host, port: services.settings.port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  return app.publicUrl();
}
