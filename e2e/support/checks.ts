import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type BrowserContext, type Page } from '@playwright/test';
import { touchScreens } from './controls';

/** Collects what must fail any test: an uncaught error, a breach of the content policy, or a request to another origin. */
export function watchForFaults(context: BrowserContext, origin: string, faults: string[]) {
  const { host } = new URL(origin);
  const checkAddress = (url: string) => {
    if (/^(http|ws)s?:/.test(url) && new URL(url).host !== host)
      faults.push(`A request left our origin: ${url}`);
  };
  context.on('request', (request) => checkAddress(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkAddress(socket.url())));
  context.on('weberror', (report) => faults.push(`Uncaught: ${report.error().stack ?? report.error()}`));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

/** A mouse takes another path through the app than a finger, so a press with one fails a test on a phone. */
export async function allowOnlyTouch(context: BrowserContext, faults: string[]) {
  const fault = 'A phone was pressed with a mouse. Use tap() in place of click():';
  touchScreens.add(context);
  context.on('console', (message) => {
    if (message.text().startsWith(fault)) faults.push(message.text());
  });
  await context.addInitScript(`addEventListener('pointerdown', ({ pointerType, target }) => {
    if (pointerType === 'mouse') console.error(${JSON.stringify(fault)}, target.textContent);
  }, true)`);
}

/** What the page is showing that breaks WCAG 2.1 AA. */
export async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Otherwise each check opens a second page, and describes every element that passed.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

export const expectAccessible = async (page: Page) => expect(await accessFaults(page)).toEqual([]);

/** Saves the page in light and in dark, but only when SCREENSHOTS names a folder. */
export async function screenshot(page: Page, name: string, { fullPage = false } = {}) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const wasDark = await page.evaluate("matchMedia('(prefers-color-scheme: dark)').matches");
  for (const colorScheme of wasDark ? (['light', 'dark'] as const) : (['dark', 'light'] as const)) {
    await page.emulateMedia({ colorScheme });
    // The app's transitions run in JavaScript, so a picture counts only if the page stood still for it.
    for (let tries = 0; tries < 30; tries++) {
      const before = await page.content();
      await page.screenshot({ path: path.join(folder, `${name}-${colorScheme}.png`), fullPage });
      if ((await page.content()) === before) break;
    }
  }
}

export async function checkScreen(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name);
}
