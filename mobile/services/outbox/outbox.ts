import type { Restore } from '@workshop/core/api/accounts';
import { lanes, type Lane } from '@workshop/core/api/route';
import { SECOND } from '@workshop/core/time/calendar';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { backoff } from '../api/backoff';
import type { Device } from '../device/device';
import { Acknowledged } from './acknowledged';
import {
  laneOf,
  needsAction,
  outdates,
  replaces,
  withReadiness,
  type Action,
  type Intent,
  type QueuedRoute,
} from './action';
import { ActionList } from './action-list';
import { Courier } from './courier';
import { RECORD_LOST } from './queued-again';
import { TapClock } from './tap-clock';

const LONGEST_RETRY_GAP = 30 * SECOND;
/** One failure is ordinary on workshop Wi-Fi, and not worth a word to the user. */
const FAILURES_WORTH_TELLING = 2;
const STOPPED = { code: 'stopped', message: 'Stopped, because a change that it depends on was discarded.' };
const OUTDATED = {
  code: 'outdated',
  message: 'You changed the health check after pressing Send. Check it and send it again.',
};

interface LaneState {
  sending?: Action;
  failures: number;
  retry?: ReturnType<typeof setTimeout>;
}

interface OutboxState {
  actions: readonly Action[];
  /** For each lane that keeps failing, the action at its head and the last cause. */
  troubles: Partial<Record<Lane, { id: string; message: string }>>;
}

