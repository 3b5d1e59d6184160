import { hashKey, QueryCache, QueryClient, queryOptions, type Query } from '@tanstack/react-query';
import { isFinal, Refusal } from '@workshop/core/api/answer';
import type { Job } from '@workshop/core/api/jobs';
import type { Change, Role } from '@workshop/core/api/route';
import { MINUTE, SECOND } from '@workshop/core/time/calendar';
import pLimit from 'p-limit';
import { backoff } from '../api/backoff';
import type { ApiClient } from '../api/client';
import { createRereader, readWhole } from '../api/reader';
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

type StoredRow = Record<'key' | 'text' | 'tag' | 'includes', string>;

const LONGEST_RETRY_GAP = 15 * SECOND;

const keyOf = (query: Query) => query.queryKey as SnapshotKey;
const isInUse = (query: Query) => query.isActive() || routeOf(keyOf(query)).stored === true;
const mayRecover = ({ state }: Query) => state.status === 'error' && !isFinal(state.error);

/** One user's reads: cached by react-query, and kept on the phone for routes marked `stored`. */
export class Snapshots {
  // Live updates say when a read is stale. A failure is shown at once, and tried again behind it.
  readonly queries = new QueryClient({
    queryCache: new QueryCache({ onError: () => this.retryLater() }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: MINUTE, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  /** The tag of each snapshot on the disk. */
  private readonly saved = new Map<string, string>();
  private readonly inTurn = pLimit(1);
  private readonly reread;
  private retry?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private closed = false;

  constructor(
    private readonly store: LocalStore,
    private readonly client: ApiClient,
    private readonly outbox: Outbox,
    private readonly owner: string,
  ) {
    // Apart, so that a screen never waits for reads that are only being kept.
    this.reread = { shown: createRereader(client), kept: createRereader(client) };
  }

  options(key: SnapshotKey) {
    return queryOptions({
      queryKey: key,
      queryFn: ({ signal }) => this.fetch(key, signal),
      ...(routeOf(key).stored && { gcTime: Infinity }),
    });
  }

  async load() {
    const sql = `select key, snapshot -> 'value' as text, snapshot -> 'includes' as includes,
                   coalesce(snapshot ->> 'tag', '') as tag
                 from snapshots where owner = ?`;
    for (const row of await this.store.query<StoredRow>(sql, this.owner)) {
      const key = JSON.parse(row.key) as SnapshotKey;
      // An earlier release's record may lack a field that the screens now rely on. It is fetched again.
      const value = key[0] in routes ? parseStoredAnswer(key[0], JSON.parse(row.text)) : undefined;
      if (value === undefined) continue;
      const snapshot = {
        value,
        tag: row.tag,
        text: row.text,
        includes: JSON.parse(row.includes) as string[],
      };
      this.saved.set(row.key, row.tag);
      const query = this.queries
        .getQueryCache()
        .build(this.queries, this.queries.defaultQueryOptions(this.options(key)));
      // It counts as fresh, since the session refreshes everything once the first screen is drawn.
      query.setData(snapshot, { manual: true });
    }
  }

  /** Fetches again what these changes made stale, or everything. Never rejects: a failed read keeps its last snapshot. */
  refresh(changes?: Change[]) {
    return this.refetch((query) => changes?.some((change) => isStaleAfter(keyOf(query), change)) ?? true);
  }

  /** Fetches again what is on screen. Other reads are fetched when they are next shown, or a live update names them. */
  async refreshShown() {
    await this.queries.invalidateQueries({ refetchType: 'none' });
    await this.refetch((query) => query.isActive());
  }

  /** Fetches all that a technician needs for today's jobs, opened or not, and lets go of other jobs. */
  async storeAhead(role: Role) {
    const ensure = (key: SnapshotKey) =>
      this.queries.prefetchQuery({ ...this.options(key), staleTime: Infinity });
    // My Jobs shows these two, so they must not wait behind the rest to reach the disk.
    if (role === 'technician') await Promise.all([ensure(TODAYS_JOBS), ensure(['getDayRecords', {}])]);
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
    clearTimeout(this.retry);
    this.queries.clear();
  }

  private all() {
    return this.closed ? [] : this.queries.getQueryCache().getAll();
  }

  private async refetch(isStale: (query: Query) => boolean) {
    // A fetch that is under way may have left before the change, and a refetch would only join it.
    await this.queries.cancelQueries({ predicate: (query) => isStale(query) && isInUse(query) });
    await this.queries.invalidateQueries({ predicate: isStale, refetchType: 'none' });
    const stale = this.all().filter((query) => isStale(query) && isInUse(query));
    await Promise.all(stale.map((query) => this.queries.prefetchQuery(this.options(keyOf(query)))));
    await this.forgetSentActions();
  }

  /** While the server is away, the connection does the trying, and everything is refreshed on its return. */
  private retryLater() {
    if (this.retry || this.closed) return;
    const again = async () => {
      this.retry = undefined;
      if (this.client.connection.state.getState().online) await this.refetch(mayRecover);
      if (!this.retry) this.failures = 0;
    };
    this.retry = setTimeout(() => again().catch(console.warn), backoff(++this.failures, LONGEST_RETRY_GAP));
  }

  private read(key: SnapshotKey) {
    const query = this.queries.getQueryCache().get<Snapshot>(hashKey(key));
    if (!query?.state.data) return readWhole(this.client, ...key);
    return this.reread[query.isActive() ? 'shown' : 'kept'](...key, query.state.data);
  }

  private async fetch(key: SnapshotKey, signal: AbortSignal): Promise<Snapshot> {
    const sent = this.outbox.actions.filter(
      (action) => action.state === 'sent' && isStaleAfter(key, changeBy(action)),
    );
    const snapshot = { ...(await this.read(key)), includes: sent.map(({ id }) => id) };
    if (routeOf(key).stored && !signal.aborted && !this.closed)
      await this.save(hashKey(key), snapshot).catch(console.warn);
    return snapshot;
  }

  /** Most reads of a job are the same after an action, and those cost no write. */
  private async save(key: string, { text, tag, includes }: Snapshot) {
    // The same value may still be on its way to the disk.
    if (tag && this.saved.get(key) === tag) return this.inTurn(() => undefined);
    this.saved.set(key, tag);
    const json = `{"value":${text},"tag":${JSON.stringify(tag)},"includes":${JSON.stringify(includes)}}`;
    await this.write('insert or replace into snapshots values (?, ?, ?)', this.owner, key, json);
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
    await this.outbox.retire(caughtUp);
  }
}
