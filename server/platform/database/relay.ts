import { SECOND } from '@workshop/core/time/calendar';
import type { Client } from 'pg';
import type { Logger } from 'pino';
import { outageBehind } from './failures';

const CHANNEL = 'workshop_live';

interface RelayOptions<Message> {
  url: string;
  log: Logger;
  onMessage(message: Message): void;
  /** The connection is back, and whatever others sent meanwhile is gone. */
  onGap(): void;
}

/** Passes small messages to the other programs on this database, through PostgreSQL's LISTEN and NOTIFY. */
export async function openRelay<Message>({ url, log, onMessage, onGap }: RelayOptions<Message>) {
  const { default: pg } = await import('pg');
  const unsent = new Set<string>();
  let client: Client | undefined;
  let sending: Promise<void> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect() {
    const fresh = new pg.Client({
      connectionString: url,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND,
      connectionTimeoutMillis: 10 * SECOND,
    });
    fresh.on('error', (err) => log.warn({ err }, 'Live updates from other servers were cut off'));
    try {
      await fresh.connect();
      const { rows } = await fresh.query<{ pid: number }>('select pg_backend_pid() as pid');
      fresh.on('notification', ({ processId, payload }) => {
        if (payload && processId !== rows[0]?.pid) onMessage(JSON.parse(payload) as Message);
      });
      await fresh.query(`listen ${CHANNEL}`);
      if (closed) return await fresh.end();
    } catch (error) {
      await fresh.end();
      throw error;
    }
    client = fresh.once('end', reconnectSoon);
    flush();
  }

  function reconnectSoon() {
    client = undefined;
    if (!closed) retry = setTimeout(() => void connect().then(onGap, reconnectSoon), SECOND);
  }

  /** Whatever gathers during one round trip goes in the next, so an import's thousands of changes take a few. */
  async function sendUnsent() {
    while (client && unsent.size > 0) {
      const batch = [...unsent];
      unsent.clear();
      try {
        await client.query('select pg_notify($1, message) from unnest($2::text[]) message', [CHANNEL, batch]);
      } catch (err) {
        if (outageBehind(err)) batch.forEach((message) => unsent.add(message));
        return log.warn({ err }, 'Live updates did not reach the other servers');
      }
    }
  }

  function flush() {
    if (client && unsent.size > 0) sending ??= sendUnsent().finally(() => (sending = undefined));
  }

  await connect();
  return {
    send(message: Message) {
      unsent.add(JSON.stringify(message));
      flush();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending;
      await client?.end();
    },
  };
}
