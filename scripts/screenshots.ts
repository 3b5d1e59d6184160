// Makes the pictures of the README and the role pages from the demo, into docs/images/.
import { mkdir } from 'node:fs/promises';
import { chromium as browserType, type Page } from '@playwright/test';
import { MINUTE } from '@workshop/core/time/calendar';
import { signIn } from '../e2e/support/sign-in';
import { visit } from '../e2e/support/tour';
import type { DemoName } from '../server/demo/accounts';
import { seedWorkshop } from '../server/demo/workshop';
import { tap } from '../server/features/clock/testing/tap';
import { everyWornTyre } from '../server/features/quote/testing/worn-tyres';
import { PADS, quotedCheck, TYRE } from '../server/features/reports/testing/sent-report';
import { startTestServer, type TestDevice } from '../server/testing/test-server';
import { launchOptions, PHONE } from './lib/browser.ts';
import { buildWeb } from './lib/builds.ts';
import { chromium, ensurePrograms } from './lib/programs.ts';
import { inProject } from './lib/project.ts';
import { saveStrip } from './lib/strip.ts';

const FOLDER = inProject('docs/images');
const WIDE_DESK = { width: 1440, height: 900 };

await ensurePrograms([chromium]);
await buildWeb();
await mkdir(FOLDER, { recursive: true });
const server = await startTestServer({
  seed: 'none',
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

async function picture(page: Page, path?: string, ...presses: (string | RegExp)[]) {
  if (path) await visit(page, { path, presses });
  await page.getByText('Loading…').first().waitFor({ state: 'hidden' });
  // Lists draw their rows in batches, and say nothing when they have finished.
  await page.waitForTimeout(1000);
  if (await page.getByText('Something went wrong').count()) throw new Error(`${page.url()} has crashed.`);
  return page.screenshot();
}

const scrollTo = (page: Page, name: string) =>
  page
    .getByRole('heading', { name })
    .first()
    .evaluate((heading: { scrollIntoView(): void }) => heading.scrollIntoView());

/** The first technician is mid-morning: one job waits for parts, and the next is running, checked and quoted. */
async function beginMorning(tech: TestDevice) {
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
  return job;
}

const save = (name: string, ...screens: Buffer[]) => saveStrip(`${FOLDER}/${name}.png`, screens);

async function technicianAndCustomer() {
  const tech = await server.signIn('tech');
  const job = await beginMorning(tech);
  const phone = await open(`${server.url}/app/`, 'tech');
  const vhcTab = `jobs/${job.id}?tab=vhc`;
  await save(
    'technician',
    await picture(phone, 'my-jobs'),
    await picture(phone, `jobs/${job.id}?tab=checklist`),
    await picture(phone, vhcTab),
    await picture(phone, vhcTab, 'Add work'),
  );

  const tyre = (await job.vhc()).items.find(({ label }) => label === TYRE);
  for (const id of tyre?.quoteLineIds ?? []) await tech.call('removeQuoteLine', { params: { id } });
  await phone
    .getByRole('button', { name: 'Remove Mid-range tyre, fitted', includeHidden: true })
    .waitFor({ state: 'detached' });
  const tyreSheet = await picture(phone, vhcTab, 'Quote tyres');
  await tech.call('quoteTyres', await everyWornTyre(tech));
  const preview = await picture(phone, `jobs/${job.id}/send`);
  const customer = await open((await job.send()).link);
  const press = (name: string | RegExp) => customer.getByRole('button', { name }).click();
  await press(`Approve ${PADS}`);
  await customer.evaluate('scrollTo(0, 0)');
  const deciding = await picture(customer);
  await customer.getByRole('radio', { name: 'Mid-range' }).first().click();
  await scrollTo(customer, TYRE);
  const choosing = await picture(customer);
  await customer.getByLabel('Your full name').fill('Sam Example');
  await customer.getByLabel('Your full name').blur();
  await scrollTo(customer, 'Check and confirm');
  const confirming = await picture(customer);
  await save('tyres', tyreSheet, await picture(phone, vhcTab), choosing);
  await press(/^Confirm/);
  await phone.getByRole('group', { name: "Customer's decisions" }).waitFor();
  await save('customer', preview, deciding, confirming, await picture(phone));
}

async function controller() {
  const desk = await open(`${server.url}/app/`, 'controller', WIDE_DESK);
  await save('workshop', await picture(desk, 'workshop'));
  const inReview = await (await server.signIn('controller')).job('1049');
  await save('quote-table', await picture(desk, `jobs/${inReview.id}/quote`));
  await desk.emulateMedia({ colorScheme: 'dark' });
  await visit(desk, { path: 'figures', presses: [] });
  await desk.getByRole('radio', { name: 'Month' }).click();
  await desk.getByRole('button', { name: 'Earlier' }).click();
  await save('figures', await picture(desk));
}

async function partsAdvisor() {
  const phone = await open(`${server.url}/app/`, 'parts');
  const waiting = await (await server.signIn('controller')).job('1048');
  await save(
    'parts',
    await picture(phone, 'parts-inbox'),
    await picture(phone, 'parts-inbox', /Heated mirror glass/),
    await picture(phone, `jobs/${waiting.id}/parts`),
  );
}

/** The second technician joins an order of three lines, and takes its last. */
async function sharedOrder() {
  const [helper, desk] = [await server.signIn('tech2'), await server.signIn('controller')];
  const jobs = await desk.call('listJobs', { query: { date: 'today' } });
  const order = jobs.find(({ lines, status }) => lines.length === 3 && status === 'in_progress');
  if (!order) throw new Error('The demo has no running order of three lines.');
  await helper.call('joinJob', { params: { id: order.id }, body: {} });
  await tap(helper, order, 'on', { lineId: order.lines.at(-1)?.id });
  const phone = await open(`${server.url}/app/`, 'tech2');
  const clock = await picture(phone, `jobs/${order.id}?tab=checklist`);
  await phone.getByRole('button', { name: 'Shrink' }).click();
  await phone.getByText('Show 3 lines').click();
  await save(
    'lines',
    clock,
    await picture(phone),
    await picture(phone, `timesheets/${helper.user.id}/2027-02-02`),
  );
}

try {
  await seedWorkshop(server.services);
  for (const pictures of [partsAdvisor, technicianAndCustomer, sharedOrder, controller]) await pictures();
  console.log(`The pictures are in ${FOLDER}.`);
} finally {
  await browser.close();
  await server.close();
}
