import type { Page } from '@playwright/test';
import { DEMO_PASSWORD, demoAccount, type DemoName } from '../../server/demo/accounts';
import { press } from './controls';

export type Account = DemoName | { email: string; password: string };

/** Fills in the sign-in screen that the page is showing, and waits until it has gone. */
export async function signIn(page: Page, account: Account) {
  const { email, password } =
    typeof account === 'string' ? { ...demoAccount(account), password: DEMO_PASSWORD } : account;
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel(/^e-?mail/i).fill(email);
  await passwordField.fill(password);
  await press(page, 'Sign in');
  await passwordField.waitFor({ state: 'hidden' });
}
