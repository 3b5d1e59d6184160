import { EventEmitter } from 'node:events';
import type { Change } from '@workshop/core/api/route';
import type { Logger } from 'pino';
import { openRelay } from './database/relay';

export interface Announcement extends Change {
  dealershipId: string;
  /** The technicians concerned. Other roles hear of every change, and all do if this is left out. */
  techIds?: string[];
  /** The device that made the change. */
  sessionId?: string;
}

export interface LiveUpdates {
  announce(announcement: Announcement): void;
  listen(dealershipId: string, listener: (announcement: Announcement) => void): () => void;
  /** Calls back when other servers' announcements may have been missed. */
  onGap(listener: () => void): void;
  close(): Promise<void>;
}

/** On PostgreSQL, announcements also reach every other server and come from every command. */
export async function openLiveUpdates(databaseUrl: string | undefined, log: Logger): Promise<LiveUpdates> {
  const dealerships = new EventEmitter().setMaxListeners(0);
  const deliver = (announcement: Announcement) =>
    void dealerships.emit(announcement.dealershipId, announcement);
  const gap = Symbol('gap');
  const relay = databaseUrl
    ? await openRelay({ url: databaseUrl, log, onMessage: deliver, onGap: () => dealerships.emit(gap) })
    : undefined;
  return {
    announce(announcement) {
      deliver(announcement);
      relay?.send(announcement);
    },
    onGap: (listener) => void dealerships.on(gap, listener),
    close: async () => relay?.close(),
    listen(dealershipId, listener) {
      dealerships.on(dealershipId, listener);
      return () => dealerships.off(dealershipId, listener);
    },
  };
}
