import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Role } from '@workshop/core/api/route';
import { Platform } from 'react-native';
import { bars } from './role-bar';
import type { Routes } from './routes';
import { screenMap, screensFor } from './screen-map';

const WEB_ROOT = 'app';

/** Gives each screen a web address, so that reloading and the browser's back button work. */
export const linkingFor = (role: Role): LinkingOptions<Routes> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: WEB_ROOT,
    initialRouteName: bars[role][0],
    screens: Object.fromEntries(screensFor(role).map((name) => [name, screenMap[name].path])),
  },
  // An Admin page that was reloaded still goes back to Admin.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const [home, page] = state?.routes ?? [];
    if (!home || !page || !path.startsWith(`/${WEB_ROOT}/admin/`)) return state;
    return { index: 2, routes: [home, { name: 'Admin' }, page] };
  },
});

/** After signing out, the next person starts at their own home and not on the last one's screen. */
export function forgetWebAddress() {
  if (Platform.OS === 'web') window.history.replaceState(null, '', `/${WEB_ROOT}/`);
}