/** One user's writes to one server: saved before they are shown, sent in order in each lane, and never dropped. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ actions: [], troubles: {} }));
  readonly acknowledged: Acknowledged;
  private readonly lanes: Record<Lane, LaneState> = {
    clock: { failures: 0 },
    edits: { failures: 0 },
    files: { failures: 0 },
  };
  private readonly listeners = new Set<(action: Action) => void>();
  private readonly list: ActionList;
  private readonly taps: TapClock;
  private readonly courier: Courier;
  private restored = new Set<string>();
  private lastSave: Promise<unknown> = Promise.resolve();
  private stopped = false;

  constructor(
    private readonly device: Device,
    private readonly client: ApiClient,
    owner: string,
  ) {
    this.list = new ActionList(device.store, owner, (actions) => this.state.setState({ actions }));
    this.acknowledged = new Acknowledged(device, owner);
    this.taps = new TapClock(device, client.connection, owner);
    this.courier = new Courier(device, client);
  }

  get actions() {
    return this.list.all;
  }

  /** Whether taps are queuing to go, so that anything fetched now would be out of date in a moment. */
  get isDraining() {
    return (['clock', 'edits'] as const).some((name) => {
      const { sending, failures } = this.lanes[name];
      return sending && failures === 0 && this.readyIn(name, sending);
    });
  }

  async load(restores: Restore[]) {
    await this.acknowledged.queueLostIn(restores);
    await this.list.load();
    this.restored = new Set(this.actions.map(({ id }) => id));
    await this.taps.load(this.actions);
  }

  /** Resolves with the action's id once it is safe on the phone. */
  async add<Name extends QueuedRoute>(intent: Intent<Name>): Promise<string> {
    const tap = this.taps.time(laneOf(intent));
    const action = { ...intent, ...tap, id: this.device.newId(), state: 'waiting' } as Action;
    // The server takes nothing for a colleague's job, in any lane, until it has the join.
    const joins = this.unsentIds(
      intent.jobId,
      ({ route, state }) => route === 'joinJob' && state === 'waiting',
    );
    if (joins.length > 0) action.needs = [...(intent.needs ?? []), ...joins];
    const stopped = this.stopSendBefore(action);
    const saved = this.list.append(action);
    this.lastSave = saved.catch(() => undefined);
    await Promise.all([saved, stopped]);
    this.advance();
    return action.id;
  }

  /** Resolves with the actions that have been tapped but not yet shown, once they are saved. */
  async stillSaving(): Promise<Action[]> {
    const shown = new Set(this.actions.map(({ id }) => id));
    await this.lastSave;
    return this.actions.filter(({ id }) => !shown.has(id));
  }

  /** Only a Send's try is noted beforehand, so any other action from before a restart may have been in flight. */
  mayHaveArrived(action: Action): boolean {
    if (action.state !== 'waiting') return false;
    if (action.unanswered || this.lanes[laneOf(action)].sending?.id === action.id) return true;
    return action.route !== 'sendReport' && this.restored.has(action.id);
  }

  /** For the `needs` of an action that must follow a job's other work, such as Send or Complete. */
  unsentIds(jobId: Action['jobId'], matching: (action: Action) => boolean): string[] {
    return this.actions
      .filter((each) => each.jobId === jobId && each.state !== 'sent' && matching(each))
      .map(({ id }) => id);
  }

  /** Hears of each action that the server has taken or rejected. */
  onSettled(listener: (action: Action) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  retry(id: string) {
    return this.retryWhere((action) => action.id === id);
  }

  /** For when a job, or any job, may have been put back since a restore lost it. */
  retryLost(jobId?: string) {
    return this.retryWhere(
      (action) => action.rejection?.code === RECORD_LOST.code && (!jobId || action.jobId === jobId),
    );
  }

  private async retryWhere(matching: (action: Action) => boolean) {
    const rejected = this.actions.filter((action) => action.state === 'rejected' && matching(action));
    if (rejected.length === 0) return;
    for (const action of rejected)
      this.list.update({ ...action, state: 'waiting', rejection: undefined, unanswered: false });
    await this.list.commit();
    this.advance();
  }

  /**
   * Removes an action for good. Those that needed it stop as rejected, so that nothing goes out without it unless
   * the user says so. Returns false if it is on its way, and so too late to stop.
   */
  async discard(id: string): Promise<boolean> {
    const action = this.actions.find((each) => each.id === id && each.state !== 'sent');
    if (!action || this.lanes[laneOf(action)].sending?.id === id) return false;
    const dependants = this.actions.filter((each) => each.state === 'waiting' && needsAction(each, action));
    for (const each of dependants) this.list.update({ ...each, state: 'rejected', rejection: STOPPED });
    await Promise.all([this.list.commit(), this.remove([action])]);
    const lane = laneOf(action);
    if (this.state.getState().troubles[lane]?.id === id) this.recovered(lane);
    this.advance();
    return true;
  }

  async remove(actions: readonly Action[]) {
    await this.unlist(actions);
    for (const action of actions) {
      if (action.route === 'uploadMedia') await this.device.files?.release(action.input.body.id);
    }
  }

  /** Moves sent actions, which no screen needs any more, to the acknowledged. */
  async retire(actions: readonly Action[]) {
    // The store writes in turn, so they are kept before they are deleted.
    if (actions.length > 0) await Promise.all([this.acknowledged.keep(actions), this.unlist(actions)]);
  }

  private async unlist(actions: readonly Action[]) {
    if (actions.length > 0) await Promise.all([this.taps.forget(actions), this.list.remove(actions)]);
  }

  /** Carries on once the server answers again. A lane that fails while it does answer still keeps to its backoff. */
  resume = () => this.advance();

  /** Tries every lane now, even if the server seemed to be away. */
  flush = () => {
    this.cancelRetries();
    this.advance(true);
  };

  stop() {
    this.stopped = true;
    this.cancelRetries();
    void this.list.commit();
  }

  private async stopSendBefore(later: Action) {
    const send = this.actions.find(
      (each) => outdates(later, each) && each.id !== this.lanes.edits.sending?.id,
    );
    if (!send) return;
    const stopped: Action = { ...send, state: 'rejected', rejection: OUTDATED };
    this.list.update(stopped);
    await this.list.commit();
    for (const listener of this.listeners) listener(stopped);
  }

  private cancelRetries() {
    for (const lane of Object.values(this.lanes)) {
      clearTimeout(lane.retry);
      lane.retry = undefined;
    }
  }

  /** Nothing leaves while the server is known to be away, so what was queued offline can safely be cancelled. */
  private advance(online = this.client.connection.state.getState().online) {
    if (this.stopped || !online) return;
    for (const name of lanes) {
      const lane = this.lanes[name];
      const next = !lane.sending && !lane.retry && this.readyIn(name);
      if (next) void this.send(name, next);
    }
  }

  private readyIn(name: Lane, except?: Action): Action | undefined {
    for (const [action, readiness] of withReadiness(this.actions)) {
      if (readiness === 'ready' && laneOf(action) === name && action.id !== except?.id) return action;
    }
    return undefined;
  }

  private async send(name: Lane, action: Action) {
    const lane = this.lanes[name];
    lane.sending = action;
    const [outcome] = await Promise.allSettled([this.deliver(action)]);
    // Once stopped, the stored action may belong to a newer session, which sends it again.
    if (this.stopped) return;
    lane.sending = undefined;
    if (outcome.status === 'fulfilled') this.settled(name, outcome.value);
    else this.failed(name, action, outcome.reason);
    this.advance();
    if (!lane.sending || name === 'files') void this.list.commit();
    if (outcome.status === 'fulfilled') for (const listener of this.listeners) listener(outcome.value);
  }

  private settled(name: Lane, action: Action) {
    this.list.update(action);
    this.taps.settled(action);
    this.recovered(name);
    const earlier = this.actions.slice(0, this.actions.indexOf(action));
    const replaced = earlier.filter((each) => each.state === 'rejected' && replaces(action, each));
    this.remove(replaced).catch(console.warn);
  }

  private recovered(name: Lane) {
    const lane = this.lanes[name];
    clearTimeout(lane.retry);
    lane.retry = undefined;
    lane.failures = 0;
    const { [name]: trouble, ...others } = this.state.getState().troubles;
    if (trouble) this.state.setState({ troubles: others });
  }

  private failed(name: Lane, action: Action, error: unknown) {
    const lane = this.lanes[name];
    const again = () => {
      lane.retry = undefined;
      this.advance();
    };
    if (!action.unanswered) this.list.update({ ...action, unanswered: true });
    lane.retry = setTimeout(again, backoff(++lane.failures, LONGEST_RETRY_GAP));
    if (lane.failures < FAILURES_WORTH_TELLING) return;
    const trouble = { id: action.id, message: error instanceof Error ? error.message : String(error) };
    this.state.setState(({ troubles }) => ({ troubles: { ...troubles, [name]: trouble } }));
  }

  private async deliver(action: Action): Promise<Action> {
    // Noted beforehand, in case the app is killed mid-request: a Send cannot be called back from the customer.
    if (action.route === 'sendReport' && !action.unanswered) {
      this.list.update({ ...action, unanswered: true });
      await this.list.commit();
    }
    return this.courier.deliver(action);
  }
}
