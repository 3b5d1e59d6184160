import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { demoStaff } from '../server/demo/accounts';
import { button, expect, signIn, test } from './support';
import { accessFaults } from './support/checks';
import { planTour, visit } from './support/tour';

// The app's package is CommonJS to Node, which cannot import its exports by name.
const { screenMap, screensFor } = createRequire(import.meta.url)('../mobile/app/navigation/screen-map.ts');

const SMALL_PHONE = { width: 320, height: 568 };

test.use({ serverOptions: { seed: 'full' } });

const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const CONTROLS =
      'button, input, textarea, a[href], [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    const name = (element) => element.ariaLabel ?? element.textContent;
    const scrollsSideways = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

    const small = shown(CONTROLS).flatMap((element) => {
      const { offsetWidth: width, offsetHeight: height } = element;
      return Math.min(width, height) < 48 ? [`“${name(element)}” is ${width} × ${height}`] : [];
    });
    /** The letters themselves, which can spill from a box that fits. Those behind an ellipsis are not drawn. */
    function extentOf(text) {
      const shortens = (element) => getComputedStyle(element).textOverflow === 'ellipsis';
      for (let around = text.parentElement; around; around = around.parentElement) {
        if (shortens(around)) return around.getBoundingClientRect();
      }
      const range = new Range();
      range.selectNode(text);
      return range.getBoundingClientRect();
    }
    const texts = shown('body *')
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text && node.data.trim());
    const outside = [...shown(CONTROLS), ...texts].flatMap((node) => {
      const { left, right } = node instanceof Text ? extentOf(node) : node.getBoundingClientRect();
      const fits = (left >= -1 && right <= innerWidth + 1) || scrollsSideways(node.parentElement);
      return fits ? [] : [`“${name(node)}” runs off the screen`];
    });
    const wide = document.documentElement.scrollWidth > innerWidth ? ['The page scrolls sideways'] : [];
    return [...small, ...outside, ...wide];
  });

async function inspect(page: Page) {
  const faults = [...(await layoutFaults(page)), ...(await accessFaults(page))];
  expect.soft(faults, page.url()).toEqual([]);
}

for (const name of ['tech', 'controller', 'parts'] as const) {
  const { role } = demoStaff[name];

  test(`every ${role} screen passes axe, has 48 px targets and fits 320 px`, async ({ server, device }) => {
    test.slow();
    const stops = (await planTour(server))[name];
    const toured = stops.map(({ path }) =>
      path.replace(/\?.*/, '').replace(/[\da-f-]{36}|\d{4}-\d\d-\d\d/g, ':id'),
    );
    const reachable = screensFor(role).map((screen) => screenMap[screen].path.replace(/:\w+/g, ':id'));
    expect(new Set(toured)).toEqual(new Set(reachable));

    const page = await device({ as: name, size: SMALL_PHONE, dark: name === 'controller' });
    for (const stop of stops) {
      await test.step([stop.path, ...stop.presses].join(' › '), async () => {
        await visit(page, stop);
        await expect(page).toHaveURL(`/app/${stop.path}`);
        await inspect(page);
      });
    }
  });
}

test('so do the sign-in screen, and a question over a sheet', async ({ device }) => {
  const page = await device({ size: SMALL_PHONE });
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  await inspect(page);

  await signIn(page, 'controller');
  await visit(page, { path: 'admin/staff', presses: ['Add a person'] });
  await page.getByLabel('Name', { exact: true }).fill('Unsaved');
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: /^Discard/ }).waitFor();
  await inspect(page);
});

test('the layout check finds planted faults', async ({ device }) => {
  const page = await device({ as: 'tech', size: SMALL_PHONE });
  const card = page.getByTestId('job-1042');
  await card.waitFor();
  expect(await layoutFaults(page)).toEqual([]);

  const long = 'W'.repeat(40);
  await card.getByText('Ford Focus').evaluate((text, long) => {
    text.textContent = long;
    Object.assign(text.style, { whiteSpace: 'nowrap', textOverflow: 'clip' });
  }, long);
  await card.evaluate((card) =>
    card.insertAdjacentHTML('beforeend', '<i style="translate: -400px">Plain text</i>'),
  );
  await button(page, 'Voice clock-on').evaluate((control) => {
    Object.assign(control.style, { minHeight: 0, maxHeight: '40px' });
  });
  expect(await layoutFaults(page)).toEqual([
    expect.stringMatching(/^“Voice clock-on” is \d+ × 40$/),
    `“${long}” runs off the screen`,
    '“Plain text” runs off the screen',
  ]);
});
