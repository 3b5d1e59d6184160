import { test as base, expect, type Browser, type BrowserContext, type Page } from '@playwright/test';
import { DESK, PHONE, type FakeHardware } from '../../scripts/lib/browser';
import { inProject } from '../../scripts/lib/project';
import type { DemoName } from '../../server/demo/accounts';
import {
  startTestServer,
  type TestDevice,
  type TestServer,
  type TestServerOptions,
} from '../../server/testing/test-server';
import { allowOnlyTouch, watchForFaults } from './checks';
import { testLaunchOptions } from './launch';
import { sharedClock } from './shared-clock';
import { watchReads } from './signal';
import { signIn, type Account } from './sign-in';

export { checkScreen, expectAccessible, screenshot } from './checks';
export { activate, button, chooseFiles, csvFile, jobCard, press, text } from './controls';
export { goOffline, goOnline } from './signal';
export { expect, signIn };

interface DeviceOptions extends FakeHardware {
  /** Who signs in. Nobody does if this is left out, as for a customer. */
  as?: Account;
  /** Where the device opens: a path on the server or a whole link. */
  at?: string;
  size?: 'phone' | 'desk' | { width: number; height: number };
  dark?: boolean;
  /** Whatever is not listed is denied. */
  permissions?: string[];
  /** How many milliseconds the device's clock is ahead of the server's. */
  clockWrongBy?: number;
  javaScript?: boolean;
  /** Lets the service worker keep the app's files, for a start without a connection. */
  keepsAppFiles?: boolean;
  /** The address of a server that the test started itself. The device then keeps the real time. */
  origin?: string;
  /** Runs before the first page loads. */
  prepare?: (page: Page) => unknown;
}

interface Fixtures {
  serverOptions: TestServerOptions;
  server: TestServer;
  clock: ReturnType<typeof sharedClock>;
  /** Typed calls to the API as one of the demo's staff, for setting up and for checking what was saved. */
  api: (name: DemoName) => Promise<TestDevice>;
  /** Opens a device with storage of its own. */
  device: (options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  launchOptions: [({}, use) => use(testLaunchOptions()), { scope: 'worker' }],
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ ticking: true, webRoot: inProject('dist/web'), ...serverOptions });
    await use(server);
    await server.close();
  },
  clock: ({ server }, use) => use(sharedClock(server)),
  api: ({ server }, use) => use(server.signIn),

  device: async ({ playwright, browser, server, clock }, use, testInfo) => {
    const contexts: BrowserContext[] = [];
    const ownBrowsers: Browser[] = [];
    const faults: string[] = [];

    /** Chromium takes its fake camera and microphone files at launch. */
    async function browserWith(hardware: FakeHardware) {
      if (!hardware.camera && !hardware.microphone) return browser;
      const own = await playwright.chromium.launch(testLaunchOptions(hardware));
      ownBrowsers.push(own);
      return own;
    }

    await use(async (options = {}) => {
      const { size = 'phone', origin = server.url, permissions = ['camera', 'microphone'] } = options;
      const context = await (
        await browserWith(options)
      ).newContext({
        baseURL: origin,
        viewport: typeof size === 'string' ? { phone: PHONE, desk: DESK }[size] : size,
        hasTouch: size !== 'desk',
        colorScheme: options.dark ? 'dark' : 'light',
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        javaScriptEnabled: options.javaScript ?? true,
        serviceWorkers: options.keepsAppFiles ? 'allow' : 'block',
        // The TLS test's certificate is self-signed.
        ignoreHTTPSErrors: true,
      });
      contexts.push(context);
      watchForFaults(context, origin, faults);
      if (size !== 'desk') await allowOnlyTouch(context, faults);
      await context.grantPermissions(permissions);
      if (origin === server.url) await clock.join(context, options.clockWrongBy);
      const page = await context.newPage();
      watchReads(page, { storesAhead: options.as === 'tech' || options.as === 'tech2' });
      await options.prepare?.(page);
      await page.goto(options.at ?? '/app/');
      if (options.as) await signIn(page, options.as);
      return page;
    });

    if (faults.length > 0 || testInfo.status !== testInfo.expectedStatus) {
      for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
        await page
          .screenshot({ path: testInfo.outputPath(`device-${index + 1}.png`) })
          .catch(() => undefined);
      }
    }
    await Promise.all(contexts.map((context) => context.close()));
    await Promise.all(ownBrowsers.map((own) => own.close()));
    expect(faults).toEqual([]);
  },
});
