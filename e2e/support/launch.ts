import { launchOptions, type FakeHardware } from '../../scripts/lib/browser';

/** Chromium would start these pages and processes for every device, at about the cost of loading the app. */
const UNSEEN = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

/** Our switch replaces Playwright's own, so it repeats those that bear on these tests. */
const OFF_IN_PLAYWRIGHT = [
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
];

export function testLaunchOptions(hardware?: FakeHardware) {
  const { args, ...options } = launchOptions(hardware);
  return { ...options, args: [...args, `--disable-features=${[...UNSEEN, ...OFF_IN_PLAYWRIGHT].join()}`] };
}
