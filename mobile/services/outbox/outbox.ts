import type { RouteName } from '@workshop/core/api';
import { Refusal } from '@workshop/core/api/answer';
import { lanes, type AnyInput, type Lane } from '@workshop/core/api/route';
import { SECOND, toIso } from '@workshop/core/calendar';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { backoff } from '../backoff';
import type { Device } from '../device';
import { laneOf, standings, tappedAt, type Action, type Intent, type QueuedRoute } from './action';

const LONGEST_RETRY_GAP = 30 * SECOND;
const OFFSET_JITTER = 2 * SECOND;

const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

interface LaneState {
  sending?: Action;
  failures: number;
  retry?: ReturnType<typeof setTimeout>;
}

/** One user's writes to one server: saved before they are shown, sent in order in each lane, and never dropped. */
export class Outbox {
  readonly state = createStore<{ actions: readonly Action[] }>(() => ({ actions: [] }));
  private readonly lanes: Record<Lane, LaneState> = {
    clock: { failures: 0 },
    edits: { failures: 0 },
    files: { failures: 0 },
  };
  private readonly listeners = new Set<(action: Action) => void>();
  private lastTap = -Infinity;
  private stopped = false;

  constructor(
    private readonly device: Device,
    private readonly client: ApiClient,
    private readonly owner: string,
  ) {}

  get actions() {
    return this.state.getState().actions;
  }

  async load() {
    const sql = 'select action from actions where owner = ? order by position';
    const rows = await this.device.store.query<{ action: string }>(sql, this.owner);
    this.state.setState({ actions: rows.map((row) => JSON.parse(row.action) as Action) });
  }

  /** Resolves with the action's id once it is safe on the phone. */
  async add<Name extends QueuedRoute>(intent: Intent<Name>): Promise<string> {
    const action = { ...intent, ...this.timeTap(), id: this.device.newId(), state: 'waiting' } as Action;
    const sql = 'insert into actions (id, owner, action) values (?, ?, ?)';
    await this.device.store.query(sql, action.id, this.owner, JSON.stringify(action));
    this.state.setState({ actions: [...this.actions, action] });
    this.advance();
    return action.id;
  }

  /** For the `needs` of an action that must follow a job's other work, such as Send or Complete. */
  unsentIds(jobId: string, matching: (action: Action) => boolean): string[] {
    return this.actions
      .filter((each) => each.jobId === jobId && each.state !== 'sent' && matching(each))
      .map(({ id }) => id);
  }

  /** Hears of each action that the server has taken or rejected. */
  onSettled(listener: (action: Action) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async retry(id: string) {
    const action = this.actions.find((each) => each.id === id && each.state === 'rejected');
    if (action) await this.replace({ ...action, state: 'waiting', rejection: undefined });
    this.advance();
  }

  /** Removes an action for good. Returns false if it is on its way, and so too late to stop. */
  async discard(id: string): Promise<boolean> {
    const action = this.actions.find((each) => each.id === id && each.state !== 'sent');
    if (!action || this.lanes[laneOf(action)].sending?.id === id) return false;
    await this.remove([action]);
    this.advance();
    return true;
  }

  async remove(actions: readonly Action[]) {
    if (actions.length === 0) return;
    const ids = new Set(actions.map(({ id }) => id));
    this.state.setState({ actions: this.actions.filter(({ id }) => !ids.has(id)) });
    await this.device.store.query(
      'delete from actions where id in (select value from json_each(?))',
      JSON.stringify([...ids]),
    );
    for (const action of actions) if (laneOf(action) === 'files') await this.device.files?.release(action);
  }

  /** Tries every lane now, without waiting out its backoff. */
  flush = () => {
    this.cancelRetries();
    this.advance();
  };

  stop() {
    this.stopped = true;
    this.cancelRetries();
  }

  private cancelRetries() {
    for (const lane of Object.values(this.lanes)) {
      clearTimeout(lane.retry);
      lane.retry = undefined;
    }
  }

  private timeTap() {
    const tap = {
      deviceTime: toIso(this.device.now()),
      clockOffset: this.client.connection.state.getState().clockOffset,
    };
    // A freshly measured offset must not put this tap at or before the one that it followed.
    const behind = this.lastTap + 1 - tappedAt(tap);
    if (tap.clockOffset !== undefined && behind > 0 && behind < OFFSET_JITTER) tap.clockOffset += behind;
    this.lastTap = tappedAt(tap);
    return tap;
  }

  private advance() {
    for (const name of lanes) {
      const lane = this.lanes[name];
      if (this.stopped || lane.sending || lane.retry) continue;
      for (const [action, standing] of standings(this.actions)) {
        if (standing !== 'ready' || laneOf(action) !== name) continue;
        void this.send(lane, action);
        break;
      }
    }
  }

  private async send(lane: LaneState, action: Action) {
    lane.sending = action;
    try {
      const settled = await this.deliver(action);
      await this.replace(settled);
      lane.failures = 0;
      for (const listener of this.listeners) listener(settled);
    } catch {
      const again = () => {
        lane.retry = undefined;
        this.advance();
      };
      if (!this.stopped) lane.retry = setTimeout(again, backoff(++lane.failures, LONGEST_RETRY_GAP));
    }
    lane.sending = undefined;
    this.advance();
  }

  private async deliver(action: Action): Promise<Action> {
    const { id: actionId, deviceTime, clockOffset } = action;
    const input = action.input as AnyInput;
    const body = { ...input.body, actionId, deviceTime, clockOffset, sentAt: toIso(this.device.now()) };
    const call = this.client.call as (name: RouteName, input: AnyInput) => Promise<unknown>;
    const { files } = this.device;
    try {
      const answer = await (files && laneOf(action) === 'files'
        ? files.upload(action, this.client)
        : call(action.route, { ...input, body }));
      return { ...action, state: 'sent', answer } as Action;
    } catch (error) {
      if (!isFinal(error)) throw error;
      return { ...action, state: 'rejected', rejection: { code: error.code, message: error.message } };
    }
  }

  private async replace(action: Action) {
    await this.device.store.query(
      'update actions set action = ? where id = ?',
      JSON.stringify(action),
      action.id,
    );
    this.state.setState({ actions: this.actions.map((each) => (each.id === action.id ? action : each)) });
  }
}
