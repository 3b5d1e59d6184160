import { features } from '../../../server/features';
import { buildApp } from '../../../server/platform/http/app';
import { openServices } from '../../../server/platform/services';

/** What the stored phones believe that their server is called. */
export const STORED_ORIGIN = 'https://workshop.example';

/** A server whose clock stands at `time`, and the device options of a phone that reaches it as `STORED_ORIGIN`. */
export async function openSiteAt(settings, time) {
  const now = () => time;
  const services = await openServices(settings, { now });
  const app = await buildApp(services, features);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    services,
    url,
    line: { now, fetch: (address, init) => fetch(address.replace(STORED_ORIGIN, url), init) },
    close: () => app.close().then(services.close),
  };
}
