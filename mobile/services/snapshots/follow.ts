import type { Change } from '@workshop/core/api/route';
import type { Outbox } from '../outbox/outbox';
import { changeBy } from './snapshot';

/** Long enough for a run of the user's own taps to cost one refresh. The overlay shows them meanwhile. */
const SETTLE_TIME = 250;
/** After each refresh, so that a busy workshop's stream of changes costs a few requests a second. */
const REST_TIME = 250;

/** Gathers changes, this device's and other people's, and refreshes for them one lot at a time. */
export function followChanges(outbox: Outbox, refresh: (changes: Change[]) => Promise<void>) {
  const stale = new Map<string, Change>();
  let refreshes = 0;
  let waiting: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function wait(time: number) {
    clearTimeout(waiting);
    if (stopped) return;
    waiting = setTimeout(() => {
      waiting = undefined;
      refreshStale();
    }, time);
  }

  /** Gathered changes wait for this refresh, which they would otherwise cancel. */
  async function undisturbed(refreshing: Promise<void>) {
    refreshes++;
    await refreshing.finally(() => {
      refreshes--;
      wait(REST_TIME);
    });
  }

  function refreshStale() {
    if (waiting || refreshes > 0 || stale.size === 0) return;
    // A long queue must not fetch the job again for each of its actions.
    if (outbox.isDraining) return wait(SETTLE_TIME);
    const changes = [...stale.values()];
    stale.clear();
    undisturbed(refresh(changes)).catch(console.warn);
  }

  function changed(change: Change) {
    stale.set(`${change.jobId ?? change.topic} ${change.aspect}`, change);
    if (change.own) wait(SETTLE_TIME);
    else refreshStale();
  }

  const stopSettling = outbox.onSettled((action) => {
    const wholeJob = (jobId?: string) => changed({ topic: 'job', jobId, own: true });
    if (action.state === 'sent') changed({ ...changeBy(action), own: true });
    // A refusal may mean that the whole job has moved on.
    else wholeJob(action.jobId);
    if (action.alsoChanges) wholeJob(action.alsoChanges);
  });

  return {
    changed,
    undisturbed,
    stop() {
      stopped = true;
      clearTimeout(waiting);
      stopSettling();
    },
  };
}
