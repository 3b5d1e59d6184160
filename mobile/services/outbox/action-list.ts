import type { LocalStore } from '../store/local-store';
import type { Action } from './action';

const BATCH_TIME = 200;
const APPEND = 'insert into actions (id, owner, action) values (?, ?, ?)';

/** One owner's actions in the order of their taps, in memory and in the phone's database. */
export class ActionList {
  all: readonly Action[] = [];
  private readonly unsaved = new Set<string>();
  private batch?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: LocalStore,
    private readonly owner: string,
    private readonly show: (actions: readonly Action[]) => void,
  ) {}

  async load() {
    const sql = 'select action from actions where owner = ? order by position';
    const rows = await this.store.query<{ action: string }>(sql, this.owner);
    this.all = rows.map((row) => JSON.parse(row.action) as Action);
    this.show(this.all);
    this.store.prepare(APPEND).catch(console.warn);
  }

  /** Is shown once it is saved. */
  async append(action: Action) {
    await this.store.query(APPEND, action.id, this.owner, JSON.stringify(action));
    this.all = [...this.all, action];
    this.show(this.all);
  }

  /**
   * Takes effect at once, and is shown and saved by the next `commit`, which comes shortly by itself. A long queue
   * thus drains without a render and a disk write for each answer. If the app dies first, the actions are sent
   * again, which the server recognises.
   */
  update(action: Action) {
    this.all = this.all.map((each) => (each.id === action.id ? action : each));
    this.unsaved.add(action.id);
    this.batch ??= setTimeout(() => this.commit(), BATCH_TIME);
  }

  async commit() {
    clearTimeout(this.batch);
    this.batch = undefined;
    if (this.unsaved.size === 0) return;
    const changed = this.all.filter(({ id }) => this.unsaved.has(id));
    this.unsaved.clear();
    this.show(this.all);
    const sql = `update actions set action = changed.value from json_each(?) as changed
                 where actions.id = changed.key`;
    const byId = Object.fromEntries(changed.map((action) => [action.id, action]));
    await this.store.query(sql, JSON.stringify(byId)).catch(console.warn);
  }

  async remove(actions: readonly Action[]) {
    const ids = new Set(actions.map(({ id }) => id));
    this.all = this.all.filter(({ id }) => !ids.has(id));
    this.show(this.all);
    const sql = 'delete from actions where id in (select value from json_each(?))';
    await this.store.query(sql, JSON.stringify([...ids]));
  }
}
