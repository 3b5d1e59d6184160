import { hashKey, QueryClient, queryOptions, type Query } from '@tanstack/react-query';
import type { RouteName } from '@workshop/core/api';
import { Refusal } from '@workshop/core/api/answer';
import type { Job } from '@workshop/core/api/jobs';
import type { AnyInput, Change, Role } from '@workshop/core/api/route';
import { MINUTE } from '@workshop/core/time/calendar';
import pLimit from 'p-limit';
import type { ApiClient } from '../api/client';
import { parseStoredAnswer, routes } from '../api/routes';
import type { Outbox } from '../outbox/outbox';
import type { LocalStore } from '../store/local-store';
import {
  changeBy,
  inputsAhead,
  isMissingFrom,
  isStaleAfter,
  jobIdOf,
  routeOf,
  TODAYS_JOBS,
  type ReadRoute,
  type Snapshot,
  type SnapshotKey,
} from './snapshot';

type StoredRow = Record<'key' | 'value' | 'includes', string>;

const keyOf = (query: Query) => query.queryKey as SnapshotKey;
const isInUse = (query: Query) => query.isActive() || routeOf(keyOf(query)).stored === true;

/** One user's reads: cached by react-query, and kept on the phone for routes marked `stored`. */
export class Snapshots {
  // Live updates say when a read is stale, and the connection retries by itself.
  readonly queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: MINUTE, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  private readonly saved = new Map<string, string>();
  private readonly inTurn = pLimit(1);
  private closed = false;

  constructor(
    private readonly store: LocalStore,
    private readonly client: ApiClient,
    private readonly outbox: Outbox,
    private readonly owner: string,
  ) {}

  options(key: SnapshotKey) {
    return queryOptions({
      queryKey: key,
      queryFn: ({ signal }) => this.fetch(key, signal),
      ...(routeOf(key).stored && { gcTime: Infinity }),
    });
  }

  async load() {
    const sql = `select key, snapshot -> 'value' as value, snapshot -> 'includes' as includes
                 from snapshots where owner = ?`;
    for (const row of await this.store.query<StoredRow>(sql, this.owner)) {
      const key = JSON.parse(row.key) as SnapshotKey;
      // An earlier release's record may lack a field that the screens now rely on. It is fetched again.
      const value = key[0] in routes ? parseStoredAnswer(key[0], JSON.parse(row.value)) : undefined;
      if (value === undefined) continue;
      const snapshot = { value, includes: JSON.parse(row.includes) as string[] };
      this.saved.set(row.key, row.value);
      const query = this.queries
        .getQueryCache()
        .build(this.queries, this.queries.defaultQueryOptions(this.options(key)));
      // It counts as fresh, since the session refreshes everything once the first screen is drawn.
      query.setData(snapshot, { manual: true });
    }
  }

  /** Fetches again what these changes made stale, or everything. Never rejects: a failed read keeps its last snapshot. */
  async refresh(changes?: Change[]) {
    const isStale = (query: Query) =>
      !changes || changes.some((change) => isStaleAfter(keyOf(query), change));
    // A first fetch that is under way may have left before the change, and a refetch would only join it.
    await this.queries.cancelQueries({ predicate: (query) => isStale(query) && isInUse(query) });
    await this.queries.invalidateQueries({ predicate: isStale, refetchType: 'none' });
    const stale = this.all().filter((query) => isStale(query) && isInUse(query));
    await Promise.all(stale.map((query) => this.queries.prefetchQuery(this.options(keyOf(query)))));
    await this.forgetSentActions();
  }

  /** Fetches all that a technician needs for today's jobs, opened or not, and lets go of other jobs. */
  async storeAhead(role: Role) {
    const ensure = (key: SnapshotKey) =>
      this.queries.prefetchQuery({ ...this.options(key), staleTime: Infinity });
    if (role === 'technician') await ensure(TODAYS_JOBS);
    const jobs = role === 'technician' ? this.queries.getQueryData<Snapshot<Job[]>>(TODAYS_JOBS)?.value : [];
    if (!jobs || this.closed) return;
    const jobIds = jobs.map(({ id }) => id);
    const stored = Object.entries(routes).filter(([, route]) => route.stored && route.access.includes(role));
    const keys = stored.flatMap(([name, route]) =>
      inputsAhead(route, jobIds).map((input): SnapshotKey => [name as ReadRoute, input]),
    );
    await Promise.all(keys.map(ensure));
    const wanted = new Set(keys.map(hashKey));
    const unsentJobIds = new Set<string | undefined>(this.outbox.actions.map(({ jobId }) => jobId));
    for (const query of this.all()) {
      const key = keyOf(query);
      if (
        !routeOf(key).stored ||
        wanted.has(query.queryHash) ||
        query.isActive() ||
        unsentJobIds.has(jobIdOf(key))
      )
        continue;
      this.queries.getQueryCache().remove(query);
      this.saved.delete(query.queryHash);
      await this.write('delete from snapshots where owner = ? and key = ?', this.owner, query.queryHash);
    }
  }

  close() {
    this.closed = true;
    this.queries.clear();
  }

  private all() {
    return this.closed ? [] : this.queries.getQueryCache().getAll();
  }

  private async fetch(key: SnapshotKey, signal: AbortSignal): Promise<Snapshot> {
    const sent = this.outbox.actions.filter(
      (action) => action.state === 'sent' && isStaleAfter(key, changeBy(action)),
    );
    const call = this.client.call as (name: RouteName, input: AnyInput) => Promise<unknown>;
    const snapshot = { value: await call(...key), includes: sent.map(({ id }) => id) };
    if (routeOf(key).stored && !signal.aborted && !this.closed)
      await this.save(hashKey(key), snapshot).catch(console.warn);
    return snapshot;
  }

  /** Most reads of a job are the same after an action, and those cost no write. */
  private async save(key: string, snapshot: Snapshot) {
    const value = JSON.stringify(snapshot.value);
    // The same value may still be on its way to the disk.
    if (this.saved.get(key) === value) return this.inTurn(() => undefined);
    this.saved.set(key, value);
    await this.write(
      'insert or replace into snapshots values (?, ?, ?)',
      this.owner,
      key,
      JSON.stringify(snapshot),
    );
  }

  /** Hands the store one write at a time, so that a tap never queues behind a whole day's snapshots. */
  private write(sql: string, ...params: string[]) {
    return this.inTurn(() => (this.closed ? undefined : this.store.query(sql, ...params)));
  }

  private async forgetSentActions() {
    if (this.closed) return;
    const gone = ({ state: { error } }: Query) => error instanceof Refusal && error.status === 404;
    const shown = this.all().filter((query) => isInUse(query) && query.state.data && !gone(query));
    const caughtUp = this.outbox.actions.filter(
      (action) =>
        action.state === 'sent' &&
        !shown.some((query) => isMissingFrom(keyOf(query), query.state.data as Snapshot, action)),
    );
    await this.outbox.remove(caughtUp);
  }
}
