import { EventEmitter } from 'node:events';
import type { Change } from '@workshop/core/api/route';

export interface Announcement extends Change {
  dealershipId: string;
  /** The technicians concerned. Other roles hear of every change, and all do if this is left out. */
  techIds?: string[];
  /** The device that made the change, which refreshes by itself. */
  sessionId?: string;
}

export interface LiveUpdates {
  announce(announcement: Announcement): void;
  listen(dealershipId: string, listener: (announcement: Announcement) => void): () => void;
}

export function openLiveUpdates(): LiveUpdates {
  const dealerships = new EventEmitter().setMaxListeners(0);
  return {
    announce: (announcement) => void dealerships.emit(announcement.dealershipId, announcement),
    listen(dealershipId, listener) {
      dealerships.on(dealershipId, listener);
      return () => dealerships.off(dealershipId, listener);
    },
  };
}
