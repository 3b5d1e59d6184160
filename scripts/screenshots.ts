// Makes the README's pictures from the demo, into docs/images/.
import { mkdir } from 'node:fs/promises';
import { chromium as browserType, type Page } from '@playwright/test';
import { MINUTE } from '@workshop/core/time/calendar';
import { signIn } from '../e2e/support/sign-in';
import { visit } from '../e2e/support/tour';
import type { DemoName } from '../server/demo/accounts';
import { tap } from '../server/features/clock/testing/tap';
import { PADS, quotedCheck, TYRE } from '../server/features/reports/testing/sent-report';
import { startTestServer } from '../server/testing/test-server';
import { launchOptions, PHONE } from './lib/browser.ts';
import { buildWeb } from './lib/builds.ts';
import { chromium, ensurePrograms } from './lib/programs.ts';
import { inProject } from './lib/project.ts';
import { saveStrip } from './lib/strip.ts';

const FOLDER = inProject('docs/images');
const WIDE_DESK = { width: 1250, height: PHONE.height };

await ensurePrograms([chromium]);
await buildWeb();
await mkdir(FOLDER, { recursive: true });
const server = await startTestServer({
  seed: 'full',
  time: Date.parse('2027-02-03T10:20:00Z'),
  ticking: true,
  webRoot: inProject('dist/web'),
});
const browser = await browserType.launch(launchOptions());

async function open(address: string, as?: DemoName, viewport = PHONE) {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    serviceWorkers: 'block',
  });
  await page.clock.setSystemTime(server.clock.now());
  await page.goto(address);
  if (as) await signIn(page, as);
  return page;
}

async function picture(page: Page, path?: string, ...presses: string[]) {
  if (path) await visit(page, { path, presses });
  // Lists draw their rows in batches, and say nothing when they have finished.
  await page.waitForTimeout(1000);
  return page.screenshot();
}

const scrollTo = (page: Page, name: string) =>
  page
    .getByRole('heading', { name })
    .evaluate((heading: { scrollIntoView(): void }) => heading.scrollIntoView());

try {
  const tech = await server.signIn('tech');
  const job = await quotedCheck(tech);
  await job.edit(TYRE, { readings: [2.6, 3.4, 3.8], note: 'Wearing on the inner edge.' });
  const [start, paused] = [server.clock.now(), await tech.job('1043')];
  const minutesAgo = (minutes: number) => server.clock.set(start - minutes * MINUTE);
  minutesAgo(85);
  await tap(tech, paused, 'on');
  minutesAgo(50);
  await tap(tech, paused, 'pause', { reason: 'awaiting_parts' });
  minutesAgo(47);
  await tap(tech, job, 'on');
  minutesAgo(0);
  for (const { key } of (await tech.call('getChecklist', { params: { id: job.id } })).slice(0, 2))
    await tech.call('tickChecklistItem', { params: { id: job.id, key }, body: { done: true } });

  const phone = await open(`${server.url}/app/`, 'tech');
  const vhcTab = `jobs/${job.id}?tab=vhc`;
  await saveStrip(`${FOLDER}/technician.png`, [
    await picture(phone, 'my-jobs'),
    await picture(phone, `jobs/${job.id}?tab=checklist`),
    await picture(phone, vhcTab),
    await picture(phone, vhcTab, 'Add work'),
  ]);

  const preview = await picture(phone, `jobs/${job.id}/send`);
  const customer = await open((await job.send()).link);
  const press = (name: string | RegExp) => customer.getByRole('button', { name }).click();
  await press(`Approve ${PADS}`);
  await customer.evaluate('scrollTo(0, 0)');
  const deciding = await picture(customer);
  await press(`Decline ${TYRE}`);
  await customer.getByLabel('Your full name').fill('Sam Example');
  await customer.getByLabel('Your full name').blur();
  await scrollTo(customer, 'Check and confirm');
  const confirming = await picture(customer);
  await visit(phone, { path: vhcTab, presses: [] });
  await press(/^Confirm/);
  await phone.getByRole('group', { name: "Customer's decisions" }).waitFor();
  await saveStrip(`${FOLDER}/customer.png`, [preview, deciding, confirming, await picture(phone)]);

  const desk = await open(`${server.url}/app/`, 'controller', WIDE_DESK);
  await desk.emulateMedia({ colorScheme: 'dark' });
  const board = await picture(desk, 'workshop');
  await desk.setViewportSize(PHONE);
  await visit(desk, { path: 'figures', presses: [] });
  await desk.getByRole('radio', { name: 'Month' }).click();
  await saveStrip(`${FOLDER}/workshop.png`, [board, await picture(desk)]);
  console.log(`The pictures are in ${FOLDER}.`);
} finally {
  await browser.close();
  await server.close();
}
