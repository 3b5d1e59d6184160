import { expect, type Page, type Request } from '@playwright/test';
import { api } from '@workshop/core/api';

/** A technician's phone asks for this together with all else that it stores ahead. */
const STORED_AHEAD = api.getTyreShortlists.path;

const unanswered = new WeakMap<Page, () => string[]>();

const pathOf = (request: Request) => new URL(request.url()).pathname;

export function watchReads(page: Page, { storesAhead }: { storesAhead: boolean }) {
  const stillToAsk = new Set<string>(storesAhead ? [STORED_AHEAD] : []);
  const underWay = new Set<Request>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) underWay.clear();
    if (request.resourceType() === 'fetch' && request.method() === 'GET') underWay.add(request);
    stillToAsk.delete(pathOf(request));
  });
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));
  unanswered.set(page, () => [...stillToAsk, ...[...underWay].map(pathOf)]);
}

/** Takes the signal away, once the device has what it fetches after signing in. */
export async function goOffline(page: Page) {
  await expect.poll(() => unanswered.get(page)?.() ?? [], { intervals: [20] }).toEqual([]);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
