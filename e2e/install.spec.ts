import sharp from 'sharp';
import { button, expect, screenshot, test } from './support';

test('the web app can be installed, and asks the browser not to clear its storage', async ({ device }) => {
  const page = await device({
    prepare: (page) =>
      page.addInitScript(() => {
        navigator.storage.persist = async () => (window.askedToPersist = true);
      }),
  });
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate('window.askedToPersist')).toBe(true);

  const chromium = await page.context().newCDPSession(page);
  const { url, data, errors } = await chromium.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons, ...manifest } = JSON.parse(data);
  expect(manifest).toMatchObject({ name: await page.title(), start_url: '/app/', display: 'standalone' });

  async function sizeOf(address) {
    const answer = await page.request.get(new URL(address, url).href);
    const { width, height } = await sharp(await answer.body()).metadata();
    return `${width}x${height}`;
  }
  expect(await Promise.all(icons.map(({ src }) => sizeOf(src)))).toEqual(['192x192', '512x512']);
  expect(await sizeOf(await page.locator('link[rel=apple-touch-icon]').getAttribute('href'))).toBe('192x192');
});

test('a browser with no private file storage is told so', async ({ device }) => {
  // The database opens in a worker, which an init script does not reach.
  const refuseStorage = async (route) => {
    const refusal = `navigator.storage.getDirectory = () => Promise.reject(new DOMException('Access is denied.', 'SecurityError'));`;
    const response = await route.fetch();
    await route.fulfill({ response, body: refusal + (await response.text()) });
  };
  const page = await device({ prepare: (page) => page.context().route('**/worker-*.js', refuseStorage) });
  await expect(page.getByText('This browser cannot keep your work')).toBeVisible();
  await expect(page.getByText(/Leave private browsing.*Access is denied/)).toBeVisible();
  await screenshot(page, 'no-storage');
});
