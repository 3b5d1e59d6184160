import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Does long work one short transaction at a time, until `slice` says that there is no more. It rests for as long as
 * each took, so that requests have the server and its database at least half of the time.
 */
export async function inSlices(stopping: AbortSignal, slice: () => Promise<boolean>) {
  for (let started = performance.now(); await slice(); started = performance.now())
    await sleep(performance.now() - started, undefined, { signal: stopping });
}
