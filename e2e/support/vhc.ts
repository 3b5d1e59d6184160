import { expect, type Locator, type Page } from '@playwright/test';
import { defaultVhcTemplate } from '@workshop/core/vhc/default-template';
import { button } from './controls';

const VHC_GROUPS = [...new Set(defaultVhcTemplate.items.map(({ group }) => group))];

export const vhcTab = (job: { id: string }) => `/app/jobs/${job.id}?tab=vhc`;
export const card = (page: Page, label: string) => page.getByRole('group', { name: label, exact: true });
export const setStatus = (page: Page, label: string, name: string) =>
  card(page, label).getByRole('radio', { name }).tap();

export async function addWork(page: Page, label: string, work: string) {
  await button(card(page, label), 'Add work').tap();
  await page.getByRole('dialog', { name: 'Add work' }).getByRole('button', { name: work }).tap();
}

/** The list draws only the rows near the screen, so one further down is reached by scrolling. */
export async function scrollDownTo(locator: Locator) {
  await expect
    .poll(
      async () => {
        if (await locator.count()) return true;
        await locator
          .page()
          .getByTestId('vhc-list')
          .evaluate((list: { clientHeight: number; scrollBy(x: number, y: number): void }) =>
            list.scrollBy(0, list.clientHeight),
          );
      },
      { intervals: [100] },
    )
    .toBe(true);
  return locator;
}

/** Each group folds once it is saved, which moves the next one's button. */
export async function markRestOk(page: Page, groups = VHC_GROUPS) {
  for (const group of groups) {
    await button(page, `Rest OK, ${group}`).tap();
    await expect(button(page, `Undo Rest OK, ${group}`)).toBeVisible();
  }
}
