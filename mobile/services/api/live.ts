import type { Change } from '@workshop/core/api/route';
import { MINUTE, SECOND } from '@workshop/core/time/calendar';
import type { ApiClient } from './client';
import { backoff } from './backoff';

const LONGEST_SILENCE = MINUTE;
const LONGEST_RECONNECT_GAP = 15 * SECOND;

interface LiveEvents {
  /** Listening has begun, so anything may have been missed. */
  connected(): void;
  changed(change: Change): void;
}

/** From the first `connect`, keeps a socket open to hear what has changed on the server. */
export function listenForChanges(
  openSocket: (url: string) => WebSocket,
  client: ApiClient,
  events: LiveEvents,
) {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(wait: number, then: () => void) {
    clearTimeout(timer);
    timer = setTimeout(then, wait);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function dropped() {
    close();
    after(backoff(++failures, LONGEST_RECONNECT_GAP), connect);
    // An ordinary call finds out whether the server has gone, and renews the token if that was the cause.
    client.call('getProfile').catch(() => undefined);
  }

  function connect() {
    close();
    let greeted = false;
    const opened = (socket = openSocket(`${client.connection.serverUrl.replace(/^http/, 'ws')}/live?own`));
    opened.onopen = () => opened.send(client.accessToken);
    opened.onclose = dropped;
    opened.onmessage = ({ data }) => {
      after(LONGEST_SILENCE, dropped);
      failures = 0;
      const change = JSON.parse(String(data)) as Partial<Change>;
      if (!greeted) events.connected();
      else if (change.topic) events.changed(change as Change);
      greeted = true;
    };
    after(LONGEST_SILENCE, dropped);
  }

  return { connect, close };
}
