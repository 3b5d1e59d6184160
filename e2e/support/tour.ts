import { expect, type Page } from '@playwright/test';
import type { DemoName } from '../../server/demo/accounts';
import { tap } from '../../server/features/clock/testing/tap';
import { PADS, quotedCheck } from '../../server/features/reports/testing/sent-report';
import type { TestServer } from '../../server/testing/test-server';
import { activate, button } from './controls';

interface Stop {
  /** The address, under `/app/`. */
  path: string;
  /** Buttons to press there in turn, to open a sheet or a question. */
  presses: (string | RegExp)[];
}

const at = (path: string, ...presses: (string | RegExp)[]): Stop => ({ path, presses });

/** Takes the full demo to the middle of its morning, and lists where each role can go in it. */
export async function planTour(server: TestServer) {
  const [tech, controller] = await Promise.all([server.signIn('tech'), server.signIn('controller')]);
  const quoted = await quotedCheck(tech);
  await tap(tech, quoted, 'on');
  const [media] = await tech.call('listJobMedia', { params: { id: quoted.id } });
  const pathOf = async (plannerRef: string) => `jobs/${(await controller.job(plannerRef)).id}`;
  const [own, fresh, sent, wantsCall, inReview] = await Promise.all([
    pathOf('1042'),
    pathOf('1043'),
    pathOf('1047'),
    pathOf('1048'),
    pathOf('1049'),
  ]);
  const timesheet = `timesheets/${tech.user.id}/2027-02-02`;
  const everyones = [at(`${own}/scan`), at(`documents/${media?.id}`), at('outbox'), at('settings')];
  const adminPages =
    'staff dealership checklists vhc-template menu tyres branding imports planner vehicles storage restore erasure';

  return {
    tech: [
      at('my-jobs'),
      ...['checklist', 'vhc', 'parts', 'documents', 'history'].map((tab) => at(`${own}?tab=${tab}`)),
      at(`${own}?tab=checklist`, 'Pause'),
      at(`${own}?tab=vhc`, 'Add work'),
      at(`${own}?tab=vhc`, `More for ${PADS}`),
      at(`${fresh}?tab=vhc`),
      at(`${own}/send`),
      at(`${own}/authority`),
      at(`${own}/video`),
      at(`${own}/parts`),
      at('my-jobs', 'Other time'),
      at(timesheet),
      at('figures'),
      ...everyones,
    ],
    controller: [
      at('workshop'),
      at('workshop', 'Add a job'),
      at('workshop', /Job 1043/),
      at('review'),
      at(`${inReview}/quote`),
      at(`${inReview}/quote`, 'Add a price'),
      at(`${inReview}/quote`, /^Discount/),
      at(`${inReview}?tab=vhc`),
      at(`${wantsCall}?tab=vhc`),
      at(`${wantsCall}/send`),
      at(`${sent}/authority`),
      at(`${sent}/video`),
      at(`${sent}/parts`),
      at('figures'),
      at('figures', /choose dates/),
      at(`figures/${tech.user.id}/2027-02-01/2027-02-28`),
      at(timesheet),
      at(timesheet, 'Add other time'),
      at('admin/activities'),
      at('follow-ups'),
      at('admin'),
      ...adminPages.split(' ').map((name) => at(`admin/${name}`)),
      at('admin/staff', 'Add a person'),
      at('admin/menu', 'Add a menu item'),
      ...everyones,
    ],
    parts: [
      at('parts-inbox'),
      at('parts-inbox', /Heated mirror glass/),
      at(`${wantsCall}/parts`),
      at(wantsCall),
      ...everyones,
    ],
  } satisfies Partial<Record<DemoName, Stop[]>>;
}

/** Waits until nothing is loading and no sheet is sliding. */
async function settled(page: Page) {
  await expect(page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])'))).toHaveCount(0);
  const close = button(page.getByRole('dialog'), 'Close');
  if (await close.count()) await activate(close.last(), { trial: true });
}

/** Goes to a stop as the browser's own buttons would, which is much quicker than starting the app again. */
export async function visit(page: Page, { path, presses }: Stop) {
  while (await page.getByRole('dialog').count()) await page.keyboard.press('Escape');
  // From a timer, because the content security policy does not bind code that `evaluate` calls, and zod remembers that.
  await page.evaluate(`history.pushState(null, '', ${JSON.stringify(`/app/${path}`)});
    new Promise((drawn) => setTimeout(() => {
      dispatchEvent(new PopStateEvent('popstate'));
      requestAnimationFrame(() => setTimeout(drawn));
    }))`);
  for (const name of presses) {
    await activate(button(page, name).first());
    await page.getByRole('dialog').last().waitFor();
  }
  await settled(page);
}
