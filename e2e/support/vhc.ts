import { expect, type Locator, type Page } from '@playwright/test';
import { defaultVhcTemplate } from '@workshop/core/vhc/default-template';
import { button } from './controls';

const VHC_GROUPS = [...new Set(defaultVhcTemplate.items.map(({ group }) => group))];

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
