import type { BrowserContext, FileChooser, Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (scope: Page | Locator, name: Name) => scope.getByRole('button', { name, exact: true });

/** The first place where these words can be seen. */
export const text = (page: Page, words: Name) => page.getByText(words).filter({ visible: true }).first();

export const jobCard = (page: Page, plannerRef: string) => page.getByTestId(`job-${plannerRef}`);

export const touchScreens = new WeakSet<BrowserContext>();

/** A tap on a phone and a click at a desk, for helpers that serve both. */
export const activate = (control: Locator, options?: { trial: boolean }) =>
  touchScreens.has(control.page().context()) ? control.tap(options) : control.click(options);

export const press = (scope: Page | Locator, name: Name) => activate(button(scope, name));

/** Presses a button that opens the file picker, and picks these. */
export async function chooseFiles(page: Page, name: Name, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, name);
  await (await chooser).setFiles(files);
}

export const csvFile = (name: string, content: string | Buffer) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});
