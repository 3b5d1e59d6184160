import { expect, type Page } from '@playwright/test';
import { sendFile } from '../../../server/features/imports/testing/send-file';
import type { TestDevice, TestServer } from '../../../server/testing/test-server';
import { activate, button, chooseFiles, csvFile, press } from '../controls';
import type { sharedClock } from '../shared-clock';
import { startRoutineDay } from './dealership';
import { morningFile } from './files';

export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).first();
export const jobCard = (page: Page, number: string) =>
  page.getByTestId(`job-${number}`).filter({ visible: true });
export const openJob = (phone: Page, number: string) =>
  jobCard(phone, number).getByText(`Job ${number}`).tap();
export const openTab = (page: Page, name: string) => activate(page.getByRole('tab', { name }));

/** Phones move first. One that was answered before the server had moved would take its own clock to be fast. */
async function holdingRequests({ app }: TestServer, move: () => Promise<void>) {
  const held: Parameters<typeof app.routing>[] = [];
  app.server.removeAllListeners('request').on('request', (...exchange) => held.push(exchange));
  await move();
  app.server.removeAllListeners('request').on('request', (...exchange) => app.routing(...exchange));
  for (const exchange of held) app.routing(...exchange);
}

interface Workshop {
  server: TestServer;
  office: TestDevice;
  clock: ReturnType<typeof sharedClock>;
  desk: Page;
  phones: Page[];
  bays: TestDevice[];
}

/** What happens every day. Times are on the workshop's wall clock, in summer time. */
export function routines({ server, office, clock, desk, phones, bays }: Workshop) {
  let today: string;
  const instant = (time: string) => Date.parse(`${today}T${time}:00+01:00`);
  const reach = (time: string) => holdingRequests(server, () => clock.set(instant(time)));

  /** The clock moves only once the button can be pressed, so that a slow machine adds no time. */
  async function tapAt(time: string, phone: Page, name: string) {
    await button(phone, name).tap({ trial: true });
    await reach(time);
    await press(phone, name);
  }

  /** Waits for the server as well, so that the next move of the clock cannot overtake the tap. */
  async function clockAt(time: string, phone: Page, name: string) {
    await Promise.all([
      phone.waitForResponse((answer) => answer.ok() && /(clock|day).events/.test(answer.url())),
      tapAt(time, phone, name),
    ]);
  }

  async function completeAt(time: string, phone: Page, number: string) {
    await press(phone, 'Complete job');
    await clockAt(time, phone, 'Clock off and complete');
    await expect(jobCard(phone, number)).toContainText('Complete');
  }

  async function workDay(date: string, orders: string[], work: () => Promise<void>) {
    today = date;
    const file = morningFile(date, orders);
    await reach('07:15');
    await desk.goto('/app/admin/imports');
    await chooseFiles(desk, 'Choose jobs file', csvFile(`${date}.csv`, file));
    await press(desk, /^Import \d+ jobs/);
    await expect(desk.getByRole('heading', { name: 'Imported' })).toBeVisible();
    await reach('07:30');
    const restOfDays = await Promise.all(bays.map((tech) => startRoutineDay(tech, instant)));
    // Timers keep to real time, so a page that was left open would take a minute to notice the new day.
    await Promise.all([desk.goto('/app/workshop'), ...phones.map((phone) => phone.reload())]);
    for (const phone of phones) await expect(text(phone, 'Not in yet')).toBeVisible();
    await work();
    await reach('17:00');
    for (const send of restOfDays) await send();
    expect(await sendFile(server, office, 'jobs', file), 'A second import changes nothing').toMatchObject({
      created: 0,
      updated: 0,
      rejected: [],
    });
  }

  return { reach, tapAt, clockAt, completeAt, workDay };
}
