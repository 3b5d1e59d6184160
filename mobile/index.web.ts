import { registerRootComponent } from 'expo';
import { App } from './App';
import { openDatabase } from './services/store/database';

/** SQLite's worker needs the page to be idle for a moment to start. It then loads beside React. */
const WORKER_HEAD_START_MS = 40;

// Some libraries throw and catch as they load. With this script on the stack, a browser would parse all of it
// again to find their line numbers.
queueMicrotask(() => {
  // The app shows any failure.
  openDatabase().catch(() => undefined);
  setTimeout(() => registerRootComponent(App), WORKER_HEAD_START_MS);
});
