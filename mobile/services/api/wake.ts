import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Session } from '../account/session';

/** Timers stop in the background, so the session is nudged when the app returns or the network changes. */
export function wakeOnReturn({ connection, catchUp }: Session): () => void {
  // "Online" means that our own server answers, so NetInfo must not probe its default address on the internet.
  NetInfo.configure({
    reachabilityUrl: `${connection.serverUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  const stopNetInfo = NetInfo.addEventListener(() => void connection.probe());
  const appState = AppState.addEventListener('change', (status) => status === 'active' && catchUp());
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
