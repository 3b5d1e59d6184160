import { loadAsync } from 'expo-font';
import type { ThemeChoice } from '../contexts/theme';
import { fontFiles } from '../styles/fontFiles';
import { openAccounts } from '../services/account/accounts';
import { keepAppFiles } from '../services/install/app-files';
import { openPhone } from '../services/device/phone';

const THEME = 'theme';

async function openStoredState() {
  const device = await openPhone();
  const [accounts, theme] = await Promise.all([
    openAccounts(device),
    device.store.getPreference<ThemeChoice>(THEME),
  ]);
  const saveTheme = (choice: ThemeChoice) =>
    void device.store.setPreference(THEME, choice).catch(console.warn);
  return { accounts, theme, saveTheme };
}

/** All that the first screen needs. None of it waits for the server, and the system font will do if Inter fails. */
export async function startUp() {
  const [stored] = await Promise.allSettled([openStoredState(), loadAsync(fontFiles)]);
  keepAppFiles();
  return stored;
}
