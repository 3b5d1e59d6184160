import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { demoStaff } from '../server/demo/accounts';
import { expect, signIn, test } from './support';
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
      [...document.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ contentVisibilityAuto: true }),
      );
    const name = (element) => element.ariaLabel ?? element.textContent;
    const scrollsSideways = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

    const small = shown(CONTROLS).flatMap((element) => {
      const { offsetWidth: width, offsetHeight: height } = element;
      return Math.min(width, height) < 48 ? [`“${name(element)}” is ${width} × ${height}`] : [];
    });
    const outside = shown(`${CONTROLS}, [dir=auto]`).flatMap((element) => {
      const { left, right } = element.getBoundingClientRect();
      const fits = (left >= -1 && right <= innerWidth + 1) || scrollsSideways(element.parentElement);
      return fits ? [] : [`“${name(element)}” runs off the screen`];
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
    const toured = stops.map(({ path }) => path.replace(/\?.*/, '').replace(/[\da-f-]{36}/, ':id'));
    const reachable = screensFor(role).map((screen) => screenMap[screen].path.replace(/:\w+/, ':id'));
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
