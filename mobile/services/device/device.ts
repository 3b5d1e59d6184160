import type { ApiClient } from '../api/client';
import type { Action } from '../outbox/action';
import type { LocalStore } from '../store/local-store';

/** All that the sync code needs from the phone, so that tests can run it against the real server. */
export interface Device {
  store: LocalStore;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  now: () => number;
  newId: () => string;
  openSocket?: (url: string) => WebSocket;
  /** Carries the files lane, whose actions name a file that is kept on the phone until `release`. */
  files?: {
    upload(action: Action, client: ApiClient): Promise<unknown>;
    release(fileId: string): Promise<void>;
  };
}
