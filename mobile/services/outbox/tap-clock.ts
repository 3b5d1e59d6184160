import type { Lane } from '@workshop/core/api/route';
import { SECOND, toIso } from '@workshop/core/time/calendar';
import type { Connection } from '../api/connection';
import type { Device } from '../device/device';
import { laneOf, tappedAt, type Action } from './action';

/**
 * How far back a tap's time may be moved up to follow the one before. The later edit of a field must win whatever
 * was done to the phone's clock in between. A clocking's time is the record, so only the jitter of a freshly
 * measured offset is smoothed over, and the server flags anything larger.
 */
const LARGEST_NUDGE: Record<Lane, number> = { clock: 2 * SECOND, edits: Infinity, files: 0 };

/** Times taps so that, in each lane, they reach the server in the order in which they were made. */
export class TapClock {
  private readonly latest: Record<Lane, number> = { clock: -Infinity, edits: -Infinity, files: -Infinity };
  private readonly preference: string;

  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
    owner: string,
  ) {
    this.preference = `latestEdit ${owner}`;
  }

  async load(actions: readonly Action[]) {
    this.latest.edits = (await this.device.store.getPreference<number>(this.preference)) ?? -Infinity;
    for (const action of actions) this.latest[laneOf(action)] = tappedAt(action);
  }

  time(lane: Lane): Pick<Action, 'deviceTime' | 'clockOffset'> {
    const tap = {
      deviceTime: toIso(this.device.now()),
      clockOffset: this.connection.state.getState().clockOffset ?? 0,
    };
    const behind = this.latest[lane] + 1 - tappedAt(tap);
    if (behind > 0 && behind < LARGEST_NUDGE[lane]) tap.clockOffset += behind;
    this.latest[lane] = tappedAt(tap);
    return tap;
  }

  /** The server counts a tap from the future as made on arrival, so later taps need follow no further than that. */
  settled(action: Action) {
    if (this.latest[laneOf(action)] !== tappedAt(action)) return;
    this.latest[laneOf(action)] = Math.min(tappedAt(action), this.connection.serverNow());
  }

  /** Keeps the last edit's time for after a restart, when the edit itself is gone. */
  async forget(actions: readonly Action[]) {
    if (!actions.some((action) => laneOf(action) === 'edits')) return;
    await this.device.store.setPreference(this.preference, this.latest.edits);
  }
}
